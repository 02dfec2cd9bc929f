import type { RtkDevice } from '@/src/contract/rtk';
import { CodedError } from '@/src/domain/errors';
import { formatMinute } from '@/src/domain/text/dates';
import type { RtkContext } from './context';
import { within } from './lifetime';
import type { Sighting } from './link';
import type { ReceiverSession } from './session';
import { deviceIdSlot, devicesSlot } from './slots';

export interface Devices {
  /** Remembers the device and starts to connect. How that goes is told by the live atoms. */
  connect(device: RtkDevice): Promise<void>;
  disconnect(): Promise<void>;
  reconnect(): void;
  reconnectCaster(): void;
  change(id: string, changes: Partial<Pick<RtkDevice, 'name' | 'poleHeightM'>>): Promise<void>;
  forget(id: string): Promise<void>;
  /** Shares the last minutes of the receiver's raw output. */
  shareLog(): Promise<void>;
}

export function newDevice(type: RtkDevice['type'], { name, address }: Sighting): RtkDevice {
  return {
    id: `${type}/${address}`,
    type,
    name: name || address,
    address,
    lastUsedAt: null,
    poleHeightM: null,
  };
}

/** The user's receivers, and the link to the one in use. */
export function createDevices(context: RtkContext): Devices {
  const { state, saved, live, closed } = context;
  let lifetime: AbortController | undefined;
  let session: ReceiverSession | undefined;

  function stop(): void {
    lifetime?.abort();
    session = undefined;
    state.set(live.link, { phase: 'off' });
  }

  async function start(): Promise<void> {
    const device = state.get(live.device);
    if (!device) return;
    stop();
    lifetime = within(closed);
    const { signal } = lifetime;
    state.set(live.link, { phase: 'connecting' });
    try {
      const { startSession } = await import('./protocols');
      if (!signal.aborted) session = startSession(context, device, signal);
    } catch (error) {
      state.set(live.link, { phase: 'failed', error });
    }
  }

  function disconnect(): Promise<void> {
    stop();
    return saved.set(deviceIdSlot, null);
  }

  void start();

  return {
    disconnect,
    async connect(device) {
      const known = saved.get(devicesSlot);
      const used = {
        ...(known.find(({ id }) => id === device.id) ?? device),
        lastUsedAt: new Date().toISOString(),
      };
      await Promise.all([
        saved.set(devicesSlot, [used, ...known.filter(({ id }) => id !== device.id)]),
        saved.set(deviceIdSlot, device.id),
        start(),
      ]);
    },
    reconnect: () => (session ? session.reconnect() : void start()),
    reconnectCaster: () => session?.reconnectCaster(),
    change: (id, changes) =>
      saved.set(devicesSlot, (known) =>
        known.map((device) => (device.id === id ? { ...device, ...changes } : device)),
      ),
    async forget(id) {
      if (saved.get(deviceIdSlot) === id) await disconnect();
      await saved.set(devicesSlot, (known) => known.filter((device) => device.id !== id));
    },
    async shareLog() {
      const content = session?.recentOutput();
      if (!content?.length) throw new CodedError('rtk.empty_log');
      const title = `${state.get(live.device)?.name} ${formatMinute(Date.now())}`;
      await context.shareFile({ title, extension: 'nmea', mimeType: 'application/octet-stream', content });
    },
  };
}
