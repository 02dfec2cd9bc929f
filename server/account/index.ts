import type { ServerFeature } from '../feature';
import { avatarsAmong } from './profile';
import { accountRoutes } from './routes';

export const account: ServerFeature = {
  routes: accountRoutes,
  showsImage: async (db, imageId) => (await avatarsAmong(db, [imageId])).length > 0,
  imagesInUse: avatarsAmong,
};
