import type { ServerFeature } from '../feature';
import { sentImages, showsSentImage, wholeThread } from './messages';
import { supportRoutes } from './routes';

export const support: ServerFeature = {
  routes: supportRoutes,
  showsImage: showsSentImage,
  imagesInUse: sentImages,
  dataOf: async (db, userId) => ({ supportMessages: await wholeThread(db, userId) }),
};
