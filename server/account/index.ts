import type { ServerFeature } from '../feature';

export const account: ServerFeature = { routes: () => undefined };
