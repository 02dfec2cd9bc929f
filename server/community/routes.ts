import type { FastifyInstance } from 'fastify';
import { found } from '@/src/domain/errors';
import type { ServerContext } from '../context';
import { refusal } from '../http/refusal';
import { route } from '../http/route';
import { eraseReleased } from '../images/erasing';
import { block, listBlocks, unblock } from './blocks';
import { deleteComment, listComments } from './comments';
import { fileReport, rule } from './moderation';
import { deletePost, findPost, listPosts } from './posts';
import { publishComment, publishPost } from './publishing';
import { spendHourly } from './rates';
import { countReported, listReported } from './reports';

function writingRoutes(api: FastifyInstance, context: ServerContext): void {
  const { pool } = context;
  route(api, 'GET /posts', ({ query, caller }) => listPosts(pool, caller.userId, query));

  route(api, 'GET /posts/:id', async ({ params, caller }) =>
    found(await findPost(pool, caller.userId, params.id)),
  );

  route(api, 'PUT /posts/:id', ({ params, body, caller }) =>
    publishPost(pool, caller.userId, params.id, body),
  );

  route(api, 'DELETE /posts/:id', async ({ params, caller }) => {
    const { images } = found(await deletePost(pool, caller.userId, params.id));
    await eraseReleased(
      context,
      images.map(({ id }) => id),
    );
    return {};
  });

  route(api, 'GET /posts/:id/comments', async ({ params, query, caller }) => {
    const post = found(await findPost(pool, caller.userId, params.id));
    return listComments(pool, caller.userId, post.id, query.cursor);
  });

  route(api, 'PUT /comments/:id', ({ params, body, caller }) =>
    publishComment(pool, caller.userId, params.id, body),
  );

  route(api, 'DELETE /comments/:id', async ({ params, caller }) => {
    found(await deleteComment(pool, caller.userId, params.id));
    return {};
  });
}

function moderationRoutes(api: FastifyInstance, context: ServerContext): void {
  const { pool } = context;
  route(api, 'POST /reports', async ({ body, caller }) => {
    await fileReport(pool, caller.userId, body);
    return {};
  });

  route(api, 'GET /blocks', ({ query, caller }) => listBlocks(pool, caller.userId, query.cursor));

  route(api, 'PUT /blocks/:id', async ({ params, caller }) => {
    if (params.id === caller.userId) throw refusal('community.oneself');
    await spendHourly(pool, caller.userId, 'blocks');
    await block(pool, caller.userId, params.id);
    return {};
  });

  route(api, 'DELETE /blocks/:id', async ({ params, caller }) => {
    await unblock(pool, caller.userId, params.id);
    return {};
  });

  route(api, 'GET /staff/reports', ({ query }) => listReported(pool, query));

  route(api, 'GET /staff/report-counts', () => countReported(pool));

  route(api, 'POST /staff/rulings', async ({ body: { ruling, ...subject }, caller }) => {
    await rule(context, caller.userId, subject, ruling);
    return {};
  });
}

export function communityRoutes(api: FastifyInstance, context: ServerContext): void {
  writingRoutes(api, context);
  moderationRoutes(api, context);
}
