import path from 'node:path';
import { parse } from 'yaml';
import { inferKinds } from './kinds';
import { mainText, paragraph, type Juan, type Manuscript, type SourceFile } from './manuscript';
import { markdownParagraphs, type Leveled } from './markdown';
import { SENTENCE_END, unwrap, wrapWidthOf } from './wrapping';

const FRONT_MATTER = /^\s*---[ \t]*\n(?=\s*[\w-]+:)([^]*?)\n---[ \t]*\n/;
const JUAN_LINE =
  /^\p{L}{0,12}[卷巻]第?之?(?:[一二三四五六七八九十百\d]+|[上中下首末])$|^第[一二三四五六七八九十百\d]+卷(?:\s.{0,20})?$/u;
const TITLE_LINE = /^《?(\p{Script=Han}{2,12})》?(?:\s|$)/u;

interface Document {
  name: string;
  matter: Record<string, unknown>;
  paragraphs: Leveled[];
}

function plainParagraphs(text: string): Leveled[] {
  return unwrap(text, wrapWidthOf(text)).map((line) =>
    JUAN_LINE.test(line) ? { ...paragraph('heading', line), level: 1 } : paragraph('text', line),
  );
}

function documentOf(file: SourceFile): Document {
  const { name, ext } = path.parse(file.name);
  const [head = '', matter = ''] = FRONT_MATTER.exec(file.text) ?? [];
  const read = ext.toLowerCase() === '.txt' ? plainParagraphs : markdownParagraphs;
  return {
    name,
    matter: parse(matter) ?? {},
    paragraphs: read(file.text.slice(head.length)).filter(mainText),
  };
}

/** A short line under a sentence that has not ended is the rest of that sentence. */
function mayHead({ kind }: Leveled, above?: Leveled): boolean {
  const words = above ? mainText(above) : '';
  return kind === 'text' && (SENTENCE_END.test(words) || !/[，。]/.test(words));
}

/** The highest headings that occur more than once part the juan. One that stands alone above them is the title. */
function juansOf(paragraphs: Leveled[], untitled: string): Juan[] {
  const levels = paragraphs.flatMap(({ level }) => level ?? []).sort();
  const juanLevel = levels.find((level, at) => level === levels[at + 1]) ?? levels[0];
  const juans: Juan[] = [{ title: untitled, paragraphs: [] }];
  for (const each of paragraphs) {
    if (each.level && each.level === juanLevel)
      juans.push({ title: mainText(each).replace(/^(第\S+卷)\s.*/, '$1'), paragraphs: [] });
    juans.at(-1)?.paragraphs.push(each);
  }
  return juans.map((juan) => ({ ...juan, paragraphs: inferKinds(juan.paragraphs, mayHead) }));
}

/** A book from plain text and Markdown files. The first file's front matter or first line names it. */
export function readProse(name: string, files: SourceFile[]): Manuscript {
  const documents = files.map(documentOf);
  const { matter = {}, paragraphs: [opening] = [] } = documents[0] ?? {};
  const title = String(matter.title ?? (opening && TITLE_LINE.exec(mainText(opening))?.[1]) ?? name);
  return {
    key: `${name}/${title}`,
    details: {
      ...matter,
      title,
      licence: matter.licence ?? matter.license,
      memberOnly: matter['members-only'],
    },
    juans: documents.flatMap((each) => juansOf(each.paragraphs, documents.length > 1 ? each.name : '')),
  };
}
