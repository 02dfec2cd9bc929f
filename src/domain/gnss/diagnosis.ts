import { COARSE_DECIMALS, MARGINAL_DECIMALS } from './captureCheck';
import { fixTypeOf } from './epoch';
import type { Solution } from './solution';

const FAR_BASE_M = 30_000;
const FEW_SATELLITES = 10;
const POOR_HDOP = 2;

export interface Symptoms {
  solution: Solution | null;
  /** The receiver has sent bytes, but never a GGA. */
  unreadable: boolean;
  caster: 'none' | 'down' | 'open';
  /** Corrections have lately come faster than the link could carry them. */
  dropping: boolean;
  baseDistanceM: number | null;
}

export type Diagnosis =
  | 'ready'
  | 'silent'
  | 'no_gga'
  | 'no_position'
  | 'caster_down'
  | 'caster_silent'
  | 'own_link_stale'
  | 'no_height'
  | 'coarse'
  | 'marginal'
  | 'not_measured'
  | 'no_corrections'
  | 'slow_link'
  | 'far_base'
  | 'poor_sky'
  | 'corrections_unused'
  | 'converging';

function diagnoseFixed({ h, minuteDecimals }: Solution): Diagnosis {
  if (h === null) return 'no_height';
  if (minuteDecimals <= COARSE_DECIMALS) return 'coarse';
  return minuteDecimals === MARGINAL_DECIMALS ? 'marginal' : 'ready';
}

/** The first thing that stands between a connected receiver and a good capture. */
export function diagnose({ solution, unreadable, caster, dropping, baseDistanceM }: Symptoms): Diagnosis {
  if (!solution) return unreadable ? 'no_gga' : 'silent';
  if (!solution.place) return 'no_position';
  if (solution.fixed) return diagnoseFixed(solution);
  if (caster === 'down') return 'caster_down';
  if (dropping) return 'slow_link';
  if (solution.stale) return caster === 'open' ? 'caster_silent' : 'own_link_stale';

  const type = fixTypeOf(solution);
  if (type === 'estimated' || type === 'manual' || type === 'simulated') return 'not_measured';
  if (caster === 'none' && type !== 'float') return 'no_corrections';
  if ((baseDistanceM ?? 0) > FAR_BASE_M) return 'far_base';
  if ((solution.satellites ?? Infinity) < FEW_SATELLITES || (solution.hdop ?? 0) > POOR_HDOP)
    return 'poor_sky';
  return type === 'float' ? 'converging' : 'corrections_unused';
}
