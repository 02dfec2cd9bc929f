import { randomUUID } from 'node:crypto';
import { createStore } from 'jotai/vanilla';
import { CodedError } from '@/src/domain/errors';
import { sortQueue } from '@/src/domain/sync/queue';
import { openRowStore } from '@/src/services/store/rowStore';
import { createSyncClient } from '@/src/services/sync/client';
import { memoryStorage } from './memoryStorage';

/** An API client that reaches the test server's routes as a signed-in user, with no socket. */
export const apiOf = (user) => ({
  async call(key, { body }) {
    const reply = await user.call(key, { body });
    if (reply.status !== 200) throw new CodedError(reply.body.code, reply.body.values);
    return reply.body;
  },
});

/** The real store and sync client. Opening the same storage again is a restart. */
export async function openDevice(api, storage = memoryStorage(), closed = new AbortController().signal) {
  const state = createStore();
  const store = await openRowStore({ storage, prefix: 'user/', state, newId: randomUUID });
  const queue = () => state.get(store.ledger.queueAtom);
  return {
    ...store,
    storage,
    queue,
    refused: () => sortQueue(queue()).refused,
    notes: () => store.rows.list('conflict'),
    sync: createSyncClient({ api, store, state, closed }, () => undefined),
  };
}

const TABLES = ['sync_counters', 'sync_journal', 'sync_rows'];

/** Backs up one user's part of the database, and resolves to the function that restores it. */
export async function backUp(pool, userId) {
  const dumps = TABLES.map(
    (table) => `(select json_agg(t)::text from ${table} t where user_id = $1) as ${table}`,
  );
  const [backup] = (await pool.query(`select ${dumps}`, [userId])).rows;
  return async () => {
    for (const table of TABLES) {
      await pool.query(`delete from ${table} where user_id = $1`, [userId]);
      await pool.query(`insert into ${table} select * from json_populate_recordset(null::${table}, $1)`, [
        backup[table],
      ]);
    }
  };
}
