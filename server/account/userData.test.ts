import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { mistyped, ownProof } from '@/test/support/account';
import { serveApi } from '@/test/support/api';
import { answer, ask, putComment, putPost, report, rule } from '@/test/support/community';
import { makePicture, uploadPicture } from '@/test/support/images';
import { aProject } from '@/test/support/rows';
import { actOn, addProduct, checkOut, COMPANY } from '@/test/support/shop';
import { apiOf, openDevice } from '@/test/support/syncDevice';
import { queryIds } from '../database/pool';
import { hasFiles } from '../images/folder';
import { storeImage } from '../images/storing';
import { signReceipt } from '../membership/receipts';
import { sync } from '../sync';

const api = serveApi();

const isOnDisk = ({ id }) => hasFiles(api.context.config.IMAGE_FOLDER, id);
const remove = (user, body) => user.call('POST /me/deletion', { body });
const removeProperly = async (user) => remove(user, await ownProof(api, user, 'delete_account'));

/** A user who has used every feature, with a `word` of their own in all that they or the staff typed. */
async function busyUser() {
  const [me, neighbour, staff] = [await api.signIn(), await api.signIn(), await api.signIn({ staff: true })];
  const word = `W${randomUUID().slice(0, 8).toUpperCase()}`;
  const pictures = await Promise.all([me, me, me, staff].map((owner) => uploadPicture(owner)));
  await me.call('PATCH /me', { body: { nickname: word, avatar: pictures[0] } });

  const device = await openDevice(apiOf(me));
  const projectId = await device.create('project', aProject({ name: `${word} at first` }));
  await device.sync();
  await device.update('project', projectId, { name: word });
  await device.sync();

  const receipt = signReceipt(api.context.config.SERVER_SECRET, {
    id: word,
    userId: me.user.id,
    tier: 'vip',
    days: 30,
  });
  await me.call('POST /membership/standing', { body: { utcOffsetMin: 480 } });
  await me.call('POST /membership/receipts', { body: { receipts: [receipt] } });

  const recipient = { name: word, phone: me.user.phone, address: word };
  const order = (await checkOut(me, [await addProduct(staff)], { recipient })).body;
  await me.call('PUT /orders/:id/invoice', { params: order, body: { ...COMPANY, title: word } });
  await actOn(staff, order, 'settle');
  await actOn(staff, order, 'ship', { carrier: 'Post', trackingNumber: word });
  await actOn(staff, order, 'track', { text: `Signed for by ${word}` });
  await actOn(staff, order, 'deliver');

  const post = (await putPost(me, { text: word, images: [pictures[1]] })).body;
  await report(neighbour, post);
  await rule(staff, post, 'restore');
  const theirs = (await putPost(neighbour)).body;
  await putComment(me, theirs, { text: word });
  await report(me, theirs, word);
  await me.call('PUT /blocks/:id', { params: neighbour.user });

  await ask(me, { text: word });
  await answer(staff, me, { text: word, image: pictures[3] });
  return { ...me, word, pictures, neighbour };
}

/** Rate counters must outlast an account, or deleting it would reset them. */
async function tablesNaming({ user, word }) {
  const naming = [];
  const tables = await queryIds(
    api.pool,
    `select tablename as id from pg_tables where schemaname = 'public' and tablename <> 'rate_counters'`,
  );
  for (const table of tables) {
    const { rowCount } = await api.pool.query(`select from ${table} t where t::text like any($1)`, [
      [user.id, user.phone, word].map((sign) => `%${sign}%`),
    ]);
    if (rowCount > 0) naming.push(table);
  }
  return naming;
}

test('the user of these tests is in every table that refers to users', async () => {
  const referring = await queryIds(
    api.pool,
    `select conrelid::regclass::text as id from pg_constraint where confrelid = 'users'::regclass`,
  );
  expect(await tablesNaming(await busyUser())).toEqual(expect.arrayContaining(referring));
});

describe('the download', () => {
  test("holds each feature's part, and nothing of anyone else's", async () => {
    const [me, other] = [await busyUser(), await busyUser()];
    const { word } = me;
    const { body } = await me.call('GET /me/data');
    expect(body).toMatchObject({
      profile: { phone: me.user.phone, nickname: word },
      projects: [{ name: word }],
      edits: [`${word} at first`, word].map((name) => ({ changes: [{ fields: { name } }] })),
      membership: { tier: 'vip', utcOffsetMin: 480, purchases: [{ id: word }] },
      orders: [{ recipient: { address: word }, invoice: { title: word } }],
      posts: [{ text: word }],
      comments: [{ text: word }],
      reports: [{ note: word }],
      blockedAuthors: [{ id: me.neighbour.user.id }],
      supportMessages: [{ fromAgent: false }, { fromAgent: true }],
      staffActions: [{ action: 'community.restore_post' }, { action: 'support.answer' }],
    });
    expect(body.images).toHaveLength(3);
    expect(body.signIns).toEqual([{ createdAt: expect.any(String), usedAt: expect.any(String) }]);
    expect(JSON.stringify(body)).not.toContain(other.word);
    expect(new Set(JSON.stringify(body).match(/\+86\d+/g))).toEqual(new Set([me.user.phone]));
  });

  test('is refused after ten in an hour', async () => {
    const me = await api.signIn();
    for (let times = 0; times < 10; times++) expect((await me.call('GET /me/data')).status).toBe(200);
    expect((await me.call('GET /me/data')).status).toBe(429);
  });
});

describe('deletion', () => {
  test('needs the right code, sent for that purpose', async () => {
    const me = await api.signIn();
    const proof = await ownProof(api, me, 'delete_account');
    expect((await remove(me, { ...proof, code: mistyped(proof.code) })).body.code).toBe('auth.wrong_code');
    expect((await remove(me, await ownProof(api, me, 'old_phone'))).body.code).toBe('auth.expired_code');
    expect((await me.call('POST /me/codes', { body: { purpose: 'sign_in' } })).status).toBe(400);
    expect((await me.call('GET /me')).status).toBe(200);
  });

  test("leaves no row that names the user and none of their files, and spares everyone else's", async () => {
    const [me, other] = [await busyUser(), await busyUser()];
    const before = (await other.call('GET /me/data')).body;
    expect((await removeProperly(me)).status).toBe(200);

    expect(await tablesNaming(me)).toEqual([]);
    expect(await Promise.all(me.pictures.map(isOnDisk))).not.toContain(true);
    expect(await Promise.all(other.pictures.map(isOnDisk))).not.toContain(false);
    expect((await other.call('GET /me/data')).body).toEqual(before);
  });

  test('refuses a picture that arrives meanwhile', async () => {
    const [me, id, picture] = [await api.signIn(), randomUUID(), await makePicture()];
    const waiting = `select pid as id from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    let upload;
    vi.spyOn(sync, 'forget').mockImplementationOnce(async () => {
      upload = storeImage(api.context, me.user.id, id, picture).catch(({ code }) => code);
      await expect.poll(() => queryIds(api.pool, waiting), { timeout: 30_000 }).toHaveLength(1);
    });
    expect((await removeProperly(me)).status).toBe(200);
    expect([await upload, await isOnDisk({ id })]).toEqual(['common.not_found', false]);
  });

  test('is all or nothing', async () => {
    const me = await busyUser();
    const before = (await me.call('GET /me/data')).body;
    vi.spyOn(sync, 'forget').mockRejectedValueOnce(new Error('The last feature fails'));
    expect((await removeProperly(me)).status).toBe(500);
    expect((await me.call('GET /me/data')).body).toEqual(before);
  });
});
