import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Pool } from 'pg';
import { z } from 'zod';
import { bookDetailsSchema, type BookDetails } from '@/src/contract/classics';
import { idSchema } from '@/src/contract/common';
import { fold } from '@/src/domain/classics/fold';
import { BOOK_LENGTH } from '@/src/domain/classics/limits';
import type { AdminCommand } from '../../feature';
import { bookIdFor, shelveBooks, type NewBook, type Shelved } from '../shelving';
import { startingBooks } from '../startingBooks';
import { findSources, readSource, type Source } from './sources';
import { typeset } from './typeset';

const UNSTATED = { category: 'other', author: '', edition: '', source: '', licence: '', memberOnly: false };

interface ImportOptions {
  encoding?: string;
  /** The book to replace, when the source has been renamed. */
  id?: string;
  stated?: Partial<BookDetails>;
}

const given = (values: object): object =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined && value !== null));

function checked<Value>(schema: z.ZodType<Value>, values: object): Value {
  const result = schema.safeParse(values);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

async function prepare(
  source: Source,
  { encoding = 'utf-8', id, stated = {} }: ImportOptions,
): Promise<NewBook> {
  try {
    const { key, details, juans } = await readSource(source, encoding);
    const text = typeset(juans);
    if (!text.passages.some((passage) => fold(passage.text))) throw new Error('It holds no text.');
    if (text.length > BOOK_LENGTH)
      throw new Error(`It has over ${BOOK_LENGTH} characters. Part it into volumes.`);
    return {
      ...text,
      id: id ?? bookIdFor(key),
      details: checked(bookDetailsSchema, { ...UNSTATED, ...given(details), ...stated }),
      stated,
    };
  } catch (cause) {
    throw new Error(`${source.path}: ${(cause as Error).message}\nNothing was imported.`, { cause });
  }
}

/** Reads every source before it stores any. */
export async function importBooks(
  pool: Pool,
  sources: Source[],
  options: ImportOptions = {},
): Promise<Shelved[]> {
  if (sources.length > 1 && (options.id || options.stated?.title)) {
    throw new Error(`--title and --id are for one book, and there are ${sources.length} here.`);
  }
  if (startingBooks().some(({ id }) => id === options.id)) {
    throw new Error('Each start restores a starting book. Import yours without --id, and withdraw that one.');
  }
  const books: NewBook[] = [];
  for (const source of sources) {
    const book = await prepare(source, options);
    const twin = sources[books.findIndex(({ id }) => id === book.id)];
    if (twin) throw new Error(`${twin.path} and ${source.path} are the same book. Import one of them.`);
    books.push(book);
  }
  return shelveBooks(pool, books);
}

function readArguments(args: string[]): { targets: string[]; options: ImportOptions } {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    allowNegative: true,
    options: {
      title: text,
      category: text,
      author: text,
      edition: text,
      source: text,
      licence: text,
      encoding: text,
      id: text,
      'members-only': { type: 'boolean' },
    },
  });
  if (positionals.length === 0) throw new Error('Name the file or folder to import.');
  const { id, ...stated } = checked(
    bookDetailsSchema.extend({ id: idSchema }).partial(),
    given({ ...values, memberOnly: values['members-only'] }),
  );
  // npm runs scripts in the project's root, and keeps the folder that it was called from here.
  const targets = positionals.map((target) => path.resolve(process.env.INIT_CWD ?? '.', target));
  return { targets, options: { encoding: values.encoding, id, stated } };
}

export const importBooksCommand: AdminCommand = {
  usage:
    'PATH… [--title T] [--category C] [--author A] [--edition E] [--source S] [--licence L] ' +
    '[--[no-]members-only] [--encoding E] [--id ID]: add or update books from Kanripo folders, plain text or Markdown',
  async run(args, { pool }) {
    const { targets, options } = readArguments(args);
    const findings = await Promise.all(targets.map((target) => findSources(target)));
    const barren = targets.find((_, at) => findings[at]?.sources.length === 0);
    if (barren) throw new Error(`${barren} holds no .txt or .md file.`);

    const shelved = await importBooks(
      pool,
      findings.flatMap(({ sources }) => sources),
      options,
    );
    return [
      ...shelved.map(
        ({ book, outcome }) => `${outcome.padEnd(9)} ${book.id} ${book.title} (${book.length} characters)`,
      ),
      ...findings.flatMap(({ loose }) => loose.map((file) => `skipped   ${file}: it is in no book's folder`)),
    ].join('\n');
  },
};
