import type { ServerFeature } from '../feature';

export const shop: ServerFeature = { routes: () => undefined };
