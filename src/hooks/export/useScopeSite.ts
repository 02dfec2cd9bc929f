import { useMemo } from 'react';
import type { Place } from '@/src/contract/common';
import type { Scope } from '@/src/domain/export/dossier';
import type { Shape } from '@/src/domain/shapes/shape';
import { drawingOriginOf, siteShapes } from '@/src/domain/shapes/siteShapes';
import { siteOf } from '@/src/domain/survey/site';
import { useDeclination } from '../bearings/useDeclination';
import { useRows } from '../useRows';

export interface ScopeSite {
  shapes: Shape[];
  place: Place | null;
  declinationDeg: number | null;
}

export function useScopeSite({ project, building }: Scope): ScopeSite {
  const rows = useRows();
  const site = useMemo(() => siteOf(rows, project, building?.id), [rows, project, building]);
  const place = drawingOriginOf(site);
  const { degrees, typedDeg } = useDeclination(place);
  // Exports are often made far from the site, so the model's value where the phone is will not do.
  const declinationDeg = place ? degrees : typedDeg;
  const shapes = useMemo(() => siteShapes(site, declinationDeg), [site, declinationDeg]);
  return { shapes, place, declinationDeg };
}
