import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createPool } from '@/server/database/pool';
import { FROM_SOURCE, prepareDeployment } from '../support/deployment';
import { uploadPicture } from '../support/images';
import { freshPhone } from '../support/phones';
import { pushCreating } from '../support/pushes';
import { aProject } from '../support/rows';
import { addProduct, checkOut, stockOf, tally } from '../support/shop';

let deployment, pool, a, b;
const times = (count, task) => Promise.all(Array.from({ length: count }, (_, at) => task(at % 2 ? a : b)));

beforeAll(async () => {
  deployment = await prepareDeployment({ WEB_FOLDER: '', SMS_HOURLY_PER_NUMBER: '2' });
  pool = createPool(deployment.env.DATABASE_URL);
  [a, b] = await times(2, () => deployment.startProcess(FROM_SOURCE));
});

afterAll(async () => {
  await pool.end();
  await deployment.stop();
});

test('two processes that start together on an empty database are both ready', async () => {
  expect(tally(await times(2, (process) => process.call('GET /ready')))).toEqual({ ok: 2 });
});

test('wrong codes sent to either process count towards one lock', async () => {
  const { challengeId, phone } = (await a.call('POST /auth/codes', { body: { phone: freshPhone() } })).body;
  const code = deployment.sms.lastCodeFor(phone) === '000000' ? '111111' : '000000';
  const replies = await times(8, (process) =>
    process.call('POST /auth/sessions', { body: { challengeId, code } }),
  );
  expect(tally(replies)).toEqual({ 'auth.wrong_code': 5, 'auth.locked': 3 });
});

test('a rate limit is shared', async () => {
  const { phone } = (await a.signIn()).user;
  await b.signIn(phone);
  expect((await a.call('POST /auth/codes', { body: { phone } })).body.code).toBe('common.too_often');
});

test('stock is sold once', async () => {
  const staff = await a.signIn();
  await deployment.admin('grant-staff', staff.user.phone);
  const product = await addProduct(staff, { stock: 3 });
  const buyers = await times(10, (process) => process.signIn());
  expect(tally(await Promise.all(buyers.map((buyer) => checkOut(buyer, [product])))).ok).toBe(3);
  expect(await stockOf(staff, product)).toBe(0);
});

test('an image uploaded to one is served by the other', async () => {
  const owner = await a.signIn();
  const { id } = await uploadPicture(owner);
  expect((await b.as(owner).call('GET /images/:id/:size', { params: { id, size: 'full' } })).status).toBe(
    200,
  );
});

/** Pushes edits to both processes while following them by pulls, and disrupts once 40 are acknowledged. */
async function unseenAfter(disrupt) {
  const user = await b.signIn();
  const [acknowledged, pulled] = [[], new Set()];
  let after = 0;

  async function pull() {
    const { rows = [], more } = (await user.call('POST /sync/pull', { body: { after, newest: null } })).body;
    rows.forEach(({ id }) => pulled.add(id));
    after = Math.max(after, ...rows.map(({ stamp }) => stamp.version));
    if (more !== false) await pull();
  }

  await times(8, async (process) => {
    for (let round = 0; round < 20; round++) {
      const id = randomUUID();
      const push = process
        .as(user)
        .call('POST /sync/push', { body: pushCreating('project', aProject(), id) });
      const accepted = await push.then(
        ({ body }) => body.accepted === 1,
        () => false,
      );
      if (accepted && acknowledged.push(id) === 40) await disrupt();
      if (round % 5 === 0) await pull();
    }
  });
  await pull();
  expect(acknowledged.length).toBeGreaterThan(60);
  return acknowledged.filter((id) => !pulled.has(id));
}

test('cutting the database connections loses nothing that was acknowledged, and both recover', async () => {
  const cut = `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`;
  expect(await unseenAfter(() => pool.query(cut))).toEqual([]);
  expect(tally(await times(2, (process) => process.call('GET /ready')))).toEqual({ ok: 2 });
});

test('logs hold no code, token or phone number', async () => {
  const { user, token, call } = await a.signIn();
  await call('GET /products', { query: { search: user.phone } });
  await expect.poll(a.log).toContain('"/api/products"');
  const code = deployment.sms.lastCodeFor(user.phone);
  expect(a.log()).not.toMatch(new RegExp(`${user.phone.slice(3)}|${token}|"${code}"`));
});

test('killing one under load loses nothing that was acknowledged', async () => {
  expect(await unseenAfter(() => a.signal('SIGKILL'))).toEqual([]);
});

test('on SIGTERM a process finishes the request that it is serving', async () => {
  const user = await b.signIn();
  const holder = await pool.connect();
  await holder.query('begin; lock table sync_rows');
  const pulling = user.call('POST /sync/pull', { body: { after: 0, newest: null } });
  const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await pool.query(waiting)).rowCount, { timeout: 20_000 }).toBe(1);

  const exited = b.signal('SIGTERM');
  const isUp = () =>
    b.call('GET /health').then(
      ({ status }) => status === 200,
      () => false,
    );
  await expect.poll(isUp, { timeout: 20_000 }).toBe(false);
  holder.release(true);
  expect([(await pulling).status, await exited]).toEqual([200, 0]);
});

test('a missing setting stops the start and is named', () => {
  const env = { ...deployment.env, SERVER_SECRET: '', SMS_GATEWAY_URL: '' };
  const { status, stderr } = spawnSync(process.execPath, FROM_SOURCE, { env, encoding: 'utf8' });
  expect(status).toBe(1);
  expect(stderr).toContain('SERVER_SECRET: is not set\nSMS_GATEWAY_URL: is not set');
});
