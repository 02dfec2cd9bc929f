import type { Config } from '../config';

export type MembershipAdapters = object;

export function membershipAdapters(_config: Config): MembershipAdapters {
  return {};
}
