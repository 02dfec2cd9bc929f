import { readFileSync } from 'node:fs';
import { epochsIn, outputAt } from '../support/rtk';
import { button, choice, expect, field, figure, shown, signIn, test } from './support/app';
import { addSite } from './support/projects';
import {
  chip,
  connectCaster,
  connectReceiver,
  expectStatus,
  quickConnect,
  setCaster,
  setReceiver,
} from './support/rtk';
import { capturePoints, openMeasure, tableRows } from './support/survey';

const sheet = (page) => page.getByRole('dialog');

async function startMeasuring(page) {
  await signIn(page);
  await addSite(page);
  await openMeasure(page);
}

test('a newcomer is led from Measure through the notice and the pole height to an area', async ({ page }) => {
  await startMeasuring(page);
  await setReceiver(page, { speed: 10 });
  await button(page, /^Connect a receiver/).click();
  await button(page, 'I understand').click();
  await button(page, /^Simulated receiver/).click();
  await expect(figure(page, 'Fix type')).toContainText('RTK fixed');
  await expect(figure(page, 'Accuracy')).toContainText('±0.9 cm');
  await button(page, 'Back').click();

  await choice(page, 'Area').click();
  await button(page, 'Capture').click();
  await sheet(page).getByRole('textbox').fill('1,4');
  await button(sheet(page), 'Save').click();
  await expect(shown(page, /1\.400 m/)).toBeVisible();
  for (const count of [2, 3]) {
    await button(page, 'Walk to the next corner').click();
    await button(page, 'Capture').click();
    await expect(tableRows(page, 'Points')).toHaveCount(count);
  }
  await expect(shown(page, '50.0 m²')).toBeVisible();
});

test('a pasted address fills the caster form, a wrong password is named, and corrections flow', async ({
  page,
}) => {
  await signIn(page);
  await quickConnect(page, { speed: 2 });
  await chip(page).click();
  await button(page, 'I understand').click();
  await button(page, 'Add an NTRIP caster').click();
  await field(page, 'Host').fill('ntrip://ziwu:wrong@caster.test:8003');
  await expect(field(page, 'Port')).toHaveValue('8003');
  await button(page, 'Choose from the caster’s list').click();
  await expect(button(page, /RTCM 3/)).toHaveText([/^NETWORK/, /^COUNTY/, /^COAST/]);
  await button(page, /^COUNTY/).click();
  await button(page, 'Save').click();
  await expect(shown(page, /refused the username or password/).first()).toBeVisible();

  await button(page, 'Edit COUNTY').click();
  await page.getByLabel('Password').fill('meridian');
  await button(page, 'Save').click();
  await expect(figure(page, 'Distance to the base')).toContainText('8.4 km');
  await expect(figure(page, 'Corrections forwarded')).toContainText(/[1-9]\.\d kB/);
  await expectStatus(page, 'Fixed');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('meridian');
});

test('30 s without corrections gives Float and disables Capture until they return', async ({ page }) => {
  await page.clock.install();
  await startMeasuring(page);
  await quickConnect(page, { speed: 1 });
  await connectCaster(page);
  await expect(button(page, 'Capture')).toBeEnabled();

  await setCaster(page, 'silent');
  await page.clock.runFor(31_000);
  await expectStatus(page, 'Float');
  await expect(button(page, 'Capture')).toBeDisabled();
  await expect(button(page, /^Corrections are stale/)).toBeVisible();

  await setCaster(page, 'streaming');
  await page.clock.runFor(12_000);
  await expect(button(page, 'Capture')).toBeEnabled();
});

test('a dropped link counts down, comes back unaided and keeps the points taken', async ({ page }) => {
  await startMeasuring(page);
  await connectReceiver(page);
  await capturePoints(page, [[0, 0]]);

  await chip(page).click();
  await setReceiver(page, { inRange: false });
  await expect(shown(page, /Reconnecting in \d+ s/)).toBeVisible();
  await button(page, 'Back').click();
  await expectStatus(page, 'Connecting');
  await expect(button(page, 'Capture')).toBeDisabled();

  await setReceiver(page, { inRange: true });
  await capturePoints(page, [[10, 0]]);
  await expect(tableRows(page, 'Points')).toHaveCount(2);
});

test('a log is replayed and shared, and the receiver is reconnected, renamed and forgotten', async ({
  page,
}) => {
  await signIn(page);
  const log = Array.from({ length: 50 }, (_, at) => outputAt(at / 10, { fix: 'dgps' })).join('');
  await button(page, 'Simulator').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Replay a log file').click(),
  ]);
  await chooser.setFiles({ name: 'rover.nmea', mimeType: 'text/plain', buffer: Buffer.from(log) });
  await button(page, 'Stop the replay').waitFor();
  await button(page, 'Close').click();
  await chip(page).click();
  await button(page, 'I understand').click();
  await expect(shown(page, /has no RTK corrections/)).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Share log').click()]);
  expect(epochsIn(readFileSync(await download.path()))[0]).toMatchObject({ timeMs: 0, quality: 2 });

  await page.reload();
  await expectStatus(page, 'Fixed');
  await button(page, 'Edit Simulated receiver').click();
  await field(page, 'Name').fill('Tall pole');
  await button(page, 'Save').click();
  await button(page, 'Edit Tall pole').click();
  await button(page, 'Forget this receiver').click();
  await button(page, 'Forget').click();
  await expectStatus(page, 'Disconnected');
  await expect(shown(page, 'Tall pole')).toHaveCount(0);
});
