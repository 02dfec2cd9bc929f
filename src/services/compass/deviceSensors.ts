import { getForegroundPermissionsAsync, watchHeadingAsync } from 'expo-location';
import { Accelerometer, DeviceMotion, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { ReportedAccuracy } from '@/src/domain/compass/trust';
import { plus, scaled, type Vector } from '@/src/domain/compass/vectors';
import { toRadians } from '@/src/domain/geodesy/angles';
import { SAMPLE_INTERVAL_MS, type MotionSensors } from './motion';

type Subscription = Promise<{ remove(): void } | null>;

async function watchDown(tell: (down: Vector, screenTurnDeg?: number) => void): Subscription {
  if (await DeviceMotion.isAvailableAsync()) {
    DeviceMotion.setUpdateInterval(SAMPLE_INTERVAL_MS);
    return DeviceMotion.addListener(({ accelerationIncludingGravity: total, acceleration, orientation }) => {
      // iOS reports how the phone is held here, while its screen stays upright.
      const screenTurnDeg = Platform.OS === 'android' ? orientation : 0;
      // Android's first events can lack either vector.
      if (total && acceleration) tell(plus(total, scaled(acceleration, -1)), screenTurnDeg);
    });
  }
  // A phone with no gyroscope. At rest, Android's accelerometer points up and iOS's down.
  Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  return Accelerometer.addListener((force) => tell(scaled(force, Platform.OS === 'android' ? -1 : 1)));
}

async function watchField(tell: (field: Vector) => void): Subscription {
  if (!(await Magnetometer.isAvailableAsync())) return null;
  Magnetometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  return Magnetometer.addListener(tell);
}

/** The level comes only with the system's own heading, which needs the location permission. */
async function watchAccuracy(tell: (accuracy: ReportedAccuracy) => void): Subscription {
  if (!(await getForegroundPermissionsAsync()).granted) return null;
  return watchHeadingAsync(({ accuracy }) => tell({ level: accuracy }));
}

/** Sensors keep the hardware's axes, while Android may turn the screen of a tablet or an unfolded phone. */
function inScreenAxes({ x, y, z }: Vector, screenTurnDeg: number): Vector {
  const [sin, cos] = [Math.sin(toRadians(screenTurnDeg)), Math.cos(toRadians(screenTurnDeg))];
  return { x: x * cos - y * sin, y: x * sin + y * cos, z };
}

export const deviceSensors: MotionSensors = {
  watch(tell) {
    let down: Vector | null = null;
    let accuracy: ReportedAccuracy | null = null;
    let turnDeg = 0;
    let stopped = false;
    // A sensor that fails to start stays silent, and the screen says so.
    const subscriptions = [
      watchDown((latest, screenTurnDeg = 0) => {
        turnDeg = screenTurnDeg;
        down = inScreenAxes(latest, turnDeg);
      }),
      watchAccuracy((latest) => (accuracy = latest)),
      watchField((field) => {
        if (down && !stopped)
          tell({ down, field: inScreenAxes(field, turnDeg), inMicrotesla: true, accuracy });
      }),
    ].map((starting) => starting.catch(() => null));

    return () => {
      stopped = true;
      for (const subscription of subscriptions) void subscription.then((started) => started?.remove());
    };
  },
};
