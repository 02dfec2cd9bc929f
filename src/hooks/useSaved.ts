import { useAtomValue } from 'jotai';
import { useCallback } from 'react';
import type { SavedValues, Slot, Update } from '@/src/services/storage/savedValues';
import { useAccount, useServices } from './useServices';
import { useToast } from './useToast';

/** Like `useState`. A write that fails is shown to the user. */
export type SavedState<Value> = [Value, (update: Update<Value>) => void];

function useSlot<Value>(values: SavedValues, slot: Slot<Value>): SavedState<Value> {
  const toast = useToast();
  const save = useCallback(
    (update: Update<Value>) => void values.set(slot, update).catch(toast.error),
    [values, slot, toast],
  );
  return [useAtomValue(values.atomOf(slot)), save];
}

/** A value of the signed-in user's that stays on this device. */
export function useSaved<Value>(slot: Slot<Value>): SavedState<Value> {
  return useSlot(useAccount().saved, slot);
}

/** A value of this device's, shared by its accounts. */
export function useSetting<Value>(slot: Slot<Value>): SavedState<Value> {
  return useSlot(useServices().settings, slot);
}
