import { lengthOf } from '@/src/domain/text/limits';
import { mainText, type Paragraph } from './manuscript';

const NAME_ALONE = /^(?!此|.*[曰云謹矣也哉]|.*而已)《?[\p{L}\p{N}□]{1,10}》?$|^\p{L}\s+\p{L}$/u;
const OPENS_COMMENTARY = /^[《【]?(?:[彖象注註疏]|文言)(?:》?曰|[】：])/;
const BODY_LENGTH = 12;
/** More short lines than this in a row are a list or a table. */
const STACKED_HEADINGS = 3;

const isBody = (paragraph?: Paragraph): boolean =>
  (paragraph?.runs.reduce((sum, { text }) => sum + text.length, 0) ?? 0) >= BODY_LENGTH;

/** Tells the kinds that a source leaves unmarked. A heading is a bare name that stands above running text. */
export function inferKinds<Source extends Paragraph>(
  paragraphs: Source[],
  mayHead: (paragraph: Source, above?: Source) => boolean,
): Paragraph[] {
  const names = paragraphs.map(
    (each, at) => mayHead(each, paragraphs[at - 1]) && NAME_ALONE.test(mainText(each)),
  );
  const headings = new Set<number>();
  let stack: number[] = [];
  names.forEach((isName, at) => {
    if (isName) return void stack.push(at);
    if (isBody(paragraphs[at])) {
      for (const index of stack.length > STACKED_HEADINGS ? stack.slice(-1) : stack) headings.add(index);
    }
    stack = [];
  });

  return paragraphs.map((each, at) => {
    if (headings.has(at)) return { kind: 'heading', runs: each.runs };
    return { kind: OPENS_COMMENTARY.test(mainText(each)) ? 'commentary' : each.kind, runs: each.runs };
  });
}

/** A line of seven characters with one of five, or with another of seven. */
const COUPLET_LENGTHS = [12, 14];
const SIGN_OF_PROSE = /^此|[曰云也矣\p{P}\s]/u;
/** One prose paragraph in seven has the length of whole couplets by chance, so a few prove nothing. */
const FEWEST_STANZAS = 8;

function isStanza(paragraph: Paragraph): boolean {
  const text = mainText(paragraph);
  return (
    !!text && !SIGN_OF_PROSE.test(text) && COUPLET_LENGTHS.some((couplet) => lengthOf(text) % couplet === 0)
  );
}

/** Where each stanza of a poem is followed by a paragraph or three of prose, the prose is its commentary. */
export function markCommentsOnVerse(paragraphs: Paragraph[]): Paragraph[] {
  const stanzas = paragraphs.map(isStanza);
  const explained = stanzas.filter((stanza, at) => stanza && !stanzas[at + 1] && isBody(paragraphs[at + 1]));
  if (explained.length < Math.max(FEWEST_STANZAS, paragraphs.length / 4)) return paragraphs;

  const first = stanzas.indexOf(true);
  return paragraphs.map((each, at) =>
    at > first && !stanzas[at] && each.kind === 'text' ? { ...each, kind: 'commentary' } : each,
  );
}
