import type { Bearing } from '@/src/contract/common';
import type { RecordedFacing, Stance } from '@/src/contract/compass';
import type { Fields } from '@/src/contract/rows';
import { inNorth, reversed } from '../bearings/bearing';
import { directionOf } from '../bearings/direction';

/** A reading that no building holds yet. */
export type Observation = Omit<Fields<'reading'>, 'buildingId'>;

/** Turns a heading into the facing, and a facing back into the heading. */
export function throughStance(bearing: Bearing, stance: Stance): Bearing {
  return stance === 'lookingAt' ? reversed(bearing) : bearing;
}

export function recordedFacing(facing: Bearing, stance: Stance): RecordedFacing {
  const { degrees, north, declinationDeg } = facing;
  const direction = directionOf(degrees);
  return {
    degrees,
    north,
    declinationDeg,
    stance,
    headingDeg: throughStance(facing, stance).degrees,
    trueDeg: inNorth(facing, 'true')?.degrees ?? null,
    magneticDeg: inNorth(facing, 'magnetic')?.degrees ?? null,
    mountain: direction.facing.name,
    division120: direction.division.index,
    leaning: direction.leaning?.grade === 'strong',
  };
}

/** A facing that was read from another instrument. */
export function typedObservation(facing: Bearing, takenAt: string): Observation {
  return {
    facing: recordedFacing(facing, 'lookingOut'),
    takenAt,
    source: 'typed',
    spreadDeg: null,
    warnings: [],
    note: '',
    place: null,
    image: null,
  };
}
