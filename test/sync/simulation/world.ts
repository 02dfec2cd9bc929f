import { CodedError, hasCode } from '@/src/domain/errors';
import { memoryStorage } from '@/test/support/memoryStorage';
import { apiOf, backUp, openDevice } from '@/test/support/syncDevice';
import { chanceFrom } from './chance';
import { createSurveyor } from './surveyor';

const STEPS = 45;

/** Storage that writes key by key, and whose app is killed once `writesLeft` runs out. */
function mortalStorage() {
  const disk = memoryStorage();
  const storage = { ...disk, writesLeft: Infinity };
  for (const method of ['multiSet', 'multiRemove']) {
    storage[method] = async (entries) => {
      for (const entry of entries) {
        if (storage.writesLeft-- <= 0) throw new Error('killed');
        await disk[method]([entry]);
      }
    };
  }
  return storage;
}

const withoutStamps = (content) =>
  JSON.parse(JSON.stringify(content, (key, value) => (key === 'stamp' ? undefined : value)));

/** One user's three devices through a run of bad luck, and then through calm until they have all synced. */
export async function simulate(server, seed) {
  const chance = chanceFrom(seed);
  const surveyor = createSurveyor(chance);
  const user = await server.signIn();
  const api = apiOf(user);
  const backups = [await backUp(server.pool, user.user.id)];
  const syncing = new Set();
  const delayed = [];

  const badNetwork = {
    async call(...request) {
      if (chance.oneIn(25)) throw new CodedError('common.offline');
      if (chance.oneIn(12)) delayed.push(request);
      const [reply] = await Promise.all([api.call(...request), chance.oneIn(12) && api.call(...request)]);
      // The world goes on while a reply is on its way.
      if (chance.oneIn(5)) await step();
      if (chance.oneIn(15)) throw new CodedError('common.offline');
      return reply;
    },
  };
  const devices = await Promise.all([0, 1, 2].map(() => openDevice(badNetwork, mortalStorage())));

  function expected(error) {
    if (!hasCode(error, 'common.offline', 'common.write_failed', 'sync.restored')) throw error;
  }

  async function sync(at) {
    if (syncing.has(at)) return;
    const { storage } = devices[at];
    const killed = chance.oneIn(4);
    syncing.add(at);
    if (killed) storage.writesLeft = chance.below(14);
    await devices[at].sync().catch(expected);
    storage.writesLeft = Infinity;
    if (killed) devices[at] = await openDevice(badNetwork, storage);
    syncing.delete(at);
  }

  async function step() {
    const [roll, at] = [chance.below(100), chance.below(devices.length)];
    if (roll < 52) await surveyor.work(devices[at]).catch(expected);
    else if (roll < 90) await sync(at);
    else if (roll < 94) backups.push(await backUp(server.pool, user.user.id));
    else if (roll < 97) await chance.among(backups.slice(-2))();
    else if (delayed.length > 0) await api.call(...delayed.shift()).catch(expected);
  }

  for (let steps = 0; steps < STEPS; steps++) await step();

  const calm = await Promise.all(devices.map(({ storage }) => openDevice(api, storage)));
  const newDevice = await openDevice(api);
  for (const device of [...calm, ...calm.slice(0, -1), newDevice]) await device.sync();
  return {
    lost: surveyor.missingFrom(newDevice),
    unsent: calm.flatMap((device) => device.queue()),
    contents: [...calm, newDevice].map((device) => withoutStamps(surveyor.contentOf(device))),
  };
}
