import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { surfaceDistance } from '@/src/domain/geodesy/lines';
import { readKml, readWorkbook } from '../support/exportReaders';
import { anOverlay } from '../support/floorplan';
import { aBuilding } from '../support/rows';
import { outputAt } from '../support/rtk';
import { aChart, aChosenDate } from '../support/study';
import { aRecord, enuOf, somePoints } from '../support/survey';
import { addRow, button, choice, expect, field, goOffline, shown, signIn, tab, test } from './support/app';
import { download, formatCard, printed } from './support/export';
import { addPicture } from './support/images';
import { expireMembership, makeMember, upsell } from './support/membership';
import { createInPicker, createProject, openProject, pick } from './support/projects';
import { expectStatus, quickConnect, SITE } from './support/rtk';
import { addSurveyedSite, capturePoints, openMeasure, tableRows } from './support/survey';

const DELIVER = { tag: '@deliver' };

test.beforeEach(({ page }) => signIn(page));

async function openExport(page, project) {
  await openProject(page, project);
  await button(page, 'Export').click();
}

async function pagesOf(pdf) {
  const document = await getDocument({ data: new Uint8Array(pdf) }).promise;
  const pages = Array.from({ length: document.numPages }, async (_, at) => {
    const page = await document.getPage(at + 1);
    const text = (await page.getTextContent()).items.map(({ str }) => str).join('');
    return { text, sizeMm: page.view.slice(2).map((points) => Math.round((points * 25.4) / 72)) };
  });
  return Promise.all(pages);
}

test(
  'acceptance 10: the KML of a project with 3 points has 3 placemarks, in the right places',
  DELIVER,
  async ({ page }) => {
    const places = [
      [0, 0, 0],
      [10, 0, 0],
      [10, 10, 1],
    ];
    await quickConnect(page, { noiseM: 0 });
    await openMeasure(page);
    await capturePoints(page, places);
    await button(page, 'Save').click();
    await createInPicker(page, { project: '永定土楼' });
    await button(page, /Saved as/).waitFor();
    await button(page, 'Back').click();
    await openExport(page, '永定土楼');

    const { name, content } = await download(page, 'KML');
    expect(name).toMatch(/^永定土楼 .*\.kml$/);
    expect(String(content).match(/<Placemark/g)).toHaveLength(3);
    const found = readKml(content).features.map(
      ({
        geometry: {
          coordinates: [lon, lat, altitude],
        },
        properties,
      }) => enuOf({ lat, lon, h: altitude + properties.geoid_m }, SITE),
    );
    expect(found).toEqual(places.map((place) => place.map((metres) => expect.closeTo(metres, 2))));
  },
);

test(
  'a point captured from a replayed log survives a reload, and a KML reader finds it',
  DELIVER,
  async ({ page }) => {
    const antenna = { lat: 13.73182825, lon: 100.64473792, h: -20 };
    const log = Array.from({ length: 300 }, (_, at) => outputAt(at, { antenna })).join('');
    await createProject(page);
    await button(page, 'Back').click();
    await tab(page, 'Home').click();
    await button(page, 'Simulator').click();
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      button(page, 'Replay a log file').click(),
    ]);
    await chooser.setFiles({ name: 'rover.nmea', mimeType: 'text/plain', buffer: Buffer.from(log) });
    await button(page, 'Stop the replay').waitFor();
    await button(page, 'Close').click();

    await openMeasure(page);
    await expectStatus(page, 'Fixed');
    await choice(page, 'Point').click();
    await button(page, 'Capture').click();
    await choice(page, '1.8 m').click();
    await button(page.getByRole('dialog'), 'Save').click();
    await expect(tableRows(page, 'Points')).toHaveCount(1);
    await button(page, 'Save').click();
    await createInPicker(page);
    await button(page, /Saved as/).click();
    await button(page, 'Export').waitFor();
    await page.reload();
    await button(page, 'Export').click();

    const { features } = readKml((await download(page, 'KML')).content);
    expect(features).toHaveLength(1);
    const [lon, lat] = features[0].geometry.coordinates;
    expect(surfaceDistance({ lat, lon }, antenna)).toBeLessThan(0.01);
  },
);

test(
  'offline, a building is exported as a workbook, and the outline switch is remembered',
  DELIVER,
  async ({ page }) => {
    const name = '正厅 <&"> 🧭';
    const { projectId } = await addSurveyedSite(page, { building: { name } });
    await addRow(page, 'building', aBuilding({ projectId, name: 'Gate' }));
    await goOffline(page);
    await openExport(page);

    const outlines = page.getByRole('switch', { name: 'Outlines and facing arrows' });
    await formatCard(page, 'KML').click();
    await expect(outlines).not.toBeChecked();
    await outlines.click();
    await choice(page, 'One building').click();
    await pick(page, 'Gate');
    await expect(shown(page, 'No points to draw')).toBeVisible();
    await expect(button(page, 'Export KML')).toBeDisabled();

    await button(page, /› Gate/).click();
    await pick(page, '正厅');
    await button(page, /› 正厅/).waitFor();
    await page.reload();
    await expect(outlines).toBeChecked();
    expect(readKml((await download(page, 'KML')).content).features).toHaveLength(5);
    const { Buildings, Points } = await readWorkbook((await download(page, 'XLSX')).content);
    expect(Buildings).toMatchObject([{ Building: name, 'Largest area (m²)': 100 }]);
    expect(Points.map((point) => point['E (m)'])).toEqual([0, 10, 10, 0]);
  },
);

test(
  'DXF and a grid with a typed meridian open to a member, and lock again at expiry',
  DELIVER,
  async ({ page }) => {
    await addSurveyedSite(page);
    await openExport(page);
    await formatCard(page, 'DXF').click();
    await button(upsell(page), 'Close').click();
    await expect(formatCard(page, 'PDF')).toBeChecked();

    await makeMember(page);
    await choice(page, 'CGCS2000 3°').click();
    await expect(choice(page, '117°E')).toBeChecked();
    await choice(page, 'Other').click();
    await field(page, 'Longitude of the meridian').fill('17');
    await expect(shown(page, 'Enter a number from 111 to 123.')).toBeVisible();
    await expect(button(page, 'Export PDF')).toBeDisabled();
    await field(page, 'Longitude of the meridian').fill('117°0′12.96″E');
    expect(String((await download(page, 'DXF')).content)).toContain(
      'AcDbPoint\r\n10\r\n500000.0000\r\n20\r\n2728',
    );

    await expireMembership(page);
    await expect(formatCard(page, 'PDF')).toBeChecked();
    const { Points } = await readWorkbook((await download(page, 'XLSX')).content);
    expect(Object.keys(Points[0])).not.toContain('Grid easting (m)');
  },
);

test('the report prints on A4 with numbered pages and repeated table heads', DELIVER, async ({ page }) => {
  const { projectId, buildingId } = await addSurveyedSite(page);
  const points = somePoints(Array.from({ length: 70 }, (_, at) => [at, 20]));
  await addRow(page, 'record', aRecord({ buildingId, name: 'Levels', type: 'point', points }));
  await addRow(page, 'chart', aChart({ projectId }));
  await addRow(page, 'chosenDate', aChosenDate({ projectId }));
  await goOffline(page);
  const image = await addPicture(page);
  await addRow(page, 'overlay', anOverlay({ buildingId, image }));
  await addRow(page, 'photo', { buildingId, image, caption: 'South front', sortKey: 1 });
  await addRow(page, 'photo', {
    buildingId,
    image: { ...image, id: crypto.randomUUID() },
    caption: '',
    sortKey: 2,
  });
  await openExport(page);
  await field(page, 'Prepared by').fill('County survey');

  const pdf = await printed(page, async () => {
    await button(page, 'Export PDF').click();
    await expect(shown(page, '1 picture is not on this device')).toBeVisible();
    await button(page, 'Export anyway').click();
  });
  const pages = await pagesOf(pdf);
  expect(pages.map(({ text }) => text).join('')).toMatch(
    /County survey.*Site plan.*100\.0 m².*South front.*Ground floor.*Main hall chart.*Moving in/,
  );
  for (const [at, { text, sizeMm }] of pages.entries()) {
    expect(sizeMm).toEqual([210, 297]);
    expect(text).toContain(`${at + 1} / ${pages.length}`);
  }
  const withPoints = pages.filter(({ text }) => text.includes('±1.0 cm'));
  expect(withPoints.length).toBeGreaterThan(1);
  for (const { text } of withPoints) expect(text).toMatch(/^[^±]*Latitude/);
});
