import { serveApi } from '@/test/support/api';
import { aBuilding, aProject } from '@/test/support/rows';
import { apiOf, openDevice } from '@/test/support/syncDevice';

export async function syncAll(...devices) {
  for (const device of [...devices, ...devices]) await device.sync();
}

/** A server for the test file. `site()` gives a new user's two devices, which both hold one project and building. */
export function serveSites() {
  const server = serveApi({ LOG_LEVEL: 'silent' });
  async function site() {
    const user = await server.signIn();
    const api = apiOf(user);
    const [phone, tablet] = [await openDevice(api), await openDevice(api)];
    const projectId = await phone.create('project', aProject());
    const buildingId = await phone.create('building', aBuilding({ projectId }));
    await syncAll(phone, tablet);
    return { user, userId: user.user.id, api, phone, tablet, projectId, buildingId };
  }
  return { server, site };
}
