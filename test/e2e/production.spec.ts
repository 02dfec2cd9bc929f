import { randomUUID } from 'node:crypto';
import ExcelJS from 'exceljs';
import { FROM_BUILD, prepareDeployment } from '../support/deployment';
import { freshPhone } from '../support/phones';
import { buildProduction } from '../support/webBuild';
import { button, expect, figure, shown, signIn, tab, test } from './support/app';
import { emulateOrientation, headline } from './support/compass';
import { download } from './support/export';
import { chooseFile, pdfFile } from './support/floorplan';
import { createBuilding, createProject, openBuilding } from './support/projects';
import { settleOrder, WIDE } from './support/shop';

test.describe('the production entries alone', { tag: '@production' }, () => {
  test.describe.configure({ mode: 'serial' });
  let deployment, server;

  test.beforeAll(async () => {
    test.setTimeout(900_000);
    buildProduction();
    deployment = await prepareDeployment();
    server = await deployment.startProcess(FROM_BUILD);
  });
  test.afterAll(() => deployment?.stop());

  async function enter(page, phone = freshPhone()) {
    await page.goto(server.url);
    return signIn(page, phone, deployment.sms.lastCodeFor);
  }

  test('sign-in goes through the SMS gateway, and no stand-in is there', async ({ page }) => {
    await enter(page);
    await expect(button(page, 'Simulator')).toHaveCount(0);
    expect((await page.request.get(`${server.url}/api/dev/last-code`)).status()).toBe(404);
    await page.goto(`${server.url}/rtk`);
    await expect(shown(page, 'Receivers need the phone app')).toBeVisible();
  });

  test('pages carry security headers, and scripts are compressed and cached', async ({ page }) => {
    const [script, home] = await Promise.all([page.waitForResponse(/index-\w+\.js$/), page.goto(server.url)]);
    expect(home.headers()).toMatchObject({
      'cache-control': 'no-cache',
      'content-security-policy': expect.stringContaining("script-src 'self'"),
    });
    expect(script.headers()).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': 'max-age=31536000, immutable',
    });
  });

  test('a compass reading reaches a second device and is exported there', async ({ page, newDevice }) => {
    const headTo = await emulateOrientation(page);
    const phone = await enter(page);
    await createProject(page);
    await createBuilding(page);
    await page.goto(`${server.url}/compass`);
    await headTo(12.6);
    await expect(headline(page)).toContainText('12.6°');
    await button(page, 'Save').click();
    await Promise.all([
      page.waitForResponse((response) => !!response.request().postData()?.includes('"reading"')),
      button(page.getByRole('dialog'), 'Save').click(),
    ]);

    const second = await newDevice();
    await enter(second, phone);
    await openBuilding(second);
    await button(second, 'Export').click();
    const workbook = await new ExcelJS.Workbook().xlsx.load((await download(second, 'XLSX')).content);
    expect(workbook.getWorksheet('Readings').getRow(2).values).toEqual(
      expect.arrayContaining(['Main hall', expect.closeTo(12.6, 1)]),
    );
  });

  test('the calendar and the PDF reader survive tree shaking', async ({ page }) => {
    await enter(page);
    await createProject(page);
    await createBuilding(page);
    await page.goto(`${server.url}/floor-plans`);
    await chooseFile(page, pdfFile(['1 0 0 rg 0 0 800 400 re f', '']));
    await button(page, 'Use this page').click();
    await expect(button(page, 'Front wall')).toBeVisible();

    await page.goto(`${server.url}/dates`);
    await expect(shown(page, /甲[子寅辰午申戌]/).first()).toBeVisible();
  });

  test('a membership unlocks once staff settle it', async ({ page, newDevice }) => {
    const staff = await server.signIn();
    await deployment.admin('grant-staff', staff.user.phone);
    const plan = { tier: 'vip', days: 30, priceCents: 3000, onSale: true };
    await staff.call('PUT /staff/plans/:id', { params: { id: randomUUID() }, body: plan });
    await staff.call('PUT /staff/payment-terms', {
      body: { instructions: 'By transfer', payWithinHours: 48 },
    });

    const phone = await enter(page);
    await tab(page, 'Me').click();
    await button(page, /^Membership/).click();
    await button(page, 'Buy VIP · ¥30').click();
    await expect(figure(page, 'How to pay')).toContainText('By transfer');
    await expect(figure(page, 'Your membership')).toContainText('for free');

    const office = await newDevice({ ...WIDE, baseURL: server.url });
    await enter(office, staff.user.phone);
    await settleOrder(office, phone);
    await expect(figure(page, 'Your membership')).toContainText('Valid through');
  });
});
