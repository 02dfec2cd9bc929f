import type { Pool } from 'pg';
import type { SupportMessage } from '@/src/contract/support';
import { found } from '@/src/domain/errors';
import { transaction } from '../database/pool';
import { HOUR_S, spendRate } from '../http/rateLimit';
import { refusal } from '../http/refusal';
import { assertOwnImages } from '../images/ownership';
import { logAction } from '../staff/actions';
import { insertMessage, lockMessageId } from './messages';
import { lockThread, moveThread, takeNumber } from './threads';

export const MESSAGES_PER_HOUR = { user: 120, agent: 1200 };

/** Adds a message to its thread, once however often it is sent. Only its user can start a thread. */
export function sendMessage(
  pool: Pool,
  senderId: string,
  message: Omit<SupportMessage, 'number' | 'sentAt'>,
): Promise<SupportMessage> {
  const { id, threadUserId, fromAgent, image } = message;
  const side = fromAgent ? 'agent' : 'user';
  return transaction(pool, async (tx) => {
    const earlier = await lockMessageId(tx, id);
    if (earlier?.threadUserId === threadUserId && earlier.fromAgent === fromAgent) return earlier;
    if (earlier) throw refusal('common.forbidden');

    await spendRate(tx, `support/${side}/${senderId}`, {
      times: MESSAGES_PER_HOUR[side],
      perSeconds: HOUR_S,
    });
    await assertOwnImages(tx, senderId, image ? [image] : []);
    if (fromAgent) {
      const { nickname } = found(await lockThread(tx, threadUserId));
      await logAction(tx, senderId, { action: 'support.answer', subjectId: threadUserId, subject: nickname });
    }
    const number = await takeNumber(tx, threadUserId, fromAgent ? 'answered' : 'waiting');
    return insertMessage(tx, { ...message, number });
  });
}

/** Refuses if a message came after the last that the agent saw, so that none is closed unread. */
export function markDone(pool: Pool, agentId: string, userId: string, seenUpTo: number): Promise<void> {
  return transaction(pool, async (tx) => {
    const { lastNumber, nickname } = found(await lockThread(tx, userId));
    if (lastNumber > seenUpTo) throw refusal('support.new_message');
    if (await moveThread(tx, userId, 'done')) {
      await logAction(tx, agentId, { action: 'support.done', subjectId: userId, subject: nickname });
    }
  });
}
