import type { MessageRange, Stretch, SupportMessage } from '@/src/contract/support';
import type { Caller } from '../auth/sessions';
import { PAGE_LIMIT, PAGE_SIZE } from '../database/lists';
import {
  lockName,
  queryAll,
  queryFirst,
  queryIds,
  queryOne,
  type Db,
  type Transaction,
} from '../database/pool';

const COLUMNS = `id, thread_user_id as "threadUserId", number, from_agent as "fromAgent", text, image,
  sent_at as "sentAt"`;

export async function readMessages(
  db: Db,
  userId: string,
  { after, before }: MessageRange,
): Promise<Stretch> {
  const rows = await queryAll<SupportMessage>(
    db,
    `select ${COLUMNS} from support_messages
     where thread_user_id = $1 and number > $2 and ($3::integer is null or number < $3)
     order by number ${after === undefined ? 'desc' : 'asc'} ${PAGE_LIMIT}`,
    [userId, after ?? 0, before],
  );
  return {
    messages: rows.slice(0, PAGE_SIZE).sort((a, b) => a.number - b.number),
    more: rows.length > PAGE_SIZE,
  };
}

/** Makes sends of one id take turns until the transaction ends, and finds the message if it has arrived before. */
export async function lockMessageId(tx: Transaction, id: string): Promise<SupportMessage | undefined> {
  await lockName(tx, `support/${id}`);
  return queryFirst(tx, `select ${COLUMNS} from support_messages where id = $1`, [id]);
}

export function insertMessage(
  tx: Transaction,
  { id, threadUserId, number, fromAgent, text, image }: Omit<SupportMessage, 'sentAt'>,
): Promise<SupportMessage> {
  return queryOne(
    tx,
    `insert into support_messages (id, thread_user_id, number, from_agent, text, image)
     values ($1, $2, $3, $4, $5, $6) returning ${COLUMNS}`,
    [id, threadUserId, number, fromAgent, text, image],
  );
}

export function countUnreadReplies(db: Db, userId: string): Promise<{ count: number }> {
  return queryOne(
    db,
    `select count(*) from support_messages where thread_user_id = $1 and from_agent
     and number > (select user_read from support_threads where user_id = $1)`,
    [userId],
  );
}

export function wholeThread(db: Db, userId: string): Promise<SupportMessage[]> {
  return queryAll(db, `select ${COLUMNS} from support_messages where thread_user_id = $1 order by number`, [
    userId,
  ]);
}

export function sentImages(db: Db, imageIds: string[]): Promise<string[]> {
  return queryIds(db, 'select image_id as id from support_messages where image_id = any($1)', [imageIds]);
}

export async function showsSentImage(db: Db, imageId: string, { userId, staff }: Caller): Promise<boolean> {
  const sql = 'select from support_messages where image_id = $1 and ($2 or thread_user_id = $3) limit 1';
  return (await db.query(sql, [imageId, staff, userId])).rowCount === 1;
}
