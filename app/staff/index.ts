import { phrase } from '@/src/services/language/translator';
import type { AppFeature } from '../navigation/feature';
import { staffPart } from '../navigation/parts';

export type StaffParams = {
  Staff: undefined;
  StaffActivity: undefined;
};

export const staff: AppFeature<StaffParams> = {
  screens: {
    Staff: { path: 'staff', component: staffPart('HubScreen') },
    StaffActivity: { path: 'staff/activity', component: staffPart('ActivityScreen') },
  },
  entries: [
    {
      place: 'me',
      order: 5,
      icon: 'briefcase',
      label: phrase('staff', 'title'),
      hint: phrase('staff', 'hint'),
      route: 'Staff',
      staffOnly: true,
    },
    {
      place: 'staff',
      order: 100,
      icon: 'time',
      label: phrase('staff', 'log.title'),
      hint: phrase('staff', 'log.hint'),
      route: 'StaffActivity',
    },
  ],
};
