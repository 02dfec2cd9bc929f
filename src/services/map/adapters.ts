import type { MapAdapters } from '.';

export const mapAdapters: MapAdapters = {};
