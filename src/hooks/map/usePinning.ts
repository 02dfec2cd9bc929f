import { useState } from 'react';
import type { Row } from '@/src/contract/rows';
import type { Planar } from '@/src/domain/geodesy/plane';
import { placeFinder } from '@/src/domain/map/projection';
import type { Site } from '@/src/domain/survey/site';
import { useAction } from '../useAction';
import { useAccount } from '../useServices';
import type { MapContent } from './useMapContent';

export interface Pinning {
  /** The unsurveyed building that the filter shows or, with no filter, the first that the map cannot draw. */
  building: Row<'building'> | undefined;
  drawn: boolean;
  active: boolean;
  setActive(active: boolean): void;
  /** Null takes the pin away. */
  drop(at: Planar | null): void;
}

export function usePinning(site: Site, content: MapContent | null, filterId: string | undefined): Pinning {
  const { store } = useAccount();
  const [activeId, setActiveId] = useState<string>();
  const isDrawn = (id?: string): boolean => !!content?.shapes.some(({ row }) => row.buildingId === id);
  const building = site.buildings.find(
    ({ building: { id }, records }) => records.length === 0 && (filterId ? id === filterId : !isDrawn(id)),
  )?.building;

  const drop = useAction(async (at: Planar | null) => {
    if (!building || !content) return;
    await store.update('building', building.id, { pin: at && placeFinder(content.origin)(at) });
    setActiveId(undefined);
  });

  return {
    building,
    drawn: !!building && isDrawn(building.id),
    active: !!building && building.id === activeId,
    setActive: (active) => setActiveId(active ? building?.id : undefined),
    drop: drop.run,
  };
}
