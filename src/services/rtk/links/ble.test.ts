import { expect, test, vi } from 'vitest';
import { linkUser, wait, withFakeClock } from '@/test/support/rtkField';
import { bleReceiver } from './ble';
import { SERIAL_SERVICES } from './serialServices';

withFakeClock();

const NORDIC = {
  service: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  write: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
  notify: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
};

/**
 * react-native-ble-plx with its faults: the state starts as Unknown, values are base64, the MTU reads 23 until
 * discovery, the request for a larger one may fail, and a removed monitor is told of an error.
 */
function radio({
  state = 'PoweredOn',
  mtu = 185,
  refusesMtu = false,
  serial = NORDIC,
  acknowledged = false,
  connectMs = 0,
} = {}) {
  const air = { connected: false, scanning: false, writes: [] };
  const characteristics = [...new Set([serial.write, serial.notify])].map((uuid) => ({
    uuid,
    isWritableWithoutResponse: !acknowledged,
    writeWithResponse: async (value) => air.writes.push([uuid, 'acknowledged', value]),
    writeWithoutResponse: async (value) => air.writes.push([uuid, 'plain', value]),
    monitor(listener) {
      if (uuid === serial.notify) air.notify = listener;
      return { remove: () => listener(new Error('Operation was cancelled'), null) };
    },
  }));
  const services = [
    { uuid: 'battery' },
    { uuid: serial.service, characteristics: async () => characteristics },
  ];
  const manager = {
    onStateChange(listener) {
      queueMicrotask(() => ['Unknown', state].forEach(listener));
      return { remove: vi.fn() };
    },
    startDeviceScan: async (_services, _options, listener) =>
      void Object.assign(air, { scanning: true, advertise: listener }),
    stopDeviceScan: async () => void (air.scanning = false),
    async connectToDevice(_id, options) {
      if (connectMs) await new Promise((resolve) => setTimeout(resolve, connectMs));
      if (options.requestMTU && refusesMtu) throw new Error('MTU change failed');
      air.connected = true;
      return {
        mtu: 23,
        requestMTU: () =>
          refusesMtu ? Promise.reject(new Error('MTU change failed')) : Promise.resolve({ mtu: 23 }),
        discoverAllServicesAndCharacteristics: async () => ({ mtu, services: async () => services }),
      };
    },
    async cancelDeviceConnection() {
      if (!air.connected) throw new Error('Device is not connected');
      air.connected = false;
    },
    onDeviceDisconnected(_id, listener) {
      air.drop = listener;
      return { remove: () => (air.drop = null) };
    },
  };
  const createManager = vi.fn(async () => manager);
  return {
    air,
    createManager,
    receiver: bleReceiver(createManager, async () => undefined),
    user: linkUser(),
  };
}

test.each([NORDIC, ...SERIAL_SERVICES.slice(1)])(
  'carries bytes both ways over the service $service',
  async (serial) => {
    const { air, receiver, user } = radio({ serial });
    await (await receiver.open('AA', user)).write(Uint8Array.of(0xd3, 0, 0xff));
    air.notify(null, { value: 'JEf/' });
    expect([user.received, air.writes]).toEqual([[0x24, 0x47, 0xff], [[serial.write, 'plain', '0wD/']]]);
  },
);

test.each([
  [{ mtu: 185 }, 182],
  [{ mtu: 517 }, 244],
  [{ mtu: 23, refusesMtu: true }, 20],
])('sizes writes to the link: %o takes %i bytes', async (link, bytes) => {
  const { receiver, user } = radio(link);
  expect((await receiver.open('AA', user)).writeBytes).toBe(bytes);
});

test('writes with a response where the characteristic needs one', async () => {
  const { air, receiver, user } = radio({ acknowledged: true });
  await (await receiver.open('AA', user)).write(Uint8Array.of(1));
  expect(air.writes[0][1]).toBe('acknowledged');
});

test.each([
  ['PoweredOff', 'rtk.bluetooth_off'],
  ['Unauthorized', 'rtk.bluetooth_denied'],
  ['Unsupported', 'rtk.no_bluetooth'],
])('the radio starts on first use, and %s is %s', async (state, code) => {
  const { receiver, createManager } = radio({ state });
  expect(createManager).not.toHaveBeenCalled();
  await expect(receiver.prepare('AA')).rejects.toMatchObject({ code });
});

test('a device with no serial service is named as such', async () => {
  const { receiver, user } = radio({ serial: { ...NORDIC, service: 'heart rate' } });
  await expect(receiver.open('AA', user)).rejects.toMatchObject({ code: 'rtk.no_serial_service' });
});

test('a drop is reported, and closing is not', async () => {
  const { air, receiver, user } = radio();
  await receiver.open('AA', user);
  air.drop();
  user.close();
  expect([user.onLost.mock.calls.length, air.connected, air.drop]).toEqual([1, false, null]);
});

test('a connect that succeeds after it was given up is closed', async () => {
  const { air, receiver, user } = radio({ connectMs: 5000 });
  const failure = receiver.open('AA', user).catch((error) => error.code);
  await wait(1);
  user.close();
  await wait(4);
  expect([await failure, air.connected]).toEqual(['rtk.receiver_timeout', false]);
});

test('a scan lists named devices, and stops by itself or on an error', async () => {
  const { air, receiver, user } = radio();
  const found = [];
  const scan = receiver.scan((sighting) => found.push(sighting), user.signal);
  await wait();
  air.advertise(null, { id: 'AA', name: null, localName: 'Rover' });
  air.advertise(null, { id: 'BB', name: null, localName: null });
  await Promise.all([wait(12), scan]);
  expect([found, air.scanning]).toEqual([[{ address: 'AA', name: 'Rover' }], false]);

  const second = receiver.scan(vi.fn(), user.signal);
  await wait();
  air.advertise(new Error('Location services are disabled'), null);
  await expect(second).rejects.toMatchObject({ code: 'rtk.scan_failed' });
  expect(air.scanning).toBe(false);
});
