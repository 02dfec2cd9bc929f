import type { Config } from '@/server/config';
import type { ServerFeature } from '@/server/feature';
import { membershipAdapters, type MembershipAdapters } from '@/server/membership/adapters';

export function devMembershipAdapters(config: Config): MembershipAdapters {
  return membershipAdapters(config);
}

export const membershipStandIn: ServerFeature = { routes: () => undefined };
