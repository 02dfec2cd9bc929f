import AxeBuilder from '@axe-core/playwright';
import sharp from 'sharp';
import { button, choice, expect, field, shown, test } from './support/app';
import {
  chooseFile,
  drag,
  drawnDial,
  expectNear,
  middleOf,
  onScreen,
  openFloorPlans,
  pdfFile,
  planFile,
  sharedPicture,
  tapPlan,
} from './support/floorplan';
import { pickPictures, pictureFile } from './support/images';
import { row } from './support/projects';

const tag = '@deliver';
const FACING = { degrees: 170, north: 'true', declinationDeg: -5, source: 'typed', uncertaintyDeg: null };

function colourOf([red, green, blue]) {
  if (Math.min(red, green, blue) > 235) return 'white';
  if (red > 1.6 * Math.max(green, blue) && red > 100) return 'red';
  if (blue > 1.6 * Math.max(red, green) && blue > 100) return 'blue';
  return Math.max(red, green, blue) < 130 ? 'dark' : 'other';
}

test(
  'an overlay is placed, saved, reopened at another window size and deleted',
  { tag },
  async ({ page }) => {
    await openFloorPlans(page);
    await chooseFile(page, planFile());

    await drag(page, await onScreen(page, [800, 600]), await onScreen(page, [700, 550]));
    await expectNear(page, 'From the left', 700, 25);
    await drag(page, await onScreen(page, [700, 130]), await onScreen(page, [1120, 550]));
    await expectNear(page, 'Rotation', 90, 10);
    await button(page, 'Undo').click();
    await expect(field(page, 'Rotation')).toHaveValue('0.0');
    const [knob, centre] = [await middleOf(page, 'dial-knob'), await middleOf(page, 'placed-dial')];
    await drag(page, knob, { x: (knob.x + centre.x) / 2, y: (knob.y + centre.y) / 2 });
    await expectNear(page, 'Size', 45, 4);

    const typed = {
      Rotation: '３２,５°',
      Size: '60%',
      'From the left': '600',
      'From the top': '500',
      Name: '一层',
    };
    for (const [label, text] of Object.entries(typed)) await field(page, label).fill(text);
    await choice(page, '24 sectors').click();
    const placed = { x: 600, y: 500, width: 720, turn: 'rotate(32.5deg)' };
    await expect.poll(() => drawnDial(page)).toEqual(placed);

    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
    await button(page, 'Save').click();
    await expect(page).toHaveURL(/floor-plans\/[\da-f-]+$/);

    await page.setViewportSize({ width: 1280, height: 720 });
    await page.goto('/floor-plans');
    await row(page, '一层 Magnetic north at 32.5°').click();
    await expect.poll(() => drawnDial(page)).toEqual(placed);
    await expect(choice(page, '24 sectors')).toBeChecked();
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);

    await button(page, 'Zoom in').click();
    await expect(button(page, 'Zoom out')).toBeVisible();
    await expect.poll(() => drawnDial(page)).toEqual(placed);
    await expect(button(page, 'Saved')).toBeDisabled();
    await field(page, 'Rotation').fill('40');
    await button(page, 'Save').click();
    await expect(button(page, 'Saved')).toBeVisible();
    await expect(shown(page, 'Magnetic north at 40.0°')).toBeVisible();

    await button(page, 'Delete').click();
    await button(page, 'Delete').last().click();
    await expect(shown(page, 'Lay the compass over a plan')).toBeVisible();
  },
);

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('two fingers turn and size the dial', { tag }, async ({ page, context }) => {
    await openFloorPlans(page);
    await chooseFile(page, planFile());
    const centre = await onScreen(page, [800, 600]);
    const session = await context.newCDPSession(page);
    const STEPS = 24;
    for (let step = 0; step <= STEPS; step++) {
      const [reach, turn] = [60 + (80 * step) / STEPS, ((Math.PI / 3) * step) / STEPS];
      const touchPoints = [1, -1].map((side, id) => ({
        id,
        x: centre.x + side * reach * Math.cos(turn),
        y: centre.y + side * reach * Math.sin(turn),
      }));
      await session.send('Input.dispatchTouchEvent', {
        type: step ? 'touchMove' : 'touchStart',
        touchPoints,
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    // A gesture is recognised only after its first few points of travel.
    await expectNear(page, 'Rotation', 55, 10);
    await expectNear(page, 'Size', 165, 35);
  });
});

test('the front wall, the north arrow and an outline set the dial', { tag }, async ({ page }) => {
  await openFloorPlans(page, { facing: FACING });
  await chooseFile(page, planFile());

  await button(page, 'Front wall').click();
  await tapPlan(page, [200, 1000], [1200, 1000]);
  await button(page, 'Apply').click();
  await expect(shown(page, 'Magnetic north at 5.0° · Decl. −5.0°')).toBeVisible();
  await expect(shown(page, 'Facing 175.0° magnetic')).toBeVisible();
  await choice(page, 'True').click();
  await expect(shown(page, 'True north at 10.0°')).toBeVisible();
  await choice(page, 'Magnetic').click();

  await button(page, 'North arrow').click();
  await tapPlan(page, [300, 300], [900, 300]);
  await button(page, 'Apply').click();
  await expect(shown(page, 'Magnetic north at 85.0°')).toBeVisible();

  await button(page, 'Find centre').click();
  await tapPlan(page, [200, 200], [1400, 200], [1400, 600], [800, 600], [800, 100]);
  await expect(shown(page, 'This outline has no centre')).toBeVisible();
  await button(page, 'Undo corner').click();
  await tapPlan(page, [800, 1000], [200, 1000], [200, 200]);
  await button(page, 'Apply').click();
  await expectNear(page, 'From the left', 700, 6);
  await expectNear(page, 'From the top', 533, 6);
});

test('a missing declination or facing is asked for', { tag }, async ({ page }) => {
  await openFloorPlans(page);
  await chooseFile(page, planFile());
  await choice(page, 'True').click();
  await field(page, 'Declination').fill('4°W');
  await button(page, 'Apply').click();
  await expect(shown(page, 'True north at 4.0° · Decl. −4.0°')).toBeVisible();

  await button(page, 'Front wall').click();
  await field(page, 'Facing').fill('94');
  await button(page.getByRole('dialog'), 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await tapPlan(page, [200, 1000], [1200, 1000]);
  await expect(shown(page, 'True north at 90.0°')).toBeVisible();
  await button(page, 'Face the other way').click();
  await expect(shown(page, 'True north at 270.0°')).toBeVisible();
});

test(
  'the shared picture has the dial, its lines and a caption at the size of the plan',
  { tag },
  async ({ page }) => {
    await openFloorPlans(page);
    await chooseFile(page, pictureFile({ width: 2800, height: 1400, colour: 'white', format: 'webp' }));
    const typed = { Rotation: '67.5', Size: '50', 'From the left': '700' };
    for (const [label, text] of Object.entries(typed)) await field(page, label).fill(text);

    const { name, width, height, at } = await sharedPicture(page);
    expect([name, width]).toEqual(['North courtyard · Main hall · Floor plan 1.jpg', 2800]);
    const colours = {
      hub: at(700, 700),
      line: at(2780, 700),
      beside: at(2780, 730),
      foot: at(10, height - 10),
      corner: at(10, 1300),
    };
    expect(Object.values(colours).map(colourOf)).toEqual(['dark', 'red', 'white', 'dark', 'white']);
    expect(
      [at(700 + 310, 730), at(700 + 360, 730)].map(colourOf).map((colour) => colour === 'white'),
    ).toEqual([false, true]);
  },
);

test('a sideways photo comes in upright', { tag }, async ({ page }) => {
  const leftHalfRed = `<svg width="800" height="400"><rect width="800" height="400" fill="blue"/><rect width="400" height="400" fill="red"/></svg>`;
  const buffer = await sharp(Buffer.from(leftHalfRed)).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await openFloorPlans(page);
  await pickPictures(page, button(page, 'Choose from photos'), [
    { name: 'IMG_1.JPG', mimeType: 'image/jpeg', buffer },
  ]);
  const { width, at } = await sharedPicture(page);
  expect([width, colourOf(at(200, 40)), colourOf(at(200, 760))]).toEqual([400, 'red', 'blue']);
});

test('a chosen page of a PDF becomes the plan, with its Chinese text', { tag }, async ({ page }) => {
  await openFloorPlans(page);
  // A1F6 is a black square in GBK.
  await chooseFile(
    page,
    pdfFile([
      '1 0 0 rg 0 0 800 400 re f',
      'BT /F 100 Tf 680 165 Td <A1F6> Tj ET 0 0 1 rg 0 150 100 100 re f',
      '',
    ]),
  );
  await button(page, 'Next page').click();
  await expect(page.getByRole('group', { name: 'Page 2 of 3' })).toBeVisible();
  await button(page, 'Use this page').click();
  const { width, at } = await sharedPicture(page);
  expect([width, ...[250, 800, 3700].map((x) => colourOf(at(x, 1024)))]).toEqual([
    4096,
    'blue',
    'white',
    'dark',
  ]);
});

test('a file that is no plan is refused with its cause', { tag }, async ({ page }) => {
  await openFloorPlans(page);
  for (const [name, mimeType, message] of [
    ['notes.txt', 'text/plain', '“notes.txt” is neither a picture nor a PDF'],
    ['house.DWG', 'image/vnd.dwg', '“house.DWG” is a CAD file'],
    ['cut.pdf', 'application/pdf', '“cut.pdf” is damaged, or is not a PDF'],
    ['cut.png', 'image/png', '“cut.png” is damaged, or is not a picture'],
  ]) {
    await chooseFile(page, { name, mimeType, buffer: Buffer.from('Not a drawing') });
    await expect(shown(page, message)).toBeVisible();
  }
});
