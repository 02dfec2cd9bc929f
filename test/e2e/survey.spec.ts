import { somePoints, SQUARE } from '../support/survey';
import { button, choice, expect, field, figure, shown, signIn, test } from './support/app';
import { addSite, createInPicker, pick } from './support/projects';
import { connectCaster, moveTo, quickConnect, setReceiver, SITE } from './support/rtk';
import { addSurveyedSite, capturePoints, openMeasure, tableRows } from './support/survey';

const sheet = (page) => page.getByRole('dialog');

test.beforeEach(({ page }) => signIn(page));

async function startMeasuring(page) {
  await quickConnect(page);
  await openMeasure(page);
}

test('acceptance 5: a float solution fails the capture and adds no point', async ({ page }) => {
  await startMeasuring(page);
  await setReceiver(page, { fix: 'float' });
  await button(page, 'Capture').click();
  await expect(shown(page, /float solution/i)).toBeVisible();
  await expect(tableRows(page, 'Points')).toHaveCount(0);
});

test('acceptance 6: a 10 m square shows 100.0 m², and a newcomer saves it on the spot', async ({ page }) => {
  await startMeasuring(page);
  await capturePoints(page, SQUARE);
  await expect(figure(page, 'Horizontal area')).toContainText('100.0 m²');
  await expect(figure(page, 'Perimeter')).toContainText('40.00 m');

  await button(page, 'Save').click();
  await createInPicker(page);
  await button(page, /Saved as Area 1/).click();
  await expect(page.getByRole('heading', { name: 'Area 1' })).toBeVisible();
  await expect(figure(page, 'Horizontal area')).toContainText('100.0 m²');
});

test('acceptance 7: 1 m up over 10 m is a slope of 5.7°, measured from the first point kept', async ({
  page,
}) => {
  await startMeasuring(page);
  await choice(page, 'Line').click();
  await capturePoints(page, [[-4, -4]]);
  await button(page, 'Undo').click();
  await capturePoints(page, [
    [0, 0, 0],
    [10, 0, 1],
  ]);
  await expect(figure(page, 'Slope 1→2')).toContainText('5.7°');
  await expect(figure(page, 'Height difference 1→2')).toContainText('1.00 m');
  await expect(tableRows(page, 'Points').last().getByRole('cell')).toHaveText([
    'P2',
    '10.000',
    '0.000',
    '1.000',
  ]);
});

test('acceptance 9: Measure opens empty after a save', async ({ page }) => {
  await addSite(page);
  await startMeasuring(page);
  await capturePoints(page, [[0, 0]]);
  await button(page, 'Save').click();
  await expect(button(page, /Saved as/)).toBeVisible();

  await button(page, 'Back').click();
  await openMeasure(page);
  await expect(shown(page, /first point and tap Capture/)).toBeVisible();
  await expect(tableRows(page, 'Points')).toHaveCount(0);
  await expect(button(page, 'Restore')).toHaveCount(0);
});

test('unsaved points are offered after a restart, and take a taped corner', async ({ page }) => {
  await startMeasuring(page);
  await capturePoints(page, SQUARE.slice(0, 2));
  await page.reload();
  await expect(shown(page, '2 unsaved points')).toBeVisible();
  await expect(tableRows(page, 'Points')).toHaveCount(0);
  await button(page, 'Restore').click();

  await button(page, 'Corner without a fix').click();
  await field(page, 'From P1').fill('6');
  await field(page, 'From P2').fill('3');
  await expect(shown(page, /cannot meet/)).toBeVisible();
  await field(page, 'From P2').fill('8,0');
  await choice(page, 'Left of P1 to P2').click();
  await button(page, 'Add').click();
  await expect(tableRows(page, 'Points').last().getByRole('cell')).toHaveText([
    /P3.*Constructed/,
    '3.600',
    '4.800',
    '0.000',
  ]);
  await expect(figure(page, 'Horizontal area')).toContainText('24.0 m²');
});

test('after another tab has saved its draft, Measure goes on in a new one', async ({ page }) => {
  const { buildingId } = await addSite(page);
  const otherTab = await page.context().newPage();
  await otherTab.goto('/measure');
  await page.bringToFront();
  await startMeasuring(page);
  await capturePoints(page, SQUARE.slice(0, 2));
  await expect(shown(otherTab, '2 unsaved points')).toBeVisible();
  await button(otherTab, 'Restore').click();
  await button(otherTab, 'Save').click();

  await expect(tableRows(page, 'Points')).toHaveCount(0);
  await capturePoints(page, [[3, 4]]);
  await button(page, 'Save').click();
  await otherTab.goto(`/buildings/${buildingId}`);
  await expect(button(otherTab, /Area 1.*2 points/)).toBeVisible();
  await expect(button(otherTab, /Area 2.*1 point/)).toBeVisible();
});

test('Measure warns of another correction source, and asks about a point far from the origin', async ({
  page,
}) => {
  await addSurveyedSite(page, { origin: SITE });
  await quickConnect(page);
  await connectCaster(page, { frame: 'ITRF2008' });
  await openMeasure(page);
  await expect(shown(page, /Earlier points: the receiver’s own link. Now: ITRF2008/)).toBeVisible();

  await moveTo(page, { e: 12_000, n: 0, u: 0 });
  await button(page, 'Capture').click();
  await expect(shown(page, /12.0 km from the origin of North courtyard/)).toBeVisible();
  await button(page, 'Use this project').click();
  await expect(tableRows(page, 'Points')).toHaveCount(1);
});

test('the results follow each edit of a record', async ({ page }) => {
  const [a, b, c, d] = somePoints(SQUARE);
  const { recordId } = await addSurveyedSite(page, { record: { points: [a, b, d, c] } });
  await addSite(page, { project: { name: 'Hillside' }, building: { name: 'East wing' } });
  await page.goto(`/records/${recordId}`);
  await expect(shown(page, 'The outline crosses itself')).toBeVisible();

  await button(tableRows(page, 'Points'), 'P4').click();
  await button(page, 'Move later').click();
  await button(sheet(page), 'Save').click();
  await expect(figure(page, 'Horizontal area')).toContainText('100.0 m²');

  await button(tableRows(page, 'Quality'), 'P2').click();
  await expect(figure(sheet(page), 'Accuracy')).toContainText('±1.0 cm');
  await field(page, 'Name').fill('Gate 2');
  await field(page, 'Pole height').fill('1,5');
  await button(sheet(page), 'Save').click();
  await expect(figure(page, 'Height difference 1→2')).toContainText('0.30 m');

  await button(tableRows(page, 'Points'), 'Gate 2').click();
  await button(page, 'Remove point').click();
  await button(page, 'Remove').click();
  await expect(figure(page, 'Horizontal area')).toContainText('50.0 m²');

  await button(page, 'Rename').click();
  await field(page, 'Name').fill('Terrace');
  await button(sheet(page), 'Save').click();
  await button(page, 'Move to another building').click();
  await pick(page, 'East wing');
  await expect(shown(page, /Hillside › East wing/)).toBeVisible();

  await button(page, 'Delete record').click();
  await expect(shown(page, /Delete.*Terrace/)).toBeVisible();
  await button(page, 'Delete').click();
  await expect(page).not.toHaveURL(/records/);
  await page.goto(`/records/${recordId}`);
  await expect(shown(page, 'Nothing here')).toBeVisible();
});
