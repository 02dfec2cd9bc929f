import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Row } from '@/src/contract/rows';
import { useProjectForm } from '@/src/hooks/projects/useProjectForms';
import { FormText } from '../ui/FormFields';
import { FormSheet } from '../ui/FormSheet';

interface ProjectFormProps {
  /** Without one, the form makes a project. */
  project?: Row<'project'>;
  onSaved(id: string): void;
  onClose(): void;
}

export function ProjectForm({ project, onSaved, onClose }: ProjectFormProps): ReactNode {
  const { t } = useTranslation('projects');
  const { control, submit, formState } = useProjectForm(project, onSaved);
  return (
    <FormSheet
      title={t(project ? 'project.edit' : 'project.new')}
      submit={submit}
      submitLabel={project ? undefined : t('create')}
      dirty={formState.isDirty}
      onClose={onClose}
    >
      <FormText
        control={control}
        name="name"
        label={t('project.name')}
        selectTextOnFocus={!project}
        onSubmitEditing={() => submit.run()}
      />
      <FormText
        control={control}
        name="address"
        label={t('project.address')}
        placeholder={t('optional')}
        onSubmitEditing={() => submit.run()}
      />
    </FormSheet>
  );
}
