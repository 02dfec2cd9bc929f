import { phrase } from '@/src/services/language/translator';
import { lazyFrom, type AppFeature } from '../navigation/feature';

export type SyncParams = {
  Sync: undefined;
};

const part = lazyFrom(() => import('./screens'));

export const sync: AppFeature<SyncParams> = {
  screens: { Sync: { path: 'sync', component: part('SyncScreen') } },
  entries: [
    {
      place: 'me',
      order: 15,
      icon: 'sync',
      label: phrase('sync', 'title'),
      route: 'Sync',
      Badge: part('AccountSyncPill'),
    },
  ],
};
