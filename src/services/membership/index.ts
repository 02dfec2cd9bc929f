import type { AccountCore } from '../core';

export type MembershipAdapters = object;
export type MembershipService = object;

export function createMembershipService(
  _account: AccountCore,
  _adapters: MembershipAdapters,
): MembershipService {
  return {};
}
