import AxeBuilder from '@axe-core/playwright';
import { aChart, aChosenDate, magnetic } from '../support/study';
import {
  addRow,
  button,
  choice,
  expect,
  field,
  figure,
  goOffline,
  shown,
  signIn,
  tab,
  test,
} from './support/app';
import { setSensors } from './support/compass';
import { expireMembership, makeMember, upsell } from './support/membership';
import { addSite, createInPicker, pick, row } from './support/projects';

const sheet = (page) => page.getByRole('dialog');
const dateField = (scope, label) => scope.getByLabel(label, { exact: true }).and(scope.locator('input'));
const palaces = (page) => page.getByRole('img', { name: /mountain star/ });
const typedFacing = (degrees) => ({ ...magnetic(degrees), source: 'typed', uncertaintyDeg: null });

async function save(page, title) {
  await field(sheet(page), 'Title').fill(title);
  await button(sheet(page), 'Save').click();
  await sheet(page).waitFor({ state: 'detached' });
}

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
}

test.describe('study', { tag: '@study' }, () => {
  test('acceptance 11: a free user who opens a members-only school gets the upsell sheet', async ({
    page,
  }) => {
    await signIn(page);
    await button(page, 'Reference').click();
    await field(page, 'Facing').fill('180');
    await choice(page, 'Xuan Kong').click();
    await button(upsell(page), 'Close').click();
    await expect(choice(page, 'San He')).toBeChecked();

    await page.goto('/reference/naJia');
    await button(upsell(page), 'Close').click();
    await expect(field(page, 'Facing')).toBeHidden();
    await expect(button(page, 'Save to project')).toBeDisabled();
    await makeMember(page, 'vip');
    await field(page, 'Facing').fill('150');
    await expect(row(page, /^Sitting 亥 Hai 天皇/)).toContainText('紫微垣');
  });

  test('the free schools follow a typed or live facing, explain themselves and offer the neighbour', async ({
    page,
  }) => {
    await signIn(page);
    await button(page, 'Reference').click();
    await field(page, 'Facing').fill('１８３');
    await expect(row(page, /^Frame, by the facing/)).toContainText('火局');
    await field(page, 'Water exit').fill('120');
    await expect(row(page, /^Frame, by the water exit/)).toContainText('水局');
    await button(page, 'Show the working').first().click();
    await expect(page.getByRole('listitem').first()).toContainText('183.0° lies in 午 Wu, 172.5°–187.5°');
    await expectAccessible(page);
    await row(page, /^八煞 Ba Sha 辰/).click();
    await expect(sheet(page)).toContainText('The eight killings');
    await button(sheet(page), 'Close').click();

    await choice(page, 'Ba Zhai').click();
    await setSensors(page, { headingDeg: 154 });
    await row(page, /^子山午向/).click();
    await button(page, 'Compass').click();
    await expect(sheet(page)).toContainText('亥山巳向');
    await button(sheet(page), 'Use this facing').click();
    await expect(row(page, /^宅卦/)).toContainText('乾 Qian');
    await button(page, 'Show 157.5°').click();
    await expect(row(page, /^宅卦/)).toContainText('坎 Kan');
    await button(page, /^Back to/).click();

    await dateField(page, 'Birth date').fill('2000-02-04');
    await choice(page, 'Male').click();
    await expect(shown(page, /Li Chun falls at 2000-02-04 20:40/)).toBeVisible();
    await expect(row(page, /^命卦/)).toBeHidden();
    await dateField(page, 'Time').fill('21:00');
    await expect(row(page, /^命卦/)).toContainText('離 Li 9');

    await row(page, /^亥山巳向/).click();
    await choice(page, 'True').click();
    await field(page, 'Facing').fill('154');
    await field(page, 'Declination').pressSequentially('-7.5');
    await expect(shown(page, /^161.5° magnetic$/)).toBeVisible();
    await expect(row(page, /^宅卦/)).toContainText('坎 Kan');
    await page.getByRole('switch', { name: 'Convert to magnetic north' }).click();
    await expect(row(page, /^宅卦/)).toContainText('乾 Qian');

    await button(page, 'Save to project').click();
    await createInPicker(page, { project: 'Pine ridge' });
    await save(page, 'Owner’s directions');
    await expect(shown(page, 'Saved to Pine ridge')).toBeVisible();
  });

  test('a chart is saved, found in its project, changed, and read after the membership ends', async ({
    page,
  }) => {
    await signIn(page);
    await makeMember(page, 'vip');
    const facing = { degrees: 172, north: 'true', declinationDeg: -8, source: 'rtk', uncertaintyDeg: 0.1 };
    const { projectId, buildingId } = await addSite(page, { building: { facing } });
    await page.goto(`/projects/${projectId}`);
    await button(page, 'New chart').click();
    await choice(page, 'Xuan Kong').click();
    await button(page, 'Building').click();
    await pick(page, 'Main hall');
    await expect(shown(page, 'Which period?')).toBeVisible();
    await dateField(page, 'Completion or burial date').fill('2010-05-01');
    await expect(palaces(page)).toHaveAccessibleName(/ S: mountain star 8, facing star 8, period star 3/);
    await button(page, 'Keep this date on Main hall').click();
    await button(page, 'Save to project').click();
    await field(sheet(page), 'Note').fill('Pond in front');
    await save(page, 'As built');

    await button(page, /^Back/).click();
    await row(page, /^As built.*180.0° magnetic.*子山午向 · Period 8/).click();
    await button(page, 'Change the inputs').click();
    await expect(dateField(page, 'Completion or burial date')).toHaveValue('2010-05-01');
    await button(page, /^Period, method/).click();
    await choice(page, '9').click();
    await button(page, 'Save changes').click();
    await save(page, 'Renovated');
    await expect(figure(page, 'Period')).toContainText('9');

    await expireMembership(page, 'vip');
    await page.reload();
    await expect(palaces(page)).toHaveAccessibleName(/ N: mountain star 9, facing star 9, period star 5/);
    await expect(shown(page, 'Pond in front')).toBeVisible();
    await button(page, 'Edit').click();
    await save(page, 'After renovation');
    await expect(page.getByRole('heading', { name: 'After renovation' })).toBeVisible();
    await button(page, 'Change the inputs').click();
    await expect(upsell(page)).toBeVisible();
    await page.goto(`/buildings/${buildingId}`);
    await expect(shown(page, /2010-05-01/)).toBeVisible();
  });

  test('a date is checked, saved and found in its project, the same on the other side of the world', async ({
    newDevice,
  }) => {
    const page = await newDevice({ timezoneId: 'Pacific/Kiritimati' });
    const phone = await signIn(page);
    const { projectId, buildingId } = await addSite(page, { building: { facing: typedFacing(120) } });
    await page.goto(`/dates?buildingId=${buildingId}`);
    await dateField(page, 'Go to a day').fill('2024-02-10');
    await choice(page, /^2024-02-04, 立春/).click();
    await expect(row(page, /^Year/)).toContainText('癸卯 Gui-Mao → 甲辰 Jia-Chen');
    await expect(row(page, /^歲破/)).toContainText('Barred');
    await button(page, 'Choose an hour').click();
    await choice(page, /^巳 Si hour/).click();
    await expect(row(page, /^歲破/)).toContainText('Clear');
    await button(page, 'Save to project').click();
    await save(page, 'Gate posts');

    const other = await newDevice({ timezoneId: 'Pacific/Pago_Pago' });
    await signIn(other, phone);
    await other.goto(`/projects/${projectId}`);
    await row(other, /^Gate posts 2024-02-04 · 巳 Si hour, 09:00–11:00/).click();
    await expect(row(other, /^Year/)).toHaveAccessibleName('Year 癸卯 Gui-Mao');
    await button(other, 'Change the day or hour').click();
    await expect(choice(other, /^2024-02-04/)).toBeChecked();
    await choice(other, /^2024-02-05/).click();
    await button(other, 'Save changes').click();
    await save(other, 'Gate posts');
    await expect(button(other, 'Delete')).toBeVisible();
    await expect(row(other, /^Year/)).toHaveAccessibleName('Year 甲辰 Jia-Chen');
  });

  test('the search needs svip, works offline, can be cancelled, and opens its best day', async ({ page }) => {
    await signIn(page);
    await makeMember(page, 'vip');
    const { buildingId } = await addSite(page, { building: { facing: typedFacing(135) } });
    await page.goto(`/dates?buildingId=${buildingId}`);
    await button(page, 'Find days').click();
    await button(upsell(page), 'Close').click();
    await makeMember(page, 'svip');
    await goOffline(page);
    await button(page, 'Find days').click();
    await choice(sheet(page), /Move in/).click();

    // A slow phone, so that the longest search lasts long enough to be cancelled.
    const device = await page.context().newCDPSession(page);
    await dateField(page, 'From').fill('1900-01-01');
    await dateField(page, 'To').fill('2199-12-31');
    await device.send('Emulation.setCPUThrottlingRate', { rate: 4 });
    await button(sheet(page), 'Search').click();
    await expect(page.getByRole('progressbar', { name: 'Searching' })).toBeVisible();
    await button(sheet(page), 'Cancel').click();
    await device.send('Emulation.setCPUThrottlingRate', { rate: 1 });

    await dateField(page, 'From').fill('2027-03-01');
    await dateField(page, 'To').fill('2027-02-01');
    await expect(sheet(page)).toContainText('The end comes before the start.');
    await dateField(page, 'To').fill('2027-12-31');
    await button(sheet(page), 'Search').click();
    const best = row(sheet(page), /^1 2027-.*No check speaks against it/);
    const [day] = (await best.innerText()).match(/2027-\d\d-\d\d/);
    await best.click();
    await expect(choice(page, new RegExp(`^${day}.*Suits, and clear`))).toBeChecked();
    await expectAccessible(page);
    await button(page, 'Find days').click();
    await button(sheet(page), 'Change the search').click();
    await expect(dateField(page, 'From')).toHaveValue('2027-03-01');
  });

  test('the calendar library loads only when it is needed', async ({ page }) => {
    const scripts = [];
    page.on('request', (request) => request.resourceType() === 'script' && scripts.push(request.url()));
    const hasLibrary = async () => {
      const texts = await Promise.all(
        [...new Set(scripts)].map(async (url) => (await page.request.get(url)).text()),
      );
      return texts.some((text) => text.includes('solar term index'));
    };
    await signIn(page);
    const { projectId } = await addSite(page);
    await addRow(page, 'chart', aChart({ projectId }));
    await addRow(page, 'chosenDate', aChosenDate({ projectId }));
    await page.goto(`/projects/${projectId}`);
    await row(page, /^Main hall chart/).click();
    await expect(palaces(page)).toBeVisible();
    await page.goBack();
    await row(page, /^Moving in/).click();
    await expect(row(page, /^農曆/)).toContainText('Month 2, day 5');
    await page.goto('/');
    await tab(page, 'Study').click();
    await row(page, /^Date selection/).waitFor();
    expect(await hasLibrary()).toBe(false);

    await row(page, /^Date selection/).click();
    await row(page, /^農曆/).waitFor();
    expect(await hasLibrary()).toBe(true);
  });
});
