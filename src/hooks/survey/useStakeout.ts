import type { Axis } from '@/src/contract/survey';
import { axisSlot } from '@/src/services/survey/slots';
import { useChosenBuilding } from '../projects/useChosen';
import { useRows } from '../useRows';
import { useSaved } from '../useSaved';
import { useFieldWork, type FieldWork } from './useFieldWork';

export interface Stakeout extends FieldWork {
  /** Unsaved stakes stay, and are measured from the new axis. */
  setAxis(axis: Axis): Promise<unknown>;
}

/** Field work on the stored axis. It opens in that axis's building, unless the route names another. */
export function useStakeout(routeBuildingId: string | undefined): Stakeout {
  const [stored, store] = useSaved(axisSlot);
  const owner = useRows().get('building', stored?.buildingId);
  const chosen = useChosenBuilding(routeBuildingId ?? owner?.id);
  const buildingId = chosen.building?.id ?? null;
  const axis =
    stored && (stored.buildingId === null || stored.buildingId === buildingId) ? stored.axis : null;

  function choose(id: string): void {
    chosen.choose(id);
    if (axis) store({ axis, buildingId: id });
  }

  const work = useFieldWork({ ...chosen, choose }, { type: 'stakeout', axis });
  return {
    ...work,
    restore(offer) {
      work.restore(offer);
      if (offer.axis) store({ axis: offer.axis, buildingId: offer.buildingId });
    },
    setAxis(next) {
      store({ axis: next, buildingId });
      return work.change(() => ({ axis: next }));
    },
  };
}
