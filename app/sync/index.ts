import type { AppFeature } from '../navigation/feature';

export type SyncParams = {
  Sync: undefined;
};

export const sync: AppFeature = { screens: {} };
