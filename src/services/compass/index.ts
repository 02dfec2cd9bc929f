import type { AccountCore } from '../core';

export type CompassAdapters = object;
export type CompassService = object;

export function createCompassService(_account: AccountCore, _adapters: CompassAdapters): CompassService {
  return {};
}
