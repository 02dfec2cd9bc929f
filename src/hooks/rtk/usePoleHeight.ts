import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useAccount } from '../useServices';

export interface PoleQuestion {
  onSaved?(poleHeightM: number): void;
}

/** The pole height sheet is open while this is set. */
export const poleQuestionAtom = atom<PoleQuestion | null>(null);

export interface PoleHeight {
  /** Of the receiver in use. Null with no receiver, or before it has been asked for. */
  poleHeightM: number | null;
  edit(): void;
}

export function usePoleHeight(): PoleHeight {
  const device = useAtomValue(useAccount().rtk.live.device);
  const ask = useSetAtom(poleQuestionAtom);
  return { poleHeightM: device?.poleHeightM ?? null, edit: () => ask(device && {}) };
}
