import { readFile } from 'node:fs/promises';
import { aRecord, somePoints, SQUARE } from '../support/survey';
import {
  addRow,
  button,
  expect,
  field,
  figure,
  goOffline,
  goOnline,
  shown,
  signIn,
  tab,
  test,
} from './support/app';
import { loadedPictures, pickPictures } from './support/images';
import { addSite, createProject, openBuilding, row } from './support/projects';
import { expectStatus, saveIntents, syncPages } from './support/sync';

test('@sync two devices edit offline and converge, and what was displaced comes back', async ({
  page,
  newDevice,
}) => {
  const phone = await signIn(page);
  const { buildingId } = await addSite(page);
  const id = await addRow(page, 'record', aRecord({ buildingId }));
  const tablet = await newDevice();
  await signIn(tablet, phone);
  await syncPages(page, tablet);

  for (const [device, name, corners] of [
    [page, 'Rear hall', SQUARE.slice(0, 3)],
    [tablet, 'East hall', [...SQUARE, [-4, 5]]],
  ]) {
    await goOffline(device);
    await openBuilding(device);
    await button(device, 'Edit building').click();
    await field(device, 'Building name').fill(name);
    await button(device, 'Save').click();
    await expect(button(device, 'Save')).toHaveCount(0);
    await saveIntents(device, { op: 'update', kind: 'record', id, fields: { points: somePoints(corners) } });
  }
  await goOnline(page);
  await syncPages(page);
  await goOnline(tablet);
  await tablet.goto('/sync');

  await expect(figure(figure(tablet, 'Area 1'), 'Current')).toContainText('120.0 m²');
  await expect(figure(figure(tablet, 'Area 1'), 'Replaced')).toContainText('50.0 m²');
  await button(tablet, 'Keep both as two records').click();
  await expect(figure(figure(tablet, 'East hall'), 'Replaced')).toContainText('Rear hall');
  await button(figure(tablet, 'East hall'), 'Restore replaced').click();
  await expectStatus(tablet, 'Everything is synced');

  await syncPages(page);
  await tablet.goto(`/buildings/${buildingId}`);
  for (const device of [page, tablet]) {
    await expect(device.getByRole('heading', { name: 'Rear hall' })).toBeVisible();
    await expect(row(device, 'Area 1 (other version)')).toContainText('50.0 m²');
    await expect(row(device, '120.0 m²')).toBeVisible();
  }
});

test('@sync offline work survives a reload and a 401, stays closed to others, and arrives after sign-in', async ({
  page,
  newDevice,
}) => {
  const signedRequest = page.waitForRequest('**/api/sync/pull', { timeout: 0 });
  const phone = await signIn(page);
  const { authorization } = (await signedRequest).headers();
  await goOffline(page);
  await createProject(page, 'Pine ridge');
  await page.goto('/projects');
  await expect(row(page, 'Pine ridge')).toContainText('1 unsent');

  await page.request.delete('/api/auth/session', { headers: { authorization } });
  await goOnline(page);
  const signedInAgain = page.waitForResponse('**/api/auth/sessions', { timeout: 0 });
  await signIn(page);
  await tab(page, 'Projects').click();
  await expect(shown(page, 'No projects yet')).toBeVisible();

  const { token } = await (await signedInAgain).json();
  await page.request.delete('/api/auth/session', { headers: { authorization: `Bearer ${token}` } });
  await page.reload();
  await signIn(page, phone);
  await tab(page, 'Projects').click();
  await expect(row(page, 'Pine ridge')).toContainText('Synced');

  const tablet = await newDevice();
  await signIn(tablet, phone);
  await expect(row(tablet, 'Pine ridge')).toBeVisible();
});

test('@sync a second device gets the photos that were taken offline', async ({ page, newDevice }) => {
  const phone = await signIn(page);
  await goOffline(page);
  await addSite(page);
  await openBuilding(page);
  await button(page, 'Add photos').click();
  await pickPictures(page, button(page, 'Choose from photos'), 2);
  await expect(loadedPictures(page)).toHaveCount(2);
  await page.goto('/sync');
  await expect(figure(page, 'Unsent pictures')).toContainText('2');
  await goOnline(page);
  await expectStatus(page, 'Everything is synced');

  const tablet = await newDevice();
  await signIn(tablet, phone);
  await openBuilding(tablet);
  await expect(loadedPictures(tablet)).toHaveCount(2);
});

test('@sync rows and photos are saved and sent without what a browser withholds on plain HTTP', async ({
  page,
}) => {
  await page.addInitScript(() => {
    delete Navigator.prototype.locks;
    delete Crypto.prototype.randomUUID;
    delete Crypto.prototype.subtle;
  });
  await signIn(page);
  await addSite(page);
  await openBuilding(page);
  await button(page, 'Add photos').click();
  await pickPictures(page, button(page, 'Choose from photos'), 1);
  await expect(loadedPictures(page)).toHaveCount(1);
  await page.goto('/sync');
  await expectStatus(page, 'Everything is synced');
});

test('@sync an API slower than 15 s counts as offline', async ({ page }) => {
  await page.clock.install();
  await signIn(page);
  await page.goto('/sync');
  await expectStatus(page, 'Everything is synced');
  await page.route('**/api/**', () => undefined);
  await Promise.all([page.waitForRequest('**/api/sync/push'), addSite(page)]);
  await page.clock.fastForward(15_000);
  await expectStatus(page, 'Working offline');
  await expect(figure(page, 'Unsent changes')).toContainText('2');

  await goOnline(page);
  await page.clock.fastForward(15_000);
  await expectStatus(page, 'Everything is synced');
});

test('@sync two tabs see each other’s offline work, and one sends what the other left', async ({ page }) => {
  await signIn(page);
  const otherTab = await page.context().newPage();
  await Promise.all([goOffline(page), goOffline(otherTab)]);
  await otherTab.goto('/');
  await createProject(otherTab, 'Pine ridge');
  await addSite(page);
  await otherTab.close();

  await tab(page, 'Projects').click();
  await expect(row(page, 'Pine ridge')).toContainText('1 unsent');
  await goOnline(page);
  await expect(row(page, 'Synced')).toHaveCount(2);
});

test('@sync a refused edit can be exported, retried and discarded', async ({ page }) => {
  await signIn(page);
  const { buildingId } = await addSite(page);
  await page.goto('/sync');
  await expectStatus(page, 'Everything is synced');
  await page.route('**/api/sync/push', (route) =>
    route.continue({ postData: route.request().postData().replaceAll('"area"', '"volume"') }),
  );
  const terrace = aRecord({ buildingId, name: 'Terrace' });
  await addRow(page, 'record', terrace);
  await addRow(page, 'record', aRecord({ buildingId, name: 'Pond' }));
  await expect(figure(page, 'Pond')).toContainText('does not accept one of its values');

  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(figure(page, 'Terrace'), 'Export').click(),
  ]);
  const { edits } = JSON.parse(await readFile(await file.path(), 'utf8'));
  expect(edits[0].changes[0].fields.points.map(({ lat }) => lat)).toEqual(
    terrace.points.map(({ lat }) => lat),
  );

  await page.unroute('**/api/sync/push');
  await button(figure(page, 'Terrace'), 'Retry').click();
  await expect(figure(page, 'Unsent changes')).toContainText('1');
  await button(figure(page, 'Pond'), 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expectStatus(page, 'Everything is synced');
  await page.goto(`/buildings/${buildingId}`);
  await expect(row(page, 'm²')).toHaveText([/Terrace/]);
});

test('@sync a full disk is an error on screen, and the form keeps what was typed', async ({ page }) => {
  await signIn(page);
  await tab(page, 'Projects').click();
  await button(page, 'New project').first().click();
  await field(page, 'Project name').fill('Pine ridge');
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`filler ${size}`, 'x'.repeat(size));
      } catch {}
    }
  });
  await button(page, 'Create').click();
  await expect(shown(page, /^Not saved: this device/)).toBeVisible();
  await expect(field(page, 'Project name')).toHaveValue('Pine ridge');
});
