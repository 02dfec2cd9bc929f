import type { AccountCore } from '../core';

export type FloorplanAdapters = object;
export type FloorplanService = object;

export function createFloorplanService(
  _account: AccountCore,
  _adapters: FloorplanAdapters,
): FloorplanService {
  return {};
}
