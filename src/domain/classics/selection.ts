import type { Annotation, Passage } from '@/src/contract/classics';
import { textIn, type Span } from './passages';

const FLANK_LENGTH = 24;

/** Two characters and all that lies between them. The anchor stays while the focus follows the finger. */
export interface Selection {
  anchor: Span;
  focus: Span;
}

export function spanBetween({ anchor, focus }: Selection): Span {
  return { start: Math.min(anchor.start, focus.start), end: Math.max(anchor.end, focus.end) };
}

/** Makes one end the one that moves. */
export function takeEnd(selection: Selection, end: keyof Span): Selection {
  const { anchor, focus } = selection;
  return focus[end] === spanBetween(selection)[end] ? selection : { anchor: focus, focus: anchor };
}

export function moveNearerEnd(selection: Selection, to: Span): Selection {
  const { start, end } = spanBetween(selection);
  return { ...takeEnd(selection, to.start - start < end - to.end ? 'start' : 'end'), focus: to };
}

/** What a note keeps of the text that it marks. */
export function excerptOf(
  passages: Passage[],
  { start, end }: Span,
): Pick<Annotation, 'start' | 'end' | 'quote' | 'before' | 'after'> {
  return {
    start,
    end,
    quote: textIn(passages, { start, end }, '\n'),
    before: textIn(passages, { start: start - FLANK_LENGTH, end: start }, ''),
    after: textIn(passages, { start: end, end: end + FLANK_LENGTH }, ''),
  };
}
