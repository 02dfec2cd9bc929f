import type { ServerFeature } from '../feature';
import { route } from '../http/route';

export const map: ServerFeature = {
  routes(api, { config }) {
    route(api, 'GET /map/layers', async () => ({ layers: config.MAP_LAYERS }));
  },
};
