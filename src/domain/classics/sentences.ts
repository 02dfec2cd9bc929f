import type { Passage } from '@/src/contract/classics';
import { fold } from './fold';
import type { Span } from './passages';
import { variants } from './variants';

export interface Sentence extends Span {
  /** Its words in standard forms, which a voice knows how to say. */
  spoken: string;
}

/** Up to a full stop; failing that up to a comma or a space; and in unpunctuated text, one breath. */
const SENTENCE = /[^。！？；!?]{1,48}(?:[。！？；!?]+[」』”’）]*|$)|.{1,48}[，、：,.\s]|.{1,28}/gu;

export function sentencesOf({ start, text, glosses }: Passage): Sentence[] {
  const cuts = [0, ...glosses.flat()];
  return cuts.flatMap((cut, at) =>
    Array.from(text.slice(cut, cuts[at + 1]).matchAll(SENTENCE))
      .filter(([words]) => fold(words) !== '')
      .map(({ 0: words, index }) => ({
        start: start + cut + index,
        end: start + cut + index + words.length,
        spoken: Array.from(words, (character) => variants.get(character) ?? character).join(''),
      })),
  );
}
