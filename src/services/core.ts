import type { QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';
import type { Atom } from 'jotai/vanilla';
import type { User } from '@/src/contract/auth';
import type { ApiClient } from './api/apiClient';
import type { FileStore } from './files/fileStore';
import type { ShareFile } from './files/sharing';
import type { Presence } from './presence/presence';
import type { AtomStore } from './state';
import type { SavedValues } from './storage/savedValues';
import type { SecretStore } from './storage/secretStore';
import type { KeyValueStore } from './storage/shelf';
import type { RowStore } from './store/rowStore';

/** The outside capabilities that every feature shares. */
export interface CoreAdapters {
  apiOrigin: string;
  storage: KeyValueStore;
  secrets: SecretStore;
  files: FileStore;
  shareFile: ShareFile;
  presence: Presence;
  languageTags: string[];
  newId(): string;
}

/** What lives as long as the app. */
export interface AppCore extends CoreAdapters {
  state: AtomStore;
  translator: i18n;
  /** This device's values, shared by its accounts. */
  settings: SavedValues;
  onlineAtom: Atom<boolean>;
  foregroundAtom: Atom<boolean>;
}

/** What lives as long as one sign-in. Each feature builds its services on this. */
export interface AccountCore extends AppCore {
  userId: string;
  /** Starts the name of every key and file that this user owns. */
  prefix: string;
  api: ApiClient;
  queries: QueryClient;
  store: RowStore;
  /** This user's values on this device. */
  saved: SavedValues;
  userAtom: Atom<User>;
  setUser(user: User): Promise<void>;
  /** Aborted when the sign-in ends. Timers, links and listeners stop with it. */
  closed: AbortSignal;
  /** Drops every later write to `storage` and `files`, and resolves once those under way have ended. */
  seal(): Promise<void>;
}
