import type { Reply } from '@/src/contract/api';
import { CodedError, hasCode } from '@/src/domain/errors';
import { inOfferOrder, offerAsEdit } from '@/src/domain/sync/offers';
import { firstBatch, sortQueue, type QueuedEdit } from '@/src/domain/sync/queue';
import type { AccountCore } from '../core';
import type { Progress } from '../store/ledger';
import { withPatience } from './patience';

export type SyncParts = Pick<AccountCore, 'api' | 'store' | 'state' | 'closed'>;

/** An edit that the server fails on when it is sent alone. */
interface Stuck {
  editId: string;
  error: CodedError;
}

type Answer = Pick<Reply<'POST /sync/push'>, 'accepted' | 'refusal'>;

const TRIES_ALONE = 5;

/**
 * Gives the function that runs one round of sync: push, pull, then forget the edits that the pull confirmed.
 * A kill at any point only repeats work. One client's rounds must not overlap.
 */
export function createSyncClient(
  { api, store: { ledger }, state, closed }: SyncParts,
  onServerRestored: () => void,
): () => Promise<void> {
  const server = withPatience(api);
  const acknowledged = new Set<string>();
  const failures = new Map<string, number>();
  const progress = (): Progress => state.get(ledger.progressAtom);
  const unsent = (): QueuedEdit[] =>
    sortQueue(state.get(ledger.queueAtom)).ready.filter(({ id }) => !acknowledged.has(id));

  /** After sign-out the user may have removed their data from the device, and a late reply must not bring it back. */
  function mark(changed: Partial<Progress>): Promise<void> {
    if (closed.aborted) throw new CodedError('common.signed_out');
    return ledger.mark(changed);
  }

  async function send(batch: { edits: unknown[] } | { offers: unknown[] }): Promise<Answer> {
    const { deviceId, newest } = progress();
    const reply = await server.call('POST /sync/push', { body: { deviceId, newest, ...batch } });
    await mark({ newest: reply.newest });
    return reply;
  }

  /** A row that the server will not take back becomes a refused edit, which the user can see and export. */
  async function offerRows(): Promise<void> {
    const rows = inOfferOrder(ledger.confirmedRows());
    while (rows.length > 0) {
      const { accepted, refusal } = await send({ offers: firstBatch(rows) });
      const refused = rows.splice(0, refusal ? accepted + 1 : accepted)[accepted];
      if (refused && refusal)
        await ledger.putEdit({ ...offerAsEdit(refused, refused.id), order: 0, refusal });
    }
  }

  async function push(): Promise<Stuck | undefined> {
    let suspects = 0;
    for (let ready = unsent(); ready[0]; ready = unsent()) {
      const edits = suspects-- > 0 ? [ready[0]] : firstBatch(ready);
      try {
        const { accepted, refusal } = await send({ edits });
        for (const { id } of edits.slice(0, accepted)) acknowledged.add(id);
        if (refusal && edits[accepted]) await ledger.setRefusal(edits[accepted].id, refusal);
      } catch (error) {
        if (!hasCode(error, 'common.server', 'common.invalid', 'common.too_large')) throw error;
        if (edits.length > 1) suspects = edits.length;
        else if (error.code === 'common.server') return { editId: ready[0].id, error };
        else await ledger.setRefusal(ready[0].id, error.code);
      }
    }
    return undefined;
  }

  async function pull(): Promise<void> {
    for (let more = true; more;) {
      const { pulledTo: after, newest } = progress();
      const page = await server.call('POST /sync/pull', { body: { after, newest } });
      // Another tab has pulled meanwhile, and this page may be older than what it wrote.
      if (progress().pulledTo !== after) continue;
      await mark({ newest: page.newest });
      await ledger.confirm(page.rows);
      more = page.more;
      const pulledTo = page.rows.at(-1)?.stamp.version ?? after;
      await mark(more ? { pulledTo } : { pulledTo, recovering: false });
    }
    const queuedIds = state.get(ledger.queueAtom).map(({ id }) => id);
    await ledger.removeEdits(queuedIds.filter((id) => acknowledged.has(id)));
    acknowledged.clear();
  }

  async function round(): Promise<void> {
    if (progress().recovering) {
      acknowledged.clear();
      await offerRows();
      onServerRestored();
    }
    const stuck = await push();
    await pull();
    server.relax();
    // The cursor moves last: while a confirmed edit is still replayed, it can hide a newer value.
    if (!stuck) return mark({ cursor: progress().newest, syncedAt: new Date().toISOString() });

    // The pull worked, so the server is up and the fault may lie with this edit.
    const tries = (failures.get(stuck.editId) ?? 0) + 1;
    failures.set(stuck.editId, tries);
    if (tries < TRIES_ALONE) throw stuck.error;
    await ledger.setRefusal(stuck.editId, 'sync.keeps_failing');
    return round();
  }

  return () =>
    round().catch(async (error: unknown) => {
      if (!hasCode(error, 'sync.restored')) throw error;
      await mark({ recovering: true, newest: null, cursor: null, pulledTo: 0 });
      return round();
    });
}
