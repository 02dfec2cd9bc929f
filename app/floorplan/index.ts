import { phrase } from '@/src/services/language/translator';
import type { AppFeature } from '../navigation/feature';
import { part } from '../navigation/parts';

export type FloorplanParams = {
  FloorPlan: { buildingId?: string } | undefined;
  Overlay: { id: string };
};

export const floorplan: AppFeature<FloorplanParams> = {
  screens: {
    FloorPlan: { path: 'floor-plans', component: part('FloorPlanScreen') },
    Overlay: { path: 'floor-plans/:id', component: part('OverlayScreen') },
  },
  entries: [
    { place: 'home', order: 40, icon: 'layers', label: phrase('floorplan', 'title'), route: 'FloorPlan' },
  ],
  rowViews: [
    {
      kind: 'overlay',
      order: 40,
      title: phrase('floorplan', 'list'),
      Row: part('OverlayRow'),
      route: 'Overlay',
      add: { label: phrase('floorplan', 'add'), route: 'FloorPlan' },
    },
  ],
};
