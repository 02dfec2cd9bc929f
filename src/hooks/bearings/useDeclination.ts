import { useMemo, useState } from 'react';
import type { Place } from '@/src/contract/common';
import { doubtAbout, modelFieldAt, type ModelField } from '@/src/domain/bearings/declination';
import { knownPlaceSlot, typedDeclinationSlot } from '@/src/services/bearings/slots';
import { useSaved } from '../useSaved';

export interface Declination {
  /** East positive: the user's entry, else the model's. Null with neither; it is never taken as 0. */
  degrees: number | null;
  typedDeg: number | null;
  model: (ModelField & { date: Date }) | null;
  /** Why the user's entry looks wrong, if it does. */
  doubt: ReturnType<typeof doubtAbout>;
  /** Null returns to the model. */
  setTyped(degrees: number | null): void;
}

/** The declination at `site`, such as a project's origin, or else at the last known place. */
export function useDeclination(site?: Place | null): Declination {
  const [typedDeg, setTyped] = useSaved(typedDeclinationSlot);
  const [known] = useSaved(knownPlaceSlot);
  const [date] = useState(() => new Date());
  const { lat, lon } = site ?? known ?? {};
  const model = useMemo(
    () => (lat === undefined || lon === undefined ? null : { ...modelFieldAt({ lat, lon }, date), date }),
    [lat, lon, date],
  );
  const doubt = typedDeg === null || !model ? null : doubtAbout(typedDeg, model.declinationDeg);
  return { degrees: typedDeg ?? model?.declinationDeg ?? null, typedDeg, model, doubt, setTyped };
}
