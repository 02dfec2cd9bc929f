import type { MembershipAdapters } from '.';
import { officeBilling } from './officeBilling';

export const membershipAdapters: MembershipAdapters = { openBilling: officeBilling };
