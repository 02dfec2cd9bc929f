import type { ServerFeature } from '../feature';

export const support: ServerFeature = { routes: () => undefined };
