import { atom, type Atom } from 'jotai/vanilla';
import type { AccountCore } from '../core';
import type { ImagesService } from '../images';
import { nowAndWhenBack } from '../presence/whenBack';
import { createSyncClient } from './client';
import type { Tabs } from './tabs';

export interface SyncAdapters {
  tabs: Tabs;
}

export interface Activity {
  syncing: boolean;
  /** Why the last round failed. Null after one that succeeded. */
  error: unknown;
}

export interface SyncService {
  activityAtom: Atom<Activity>;
  /** The images of rows that only this device holds. */
  unsentImageIdsAtom: Atom<readonly string[]>;
  /** Sends what is unsent and fetches what is new. It runs unasked too, so no feature needs to call it. */
  now(): Promise<void>;
}

const AFTER_EDIT_MS = 400;
const FIRST_RETRY_MS = 2000;
const IDLE_MS = 60_000;

export function createSyncService(
  account: AccountCore,
  images: ImagesService,
  { tabs }: SyncAdapters,
): SyncService {
  const {
    state,
    store: { ledger },
    saved,
    prefix,
    closed,
    foregroundAtom,
  } = account;
  const activityAtom = atom<Activity>({ syncing: false, error: null });
  const round = createSyncClient(account, images.retry);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;
  let next: Promise<void> | null = null;

  /** Failures are in `activityAtom`, and the next try is already set. */
  const runUnasked = (): void => void now().catch(() => undefined);

  function runIn(delayMs: number): void {
    clearTimeout(timer);
    if (!closed.aborted) timer = setTimeout(runUnasked, delayMs);
  }

  async function run(): Promise<void> {
    next = null;
    clearTimeout(timer);
    timer = undefined;
    if (closed.aborted) return;
    state.set(activityAtom, ({ error }) => ({ syncing: true, error }));
    try {
      await round();
      state.set(activityAtom, { syncing: false, error: null });
      retryMs = FIRST_RETRY_MS;
      if (timer === undefined && state.get(foregroundAtom)) runIn(IDLE_MS);
    } catch (error) {
      state.set(activityAtom, { syncing: false, error });
      runIn(retryMs);
      retryMs = Math.min(2 * retryMs, IDLE_MS);
      throw error;
    }
  }

  /** All who ask during a round share the one that follows it. */
  function now(): Promise<void> {
    return (next ??= tabs.alone(`${prefix}sync`, run));
  }

  const keepImages = (): void => images.keep(state.get(ledger.imagesAtom));
  const stops = [
    state.sub(ledger.lastOrderAtom, () => runIn(AFTER_EDIT_MS)),
    state.sub(ledger.imagesAtom, keepImages),
    () => clearTimeout(timer),
  ];
  closed.addEventListener('abort', () => stops.forEach((stop) => stop()));
  tabs.watch((keys) => {
    Promise.all([ledger.reread(keys), saved.reread(keys)]).catch((error: unknown) =>
      state.set(activityAtom, (activity) => ({ ...activity, error })),
    );
  }, closed);
  keepImages();
  nowAndWhenBack(account, runUnasked);

  const unsentImageIdsAtom = atom((get) => {
    if (get(images.backlogAtom).unsent === 0) return [];
    return get(ledger.imagesAtom).flatMap(({ id }) => (state.get(images.watchUpload(id)) ? [id] : []));
  });
  return { activityAtom, unsentImageIdsAtom, now };
}
