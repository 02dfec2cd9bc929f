import simplifications from 'opencc-js/dict/TSCharacters';
import { CodedError } from '../errors';
import { lengthOf } from '../text/limits';
import { QUERY_LENGTH } from './limits';
import type { Span } from './passages';
import { variants } from './variants';

/** Raise this when any character folds differently. Servers and phones then fold their books again. */
export const FOLD_VERSION = 1;

/** Controls, spaces, punctuation, section circles and variation selectors. □ is a lost character, and stays. */
const IGNORED =
  /[\u0000-/:-@[-`{-\u00bf\u2000-\u206f\u2500-\u257f○●\u2e00-\u2e7f\u3000-\u3004\u3008-\u3020\u3030\u30fb\ud800-\udfff\ufe00-\ufe6f\ufeff\u{e0100}-\u{e01ef}]/u;

const simplified = new Map(simplifications.split('|').map((entry) => entry.split(' ') as [string, string]));
// In these books 乾 is the trigram and the mountain, and 干 a heavenly stem.
simplified.delete('乾');

function plainest(character: string): string {
  const next = variants.get(character) ?? simplified.get(character) ?? character;
  return next === character ? character : plainest(next);
}

const known = new Map<string, string>();

/** One character or none, whatever stands around it, so that a query and a passage cannot disagree. */
function foldCharacter(character: string): string {
  let folded = known.get(character);
  if (folded === undefined) {
    const normal = character.normalize('NFKC').toLowerCase();
    const single = lengthOf(normal) === 1 ? normal : character;
    folded = IGNORED.test(single) ? '' : plainest(single);
    known.set(character, folded);
  }
  return folded;
}

/** Text as search compares it: simplified, with no variant forms, punctuation or spaces. It is never shown. */
export function fold(text: string): string {
  return Array.from(text, foldCharacter).join('');
}

export function foldQuery(query: string): string {
  const needle = fold(query);
  if (lengthOf(needle) > QUERY_LENGTH) throw new CodedError('classics.long_query', { limit: QUERY_LENGTH });
  return needle;
}

export interface TracedFold {
  folded: string;
  /** Where a run of the folded text stands in the original. */
  spanOf(at: number, length: number): Span;
}

export function traceFold(text: string): TracedFold {
  const kept: string[] = [];
  const starts: number[] = [];
  const ends: number[] = [];
  let offset = 0;
  for (const character of text) {
    const folded = foldCharacter(character);
    kept.push(folded);
    for (let unit = 0; unit < folded.length; unit++) {
      starts.push(offset);
      ends.push(offset + character.length);
    }
    offset += character.length;
  }
  return {
    folded: kept.join(''),
    spanOf: (at, length) => ({ start: starts[at] ?? offset, end: ends[at + length - 1] ?? offset }),
  };
}
