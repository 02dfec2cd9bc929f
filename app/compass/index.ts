import type { AppFeature } from '../navigation/feature';

export type CompassParams = {
  Compass: { buildingId?: string } | undefined;
  Declination: undefined;
  Reading: { id: string };
};

export const compass: AppFeature = { screens: {} };
