import { mainText, type Paragraph } from './manuscript';

const NAME_ALONE = /^(?!.*[曰云謹矣也哉]|.*而已)《?[\p{L}\p{N}□]{1,10}》?$|^\p{L}\s+\p{L}$/u;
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
