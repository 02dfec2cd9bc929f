import type { AccountCore } from '../core';
import type { ImagesService } from '../images';

export type SyncService = object;

export function createSyncService(_account: AccountCore, _images: ImagesService): SyncService {
  return {};
}
