import type { Bearing, North } from '@/src/contract/common';
import type { RecordedFacing, Stance } from '@/src/contract/compass';
import type { Facing } from '@/src/contract/projects';
import type { Fields } from '@/src/contract/rows';
import { inNorth, reversed } from '../bearings/bearing';
import { directionOf } from '../bearings/direction';

/** A reading that no building holds yet. */
export type Observation = Omit<Fields<'reading'>, 'buildingId'>;

/** Turns a heading into the facing, and a facing back into the heading. */
function throughStance(bearing: Bearing, stance: Stance): Bearing {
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

/** The facing that a heading gives, from `north` if the declination allows. */
export function facingFrom(heading: Bearing, north: North, stance: Stance): RecordedFacing {
  return recordedFacing(throughStance(inNorth(heading, north) ?? heading, stance), stance);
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

/** A reading as its building's facing. A spread is not an uncertainty, so none is claimed. */
export function buildingFacingOf({
  facing: { degrees, north, declinationDeg },
  source,
}: Observation): Facing {
  return {
    degrees,
    north,
    declinationDeg,
    source: source === 'typed' ? 'typed' : 'compass',
    uncertaintyDeg: null,
  };
}
