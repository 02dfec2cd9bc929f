import { atom, createStore } from 'jotai/vanilla';
import sharp from 'sharp';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { CodedError } from '@/src/domain/errors';
import { serveApi } from '@/test/support/api';
import { memoryAdapters } from '@/test/support/coreAdapters';
import { asDataUri, makePicture, nodeImagesAdapters, uploadPicture } from '@/test/support/images';
import { openAccountCore } from '../auth/account';
import { createImagesService } from '.';
import { openCache } from './cache';
import { createChore } from './chores';

const api = serveApi({ IMAGE_QUOTA_MB: '1' });
const DAY_MS = 24 * 60 * 60_000;
afterEach(() => vi.useRealTimers());

const eventually = (read) => expect.poll(read, { timeout: 20_000, interval: 10 });
const picture = async (options = {}) => asDataUri(await makePicture(options));
const isOnServer = async (user, { id }) =>
  (await user.call('GET /images/:id/:size', { params: { id, size: 'full' } })).status === 200;

/** Starts the service on a device. Starting again on the same `disk` is a restart. */
async function start({ user, token }, { disk = memoryAdapters(api.url), online = true } = {}) {
  const lifetime = new AbortController();
  const stop = () => lifetime.abort();
  onTestFinished(stop);
  const app = { ...disk, state: createStore(), onlineAtom: atom(online), foregroundAtom: atom(true) };
  const core = await openAccountCore(app, user, { token, onRefused: stop }, lifetime.signal);
  const overNetwork = (request) =>
    vi.fn((...args) =>
      app.state.get(app.onlineAtom) ? request(...args) : Promise.reject(new CodedError('common.offline')),
    );
  const account = { ...core, api: { call: overNetwork(core.api.call), send: overNetwork(core.api.send) } };
  const images = createImagesService(account, nodeImagesAdapters);
  return {
    account,
    disk,
    images,
    stop,
    setOnline: (value) => app.state.set(app.onlineAtom, value),
    backlog: () => app.state.get(images.backlogAtom),
    holds: ({ id }) => [...disk.files.items.keys()].some((name) => name.includes(id)),
  };
}

describe('taking a picture in', () => {
  test('needs no network, caps its size by its use, and keeps it under the user', async () => {
    const { images, disk, account, backlog } = await start(await api.signIn(), { online: false });
    const sideways = await picture({ width: 5000, height: 100, orientation: 6 });
    const [photo, plan] = [await images.add(sideways), await images.add(sideways, 'plan')];
    expect([photo.height, plan.height]).toEqual([2560, 4096]);
    expect(backlog().unsent).toBe(2);
    expect(await disk.files.list(account.prefix)).toHaveLength(2);
    expect(await images.read(photo)).toMatchObject({ mimeType: 'image/jpeg', extension: 'jpg' });

    const [head, content] = (await images.dataUri(plan, 500)).split(',');
    expect(head).toBe('data:image/jpeg;base64');
    expect(await sharp(Buffer.from(content, 'base64')).metadata()).toMatchObject({ width: 10, height: 500 });
  });

  test('names a file that is no picture, and reports a full disk', async () => {
    const { images, disk, backlog } = await start(await api.signIn());
    await expect(
      images.add({ uri: asDataUri(Buffer.from('lines')), name: 'plan.dwg' }),
    ).rejects.toMatchObject({
      code: 'images.unreadable',
      values: { name: 'plan.dwg' },
    });
    vi.spyOn(disk.files, 'write').mockRejectedValue(new CodedError('common.write_failed'));
    await expect(images.add(await picture())).rejects.toThrow('common.write_failed');
    expect(backlog().unsent).toBe(0);
  });
});

describe('the upload queue', () => {
  test('outlives a restart and empties when the network returns, with progress', async () => {
    const user = await api.signIn();
    const before = await start(user, { online: false });
    const image = await before.images.add(await picture());
    before.stop();

    const { images, account, backlog, setOnline } = await start(user, { disk: before.disk, online: false });
    await eventually(() => backlog().unsent).toBe(1);
    const uploadAtom = images.watchUpload(image.id);
    const steps = [account.state.get(uploadAtom)];
    account.state.sub(uploadAtom, () => steps.push(account.state.get(uploadAtom)));
    setOnline(true);
    await eventually(() => steps.at(-1)).toBeNull();
    expect(steps[0]).toEqual({ phase: 'waiting' });
    expect(steps).toContainEqual({ phase: 'sending', fraction: 1 });
    expect(await isOnServer(user, image)).toBe(true);
    expect(backlog().unsent).toBe(0);
  });

  test('can be awaited: it fails while offline, then sends each file once', async () => {
    const user = await api.signIn();
    const { images, account, setOnline } = await start(user, { online: false });
    const draft = [await images.add(await picture()), await images.add(await picture())];
    await expect(images.upload(draft)).rejects.toThrow('common.offline');
    setOnline(true);
    await images.upload(draft);
    expect(await Promise.all(draft.map((image) => isOnServer(user, image)))).toEqual([true, true]);
    await images.upload(draft);
    expect(account.api.send).toHaveBeenCalledTimes(2);
  });

  test("does not take a Wi-Fi sign-in page's reply for the server's", async () => {
    const user = await api.signIn();
    const { images, account, backlog, holds } = await start(user);
    account.api.send.mockResolvedValue(Buffer.from('<html>Welcome</html>'));
    await expect(images.upload([await images.add(await picture())])).rejects.toThrow('common.offline');
    expect(backlog()).toMatchObject({ unsent: 1, refused: 0 });

    const remote = await uploadPicture(user);
    await expect(images.uriOf(remote, 'thumb')).rejects.toThrow('common.offline');
    expect(holds(remote)).toBe(false);
  });

  test('sets a damaged file aside and goes on', async () => {
    const user = await api.signIn();
    const { images, disk, backlog, setOnline } = await start(user, { online: false });
    await images.add(await picture());
    for (const bytes of disk.files.items.values()) bytes[100] ^= 1;
    const sound = await images.add(await picture());
    setOnline(true);
    await eventually(backlog).toMatchObject({ unsent: 1, refused: 1, refusal: { code: 'images.damaged' } });
    expect(await isOnServer(user, sound)).toBe(true);
  });

  test('keeps what is over the quota, and sends it on a retry once there is room', async () => {
    const user = await api.signIn();
    const large = { width: 800, height: 800, noisy: true };
    const { id } = await uploadPicture(user, large);
    const { images, backlog } = await start(user);
    const image = await images.add(await picture(large));
    await eventually(backlog).toMatchObject({
      unsent: 1,
      refused: 1,
      refusal: { code: 'images.over_quota' },
    });

    await user.call('DELETE /images/:id', { params: { id } });
    images.retry();
    await eventually(backlog).toEqual({ unsent: 0, refused: 0, refusal: null });
    expect(await isOnServer(user, image)).toBe(true);
  });
});

describe("a row's image", () => {
  test('reaches a second device for use offline, which can give it back to a restored server', async () => {
    const user = await api.signIn();
    const image = await uploadPicture(user);
    const { images, holds, setOnline } = await start(user);
    images.keep([image]);
    await eventually(() => holds(image)).toBe(true);
    setOnline(false);
    const { body } = await user.call('GET /images/:id/:size', { params: { id: image.id, size: 'full' } });
    expect(await images.uriOf(image, 'thumb')).toContain(body.toString('base64'));

    await api.pool.query('delete from images where id = $1', [image.id]);
    images.retry();
    setOnline(true);
    await eventually(() => isOnServer(user, image)).toBe(true);
  });

  test('that arrives after its row is fetched then', async () => {
    const user = await api.signIn();
    const [camera, tablet] = [await start(user, { online: false }), await start(user)];
    const image = await camera.images.add(await picture());
    tablet.images.keep([image]);
    await expect(tablet.images.uriOf(image, 'full')).rejects.toThrow('common.not_found');
    expect(tablet.backlog().unsent).toBe(0);

    camera.setOnline(true);
    await eventually(() => tablet.holds(image)).toBe(true);
  });

  test('stops counting as unsent when its row goes, and is sent if the row comes back', async () => {
    const user = await api.signIn();
    const { images, backlog, setOnline } = await start(user, { online: false });
    const image = await images.add(await picture());
    images.keep([image]);
    images.keep([]);
    await eventually(() => backlog().unsent).toBe(0);
    setOnline(true);
    images.keep([image]);
    await eventually(() => isOnServer(user, image)).toBe(true);
  });

  test("survives a discard, which erases a draft's image here and on the server", async () => {
    const user = await api.signIn();
    const { images, holds } = await start(user);
    const [ofRow, ofDraft] = [await images.add(await picture()), await images.add(await picture())];
    images.keep([ofRow]);
    await images.upload([ofRow, ofDraft]);
    await images.discard([ofRow, ofDraft]);
    await eventually(() => isOnServer(user, ofDraft)).toBe(false);
    expect([holds(ofRow), holds(ofDraft), await isOnServer(user, ofRow)]).toEqual([true, false, true]);
  });

  test('stays for good, while a file that no row names goes after 90 days', async () => {
    const user = await api.signIn();
    const { images, disk, holds, stop } = await start(user, { online: false });
    const [ofRow, stray] = [await images.add(await picture()), await images.add(await picture())];
    stop();

    const today = Date.now();
    const heldOn = async (day) => {
      vi.setSystemTime(today + day * DAY_MS);
      const device = await start(user, { disk, online: false });
      device.images.keep([ofRow]);
      await new Promise(setImmediate);
      device.stop();
      return [holds(ofRow), holds(stray)];
    };
    expect(await heldOn(0)).toEqual([true, true]);
    expect(await heldOn(89)).toEqual([true, true]);
    expect(await heldOn(91)).toEqual([true, false]);
  });
});

test('the cache fetches once and, when full, drops what was shown longest ago', async () => {
  const user = await api.signIn();
  const { account, holds } = await start(user);
  const [a, b, c] = [await uploadPicture(user), await uploadPicture(user), await uploadPicture(user)];
  const { body } = await user.call('GET /images/:id/:size', { params: { id: a.id, size: 'thumb' } });
  const cached = openCache(account, 2 * body.length);

  await Promise.all([cached(a.id, 'thumb'), cached(a.id, 'thumb')]);
  for (const { id } of [b, a, c]) await cached(id, 'thumb');
  expect(account.api.send).toHaveBeenCalledTimes(3);
  expect([a, b, c].map(holds)).toEqual([true, false, true]);
});

test('a failing chore waits ever longer, and stops with the sign-in', async () => {
  vi.useFakeTimers();
  const lifetime = new AbortController();
  const work = vi.fn().mockRejectedValue(new Error('offline'));
  createChore(lifetime.signal, work)();
  await vi.advanceTimersByTimeAsync(2000 + 4000 + 8000);
  expect(work).toHaveBeenCalledTimes(4);
  lifetime.abort();
  await vi.advanceTimersByTimeAsync(DAY_MS);
  expect(work).toHaveBeenCalledTimes(4);
});
