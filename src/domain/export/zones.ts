import type { Place } from '@/src/contract/common';
import { turnBetween } from '../bearings/angles';

export const gridSystems = ['gaussKruger', 'utm'] as const;
export type GridSystem = (typeof gridSystems)[number];

export interface GridChoice {
  system: GridSystem;
  /** East positive. Gauss-Krüger takes any, as city grids do; UTM takes only its zones' own. */
  meridianDeg: number;
}

export interface Zone extends GridChoice {
  /** Null for a meridian between the standard ones. */
  number: number | null;
  southern: boolean;
  /** The registered system with the same parameters, if there is one. */
  epsg: number | null;
  /** In PROJ's notation. */
  definition: string;
}

const WIDTH_DEG: Record<GridSystem, number> = { gaussKruger: 3, utm: 6 };

/** A typed meridian farther than this from the site is a slip: lengths there are out by metres a kilometre. */
export const FARTHEST_MERIDIAN_DEG = 6;

export function nearestMeridian(system: GridSystem, { lon }: Place): number {
  const width = WIDTH_DEG[system];
  return turnBetween(0, 3 + width * Math.round((lon - 3) / width));
}

/** The meridian of a place's own zone, between those of its neighbours. */
export function meridiansAround(system: GridSystem, place: Place): number[] {
  return [-1, 0, 1].map((step) => turnBetween(0, nearestMeridian(system, place) + step * WIDTH_DEG[system]));
}

/** Such as `117°E` or `116.35°E`. */
export function formatMeridian(meridianDeg: number): string {
  return `${Number(Math.abs(meridianDeg).toFixed(9))}°${meridianDeg < 0 ? 'W' : 'E'}`;
}

function gaussKrugerZone(meridianDeg: number): Omit<Zone, keyof GridChoice> {
  const number = meridianDeg % 3 === 0 ? ((meridianDeg + 357) % 360) / 3 + 1 : null;
  return {
    number,
    southern: false,
    epsg: number !== null && number >= 25 && number <= 45 ? 4534 + number - 25 : null,
    // CGCS2000's ellipsoid has the axis and flattening of GRS 80.
    definition: `+proj=etmerc +lat_0=0 +lon_0=${meridianDeg} +k=1 +x_0=500000 +y_0=0 +ellps=GRS80`,
  };
}

function utmZone(meridianDeg: number, southern: boolean): Omit<Zone, keyof GridChoice> {
  const number = (meridianDeg + 183) / 6;
  return {
    number,
    southern,
    epsg: (southern ? 32700 : 32600) + number,
    definition: `+proj=utm +zone=${number}${southern ? ' +south' : ''} +ellps=WGS84`,
  };
}

/** One zone serves a whole site, even one that lies across a zone's edge or the equator. */
export function zoneOf(choice: GridChoice, site: Place): Zone {
  const { system, meridianDeg } = choice;
  return {
    ...choice,
    ...(system === 'utm' ? utmZone(meridianDeg, site.lat < 0) : gaussKrugerZone(meridianDeg)),
  };
}
