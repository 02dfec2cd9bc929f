import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlaceButton } from '@/src/components/projects/PlaceButton';
import { ProjectPicker } from '@/src/components/projects/ProjectPicker';
import { FormText } from '@/src/components/ui/FormFields';
import { FormSheet } from '@/src/components/ui/FormSheet';
import type { Row } from '@/src/contract/rows';
import { shortened } from '@/src/domain/projects/names';
import { NAME_LENGTH } from '@/src/domain/text/limits';
import { useChosenProject } from '@/src/hooks/projects/useChosen';
import { useSaveRecord, type StudyContent, type StudyRow } from '@/src/hooks/study/useSaveRecord';
import { useContractForm } from '@/src/hooks/useContractForm';
import { useToast } from '@/src/hooks/useToast';
import type { StudyPlace } from '.';

interface RecordSheetProps {
  content: StudyContent;
  editing?: StudyRow;
  suggestedTitle?: string;
  place?: StudyPlace;
  onSaved?(): void;
  onClose(): void;
}

interface RecordFormProps extends RecordSheetProps {
  project: Row<'project'>;
  onChoose(projectId: string): void;
}

function RecordForm({
  content,
  editing,
  suggestedTitle = '',
  project,
  onChoose,
  onSaved,
  onClose,
}: RecordFormProps): ReactNode {
  const { t } = useTranslation('study');
  const toast = useToast();
  const save = useSaveRecord(editing);
  const [picking, setPicking] = useState(false);
  const { control, formState, submit } = useContractForm({
    schema: ({ studyRecordSchema }) => studyRecordSchema.omit({ projectId: true }),
    initial: { title: editing?.title ?? shortened(suggestedTitle, NAME_LENGTH), note: editing?.note ?? '' },
    async onValid(details) {
      await save({ ...details, projectId: project.id }, content);
      onClose();
      onSaved?.();
      toast.success(t('record.saved', { name: project.name }));
    },
  });

  return (
    <FormSheet
      title={t(editing ? 'record.edit' : 'record.save')}
      submit={submit}
      dirty={formState.isDirty}
      onClose={onClose}
    >
      <PlaceButton project={project} onPress={() => setPicking(true)} />
      <FormText control={control} name="title" label={t('record.title')} />
      <FormText control={control} name="note" label={t('record.note')} multiline />
      {picking && <ProjectPicker value={project.id} onPick={onChoose} onClose={() => setPicking(false)} />}
    </FormSheet>
  );
}

/** Saves a chart or a date with its title, note and project. With no project yet, it starts by making one. */
export function RecordSheet(props: RecordSheetProps): ReactNode {
  const { project, choose } = useChosenProject(props.editing ?? props.place);
  const chosenId = useRef<string>(null);
  return project ? (
    <RecordForm {...props} project={project} onChoose={choose} />
  ) : (
    <ProjectPicker
      onPick={(id) => {
        chosenId.current = id;
        choose(id);
      }}
      onClose={() => chosenId.current ?? props.onClose()}
    />
  );
}
