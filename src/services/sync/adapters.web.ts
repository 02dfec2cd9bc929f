import { takeTurns } from '../inTurn';
import type { SyncAdapters } from '.';

const inTurn = takeTurns();

export const syncAdapters: SyncAdapters = {
  tabs: {
    // A page on plain HTTP has no locks. Its rounds can then meet another tab's, which only repeats work.
    alone: async (name, task) => (navigator.locks ? navigator.locks.request(name, task) : inTurn(task)),
    watch(tell, signal) {
      const keys: string[] = [];
      // A pull fires one event for each row, so they are told together.
      const gather = ({ key }: StorageEvent): void => {
        if (key !== null && keys.push(key) === 1) setTimeout(() => tell(keys.splice(0)));
      };
      window.addEventListener('storage', gather, { signal });
    },
  },
};
