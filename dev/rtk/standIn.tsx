import type { Adapters } from '@/src/services/features';
import type { StandIn } from '../standIn';

export function rtkStandIn(_real: Adapters): StandIn {
  return { adapters: {} };
}
