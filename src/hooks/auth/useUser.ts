import { useAtomValue } from 'jotai';
import type { User } from '@/src/contract/auth';
import { useAccount } from '../useServices';

export function useUser(): User {
  return useAtomValue(useAccount().userAtom);
}
