import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Row } from '@/src/contract/rows';
import { useNewBuildingForm } from '@/src/hooks/projects/useProjectForms';
import { FormText } from '../ui/FormFields';
import { FormSheet } from '../ui/FormSheet';
import { Text } from '../ui/Text';
import { KindChoices } from './KindChoices';

interface NewBuildingFormProps {
  /** Without one, the form makes a project too. */
  project?: Row<'project'>;
  onSaved(id: string): void;
  onClose(): void;
}

export function NewBuildingForm({ project, onSaved, onClose }: NewBuildingFormProps): ReactNode {
  const { t } = useTranslation('projects');
  const { control, submit, formState } = useNewBuildingForm(project, onSaved);
  return (
    <FormSheet
      title={t(project ? 'building.new' : 'project.new')}
      submit={submit}
      submitLabel={t('create')}
      dirty={formState.isDirty}
      onClose={onClose}
    >
      <Text variant="small" ink="secondary">
        {project ? t('building.in_project', { name: project.name }) : t('building.first_hint')}
      </Text>
      {!project && (
        <FormText control={control} name="projectName" label={t('project.name')} selectTextOnFocus />
      )}
      <FormText
        control={control}
        name="name"
        label={t('building.name')}
        selectTextOnFocus
        onSubmitEditing={() => submit.run()}
      />
      <Controller
        control={control}
        name="kind"
        render={({ field }) => <KindChoices value={field.value} onChange={field.onChange} />}
      />
    </FormSheet>
  );
}
