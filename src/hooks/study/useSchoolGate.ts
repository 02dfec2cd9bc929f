import type { SchoolId } from '@/src/contract/study';
import type { PaidFeature } from '@/src/domain/membership/tiers';
import { schools } from '@/src/services/study/schools';
import { useGate } from '../membership/useGate';

interface SchoolGate {
  /** The paid feature that a school needs and the user lacks. */
  lockOf(school: SchoolId): PaidFeature | null;
  /** For a tap. A refusal opens the upsell sheet. */
  admit(school: SchoolId): boolean;
}

export function useSchoolGate(): SchoolGate {
  const gate = useGate();
  return {
    lockOf(school) {
      const { paid } = schools[school];
      return paid && !gate.allows(paid) ? paid : null;
    },
    admit(school) {
      const { paid } = schools[school];
      return !paid || gate.admit(paid);
    },
  };
}
