import type { StaffAction } from '@/src/contract/staff';
import type { Phrase } from '@/src/services/language/translator';
import { useSay } from '../useWords';

/** What a logged action is called, from the translations of the feature that logged it. */
export function useActionText(): (entry: StaffAction) => string {
  const say = useSay();
  return ({ action }) => say(action.replace('.', ':actions.') as Phrase, { defaultValue: action });
}
