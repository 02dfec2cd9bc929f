import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useAccount } from './useServices';

/** Whether this screen is the one on top, in an app that is in front. */
export function useInView(): boolean {
  const focused = useIsFocused();
  return useAtomValue(useAccount().foregroundAtom) && focused;
}
