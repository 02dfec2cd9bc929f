import type { Place } from '@/src/contract/common';
import outline from './mainlandRings.json';
import { encloses } from './tapping';

const rings = outline.rings.map(({ lon, lat }) => lon.map((e, at) => ({ e, n: lat[at] ?? 0 })));

/** Where Apple and Google shift their street maps. Hong Kong and Macau are holes: they lie in a second ring. */
export function isInMainland({ lat, lon }: Place): boolean {
  return rings.filter((ring) => encloses(ring, { e: lon, n: lat })).length === 1;
}
