import { atom, type Atom } from 'jotai/vanilla';
import type { Challenge, PhoneEntry, Proof, User } from '@/src/contract/auth';
import { createApiClient } from '../api/apiClient';
import type { AccountCore, AppCore } from '../core';
import type { Account } from '../features';
import { takeTurns } from '../inTurn';
import { nowAndWhenBack } from '../presence/whenBack';
import type { Slot } from '../storage/savedValues';
import type { Tabs } from '../sync/tabs';
import { openAccountCore } from './account';
import { erasingSetting, finishErasing } from './erasing';

export interface Session {
  accountAtom: Atom<Account | null>;
  /** True when the server ended the last sign-in. */
  expiredAtom: Atom<boolean>;
  /** Reopens the last sign-in, with no network. */
  resume(): Promise<void>;
  requestCode(entry: PhoneEntry): Promise<Challenge>;
  signIn(proof: Proof): Promise<void>;
  /** Drops the token. The user's data stays on the device, closed to other accounts. */
  signOut(): Promise<void>;
  /** Signs out, and removes the account's keys and files from this device. */
  erase(account: AccountCore): Promise<void>;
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
  const expiredAtom = atom(false);
  const inTurn = takeTurns();
  let lifetime = new AbortController();

  function close(expired: boolean): void {
    lifetime.abort();
    state.set(expiredAtom, expired);
    state.set(accountAtom, null);
  }

  async function leave(userId: string, expired: boolean): Promise<void> {
    close(expired);
    await Promise.all([secrets.remove(tokenKey(userId)), settings.set(signedInUser, null)]);
  }

  async function signOutOf({ userId, api }: AccountCore): Promise<void> {
    await leave(userId, false);
    // Signing out works offline too: the forgotten token then runs out by itself.
    api.call('DELETE /auth/session', {}).catch(() => undefined);
  }

  /** A browser tab that signs out may be erasing, so the others stop writing and follow it. */
  function followOtherTabs({ userId, closed, seal }: AccountCore): void {
    tabs.watch(async (keys) => {
      await settings.reread(keys.filter((key) => key.endsWith(signedInUser.key)));
      if (closed.aborted || settings.get(signedInUser)?.id === userId) return;
      close(false);
      await seal();
    }, closed);
  }

  async function enter(user: User, token: string): Promise<void> {
    lifetime.abort();
    const { signal } = (lifetime = new AbortController());
    const onRefused = (): void => {
      // Should the dead token fail to be removed, the next start is refused in the same way.
      if (!signal.aborted) leave(user.id, true).catch(() => undefined);
    };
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
    expiredAtom,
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
    erase: (account) =>
      inTurn(async () => {
        await Promise.all([account.seal(), signOutOf(account)]);
        await settings.set(erasingSetting, account.prefix);
        await finishErasing(app);
      }),
  };
}
