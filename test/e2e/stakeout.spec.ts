import { typedObservation } from '@/src/domain/compass/reading';
import { addRow, button, choice, expect, field, figure, shown, signIn, test } from './support/app';
import { makeMember, upsell } from './support/membership';
import { chip, moveTo, quickConnect, setReceiver, SITE } from './support/rtk';
import { addSurveyedSite, setAxisHere, tableRows } from './support/survey';

test.beforeEach(({ page }) => signIn(page));

test('acceptance 8: the axis survives a trip to RTK Connect, and a restart', async ({ page }) => {
  await quickConnect(page);
  await button(page, 'Stake-out').click();
  await setAxisHere(page, 175);
  const axis = shown(page, 'Axis 175.0° true through A1');
  await expect(axis).toBeVisible();

  await chip(page).click();
  await expect(page.getByRole('heading', { name: 'RTK Connect' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(axis).toBeVisible();
  await page.reload();
  await expect(axis).toBeVisible();
});

test("a stake goes in on the building's axis, and is checked later", async ({ page }) => {
  const facing = {
    degrees: 185,
    north: 'magnetic',
    declinationDeg: -5,
    source: 'typed',
    uncertaintyDeg: null,
  };
  await addSurveyedSite(page, { origin: SITE, building: { facing } });
  await quickConnect(page);
  await button(page, 'Stake-out').click();
  await button(page, 'Set the axis').click();
  await button(page, /^Through/).click();
  await button(page, /^P2/).click();
  await button(page, /Use the building’s/).click();
  await expect(shown(page, '185.0° magnetic = 180.0° true')).toBeVisible();
  await button(page, 'Set').click();

  await moveTo(page, { e: 10, n: -8.42, u: 0 });
  await setReceiver(page, { fix: 'float' });
  await expect(figure(page, 'Along the axis')).toContainText(/≈ \d.\d mNot fixed/);
  await expect(shown(page, 'On the axis')).toHaveCount(0);

  await setReceiver(page, { fix: 'fixed' });
  await moveTo(page, { e: 9.876, n: -8.42, u: 0 });
  await expect(shown(page, 'Move left 12.4 cm')).toBeVisible();
  await expect(figure(page, 'Offset')).toContainText('12.4 cm right');
  await expect(figure(page, 'Along the axis')).toContainText('842.0 cm');

  await moveTo(page, { e: 10.01, n: -8.42, u: 0 });
  await expect(shown(page, 'On the axis')).toBeVisible();
  await button(page, 'Capture stake').click();
  await expect(tableRows(page, 'Stakes')).toHaveCount(1);
  await button(page, 'Save').click();
  await button(page, /Saved as Stake-out 1/).click();
  await expect(tableRows(page, 'Stakes').getByRole('cell')).toHaveText(['S1', '1.0 cm left', '842.0 cm']);

  await button(page, 'Walk to a point').click();
  await button(page.getByRole('dialog'), /^S1/).click();
  await moveTo(page, { e: 10.04, n: -8.38, u: 0 });
  await expect(shown(page, 'Move right 3.0 cm')).toBeVisible();
  await expect(shown(page, 'Move forward 4.0 cm')).toBeVisible();
  await button(page, 'Capture check').click();
  await expect(shown(page, '5.0 cm from the original')).toBeVisible();
  await expect(tableRows(page, 'Checks').getByRole('cell')).toHaveText([
    /^C1/,
    'S1',
    '5.0',
    '3.0',
    '4.0',
    '0.0',
  ]);
});

test('an axis questions a declination that does not fit its site, and a new facing takes the right one', async ({
  page,
}) => {
  const facing = {
    degrees: 185,
    north: 'magnetic',
    declinationDeg: 5,
    source: 'typed',
    uncertaintyDeg: null,
  };
  await addSurveyedSite(page, { building: { facing } });
  await button(page, 'Stake-out').click();
  await button(page, 'Set the axis').click();
  const corrections = [() => button(page, /^Use −/).click(), () => field(page, 'Facing').fill('185.0')];
  for (const correct of corrections) {
    await button(page, /Use the building’s/).click();
    await expect(shown(page, 'This uses a declination of 5.0°')).toBeVisible();
    await correct();
    await expect(shown(page, /185.0° magnetic = 180.\d° true/)).toBeVisible();
  }
});

test('a member finds a facing from two points and saves it to the building', async ({ page }) => {
  const { buildingId, recordId } = await addSurveyedSite(page);
  const reading = typedObservation(
    { degrees: 187.5, north: 'magnetic', declinationDeg: -5 },
    new Date().toISOString(),
  );
  await addRow(page, 'reading', { buildingId, ...reading });
  await page.goto(`/buildings/${buildingId}/facing`);
  await expect(upsell(page)).toBeVisible();

  await makeMember(page, 'vip');
  await page.goto(`/records/${recordId}`);
  await button(page, 'Facing from two points').click();
  await choice(page, 'Right of P1 to P2').click();
  await expect(figure(page, 'True facing')).toContainText('180.0°Uncertainty ±0.08°');
  await expect(figure(page, 'Mountain, magnetic')).toContainText('午 Wu');
  await expect(tableRows(page, 'Compass readings')).toContainText('+2.5°');
  await button(page, 'Save as the building’s facing').click();
  await expect(shown(page, 'Main hall now faces 180.0° true')).toBeVisible();
});
