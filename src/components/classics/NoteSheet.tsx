import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCopyCited } from '@/src/hooks/classics/useCitation';
import { useNoteEditor, type NoteDraft } from '@/src/hooks/classics/useNotes';
import { Button } from '../ui/Button';
import { FormText } from '../ui/FormFields';
import { FormSheet } from '../ui/FormSheet';
import { Wrap } from '../ui/Section';
import { Quote } from './Quote';

export function NoteSheet({ draft, onClose }: { draft: NoteDraft; onClose(): void }): ReactNode {
  const { t } = useTranslation(['classics', 'common']);
  const { form, remove } = useNoteEditor(draft, onClose);
  const copy = useCopyCited();
  const { id } = draft;
  return (
    <FormSheet title={t('notes.one')} submit={form.submit} dirty={form.formState.isDirty} onClose={onClose}>
      <Quote note={draft} lines={id ? 0 : 3} />
      <FormText control={form.control} name="note" label={t('notes.field')} multiline autoFocus={!id} />
      {!!id && (
        <Wrap>
          <Button
            variant="secondary"
            icon="copy"
            label={t('select.copy')}
            onPress={() => copy(draft)}
            className="grow"
          />
          <Button
            variant="danger"
            icon="trash"
            label={t('common:delete')}
            onPress={() => remove.run(id)}
            className="grow"
          />
        </Wrap>
      )}
    </FormSheet>
  );
}
