export const SENTENCE_END = /[。！？.!?][」』”’）)"]*$/;
/** Lines that break off outside these lengths were not broken by a margin. */
const [NARROWEST, WIDEST] = [10, 120];

const isIndented = (line: string): boolean => /^\s/.test(line);

/** The length at which a file's lines were broken, or Infinity if each line is a paragraph. */
export function wrapWidthOf(text: string): number {
  const lines = text.split('\n').map((line) => line.trimEnd());
  const broken = lines
    .filter((line, at) => !SENTENCE_END.test(line) && /^\S/.test(lines[at + 1] ?? ''))
    .map(({ length }) => length)
    .filter((length) => length >= NARROWEST && length <= WIDEST)
    .sort((a, b) => a - b);
  // Where the printer did not count punctuation, full lines differ a little.
  const [full = []] = [...new Set(broken)]
    .map((least) => broken.filter((length) => length >= least && length <= 1.2 * least))
    .sort((a, b) => b.length - a.length);
  const width = full[Math.floor(full.length / 2)] ?? Infinity;
  const overlong = lines.filter(({ length }) => length > 1.5 * width);
  return full.length > overlong.length ? width : Infinity;
}

function runsOn(line: string, width: number): boolean {
  return line.length >= (SENTENCE_END.test(line) ? width : 0.75 * width);
}

/** A text's paragraphs, with the lines that only the margin broke joined again. */
export function unwrap(text: string, width: number): string[] {
  const paragraphs: string[] = [];
  let above = '';
  for (const line of text.split('\n').map((each) => each.trimEnd())) {
    if (line && !isIndented(line) && runsOn(above, width)) {
      const space = /[!-~]$/.test(above) && /^[!-~]/.test(line) ? ' ' : '';
      paragraphs.push(`${paragraphs.pop()}${space}${line}`);
    } else if (line) {
      paragraphs.push(line.trimStart());
    }
    above = line;
  }
  return paragraphs.map((each) => each.replace(/\s{2,}|\t/g, '\u3000'));
}
