import type { Position } from '@/src/contract/common';
import { tangentPlaneAt } from '@/src/domain/geodesy/enu';
import { surfaceDistance } from '@/src/domain/geodesy/lines';
import type { Planar } from '@/src/domain/geodesy/plane';
import { useLivePosition } from '../rtk/useLive';

/** Beyond this, a site's plane no longer says where a place is. */
const FARTHEST_M = 200_000;

/** Where the receiver is in a site's plane. The component draws again at each epoch. */
export function useLiveSpot(origin: Position): Planar | null {
  const live = useLivePosition();
  if (!live || surfaceDistance(origin, live) > FARTHEST_M) return null;
  const { e, n } = tangentPlaneAt(origin).toEnu({ ...live, h: live.h ?? origin.h });
  return { e, n };
}
