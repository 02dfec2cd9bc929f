import { useMemo, useState } from 'react';
import type { Row } from '@/src/contract/rows';
import { isSameSite, sampleOf } from '@/src/domain/projects/sites';
import type { Shape } from '@/src/domain/shapes/shape';
import { drawingOriginOf, siteShapes } from '@/src/domain/shapes/siteShapes';
import { siteOf, type Site } from '@/src/domain/survey/site';
import { useDeclination } from '../bearings/useDeclination';
import { useRows } from '../useRows';

/** A project's site. It keeps its identity through changes to anything else. */
export function useSite(project: Row<'project'>): Site {
  const site = siteOf(useRows(), project);
  const [kept, setKept] = useState(site);
  if (isSameSite(kept, site)) return kept;
  setKept(site);
  return site;
}

export function useSiteShapes(site: Site, mostPoints = Infinity): Shape[] {
  const { degrees } = useDeclination(drawingOriginOf(site));
  return useMemo(() => siteShapes(sampleOf(site, mostPoints), degrees), [site, mostPoints, degrees]);
}
