import type { Received } from '@/src/contract/api';
import type { Page } from '@/src/contract/common';
import type { StaffAction } from '@/src/contract/staff';
import { PAGE_LIMIT, pageOf, wordPatterns } from '../database/lists';
import { queryAll, type Db } from '../database/pool';

export interface Deed {
  action: `${string}.${string}`;
  subjectId: string;
  /** An order's number, a product's name, a book's title. */
  subject: string;
  detail?: string;
}

/** Records who did what and when. Call it in the transaction that makes the change. */
export async function logAction(db: Db, staffId: string, deed: Deed): Promise<void> {
  await db.query(
    `insert into staff_actions (staff_id, staff_name, action, subject_id, subject, detail)
     select id, nickname, $2, $3, $4, $5 from users where id = $1`,
    [staffId, deed.action, deed.subjectId, deed.subject, deed.detail ?? ''],
  );
}

/** Blanks what the log says of a deleted user. That staff acted, and when, stays. */
export async function forgetSubject(db: Db, subjectId: string): Promise<void> {
  await db.query(
    `update staff_actions set subject_id = '', subject = '', detail = '' where subject_id = $1`,
    [subjectId],
  );
}

/** Blanks what staff typed about a subject. */
export async function forgetDetails(db: Db, subjectId: string): Promise<void> {
  await db.query(`update staff_actions set detail = '' where subject_id = $1`, [subjectId]);
}

export function actionsOn(db: Db, subjectId: string): Promise<object[]> {
  return queryAll(db, 'select action, detail, at from staff_actions where subject_id = $1 order by id', [
    subjectId,
  ]);
}

export async function listActions(
  db: Db,
  { search, cursor, subjectId }: Received<'GET /staff/actions'>['query'],
): Promise<Page<StaffAction>> {
  const rows = await queryAll<StaffAction>(
    db,
    `select id, action, subject, detail, at, staff_name as "staffName",
       (select phone from users where id = staff_id) as "staffPhone"
     from staff_actions
     where ($1::bigint is null or id < $1) and ($2::text is null or subject_id = $2)
       and (search_text like all(lower($3)::text[])
         or staff_id in (select id from users where phone like all($3::text[])))
     order by id desc ${PAGE_LIMIT}`,
    [cursor, subjectId, wordPatterns(search)],
  );
  return pageOf(rows, ({ id }) => id);
}
