import type { MembershipAdapters } from '.';

export const membershipAdapters: MembershipAdapters = {};
