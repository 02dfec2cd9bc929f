import type { AppFeature } from '../navigation/feature';

export type FloorplanParams = {
  FloorPlan: { buildingId?: string } | undefined;
  Overlay: { id: string };
};

export const floorplan: AppFeature = { screens: {} };
