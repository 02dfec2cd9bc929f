import { testLogins } from '@/dev/auth/logins';
import { aRecord, ORIGIN } from '../support/survey';
import { addRow, button, choice, expect, field, goOffline, shown, signIn, tab, test } from './support/app';
import { pickPictures } from './support/images';
import { addSite, createBuilding, createProject, openBuilding, openProject, row } from './support/projects';

const dialog = (page) => page.getByRole('dialog').last();
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('acceptance 1: a fresh account has an empty project centre and a "New project" button', async ({
  page,
}) => {
  await signIn(page);
  await tab(page, 'Projects').click();
  await expect(heading(page, 'No projects yet')).toBeVisible();
  await expect(button(page, 'New project')).toBeVisible();
});

test('a project and a building are made and edited offline, kept, and found by search', async ({ page }) => {
  await signIn(page);
  await goOffline(page);
  await createProject(page, 'Pine ridge');
  await button(page, 'Edit project').click();
  await field(page, 'Project name').fill('  ');
  await field(page, 'Address').fill('Hongkeng 洪坑村');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Fill this in.');
  await field(page, 'Project name').fill('Pine hill');
  await button(page, 'Save').click();
  await expect(heading(page, 'Pine hill')).toBeVisible();

  await createBuilding(page, 'Grave 2');
  await button(page, 'Edit building').click();
  await choice(page, 'Yin dwelling').click();
  await page.getByLabel('Burial date').fill('1962-04-05');
  await field(page, 'Notes').fill('The stream leaves to the east.');
  await button(page, 'Save').click();
  await row(page, 'Not set').click();
  await field(page, 'Facing').fill('１２,６');
  await button(page, 'Save').click();
  await expect(row(page, /^Facing/)).toContainText('12.6° magnetic');

  await page.reload();
  await expect(shown(page, 'Burial on 1962-04-05')).toBeVisible();
  await expect(shown(page, 'The stream leaves to the east.')).toBeVisible();
  await expect(row(page, /^Facing/)).toContainText('丁山癸向');

  await addSite(page);
  await page.goto('/projects');
  await expect(row(page, /building/)).toHaveText([/North courtyard/, /Pine hill.*unsent/]);
  await page.getByRole('searchbox').fill('洪坑 ＧＲＡＶＥ');
  await expect(row(page, /building/)).toHaveText([/Pine hill/]);
});

test('deleting says what goes too, and Recently deleted brings it back', async ({ page }) => {
  await signIn(page);
  const { buildingId } = await addSite(page, { project: { origin: ORIGIN } });
  for (let number = 1; number <= 7; number++)
    await addRow(page, 'record', aRecord({ buildingId, name: `Plot ${number}` }));
  await expect(row(page, 'North courtyard')).toContainText('1 building · 7 records');

  await openBuilding(page);
  await button(page, 'Delete building').click();
  await expect(dialog(page)).toContainText('This also deletes 7 records.');
  await button(dialog(page), 'Delete').click();
  await button(page, 'Delete project').click();
  await button(dialog(page), 'Delete').click();
  await expect(heading(page, 'No projects yet')).toBeVisible();

  await button(page, 'Recently deleted').click();
  await expect(shown(page, '30 days left')).toHaveCount(2);
  await button(page, 'Restore Main hall').click();
  await expect(dialog(page)).toContainText('Restore “North courtyard” too?');
  await button(dialog(page), 'Restore').click();
  await expect(heading(page, 'Nothing to restore')).toBeVisible();

  await button(page, 'Back').click();
  await openProject(page);
  await button(page, 'Delete project').click();
  await expect(dialog(page)).toContainText('This also deletes 1 building, 7 records.');
  await button(dialog(page), 'Cancel').click();
  await row(page, 'Main hall').click();
  await expect(row(page, 'Plot 7')).toBeVisible();
  await expect(row(page, 'Plot 1')).toHaveCount(0);
  await button(page, 'Show all 7').click();
  await row(page, 'Plot 3').scrollIntoViewIfNeeded();
  await expect(row(page, 'Plot 1')).toBeVisible();
});

test('site photos are captioned and reordered, and removing one leaves no gap', async ({ page }) => {
  const expectGallery = (labels) =>
    expect
      .poll(() => row(page, /^Picture \d/).evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel)))
      .toEqual(labels);
  async function caption(text) {
    await button(page, 'Caption').click();
    await field(page, 'Caption').fill(text);
    await button(page, 'Save').click();
  }

  await signIn(page);
  await addSite(page);
  await openBuilding(page);
  await button(page, 'Add photos').click();
  await pickPictures(page, button(page, 'Choose from photos'), 3);
  await button(page, 'Picture 2 of 3').click();
  await caption('Gate');
  await button(page, /^Next/).click();
  await caption('Roof');
  await button(page, 'Move earlier').click();
  await expect(shown(page, '2 / 3')).toBeVisible();
  await button(page, 'Close').click();
  await expectGallery(['Picture 1 of 3', 'Picture 2 of 3: Roof', 'Picture 3 of 3: Gate']);

  await button(page, 'Picture 1 of 3').click();
  await button(page, 'Remove').click();
  await button(page, 'Delete').click();
  await expect(shown(page, '1 / 2')).toBeVisible();
  await page.reload();
  await expectGallery(['Picture 1 of 2: Roof', 'Picture 2 of 2: Gate']);
});

test("a wide window shows the sample login's projects beside the chosen one", async ({ page }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await signIn(page, testLogins.sample.phone);
  await tab(page, 'Projects').click();
  await expect(row(page, 'Main hall')).toContainText('4 records');
  await row(page, 'Pine ridge').click();
  await expect(row(page, 'Ancestral grave')).toContainText('Yin dwelling');
  await expect(row(page, 'North courtyard')).toBeVisible();
});
