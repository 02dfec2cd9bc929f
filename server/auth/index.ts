import type { ServerFeature } from '../feature';
import { dropSpentRates } from '../http/rateLimit';
import { dropOldCodes } from './codes';
import { authCommands } from './commands';
import { authRoutes } from './routes';
import { dropExpiredSessions, sessionsOf } from './sessions';

export const auth: ServerFeature = {
  routes: authRoutes,
  commands: authCommands,
  dataOf: async (db, userId) => ({ signIns: await sessionsOf(db, userId) }),
  async tidy({ pool }) {
    await dropOldCodes(pool);
    await dropExpiredSessions(pool);
    await dropSpentRates(pool);
  },
};
