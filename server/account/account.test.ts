import { describe, expect, test, vi } from 'vitest';
import { makeMember } from '@/dev/membership/server';
import { mistyped, ownProof } from '@/test/support/account';
import { serveApi } from '@/test/support/api';
import { uploadPicture } from '@/test/support/images';
import { aProject } from '@/test/support/rows';
import { apiOf, openDevice } from '@/test/support/syncDevice';
import { hasFiles } from '../images/folder';
import { sync } from '../sync';

const api = serveApi();

const edit = (user, body) => user.call('PATCH /me', { body });
const fetchImage = (user, { id }) => user.call('GET /images/:id/:size', { params: { id, size: 'thumb' } });
const isOnDisk = ({ id }) => hasFiles(api.context.config.IMAGE_FOLDER, id);

async function settledUser(name = 'East wing') {
  const me = await api.signIn();
  const device = await openDevice(apiOf(me));
  await device.create('project', aProject({ name }));
  await device.sync();
  await makeMember(api.pool, me.user.id, 'vip', 30);
  const [avatar, loose] = [await uploadPicture(me), await uploadPicture(me)];
  await edit(me, { avatar });
  return { ...me, avatar, loose };
}

describe('the profile', () => {
  test.each([
    ['  罗盘\u3000匠 ', '罗盘 匠'],
    ['Two\r\nlines\u0000', 'Two lines'],
    ['\u202eBackwards', 'Backwards'],
    ['<b>Bold</b>', '<b>Bold</b>'],
    ['🧭'.repeat(30), '🧭'.repeat(30)],
  ])('%j is saved as %j', async (typed, nickname) => {
    const me = await api.signIn();
    expect((await edit(me, { nickname: typed })).body).toEqual({ ...me.user, nickname });
    expect((await me.call('GET /me')).body.nickname).toBe(nickname);
  });

  test.each(['', ' \n', '\u200b\u3164', 'x'.repeat(31), null])(
    'the nickname %j is refused',
    async (nickname) => {
      expect((await edit(await api.signIn(), { nickname })).status).toBe(400);
    },
  );

  test('no other field can be written', async () => {
    const me = await api.signIn();
    expect((await edit(me, { staff: true, phone: '+8613800138000' })).body).toEqual(me.user);
    expect((await me.call('GET /me')).body).toEqual(me.user);
  });

  test('others see an avatar for as long as it is one, and then it is erased', async () => {
    const [me, other] = [await settledUser(), await api.signIn()];
    await me.call('DELETE /images/:id', { params: { id: me.avatar.id } });
    await edit(me, { avatar: me.avatar });
    await edit(me, { nickname: 'Renamed' });
    expect((await fetchImage(other, me.avatar)).status).toBe(200);
    expect((await fetchImage(other, me.loose)).status).toBe(404);

    await edit(me, { avatar: me.loose });
    expect([await isOnDisk(me.avatar), await isOnDisk(me.loose)]).toEqual([false, true]);
    expect((await edit(me, { avatar: null })).body.avatar).toBeNull();
    expect(await isOnDisk(me.loose)).toBe(false);
  });

  test("someone else's picture cannot be an avatar", async () => {
    const avatar = await uploadPicture(await api.signIn());
    expect((await edit(await api.signIn(), { avatar })).body.code).toBe('images.not_uploaded');
  });
});

describe('the download', () => {
  test("holds each feature's part, and nothing of anyone else's", async () => {
    const [me] = [await settledUser('Mine'), await settledUser('Theirs')];
    const { body } = await me.call('GET /me/data');
    expect(body).toMatchObject({
      profile: { phone: me.user.phone },
      projects: [{ name: 'Mine' }],
      images: [{ id: me.avatar.id }, { id: me.loose.id }],
      orders: [],
    });
    expect(body.signIns).toEqual([{ createdAt: expect.any(String), usedAt: expect.any(String) }]);
  });

  test('is refused after ten in an hour', async () => {
    const me = await api.signIn();
    for (let times = 0; times < 10; times++) expect((await me.call('GET /me/data')).status).toBe(200);
    expect((await me.call('GET /me/data')).status).toBe(429);
  });
});

describe('deletion', () => {
  const remove = (user, body) => user.call('POST /me/deletion', { body });

  /** Rate counters must outlast an account, or deleting it would reset them. */
  async function tablesNaming({ id, phone }) {
    const { rows } = await api.pool.query(
      `select tablename from pg_tables where schemaname = 'public' and tablename <> 'rate_counters'`,
    );
    const naming = [];
    for (const { tablename } of rows) {
      const found = await api.pool.query(`select from ${tablename} t where t::text like any($1)`, [
        [`%${id}%`, `%${phone}%`],
      ]);
      if (found.rowCount > 0) naming.push(tablename);
    }
    return naming;
  }

  test('needs the right code, sent for that purpose', async () => {
    const me = await api.signIn();
    const proof = await ownProof(api, me, 'delete_account');
    expect((await remove(me, { ...proof, code: mistyped(proof.code) })).body.code).toBe('auth.wrong_code');
    expect((await remove(me, await ownProof(api, me, 'old_phone'))).body.code).toBe('auth.expired_code');
    expect((await me.call('POST /me/codes', { body: { purpose: 'sign_in' } })).status).toBe(400);
    expect((await me.call('GET /me')).status).toBe(200);
  });

  test("leaves no row that names the user and none of their files, and spares everyone else's", async () => {
    const [me, other] = [await settledUser(), await settledUser()];
    const before = await tablesNaming(other.user);
    expect(before).toContain('sync_rows');
    expect((await remove(me, await ownProof(api, me, 'delete_account'))).status).toBe(200);

    expect((await me.call('GET /me')).body.code).toBe('common.signed_out');
    expect([await tablesNaming(me.user), await tablesNaming(other.user)]).toEqual([[], before]);
    expect(await Promise.all([me.avatar, me.loose, other.avatar, other.loose].map(isOnDisk))).toEqual([
      false,
      false,
      true,
      true,
    ]);
  });

  test('is all or nothing', async () => {
    const me = await settledUser();
    const before = (await me.call('GET /me/data')).body;
    vi.spyOn(sync, 'forget').mockRejectedValueOnce(new Error('The last feature fails'));
    expect((await remove(me, await ownProof(api, me, 'delete_account'))).status).toBe(500);
    expect((await me.call('GET /me/data')).body).toEqual(before);
  });
});
