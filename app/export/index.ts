import { phrase } from '@/src/services/language/translator';
import { lazyFrom, type AppFeature } from '../navigation/feature';

export type ExportParams = {
  Export: { projectId?: string; buildingId?: string } | undefined;
};

const entry = { order: 90, icon: 'share', label: phrase('export', 'title'), route: 'Export' } as const;

export const exporting: AppFeature<ExportParams> = {
  screens: {
    Export: { path: 'export', component: lazyFrom(() => import('./ExportScreen'))('ExportScreen') },
  },
  entries: [
    { ...entry, place: 'project' },
    { ...entry, place: 'building' },
  ],
};
