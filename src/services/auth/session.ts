import { atom, type Atom } from 'jotai/vanilla';
import type { Challenge, PhoneEntry, Proof, User } from '@/src/contract/auth';
import { createApiClient } from '../api/apiClient';
import type { AccountCore, AppCore } from '../core';
import type { Account } from '../features';
import { nowAndWhenBack } from '../presence/whenBack';
import type { Slot } from '../storage/savedValues';
import { openAccountCore } from './account';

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
}

const signedInUser: Slot<User | null> = { key: 'auth.user', initial: null };
const tokenKey = (userId: string): string => `token.${userId}`;

export function createSession(app: AppCore, addFeatures: (core: AccountCore) => Account): Session {
  const { state, settings, secrets } = app;
  const publicApi = createApiClient(app.apiOrigin);
  const accountAtom = atom<Account | null>(null);
  const expiredAtom = atom(false);
  let lifetime = new AbortController();

  async function leave(userId: string, expired: boolean): Promise<void> {
    lifetime.abort();
    state.set(expiredAtom, expired);
    state.set(accountAtom, null);
    await Promise.all([secrets.remove(tokenKey(userId)), settings.set(signedInUser, null)]);
  }

  async function enter(user: User, token: string): Promise<Account> {
    lifetime.abort();
    const { signal } = (lifetime = new AbortController());
    const onRefused = (): void => {
      // Should the dead token fail to be removed, the next start is refused in the same way.
      if (!signal.aborted) leave(user.id, true).catch(() => undefined);
    };
    const account = addFeatures(await openAccountCore(app, user, { token, onRefused }, signal));
    state.set(accountAtom, account);
    nowAndWhenBack(account, () => {
      void account.queries.invalidateQueries();
      // Offline, the saved profile serves.
      account.api
        .call('GET /me', {})
        .then((fresh) => (signal.aborted ? undefined : account.setUser(fresh)))
        .catch(() => undefined);
    });
    return account;
  }

  return {
    accountAtom,
    expiredAtom,
    async resume() {
      const user = settings.get(signedInUser);
      const token = user && (await secrets.get(tokenKey(user.id)));
      if (user && token) await enter(user, token);
    },
    requestCode: (body) => publicApi.call('POST /auth/codes', { body }),
    async signIn(body) {
      const { user, token } = await publicApi.call('POST /auth/sessions', { body });
      await secrets.set(tokenKey(user.id), token);
      await settings.set(signedInUser, user);
      await enter(user, token);
    },
    async signOut() {
      const account = state.get(accountAtom);
      if (!account) return;
      await leave(account.userId, false);
      // Signing out works offline too: the forgotten token then runs out by itself.
      account.api.call('DELETE /auth/session', {}).catch(() => undefined);
    },
  };
}
