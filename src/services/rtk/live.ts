import { atom, type Atom, type PrimitiveAtom } from 'jotai/vanilla';
import type { Position } from '@/src/contract/common';
import type { NtripProfile, RtkDevice } from '@/src/contract/rtk';
import type { Solution } from '@/src/domain/gnss/solution';
import type { SavedValues } from '../storage/savedValues';
import { deviceIdSlot, devicesSlot, profileIdSlot, profilesSlot } from './slots';

export type RtkStatus = 'disconnected' | 'connecting' | 'float' | 'fixed';

export type Connection =
  | { phase: 'off' | 'connecting' | 'open' }
  | { phase: 'retrying'; error: unknown; retryAt: number }
  | { phase: 'failed'; error: unknown };

export interface Traffic {
  receiverBytes: number;
  epochs: number;
  casterBytes: number;
  forwardedBytes: number;
  /** Corrections have lately been dropped because the link could not carry them. */
  dropping: boolean;
}

export const NO_TRAFFIC: Traffic = {
  receiverBytes: 0,
  epochs: 0,
  casterBytes: 0,
  forwardedBytes: 0,
  dropping: false,
};

/** Each value has an atom of its own, so that an epoch redraws only what shows it. */
export interface LiveAtoms {
  device: Atom<RtkDevice | null>;
  profile: Atom<NtripProfile | null>;
  status: Atom<RtkStatus>;
  link: PrimitiveAtom<Connection>;
  caster: PrimitiveAtom<Connection>;
  /** Null while the receiver is silent or out of reach. */
  solution: PrimitiveAtom<Solution | null>;
  base: PrimitiveAtom<Position | null>;
  traffic: PrimitiveAtom<Traffic>;
}

export function createLiveAtoms({ atomOf }: SavedValues): LiveAtoms {
  const link = atom<Connection>({ phase: 'off' });
  const solution = atom<Solution | null>(null);
  return {
    link,
    solution,
    caster: atom<Connection>({ phase: 'off' }),
    base: atom<Position | null>(null),
    traffic: atom(NO_TRAFFIC),
    device: atom(
      (get) => get(atomOf(devicesSlot)).find(({ id }) => id === get(atomOf(deviceIdSlot))) ?? null,
    ),
    profile: atom(
      (get) => get(atomOf(profilesSlot)).find(({ id }) => id === get(atomOf(profileIdSlot))) ?? null,
    ),
    status: atom((get) => {
      if (['off', 'failed'].includes(get(link).phase)) return 'disconnected';
      const current = get(solution);
      if (!current?.place) return 'connecting';
      return current.fixed ? 'fixed' : 'float';
    }),
  };
}
