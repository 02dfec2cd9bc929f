import type { ServerFeature } from '../feature';
import { blocksBy } from './blocks';
import { commentsBy } from './comments';
import { postedImages, postsBy, showsPostedImage } from './posts';
import { eraseReportNotes, reportsBy } from './reports';
import { communityRoutes } from './routes';

export const community: ServerFeature = {
  routes: communityRoutes,
  showsImage: showsPostedImage,
  imagesInUse: postedImages,
  dataOf: async (db, userId) => ({
    posts: await postsBy(db, userId),
    comments: await commentsBy(db, userId),
    reports: await reportsBy(db, userId),
    blockedAuthors: await blocksBy(db, userId),
  }),
  forget: eraseReportNotes,
};
