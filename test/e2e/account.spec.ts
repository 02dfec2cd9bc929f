import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { mistyped } from '../support/account';
import { freshPhone } from '../support/phones';
import { aProject } from '../support/rows';
import {
  addRow,
  button,
  choice,
  expect,
  field,
  figure,
  goOffline,
  goOnline,
  lastCode,
  shown,
  signIn,
  tab,
  test,
} from './support/app';
import { addPicture, loadedPictures, pickPictures } from './support/images';

async function openFromMe(page, ...rows) {
  await tab(page, 'Me').click();
  for (const row of rows) await button(page, row).click();
}

/** Asks for a code and resolves to it. */
async function sendCode(page, phone) {
  await button(page, 'Send code').click();
  await field(page, 'Six-digit code').waitFor();
  return lastCode(page, phone);
}

async function enterCode(page, code, submit) {
  await field(page, 'Six-digit code').fill(code);
  await button(page, submit).click();
}

/** The names of every user's keys, files and secrets in this browser. */
const storedForUsers = (page) =>
  page.evaluate(async () => [
    ...Object.keys(localStorage).filter((key) => !key.startsWith('device/')),
    ...(await globalThis.ziwuSimulator.services.files.list('')).map(({ name }) => name),
  ]);

test.describe('Me', { tag: '@people' }, () => {
  test('an avatar and a nickname reach another device', async ({ page, newDevice }) => {
    const phone = await signIn(page);
    await openFromMe(page, /^Ziwu \w{4}/, 'Change avatar');
    await pickPictures(page, button(page, 'Choose from photos'));
    await expect(loadedPictures(page)).toHaveCount(1);

    await button(page, /^Nickname/).click();
    await field(page, 'Nickname').fill('  ');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('Fill this in.');
    await field(page, 'Nickname').fill('<b>罗盘</b>');
    await button(page, 'Save').click();
    await expect(button(page, 'Nickname <b>罗盘</b>')).toBeVisible();

    const tablet = await newDevice();
    await signIn(tablet, phone);
    await openFromMe(tablet);
    await expect(loadedPictures(button(tablet, /^<b>罗盘<\/b>/))).toHaveCount(1);

    await button(page, 'Change avatar').click();
    await button(page, 'Remove avatar').click();
    await expect(loadedPictures(page)).toHaveCount(0);
    await button(page, /^Back/).click();
    await button(page, /^Settings/).click();
    await button(page, 'Clear cache').click();
    await expect(figure(page, 'Cache')).toHaveText('Cache0 KB');
  });

  test('a phone change outlives a mistyped code, and signs the other device out', async ({
    page,
    newDevice,
  }) => {
    const [oldPhone, newPhone] = [await signIn(page), freshPhone()];
    const tablet = await newDevice();
    await signIn(tablet, oldPhone);

    await openFromMe(page, /^Ziwu \w{4}/, /^Phone number/);
    await enterCode(page, await sendCode(page, oldPhone), 'Continue');
    await field(page, 'Phone number').fill(newPhone.replace('+86', ''));
    const code = await sendCode(page, newPhone);
    await enterCode(page, mistyped(code), 'Change number');
    await expect(page.getByRole('alert')).toHaveText('That code is not right. Tries left: 4.');
    await enterCode(page, code, 'Change number');
    await expect(button(page, /^Phone number/)).toContainText(
      newPhone.replace(/(...)(...)(....)/, '$1 $2 $3 '),
    );

    await tablet.reload();
    await expect(field(tablet, 'Phone number')).toBeVisible();
  });

  test('settings take effect at once, and last', async ({ page }) => {
    await signIn(page);
    await openFromMe(page, /^Settings/);
    for (const name of ['Cinnabar', 'Dark', /^True/]) await choice(page, name).click();
    await page.getByRole('switch').click();
    await choice(page, '简体中文').click();
    await expect(page.locator('html')).toHaveCSS('--color-primary', '224 180 85');
    await expect(choice(page, '简体中文')).toBeChecked();

    await page.reload();
    for (const name of ['朱砂', '深色', '真北']) await expect(choice(page, name)).toBeChecked();
    await expect(page.getByRole('switch')).toBeChecked();
  });

  test('sign-out counts the unsent work, and keeps it', async ({ page }) => {
    const phone = await signIn(page);
    await goOffline(page);
    for (const name of ['East wing', 'West wing']) await addRow(page, 'project', aProject({ name }));
    await openFromMe(page, 'Sign out');
    await expect(page.getByRole('dialog')).toContainText('2 changes have not reached the server');
    await button(page.getByRole('dialog'), 'Sign out').click();
    await field(page, 'Phone number').waitFor();

    await goOnline(page);
    await signIn(page, phone);
    await tab(page, 'Projects').click();
    await expect(button(page, /^East wing/)).toBeVisible();
  });

  test('the download is one archive with the pictures', async ({ page }) => {
    const phone = await signIn(page);
    const picture = await addPicture(page);
    const downloading = page.waitForEvent('download');
    await openFromMe(page, /^My data/, 'Download');

    const download = await downloading;
    const files = unzipSync(await readFile(await download.path()));
    expect(download.suggestedFilename()).toMatch(/^Ziwu data [\d-]+\.zip$/);
    expect(JSON.parse(strFromU8(files['account.json'])).profile.phone).toBe(phone);
    expect(Object.keys(files)).toContain(`pictures/${picture.id}.jpg`);
  });

  test('removing data warns of unsent work, and empties every tab', async ({ page, context }) => {
    await signIn(page);
    await goOffline(context);
    await addRow(page, 'project', aProject());
    await addPicture(page);
    const otherTab = await context.newPage();
    await otherTab.goto('/');
    await tab(otherTab, 'Home').waitFor();

    await openFromMe(page, /^My data/, 'Remove from this device');
    await expect(page.getByRole('dialog')).toContainText('1 change has not reached the server');
    await button(page, 'Remove anyway').click();
    await expect(shown(page, 'Your data has been removed')).toBeVisible();
    await expect(field(otherTab, 'Phone number')).toBeVisible();
    expect(await storedForUsers(page)).toEqual([]);
  });

  test('deleting the account takes a code and empties each device, and the number starts afresh', async ({
    page,
    newDevice,
  }) => {
    const phone = await signIn(page);
    const tablet = await newDevice();
    await signIn(tablet, phone);
    await tablet.goto('about:blank');
    await addRow(page, 'project', aProject({ name: 'East wing' }));
    await addPicture(page);
    await openFromMe(page, /^My data/, 'Delete account');
    await expect(shown(page, 'Any membership time left is lost.')).toBeVisible();
    await enterCode(page, await sendCode(page, phone), 'Delete my account for good');
    await expect(shown(page, 'Your account has been deleted')).toBeVisible();
    await expect(shown(page, 'Please sign in again')).toHaveCount(0);
    expect(await storedForUsers(page)).toEqual([]);

    await tablet.goto('/');
    await expect(shown(tablet, /^The account was deleted/)).toBeVisible();
    expect(await storedForUsers(tablet)).toEqual([]);

    await signIn(page, phone);
    await tab(page, 'Projects').click();
    await expect(shown(page, 'No projects yet')).toBeVisible();
  });

  test("About gives the version and each work's own licence", async ({ page }) => {
    await signIn(page);
    await openFromMe(page, /^About/);
    await expect(shown(page, /^Version \d+\.\d+\.\d+$/)).toBeVisible();
    await button(page, /^Licences/).click();
    await button(page, /The dial’s typeface/).click();
    await expect(page.getByRole('dialog')).toContainText('SIL OPEN FONT LICENSE Version 1.1');
  });
});
