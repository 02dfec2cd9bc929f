import type { Passage } from '@/src/contract/classics';
import { PART_LENGTH, PASSAGE_LENGTH } from './limits';

/** A run of a book's text, in UTF-16 offsets from its beginning. `end` is not included. */
export interface Span {
  start: number;
  end: number;
}

export interface PartRange {
  first: number;
  last: number;
}

export const endOf = ({ start, text }: Passage): number => start + text.length;

export const overlaps = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

/** A part holds the passages that start in its stretch of offsets, so finding one needs no table. */
export const partOf = (passageStart: number): number => Math.floor(passageStart / PART_LENGTH);

/** The parts that hold every passage of a span. */
export function partsFor({ start, end }: Span): PartRange {
  return { first: partOf(Math.max(0, start - PASSAGE_LENGTH)), last: partOf(end) };
}

/** The parts that the reader needs to open at an offset, with a screenful to spare on each side. */
export function openingParts(offset: number): PartRange {
  return partsFor({ start: offset - PASSAGE_LENGTH, end: offset + 2 * PASSAGE_LENGTH });
}

export const percentOf = (offset: number, { length }: { length: number }): string =>
  `${Math.min(100, Math.round((100 * offset) / length))}%`;

export function passagesIn(passages: Passage[], span: Span): Passage[] {
  return passages.filter((passage) => passage.start < span.end && span.start < endOf(passage));
}

const HALF_CHARACTER = /^[\udc00-\udfff]|[\ud800-\udbff]$/g;

/** The words of a span, with `between` where one passage ends and the next begins. */
export function textIn(passages: Passage[], span: Span, between: string): string {
  return passagesIn(passages, span)
    .map(({ start, text }) => text.slice(Math.max(0, span.start - start), span.end - start))
    .join(between)
    .replace(HALF_CHARACTER, '');
}

export interface Locus {
  juan: string;
  /** Such as `12b`. Empty where the source has no page marks. */
  leaf: string;
}

export function locusAt(passages: Passage[], offset: number): Locus {
  const [passage] = passagesIn(passages, { start: offset, end: offset + 1 });
  const turned = passage?.leaves.filter(([at]) => passage.start + at <= offset);
  return { juan: passage?.juan ?? '', leaf: turned?.at(-1)?.[1] ?? '' };
}

/** The juan and leaves that a span covers, as ranges where it crosses from one to the next. */
export function locusOf(passages: Passage[], { start, end }: Span): Locus {
  const [from, to] = [locusAt(passages, start), locusAt(passages, end - 1)];
  const range = (a: string, b: string): string => (a && b && a !== b ? `${a}–${b}` : a || b);
  return { juan: range(from.juan, to.juan), leaf: range(from.leaf, to.leaf) };
}
