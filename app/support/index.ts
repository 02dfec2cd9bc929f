import type { AppFeature } from '../navigation/feature';

export type SupportParams = {
  Support: undefined;
};

export const support: AppFeature = { screens: {} };
