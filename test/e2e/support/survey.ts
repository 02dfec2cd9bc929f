import { aRecord, ORIGIN } from '../../support/survey';
import { addRow, button, choice, expect, field } from './app';
import { addSite } from './projects';
import { moveTo } from './rtk';

/** The rows of a table, without its heading. */
export const tableRows = (page, name) =>
  page
    .getByRole('table', { name, exact: true })
    .getByRole('row')
    .filter({ has: page.getByRole('cell') });

/** From Home. */
export const openMeasure = (page) => button(page, /RTK Measurement/).click();

/** In Measure, walks to each `[e, n, u]` and captures it. */
export async function capturePoints(page, places) {
  const rows = tableRows(page, 'Points');
  for (const [e, n, u = 0] of places) {
    const before = await rows.count();
    await moveTo(page, { e, n, u });
    await button(page, 'Capture').click();
    await expect(rows).toHaveCount(before + 1);
  }
}

/** In Stake-out, sets an axis through the place where the pole stands. */
export async function setAxisHere(page, trueDegrees) {
  await button(page, 'Set the axis').click();
  await button(page, 'Capture here').click();
  await button(page, 'Through: A1').waitFor();
  await choice(page, 'True').click();
  await field(page, 'Facing').fill(String(trueDegrees));
  await button(page, 'Set').click();
  await button(page, 'Change the axis').waitFor();
}

/** Sets up a project, a building and a record through the store. Resolves to their ids. */
export async function addSurveyedSite(page, { origin = ORIGIN, building, record } = {}) {
  const site = await addSite(page, { project: { origin }, building });
  return {
    ...site,
    recordId: await addRow(page, 'record', aRecord({ buildingId: site.buildingId, ...record }, origin)),
  };
}
