import { expect, test } from 'vitest';
import { linkUser, wait, withFakeClock } from '@/test/support/rtkField';
import { classicReceiver } from './classic';

withFakeClock();

/**
 * react-native-bluetooth-classic with its faults: a connect has no timeout, reads are lines of text unless
 * binary is asked for, base64 has line breaks, a bare string goes out as UTF-8, and listening too early throws.
 */
function radio({ enabled = true, connectMs = 0 } = {}) {
  const air = { connected: false, written: [], listeners: new Map() };
  const listen = (name, listener) => {
    air.listeners.set(name, listener);
    return { remove: () => air.listeners.delete(name) };
  };
  const library = {
    isBluetoothEnabled: async () => enabled,
    getBondedDevices: async () => [
      { name: 'Rover', address: 'AA', type: 'DUAL' },
      { name: 'Watch', address: 'BB', type: 'LOW_ENERGY' },
    ],
    async connectToDevice(_address, { connectionType }) {
      if (connectMs) await new Promise((resolve) => setTimeout(resolve, connectMs));
      air.connected = true;
      air.send = (bytes) => {
        const base64 = Buffer.from(bytes)
          .toString('base64')
          .replace(/.{1,76}/g, '$&\n');
        air.listeners.get('read')({
          data: connectionType === 'binary' ? base64 : Buffer.from(bytes).toString('ascii'),
        });
      };
    },
    async disconnectFromDevice() {
      if (!air.connected) throw new Error('Not connected');
      air.connected = false;
    },
    onDeviceRead(_address, listener) {
      if (!air.connected) throw new Error('Cannot read, not currently connected');
      return listen('read', listener);
    },
    onDeviceDisconnected: (listener) => listen('drop', listener),
    writeToDevice: async (_address, message, encoding) => air.written.push(...Buffer.from(message, encoding)),
  };
  return {
    air,
    user: linkUser(),
    receiver: classicReceiver(
      async () => library,
      async () => undefined,
    ),
  };
}

test('carries every byte value both ways', async () => {
  const { air, receiver, user } = radio();
  const everyByte = Array.from({ length: 256 }, (_, byte) => byte);
  await (await receiver.open('AA', user)).write(Uint8Array.from(everyByte));
  air.send(everyByte);
  expect([user.received, air.written]).toEqual([everyByte, everyByte]);
});

test('lists paired devices that have a serial port, and refuses others', async () => {
  const { receiver } = radio();
  const found = [];
  await receiver.scan((sighting) => found.push(sighting));
  expect(found).toEqual([{ name: 'Rover', address: 'AA' }]);
  await expect(receiver.prepare('CC')).rejects.toMatchObject({ code: 'rtk.not_paired' });
  await expect(radio({ enabled: false }).receiver.prepare('AA')).rejects.toMatchObject({
    code: 'rtk.bluetooth_off',
  });
});

test('reports its own drop and not a headset’s, and leaves no listener', async () => {
  const { air, receiver, user } = radio();
  await receiver.open('AA', user);
  for (const address of ['DD', 'AA']) air.listeners.get('drop')({ device: { address } });
  user.close();
  await wait();
  expect([user.onLost.mock.calls.length, air.connected, air.listeners.size]).toEqual([1, false, 0]);
});

test('a connect that succeeds too late is closed, without harm to the next', async () => {
  const { air, receiver, user } = radio({ connectMs: 15_000 });
  const late = receiver.open('AA', user).catch((error) => error.code);
  await wait(10);
  user.close();
  const next = receiver.open('AA', linkUser());
  await wait(5);
  expect([await late, air.connected]).toEqual(['rtk.receiver_timeout', false]);
  await Promise.all([wait(15), next]);
  expect(air.connected).toBe(true);
});
