import { access } from 'node:fs/promises';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { refusal } from './refusal';

const HAS_CONTENT_HASH = /[-.][0-9a-f]{32}[.@]/;

/** Serves the exported web app. Any page address gets its one HTML file, and the app reads the rest. */
export async function serveWebApp(server: FastifyInstance, folder: string): Promise<void> {
  await access(path.join(folder, 'index.html')).catch(() => {
    throw new Error(`WEB_FOLDER: ${folder} holds no web app. Run "npm run build" first.`);
  });
  await server.register(fastifyStatic, {
    root: path.resolve(folder),
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, file) =>
      void reply.header(
        'cache-control',
        HAS_CONTENT_HASH.test(path.basename(file)) ? 'max-age=31536000, immutable' : 'no-cache',
      ),
  });
  server.setNotFoundHandler((request, reply) => {
    const isPage =
      request.method === 'GET' &&
      !request.url.startsWith('/api/') &&
      request.headers.accept?.includes('text/html');
    if (!isPage) throw refusal('common.not_found');
    return reply.sendFile('index.html');
  });
}
