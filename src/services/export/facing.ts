import type { Bearing } from '@/src/contract/common';
import type { Facing } from '@/src/contract/projects';
import { inNorth } from '@/src/domain/bearings/bearing';
import { directionOf, type Direction } from '@/src/domain/bearings/direction';
import type { Dossier, DossierBuilding } from '@/src/domain/export/dossier';
import { facingRowOf } from '@/src/domain/survey/site';

/** A direction from both norths. One of them is null if no declination is known. */
export interface BothNorths {
  saved: Bearing;
  fromTrue: Bearing | null;
  fromMagnetic: Bearing | null;
  declinationDeg: number | null;
  /** The mountains, read from the north that it was saved in. */
  direction: Direction;
}

export interface BuildingFacing extends BothNorths {
  source: Facing['source'] | 'reading';
  uncertaintyDeg: number | null;
}

export function bothNorths(saved: Bearing, { declinationDeg }: Dossier): BothNorths {
  return {
    saved,
    fromTrue: inNorth(saved, 'true', declinationDeg),
    fromMagnetic: inNorth(saved, 'magnetic', declinationDeg),
    declinationDeg: saved.declinationDeg ?? declinationDeg,
    direction: directionOf(saved.degrees),
  };
}

/** The facing that a building's arrow shows. */
export function facingOf(part: DossierBuilding, dossier: Dossier): BuildingFacing | null {
  const { facing } = part.building;
  const saved = facingRowOf(part)?.facing;
  if (!saved) return null;
  return {
    ...bothNorths(saved, dossier),
    source: facing?.source ?? 'reading',
    uncertaintyDeg: facing?.uncertaintyDeg ?? null,
  };
}
