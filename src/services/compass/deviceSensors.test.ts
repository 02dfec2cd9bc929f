import fc from 'fast-check';
import { createStore } from 'jotai/vanilla';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { turnBetween, wrapDegrees } from '@/src/domain/bearings/angles';
import { headingOf } from '@/src/domain/compass/heading';
import { cross, dot, plus, scaled } from '@/src/domain/compass/vectors';
import { toDegrees, toRadians } from '@/src/domain/geodesy/angles';
import { createCompassService } from '.';
import { deviceSensors as phoneSensors } from './deviceSensors';

const phone = vi.hoisted(() => {
  const sensor = () => ({
    listeners: new Set(),
    async isAvailableAsync() {
      return this.available;
    },
    setUpdateInterval() {},
    addListener(listener) {
      this.listeners.add(listener);
      return { remove: () => this.listeners.delete(listener) };
    },
    emit(event) {
      this.listeners.forEach((listener) => listener(event));
    },
  });
  return {
    Platform: {},
    Accelerometer: sensor(),
    DeviceMotion: sensor(),
    Magnetometer: sensor(),
    heading: sensor(),
  };
});
vi.mock('react-native', () => phone);
vi.mock('expo-sensors', () => phone);
vi.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ granted: phone.heading.available }),
  watchHeadingAsync: async (listener) => phone.heading.addListener(listener),
}));

const { deviceSensors: browserSensors } = await import('./deviceSensors.web');

const G = 9.80665;
const [EAST, NORTH, UP] = [
  { x: 1, y: 0, z: 0 },
  { x: 0, y: 1, z: 0 },
  { x: 0, y: 0, z: 1 },
];
const EARTH_FIELD = { x: 0, y: 30, z: -40 };
const SHAKE = { x: 0.7, y: -1.1, z: 0.4 };

function turnedAbout(axis, degrees, vector) {
  const [sin, cos] = [Math.sin(toRadians(degrees)), Math.cos(toRadians(degrees))];
  return [
    scaled(vector, cos),
    scaled(cross(axis, vector), sin),
    scaled(axis, dot(axis, vector) * (1 - cos)),
  ].reduce(plus);
}

/** The phone's three axes in east, north and up: rolled about its line of sight, pitched, then turned to the heading. */
function poseOf({ sight = 'edge', heading, pitch = 0, roll = 0 }) {
  const atRest = sight === 'edge' ? [EAST, NORTH, UP] : [EAST, UP, scaled(NORTH, -1)];
  return atRest.map((axis) =>
    turnedAbout(UP, -heading, turnedAbout(EAST, pitch, turnedAbout(NORTH, roll, axis))),
  );
}

const felt = ([x, y, z], vector) => ({ x: dot(x, vector), y: dot(y, vector), z: dot(z, vector) });

function anglesOf([x, y, z]) {
  const isOnEnd = Math.hypot(y.x, y.y) < 1e-7;
  return {
    alpha: toDegrees(isOnEnd ? Math.atan2(x.y, x.x) : Math.atan2(-y.x, y.y)),
    beta: toDegrees(Math.atan2(y.z, Math.hypot(y.x, y.y))),
    gamma: isOnEnd ? 0 : toDegrees(Math.atan2(-x.z, z.z)),
  };
}

function onPhone(OS, hasGyroscope, orientation = 0, hardwareAxes = (screenAxes) => screenAxes) {
  phone.Platform.OS = OS;
  phone.DeviceMotion.available = hasGyroscope;
  return {
    sensors: phoneSensors,
    hold(held) {
      const pose = hardwareAxes(poseOf(held));
      phone.Accelerometer.emit(scaled(felt(pose, UP), OS === 'android' ? 1 : -1));
      phone.DeviceMotion.emit({
        orientation,
        acceleration: SHAKE,
        accelerationIncludingGravity: plus(SHAKE, scaled(felt(pose, UP), -G)),
      });
      phone.Magnetometer.emit(felt(pose, EARTH_FIELD));
    },
  };
}

function inBrowser(type, fieldsFor) {
  vi.stubGlobal('window', Object.assign(new EventTarget(), { [`on${type}`]: null }));
  const send = (fields) => window.dispatchEvent(Object.assign(new Event(type), fields));
  return {
    sensors: browserSensors,
    send,
    hold: (held) => send({ ...anglesOf(poseOf(held)), ...fieldsFor(held) }),
  };
}

const platforms = {
  iOS: () => onPhone('ios', true),
  'iOS without a gyroscope': () => onPhone('ios', false),
  Android: () => onPhone('android', true),
  'Android without a gyroscope': () => onPhone('android', false),
  'iOS held sideways': () => onPhone('ios', true, 90),
  // The hardware's top edge is then at the screen's left.
  'Android with its screen turned': () =>
    onPhone('android', true, 90, ([right, top, out]) => [top, scaled(right, -1), out]),
  Chromium: () => inBrowser('deviceorientationabsolute', () => ({ absolute: true })),
  Safari: () =>
    inBrowser('deviceorientation', ({ heading }) => ({
      alpha: 123,
      webkitCompassHeading: wrapDegrees(heading),
      webkitCompassAccuracy: 20,
    })),
};

beforeEach(() => {
  vi.useFakeTimers();
  phone.Magnetometer.available = true;
  phone.heading.available = false;
});
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
  Object.values(phone).forEach(({ listeners }) => listeners?.clear());
});

test.each(Object.keys(platforms))(
  '%s gives the heading within 0.05°, up to 60° from flat or upright',
  async (name) => {
    const { sensors, hold } = platforms[name]();
    let sample;
    sensors.watch((latest) => (sample = latest));
    await vi.advanceTimersByTimeAsync(0);

    const degrees = (limit) =>
      fc.integer({ min: -limit * 100, max: limit * 100 }).map((hundredths) => hundredths / 100);
    const attitudes = fc.record({
      sight: fc.constantFrom('edge', 'lens'),
      heading: degrees(180),
      pitch: degrees(60),
      roll: degrees(60),
    });
    const isWithin60 = ({ pitch, roll }) => Math.cos(toRadians(pitch)) * Math.cos(toRadians(roll)) >= 0.5;
    // Safari has one heading for both sights, and it is the lens's only when the phone is near upright.
    const isTold = ({ sight, pitch }) => name !== 'Safari' || sight === 'edge' || pitch >= -15;
    fc.assert(
      fc.property(attitudes.filter(isWithin60).filter(isTold), (held) => {
        hold(held);
        expect(Math.abs(turnBetween(held.heading, headingOf(sample, held.sight)))).toBeLessThan(0.05);
      }),
      { seed: 120, numRuns: 500 },
    );
  },
);

describe('the compass service', () => {
  async function watch({ sensors }) {
    const state = createStore();
    const compass = createCompassService({ state, closed: new AbortController().signal }, { sensors });
    const stop = compass.watch('edge', () => undefined);
    await vi.advanceTimersByTimeAsync(0);
    async function after(ms) {
      await vi.advanceTimersByTimeAsync(ms);
      return [compass.statusAtom, compass.headingAtom, compass.calibrationAtom].map((atom) =>
        state.get(atom),
      );
    }
    return { compass, stop, after };
  }

  test('reads without the location permission, and drops the reading when the sensor falls silent', async () => {
    const android = platforms.Android();
    const { after } = await watch(android);
    phone.DeviceMotion.emit({ interval: 33 });
    android.hold({ heading: 90 });
    expect(await after(100)).toEqual(['live', expect.closeTo(90), 'unknown']);
    expect(await after(2000)).toEqual(['silent', null, 'unknown']);
    android.hold({ heading: 10 });
    expect(await after(100)).toEqual(['live', expect.closeTo(10), 'unknown']);
  });

  test('has no reading on a phone with no magnetometer', async () => {
    phone.Magnetometer.available = false;
    const { after } = await watch(platforms.Android());
    expect(await after(2000)).toEqual(['absent', null, 'unknown']);
  });

  test.each(['iOS', 'Safari'])('passes on the accuracy that %s reports', async (name) => {
    phone.heading.available = true;
    const platform = platforms[name]();
    const { after } = await watch(platform);
    phone.heading.emit({ accuracy: 2 });
    platform.hold({ heading: 90 });
    expect(await after(100)).toEqual(['live', expect.closeTo(90), 'poor']);
  });

  test('keeps a still browser’s reading, until the browser says that the sensor is lost', async () => {
    const chromium = platforms.Chromium();
    const { after } = await watch(chromium);
    chromium.hold({ heading: 90 });
    expect(await after(5000)).toEqual(['live', expect.closeTo(90), 'unknown']);
    chromium.send({ alpha: null, beta: null, gamma: null, absolute: true });
    expect(await after(2000)).toEqual(['silent', null, 'unknown']);
  });

  test('hands the sensors from one screen to the next, and releases them after the last', async () => {
    const ios = platforms.iOS();
    const { compass, stop: leaveFirst, after } = await watch(ios);
    const leaveSecond = compass.watch('lens', () => undefined);
    leaveFirst();
    await after(0);
    ios.hold({ sight: 'lens', heading: 200 });
    expect(await after(100)).toEqual(['live', expect.closeTo(200), 'unknown']);

    leaveSecond();
    expect(await after(100)).toEqual(['starting', null, 'unknown']);
    expect([
      phone.Magnetometer.listeners.size,
      phone.DeviceMotion.listeners.size,
      vi.getTimerCount(),
    ]).toEqual([0, 0, 0]);
  });
});
