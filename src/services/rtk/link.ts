import type { RtkDevice, TcpEndpoint } from '@/src/contract/rtk';

export const CONNECT_TIMEOUT_MS = 10_000;

/** An open byte stream. It knows nothing of what it carries. */
export interface Link {
  /** The most that one write may hold. */
  writeBytes: number;
  /** Resolves when the link can take more. */
  write(bytes: Uint8Array): Promise<void>;
}

export interface LinkUser {
  /** Aborting it closes the link, also one that is still opening. */
  signal: AbortSignal;
  onData(bytes: Uint8Array): void;
  onLost(): void;
}

export type OpenSocket = (endpoint: TcpEndpoint, user: LinkUser) => Promise<Link>;

export type BluetoothUse = 'scan' | 'connect';
/** Rejects if the user refuses. */
export type AskPermission = (use: BluetoothUse) => Promise<void>;

export type Sighting = Pick<RtkDevice, 'name' | 'address'>;

/** One way of reaching receivers. */
export interface Receiver {
  /** Asks for permissions and checks the radio. It may wait for the user, so no timeout covers it. */
  prepare?(address: string): Promise<void>;
  /** Reports the devices at hand until `signal` aborts or there are no more. */
  scan?(onFound: (sighting: Sighting) => void, signal: AbortSignal): Promise<void>;
  open(address: string, user: LinkUser): Promise<Link>;
}
