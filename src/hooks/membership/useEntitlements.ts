import { useAtomValue } from 'jotai';
import type { Holdings } from '@/src/domain/membership/entitlements';
import { entitlementsSlot } from '@/src/services/membership/standing';
import { useSaved } from '../useSaved';
import { useAccount } from '../useServices';

export function useEntitlements(): Holdings {
  const [entitlements] = useSaved(entitlementsSlot);
  return { entitlements, today: useAtomValue(useAccount().membership.todayAtom) };
}
