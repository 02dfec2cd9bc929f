import type { AccountCore } from '../core';
import { keepStanding, type StandingKeeper } from './standing';

export type MembershipAdapters = object;
export type MembershipService = StandingKeeper;

export function createMembershipService(
  account: AccountCore,
  _adapters: MembershipAdapters,
): MembershipService {
  return keepStanding(account);
}
