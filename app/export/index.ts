import type { AppFeature } from '../navigation/feature';

export type ExportParams = {
  Export: { projectId?: string; buildingId?: string } | undefined;
};

export const exporting: AppFeature = { screens: {} };
