import { takeTurns } from '../inTurn';
import type { SyncAdapters } from '.';

const inTurn = takeTurns();

/** A phone runs one copy of the app, but a round of sync can outlast its sign-in and meet the next one's. */
export const syncAdapters: SyncAdapters = {
  tabs: { alone: (_name, task) => inTurn(task), watch: () => undefined },
};
