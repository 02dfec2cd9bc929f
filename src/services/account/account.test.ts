import { strFromU8, unzipSync } from 'fflate';
import { atom, createStore } from 'jotai/vanilla';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { ownProof } from '@/test/support/account';
import { serveApi } from '@/test/support/api';
import { answer, ask } from '@/test/support/community';
import { memoryAdapters } from '@/test/support/coreAdapters';
import { asDataUri, makePicture, nodeImagesAdapters, uploadPicture } from '@/test/support/images';
import { freshPhone } from '@/test/support/phones';
import { aProject } from '@/test/support/rows';
import { removeFiles } from '@/server/images/folder';
import { createSession } from '../auth/session';
import { createImagesService } from '../images';
import { createTranslator } from '../language/translator';
import { createProfiles } from '../rtk/profiles';
import { createSavedValues } from '../storage/savedValues';
import { syncAdapters } from '../sync/adapters';
import { shareArchive } from './archive';
import { clearCaches, measureSpace } from './space';

const api = serveApi();
const caster = {
  host: 'caster.example',
  port: 2101,
  mountpoint: 'RTCM32',
  username: 'rover',
  password: 'caster-secret',
};

/** Starts the app's session with no sync, so that edits stay unsent. The same `disk` again is a restart. */
async function start(disk = memoryAdapters(api.url)) {
  const state = createStore();
  const settings = createSavedValues(disk.storage, 'device/', state);
  const app = {
    ...disk,
    state,
    settings,
    translator: createTranslator(),
    onlineAtom: atom(true),
    foregroundAtom: atom(true),
  };
  const session = createSession(app, syncAdapters.tabs, (core) => ({
    ...core,
    images: createImagesService(core, nodeImagesAdapters),
    rtk: { profiles: createProfiles({ ...core, casters: { passwords: disk.secrets } }) },
  }));
  onTestFinished(session.signOut);
  await settings.load();
  await session.resume();

  async function signInAndWork(phone = freshPhone()) {
    const { challengeId } = await session.requestCode({ countryCode: '+86', phone });
    await session.signIn({ challengeId, code: api.sms.lastCodeFor(phone) });
    const account = state.get(session.accountAtom);
    await account.store.create('project', aProject({ name: 'Unsent' }));
    await account.rtk.profiles.save(caster);
    const picture = await account.images.add(asDataUri(await makePicture()));
    return { account, picture, elsewhere: await api.signIn({ phone }) };
  }

  const tracesOf = ({ userId }) =>
    [...disk.storage.items, ...disk.secrets.items, ...disk.files.items.keys()]
      .map(String)
      .filter((text) => text.includes(userId));
  return { disk, session, signInAndWork, tracesOf };
}

describe('removing data from a device', () => {
  test("takes keys, files and secrets, and leaves another account's", async () => {
    const { disk, session, signInAndWork, tracesOf } = await start();
    const earlier = await signInAndWork();
    await session.signOut();
    const earlierSecrets = [...disk.secrets.items.keys()];
    const { account } = await signInAndWork();

    await session.erase(account);
    expect(tracesOf(account)).toEqual([]);
    expect([...disk.secrets.items.keys()]).toEqual(earlierSecrets);
    expect(tracesOf(earlier.account).join()).toMatch(/Unsent.*\.original/);
  });

  test('waits for a write under way, and drops those that come later', async () => {
    const { disk, session, signInAndWork, tracesOf } = await start();
    const { account } = await signInAndWork();
    const { write } = disk.files;
    vi.spyOn(disk.files, 'write').mockImplementationOnce((...args) =>
      new Promise(setImmediate).then(() => write(...args)),
    );

    const slow = account.files.write(`${account.prefix}books/slow`, 'text');
    await session.erase(account);
    await slow;
    await account.store.create('project', aProject());
    await account.saved.set({ key: 'late', initial: 0 }, 1);
    await account.images.add(asDataUri(await makePicture()));
    expect(tracesOf(account)).toEqual([]);
  });

  test('follows by itself when the account was deleted elsewhere', async () => {
    const { disk, session, signInAndWork, tracesOf } = await start();
    const { account, elsewhere } = await signInAndWork();
    await elsewhere.call('POST /me/deletion', { body: await ownProof(api, elsewhere, 'delete_account') });

    await Promise.allSettled([account.api.call('GET /me', {}), account.api.call('GET /me', {})]);
    await expect.poll(() => account.state.get(session.endingAtom)).toBe('deleted');
    expect([tracesOf(account), disk.secrets.items.size]).toEqual([[], 0]);
  });

  test('does not follow when the token is merely unknown', async () => {
    const { session, signInAndWork, tracesOf } = await start();
    const { account } = await signInAndWork();
    await api.pool.query('delete from sessions where user_id = $1', [account.userId]);

    await expect(account.api.call('GET /me', {})).rejects.toThrow('common.signed_out');
    expect(account.state.get(session.endingAtom)).toBe('expired');
    expect(tracesOf(account).join()).toContain('Unsent');
  });

  test('goes on at the next start when it was cut short', async () => {
    const { disk, session, signInAndWork, tracesOf } = await start();
    const { account } = await signInAndWork();
    vi.spyOn(disk.files, 'remove').mockRejectedValueOnce(new Error('Killed'));
    await expect(session.erase(account)).rejects.toThrow('Killed');
    await start(disk);
    expect(tracesOf(account)).toEqual([]);
  });
});

describe('the archive', () => {
  test("holds the server's data, unsent work and pictures from every device, and no password", async () => {
    const { disk, signInAndWork } = await start();
    const { account, picture, elsewhere } = await signInAndWork();
    const remote = await uploadPicture(elsewhere);
    const progress = vi.fn();

    expect(await shareArchive(account, progress)).toBe(0);
    const [{ content }] = disk.shared;
    const files = unzipSync(content);
    expect(Object.keys(files)).toEqual([
      'README.txt',
      'account.json',
      'device.json',
      `pictures/${picture.id}.jpg`,
      `pictures/${remote.id}.jpg`,
    ]);
    expect(strFromU8(files['README.txt'])).toContain('device.json: ');
    expect(JSON.parse(strFromU8(files['account.json'])).profile.id).toBe(account.userId);
    expect(JSON.parse(strFromU8(files['device.json']))).toMatchObject({
      unsentEdits: [{ changes: [{ fields: { name: 'Unsent' } }] }],
      saved: { 'rtk.profiles': [{ host: caster.host }] },
    });
    expect(files[`pictures/${picture.id}.jpg`]).toEqual((await account.images.read(picture)).bytes);
    for (const secret of disk.secrets.items.values()) expect(content.includes(secret)).toBe(false);
    expect(progress).toHaveBeenLastCalledWith(1);
  });

  test.each([
    [{ bytes: Infinity, files: 3 }, [3, 1]],
    [{ bytes: 1, files: 100 }, [1, 1, 1, 1]],
  ])('goes on in further parts past %o', async (limits, counts) => {
    const { disk, signInAndWork } = await start();
    await shareArchive((await signInAndWork()).account, vi.fn(), limits);
    expect(disk.shared.map(({ content }) => Object.keys(unzipSync(content)).length)).toEqual(counts);
    expect(disk.shared[1].title).toMatch(/^Ziwu data \d{4}-\d\d-\d\d \(2\)$/);
  });

  test('holds the pictures that support has sent', async () => {
    const { disk, signInAndWork } = await start();
    const { account, elsewhere } = await signInAndWork();
    const agent = await api.signIn({ staff: true });
    const image = await uploadPicture(agent);
    await ask(elsewhere);
    await answer(agent, elsewhere, { image });
    await shareArchive(account, vi.fn());
    expect(Object.keys(unzipSync(disk.shared[0].content))).toContain(`pictures/${image.id}.jpg`);
  });

  test('counts a picture that the server has lost', async () => {
    const { account, elsewhere } = await (await start()).signInAndWork();
    await removeFiles(api.context.config.IMAGE_FOLDER, (await uploadPicture(elsewhere)).id);
    expect(await shareArchive(account, vi.fn())).toBe(1);
  });

  test('is not handed over once the user has signed out', async () => {
    const { disk, session, signInAndWork } = await start();
    const { account } = await signInAndWork();
    await expect(shareArchive(account, session.signOut)).rejects.toThrow('common.signed_out');
    expect(disk.shared).toEqual([]);
  });

  test('is not made from a Wi-Fi sign-in page', async () => {
    const { account } = await (await start()).signInAndWork();
    const captive = { ...account, api: { send: async () => '<html>Log in</html>' } };
    await expect(shareArchive(captive, vi.fn())).rejects.toThrow('common.offline');
  });
});

test("clearing the cache spares the user's own files, and a picture can be fetched again", async () => {
  const { account, picture, elsewhere } = await (await start()).signInAndWork();
  const remote = await uploadPicture(elsewhere);
  const sizeOf = async (image) => (await account.images.read(image)).bytes.length;
  const [pictures, cache] = [await sizeOf(picture), await sizeOf(remote)];
  expect(await measureSpace(account)).toMatchObject({ pictures, cache });

  await clearCaches(account);
  expect(await measureSpace(account)).toMatchObject({ pictures, cache: 0 });
  expect(await sizeOf(remote)).toBe(cache);
});
