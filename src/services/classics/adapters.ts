import type { ClassicsAdapters } from '.';

export const classicsAdapters: ClassicsAdapters = {};
