import { planarDistance, type Planar } from '../geodesy/plane';
import type { ArrowShape, PathShape, PlaceShape, PointShape, Shape } from '../shapes/shape';
import type { Viewport } from '../shapes/viewport';
import { clipped, isWithin, type Bounds } from './clip';

/** Dots nearer than this, in pixels, would only cover each other. */
const DOT_CELL = 12;
/** Keeps the edges that clipping adds out of sight. */
const BLEED = 8;

export type StrokeType = (PathShape | ArrowShape)['type'];
export type DotType = 'point' | 'constructed' | 'place';

export interface Stroke {
  key: string;
  type: StrokeType;
  places: readonly Planar[];
}

export interface Dot {
  key: string;
  type: DotType;
  /** Null for a dot that stands for several points, or for none. */
  name: string | null;
  at: Planar;
}

/** The part of a list of shapes that one view shows. */
export interface Scene {
  strokes: Stroke[];
  dots: Dot[];
}

export function boundsOf({ width, height, toPlanar }: Viewport): Bounds {
  return {
    least: toPlanar({ x: -BLEED, y: height + BLEED }),
    most: toPlanar({ x: width + BLEED, y: -BLEED }),
  };
}

export function sceneOf(shapes: readonly Shape[], view: Viewport): Scene {
  const bounds = boundsOf(view);
  const cellM = DOT_CELL / view.scale;
  const strokes: Stroke[] = [];
  const dots = new Map<string, Dot>();

  function addDot(shape: PointShape | PlaceShape): void {
    const {
      key,
      name,
      vertices: [at],
    } = shape;
    if (!isWithin(bounds, at)) return;
    const cell = `${Math.round(at.e / cellM)} ${Math.round(at.n / cellM)}`;
    const type = shape.type === 'point' && shape.constructed ? 'constructed' : shape.type;
    const covering = dots.get(cell);
    if (!covering) dots.set(cell, { key, type, name: type === 'place' ? null : name, at });
    else if (covering.name !== name) covering.name = null;
  }

  function addStroke(key: string, type: StrokeType, path: readonly Planar[]): void {
    const hiddenByItsDot = path.every((place) => planarDistance(place, path[0] ?? place) < cellM / 2);
    if (hiddenByItsDot && type !== 'facing') return;
    const places = clipped(path, type === 'polygon', bounds);
    if (places.length > 1) strokes.push({ key, type, places });
  }

  for (const shape of shapes) {
    if (shape.type === 'point' || shape.type === 'place') addDot(shape);
    else addStroke(shape.key, shape.type, shape.vertices);
    if ('head' in shape) addStroke(`${shape.key}/head`, shape.type, shape.head);
  }
  return { strokes, dots: [...dots.values()] };
}
