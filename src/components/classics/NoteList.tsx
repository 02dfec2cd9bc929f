import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlacedNote } from '@/src/hooks/classics/useNotes';
import { IconButton } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { Panel } from '../ui/Panel';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { NoteSheet } from './NoteSheet';
import { Quote } from './Quote';

interface NoteListProps {
  notes: PlacedNote[];
  /** A note that is known to have no place opens for editing instead. */
  onOpen(note: PlacedNote): void;
}

export function NoteList({ notes, onOpen }: NoteListProps): ReactNode {
  const { t } = useTranslation('classics');
  const [editing, edit] = useState<PlacedNote>();
  return (
    <>
      <List
        data={notes}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={<EmptyState icon="create" title={t('notes.none')} hint={t('select.tip')} />}
        renderItem={({ item }) => (
          <Panel className="flex-row items-start">
            <Touchable
              onPress={() => (item.place === null ? edit : onOpen)(item)}
              className="flex-1 gap-2 p-3 pr-0"
            >
              <Quote note={item} lines={3} />
              {!!item.note && <Text numberOfLines={6}>{item.note}</Text>}
              {item.place === null && (
                <Pill tone="neutral" label={t('notes.adrift')} className="self-start" />
              )}
            </Touchable>
            <IconButton icon="create-outline" label={t('notes.edit')} onPress={() => edit(item)} />
          </Panel>
        )}
      />
      {editing && <NoteSheet draft={editing} onClose={() => edit(undefined)} />}
    </>
  );
}
