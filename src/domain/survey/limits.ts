/** A record is stored and synced as one value, which Android caps near 2 MB. */
export const POINTS_PER_RECORD = 1000;
export const CHECKS_PER_RECORD = 500;
export const LONGEST_TAPE_M = 200;
/** Two points closer than this give no usable direction. */
export const SHORTEST_BASE_M = 0.5;
