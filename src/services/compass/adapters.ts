import type { CompassAdapters } from '.';

export const compassAdapters: CompassAdapters = {};
