import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/src/components/ui/Button';
import { IconDisc } from '@/src/components/ui/Icon';
import { Panel } from '@/src/components/ui/Panel';
import { Wrap } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { useSay } from '@/src/hooks/useWords';
import type { Entry } from './feature';
import { useEntries } from './registry';
import { useOpenRoute } from './useAppNavigation';

interface EntryGridProps extends Pick<Entry, 'place'> {
  params?: Record<string, string>;
}

/** An icon for each entry that the features registered for a place, four to a row where they fit. Fewer are buttons. */
export function EntryGrid({ place, params }: EntryGridProps): ReactNode {
  const say = useSay();
  const open = useOpenRoute();
  const entries = useEntries(place);
  if (entries.length < 4) {
    return (
      <Wrap>
        {entries.map(({ icon, label, route }) => (
          <Button
            key={route}
            variant="secondary"
            icon={icon}
            label={say(label)}
            onPress={() => open(route, params)}
            className="grow"
          />
        ))}
      </Wrap>
    );
  }
  return (
    <Panel className="flex-row flex-wrap py-2">
      {entries.map(({ icon, label, route, Badge }) => (
        <Touchable
          key={route}
          onPress={() => open(route, params)}
          className="w-1/4 min-w-[4.25rem] items-center gap-1.5 px-0.5 py-2"
        >
          <IconDisc name={icon} size={48} />
          <Text variant="caption" className="max-w-full text-center">
            {say(label)}
          </Text>
          {Badge && (
            <View className="absolute left-1/2 top-0 ml-2">
              <Badge />
            </View>
          )}
        </Touchable>
      ))}
    </Panel>
  );
}
