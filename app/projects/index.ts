import { phrase } from '@/src/services/language/translator';
import type { AppFeature } from '../navigation/feature';
import { part } from '../navigation/parts';
import { Continue } from './Continue';

export type ProjectsParams = {
  Project: { projectId: string };
  Building: { buildingId: string };
  RecentlyDeleted: undefined;
};

export const projects: AppFeature<ProjectsParams> = {
  screens: {
    Project: { path: 'projects/:projectId', component: part('ProjectScreen') },
    Building: { path: 'buildings/:buildingId', component: part('BuildingScreen') },
    RecentlyDeleted: { path: 'recently-deleted', component: part('RecentlyDeletedScreen') },
  },
  tab: {
    name: 'Projects',
    path: 'projects',
    icon: 'folder',
    label: phrase('projects', 'title'),
    component: part('ProjectsScreen'),
  },
  homePart: { order: 60, Part: Continue },
};
