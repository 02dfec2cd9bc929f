import type { ReactNode } from 'react';
import type { Guidance } from '@/src/domain/survey/guidance';
import { NO_VALUE } from '@/src/domain/survey/units';
import type { LiveGuidance } from '@/src/hooks/survey/useGuidance';
import { useLiveValue } from '@/src/hooks/useLiveValue';

/** Goes inside a `Text`, so that an epoch changes a string and nothing around it. */
export function LiveText({ live, of }: { live: LiveGuidance; of(guidance: Guidance): string }): ReactNode {
  return useLiveValue(live, of) ?? NO_VALUE;
}
