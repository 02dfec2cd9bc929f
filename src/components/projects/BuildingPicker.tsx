import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Row } from '@/src/contract/rows';
import { matcherFor } from '@/src/domain/text/matching';
import { useRows } from '@/src/hooks/useRows';
import { AddRow, ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { buildingIcons } from './KindChoices';
import { NewBuildingForm } from './NewBuildingForm';
import { PickerSheet, type PickerProps } from './PickerSheet';

/** A sheet to choose a building, or to make one on the spot. With nothing to choose, it opens on the form. */
export function BuildingPicker({ title, value, onPick, onClose }: PickerProps): ReactNode {
  const { t } = useTranslation('projects');
  const rows = useRows();
  const projects = rows.list('project');
  const rowCount = projects.reduce((sum, { id }) => sum + 1 + rows.list('building', id).length, 0);
  const nothingToChoose = rowCount <= 1;
  const [making, setMaking] = useState<{ project?: Row<'project'> } | null>(
    nothingToChoose ? { project: projects[0] } : null,
  );

  function pick(id: string): void {
    onPick(id);
    onClose();
  }

  function drawProject(project: Row<'project'>, query: string): ReactElement {
    const matches = matcherFor(query);
    return (
      <Section title={project.name}>
        {rows
          .list('building', project.id)
          .filter(({ name }) => matches(name, project.name, project.address))
          .map(({ id, name, kind }) => (
            <ListRow
              key={id}
              icon={buildingIcons[kind]}
              title={name}
              detail={t(`building.${kind}`)}
              selected={id === value}
              onPress={() => pick(id)}
            />
          ))}
        <AddRow label={t('building.new')} onPress={() => setMaking({ project })} />
      </Section>
    );
  }

  if (making) {
    return (
      <NewBuildingForm
        {...making}
        onSaved={pick}
        onClose={nothingToChoose ? onClose : () => setMaking(null)}
      />
    );
  }
  return (
    <PickerSheet
      title={title ?? t('building.choose')}
      rowCount={rowCount}
      drawProject={drawProject}
      onNewProject={() => setMaking({})}
      onClose={onClose}
    />
  );
}
