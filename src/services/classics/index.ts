import type { AccountCore } from '../core';

export type ClassicsAdapters = object;
export type ClassicsService = object;

export function createClassicsService(_account: AccountCore, _adapters: ClassicsAdapters): ClassicsService {
  return {};
}
