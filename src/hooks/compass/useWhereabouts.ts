import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { Place } from '@/src/contract/common';
import { placeOfProject, supersedes, type KnownPlace } from '@/src/domain/compass/places';
import { knownPlaceSlot } from '@/src/services/bearings/slots';
import { useOnPosition } from '../rtk/useLive';
import { useRows } from '../useRows';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';

const LOCATE_EVERY_MS = 30_000;

/**
 * Keeps the model's place current while a compass is open, without asking for any permission. The
 * result tells where the user stands: by the receiver, else by the phone, else null.
 */
export function useWhereabouts(buildingId: string | undefined): () => Place | null {
  const { compass, saved } = useAccount();
  const toast = useToast();
  const isFocused = useIsFocused();
  const rows = useRows();
  const site = placeOfProject(rows, rows.get('building', buildingId)?.projectId);
  const found = useRef<Partial<Record<KnownPlace['source'], Place | null>>>({});

  const here = (): Place | null => found.current.receiver ?? found.current.phone ?? null;

  function note(source: KnownPlace['source'], position: Place | null): void {
    const place = position && { lat: position.lat, lon: position.lon };
    found.current[source] = place;
    if (!place || place !== (here() ?? place)) return;
    const latest = { ...place, source, chosen: false, at: new Date().toISOString() };
    if (supersedes(latest, saved.get(knownPlaceSlot))) saved.set(knownPlaceSlot, latest).catch(toast.error);
  }
  const noteFromEffect = useEffectEvent(note);

  useOnPosition((position) => note('receiver', position));
  useEffect(() => noteFromEffect('project', site), [site]);
  useEffect(() => {
    if (!isFocused) return;
    const locate = async (): Promise<void> =>
      noteFromEffect('phone', await compass.locate(false).catch(() => null));
    const timer = setInterval(locate, LOCATE_EVERY_MS);
    void locate();
    return () => clearInterval(timer);
  }, [compass, isFocused]);

  return here;
}
