import { lengthOf } from '@/src/domain/text/limits';
import { inferKinds, markCommentsOnVerse } from './kinds';
import { mainText, type Paragraph, type Run } from './manuscript';

/** One line of a mandoku file, which is one printed column. A blank one has no runs. */
export interface Column {
  indent: number;
  /** How far down the page it reaches, in large characters. */
  depth: number;
  starred: boolean;
  /** Set on the header line that announces a juan. */
  juan?: string;
  runs: Run[];
}

/** The line that opens each juan of the 四庫全書. */
export const SERIES_LINE = /^欽定四庫全書/;

const PAGE_MARK = /^<pb:[^>]*-(\w+)>$/;
const TOKENS = /(<\w+:[^<>]*>|\([^()<]*\))/;

/** Reads the lines of a file. A page mark may fall anywhere, and holds until the next. */
export function columnsOf(text: string): Column[] {
  let leaf: string | undefined;
  return text.split('\n').flatMap((line) => {
    const column: Column = { indent: 0, depth: 0, starred: /^\*+ /.test(line), runs: [] };
    if (line.startsWith('#')) {
      const juan = /^#\+PROPERTY: JUAN(.*)/.exec(line)?.[1]?.trim();
      return juan === undefined ? [] : [{ ...column, juan }];
    }
    const bare = line
      .replace(/^\*+ |¶/g, '')
      .replace(/&[\w-]+;/g, '□')
      .trimEnd();
    for (const token of bare.split(TOKENS)) {
      if (/^<\w+:/.test(token)) leaf = PAGE_MARK.exec(token)?.[1] ?? leaf;
      else addToken(column, token, leaf);
    }
    return column.runs.length === 0 && line.startsWith('<') ? [] : [column];
  });
}

function addToken(column: Column, token: string, leaf?: string): void {
  const gloss = /^\(.*\)$/.test(token);
  // An inline note is printed in two half-columns, the right one first.
  const halves = gloss ? token.slice(1, -1).split('/') : [token];
  const words = halves.map((half) => (gloss ? half.trim() : half)).join('');
  const text = column.runs.length === 0 ? words.trimStart() : words;
  column.indent += words.length - text.length;
  column.depth += lengthOf(halves[0] ?? '');
  if (text) column.runs.push({ text: text.replace(/\s+/g, '\u3000'), gloss, leaf });
}

const isBlank = (column?: Column): boolean => !column?.runs.length;

/** Transcriptions part their paragraphs by blank lines. Facsimiles only keep the page's indents. */
function isFacsimile(columns: Column[]): boolean {
  const stops = columns.filter((column) => /[。，]/.test(mainText(column))).length;
  const indented = columns.flatMap((column, at) => (column.indent > 0 && !isBlank(column) ? [at] : []));
  const afterBlank = indented.filter((at) => isBlank(columns[at - 1])).length;
  return stops < 0.1 * columns.length && afterBlank <= 0.8 * indented.length;
}

/** The depth of a full column: the commonest among those that could be one. */
function pageDepth(columns: Column[]): number {
  const deepest = columns.reduce((most, { depth }) => Math.max(most, depth), 0);
  const tally = new Map<number, number>();
  for (const { depth } of columns) if (depth > 0.6 * deepest) tally.set(depth, (tally.get(depth) ?? 0) + 1);
  return [...tally].sort((a, b) => b[1] - a[1] || b[0] - a[0])[0]?.[0] ?? 0;
}

type Gathered = Paragraph & { indent: number; columns: number };

function gather(columns: Column[], runsOn: (column: Column, above: Column) => boolean): Gathered[] {
  const paragraphs: Gathered[] = [];
  columns.forEach((column, at) => {
    if (isBlank(column)) return;
    const [above, open] = [columns[at - 1], paragraphs.at(-1)];
    if (open && above && !isBlank(above) && !above.starred && !column.starred && runsOn(column, above)) {
      open.runs.push(...column.runs);
      open.columns++;
    } else {
      const kind = column.starred ? 'heading' : 'text';
      paragraphs.push({ kind, runs: [...column.runs], indent: column.indent, columns: 1 });
    }
  });
  return paragraphs;
}

/** On the page a paragraph runs on while its columns are full, and commentary is set lower than the text. */
function facsimileParagraphs(columns: Column[]): Paragraph[] {
  const full = pageDepth(columns);
  const paragraphs = gather(
    columns,
    (column, above) => above.depth >= full - 1 && column.indent === above.indent,
  );
  const margin = paragraphs
    .filter((each) => each.columns > 1 || (each.indent === 0 && !SERIES_LINE.test(mainText(each))))
    .reduce((least, { indent }) => Math.min(least, indent), Infinity);
  for (const each of paragraphs) if (each.indent > margin && each.kind === 'text') each.kind = 'commentary';
  return inferKinds(paragraphs, ({ indent }) => indent >= 2);
}

export function paragraphsOf(columns: Column[]): Paragraph[] {
  if (isFacsimile(columns)) return facsimileParagraphs(columns);
  const marksHeadings = columns.some(({ starred }) => starred);
  return inferKinds(
    markCommentsOnVerse(gather(columns, ({ indent }) => indent === 0)),
    (each) => !marksHeadings && !SERIES_LINE.test(mainText(each)),
  );
}
