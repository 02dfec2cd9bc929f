import type { Adapters } from '@/src/services/features';
import type { StandIn } from '../standIn';

export function compassStandIn(_real: Adapters): StandIn {
  return { adapters: {} };
}
