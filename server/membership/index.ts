import type { ServerFeature } from '../feature';

export const membership: ServerFeature = { routes: () => undefined };
