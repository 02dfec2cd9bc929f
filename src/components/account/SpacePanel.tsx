import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sizeText } from '@/src/domain/account/bytes';
import type { Action } from '@/src/hooks/useAction';
import { spaceUses, type Space } from '@/src/services/account/space';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Loading } from '../ui/Progress';
import { Text } from '../ui/Text';

const fills = { records: 'bg-primary', pictures: 'bg-warning', books: 'bg-text', cache: 'bg-outline' };

interface SpacePanelProps {
  /** Undefined while it is being measured. */
  space: Space | undefined;
  clear: Action<[]>;
}

export function SpacePanel({ space, clear }: SpacePanelProps): ReactNode {
  const { t } = useTranslation('account');
  if (!space) return <Loading />;
  const used = spaceUses.filter((use) => space[use] > 0);

  return (
    <Panel className="gap-3 p-4">
      <Text variant="heading" numeric>
        {sizeText(used.reduce((sum, use) => sum + space[use], 0))}
      </Text>
      <View aria-hidden className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full">
        {used.map((use) => (
          <View key={use} className={`min-w-1 ${fills[use]}`} style={{ flexGrow: space[use] }} />
        ))}
      </View>
      {spaceUses.map((use) => (
        <View key={use} role="group" aria-label={t(`space.${use}`)} className="flex-row items-center gap-2">
          <View className={`h-2.5 w-2.5 rounded-full ${fills[use]}`} />
          <Text variant="small" ink="secondary" className="flex-1">
            {t(`space.${use}`)}
          </Text>
          <Text variant="small" weight="medium" numeric>
            {sizeText(space[use])}
          </Text>
        </View>
      ))}
      <Button
        variant="secondary"
        icon="trash-outline"
        label={t('space.clear')}
        disabled={space.cache === 0}
        busy={clear.busy}
        onPress={clear.run}
      />
      <Text variant="caption" ink="secondary">
        {t('space.clear_hint')}
      </Text>
    </Panel>
  );
}
