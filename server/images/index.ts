import type { ServerFeature } from '../feature';

export const images: ServerFeature = { routes: () => undefined };
