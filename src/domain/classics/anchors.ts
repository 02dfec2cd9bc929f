import type { Annotation } from '@/src/contract/classics';
import { fold, traceFold } from './fold';
import type { Span } from './passages';
import { occurrences } from './search';

export type Anchor = Pick<Annotation, 'start' | 'quote' | 'before' | 'after'>;

/** How many characters on each side must survive to place a quote whose own words have changed. */
const FLANK = 8;

function agreement(a: string[], b: string[]): number {
  const differs = a.findIndex((character, at) => character !== b[at]);
  return differs < 0 ? a.length : differs;
}

const forwards = (text: string): string[] => Array.from(fold(text));
const backwards = (text: string): string[] => forwards(text).reverse();

/**
 * Finds notes again in a text that has been imported anew: by their exact words, else by their folded
 * words, else by the words on both sides. Of several places, the one in the same surroundings wins.
 */
export function anchorFinder(text: string): (anchor: Anchor) => Span | null {
  const { folded, spanOf } = traceFold(text);

  function exactly({ quote }: Anchor): Span[] {
    const words = quote.replace(/\n/g, '');
    return occurrences(text, words).map((start) => ({ start, end: start + words.length }));
  }

  function onceFolded({ quote }: Anchor): Span[] {
    const words = fold(quote);
    return occurrences(folded, words).map((at) => spanOf(at, words.length));
  }

  function betweenFlanks({ quote, before, after }: Anchor): Span[] {
    const [left, right] = [fold(before).slice(-FLANK), fold(after).slice(0, FLANK)];
    if (left.length < FLANK || right.length < FLANK) return [];
    return occurrences(folded, left).flatMap((at) => {
      const from = at + FLANK;
      const length = folded.slice(from, from + 2 * quote.length + FLANK).indexOf(right);
      return length > 0 ? [spanOf(from, length)] : [];
    });
  }

  return (anchor) => {
    const [before, after] = [backwards(anchor.before), forwards(anchor.after)];
    const fit = ({ start, end }: Span): number =>
      agreement(before, backwards(text.slice(Math.max(0, start - 2 * anchor.before.length), start))) +
      agreement(after, forwards(text.slice(end, end + 2 * anchor.after.length)));
    const candidates = [exactly, onceFolded, betweenFlanks].flatMap((find, looseness) =>
      find(anchor).map((span) => ({
        span,
        looseness,
        fit: fit(span),
        moved: Math.abs(span.start - anchor.start),
      })),
    );
    const [best] = candidates.sort((a, b) => b.fit - a.fit || a.looseness - b.looseness || a.moved - b.moved);
    // A few characters in strange surroundings are more likely another passage than this one.
    const needed = Math.min(FLANK - fold(anchor.quote).length, before.length + after.length);
    return best && best.fit >= needed ? best.span : null;
  };
}
