import type { ImagesAdapters } from '.';

export const imagesAdapters: ImagesAdapters = {};
