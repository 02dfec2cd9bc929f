import { phrase } from '@/src/services/language/translator';
import { lazyFrom, type AppFeature } from '../navigation/feature';

export type StaffParams = {
  Staff: undefined;
  StaffActivity: undefined;
};

const part = lazyFrom(() => import('./screens'));

export const staff: AppFeature<StaffParams> = {
  screens: {
    Staff: { path: 'staff', component: part('HubScreen') },
    StaffActivity: { path: 'staff/activity', component: part('ActivityScreen') },
  },
  entries: [
    {
      place: 'me',
      order: 90,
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
