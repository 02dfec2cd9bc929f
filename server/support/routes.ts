import type { FastifyInstance } from 'fastify';
import { found } from '@/src/domain/errors';
import type { ServerContext } from '../context';
import { route } from '../http/route';
import { markDone, sendMessage } from './desk';
import { countUnreadReplies, readMessages } from './messages';
import { countWaiting, findThread, listThreads, markRead } from './threads';

function userRoutes(api: FastifyInstance, { pool }: ServerContext): void {
  route(api, 'GET /support/messages', ({ query, caller }) => readMessages(pool, caller.userId, query));

  route(api, 'PUT /support/messages/:messageId', ({ params, body, caller: { userId } }) =>
    sendMessage(pool, userId, { ...body, id: params.messageId, threadUserId: userId, fromAgent: false }),
  );

  route(api, 'POST /support/read', async ({ body, caller }) => {
    await markRead(pool, caller.userId, 'user', body.upTo);
    return {};
  });

  route(api, 'GET /support/unread', ({ caller }) => countUnreadReplies(pool, caller.userId));
}

function consoleRoutes(api: FastifyInstance, { pool }: ServerContext): void {
  route(api, 'GET /staff/threads', ({ query }) => listThreads(pool, query));

  route(api, 'GET /staff/waiting-count', () => countWaiting(pool));

  route(api, 'GET /staff/threads/:id', async ({ params }) => found(await findThread(pool, params.id)));

  route(api, 'GET /staff/threads/:id/messages', ({ params, query }) => readMessages(pool, params.id, query));

  route(api, 'PUT /staff/threads/:id/messages/:messageId', ({ params, body, caller }) =>
    sendMessage(pool, caller.userId, {
      ...body,
      id: params.messageId,
      threadUserId: params.id,
      fromAgent: true,
    }),
  );

  route(api, 'POST /staff/threads/:id/read', async ({ params, body }) => {
    await markRead(pool, params.id, 'agent', body.upTo);
    return {};
  });

  route(api, 'POST /staff/threads/:id/done', async ({ params, body, caller }) => {
    await markDone(pool, caller.userId, params.id, body.upTo);
    return {};
  });
}

export function supportRoutes(api: FastifyInstance, context: ServerContext): void {
  userRoutes(api, context);
  consoleRoutes(api, context);
}
