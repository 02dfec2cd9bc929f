import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { isMandoku, readKanripo } from './kanripo';
import type { Manuscript, SourceFile } from './manuscript';
import { readProse } from './prose';

const FILE_MEGABYTES = 30;
const FOLDER_DEPTH = 4;
const TEXT_FILE = /\.(txt|md|markdown)$/i;
const KANRIPO_FILE = /^KR\w+_\d+\.txt$/i;
const INVISIBLE = /[^\P{Cc}\t]|[\u200b\ufeff]/gu;
const NO_PART_OF_A_BOOK = /^(\.|__MACOSX$|(readme|licen[cs]e)\b)/i;

/** The files of one book. */
export interface Source {
  path: string;
  files: string[];
}

export interface Findings {
  sources: Source[];
  /** Text files that lie beside book folders, and so belong to none. */
  loose: string[];
}

const inNumberOrder = new Intl.Collator('en', { numeric: true }).compare;

/** A file is a book, and so is a folder of files. A folder of such folders is a shelf of books. */
export async function findSources(target: string, depth = 0): Promise<Findings> {
  if (!(await stat(target)).isDirectory()) {
    return { sources: TEXT_FILE.test(target) ? [{ path: target, files: [target] }] : [], loose: [] };
  }
  if (depth > FOLDER_DEPTH) throw new Error(`${target} lies more than ${FOLDER_DEPTH} folders deep.`);

  const names = (await readdir(target)).filter((name) => !NO_PART_OF_A_BOOK.test(name)).sort(inNumberOrder);
  const paths = (wanted: (name: string) => boolean): string[] =>
    names.filter(wanted).map((name) => path.join(target, name));
  const kanripo = paths((name) => KANRIPO_FILE.test(name));
  if (kanripo.length > 0) return { sources: [{ path: target, files: kanripo }], loose: [] };

  const files = paths((name) => TEXT_FILE.test(name));
  const below = await Promise.all(
    paths((name) => !TEXT_FILE.test(name)).map((each) => findSources(each, depth + 1)),
  );
  const sources = below.flatMap((each) => each.sources);
  if (sources.length > 0) return { sources, loose: [...files, ...below.flatMap((each) => each.loose)] };
  return { sources: files.length > 0 ? [{ path: target, files }] : [], loose: [] };
}

function decode(name: string, bytes: Uint8Array, decoder: TextDecoder): string {
  try {
    return decoder.decode(bytes);
  } catch (cause) {
    const advice = 'State its encoding, such as --encoding gb18030, big5 or utf-16le.';
    throw new Error(`${name} is not ${decoder.encoding.toUpperCase()} text. ${advice}`, { cause });
  }
}

function tidy(text: string): string {
  return text
    .normalize('NFC')
    .split(/\r\n?|[\n\f\u2028\u2029]/)
    .map((line) => line.replace(INVISIBLE, '').replaceAll('\u00a0', ' ').trimEnd())
    .join('\n');
}

async function readText(file: string, decoder: TextDecoder): Promise<SourceFile> {
  const name = path.basename(file);
  if ((await stat(file)).size > FILE_MEGABYTES * 1e6)
    throw new Error(`${name} is over ${FILE_MEGABYTES} MB.`);
  const text = decode(name, await readFile(file), decoder);
  if (text.includes('\0'))
    throw new Error(`${name} holds NUL bytes. It is damaged, or needs --encoding utf-16le.`);
  return { name, text: tidy(text) };
}

export async function readSource(source: Source, encoding: string): Promise<Manuscript> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  const files: SourceFile[] = [];
  for (const file of source.files) files.push(await readText(file, decoder));
  const name = path.basename(source.path).replace(TEXT_FILE, '').normalize('NFC');
  if (!files.some(isMandoku)) return readProse(name, files);
  const manuscript = readKanripo(name, files);
  // One juan, imported by itself, must not take the place of the whole work.
  return source.files.includes(source.path)
    ? { ...manuscript, key: `${manuscript.key}/${name}` }
    : manuscript;
}
