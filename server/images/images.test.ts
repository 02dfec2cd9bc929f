import { randomUUID } from 'node:crypto';
import { readdir, rm, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import fc from 'fast-check';
import sharp from 'sharp';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { MAX_IMAGE_BYTES, MEGABYTE } from '@/src/domain/images/limits';
import { serveApi } from '@/test/support/api';
import { makePicture, putImage, uploadPicture } from '@/test/support/images';
import { transaction } from '../database/pool';
import { images } from '.';
import { eraseReleased } from './erasing';
import { assertOwnImages } from './ownership';
import { bytesOwnedBy } from './queries';
import { storeImageBytes } from './storing';

const api = serveApi({ IMAGE_QUOTA_MB: '1' });
const SVG = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="90" height="60"/>');
const shown = new Set();
const used = new Set();

beforeAll(() => {
  api.context.features.push({
    routes: () => undefined,
    showsImage: async (_db, id) => shown.has(id),
    imagesInUse: async (_db, ids) => ids.filter((id) => used.has(id)),
  });
});

const folder = () => api.context.config.IMAGE_FOLDER;
const filesOf = async (id) =>
  (await readdir(folder(), { recursive: true })).filter((name) => name.includes(id));
const get = (user, id, size = 'full') => user.call('GET /images/:id/:size', { params: { id, size } });
const lacking = async (user, ids) => (await user.call('POST /images/lacking', { body: { ids } })).body.ids;
const firstPixel = async (bytes) => [...(await sharp(bytes).raw().toBuffer()).subarray(0, 3)];
const age = (user, days) =>
  api.pool.query('update images set review_at = review_at - make_interval(days => $2) where owner_id = $1', [
    user.user.id,
    days,
  ]);

describe('an upload', () => {
  test('comes back upright and without its location, in both sizes', async () => {
    const user = await api.signIn();
    const id = randomUUID();
    const photo = await makePicture({ width: 1600, height: 1200, gps: true, orientation: 6 });
    const gpsDirectoryTag = Buffer.from([0x25, 0x88]);
    expect((await sharp(photo).metadata()).exif.includes(gpsDirectoryTag)).toBe(true);
    await putImage(user, id, photo);

    for (const [size, width, height] of [
      ['full', 1200, 1600],
      ['thumb', 480, 640],
    ]) {
      const { body, headers } = await get(user, id, size);
      const metadata = await sharp(body).metadata();
      expect(metadata).toMatchObject({ format: 'jpeg', width, height });
      expect([metadata.exif, metadata.xmp, metadata.iptc]).toEqual([undefined, undefined, undefined]);
      expect(headers).toMatchObject({ 'content-type': 'image/jpeg', 'cache-control': 'no-store' });
    }
  });

  test.each(['png', 'webp'])('of a transparent %s lies on white', async (format) => {
    const user = await api.signIn();
    const { id } = await uploadPicture(user, { format, colour: '#00000000' });
    expect(await firstPixel((await get(user, id)).body)).toEqual([255, 255, 255]);
  });

  test('can be repeated, also at once, and never changes the picture', async () => {
    const user = await api.signIn();
    const id = randomUUID();
    const black = await makePicture({ colour: 'black' });
    const replies = await Promise.all([1, 2, 3].map(() => putImage(user, id, black)));
    replies.push(await putImage(user, id, await makePicture({ colour: 'white' })));
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    expect(await firstPixel((await get(user, id)).body)).toEqual([0, 0, 0]);
    expect(await filesOf(id)).toHaveLength(2);
  });

  test.each([
    ['text', async () => Buffer.from('not a picture'), 'images.unsupported'],
    ['an SVG', async () => SVG, 'images.unsupported'],
    ['half a JPEG', async () => (await makePicture({ noisy: true })).subarray(0, 9000), 'images.damaged'],
    [
      'too many pixels',
      () => makePicture({ width: 4097, height: 2, format: 'png' }),
      'images.too_many_pixels',
    ],
    ['too many bytes', async () => Buffer.alloc(MAX_IMAGE_BYTES + 1), 'common.too_large'],
  ])('of %s is refused and leaves nothing', async (_, make, code) => {
    const user = await api.signIn();
    const id = randomUUID();
    expect((await putImage(user, id, await make())).body.code).toBe(code);
    expect(await filesOf(id)).toEqual([]);
    expect(await bytesOwnedBy(api.pool, user.user.id)).toBe(0);
  });

  test('with the wrong checksum, a path for an id, or JSON for a body is refused', async () => {
    const user = await api.signIn();
    const [picture, checksum] = [await makePicture(), '0'.repeat(64)];
    expect((await putImage(user, randomUUID(), picture, checksum)).body.code).toBe('images.damaged');
    expect((await putImage(user, '../escape', picture)).body.code).toBe('common.invalid');
    const json = { params: { id: randomUUID() }, query: { checksum }, body: { length: 3 } };
    expect((await user.call('PUT /images/:id', json)).body.code).toBe('common.invalid');
  });

  test('with any byte changed is stored or refused, never a fault', async () => {
    const user = await api.signIn();
    const pictures = await Promise.all(
      ['jpeg', 'png', 'webp'].map((format) => makePicture({ format, width: 16, height: 16 })),
    );
    const neverFaults = fc.asyncProperty(
      fc.constantFrom(...pictures),
      fc.nat(),
      fc.nat(255),
      async (picture, at, byte) => {
        const changed = Buffer.from(picture);
        changed[at % changed.length] = byte;
        expect([200, 400, 413, 415]).toContain((await putImage(user, randomUUID(), changed)).status);
      },
    );
    await fc.assert(neverFaults, { seed: 5, numRuns: 30 });
  });

  test('stays within the quota when many arrive at once, and erasing makes room', async () => {
    const user = await api.signIn();
    const photo = await makePicture({ width: 500, height: 500, noisy: true });
    const ids = Array.from({ length: 8 }, () => randomUUID());
    const replies = await Promise.all(ids.map((id) => putImage(user, id, photo)));
    const stored = ids.filter((_, at) => replies[at].status === 200);
    const refused = ids.filter((_, at) => replies[at].body.code === 'images.over_quota');
    const each = (await bytesOwnedBy(api.pool, user.user.id)) / stored.length;
    expect(stored).toHaveLength(Math.floor(MEGABYTE / each));
    expect(await lacking(user, ids)).toEqual(refused);

    expect((await putImage(user, stored[0], photo)).status).toBe(200);
    await user.call('DELETE /images/:id', { params: { id: stored[0] } });
    expect((await putImage(user, refused[0], photo)).status).toBe(200);
  });

  test('is asked for again when the folder has lost its file', async () => {
    const user = await api.signIn();
    const { id } = await uploadPicture(user);
    await rm(path.join(folder(), (await filesOf(`${id}.full`))[0]));
    expect((await get(user, id)).status).toBe(404);
    expect(await lacking(user, [id])).toEqual([id]);
    await putImage(user, id, await makePicture());
    expect(await lacking(user, [id])).toEqual([]);
  });
});

describe("another user's image", () => {
  test('is served only while a feature shows it, and never without a sign-in', async () => {
    const [owner, other] = [await api.signIn(), await api.signIn({ staff: true })];
    const { id } = await uploadPicture(owner);
    expect((await get(other, id)).status).toBe(404);
    shown.add(id);
    expect((await get(other, id)).status).toBe(200);
    expect((await get(api, id)).status).toBe(401);
    shown.delete(id);
    expect((await get(other, id, 'thumb')).status).toBe(404);
  });

  test('cannot be replaced, erased, attached or asked about', async () => {
    const [owner, other] = [await api.signIn(), await api.signIn()];
    const image = await uploadPicture(owner, { colour: 'black' });
    const { id } = image;
    expect((await putImage(other, id.toUpperCase(), await makePicture())).status).toBe(403);
    await other.call('DELETE /images/:id', { params: { id } });
    await expect(assertOwnImages(api.pool, other.user.id, [image])).rejects.toThrow('images.not_uploaded');
    expect(await lacking(other, [id])).toEqual([id]);
    expect(await firstPixel((await get(owner, id)).body)).toEqual([0, 0, 0]);
  });
});

test('a drawn sample can be attached, but only at its true size', async () => {
  const { user } = await api.signIn();
  const image = await storeImageBytes(api.context, user.id, SVG);
  expect(image).toMatchObject({ width: 90, height: 60 });
  await assertOwnImages(api.pool, user.id, [image, image]);
  await expect(assertOwnImages(api.pool, user.id, [{ ...image, height: 4000 }])).rejects.toThrow(
    'images.not_uploaded',
  );
});

describe('erasing', () => {
  async function twoImages() {
    const user = await api.signIn();
    const [needed, unused] = [await uploadPicture(user), await uploadPicture(user)];
    used.add(needed.id);
    const fileCounts = async () => [(await filesOf(needed.id)).length, (await filesOf(unused.id)).length];
    return { user, needed, unused, fileCounts };
  }

  test('an unused image goes after 30 days', async () => {
    const { user, fileCounts } = await twoImages();
    await age(user, 29);
    await images.tidy(api.context);
    expect(await fileCounts()).toEqual([2, 2]);
    await age(user, 2);
    await Promise.all([images.tidy(api.context), images.tidy(api.context)]);
    expect(await fileCounts()).toEqual([2, 0]);
  });

  test('a released image goes at once, unless something else uses it', async () => {
    const { needed, unused, fileCounts } = await twoImages();
    await eraseReleased(api.context, [needed.id, unused.id]);
    expect(await fileCounts()).toEqual([2, 0]);
  });

  test('an image that is being attached is spared', async () => {
    const { user, unused, fileCounts } = await twoImages();
    let erasing;
    await transaction(api.pool, async (tx) => {
      await assertOwnImages(tx, user.user.id, [unused]);
      erasing = eraseReleased(api.context, [unused.id]);
      const blocked =
        'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';
      await vi.waitUntil(async () => (await tx.query(blocked)).rowCount, { timeout: 20_000 });
      used.add(unused.id);
    });
    await erasing;
    expect(await fileCounts()).toEqual([2, 2]);
  });

  test("a deleted user's images go, except one that a feature still uses", async () => {
    const { user, fileCounts } = await twoImages();
    await transaction(api.pool, async (tx) => {
      await images.forget(tx, user.user.id);
      await tx.query('delete from users where id = $1', [user.user.id]);
    });
    await images.tidy(api.context);
    expect(await fileCounts()).toEqual([2, 0]);
  });

  test('a file that a crash left unfinished goes, and one being written stays', async () => {
    await uploadPicture(await api.signIn());
    const unfinished = path.join(folder(), 'unfinished');
    for (const name of ['old', 'new']) await writeFile(path.join(unfinished, name), 'part');
    await utimes(path.join(unfinished, 'old'), 0, 0);
    await images.tidy(api.context);
    expect(await readdir(unfinished)).toEqual(['new']);
  });
});

test('the API description lists the image routes', async () => {
  const { body } = await api.call('GET /openapi.json');
  expect(Object.keys(body.paths)).toContain('/api/images/{id}/{size}');
});
