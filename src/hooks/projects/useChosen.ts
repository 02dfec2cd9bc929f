import { useCallback, useEffect, useState } from 'react';
import type { Row } from '@/src/contract/rows';
import { recentProjects } from '@/src/domain/projects/contents';
import type { Rows } from '@/src/domain/sync/rowIndex';
import type { Slot } from '@/src/services/storage/savedValues';
import { useRows } from '../useRows';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';

/** The id of the project or building that was last chosen or made. */
const lastUsedSlot: Slot<string | null> = { key: 'projects.lastUsed', initial: null };

export interface ChosenProject {
  project: Row<'project'> | undefined;
  choose(id: string): void;
}

export interface ChosenBuilding extends ChosenProject {
  building: Row<'building'> | undefined;
}

export function useRememberPlace(): (id: string) => void {
  const { saved } = useAccount();
  const toast = useToast();
  return useCallback((id) => void saved.set(lastUsedSlot, id).catch(toast.error), [saved, toast]);
}

const projectAt = (rows: Rows, id: string | null | undefined): Row<'project'> | undefined =>
  rows.get('project', rows.get('building', id)?.projectId ?? id);

const soleId = (list: readonly { id: string }[]): string | undefined =>
  list.length === 1 ? list[0]?.id : undefined;

/** Once a screen has a place, only its route or its user changes it: work under way never moves by itself. */
function useChoice(
  asked: string | undefined,
  suggest: (lastUsed: string | null) => string | undefined,
): [string | undefined, (id: string) => void] {
  const { saved } = useAccount();
  const remember = useRememberPlace();
  const [choice, setChoice] = useState({ asked, id: asked });
  const id = (asked === choice.asked ? choice.id : asked) ?? suggest(saved.get(lastUsedSlot));
  if (id !== choice.id || asked !== choice.asked) setChoice({ asked, id });

  useEffect(() => {
    if (asked) remember(asked);
  }, [asked, remember]);

  const choose = useCallback(
    (chosen: string) => {
      setChoice({ asked, id: chosen });
      remember(chosen);
    },
    [asked, remember],
  );
  return [id, choose];
}

/** The building that a screen works in: its route's, else the last used, else the only one there is. */
export function useChosenBuilding(buildingId?: string): ChosenBuilding {
  const rows = useRows();
  const [id, choose] = useChoice(buildingId, (lastUsed) => {
    const projectId = projectAt(rows, lastUsed)?.id ?? soleId(rows.list('project'));
    return rows.get('building', lastUsed)?.id ?? (projectId && soleId(rows.list('building', projectId)));
  });
  const building = rows.get('building', id);
  return { building, project: rows.get('project', building?.projectId), choose };
}

/** The project that a screen works in: its route's, else the last used, else the last worked in. */
export function useChosenProject(route?: { projectId?: string; buildingId?: string }): ChosenProject {
  const rows = useRows();
  const [id, choose] = useChoice(
    route?.buildingId ?? route?.projectId,
    (lastUsed) => (projectAt(rows, lastUsed) ?? recentProjects(rows)[0])?.id,
  );
  return { project: projectAt(rows, id) ?? rows.get('project', route?.projectId), choose };
}
