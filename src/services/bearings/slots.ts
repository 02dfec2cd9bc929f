import type { KnownPlace } from '@/src/domain/compass/places';
import type { Slot } from '../storage/savedValues';

/** The user's own declination, east positive. Null leaves it to the model. */
export const typedDeclinationSlot: Slot<number | null> = { key: 'bearings.declination', initial: null };

/** Where the model is evaluated when the work in hand has no place of its own. */
export const knownPlaceSlot: Slot<KnownPlace | null> = { key: 'bearings.place', initial: null };
