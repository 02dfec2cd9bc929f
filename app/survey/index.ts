import type { AppFeature } from '../navigation/feature';

export type SurveyParams = {
  Measure: { buildingId?: string } | undefined;
  Stakeout: { buildingId?: string } | undefined;
  Record: { id: string };
};

export const survey: AppFeature = { screens: {} };
