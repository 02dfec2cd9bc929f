import type { ServerFeature } from '../feature';
import { standingOf } from './entitlements';
import { membershipRoutes } from './routes';

export const membership: ServerFeature = {
  routes: membershipRoutes,
  dataOf: async (db, userId) => ({ membership: await standingOf(db, userId) }),
};
