import { phrase } from '@/src/services/language/translator';
import type { AppFeature } from '../navigation/feature';
import { part } from '../navigation/parts';
import { CompassCard } from './CompassCard';

export type CompassParams = {
  Compass: { buildingId?: string } | undefined;
  ArCompass: { buildingId?: string; north?: string } | undefined;
  Declination: undefined;
  Reading: { id: string };
};

export const compass: AppFeature<CompassParams> = {
  screens: {
    Compass: { path: 'compass', component: part('CompassScreen') },
    ArCompass: { path: 'compass/camera', component: part('ArCompassScreen') },
    Declination: { path: 'declination', component: part('DeclinationScreen') },
    Reading: { path: 'readings/:id', component: part('ReadingScreen') },
  },
  homePart: { order: 10, Part: CompassCard },
  entries: [
    {
      place: 'building',
      order: 5,
      icon: 'camera',
      label: phrase('compass', 'camera.title'),
      route: 'ArCompass',
    },
  ],
  rowViews: [
    {
      kind: 'reading',
      order: 20,
      title: phrase('compass', 'reading.list'),
      Row: part('ReadingRow'),
      route: 'Reading',
      add: { label: phrase('compass', 'reading.add'), route: 'Compass' },
    },
  ],
};
