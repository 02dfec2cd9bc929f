import { atom, type Atom } from 'jotai/vanilla';
import type { Place } from '@/src/contract/common';
import type { Sight } from '@/src/domain/compass/heading';
import { calibrationOf, type Calibration, type FieldMeasure } from '@/src/domain/compass/trust';
import type { AccountCore } from '../core';
import type { MotionSensors } from './motion';
import { createTrack, type Frame, type Track } from './track';

const READOUT_INTERVAL_MS = 100;
/** Silence is counted in readouts and not in time, so that a stalled app does not blame the sensor. */
const SILENT_AFTER_READOUTS = 15;

export interface CompassAdapters {
  sensors: MotionSensors;
  /** The phone's own position. It shows the system's prompts only if `mayAsk`. */
  locate(mayAsk: boolean): Promise<Place>;
}

/** A sensor that is `absent` never spoke, a `silent` one has stopped, and an `unreadable` one gives no heading. */
export type SensorStatus = 'starting' | 'live' | 'absent' | 'silent' | 'unreadable';

export interface CompassService
  extends Pick<CompassAdapters, 'locate'>, Pick<MotionSensors, 'askPermission'> {
  statusAtom: Atom<SensorStatus>;
  /** From magnetic north, ten times a second. Null unless the status is `live`. */
  headingAtom: Atom<number | null>;
  calibrationAtom: Atom<Calibration>;
  fieldAtom: Atom<FieldMeasure | null>;
  /** Runs the sensors until the result is called, or another screen takes them over. */
  watch(sight: Sight, onFrame: (frame: Frame) => void): () => void;
  lastSecond: Track['mean'];
}

export function createCompassService(
  { state, closed }: Pick<AccountCore, 'state' | 'closed'>,
  { sensors, locate }: CompassAdapters,
): CompassService {
  const statusAtom = atom<SensorStatus>('starting');
  const headingAtom = atom<number | null>(null);
  const calibrationAtom = atom<Calibration>('unknown');
  const fieldAtom = atom<FieldMeasure | null>(null);
  let running: { track: Track; stop(): void } | null = null;

  function publish(track: Track, otherwise: SensorStatus): void {
    const frame = track.latest();
    state.set(statusAtom, frame ? 'live' : otherwise);
    state.set(headingAtom, frame?.degrees ?? null);
    state.set(calibrationAtom, calibrationOf(frame?.accuracy ?? null));
    state.set(fieldAtom, track.field());
  }

  const watch: CompassService['watch'] = (sight, onFrame) => {
    running?.stop();
    const track = createTrack(sight);
    let heard = false;
    let quietReadouts = 0;

    const stopSensors = sensors.watch((sample) => {
      const frame = track.add(sample, performance.now());
      if (frame) onFrame(frame);
      if (!heard) publish(track, 'starting');
      heard = true;
      quietReadouts = 0;
    });
    const timer = setInterval(() => {
      if (++quietReadouts < SILENT_AFTER_READOUTS) return publish(track, heard ? 'unreadable' : 'starting');
      track.clear();
      publish(track, heard ? 'silent' : 'absent');
    }, READOUT_INTERVAL_MS);

    function stop(): void {
      if (running?.track !== track) return;
      running = null;
      stopSensors();
      clearInterval(timer);
      track.clear();
      publish(track, 'starting');
    }
    running = { track, stop };
    return stop;
  };

  closed.addEventListener('abort', () => running?.stop());
  return {
    statusAtom,
    headingAtom,
    calibrationAtom,
    fieldAtom,
    watch,
    lastSecond: () => running?.track.mean() ?? null,
    locate,
    askPermission: sensors.askPermission,
  };
}
