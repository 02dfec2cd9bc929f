import { elapsedMs } from '@/src/domain/gnss/epoch';
import { createNmeaReader } from '@/src/domain/gnss/nmea';

const STAR = 0x2a;
const USUAL_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 5000;

export interface Burst {
  bytes: Uint8Array;
  /** Until the next burst. */
  pauseMs: number;
}

/** Cuts a receiver's log after each epoch, so that it can be played at the pace at which it was written. */
export function toBursts(log: Uint8Array): Burst[] {
  const cuts: { end: number; timeMs: number | null }[] = [];
  let end = 0;
  const read = createNmeaReader(({ timeMs }) => cuts.push({ end, timeMs }));
  for (let star = log.indexOf(STAR); star >= 0; star = log.indexOf(STAR, end)) {
    const start = end;
    end = star + 3;
    read(log.subarray(start, end));
  }

  return cuts.map((cut, at) => {
    const nextTimeMs = cuts[at + 1]?.timeMs ?? null;
    const pauseMs =
      cut.timeMs === null || nextTimeMs === null ? USUAL_PAUSE_MS : elapsedMs(cut.timeMs, nextTimeMs);
    return { bytes: log.subarray(cuts[at - 1]?.end, cut.end), pauseMs: Math.min(pauseMs, LONGEST_PAUSE_MS) };
  });
}
