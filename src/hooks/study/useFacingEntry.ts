import { useMemo, useState } from 'react';
import type { Bearing, North, Place } from '@/src/contract/common';
import type { Row } from '@/src/contract/rows';
import { inNorth } from '@/src/domain/bearings/bearing';
import { placeOfProject } from '@/src/domain/compass/places';
import { errorOf, usualErrorDeg } from '@/src/domain/schools/neighbours';
import { useDeclination } from '../bearings/useDeclination';
import { useRows } from '../useRows';

interface Reading {
  facing: Bearing | null;
  errorDeg?: number;
}

export interface FacingEntry {
  /** What the field shows. */
  entered: Bearing | null;
  /** The same from the north that tables are read in. Null while that needs a declination. */
  facing: Bearing | null;
  errorDeg: number;
  north: North;
  building: Row<'building'> | undefined;
  /** False once a facing was typed or read over the building's. */
  isBuildings: boolean;
  site: Place | null | undefined;
  enter(facing: Bearing | null, source: 'typed' | 'compass'): void;
  takeFrom(buildingId: string): void;
  setKeepTrue(keep: boolean): void;
}

/** A facing that is typed, read from the compass or taken from a building. `saved` is a record's, to start from. */
export function useFacingEntry(askedBuildingId: string | undefined, saved?: Reading): FacingEntry {
  const rows = useRows();
  const [pickedId, setPickedId] = useState<string>();
  const [own, setOwn] = useState(saved);
  const [keepTrue, setKeepTrue] = useState(saved?.facing?.north === 'true');
  const building = rows.get('building', pickedId ?? askedBuildingId);
  const site = building && placeOfProject(rows, building.projectId);
  const declinationDeg = useDeclination(site).degrees;

  const given = (own ?? building)?.facing ?? null;
  const north = keepTrue && given?.north === 'true' ? 'true' : 'magnetic';
  const facing = useMemo(() => {
    const isReady = given?.north === north;
    return given && inNorth(given, north, isReady ? null : declinationDeg);
  }, [given, north, declinationDeg]);

  return {
    entered: own ? given : (facing ?? given),
    facing,
    errorDeg: (own ? own.errorDeg : building?.facing && errorOf(building.facing)) ?? usualErrorDeg.typed,
    north,
    building,
    isBuildings: !own,
    site,
    enter: (entered, source) => setOwn({ facing: entered, errorDeg: usualErrorDeg[source] }),
    takeFrom(buildingId) {
      setPickedId(buildingId);
      setOwn(undefined);
      setKeepTrue(false);
    },
    setKeepTrue,
  };
}
