import { QueryClient } from '@tanstack/react-query';
import type { User } from '@/src/contract/auth';
import { createApiClient, type Credentials } from '../api/apiClient';
import type { AccountCore, AppCore } from '../core';
import { createSavedValues, type Slot } from '../storage/savedValues';
import { openRowStore } from '../store/rowStore';
import { sealable } from './erasing';

/** Opens a user's data on this device. It needs no network. */
export async function openAccountCore(
  app: AppCore,
  user: User,
  credentials: Credentials,
  closed: AbortSignal,
): Promise<AccountCore> {
  const prefix = `user/${user.id}/`;
  const disk = sealable(app);
  const saved = createSavedValues(disk.storage, `${prefix}saved/`, app.state);
  const [store] = await Promise.all([openRowStore({ ...app, ...disk, prefix }), saved.load()]);
  const profile: Slot<User> = { key: 'auth.profile', initial: user };

  // A failed query shows the retry banner at once, whatever the device believes about its network.
  const queries = new QueryClient({ defaultOptions: { queries: { retry: false, networkMode: 'always' } } });
  closed.addEventListener('abort', () => queries.clear());

  return {
    ...app,
    ...disk,
    userId: user.id,
    prefix,
    api: createApiClient(app.apiOrigin, credentials),
    queries,
    store,
    saved,
    userAtom: saved.atomOf(profile),
    setUser: (fresh) => saved.set(profile, fresh),
    closed,
  };
}
