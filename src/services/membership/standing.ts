import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { atom, type Atom } from 'jotai/vanilla';
import type { Standing } from '@/src/contract/membership';
import { tierOn, type Entitlement } from '@/src/domain/membership/entitlements';
import type { Tier } from '@/src/domain/membership/tiers';
import { formatDay } from '@/src/domain/text/dates';
import type { AccountCore } from '../core';
import { takeTurns } from '../inTurn';
import { nowAndWhenBack } from '../presence/whenBack';
import type { Slot } from '../storage/savedValues';

/** The server's last word, which keeps a member a member offline. */
export const entitlementsSlot: Slot<Entitlement[]> = { key: 'membership.entitlements', initial: [] };

export interface StandingKeeper {
  /** The device's day. It turns over at midnight. */
  todayAtom: Atom<string>;
  tierAtom: Atom<Tier>;
  /** Asks the server again. It never rejects: offline, the saved entitlements serve. */
  refresh(): Promise<void>;
  /** Saves what a call answers. The calls take turns, so that a late answer cannot undo a purchase. */
  adopt(ask: () => Promise<Standing>): Promise<void>;
}

export function keepStanding(account: AccountCore): StandingKeeper {
  const { api, saved, state, closed } = account;
  const inTurn = takeTurns();
  const todayAtom = atom('');
  let midnight: ReturnType<typeof setTimeout>;

  function followDay(): void {
    clearTimeout(midnight);
    state.set(todayAtom, formatDay(Date.now()));
    midnight = setTimeout(followDay, startOfTomorrow().getTime() - Date.now());
  }

  const adopt: StandingKeeper['adopt'] = (ask) =>
    inTurn(async () => {
      const { entitlements } = await ask();
      if (!closed.aborted) await saved.set(entitlementsSlot, entitlements);
    });

  function refresh(): Promise<void> {
    const body = { utcOffsetMin: -new Date().getTimezoneOffset() };
    return adopt(() => api.call('POST /membership/standing', { body })).catch(() => undefined);
  }

  closed.addEventListener('abort', () => clearTimeout(midnight));
  nowAndWhenBack(account, () => {
    followDay();
    void refresh();
  });

  return {
    todayAtom,
    tierAtom: atom((get) => tierOn(get(saved.atomOf(entitlementsSlot)), get(todayAtom))),
    refresh,
    adopt,
  };
}
