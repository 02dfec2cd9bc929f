import { phrase } from '@/src/services/language/translator';
import type { AppFeature } from '../navigation/feature';
import { part } from '../navigation/parts';

export type SyncParams = {
  Sync: undefined;
};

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
