import type { AppFeature } from '../navigation/feature';

export type ProjectsParams = {
  Project: { projectId: string };
  Building: { buildingId: string };
};

export const projects: AppFeature = { screens: {} };
