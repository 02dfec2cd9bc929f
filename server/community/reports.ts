import type { Received, Reply } from '@/src/contract/api';
import type { Page } from '@/src/contract/common';
import type { Complaint, Reported, Subject } from '@/src/contract/community';
import { PAGE_LIMIT, pageOf } from '../database/lists';
import { queryAll, queryOne, type Db } from '../database/pool';
import { WITH_AUTHOR, WRITING_COLUMNS, type Listed } from './writings';

const SUBJECT_COLUMNS = { post: 'post_id', comment: 'comment_id' } as const;

const REPORTED = `(
    select post_id, comment_id, min(serial) as serial, min(created_at) as reported_at,
      json_agg(json_build_object('reason', reason, 'note', note) order by serial) as reports
    from reports where not reviewed group by post_id, comment_id
  ) r cross join lateral (
    select 'post' as kind, id, author_id, text, images, status, created_at from posts where id = r.post_id
    union all
    select 'comment', id, author_id, text, '[]', status, created_at from comments where id = r.comment_id
  ) w`;

/** False when this person has reported it before. */
export async function insertReport(
  db: Db,
  reporterId: string,
  { kind, id, reason, note }: Subject & Complaint,
): Promise<boolean> {
  const { rowCount } = await db.query(
    `insert into reports (${SUBJECT_COLUMNS[kind]}, reporter_id, reason, note) values ($1, $2, $3, $4)
     on conflict do nothing`,
    [id, reporterId, reason, note],
  );
  return rowCount === 1;
}

/** Deleted accounts are not counted, or one person could report three times by signing up afresh. */
export async function countReporters(db: Db, { kind, id }: Subject): Promise<number> {
  const sql = `select count(reporter_id) from reports where ${SUBJECT_COLUMNS[kind]} = $1 and not reviewed`;
  return (await queryOne<{ count: number }>(db, sql, [id])).count;
}

/** False when none was open. */
export async function closeReports(db: Db, { kind, id }: Subject): Promise<boolean> {
  const sql = `update reports set reviewed = true where ${SUBJECT_COLUMNS[kind]} = $1 and not reviewed`;
  return (await db.query(sql, [id])).rowCount !== 0;
}

export async function listReported(
  db: Db,
  { status, cursor }: Received<'GET /staff/reports'>['query'],
): Promise<Page<Reported>> {
  const rows = await queryAll<Listed<Reported>>(
    db,
    `select ${WRITING_COLUMNS}, w.kind, w.images, r.serial, r.reports, r.reported_at as "reportedAt"
     from ${REPORTED} ${WITH_AUTHOR} where w.status = $1 and r.serial > $2 order by r.serial ${PAGE_LIMIT}`,
    [status, cursor ?? 0],
  );
  return pageOf(rows, ({ serial }) => serial);
}

export function countReported(db: Db): Promise<Reply<'GET /staff/report-counts'>> {
  return queryOne(
    db,
    `select count(*) filter (where status = 'hidden') as hidden, count(*) filter (where status = 'visible') as visible
     from ${REPORTED}`,
  );
}

export function reportsBy(db: Db, reporterId: string): Promise<object[]> {
  return queryAll(
    db,
    `select post_id as "postId", comment_id as "commentId", reason, note, created_at as "createdAt"
     from reports where reporter_id = $1 order by serial`,
    [reporterId],
  );
}

export async function eraseReportNotes(db: Db, reporterId: string): Promise<void> {
  await db.query(`update reports set note = '' where reporter_id = $1`, [reporterId]);
}
