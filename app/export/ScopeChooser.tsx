import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BuildingPicker } from '@/src/components/projects/BuildingPicker';
import { ProjectPicker } from '@/src/components/projects/ProjectPicker';
import { Thumbnail } from '@/src/components/shapes/Thumbnail';
import { Choices } from '@/src/components/ui/Choices';
import { ListRow } from '@/src/components/ui/ListRow';
import type { Scope } from '@/src/domain/export/dossier';
import { contentsOf } from '@/src/domain/projects/contents';
import type { Shape } from '@/src/domain/shapes/shape';
import { useCountWords } from '@/src/hooks/projects/useCountWords';
import { useRows } from '@/src/hooks/useRows';

type Level = 'project' | 'building';

export interface ScopeProps {
  scope: Scope;
  onScope(ids: { projectId: string } | { buildingId: string }): void;
}

export function ScopeChooser({ scope, shapes, onScope }: ScopeProps & { shapes: Shape[] }): ReactNode {
  const { t } = useTranslation(['export', 'survey']);
  const rows = useRows();
  const countWords = useCountWords();
  const [picking, setPicking] = useState<Level | null>(null);
  const { project, building } = scope;
  const level: Level = building ? 'building' : 'project';

  const count = shapes.filter(({ type }) => type === 'point').length;
  const contents = countWords(contentsOf(rows, level, (building ?? project).id), [
    'building',
    'record',
    'reading',
  ]);

  function chooseLevel(chosen: Level): void {
    const [first, second] = rows.list('building', project.id);
    if (chosen === 'project') onScope({ projectId: project.id });
    else if (first && !second) onScope({ buildingId: first.id });
    else setPicking('building');
  }

  const close = (): void => setPicking(null);
  return (
    <>
      <Choices
        bare
        label={t('scope.label')}
        options={[
          { value: 'project', label: t('scope.project') },
          { value: 'building', label: t('scope.building') },
        ]}
        value={level}
        onChange={chooseLevel}
      />
      <ListRow
        icon="folder"
        leading={shapes.length > 0 ? <Thumbnail shapes={shapes} size={56} /> : undefined}
        title={building ? `${project.name} › ${building.name}` : project.name}
        detail={[...contents, t('survey:record.points', { count })].join(' · ')}
        onPress={() => setPicking(level)}
      />
      {picking === 'project' && (
        <ProjectPicker value={project.id} onPick={(projectId) => onScope({ projectId })} onClose={close} />
      )}
      {picking === 'building' && (
        <BuildingPicker
          value={building?.id}
          onPick={(buildingId) => onScope({ buildingId })}
          onClose={close}
        />
      )}
    </>
  );
}
