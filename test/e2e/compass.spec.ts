import sharp from 'sharp';
import { button, choice, expect, field, figure, shown, signIn, test } from './support/app';
import {
  dial,
  emulateOrientation,
  headline,
  openCompass,
  setSensors,
  showEveryRing,
} from './support/compass';
import { makeMember, upsell } from './support/membership';
import { addSite, createInPicker, pick, row } from './support/projects';
import { quickConnect, SITE } from './support/rtk';

const inSydney = { project: { origin: { lat: -33.87, lon: 151.21, h: 0 } } };
const sheet = (page) => page.getByRole('dialog');
const turnOf = (page) =>
  dial(page).evaluate(({ style }) => Math.round(-parseFloat(style.transform.slice(7))));

const savedSite = (page) =>
  page.evaluate(() => {
    const { state, session } = globalThis.ziwuSimulator.services;
    const { rows } = state.get(session.accountAtom).store;
    const [building] = rows.list('building', rows.list('project')[0].id);
    return { building, readings: rows.list('reading', building.id) };
  });

test.beforeEach(({ page }) => signIn(page));

test('acceptance 2: heading 0.0° shows mountain Zi, sitting 180.0° and no leaning', async ({ page }) => {
  await openCompass(page, { headingDeg: 0 });
  await expect(headline(page)).toHaveText('Heading0.0°magnetic');
  await expect(figure(page, 'Facing')).toContainText('子 Zi');
  await expect(figure(page, 'Sitting')).toContainText('午 Wu180.0°');
  await expect(shown(page, 'Not leaning')).toBeVisible();
});

test('acceptance 3: heading 12.6° shows the leaning flag and division 5', async ({ page }) => {
  await openCompass(page, { headingDeg: 12.6 });
  await expect(headline(page)).toHaveText('Heading12.6°magnetic');
  await expect(shown(page, 'Leaning toward Zi · slight, 2.4°')).toBeVisible();
  await expect(figure(page, 'Division')).toHaveText('Division5 丙子indicative');
  await expect(shown(page, '丁山癸向 兼午子')).toBeVisible();

  await setSensors(page, { headingDeg: 22 });
  await expect(shown(page, 'Leaning toward Chou · strong, 7.0°')).toBeVisible();
  await expect(shown(page, 'Major void line')).toBeVisible();
});

test('acceptance 4: declination −7.0° and magnetic 100.0° read 93.0° true', async ({ page }) => {
  await openCompass(page, { headingDeg: 100 });
  await choice(page, 'True').click();
  await expect(figure(page, 'Declination in use')).toContainText('Not known yet');
  await field(page, 'Declination').fill('-7.0');
  await field(page, 'Magnetic heading').fill('100.0');
  await expect(field(page, 'True heading')).toHaveValue('93.0');
  await field(page, 'True heading').fill('355');
  await expect(field(page, 'Magnetic heading')).toHaveValue('2.0');

  await button(page, 'Back').click();
  await expect(headline(page)).toHaveText('Heading93.0°true');
});

test('the declination comes from the model at a chosen place, and a doubtful entry is questioned', async ({
  page,
}) => {
  const inUse = figure(page, 'Declination in use');
  await addSite(page, inSydney);
  await openCompass(page);
  await button(page, 'Declination').click();
  await button(page, 'Project').click();
  await pick(page, 'North courtyard');
  await expect(inUse).toContainText(/World Magnetic Model1[23]\.\d°.*east/);

  await button(page, 'Coordinates').click();
  await field(page, 'Latitude').fill('39°54′N');
  await field(page, 'Longitude').fill('116,4');
  await button(sheet(page), 'Save').click();
  await expect(figure(page, 'Place')).toContainText('39.9000°N 116.4000°E');

  await field(page, 'Declination').fill('7');
  await expect(shown(page, 'Is the sign right?')).toBeVisible();
  await field(page, 'Declination').fill('7°W');
  await field(page, 'Declination').blur();
  await field(page, 'Declination').clear();
  await field(page, 'Declination').pressSequentially('200');
  await expect(page.getByRole('alert')).toContainText('180');
  await expect(inUse).toContainText('Typed by you−7.0°');
  await button(page, /^Use the model’s/).click();
  await expect(inUse).toContainText(/World Magnetic Model−7\.\d°/);

  await page.context().setGeolocation({ latitude: 25.03, longitude: 121.56 });
  await page.context().grantPermissions(['geolocation']);
  await button(page, 'This phone').click();
  await expect(figure(page, 'Place')).toContainText('25.0300°N 121.5600°E');
});

test('a locked reading is saved to a new building as its facing, and can be corrected', async ({ page }) => {
  await quickConnect(page, { speed: 1 });
  await openCompass(page, { headingDeg: 3, nearSteel: true });
  await expect(shown(page, 'Steel or wiring is near')).toBeVisible();
  await button(page, 'Lock').click();
  await expect(shown(page, 'Locked · spread 0.0°')).toBeVisible();
  await setSensors(page, { headingDeg: 77 });
  await choice(page, 'Looking at the front').click();
  await expect(figure(page, 'Facing')).toContainText('午 Wu183.0°');
  await button(page, 'Save').click();
  await createInPicker(page, { building: 'Main hall' });
  await button(sheet(page), 'Save').click();
  await expect(shown(page, 'Reading saved to Main hall')).toBeVisible();

  const { building, readings } = await savedSite(page);
  const { declinationDeg } = building.facing;
  expect(building.facing).toMatchObject({
    degrees: expect.closeTo(183),
    north: 'magnetic',
    source: 'compass',
  });
  expect(declinationDeg).toBeLessThan(0);
  expect(readings).toMatchObject([
    {
      facing: {
        headingDeg: expect.closeTo(3),
        trueDeg: expect.closeTo(183 + declinationDeg),
        division120: 62,
      },
      warnings: ['interference'],
      place: { lat: expect.closeTo(SITE.lat), lon: expect.closeTo(SITE.lon) },
    },
  ]);

  await page.goto(`/buildings/${building.id}`);
  await row(page, /183\.0° magnetic.*Phone compass/).click();
  await button(page, 'Edit').click();
  await choice(sheet(page), 'True').click();
  await expect(field(sheet(page), 'Facing')).toHaveValue(
    String(Math.round((183 + declinationDeg) * 10) / 10),
  );
  await choice(sheet(page), 'Magnetic').click();
  await field(sheet(page), 'Facing').fill('177');
  await field(sheet(page), 'Note').fill('Read again with a luopan');
  await button(sheet(page), 'Save').click();
  await expect(headline(page)).toHaveText('Facing177.0°magnetic');
  await expect(figure(page, 'Source')).toContainText('Typed');
  await button(page, 'Make it the building’s facing').click();
  await button(page, 'Replace').click();
  await expect(shown(page, 'This is the building’s facing.')).toBeVisible();
});

test('a poor sensor asks for a figure 8, a silent one gives no reading, and a bearing can be typed', async ({
  page,
}) => {
  await openCompass(page, { accuracy: { degrees: 16 } });
  await expect(shown(page, 'Move the phone in a figure 8')).toBeVisible();
  await setSensors(page, { source: 'silent' });
  await expect(headline(page)).toHaveText('Heading--.-°');
  await expect(button(page, 'Save')).toBeDisabled();

  await button(page, 'Type one instead').click();
  await choice(page, 'Mountain').click();
  await choice(page, '午 Wu').click();
  await choice(page, '庚午').click();
  await button(page, 'Show').click();
  await expect(headline(page)).toHaveText('Facing183.0°magnetic');
  await expect(shown(page, '坐庚子 向庚午')).toBeVisible();
});

test('the fine rings are for members, and the table reads every ring', async ({ page }) => {
  await openCompass(page);
  await button(page, 'Rings').click();
  await expect(page.getByRole('row')).toHaveCount(4);
  await page.getByRole('switch', { name: '72 dragons' }).click();
  await expect(upsell(page)).toBeVisible();

  await makeMember(page, 'vip');
  await page.goto('/compass');
  await showEveryRing(page);
  await expect(page.getByRole('row', { name: '64 hexagrams' })).toContainText('屯鼎');
  await expect(dial(page)).toContainText('噬嗑');
});

test('the browser’s own orientation events turn the dial the short way through north', async ({ page }) => {
  const headTo = await emulateOrientation(page);
  await openCompass(page, { source: 'device' });

  await headTo(350);
  await expect(headline(page)).toContainText('350.0°');
  await expect.poll(() => turnOf(page)).toBe(-10);
  await headTo(20);
  await expect(headline(page)).toContainText('20.0°');
  await expect.poll(() => turnOf(page)).toBe(20);
});

test('the camera explains a refusal, and then saves a photo with the reading burned in', async ({ page }) => {
  await addSite(page, inSydney);
  await openCompass(page, { headingDeg: 3, pitchDeg: 90 });
  await button(page, 'Camera').click();
  await expect(shown(page, 'Ziwu may not use the camera')).toBeVisible();
  await button(page, 'Open settings').click();
  await page.context().grantPermissions(['camera']);
  await button(sheet(page), 'Retry').click();

  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await expect(button(page, 'Take photo')).toBeDisabled();
  await choice(page, 'Looking at the front').click();
  await button(page, 'Take photo').click();
  await expect(shown(page, 'Photo saved to Main hall')).toBeVisible();

  const [reading] = (await savedSite(page)).readings;
  expect(reading).toMatchObject({
    source: 'camera',
    facing: { degrees: expect.closeTo(183), stance: 'lookingAt', declinationDeg: expect.closeTo(13, 0) },
  });
  const bytes = await page.evaluate(async (image) => {
    const { state, session } = globalThis.ziwuSimulator.services;
    return (await state.get(session.accountAtom).images.read(image)).bytes;
  }, reading.image);
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 640, height: 480 });

  async function shareOf(isWanted, [left, top, width, height]) {
    const pixels = await sharp(bytes).extract({ left, top, width, height }).raw().toBuffer();
    const wanted = Array.from({ length: width * height }, (_, at) =>
      pixels.subarray(at * 3, at * 3 + 3),
    ).filter(isWanted);
    return wanted.length / (width * height);
  }
  const cameraGreen = ([red, green]) => red < 60 && green > 110;
  const gold = ([red, green, blue]) => red > 190 && green > 160 && blue < 170;
  const ivory = (pixel) => pixel.every((channel) => channel > 190);
  expect(await shareOf(cameraGreen, [0, 100, 100, 200])).toBeGreaterThan(0.95);
  // Seen from outside, the facing's lit cell is at the bottom of the ring and not at the top.
  expect(await shareOf(gold, [318, 282, 16, 16])).toBeGreaterThan(0.3);
  expect(await shareOf(gold, [306, 58, 16, 16])).toBeLessThan(0.1);
  expect(await shareOf(ivory, [120, 400, 400, 75])).toBeGreaterThan(0.05);
});

test('a reading with no position takes the declination of its building, not of the last known place', async ({
  page,
}) => {
  await addSite(page, inSydney);
  await openCompass(page, { headingDeg: 100 });
  await button(page, 'Declination').click();
  await button(page, 'Coordinates').click();
  await field(page, 'Latitude').fill('39.9');
  await field(page, 'Longitude').fill('116.4');
  await button(sheet(page), 'Save').click();
  await button(page, 'Back').click();
  await button(page, 'Save').click();
  await button(sheet(page), 'Save').click();
  await expect(shown(page, 'Reading saved to Main hall')).toBeVisible();

  const [{ facing }] = (await savedSite(page)).readings;
  expect(facing).toMatchObject({ magneticDeg: expect.closeTo(100), trueDeg: expect.closeTo(113, 0) });
});
