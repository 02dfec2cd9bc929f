/** The longest side, in pixels, that the app keeps of a picture. A plan's dimension figures must stay legible. */
export const LONGEST_SIDE = { photo: 2560, plan: 4096, avatar: 768 };
export type ImageUse = keyof typeof LONGEST_SIDE;

export const MAX_IMAGE_SIDE = LONGEST_SIDE.plan;
export const MEGABYTE = 1024 * 1024;
export const MAX_IMAGE_BYTES = 16 * MEGABYTE;
/** How many images one request may ask about. */
export const IDS_PER_QUESTION = 500;
