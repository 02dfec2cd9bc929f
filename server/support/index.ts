import type { ServerFeature } from '../feature';
import { reviewNow } from '../images/queries';
import { sentImages, showsSentImage, wholeThread } from './messages';
import { supportRoutes } from './routes';

export const support: ServerFeature = {
  routes: supportRoutes,
  showsImage: showsSentImage,
  imagesInUse: sentImages,
  dataOf: async (db, userId) => ({ supportMessages: await wholeThread(db, userId) }),
  /** The pictures that agents sent are theirs, so they would not go with the user's own. */
  async forget(tx, userId) {
    const ids = (await wholeThread(tx, userId)).flatMap(({ image }) => image?.id ?? []);
    await reviewNow(tx, ids);
  },
};
