import type { Bearing } from '@/src/contract/common';
import type { Stance } from '@/src/contract/compass';
import { inNorth, reversed } from '../bearings/bearing';
import { recordedFacing, type Observation } from './reading';

/** The part of a reading that a correction changes. */
export type Measured = Pick<Observation, 'facing' | 'source' | 'spreadDeg' | 'warnings'>;

function withFacing({ source, spreadDeg, warnings }: Measured, facing: Bearing, stance: Stance): Measured {
  return { facing: recordedFacing(facing, stance), source, spreadDeg, warnings };
}

/** A direction that is typed over is no longer the sensor's, and neither are its spread and warnings. Its declination stays. */
export function retyped(reading: Measured, entered: Bearing): Measured {
  const typed = { ...entered, declinationDeg: reading.facing.declinationDeg ?? entered.declinationDeg };
  const isSameDirection = inNorth(reading.facing, typed.north)?.degrees === typed.degrees;
  if (isSameDirection) return withFacing(reading, typed, reading.facing.stance);
  return { facing: recordedFacing(typed, 'lookingOut'), source: 'typed', spreadDeg: null, warnings: [] };
}

/** The heading was measured, so the other stance turns the facing round. */
export function withStance(reading: Measured, stance: Stance): Measured {
  const { facing } = reading;
  return withFacing(reading, stance === facing.stance ? facing : reversed(facing), stance);
}

/** What was measured stays, and the other north follows. A sensor measures from magnetic north. */
export function withDeclination(reading: Measured, declinationDeg: number | null): Measured {
  const { facing, source } = reading;
  const measuredNorth = source === 'typed' ? facing.north : 'magnetic';
  const measured = { ...(inNorth(facing, measuredNorth) ?? facing), declinationDeg };
  return withFacing(reading, inNorth(measured, facing.north) ?? measured, facing.stance);
}
