import { fromByteArray, toByteArray } from 'base64-js';
import type BluetoothClassic from 'react-native-bluetooth-classic';
import { CodedError } from '@/src/domain/errors';
import { takeTurns } from '../../inTurn';
import { onAbort } from '../lifetime';
import type { AskPermission, Link, LinkUser, Receiver, Sighting } from '../link';

type Library = typeof BluetoothClassic;

const WRITE_BYTES = 512;

/** The serial profile, on Android. Receivers are paired in the phone's own settings. */
export function classicReceiver(load: () => Promise<Library>, askPermission: AskPermission): Receiver {
  // A connect cannot be cancelled. The next waits for it, or closing a late success would close the new link.
  const inTurn = takeTurns();

  async function pairedDevices(): Promise<Sighting[]> {
    await askPermission('connect');
    const library = await load();
    if (!(await library.isBluetoothEnabled())) throw new CodedError('rtk.bluetooth_off');
    const paired = await library.getBondedDevices();
    return paired.filter(({ type }) => type !== 'LOW_ENERGY').map(({ name, address }) => ({ name, address }));
  }

  async function open(address: string, { signal, onData, onLost }: LinkUser): Promise<Link> {
    const library = await load();
    // Closing a link that has already dropped is refused, and changes nothing.
    const close = (): Promise<boolean> => library.disconnectFromDevice(address).catch(() => false);
    if (!signal.aborted) await library.connectToDevice(address, { connectionType: 'binary' });
    if (signal.aborted) {
      await close();
      throw new CodedError('rtk.receiver_timeout');
    }

    // At once: with no listener, the library's small buffer overflows and drops the link.
    const subscriptions = [
      library.onDeviceRead(address, ({ data }) => onData(toByteArray(data.replace(/\s/g, '')))),
      library.onDeviceDisconnected(({ device }) => device.address === address && onLost()),
    ];
    onAbort(signal, () => {
      for (const subscription of subscriptions) subscription.remove();
      void inTurn(close);
    });

    return {
      writeBytes: WRITE_BYTES,
      write: async (bytes) => void (await library.writeToDevice(address, fromByteArray(bytes), 'base64')),
    };
  }

  return {
    async prepare(address) {
      const paired = await pairedDevices();
      if (!paired.some((device) => device.address === address)) throw new CodedError('rtk.not_paired');
    },
    scan: async (onFound) => (await pairedDevices()).forEach((device) => onFound(device)),
    open: (address, user) => inTurn(() => open(address, user)),
  };
}
