export const DIAL_SCALE = { min: 0.1, max: 2 };
export const LEAST_OPACITY = 0.1;
export const SECTOR_COUNTS = [0, 8, 24] as const;
export const MOST_CORNERS = 200;
/** A phone hands the whole file to a web view as text. */
export const MAX_PDF_MEGABYTES = 50;
