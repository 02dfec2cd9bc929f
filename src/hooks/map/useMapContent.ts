import { useMemo, useState } from 'react';
import type { Place, Position } from '@/src/contract/common';
import { buildingCaptions, type Caption } from '@/src/domain/map/labels';
import type { Shape } from '@/src/domain/shapes/shape';
import { drawingOriginOf } from '@/src/domain/shapes/siteShapes';
import type { Site } from '@/src/domain/survey/site';
import { knownPlaceSlot } from '@/src/services/bearings/slots';
import { useBearingText } from '../bearings/useBearingText';
import { useSiteShapes } from '../projects/useSite';
import { useOnPosition } from '../rtk/useLive';
import { useSaved } from '../useSaved';

export interface MapContent {
  origin: Position;
  shapes: readonly Shape[];
  names: readonly Caption[];
}

/** A site with no place of its own is drawn around the user, so that a building can be pinned there. */
function useOrigin(site: Site): Position | null {
  const [lastKnown] = useSaved(knownPlaceSlot);
  const [firstLive, setFirstLive] = useState<Place | null>(null);
  useOnPosition((position) => {
    if (!firstLive) setFirstLive(position);
  });
  const here = firstLive ?? lastKnown;
  const { lat, lon, h = 0 } = drawingOriginOf(site) ?? { ...here, h: 0 };
  return useMemo(() => (lat === undefined || lon === undefined ? null : { lat, lon, h }), [lat, lon, h]);
}

/** What the map shows of a site, or of one of its buildings. Null while no place at all is known. */
export function useMapContent(site: Site, buildingId: string | undefined): MapContent | null {
  const origin = useOrigin(site);
  const all = useSiteShapes(site);
  const text = useBearingText();
  return useMemo(() => {
    const shapes = buildingId ? all.filter(({ row }) => row.buildingId === buildingId) : all;
    const buildings = site.buildings.map(({ building }) => building);
    const names = buildingCaptions(shapes, buildings, (degrees) => text.bearing({ degrees, north: 'true' }));
    return origin && { origin, shapes, names };
  }, [site, buildingId, origin, all, text]);
}
