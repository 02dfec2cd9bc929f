import type { AccountCore } from '../core';

export type RtkAdapters = object;
export type RtkService = object;

export function createRtkService(_account: AccountCore, _adapters: RtkAdapters): RtkService {
  return {};
}
