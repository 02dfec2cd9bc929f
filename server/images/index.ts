import type { ServerFeature } from '../feature';
import { eraseUnused } from './erasing';
import { removeAbandonedFiles } from './folder';
import { endGrace, imagesOwnedBy } from './queries';
import { imageRoutes } from './routes';

export const images: ServerFeature = {
  routes: imageRoutes,
  async tidy(context) {
    await eraseUnused(context);
    await removeAbandonedFiles(context.config.IMAGE_FOLDER);
  },
  dataOf: async (db, userId) => ({ images: await imagesOwnedBy(db, userId) }),
  forget: endGrace,
};
