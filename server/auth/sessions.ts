import { createHash, randomBytes } from 'node:crypto';
import { queryAll, queryFirst, type Db } from '../database/pool';

export interface Caller {
  userId: string;
  sessionId: string;
  staff: boolean;
}

const IS_LIVE = `s.used_at > now() - interval '30 days' and s.created_at > now() - interval '180 days'`;

const hashOf = (token: string): Buffer => createHash('sha256').update(token).digest();

/** Resolves to the bearer token. Only its hash is stored. */
export async function openSession(db: Db, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.query('insert into sessions (user_id, token_hash) values ($1, $2)', [userId, hashOf(token)]);
  return token;
}

export async function findCaller(db: Db, token: string): Promise<Caller | undefined> {
  const session = await queryFirst<Caller & { rested: boolean }>(
    db,
    `select s.id as "sessionId", u.id as "userId", u.staff, s.used_at < now() - interval '1 hour' as rested
     from sessions s join users u on u.id = s.user_id where s.token_hash = $1 and ${IS_LIVE}`,
    [hashOf(token)],
  );
  if (session?.rested)
    await db.query('update sessions set used_at = now() where id = $1', [session.sessionId]);
  return session;
}

export async function isOfDeletedUser(db: Db, token: string): Promise<boolean> {
  const sql = 'select from sessions where token_hash = $1 and user_id is null';
  return (await db.query(sql, [hashOf(token)])).rowCount === 1;
}

export function sessionsOf(db: Db, userId: string): Promise<object[]> {
  return queryAll(
    db,
    'select created_at as "createdAt", used_at as "usedAt" from sessions where user_id = $1 order by created_at',
    [userId],
  );
}

export async function closeSession(db: Db, sessionId: string): Promise<void> {
  await db.query('delete from sessions where id = $1', [sessionId]);
}

export async function closeOtherSessions(db: Db, { userId, sessionId }: Caller): Promise<void> {
  await db.query('delete from sessions where user_id = $1 and id <> $2', [userId, sessionId]);
}

export async function closeAllSessions(db: Db): Promise<number> {
  return (await db.query('delete from sessions')).rowCount ?? 0;
}

export async function dropExpiredSessions(db: Db): Promise<void> {
  await db.query(`delete from sessions s where not (${IS_LIVE})`);
}
