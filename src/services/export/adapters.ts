import type { ExportAdapters } from '.';

export const exportAdapters: ExportAdapters = {};
