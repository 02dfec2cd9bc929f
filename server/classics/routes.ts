import type { FastifyInstance } from 'fastify';
import type { BookEdit, StaffBook } from '@/src/contract/classics';
import { unlocks } from '@/src/domain/membership/tiers';
import { found } from '@/src/domain/errors';
import type { Caller } from '../auth/sessions';
import type { ServerContext } from '../context';
import { transaction } from '../database/pool';
import { spendRate, type Rate } from '../http/rateLimit';
import { refusal } from '../http/refusal';
import { route } from '../http/route';
import { tierOf } from '../membership/entitlements';
import { logAction, type Deed } from '../staff/actions';
import { contentsOf, editBook, findBook, listBooks, pageOfBooks, passagesOf } from './books';
import { findHits } from './hits';

const SEARCH_RATE: Rate = { times: 300, perSeconds: 60 };

function actionOf(before: StaffBook, edit: BookEdit): Deed['action'] {
  if (before.withdrawn === edit.withdrawn) return 'classics.edited';
  return edit.withdrawn ? 'classics.withdrawn' : 'classics.restored';
}

export function classicsRoutes(api: FastifyInstance, { pool }: ServerContext): void {
  const isMember = async ({ userId }: Caller): Promise<boolean> =>
    unlocks(await tierOf(pool, userId), 'memberBooks');

  async function readableBook(caller: Caller, id: string, version?: string): Promise<StaffBook> {
    const book = found(await findBook(pool, id));
    if (book.withdrawn) throw refusal('common.not_found');
    if (book.memberOnly && !(await isMember(caller))) throw refusal('classics.members_only');
    if (version && version !== book.version) throw refusal('classics.text_changed');
    return book;
  }

  async function readableBooks(caller: Caller): Promise<StaffBook[]> {
    const member = await isMember(caller);
    return (await listBooks(pool)).filter(({ memberOnly }) => member || !memberOnly);
  }

  route(api, 'GET /books', async () => ({ books: await listBooks(pool) }));

  route(api, 'GET /books/hits', async ({ caller, query }) => {
    await spendRate(pool, `classics.search:${caller.userId}`, SEARCH_RATE);
    const books = query.bookId ? [await readableBook(caller, query.bookId)] : await readableBooks(caller);
    const ids = books.map(({ id }) => id);
    return { books: await findHits(pool, ids, query) };
  });

  route(api, 'GET /books/:id/contents', async ({ caller, params, query }) => {
    await readableBook(caller, params.id, query.version);
    return { chapters: await contentsOf(pool, params.id) };
  });

  route(api, 'GET /books/:id/passages', async ({ caller, params, query }) => {
    await readableBook(caller, params.id, query.version);
    return { passages: await passagesOf(pool, params.id, query) };
  });

  route(api, 'GET /staff/books', ({ query }) => pageOfBooks(pool, query));

  route(api, 'PUT /staff/books/:id', ({ caller, params: { id }, body }) =>
    transaction(pool, async (tx) => {
      const before = found(await findBook(tx, id));
      await logAction(tx, caller.userId, {
        action: actionOf(before, body),
        subjectId: id,
        subject: body.title,
      });
      return editBook(tx, id, body);
    }),
  );
}
