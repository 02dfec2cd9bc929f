import { tangentPlaneAt, type Enu } from '@/src/domain/geodesy/enu';
import { toUtf8 } from '@/src/domain/gnss/bytes';
import { createAlarm } from '@/src/services/rtk/lifetime';
import type { Link, LinkUser } from '@/src/services/rtk/link';
import { nmeaOf } from './nmeaOutput';
import type { Burst } from './recording';
import { createSettings, type Settings } from './settings';
import { SIMULATED_POLE_M, SITE } from './site';

const ACCURACY_M = { fixed: 0.009, float: 0.35, single: 1.8, none: undefined };
/** Each epoch lands this far round a circle from the last, so that any four of them span nearly all of it. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

export interface ReceiverSettings {
  fix: keyof typeof ACCURACY_M;
  /** Of the pole's tip, from the site. */
  offset: Enu;
  /** How far each epoch is from the truth. */
  noiseM: number;
  correctionAgeS: number;
  rateHz: number;
  /** How many times faster than a real clock the receiver's runs. */
  speed: number;
  /** The link stays up and carries nothing. */
  silent: boolean;
  inRange: boolean;
  /** Played in a loop in place of the made-up output. */
  recording: { name: string; bursts: Burst[] } | null;
  /** Offers to walk on after each capture. */
  guided: boolean;
}

export interface SimulatedReceiver extends Settings<ReceiverSettings> {
  open(user: LinkUser): Promise<Link>;
}

export function createSimulatedReceiver(): SimulatedReceiver {
  const plane = tangentPlaneAt(SITE);
  const settings = createSettings<ReceiverSettings>({
    fix: 'fixed',
    offset: { e: 0, n: 0, u: 0 },
    noiseM: 0,
    correctionAgeS: 1,
    rateHz: 1,
    speed: 1,
    silent: false,
    inRange: true,
    recording: null,
    guided: true,
  });
  let timeMs = Date.now();
  let epochs = 0;
  let playing: Burst[] | undefined;

  function nextBurst(): Burst {
    const { fix, offset, noiseM, correctionAgeS, rateHz, recording } = settings.get();
    epochs = recording?.bursts === playing ? epochs + 1 : 0;
    playing = recording?.bursts;
    const recorded = playing?.[epochs % playing.length];
    if (recorded) return recorded;

    const pauseMs = 1000 / rateHz;
    timeMs += pauseMs;
    const turn = epochs * GOLDEN_ANGLE;
    const tip = plane.toPosition({
      ...offset,
      e: offset.e + noiseM * Math.sin(turn),
      n: offset.n + noiseM * Math.cos(turn),
    });
    const antenna = { ...tip, h: tip.h + SIMULATED_POLE_M };
    return {
      bytes: toUtf8(nmeaOf({ timeMs, fix, antenna, correctionAgeS, accuracyM: ACCURACY_M[fix] })),
      pauseMs,
    };
  }

  async function open({ signal, onData, onLost }: LinkUser): Promise<Link> {
    if (!settings.get().inRange) throw new Error('The simulated receiver is out of range');
    const clock = createAlarm(signal);

    function tick(): void {
      const { inRange, silent, speed } = settings.get();
      if (!inRange) return onLost();
      const { bytes, pauseMs } = nextBurst();
      clock.set(pauseMs / speed, tick);
      if (!silent) onData(bytes);
    }

    clock.set(0, tick);
    return { writeBytes: 244, write: async () => undefined };
  }

  return { ...settings, open };
}
