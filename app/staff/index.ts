import type { AppFeature } from '../navigation/feature';

export type StaffParams = {
  Staff: undefined;
};

export const staff: AppFeature = { screens: {} };
