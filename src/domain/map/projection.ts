import gcoord, { type CRSTypes } from 'gcoord';
import type { Place, Position } from '@/src/contract/common';
import { toRadians } from '../geodesy/angles';
import { tangentPlaneAt } from '../geodesy/enu';
import type { Planar } from '../geodesy/plane';
import type { BaseLayer } from './layers';
import { isInMainland } from './mainland';

/** On the sphere of web maps. */
export const METRES_PER_DEGREE = toRadians(6_378_137);

export const metresPerDegreeEast = (lat: number): number => METRES_PER_DEGREE * Math.cos(toRadians(lat));

/** Between a site's plane and the coordinates that one base map draws in. */
export interface Projection {
  toDrawn(place: Planar): Place;
  toPlanar(drawn: Place): Planar;
}

function converted({ lat, lon }: Place, from: CRSTypes, to: CRSTypes): Place {
  const [x, y] = gcoord.transform<[number, number]>([lon, lat], from, to);
  return { lat: y, lon: x };
}

/** The unshifted place below a spot of the plane, from which the Earth curves away. */
export function placeFinder(origin: Position): (spot: Planar) => Place {
  const plane = tangentPlaneAt(origin);
  return ({ e, n }) => {
    const { h } = plane.toPosition({ e, n, u: 0 });
    const { lat, lon } = plane.toPosition({ e, n, u: origin.h - h });
    return { lat, lon };
  };
}

export function projectionFor(origin: Position, datum: BaseLayer['datum']): Projection {
  const plane = tangentPlaneAt(origin);
  const placeAt = placeFinder(origin);
  const shifted = datum === 'gcj02' || (datum === 'mainland' && isInMainland(origin));
  const system = shifted ? gcoord.GCJ02 : gcoord.WGS84;
  return {
    toDrawn: (spot) => converted(placeAt(spot), gcoord.WGS84, system),
    toPlanar: (drawn) => plane.toEnu({ ...converted(drawn, system, gcoord.WGS84), h: origin.h }),
  };
}
