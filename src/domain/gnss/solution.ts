import { fixTypeOf, type Epoch } from './epoch';

export const STALE_AFTER_MS = 30_000;
export const SILENT_AFTER_MS = 3000;

/** An epoch, judged by how fresh its corrections were when it arrived. */
export interface Solution extends Epoch {
  stale: boolean;
  /** RTK fixed, on live corrections. */
  fixed: boolean;
}

/**
 * `casterSilentMs` is the time since the caster's last frame: infinite before its first, and null for
 * a receiver with a correction link of its own.
 */
export function toSolution(epoch: Epoch, casterSilentMs: number | null): Solution {
  const stale =
    (casterSilentMs ?? 0) >= STALE_AFTER_MS || (epoch.correctionAgeS ?? 0) * 1000 > STALE_AFTER_MS;
  const casterAgeS =
    casterSilentMs !== null && Number.isFinite(casterSilentMs) ? Math.round(casterSilentMs / 100) / 10 : null;
  return {
    ...epoch,
    correctionAgeS: epoch.correctionAgeS ?? casterAgeS,
    stale,
    fixed: fixTypeOf(epoch) === 'fixed' && !stale,
  };
}
