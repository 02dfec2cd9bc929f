import type { AppFeature } from '../navigation/feature';

export type MapParams = {
  Map: { projectId?: string; buildingId?: string } | undefined;
};

export const map: AppFeature = { screens: {} };
