import type { AppFeature } from '../navigation/feature';

export type StudyParams = {
  Reference: { projectId?: string; buildingId?: string } | undefined;
  Chart: { id: string };
  DateSelection: { projectId?: string; buildingId?: string } | undefined;
  ChosenDate: { id: string };
};

export const study: AppFeature = { screens: {} };
