import gcoord from 'gcoord';
import { typedObservation } from '@/src/domain/compass/reading';
import { aBuilding } from '../support/rows';
import { aRecord, somePoints } from '../support/survey';
import { addRow, button, choice, expect, figure, shown, signIn, test } from './support/app';
import { middleOf, plan, serveTiles } from './support/map';
import { addSite, row } from './support/projects';
import { moveTo, quickConnect, SITE } from './support/rtk';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const scaleBar = (page) => page.getByRole('img', { name: /^Scale bar/ });

async function signInWithYard(page, building = {}) {
  await signIn(page);
  const ids = await addSite(page, { project: { origin: SITE }, building });
  await addRow(page, 'record', aRecord({ buildingId: ids.buildingId, name: 'Yard' }, SITE));
  return ids;
}

function tileAt([lon, lat]) {
  const y = (1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2;
  return [18, Math.floor(((lon + 180) / 360) * 2 ** 18), Math.floor(y * 2 ** 18)];
}

test('tapping a polygon opens its record, also after a drag @deliver', async ({ page }) => {
  const { buildingId } = await signInWithYard(page);
  await button(page, 'Map').click();
  await expect(plan(page).getByText('10.00 m')).toHaveCount(4);
  const { x, y } = await middleOf(plan(page));
  await page.mouse.click(x, y);
  await expect(heading(page, 'Yard')).toBeVisible();
  await expect(figure(page, /area/i)).toContainText('100.0 m²');
  await button(page, 'Back').click();

  const before = await middleOf(plan(page).getByText('Main hall'));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + 240, { steps: 40 });
  await expect
    .poll(async () => (await middleOf(plan(page).getByText('Main hall'))).y - before.y)
    .toBeGreaterThan(220);
  await page.mouse.up();

  for (const name of ['Well', 'Old well']) {
    await addRow(
      page,
      'record',
      aRecord({ buildingId, name, type: 'point', points: somePoints([[5, 5]], SITE) }, SITE),
    );
  }
  await button(page, 'Fit to the site').click();
  await expect
    .poll(async () => (await middleOf(plan(page).getByText('Main hall'))).y)
    .toBeCloseTo(before.y, 0);
  await page.mouse.click(x, y);
  await row(page.getByRole('dialog'), 'Old well').click();
  await expect(heading(page, 'Old well')).toBeVisible();
});

test('the plan follows the receiver, zooms to a centimetre, and pins a building with only a reading @deliver', async ({
  page,
}) => {
  const { projectId } = await signInWithYard(page);
  const buildingId = await addRow(page, 'building', aBuilding({ projectId, name: 'Shrine' }));
  const facing = { degrees: 100, north: 'magnetic', declinationDeg: -7 };
  await addRow(page, 'reading', { buildingId, ...typedObservation(facing, new Date().toISOString()) });
  await quickConnect(page, { speed: 3 });
  await moveTo(page, { e: 5, n: 5 });
  await button(page, 'Map').click();

  const { x, y } = await middleOf(plan(page));
  await expect
    .poll(() => middleOf(page.getByRole('img', { name: 'Your position' })))
    .toEqual({ x: expect.closeTo(x, -1), y: expect.closeTo(y, -1) });

  await expect(shown(page, 'Shrine has no position yet.')).toBeVisible();
  await button(page, 'Place pin').click();
  await plan(page).click({ position: { x: 100, y: 100 } });
  await choice(page, 'Shrine').click();
  await expect(plan(page).getByText('93.0° true')).toBeVisible();
  await expect(plan(page).getByText('Main hall')).toHaveCount(0);

  await page.mouse.move(x, y);
  await page.mouse.wheel(0, -4000);
  await expect(scaleBar(page)).toHaveAccessibleName('Scale bar: 1 cm');
});

for (const [datum, system] of [
  ['wgs84', gcoord.WGS84],
  ['gcj02', gcoord.GCJ02],
]) {
  test(`Leaflet draws the site over ${datum} tiles, and the plan stands in while they fail @deliver`, async ({
    page,
  }) => {
    const tiles = await serveTiles(page, datum);
    await signInWithYard(page, { name: '<b>Hall</b>' });
    tiles.down = true;
    await button(page, 'Map').click();
    await expect(page.getByRole('alert')).toContainText('The base map did not load');
    await expect(plan(page).getByText('10.00 m')).toHaveCount(4);

    tiles.down = false;
    await button(page, 'Retry').click();
    const map = figure(page, 'Street map');
    await expect(map.locator('.leaflet-tile-loaded').first()).toBeVisible();
    await expect(map.getByText('<b>Hall</b>')).toBeVisible();
    await expect(shown(page, '© Test <tiles>')).toBeVisible();
    expect(tiles.asked).toContainEqual(tileAt(gcoord.transform([SITE.lon, SITE.lat], gcoord.WGS84, system)));

    const outline = await map
      .locator('.leaflet-overlay-pane path')
      .first()
      .evaluate((path) => path.getBBox().width);
    await expect(scaleBar(page)).toHaveAccessibleName('Scale bar: 5 m');
    expect(outline / (await scaleBar(page).boundingBox()).width).toBeCloseTo(2, 1);
    await map.click();
    await expect(heading(page, 'Yard')).toBeVisible();

    await button(page, 'Back').click();
    await button(page, 'Map type').click();
    await row(page, 'Site plan').click();
    await page.reload();
    await expect(plan(page).getByText('10.00 m')).toHaveCount(4);
  });
}
