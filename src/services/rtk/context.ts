import type { RtkDevice } from '@/src/contract/rtk';
import type { AccountCore } from '../core';
import type { SecretStore } from '../storage/secretStore';
import type { OpenSocket, Receiver } from './link';
import type { LiveAtoms } from './live';

export interface CasterAdapters {
  openSocket: OpenSocket;
  passwords: SecretStore;
}

export interface RtkAdapters {
  /** The kinds of receiver that this platform can reach. */
  receivers: Partial<Record<RtkDevice['type'], Receiver>>;
  /** Null where there are no sockets. */
  casters: CasterAdapters | null;
}

/** What every part of the RTK service is built on. */
export interface RtkContext extends AccountCore, RtkAdapters {
  live: LiveAtoms;
}
