import { aBuilding, aProject } from '../../support/rows';
import { addRow, button, field, tab } from './app';

const sheet = (page) => page.getByRole('dialog');

/** A list row, found by part of its text. */
export const row = (scope, name) => scope.getByRole('button', { name });

/** Sets up a project and its building through the store, for flows that are about something else. */
export async function addSite(page, { project = {}, building = {} } = {}) {
  const projectId = await addRow(page, 'project', aProject(project));
  return { projectId, buildingId: await addRow(page, 'building', aBuilding({ projectId, ...building })) };
}

/** Sends the open form for a new project or building. A name left out keeps the suggested one. */
export async function createInPicker(page, { project, building } = {}) {
  if (project) await field(sheet(page), 'Project name').fill(project);
  if (building) await field(sheet(page), 'Building name').fill(building);
  await button(sheet(page), 'Create').click();
  await button(sheet(page), 'Create').waitFor({ state: 'detached' });
}

/** Chooses a project or building in an open picker. */
export const pick = (page, name) => row(sheet(page), name).click();

/** From any tab page. It ends on the new project. */
export async function createProject(page, name = 'North courtyard') {
  await tab(page, 'Projects').click();
  await button(page, 'New project').first().click();
  await createInPicker(page, { project: name });
}

/** From a project. It ends on the new building. */
export async function createBuilding(page, name = 'Main hall') {
  await button(page, 'New building').click();
  await createInPicker(page, { building: name });
}

export async function openProject(page, name = 'North courtyard') {
  await tab(page, 'Projects').click();
  await row(page, name).click();
}

export async function openBuilding(page, name = 'Main hall', project = 'North courtyard') {
  await openProject(page, project);
  await row(page, name).click();
}
