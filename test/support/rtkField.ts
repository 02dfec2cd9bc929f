import { afterEach, beforeEach, vi } from 'vitest';
import { SIMULATED_CASTER } from '@/dev/rtk/site';
import { newDevice } from '@/src/services/rtk/devices';
import { networkReceiver, socketOpener } from '@/src/services/rtk/links/tcp';
import { memorySecrets } from './memoryStorage';
import { phoneSockets } from './phoneSockets';
import { openRtk, outputAt } from './rtk';

export const ROVER = newDevice('network', { name: 'Rover', address: 'rover.test:9001' });

export function withFakeClock() {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());
}

export const wait = (seconds = 0) => vi.advanceTimersByTimeAsync(seconds * 1000);

/** The other end of a link, which records what it is told. */
export function linkUser() {
  const lifetime = new AbortController();
  const received = [];
  return {
    signal: lifetime.signal,
    close: () => lifetime.abort(),
    received,
    onData: (bytes) => received.push(...bytes),
    onLost: vi.fn(),
  };
}

/** The service with a network receiver and a caster, both played by the test, on a fake clock. */
export async function inTheField(core) {
  const library = phoneSockets();
  const openSocket = socketOpener(async () => library);
  const passwords = memorySecrets();
  const rtk = await openRtk(
    { receivers: { network: networkReceiver(openSocket) }, casters: { openSocket, passwords } },
    core,
  );
  const calls = () => library.sockets.filter(({ options }) => options.host === SIMULATED_CASTER.host);
  const receiver = () => library.sockets.findLast((socket) => !calls().includes(socket));
  let second = 0;

  /** One epoch a second. */
  async function report(seconds, output, eachSecond = () => undefined) {
    for (let left = seconds; left > 0; left--) {
      receiver().say(outputAt(second++, output));
      await eachSecond();
      await wait(1);
    }
  }

  async function connect(device = ROVER) {
    await rtk.devices.connect(device);
    await wait();
    receiver().accept();
    await wait();
  }

  /** Chooses a caster, and gives its end of the call that follows. */
  async function callCaster(changes = {}) {
    await rtk.profiles.save({ ...SIMULATED_CASTER, ...changes });
    await report(1);
    calls().at(-1).accept();
    await wait();
    return calls().at(-1);
  }

  const capture = (request = {}) => rtk.capturer.run({ poleHeightM: 0, keepTrying: false, ...request });
  return {
    ...rtk,
    passwords,
    crashes: library.crashes,
    calls,
    receiver,
    report,
    connect,
    callCaster,
    capture,
  };
}

export async function connectedInTheField() {
  const field = await inTheField();
  await field.connect();
  return field;
}
