import { fromByteArray, toByteArray } from 'base64-js';
import type { BleManager, Characteristic, Device } from 'react-native-ble-plx';
import { CodedError } from '@/src/domain/errors';
import { createAlarm, onAbort } from '../lifetime';
import { CONNECT_TIMEOUT_MS, type AskPermission, type BluetoothUse, type Receiver } from '../link';
import { SERIAL_SERVICES } from './serialServices';

const SCAN_MS = 12_000;
const WANTED_MTU = 247;
const LEAST_MTU = 23;
const ATT_HEADER_BYTES = 3;

/** Stopping what has already stopped is refused, and changes nothing. */
const alreadyStopped = (): void => undefined;

/** iOS says Unknown until its radio has started and the user has answered its prompt. */
function settledState(manager: BleManager): Promise<string> {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      if (state === 'Unknown' || state === 'Resetting') return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

async function serialPortOf(device: Device): Promise<{ output: Characteristic; input: Characteristic }> {
  const services = await device.services();
  for (const { service, notify, write } of SERIAL_SERVICES) {
    const characteristics = await services.find(({ uuid }) => uuid === service)?.characteristics();
    const output = characteristics?.find(({ uuid }) => uuid === notify);
    const input = characteristics?.find(({ uuid }) => uuid === write);
    if (output && input) return { output, input };
  }
  throw new CodedError('rtk.no_serial_service');
}

export function bleReceiver(
  createManager: () => Promise<BleManager>,
  askPermission: AskPermission,
): Receiver {
  let created: Promise<BleManager> | undefined;
  let closing: Promise<unknown> | undefined;
  const theManager = (): Promise<BleManager> => (created ??= createManager());

  async function prepare(use: BluetoothUse): Promise<void> {
    await askPermission(use);
    const state = await settledState(await theManager());
    if (state === 'Unauthorized') throw new CodedError('rtk.bluetooth_denied');
    if (state === 'Unsupported') throw new CodedError('rtk.no_bluetooth');
    if (state !== 'PoweredOn') throw new CodedError('rtk.bluetooth_off');
  }

  return {
    prepare: () => prepare('connect'),

    async scan(onFound, signal) {
      await prepare('scan');
      const manager = await theManager();
      if (signal.aborted) return;
      // Many receivers leave their serial service out of their advertisement, so the scan has no filter.
      await new Promise<void>((resolve, reject) => {
        const fail = (cause: unknown): void => reject(new CodedError('rtk.scan_failed', {}, { cause }));
        onAbort(signal, resolve);
        createAlarm(signal).set(SCAN_MS, resolve);
        manager
          .startDeviceScan(null, null, (error, device) => {
            const name = device?.localName ?? device?.name;
            if (error) fail(error);
            else if (device && name) onFound({ address: device.id, name });
          })
          .catch(fail);
      }).finally(() => manager.stopDeviceScan().catch(alreadyStopped));
    },

    async open(address, { signal, onData, onLost }) {
      const manager = await theManager();
      const close = (): void =>
        void (closing = manager.cancelDeviceConnection(address).catch(alreadyStopped));
      await closing;
      const connecting = manager.connectToDevice(address, { timeout: CONNECT_TIMEOUT_MS });
      onAbort(signal, close);
      const connected = await connecting;
      if (signal.aborted) {
        close();
        throw new CodedError('rtk.receiver_timeout');
      }
      const disconnection = manager.onDeviceDisconnected(address, onLost);
      onAbort(signal, () => disconnection.remove());

      // A radio that refuses a larger packet still works with the least.
      await connected.requestMTU(WANTED_MTU).catch(() => connected);
      const device = await connected.discoverAllServicesAndCharacteristics();
      const { output, input } = await serialPortOf(device);
      const monitor = output.monitor((error, update) => {
        if (signal.aborted) return;
        if (error) onLost();
        else if (update?.value) onData(toByteArray(update.value));
      });
      onAbort(signal, () => monitor.remove());

      return {
        writeBytes: Math.min(Math.max(device.mtu, LEAST_MTU), WANTED_MTU) - ATT_HEADER_BYTES,
        async write(bytes) {
          const value = fromByteArray(bytes);
          await (input.isWritableWithoutResponse
            ? input.writeWithoutResponse(value)
            : input.writeWithResponse(value));
        },
      };
    },
  };
}
