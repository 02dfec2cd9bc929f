import type { AppFeature } from '../navigation/feature';

export type MembershipParams = {
  Membership: undefined;
};

export const membership: AppFeature = { screens: {} };
