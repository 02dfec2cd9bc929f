export { BuildingScreen } from './BuildingScreen';
export { ProjectScreen } from './ProjectScreen';
export { ProjectsScreen } from './ProjectsScreen';
export { RecentlyDeletedScreen } from './RecentlyDeletedScreen';
