import type { ServerFeature } from '../feature';

export const community: ServerFeature = { routes: () => undefined };
