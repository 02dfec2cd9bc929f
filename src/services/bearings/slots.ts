import type { Place } from '@/src/contract/common';
import type { Slot } from '../storage/savedValues';

export interface KnownPlace extends Place {
  source: 'receiver' | 'phone' | 'project' | 'typed';
  /** When it was found or chosen. */
  at: string;
}

/** The user's own declination, east positive. Null leaves it to the model. */
export const typedDeclinationSlot: Slot<number | null> = { key: 'bearings.declination', initial: null };

/** Where the model is evaluated when the work in hand has no place of its own. */
export const knownPlaceSlot: Slot<KnownPlace | null> = { key: 'bearings.place', initial: null };
