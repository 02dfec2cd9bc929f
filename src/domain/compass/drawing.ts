import { toRadians } from '../geodesy/angles';

export const SERIF_FAMILY = 'ZiwuSerif';

export interface PathMark {
  kind: 'path';
  /** SVG path data. */
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}

/** Text centred on x = 0 with its baseline at `y`, then turned clockwise about the origin. */
export interface TextMark {
  kind: 'text';
  text: string;
  y: number;
  turnDeg: number;
  size: number;
  fill: string;
  font: 'serif' | 'sans';
}

/**
 * Characters in the serif, each turned about the start of its baseline. A whole ring is one such
 * mark, because hundreds of separately turned texts cost a browser time on every frame.
 */
export interface GlyphsMark {
  kind: 'glyphs';
  glyphs: { character: string; x: number; y: number; turnDeg: number }[];
  size: number;
  fill: string;
}

/** Marks that are scaled and turned about their origin, which is then moved to `x`, `y`. */
export interface GroupMark {
  kind: 'group';
  marks: readonly Mark[];
  x: number;
  y: number;
  scale: number;
  turnDeg: number;
  opacity: number;
}

/** A drawing as plain data, y downward, so that the screen, a photo and a PDF draw the same thing. */
export type Mark = PathMark | TextMark | GlyphsMark | GroupMark;

/** The content and the attributes of one SVG text element. */
export function glyphLists({ glyphs }: GlyphsMark): Record<'text' | 'x' | 'y' | 'rotate', string> {
  const list = (key: 'x' | 'y' | 'turnDeg'): string => glyphs.map((glyph) => glyph[key].toFixed(1)).join(' ');
  return {
    text: glyphs.map(({ character }) => character).join(''),
    x: list('x'),
    y: list('y'),
    rotate: list('turnDeg'),
  };
}

export function group(
  marks: readonly Mark[],
  placing: Partial<Omit<GroupMark, 'kind' | 'marks'>>,
): GroupMark {
  return { kind: 'group', marks, x: 0, y: 0, scale: 1, turnDeg: 0, opacity: 1, ...placing };
}

export const filled = (d: string, fill: string): PathMark => ({ kind: 'path', d, fill });

export function stroked(d: string, stroke: string, strokeWidth: number): PathMark {
  return { kind: 'path', d, stroke, strokeWidth };
}

/** The space between two radii. */
export interface Band {
  inner: number;
  outer: number;
}

function pointAt(radius: number, degrees: number): string {
  const radians = toRadians(degrees);
  return `${(radius * Math.sin(radians)).toFixed(2)} ${(-radius * Math.cos(radians)).toFixed(2)}`;
}

export function circlePath(radius: number, sweep: 0 | 1 = 1): string {
  const half = `A${radius} ${radius} 0 0 ${sweep} 0`;
  return `M0 ${-radius}${half} ${radius}${half} ${-radius}Z`;
}

export function bandPath({ inner, outer }: Band): string {
  return circlePath(outer) + circlePath(inner, 0);
}

export function spokePath({ inner, outer }: Band, degrees: number): string {
  return `M${pointAt(inner, degrees)}L${pointAt(outer, degrees)}`;
}

export function sectorPath({ inner, outer }: Band, fromDeg: number, toDeg: number): string {
  return (
    `M${pointAt(outer, fromDeg)}A${outer} ${outer} 0 0 1 ${pointAt(outer, toDeg)}` +
    `L${pointAt(inner, toDeg)}A${inner} ${inner} 0 0 0 ${pointAt(inner, fromDeg)}Z`
  );
}

export function boxPath(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}
