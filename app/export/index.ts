import { phrase } from '@/src/services/language/translator';
import type { AppFeature } from '../navigation/feature';
import { part } from '../navigation/parts';

export type ExportParams = {
  Export: { projectId?: string; buildingId?: string } | undefined;
};

const entry = { order: 90, icon: 'share', label: phrase('export', 'title'), route: 'Export' } as const;

export const exporting: AppFeature<ExportParams> = {
  screens: {
    Export: { path: 'export', component: part('ExportScreen') },
  },
  entries: [
    { ...entry, place: 'project' },
    { ...entry, place: 'building' },
  ],
};
