import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { testLogins } from '@/dev/auth/logins';
import { addSamples } from '@/dev/server/samples';
import { version } from '@/package.json';
import { exitWith } from '@/server/exit';
import { uploadPicture } from '@/test/support/images';
import { aBuilding, aProject } from '@/test/support/rows';
import { aChart, aChosenDate } from '@/test/support/study';
import { aRecord, ORIGIN } from '@/test/support/survey';
import { apiOf, openDevice } from '@/test/support/syncDevice';
import { startTestServer } from '@/test/support/testServer';
import { FIXTURES, shownBy } from './fixtures';

/** Resolves to a device that holds every kind of row, a deleted row and unsent edits. */
async function workedDevice(user) {
  const api = apiOf(user);
  const [phone, tablet] = [await openDevice(api), await openDevice(api)];
  const projectId = await phone.create('project', aProject({ name: '松岭 Pine ridge', origin: ORIGIN }));
  const buildingId = await phone.create('building', aBuilding({ projectId }));
  await phone.remove('record', await phone.create('record', aRecord({ buildingId })));
  await phone.create('photo', { buildingId, image: await uploadPicture(user), caption: '正門', sortKey: 1 });
  await phone.create('chart', aChart({ projectId }));
  await phone.create('chosenDate', aChosenDate({ projectId }));
  const bookId = randomUUID();
  const passage = {
    version: '0123456789abcdef',
    start: 2,
    end: 5,
    before: '葬者',
    quote: '乘生氣',
    after: '也',
  };
  await phone.create('annotation', { bookId, ...passage, citation: '葬書', note: 'The opening line' });
  await phone.create('favorite', { bookId });
  for (const device of [phone, tablet]) await device.sync();
  await phone.update('building', buildingId, { name: 'Rear hall' });
  await tablet.update('building', buildingId, { name: 'East hall' });
  for (const device of [tablet, phone]) await device.sync();
  await phone.create('record', aRecord({ buildingId, name: 'Terrace' }));
  await phone.update('project', projectId, { address: '洪坑村' });
  return phone;
}

/** Plain statements, without the psql commands that pg_dump adds. */
function dumpOf(databaseUrl) {
  const options = ['--inserts', '--no-owner', '--no-privileges', '--exclude-table-data=sessions'];
  return execFileSync('pg_dump', [...options, databaseUrl], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  }).replace(/^\\(un)?restrict .*$/gm, '');
}

/** Keeps a store and a database as this version writes them. */
async function main() {
  const server = await startTestServer();
  try {
    await addSamples(server.context);
    const { phone } = testLogins.sample;
    const device = await workedDevice(await server.signIn({ phone }));
    const store = { phone, keys: Object.fromEntries(device.storage.items), shown: shownBy(device) };
    await mkdir(`${FIXTURES}/${version}`, { recursive: true });
    await writeFile(`${FIXTURES}/${version}/store.json`, `${JSON.stringify(store)}\n`);
    await writeFile(
      `${FIXTURES}/${version}/database.sql.gz`,
      gzipSync(dumpOf(server.context.config.DATABASE_URL)),
    );
  } finally {
    await server.stop();
  }
}

main().catch(exitWith);
