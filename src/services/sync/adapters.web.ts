import type { SyncAdapters } from '.';

export const syncAdapters: SyncAdapters = {
  tabs: {
    alone: async (name, task) => navigator.locks.request(name, task),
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
