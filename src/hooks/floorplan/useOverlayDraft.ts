import { dequal } from 'dequal/lite';
import { useState } from 'react';
import type { Place } from '@/src/contract/common';
import type { PlanOverlay } from '@/src/contract/floorplan';
import type { Facing } from '@/src/contract/projects';
import type { Row } from '@/src/contract/rows';
import { placeOfProject } from '@/src/domain/compass/places';
import { pick } from '@/src/domain/sync/edits';
import { withCompanions } from '@/src/domain/sync/kinds';
import { useDeclination } from '../bearings/useDeclination';
import { useRows } from '../useRows';

export interface OverlaySite {
  project: Row<'project'> | undefined;
  building: Row<'building'> | undefined;
  place: Place | null;
  facing: Facing | null;
  /** The one that the facing was saved with comes first, so that a change of north leaves the facing where it is. */
  declinationDeg: number | null;
}

export interface OverlayDraft {
  overlay: PlanOverlay;
  site: OverlaySite;
  changed: boolean;
  /** Changes in a row from the same `control`, such as keystrokes, are one step to undo. */
  change(fields: Partial<PlanOverlay>, control?: string): void;
  undo(): void;
  /** Forgets the changes, once they are saved. */
  clear(): void;
}

interface Step {
  /** Every change so far. */
  fields: Partial<PlanOverlay>;
  control: string | undefined;
}

/** Unsaved changes lie on top of `saved`, so that what another device changes meanwhile still shows. */
export function useOverlayDraft(saved: PlanOverlay): OverlayDraft {
  const rows = useRows();
  const [steps, setSteps] = useState<Step[]>([]);
  const edited = { ...saved, ...steps.at(-1)?.fields };

  const building = rows.get('building', edited.buildingId);
  const place = placeOfProject(rows, building?.projectId);
  const facing = building?.facing ?? null;
  const { degrees } = useDeclination(place);
  const declinationDeg = facing?.declinationDeg ?? degrees;

  return {
    overlay: { ...edited, declinationDeg: edited.declinationDeg ?? declinationDeg },
    site: { project: rows.get('project', building?.projectId), building, place, facing, declinationDeg },
    changed: steps.length > 0,
    change(fields, control) {
      const next = { ...edited, ...fields };
      if (dequal(next, edited)) return;
      const whole = pick(next, withCompanions('overlay', Object.keys(fields)));
      setSteps((earlier) => {
        const last = earlier.at(-1);
        const kept = control && control === last?.control ? earlier.slice(0, -1) : earlier;
        return [...kept, { fields: { ...last?.fields, ...whole }, control }];
      });
    },
    undo: () => setSteps((earlier) => earlier.slice(0, -1)),
    clear: () => setSteps([]),
  };
}
