import { useState } from 'react';
import type { Place } from '@/src/contract/common';
import { nearestMeridian, type GridSystem } from '@/src/domain/export/zones';
import { formats } from '@/src/services/export/formats';
import { choicesSlot, meridiansSlot, type ExportChoices } from '@/src/services/export/slots';
import { useGate } from '../membership/useGate';
import { useSaved } from '../useSaved';

/** The remembered choices, less what the user's tier no longer unlocks. Choosing such a thing opens the upsell. */
export function useExportChoices(): [ExportChoices, (change: Partial<ExportChoices>) => void] {
  const { allows, admit } = useGate();
  const [saved, save] = useSaved(choicesSlot);
  const { feature } = formats[saved.format];

  function choose(change: Partial<ExportChoices>): void {
    const needed = change.gridSystem ? 'gridCoordinates' : change.format && formats[change.format].feature;
    if (!needed || admit(needed)) save((before) => ({ ...before, ...change }));
  }

  const format = !feature || allows(feature) ? saved.format : choicesSlot.initial.format;
  return [{ ...saved, format, gridSystem: allows('gridCoordinates') ? saved.gridSystem : null }, choose];
}

/** A project's central meridian: the one last chosen for it, else its own zone's. Null while a typed one is wrong. */
export function useMeridian(
  projectId: string,
  system: GridSystem | null,
  place: Place | null,
): [number | null, (degrees: number | null) => void] {
  const [saved, save] = useSaved(meridiansSlot);
  const [typed, setTyped] = useState<{ key: string; degrees: number | null }>();
  const key = `${projectId}/${system}`;

  function choose(degrees: number | null): void {
    setTyped({ key, degrees });
    if (degrees !== null) save((before) => ({ ...before, [key]: degrees }));
  }

  if (!system || !place) return [null, choose];
  return [typed?.key === key ? typed.degrees : (saved[key] ?? nearestMeridian(system, place)), choose];
}
