import { columnsOf, paragraphsOf, SERIES_LINE, type Column } from './columns';
import { mainText, type Juan, type Manuscript, type SourceFile } from './manuscript';

const editions = new Map([
  ['WYG', '文淵閣四庫全書本'],
  ['SBCK', '四部叢刊本'],
]);

const JUAN_IN_TITLE = /^\S{2,}?[卷巻]第?之?([一二三四五六七八九十百]+|[上中下首末])(?:\s|$)/;
const TITLE_LINES = 3;

export const isMandoku = ({ text }: SourceFile): boolean =>
  /^#(?: -\*- mode: mandoku|\+PROPERTY:)/m.test(text);

function header(text: string, name: string): string | undefined {
  return new RegExp(`^#\\+(?:PROPERTY: +)?${name}:? +(.*)`, 'm').exec(text)?.[1]?.trim();
}

/** One file can hold several juan, or several works. */
function sectionsOf(columns: Column[]): Column[][] {
  const opens = (column: Column, above?: Column): boolean =>
    column.juan !== undefined || (SERIES_LINE.test(mainText(column)) && above?.juan === undefined);
  const openings = columns.flatMap((column, at) => (at === 0 || opens(column, columns[at - 1]) ? [at] : []));
  return openings
    .map((from, at) => columns.slice(from, openings[at + 1]))
    .filter((section) => section.some(({ runs }) => runs.length > 0));
}

/** The juan's own title line is trusted first. File numbers and numeric JUAN headers often disagree with it. */
function titleOf(section: Column[]): string {
  const stated = section[0]?.juan ?? '';
  const lines = section
    .map(mainText)
    .filter((line) => line && !SERIES_LINE.test(line))
    .slice(0, TITLE_LINES);
  const number = lines.map((line) => JUAN_IN_TITLE.exec(line)?.[1]).find(Boolean);
  if (number) return `卷${number}`;
  if (/\D/.test(stated)) return stated;
  return lines.find((line) => line === '提要') ?? /[\p{L}□]+/u.exec(lines[0] ?? '')?.[0] ?? '';
}

function juansOf({ text }: SourceFile): Juan[] {
  return sectionsOf(columnsOf(text)).map((section) => ({
    title: titleOf(section),
    paragraphs: paragraphsOf(section),
  }));
}

/** A text of the Kanseki Repository, from its files in the mandoku format. */
export function readKanripo(name: string, files: SourceFile[]): Manuscript {
  const first = (field: string): string | undefined =>
    files.map(({ text }) => header(text, field)).find(Boolean);
  const [id, edition] = [first('ID') ?? name, first('BASEEDITION') ?? ''];
  return {
    key: id,
    juans: files.flatMap(juansOf),
    details: {
      title: first('TITLE') ?? name,
      edition: editions.get(edition) ?? edition,
      source: `Kanseki Repository 漢籍リポジトリ, ${id}`,
      licence: 'CC BY-SA 4.0',
    },
  };
}
