import { PermissionsAndroid, Platform } from 'react-native';
import { CodedError } from '@/src/domain/errors';
import { deviceSecrets } from '../storage/deviceSecrets';
import type { RtkAdapters } from './context';
import type { BluetoothUse } from './link';
import { bleReceiver } from './links/ble';
import { classicReceiver } from './links/classic';
import { networkReceiver, socketOpener } from './links/tcp';

/** iOS asks by itself on first use. Android ties scanning to location, and from version 12 has Bluetooth permissions too. */
async function askPermission(use: BluetoothUse): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const needed = [
    ...(Platform.Version >= 31 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : []),
    ...(use === 'scan' ? [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION] : []),
  ];
  const answers = Object.values(await PermissionsAndroid.requestMultiple(needed));
  if (answers.some((answer) => answer !== 'granted')) throw new CodedError('rtk.bluetooth_denied');
}

// Each library reaches for its native module as it loads, so it is loaded on first use.
const openSocket = socketOpener(async () => (await import('react-native-tcp-socket')).default);

export const rtkAdapters: RtkAdapters = {
  receivers: {
    ble: bleReceiver(async () => new (await import('react-native-ble-plx')).BleManager(), askPermission),
    ...(Platform.OS === 'android' && {
      bluetoothClassic: classicReceiver(
        async () => (await import('react-native-bluetooth-classic')).default,
        askPermission,
      ),
    }),
    network: networkReceiver(openSocket),
  },
  casters: { openSocket, passwords: deviceSecrets },
};
