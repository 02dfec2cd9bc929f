import type { AppFeature } from '../navigation/feature';
import { Upsell } from './Upsell';

export type MembershipParams = {
  Membership: undefined;
};

export const membership: AppFeature = { screens: {}, Overlay: Upsell };
