import { describe, expect, test } from 'vitest';
import { serveApi } from '@/test/support/api';
import { uploadPicture } from '@/test/support/images';
import { hasFiles } from '../images/folder';

const api = serveApi();

const edit = (user, body) => user.call('PATCH /me', { body });
const fetchImage = (user, { id }) => user.call('GET /images/:id/:size', { params: { id, size: 'thumb' } });
const isOnDisk = ({ id }) => hasFiles(api.context.config.IMAGE_FOLDER, id);

async function picturedUser() {
  const me = await api.signIn();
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
    const [me, other] = [await picturedUser(), await api.signIn()];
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
