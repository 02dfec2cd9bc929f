import type { AppFeature } from '../navigation/feature';

export type AccountParams = {
  Settings: undefined;
};

export const account: AppFeature = { screens: {} };
