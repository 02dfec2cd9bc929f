import type { FastifyInstance } from 'fastify';
import { buildServer } from './app';
import type { ServerContext } from './context';
import { migrate } from './database/migrate';

const TIDY_EVERY_MS = 5 * 60_000;

/** Migrates the database and listens. Closing the server also closes the pool. */
export async function startServer(context: ServerContext): Promise<FastifyInstance> {
  const { config, pool, features } = context;
  await migrate(config.DATABASE_URL);
  for (const feature of features) await feature.prepare?.(context);

  const server = await buildServer(context);
  const timer = setInterval(async () => {
    for (const feature of features) {
      await feature.tidy?.(context).catch((err: unknown) => server.log.error({ err }, 'tidying failed'));
    }
  }, TIDY_EVERY_MS).unref();
  server.addHook('preClose', async () => {
    // A connection that is busy now would otherwise stay open, idle, for over a minute after its reply.
    server.server.keepAliveTimeout = 1;
  });
  server.addHook('onClose', async () => {
    clearInterval(timer);
    await pool.end();
  });

  await server.listen({ host: config.HOST, port: config.PORT });
  return server;
}
