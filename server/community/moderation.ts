import type { Pool } from 'pg';
import type { Complaint, Ruling, Subject } from '@/src/contract/community';
import { REPORTS_TO_HIDE } from '@/src/domain/community/rules';
import { found } from '@/src/domain/errors';
import type { ServerContext } from '../context';
import { transaction } from '../database/pool';
import { refusal } from '../http/refusal';
import { eraseReleased } from '../images/erasing';
import { logAction } from '../staff/actions';
import { releaseImages } from './posts';
import { spendHourly } from './rates';
import { closeReports, countReporters, insertReport } from './reports';
import { lockWriting, setStatus } from './writings';

const LOGGED_LENGTH = 80;

export function fileReport(pool: Pool, reporterId: string, report: Subject & Complaint): Promise<void> {
  return transaction(pool, async (tx) => {
    const { authorId, status } = found(await lockWriting(tx, report));
    if (authorId === reporterId) throw refusal('community.oneself');
    if (status === 'removed' || !(await insertReport(tx, reporterId, report))) return;
    await spendHourly(tx, reporterId, 'reports');
    if ((await countReporters(tx, report)) >= REPORTS_TO_HIDE) await setStatus(tx, report, 'hidden');
  });
}

export async function rule(
  context: ServerContext,
  staffId: string,
  subject: Subject,
  ruling: Ruling,
): Promise<void> {
  const removing = ruling === 'remove';
  const released = await transaction(context.pool, async (tx) => {
    const { authorId, author, text, status } = found(await lockWriting(tx, subject));
    if (status === 'removed') throw refusal('community.removed_already');
    const wasReported = await closeReports(tx, subject);
    if (!wasReported && !removing) return [];

    await setStatus(tx, subject, removing ? 'removed' : 'visible');
    await logAction(tx, staffId, {
      action: `community.${ruling}_${subject.kind}`,
      subjectId: authorId,
      subject: author.nickname,
      detail: [...text].slice(0, LOGGED_LENGTH).join(''),
    });
    return removing && subject.kind === 'post' ? releaseImages(tx, subject.id) : [];
  });
  await eraseReleased(context, released);
}
