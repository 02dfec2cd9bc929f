import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AddRow } from '../ui/ListRow';
import { Section, Wrap } from '../ui/Section';
import type { RowSection } from './RowSections';

interface StartersProps {
  title: string;
  starters: Pick<RowSection, 'addLabel' | 'onAdd'>[];
}

/** The ways to begin the lists that are still empty, under one heading. */
export function Starters({ title, starters }: StartersProps): ReactNode {
  if (starters.length === 0) return null;
  return (
    <Section title={title}>
      <Wrap>
        {starters.map(({ addLabel, onAdd }) => (
          <View key={addLabel} className="min-w-[45%] max-w-full grow">
            <AddRow label={addLabel} onPress={onAdd} />
          </View>
        ))}
      </Wrap>
    </Section>
  );
}
