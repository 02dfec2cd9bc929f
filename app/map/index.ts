import { phrase } from '@/src/services/language/translator';
import type { AppFeature } from '../navigation/feature';
import { part } from '../navigation/parts';

export type MapParams = {
  Map: { projectId?: string; buildingId?: string } | undefined;
};

const entry = { order: 50, icon: 'map', label: phrase('map', 'title'), route: 'Map' } as const;

export const map: AppFeature<MapParams> = {
  screens: { Map: { path: 'map', component: part('MapScreen') } },
  entries: [
    { ...entry, place: 'home' },
    { ...entry, place: 'project' },
    { ...entry, place: 'building' },
  ],
};
