import type { AppFeature } from '../navigation/feature';

export type RtkParams = {
  RtkConnect: undefined;
};

export const rtk: AppFeature = { screens: {} };
