import { phrase } from '@/src/services/language/translator';
import type { AppFeature } from '../navigation/feature';
import { part, staffPart } from '../navigation/parts';
import { TierBadge } from './TierBadge';
import { Upsell } from './Upsell';

export type MembershipParams = {
  /** `tier` is the one to offer first. */
  Membership: { tier?: string } | undefined;
  StaffPlans: undefined;
};

export const membership: AppFeature<MembershipParams> = {
  screens: {
    Membership: { path: 'membership', component: part('MembershipScreen') },
    StaffPlans: { path: 'staff/plans', component: staffPart('PlansScreen') },
  },
  entries: [
    {
      place: 'me',
      order: 10,
      icon: 'diamond',
      label: phrase('membership', 'title'),
      hint: phrase('membership', 'hint'),
      route: 'Membership',
      Badge: TierBadge,
    },
    {
      place: 'staff',
      order: 30,
      icon: 'diamond',
      label: phrase('membership', 'office.title'),
      hint: phrase('membership', 'office.hint'),
      route: 'StaffPlans',
    },
  ],
  StaffFigures: staffPart('MemberFigure'),
  Overlay: Upsell,
};
