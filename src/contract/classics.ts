import { z } from 'zod';
import {
  BOOK_LENGTH,
  categories,
  HITS_PER_PAGE,
  PART_LENGTH,
  PARTS_PER_CALL,
  QUOTE_LENGTH,
  SOURCE_LENGTH,
} from '@/src/domain/classics/limits';
import { NAME_LENGTH } from '@/src/domain/text/limits';
import { idParamsSchema, idSchema, nameSchema, noteSchema, pageSchema, textSchema } from './common';
import type { EndpointTable } from './endpoint';
import { listQuerySchema } from './staff';

/** In UTF-16 units from the beginning of the book's text. */
const offsetSchema = z.int().min(0).max(BOOK_LENGTH);

/** A digest of a book's text. Offsets hold for one version. */
const versionSchema = z.string().regex(/^[0-9a-f]{16}$/);

export const annotationSchema = z.object({
  bookId: idSchema,
  version: versionSchema,
  start: offsetSchema,
  end: offsetSchema,
  /** The marked words and those on each side, by which the note is found in another version. */
  quote: textSchema(QUOTE_LENGTH).min(1),
  before: textSchema(NAME_LENGTH),
  after: textSchema(NAME_LENGTH),
  citation: textSchema(2 * SOURCE_LENGTH),
  note: noteSchema,
});
export type Annotation = z.infer<typeof annotationSchema>;

/** Its id is `favoriteId(userId, bookId)`. */
export const favoriteSchema = z.object({ bookId: idSchema });

export const bookDetailsSchema = z.object({
  title: nameSchema,
  category: z.enum(categories),
  author: textSchema(NAME_LENGTH),
  edition: textSchema(NAME_LENGTH),
  source: textSchema(SOURCE_LENGTH),
  licence: textSchema(SOURCE_LENGTH),
  memberOnly: z.boolean(),
});
export type BookDetails = z.infer<typeof bookDetailsSchema>;

const bookSchema = bookDetailsSchema.extend({ id: idSchema, version: versionSchema, length: offsetSchema });
export type Book = z.infer<typeof bookSchema>;

export const bookEditSchema = bookDetailsSchema.extend({ withdrawn: z.boolean() });
export type BookEdit = z.infer<typeof bookEditSchema>;

const staffBookSchema = bookSchema.extend(bookEditSchema.shape);
export type StaffBook = z.infer<typeof staffBookSchema>;

const passageSchema = z.object({
  start: offsetSchema,
  text: z.string(),
  kind: z.enum(['heading', 'text', 'commentary']),
  juan: z.string(),
  opensJuan: z.boolean(),
  /** The small inline notes, as offsets into `text`. */
  glosses: z.array(z.tuple([z.int(), z.int()])),
  /** Where in `text` each leaf of the printed edition begins. */
  leaves: z.array(z.tuple([z.int(), z.string()])),
});
export type Passage = z.infer<typeof passageSchema>;

const chapterSchema = z.object({ title: z.string(), start: offsetSchema, isJuan: z.boolean() });
export type Chapter = z.infer<typeof chapterSchema>;

const hitSchema = z.object({
  start: offsetSchema,
  end: offsetSchema,
  before: z.string(),
  match: z.string(),
  after: z.string(),
  juan: z.string(),
  leaf: z.string(),
});
export type Hit = z.infer<typeof hitSchema>;

const bookHitsSchema = z.object({ bookId: idSchema, count: z.int(), hits: z.array(hitSchema) });
export type BookHits = z.infer<typeof bookHitsSchema>;

const wholeUpTo = (max: number): z.ZodCoercedNumber<number> =>
  z.coerce.number<number>().int().min(0).max(max);
const partSchema = wholeUpTo(Math.ceil(BOOK_LENGTH / PART_LENGTH) + PARTS_PER_CALL);

const searchSchema = z.object({
  phrase: textSchema(NAME_LENGTH),
  /** Which of each book's hits to return. A book with no more than `skip` is left out. */
  skip: wholeUpTo(BOOK_LENGTH),
  take: wholeUpTo(HITS_PER_PAGE).min(1),
});
export type SearchRequest = z.infer<typeof searchSchema>;

export const classicsEndpoints = {
  'GET /books': { summary: 'The catalogue', reply: z.object({ books: z.array(bookSchema) }) },
  'GET /books/hits': {
    summary: 'Search one book, or all that the caller may read',
    query: searchSchema.extend({ bookId: idSchema.optional() }),
    reply: z.object({ books: z.array(bookHitsSchema) }),
  },
  'GET /books/:id/contents': {
    summary: "A book's juan and headings",
    params: idParamsSchema,
    query: z.object({ version: versionSchema }),
    reply: z.object({ chapters: z.array(chapterSchema) }),
  },
  'GET /books/:id/passages': {
    summary: `The passages of up to ${PARTS_PER_CALL} parts. A part covers ${PART_LENGTH} offsets`,
    params: idParamsSchema,
    query: z
      .object({ version: versionSchema, first: partSchema, last: partSchema })
      .refine(({ first, last }) => last - first < PARTS_PER_CALL),
    reply: z.object({ passages: z.array(passageSchema) }),
  },
  'GET /staff/books': {
    summary: 'Every book, withdrawn ones included',
    access: 'staff',
    query: listQuerySchema,
    reply: pageSchema(staffBookSchema),
  },
  'PUT /staff/books/:id': {
    summary: "Change a book's details, or withdraw it",
    access: 'staff',
    params: idParamsSchema,
    body: bookEditSchema,
    reply: staffBookSchema,
  },
} satisfies EndpointTable;

export const classicsErrors = {
  'classics.long_query': 400,
  'classics.members_only': 403,
  'classics.text_changed': 409,
} as const;
