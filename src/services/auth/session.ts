import { atom, type Atom } from 'jotai/vanilla';
import type { Challenge, PhoneEntry, Proof, User } from '@/src/contract/auth';
import type { CodedError } from '@/src/domain/errors';
import { createApiClient } from '../api/apiClient';
import type { AccountCore, AppCore } from '../core';
import type { Account } from '../features';
import { takeTurns } from '../inTurn';
import { nowAndWhenBack } from '../presence/whenBack';
import { profilesSlot } from '../rtk/slots';
import type { Slot } from '../storage/savedValues';
import type { Tabs } from '../sync/tabs';
import { openAccountCore } from './account';
import { erasingSetting, finishErasing } from './erasing';

type Ending = 'expired' | 'deleted' | null;

export interface Session {
  accountAtom: Atom<Account | null>;
  /** Why the server ended the last sign-in, if it did. */
  endingAtom: Atom<Ending>;
  /** Reopens the last sign-in, with no network. */
  resume(): Promise<void>;
  requestCode(entry: PhoneEntry): Promise<Challenge>;
  signIn(proof: Proof): Promise<void>;
  /** Drops the token. The user's data stays on the device, closed to other accounts. */
  signOut(): Promise<void>;
  /** Signs out, and leaves nothing of the account on this device. */
  erase(account: Account): Promise<void>;
}

const signedInUser: Slot<User | null> = { key: 'auth.user', initial: null };
const tokenKey = (userId: string): string => `token.${userId}`;

export function createSession(
  app: AppCore,
  tabs: Tabs,
  addFeatures: (core: AccountCore) => Account,
): Session {
  const { state, settings, secrets } = app;
  const publicApi = createApiClient(app.apiOrigin);
  const accountAtom = atom<Account | null>(null);
  const endingAtom = atom<Ending>(null);
  const inTurn = takeTurns();
  let lifetime = new AbortController();

  function close(ending: Ending): void {
    lifetime.abort();
    state.set(endingAtom, ending);
    state.set(accountAtom, null);
  }

  async function leave(userId: string, ending: Ending): Promise<void> {
    close(ending);
    await Promise.all([secrets.remove(tokenKey(userId)), settings.set(signedInUser, null)]);
  }

  async function signOutOf({ userId, api }: AccountCore): Promise<void> {
    await leave(userId, null);
    // Signing out works offline too: the forgotten token then runs out by itself.
    api.call('DELETE /auth/session', {}).catch(() => undefined);
  }

  async function erase(account: Account): Promise<void> {
    try {
      // The keychain cannot be listed, so passwords go while the profiles that name them are still here.
      for (const profile of account.saved.get(profilesSlot)) await account.rtk.profiles.remove(profile);
    } finally {
      await Promise.all([account.seal(), signOutOf(account)]);
      await settings.set(erasingSetting, account.prefix);
      await finishErasing(app);
    }
  }

  /** Work is kept for the next sign-in, unless the account is gone and no one could open it again. */
  async function obeyRefusal(account: Account, { values }: CodedError): Promise<void> {
    if (account.closed.aborted) return;
    if (values.reason !== 'deleted') return leave(account.userId, 'expired');
    await inTurn(async () => account.closed.aborted || erase(account));
    state.set(endingAtom, 'deleted');
  }

  /** A browser tab that signs out may be erasing, so the others stop writing and follow it. */
  function followOtherTabs({ userId, closed, seal }: AccountCore): void {
    tabs.watch(async (keys) => {
      await settings.reread(keys.filter((key) => key.endsWith(signedInUser.key)));
      if (closed.aborted || settings.get(signedInUser)?.id === userId) return;
      close(null);
      await seal();
    }, closed);
  }

  async function enter(user: User, token: string): Promise<void> {
    lifetime.abort();
    const { signal } = (lifetime = new AbortController());
    // Should the dead token fail to be removed, the next start is refused in the same way.
    const onRefused = (error: CodedError): void => void obeyRefusal(account, error).catch(() => undefined);
    const account = addFeatures(await openAccountCore(app, user, { token, onRefused }, signal));
    state.set(accountAtom, account);
    followOtherTabs(account);
    nowAndWhenBack(account, () => {
      void account.queries.invalidateQueries();
      const asked = state.get(account.userAtom);
      const isOvertaken = (): boolean => signal.aborted || state.get(account.userAtom) !== asked;
      // Offline, the saved profile serves.
      account.api
        .call('GET /me', {})
        .then((fresh) => (isOvertaken() ? undefined : account.setUser(fresh)))
        .catch(() => undefined);
    });
  }

  return {
    accountAtom,
    endingAtom,
    async resume() {
      await finishErasing(app);
      const user = settings.get(signedInUser);
      const token = user && (await secrets.get(tokenKey(user.id)));
      if (user && token) await enter(user, token);
    },
    requestCode: (body) => publicApi.call('POST /auth/codes', { body }),
    async signIn(body) {
      await inTurn(() => finishErasing(app));
      const { user, token } = await publicApi.call('POST /auth/sessions', { body });
      await secrets.set(tokenKey(user.id), token);
      await settings.set(signedInUser, user);
      await enter(user, token);
    },
    async signOut() {
      const account = state.get(accountAtom);
      if (account) await signOutOf(account);
    },
    erase: (account) => inTurn(() => erase(account)),
  };
}
