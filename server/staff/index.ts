import type { ServerFeature } from '../feature';
import { route } from '../http/route';
import { forgetSubject, listActions } from './actions';

export const staff: ServerFeature = {
  routes(api, { pool }) {
    route(api, 'GET /staff/actions', ({ query }) => listActions(pool, query));
  },
  forget: forgetSubject,
};
