import { readFile } from 'node:fs/promises';
import { button, choice } from './app';

export const formatCard = (page, format) => choice(page, new RegExp(`^${format}`));

/** On Export, downloads KML, XLSX or DXF. */
export async function download(page, format) {
  await formatCard(page, format).click();
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, `Export ${format}`).click()]);
  return { name: file.suggestedFilename(), content: await readFile(await file.path()) };
}

/**
 * A browser without a window has no print dialog. This takes the page that `tap` would open one for,
 * and resolves to the PDF that Chromium makes of it.
 */
export async function printed(page, tap = () => button(page, 'Export PDF').click()) {
  await page.evaluate(() => {
    globalThis.printedHtml = null;
    const catchPrint = ({ target }) => {
      if (target.srcdoc) target.contentWindow.print = () => (globalThis.printedHtml = target.srcdoc);
    };
    document.addEventListener('load', catchPrint, true);
  });
  await tap();
  const html = await (await page.waitForFunction(() => globalThis.printedHtml)).jsonValue();

  const paper = await page.context().newPage();
  await paper.route('**/report', (route) => route.fulfill({ contentType: 'text/html', body: html }));
  await paper.goto('/report');
  const pdf = await paper.pdf({ preferCSSPageSize: true });
  await paper.close();
  return pdf;
}
