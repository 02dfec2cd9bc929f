import type { RtkAdapters } from '.';

export const rtkAdapters: RtkAdapters = {};
