import type { AppFeature } from '../navigation/feature';

export type ClassicsParams = {
  Classics: undefined;
};

export const classics: AppFeature = { screens: {} };
