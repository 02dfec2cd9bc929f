import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { ownDatabase } from '@/dev/server/database';
import { rowSchemas } from '@/src/contract/rows';
import { memoryStorage } from '@/test/support/memoryStorage';
import { apiOf, openDevice } from '@/test/support/syncDevice';
import { startTestServer } from '@/test/support/testServer';
import { FIXTURES, shownBy } from './fixtures';

async function serveDump(sql) {
  const database = await ownDatabase();
  onTestFinished(database.drop);
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(sql).finally(() => client.end());
  const server = await startTestServer({ DATABASE_URL: database.url });
  onTestFinished(server.stop);
  return server;
}

describe.for(readdirSync(FIXTURES))('data written by release %s', (release) => {
  const read = (name) => readFileSync(`${FIXTURES}/${release}/${name}`);
  const { phone, keys, shown } = JSON.parse(read('store.json'));

  test('the store opens whole, and its rows fit the present schemas', async () => {
    const device = await openDevice(null, memoryStorage(keys));
    expect(shownBy(device)).toMatchObject(shown);
    expect([device.unreadableCount(), device.rows.deleted().length, device.queue().length]).toEqual([
      0, 1, 2,
    ]);
    for (const [kind, rows] of Object.entries(shownBy(device))) {
      for (const { fields } of rows.map(({ id }) => device.rows.stateOf(id))) {
        expect(rowSchemas[kind].parse(fields)).toEqual(fields);
      }
    }
  });

  test('the database migrates, takes the unsent edits, and gives a new device everything', async () => {
    const server = await serveDump(gunzipSync(read('database.sql.gz')).toString());
    const api = apiOf(await server.signIn({ phone }));
    const [old, fresh] = [await openDevice(api, memoryStorage(keys)), await openDevice(api)];
    const confirmedBy = ({ ledger }) => new Map(ledger.confirmedRows().map((row) => [row.id, row]));
    await fresh.sync();
    expect(confirmedBy(fresh)).toEqual(confirmedBy(old));

    await old.sync();
    await fresh.sync();
    expect([old.queue(), shownBy(fresh)]).toEqual([[], shownBy(old)]);
  });
});
