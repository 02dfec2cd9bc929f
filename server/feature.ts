import type { FastifyInstance } from 'fastify';
import type { Caller } from './auth/sessions';
import type { ServerContext } from './context';
import type { Db, Transaction } from './database/pool';

export type AdminContext = Pick<ServerContext, 'config' | 'pool'>;

export interface AdminCommand {
  /** The arguments, then what it does. */
  usage: string;
  /** Resolves to the line to print. */
  run(args: string[], context: AdminContext): Promise<string>;
}

/** What one feature adds to the server. */
export interface ServerFeature {
  routes(api: FastifyInstance, context: ServerContext): void;
  commands?: Record<string, AdminCommand>;
  /** Runs after the migrations at each start, possibly in several processes at once. */
  prepare?(context: ServerContext): Promise<void>;
  /** Runs every few minutes, possibly in several processes at once. */
  tidy?(context: ServerContext): Promise<void>;
  /** Whether this feature shows the image to someone other than its owner. */
  showsImage?(db: Db, imageId: string, caller: Caller): Promise<boolean>;
  /** Which of these images this feature still needs. One that no feature needs is erased. */
  imagesInUse?(db: Db, imageIds: string[]): Promise<string[]>;
  /** This feature's part of "Download all my data". */
  dataOf?(db: Db, userId: string): Promise<Record<string, unknown>>;
  /** Runs once the user's row is locked and before it is deleted, for whatever a cascade cannot do. */
  forget?(tx: Transaction, userId: string): Promise<void>;
}
