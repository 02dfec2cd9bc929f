import type { ServerFeature } from '../feature';
import { membershipRecordOf } from './entitlements';
import { memberRoutes, staffMembershipRoutes } from './routes';

export const membership: ServerFeature = {
  routes(api, context) {
    memberRoutes(api, context);
    staffMembershipRoutes(api, context);
  },
  dataOf: async (db, userId) => ({ membership: await membershipRecordOf(db, userId) }),
};
