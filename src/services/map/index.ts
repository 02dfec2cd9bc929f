import type { AccountCore } from '../core';

export type MapAdapters = object;
export type MapService = object;

export function createMapService(_account: AccountCore, _adapters: MapAdapters): MapService {
  return {};
}
