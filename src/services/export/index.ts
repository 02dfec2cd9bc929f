import type { AccountCore } from '../core';

export type ExportAdapters = object;
export type ExportService = object;

export function createExportService(_account: AccountCore, _adapters: ExportAdapters): ExportService {
  return {};
}
