import { useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../ui/Button';
import { List } from '../ui/List';
import { AddRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export interface RowSection {
  title: string;
  rows: readonly { id: string }[];
  Row: ComponentType<{ id: string; onPress(): void }>;
  addLabel: string;
  onOpen(id: string): void;
  onAdd(): void;
}

interface RowSectionsProps {
  header: ReactNode;
  sections: RowSection[];
  footer: ReactNode;
}

interface Line {
  type: 'title' | 'row' | 'add';
  key: string;
  section: RowSection;
}

const FOLDED_ROWS = 6;

function linesOf(section: RowSection, unfolded: boolean): Line[] {
  const rows = unfolded ? section.rows : section.rows.slice(0, FOLDED_ROWS);
  return [
    { type: 'title', key: `title ${section.title}`, section },
    ...rows.map(({ id }): Line => ({ type: 'row', key: id, section })),
    { type: 'add', key: `add ${section.title}`, section },
  ];
}

/** Several lists in one scroll. A long one starts folded, so that what follows it stays within reach. */
export function RowSections({ header, sections, footer }: RowSectionsProps): ReactNode {
  const { t } = useTranslation('projects');
  const [unfolded, setUnfolded] = useState<Record<string, boolean>>({});

  function drawLine({ type, key, section }: Line): ReactElement {
    const { title, rows, Row, addLabel, onOpen, onAdd } = section;
    if (type === 'row') return <Row id={key} onPress={() => onOpen(key)} />;
    if (type === 'add') return <AddRow label={addLabel} onPress={onAdd} />;
    const fold = rows.length > FOLDED_ROWS && (
      <Button
        variant="quiet"
        label={unfolded[title] ? t('show_fewer') : t('show_all', { total: rows.length })}
        onPress={() => setUnfolded({ ...unfolded, [title]: !unfolded[title] })}
      />
    );
    return <Section title={title} action={fold} />;
  }

  return (
    <List
      data={sections.flatMap((section) => linesOf(section, !!unfolded[section.title]))}
      keyExtractor={({ key }) => key}
      getItemType={({ type, section }) => `${type} ${section.title}`}
      renderItem={({ item }) => drawLine(item)}
      ListHeaderComponent={<View className="gap-2 pb-2">{header}</View>}
      ListFooterComponent={<View className={sections.length > 0 ? 'gap-2 pt-2' : 'gap-2'}>{footer}</View>}
    />
  );
}
