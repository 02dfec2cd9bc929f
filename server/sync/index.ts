import type { ServerFeature } from '../feature';

export const sync: ServerFeature = { routes: () => undefined };
