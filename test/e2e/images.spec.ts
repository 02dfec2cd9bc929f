import sharp from 'sharp';
import { expect, goOffline, goOnline, signIn, tab, test } from './support/app';
import { addPicture } from './support/images';

async function nextUpload(page) {
  const reply = await page.waitForResponse((response) => response.url().includes('checksum='));
  expect(reply.status()).toBe(200);
  return sharp(reply.request().postDataBuffer());
}

test('a sideways photo taken offline leaves after a reload: upright, capped and with no location', async ({
  page,
}) => {
  await signIn(page);
  await goOffline(page);
  await addPicture(page, { width: 4000, height: 3000, orientation: 6, gps: true });
  await page.reload();
  await tab(page, 'Home').waitFor();

  const [sent] = await Promise.all([nextUpload(page), goOnline(page)]);
  const { format, width, height, exif } = await sent.metadata();
  expect([format, width, height, exif]).toEqual(['jpeg', 1920, 2560, undefined]);
});

test('a transparent plan is drawn on white, and keeps more pixels than a photo', async ({ page }) => {
  await signIn(page);
  const plan = { use: 'plan', format: 'png', colour: '#00000000', width: 5000, height: 500 };
  const [sent, image] = await Promise.all([nextUpload(page), addPicture(page, plan)]);
  expect(image).toMatchObject({ width: 4096, height: 410 });
  expect((await sent.stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});
