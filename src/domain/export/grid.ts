import proj4 from 'proj4';
import type { Place, Position } from '@/src/contract/common';
import { turnBetween } from '../bearings/angles';
import { tangentPlaneAt } from '../geodesy/enu';
import { planarAzimuth, planarDistance, type Planar } from '../geodesy/plane';
import type { Zone } from './zones';

const PROBE_M = 100;

export interface Grid extends Zone {
  /** Easting and northing. The definition names no datum, so nothing is shifted. */
  project(place: Place): Planar;
  /** How far grid north lies east of true north at the origin: grid bearing = true bearing − convergence. */
  convergenceDeg: number;
  /** Grid length over ground length at the origin, allowing for its height. */
  scaleFactor: number;
}

export function gridAt(zone: Zone, origin: Position): Grid {
  const converter = proj4(zone.definition);
  function project({ lat, lon }: Place): Planar {
    const { x, y } = converter.forward({ x: lon, y: lat });
    return { e: x, n: y };
  }

  const plane = tangentPlaneAt(origin);
  const south = project(plane.toPosition({ e: 0, n: -PROBE_M / 2, u: 0 }));
  const north = project(plane.toPosition({ e: 0, n: PROBE_M / 2, u: 0 }));
  return {
    ...zone,
    project,
    convergenceDeg: turnBetween(planarAzimuth(south, north), 0),
    scaleFactor: planarDistance(south, north) / PROBE_M,
  };
}
