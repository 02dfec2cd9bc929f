import type { Place } from '@/src/contract/common';
import { placeOfProject, type KnownPlace } from '@/src/domain/compass/places';
import { CodedError } from '@/src/domain/errors';
import { knownPlaceSlot } from '@/src/services/bearings/slots';
import { useLivePosition } from '../rtk/useLive';
import { useAction, type Action } from '../useAction';
import { useSaved } from '../useSaved';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';

export interface ModelPlace {
  place: KnownPlace | null;
  fromReceiver(): void;
  fromPhone: Action<[]>;
  fromProject(projectId: string): void;
  fromTyped(place: Place): void;
}

/** The place for which the model gives the declination, and the ways to choose another. */
export function useModelPlace(): ModelPlace {
  const { compass, store } = useAccount();
  const toast = useToast();
  const receiver = useLivePosition();
  const [place, setPlace] = useSaved(knownPlaceSlot);

  function choose(source: KnownPlace['source'], { lat, lon }: Place): void {
    setPlace({ lat, lon, source, chosen: true, at: new Date().toISOString() });
  }

  return {
    place,
    fromReceiver: () =>
      receiver ? choose('receiver', receiver) : toast.error(new CodedError('compass.no_receiver')),
    fromPhone: useAction(async () => choose('phone', await compass.locate(true))),
    fromProject(projectId) {
      const site = placeOfProject(store.rows, projectId);
      if (site) choose('project', site);
      else toast.error(new CodedError('compass.unplaced_project'));
    },
    fromTyped: (typed) => choose('typed', typed),
  };
}
