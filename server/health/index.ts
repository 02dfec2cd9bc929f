import { access, constants, mkdir } from 'node:fs/promises';
import { CodedError } from '@/src/domain/errors';
import type { ServerFeature } from '../feature';
import { route } from '../http/route';

export const health: ServerFeature = {
  async prepare({ config }) {
    await mkdir(config.IMAGE_FOLDER, { recursive: true });
  },
  routes(api, { config, pool }) {
    route(api, 'GET /health', async () => ({}));

    route(api, 'GET /ready', () =>
      Promise.all([pool.query('select'), access(config.IMAGE_FOLDER, constants.W_OK)]).then(
        () => ({}),
        (cause: unknown) => Promise.reject(new CodedError('common.offline', {}, { cause })),
      ),
    );
  },
};
