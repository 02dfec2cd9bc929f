import { useEffect, useRef, useState } from 'react';
import type { RtkDevice } from '@/src/contract/rtk';
import { newDevice } from '@/src/services/rtk/devices';
import type { Sighting } from '@/src/services/rtk/link';
import { devicesSlot } from '@/src/services/rtk/slots';
import { useSaved } from '../useSaved';
import { useAccount } from '../useServices';

type DeviceType = RtkDevice['type'];

export interface Scan {
  phase: 'idle' | 'running' | 'done';
  error?: unknown;
}

export interface Receivers {
  /** Remembered devices and those in reach, by type. The last used is first in the first group. */
  groups: { type: DeviceType; devices: RtkDevice[] }[];
  scan: Scan;
  startScan(): void;
  stopScan(): void;
}

export function useReceivers(): Receivers {
  const { receivers } = useAccount().rtk;
  const [known] = useSaved(devicesSlot);
  const [found, setFound] = useState<RtkDevice[]>([]);
  const [scan, setScan] = useState<Scan>({ phase: 'idle' });
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  function note(type: DeviceType, sighting: Sighting): void {
    const device = newDevice(type, sighting);
    setFound((seen) => (seen.some(({ id }) => id === device.id) ? seen : [...seen, device]));
  }

  async function startScan(): Promise<void> {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    setScan({ phase: 'running' });
    try {
      // In turn, since each may ask for a permission. Paired devices are listed at once, so they go first.
      for (const type of ['bluetoothClassic', 'ble'] as const) {
        await receivers[type]?.scan?.((sighting) => note(type, sighting), signal);
      }
      setScan({ phase: 'done' });
    } catch (error) {
      setScan({ phase: 'done', error });
    }
    running.current = null;
  }

  const all = [...known, ...found.filter(({ id }) => !known.some((device) => device.id === id))];
  const types = [...new Set(all.map(({ type }) => type))];
  return {
    groups: types.map((type) => ({ type, devices: all.filter((device) => device.type === type) })),
    scan,
    startScan: () => void startScan(),
    stopScan: () => running.current?.abort(),
  };
}
