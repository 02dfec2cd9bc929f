import type { FloorplanAdapters } from '.';

export const floorplanAdapters: FloorplanAdapters = {};
