import { attitudeAt, headingOf } from '@/src/domain/compass/heading';
import { SAMPLE_INTERVAL_MS, type MotionSample, type MotionSensors } from './motion';

interface OrientationEvent extends DeviceOrientationEvent {
  webkitCompassHeading?: number;
  webkitCompassAccuracy?: number;
}

/** Absent on a page that is not served over HTTPS. */
const orientation = globalThis.DeviceOrientationEvent as
  { requestPermission?(): Promise<unknown> } | undefined;

function sampleOf(event: OrientationEvent): MotionSample | null {
  const { alpha, beta, gamma, absolute, webkitCompassHeading, webkitCompassAccuracy = -1 } = event;
  if (alpha === null || beta === null || gamma === null) return null;
  if (webkitCompassHeading === undefined) {
    return absolute ? { ...attitudeAt(alpha, beta, gamma), inMicrotesla: false, accuracy: null } : null;
  }

  // Safari's alpha has an arbitrary zero, so it is replaced by the one that gives Safari's own heading.
  const unturned = headingOf(attitudeAt(0, beta, gamma), 'edge');
  if (unturned === null || webkitCompassHeading < 0) return null;
  const attitude = attitudeAt(unturned - webkitCompassHeading, beta, gamma);
  return { ...attitude, inMicrotesla: false, accuracy: { degrees: webkitCompassAccuracy } };
}

export const deviceSensors: MotionSensors = {
  askPermission: orientation?.requestPermission?.bind(orientation),
  watch(tell) {
    const type = 'ondeviceorientationabsolute' in window ? 'deviceorientationabsolute' : 'deviceorientation';
    let repeat: ReturnType<typeof setInterval> | undefined;

    // A browser reports only changes, and a lost sensor as an event of nulls. Until either, the last one holds.
    function onOrientation(event: OrientationEvent): void {
      clearInterval(repeat);
      const sample = sampleOf(event);
      if (!sample) return;
      repeat = setInterval(() => tell(sample), SAMPLE_INTERVAL_MS);
      tell(sample);
    }

    window.addEventListener(type, onOrientation);
    return () => {
      window.removeEventListener(type, onOrientation);
      clearInterval(repeat);
    };
  },
};
