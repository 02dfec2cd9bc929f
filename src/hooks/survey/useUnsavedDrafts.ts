import { useAtomValue } from 'jotai';
import { DRAFTS, type Draft } from '@/src/services/survey/slots';
import { useRows } from '../useRows';
import { useAccount } from '../useServices';

const endOf = ({ points }: Draft): number => Date.parse(points.at(-1)?.capturedAt ?? '');

/** The captured work that is no record yet, the latest first. */
export function useUnsavedDrafts(): Draft[] {
  const rows = useRows();
  return useAtomValue(useAccount().saved.familyOf<Draft>(DRAFTS))
    .filter(({ id }) => !rows.stateOf(id))
    .sort((a, b) => endOf(b) - endOf(a));
}
