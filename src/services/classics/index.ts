import { notLoaded } from '@/src/domain/errors';
import type { AccountCore } from '../core';
import type { Library } from './library';
import type { Speech } from './speech';

export interface ClassicsAdapters {
  speech: Speech;
}

export interface ClassicsService extends ClassicsAdapters {
  /** Loads on first use, since it brings the tables of character forms. */
  library(): Promise<Library>;
}

export function createClassicsService(account: AccountCore, adapters: ClassicsAdapters): ClassicsService {
  let library: Library | undefined;
  return {
    ...adapters,
    async library() {
      const { openLibrary } = await import('./library').catch(notLoaded);
      return (library ??= openLibrary(account));
    },
  };
}
