import type { Received } from '@/src/contract/api';
import type { Page } from '@/src/contract/common';
import type { SupportThread } from '@/src/contract/support';
import type { ThreadState } from '@/src/domain/support/rules';
import { PAGE_LIMIT, pageOf, wordPatterns } from '../database/lists';
import { queryAll, queryFirst, queryOne, type Db, type Transaction } from '../database/pool';

const PREVIEW_LENGTH = 120;

const WITH_USERS = 'from support_threads t join users u on u.id = t.user_id';

const THREADS = `select t.state, t.since, t.turn,
    json_build_object('id', u.id, 'nickname', u.nickname, 'avatar', u.avatar, 'phone', u.phone) as "user",
    (select count(*) from support_messages
     where thread_user_id = t.user_id and number > t.agent_read and not from_agent) as unread,
    (select json_build_object('fromAgent', from_agent, 'text', left(text, ${PREVIEW_LENGTH})) from support_messages
     where thread_user_id = t.user_id and number = t.last_number) as last
  ${WITH_USERS}`;

export async function listThreads(
  db: Db,
  { state, search, cursor }: Received<'GET /staff/threads'>['query'],
): Promise<Page<SupportThread>> {
  const [wanted, value] = search
    ? [`normalize(u.nickname || ' ' || u.phone, nfkc) ilike all($1)`, wordPatterns(search)]
    : ['t.state = $1', state];
  const [past, order] = !search && state === 'waiting' ? ['>', 'asc'] : ['<', 'desc'];
  const rows = await queryAll<SupportThread & { turn: number }>(
    db,
    `${THREADS} where ${wanted} and ($2::bigint is null or t.turn ${past} $2) order by t.turn ${order} ${PAGE_LIMIT}`,
    [value, cursor],
  );
  return pageOf(rows, ({ turn }) => turn);
}

export function findThread(db: Db, userId: string): Promise<SupportThread | undefined> {
  return queryFirst(db, `${THREADS} where t.user_id = $1`, [userId]);
}

export function countWaiting(db: Db): Promise<{ count: number }> {
  return queryOne(db, `select count(*) from support_threads where state = 'waiting'`);
}

/**
 * The number for a thread's next message. The thread stays locked until the transaction ends, so
 * messages commit in the order of their numbers and a reader who asks for "after 7" misses none.
 */
export async function takeNumber(tx: Transaction, userId: string, state: ThreadState): Promise<number> {
  const { number } = await queryOne<{ number: number }>(
    tx,
    `insert into support_threads as t (user_id, state) values ($1, $2)
     on conflict (user_id) do update set last_number = t.last_number + 1 returning last_number as number`,
    [userId, state],
  );
  await moveThread(tx, userId, state);
  return number;
}

export function lockThread(
  tx: Transaction,
  userId: string,
): Promise<{ lastNumber: number; nickname: string } | undefined> {
  const sql = `select t.last_number as "lastNumber", u.nickname ${WITH_USERS} where u.id = $1 for no key update of t`;
  return queryFirst(tx, sql, [userId]);
}

/** False when it was in that state already. */
export async function moveThread(tx: Transaction, userId: string, state: ThreadState): Promise<boolean> {
  const { rowCount } = await tx.query(
    'update support_threads set state = $2, since = default, turn = default where user_id = $1 and state <> $2',
    [userId, state],
  );
  return rowCount === 1;
}

export async function markRead(
  db: Db,
  userId: string,
  reader: 'user' | 'agent',
  upTo: number,
): Promise<void> {
  await db.query(
    `update support_threads set ${reader}_read = least($2, last_number) where user_id = $1 and ${reader}_read < $2`,
    [userId, upTo],
  );
}
