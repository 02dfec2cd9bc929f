import sharp from 'sharp';
import { samplePlan } from '@/dev/floorplan/samplePlan';
import { button, expect, field, signIn } from './app';
import { pickPictures } from './images';
import { addSite } from './projects';

export const PLAN_WIDTH = 1600;

export const planFile = async () => ({
  name: 'plan.png',
  mimeType: 'image/png',
  buffer: await sharp(Buffer.from(samplePlan)).png().toBuffer(),
});

/** A PDF with a landscape page for each content stream. `/F` is a Chinese font that is named but not embedded. */
export function pdfFile(pages) {
  const font = `/BaseFont /STSong-Light`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, at) => `${4 + 2 * at} 0 R`).join(' ')}] >>`,
    `<< /Type /Font /Subtype /Type0 ${font} /Encoding /GBK-EUC-H /DescendantFonts [<< /Type /Font
      /Subtype /CIDFontType0 ${font} /CIDSystemInfo << /Registry (Adobe) /Ordering (GB1) /Supplement 2 >>
      /FontDescriptor << /Type /FontDescriptor /FontName /STSong-Light /Flags 6 >> >>] >>`,
    ...pages.flatMap((content, at) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 800 400] /Contents ${5 + 2 * at} 0 R /Resources << /Font << /F 3 0 R >> >> >>`,
      `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    ]),
  ];
  let text = '%PDF-1.4\n';
  const entries = objects.map((object, at) => {
    const entry = `${String(text.length).padStart(10, '0')} 00000 n \n`;
    text += `${at + 1} 0 obj\n${object}\nendobj\n`;
    return entry;
  });
  const size = objects.length + 1;
  text += `xref\n0 ${size}\n0000000000 65535 f \n${entries.join('')}trailer\n<< /Size ${size} /Root 1 0 R >>\nstartxref\n${text.length}\n%%EOF`;
  return { name: '图纸.pdf', mimeType: 'application/pdf', buffer: Buffer.from(text) };
}

/** Signs in, makes a building and opens the tool from Home. */
export async function openFloorPlans(page, building = {}) {
  await signIn(page);
  await addSite(page, { building });
  await button(page, 'Floor plan').click();
}

export const chooseFile = (page, file) => pickPictures(page, button(page, 'Choose a file'), [file]);

const boxOf = (page, id) => page.getByTestId(id).filter({ visible: true }).boundingBox();

export async function middleOf(page, id) {
  const { x, y, width, height } = await boxOf(page, id);
  return { x: x + width / 2, y: y + height / 2, width };
}

/** Where a pixel of the sample plan is in the window. */
export async function onScreen(page, [x, y]) {
  const box = await boxOf(page, 'plan-picture');
  return { x: box.x + (x * box.width) / PLAN_WIDTH, y: box.y + (y * box.width) / PLAN_WIDTH };
}

/** The dial as it is drawn, in pixels of the sample plan and to the nearest ten. */
export async function drawnDial(page) {
  const [plan, dial] = [await boxOf(page, 'plan-picture'), await middleOf(page, 'placed-dial')];
  const pixels = (points) => Math.round((points * PLAN_WIDTH) / plan.width / 10) * 10;
  const turn = await page
    .getByTestId('placed-dial')
    .getByTestId('dial')
    .last()
    .evaluate(({ style }) => style.transform);
  return { x: pixels(dial.x - plan.x), y: pixels(dial.y - plan.y), width: pixels(dial.width), turn };
}

export async function drag(page, ...places) {
  await page.mouse.move(places[0].x, places[0].y);
  await page.mouse.down();
  for (const { x, y } of places.slice(1)) await page.mouse.move(x, y, { steps: 15 });
  await page.mouse.up();
}

export async function tapPlan(page, ...pixels) {
  for (const pixel of pixels) {
    const { x, y } = await onScreen(page, pixel);
    await page.mouse.click(x, y);
  }
}

export const expectNear = (page, label, value, within) =>
  expect
    .poll(async () => Math.abs((await field(page, label).inputValue()) - value), label)
    .toBeLessThanOrEqual(within);

/** Presses Share, and resolves to the picture with a reader of its pixels. */
export async function sharedPicture(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Share').click()]);
  const { data, info } = await sharp(await download.path())
    .raw()
    .toBuffer({ resolveWithObject: true });
  const at = (x, y) => [...data.subarray((y * info.width + x) * 3).subarray(0, 3)];
  return { name: download.suggestedFilename(), width: info.width, height: info.height, at };
}
