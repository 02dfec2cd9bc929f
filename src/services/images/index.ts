import type { AccountCore } from '../core';

export type ImagesAdapters = object;
export type ImagesService = object;

export function createImagesService(_account: AccountCore, _adapters: ImagesAdapters): ImagesService {
  return {};
}
