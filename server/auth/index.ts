import type { ServerFeature } from '../feature';
import { dropSpentRates } from '../http/rateLimit';
import { dropOldCodes } from './codes';
import { authCommands } from './commands';
import { authRoutes } from './routes';
import { dropExpiredSessions } from './sessions';

export const auth: ServerFeature = {
  routes: authRoutes,
  commands: authCommands,
  async tidy({ pool }) {
    await dropOldCodes(pool);
    await dropExpiredSessions(pool);
    await dropSpentRates(pool);
  },
};
