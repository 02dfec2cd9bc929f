import { phrase } from '@/src/services/language/translator';
import { lazyFrom, type AppFeature } from '../navigation/feature';

export type AccountParams = {
  Settings: undefined;
};

const part = lazyFrom(() => import('./screens'));

export const account: AppFeature = {
  screens: {},
  tab: {
    name: 'Me',
    path: 'me',
    icon: 'person',
    label: phrase('account', 'me'),
    component: part('MeScreen'),
  },
};
