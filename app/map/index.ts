import { phrase } from '@/src/services/language/translator';
import { lazyFrom, type AppFeature } from '../navigation/feature';

export type MapParams = {
  Map: { projectId?: string; buildingId?: string } | undefined;
};

const entry = { order: 50, icon: 'map', label: phrase('map', 'title'), route: 'Map' } as const;

export const map: AppFeature<MapParams> = {
  screens: { Map: { path: 'map', component: lazyFrom(() => import('./MapScreen'))('MapScreen') } },
  entries: [
    { ...entry, place: 'home' },
    { ...entry, place: 'project' },
    { ...entry, place: 'building' },
  ],
};
