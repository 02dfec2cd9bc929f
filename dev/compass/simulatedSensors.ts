import { atom, createStore, type PrimitiveAtom } from 'jotai/vanilla';
import { attitudeAt } from '@/src/domain/compass/heading';
import type { ReportedAccuracy } from '@/src/domain/compass/trust';
import { plus, scaled } from '@/src/domain/compass/vectors';
import { SAMPLE_INTERVAL_MS, type MotionSample, type MotionSensors } from '@/src/services/compass/motion';
import type { AtomStore } from '@/src/services/state';

const LEVEL_FIELD_UT = 30;
const DOWNWARD_FIELD_UT = { natural: 40, nearSteel: 85 };

export interface SensorSettings {
  /** `device` hands over to the platform's real adapter. */
  source: 'simulated' | 'silent' | 'device';
  headingDeg: number;
  /** 0 is flat and 90 upright. */
  pitchDeg: number;
  rollDeg: number;
  noiseUt: number;
  accuracy: ReportedAccuracy | null;
  nearSteel: boolean;
}

export interface SimulatedSensors extends MotionSensors {
  state: AtomStore;
  settingsAtom: PrimitiveAtom<SensorSettings>;
  /** Takes effect with a sample at once. */
  set(changes: Partial<SensorSettings>): void;
}

function sampleOf({
  headingDeg,
  pitchDeg,
  rollDeg,
  noiseUt,
  accuracy,
  nearSteel,
}: SensorSettings): MotionSample {
  const { down, field: north } = attitudeAt(-headingDeg, pitchDeg, rollDeg);
  const noise = (): number => noiseUt * Math.sqrt(12) * (Math.random() - 0.5);
  const field = plus(
    scaled(north, LEVEL_FIELD_UT),
    scaled(down, DOWNWARD_FIELD_UT[nearSteel ? 'nearSteel' : 'natural']),
  );
  // The natural field is that of no real place, so it is not offered for comparison with the model's.
  return {
    down,
    field: plus(field, { x: noise(), y: noise(), z: noise() }),
    inMicrotesla: nearSteel,
    accuracy,
  };
}

export function simulateSensors(device: MotionSensors): SimulatedSensors {
  const state = createStore();
  const settingsAtom = atom<SensorSettings>({
    source: 'simulated',
    headingDeg: 12.6,
    pitchDeg: 0,
    rollDeg: 0,
    noiseUt: 0,
    accuracy: { level: 3 },
    nearSteel: false,
  });

  const start: MotionSensors['watch'] = (tell) => {
    const settings = state.get(settingsAtom);
    if (settings.source === 'device') return device.watch(tell);
    if (settings.source === 'silent') return () => undefined;
    const timer = setInterval(() => tell(sampleOf(settings)), SAMPLE_INTERVAL_MS);
    tell(sampleOf(settings));
    return () => clearInterval(timer);
  };

  return {
    state,
    settingsAtom,
    askPermission: device.askPermission,
    set: (changes) => state.set(settingsAtom, (settings) => ({ ...settings, ...changes })),
    watch(tell) {
      let stop = start(tell);
      const unsubscribe = state.sub(settingsAtom, () => {
        stop();
        stop = start(tell);
      });
      return () => {
        unsubscribe();
        stop();
      };
    },
  };
}
