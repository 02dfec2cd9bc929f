import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRows } from '@/src/hooks/useRows';
import { ListRow } from '../ui/ListRow';
import { PickerSheet, type PickerProps } from './PickerSheet';
import { ProjectForm } from './ProjectForm';

/** A sheet to choose a project, or to make one on the spot. */
export function ProjectPicker({ title, value, onPick, onClose }: PickerProps): ReactNode {
  const { t } = useTranslation('projects');
  const count = useRows().list('project').length;
  const [making, setMaking] = useState(count === 0);

  function pick(id: string): void {
    onPick(id);
    onClose();
  }

  if (making) return <ProjectForm onSaved={pick} onClose={count === 0 ? onClose : () => setMaking(false)} />;
  return (
    <PickerSheet
      title={title ?? t('project.choose')}
      rowCount={count}
      onNewProject={() => setMaking(true)}
      onClose={onClose}
      drawProject={({ id, name, address }) => (
        <ListRow
          icon="folder"
          title={name}
          detail={address}
          selected={id === value}
          onPress={() => pick(id)}
        />
      )}
    />
  );
}
