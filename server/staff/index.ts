import type { ServerFeature } from '../feature';
import { route } from '../http/route';
import { actionsOn, forgetSubject, listActions } from './actions';

export const staff: ServerFeature = {
  routes(api, { pool }) {
    route(api, 'GET /staff/actions', ({ query }) => listActions(pool, query));
  },
  dataOf: async (db, userId) => ({ staffActions: await actionsOn(db, userId) }),
  forget: forgetSubject,
};
