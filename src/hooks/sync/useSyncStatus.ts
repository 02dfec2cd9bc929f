import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { overallStanding, projectStanding, type Backlog, type Standing } from '@/src/domain/sync/standing';
import type { Activity } from '@/src/services/sync';
import { useRows } from '../useRows';
import { useAccount } from '../useServices';

export interface SyncStatus extends Standing, Activity {
  lastSyncedAt: string | null;
}

export function useBacklog(): Backlog {
  const { store, sync } = useAccount();
  const rows = useRows();
  const queue = useAtomValue(store.ledger.queueAtom);
  const unsentImageIds = useAtomValue(sync.unsentImageIdsAtom);
  return useMemo(() => ({ rows, queue, unsentImageIds }), [rows, queue, unsentImageIds]);
}

/** `unsent` counts edits and images. */
export function useSyncStatus(): SyncStatus {
  const { store, sync } = useAccount();
  const backlog = useBacklog();
  return {
    ...useMemo(() => overallStanding(backlog), [backlog]),
    ...useAtomValue(sync.activityAtom),
    lastSyncedAt: useAtomValue(store.ledger.progressAtom).syncedAt,
  };
}

export function useProjectStanding(projectId: string): Standing {
  const backlog = useBacklog();
  return useMemo(() => projectStanding(backlog, projectId), [backlog, projectId]);
}
