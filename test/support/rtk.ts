import { atom, createStore } from 'jotai/vanilla';
import { nmeaOf } from '@/dev/rtk/nmeaOutput';
import { SITE } from '@/dev/rtk/site';
import { tangentPlaneAt } from '@/src/domain/geodesy/enu';
import { createNmeaReader } from '@/src/domain/gnss/nmea';
import { createRtkService } from '@/src/services/rtk';
import { createSavedValues } from '@/src/services/storage/savedValues';
import { memoryAdapters } from './coreAdapters';

/** Text is taken a byte a character. */
export const bytesOf = (...parts) =>
  new Uint8Array(
    Buffer.concat(parts.map((part) => (typeof part === 'string' ? Buffer.from(part, 'latin1') : part))),
  );

/** Cuts bytes into reads of these sizes, repeated as needed. */
export function cut(bytes, sizes) {
  const reads = [];
  for (let at = 0; at < bytes.length; at += reads.at(-1).length) {
    reads.push(bytes.subarray(at, at + sizes[reads.length % sizes.length]));
  }
  return reads;
}

export function epochsIn(bytes, sizes = [Infinity]) {
  const epochs = [];
  cut(bytes, sizes).forEach(createNmeaReader((epoch) => epochs.push(epoch)));
  return epochs;
}

/** The output of a fixed receiver at this second of the day, with its antenna so many metres from the site. */
export const outputAt = (second, { e = 0, n = 0, u = 0, ...report } = {}) =>
  nmeaOf({
    timeMs: Math.round(second * 1000),
    fix: 'fixed',
    antenna: tangentPlaneAt(SITE).toPosition({ e, n, u }),
    ...report,
  });

/** The RTK service of one sign-in, on a device held in memory. */
export async function openRtk(adapters, core = memoryAdapters('')) {
  const state = createStore();
  const signIn = new AbortController();
  const foregroundAtom = atom(true);
  const saved = createSavedValues(core.storage, 'saved/', state);
  await saved.load();
  const rtk = createRtkService({ ...core, state, saved, foregroundAtom, closed: signIn.signal }, adapters);
  return {
    ...rtk,
    core,
    saved,
    now: (name) => state.get(rtk.live[name]),
    captureState: () => state.get(rtk.capturer.stateAtom),
    setForeground: (foreground) => state.set(foregroundAtom, foreground),
    signOut: () => signIn.abort(),
  };
}
