import type { ServerFeature } from '../feature';

export const classics: ServerFeature = { routes: () => undefined };
