import type { FastifyInstance } from 'fastify';
import { MAX_IMAGE_BYTES } from '@/src/domain/images/limits';
import { found } from '@/src/domain/errors';
import type { ServerContext } from '../context';
import { HOUR_S, spendRate, type Rate } from '../http/rateLimit';
import { refusal } from '../http/refusal';
import { route } from '../http/route';
import { eraseReleased } from './erasing';
import { readImageFile } from './folder';
import { lackingImages, maySee } from './ownership';
import { findImage } from './queries';
import { checksumOf, storeImage } from './storing';

const UPLOAD_RATE: Rate = { times: 2000, perSeconds: HOUR_S };

export function imageRoutes(api: FastifyInstance, context: ServerContext): void {
  const { config, pool } = context;
  api.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, body, done) =>
    done(null, body),
  );

  route(
    api,
    'PUT /images/:id',
    async ({ params: { id }, query, body, caller: { userId } }) => {
      await spendRate(pool, `images/${userId}`, UPLOAD_RATE);
      if (checksumOf(body) !== query.checksum) throw refusal('images.damaged');
      const [lacking] = await lackingImages(context, userId, [id]);
      if (lacking) await storeImage(context, userId, id, body);
      return { id };
    },
    { bodyLimit: MAX_IMAGE_BYTES },
  );

  route(api, 'POST /images/lacking', async ({ body, caller }) => ({
    ids: await lackingImages(context, caller.userId, body.ids),
  }));

  route(api, 'GET /images/:id/:size', async ({ params: { id, size }, caller, reply }) => {
    if (!(await maySee(context, caller, id))) throw refusal('common.not_found');
    const file = found(await readImageFile(config.IMAGE_FOLDER, id, size));
    // The app keeps its own cache for each account. A browser's would outlast the sign-in.
    reply.type('image/jpeg').headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    return file;
  });

  route(api, 'DELETE /images/:id', async ({ params: { id }, caller }) => {
    const image = await findImage(pool, id);
    if (image?.ownerId === caller.userId) await eraseReleased(context, [id]);
    return {};
  });
}
