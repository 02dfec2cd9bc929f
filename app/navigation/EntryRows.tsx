import { Suspense, type ReactNode } from 'react';
import { ListRow } from '@/src/components/ui/ListRow';
import { Wrap } from '@/src/components/ui/Section';
import { useSay } from '@/src/hooks/useWords';
import type { Entry } from './feature';
import { useEntries } from './registry';
import { useOpenRoute } from './useAppNavigation';

/** A row for each entry that the features registered for a place, in two columns where they fit. */
export function EntryRows({ place }: Pick<Entry, 'place'>): ReactNode {
  const say = useSay();
  const open = useOpenRoute();
  return (
    <Wrap>
      {useEntries(place).map(({ icon, label, hint, route, Badge }) => (
        <ListRow
          key={route}
          icon={icon}
          title={say(label)}
          detail={hint && say(hint)}
          badge={
            Badge && (
              <Suspense>
                <Badge />
              </Suspense>
            )
          }
          onPress={() => open(route)}
          className="shrink grow basis-[20rem]"
        />
      ))}
    </Wrap>
  );
}
