import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmDiscard } from '@/src/hooks/useConfirmDiscard';
import { useAppNavigation } from './useAppNavigation';

/** Asks before a screen with unsaved input is left. Call the result after saving, to leave without the question. */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const released = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    if (released.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
  };
}
