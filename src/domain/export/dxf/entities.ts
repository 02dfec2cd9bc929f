import type { Planar } from '../../geodesy/plane';
import { writable } from '../markup';
import { groups, real, xy } from './groups';

export interface Entity {
  type: 'POINT' | 'LWPOLYLINE' | 'MTEXT';
  layer: string;
  /** The groups that are particular to its type. */
  body: string;
}

const ANCHORS = { topLeft: 1, left: 4, centre: 5, bottomLeft: 7 };

export interface Lettering {
  at: Planar;
  /** The part of the text that stands on `at`. */
  anchor: keyof typeof ANCHORS;
  heightM: number;
  /** Where lines wrap. Without it they do not. */
  widthM?: number;
}

/** A value holds 250 characters, and must not end inside an escape. */
const PIECES = /.{1,250}(?<!\\U?|\\U\+.{0,3})/g;

/** ASCII alone, so that no code page matters. `%`, `\`, `^` and braces would start formatting codes. */
function escaped(text: string): string {
  return writable(text)
    .replace(/\s+/g, ' ')
    .replace(/[^ -~]|[%\\^{}]/gu, (character) =>
      character.length > 1
        ? '?'
        : `\\U+${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}`,
    );
}

export function pointEntity(layer: string, at: Planar, z: number): Entity {
  return { type: 'POINT', layer, body: groups(100, 'AcDbPoint') + xy(10, at) + groups(30, real(z)) };
}

/** Flat, so that CAD measures horizontal lengths and areas and can offset or hatch it. */
export function polylineEntity(layer: string, places: Planar[], closed = false): Entity {
  const head = groups(100, 'AcDbPolyline', 90, places.length, 70, closed ? 1 : 0);
  return { type: 'LWPOLYLINE', layer, body: head + places.map((place) => xy(10, place)).join('') };
}

export function textEntity(
  layer: string,
  paragraphs: string[],
  { at, anchor, heightM, widthM = 0 }: Lettering,
): Entity {
  const pieces = paragraphs.map(escaped).join('\\P').match(PIECES) ?? [''];
  const body = [
    groups(100, 'AcDbMText'),
    xy(10, at),
    groups(30, 0, 40, real(heightM), 41, real(widthM), 71, ANCHORS[anchor], 72, 1),
    ...pieces.map((piece, index) => groups(index < pieces.length - 1 ? 3 : 1, piece)),
  ];
  return { type: 'MTEXT', layer, body: body.join('') };
}
