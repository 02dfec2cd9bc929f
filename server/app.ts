import compress from '@fastify/compress';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { LONGEST_CALL_MS } from '@/src/domain/sync/limits';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import type { ServerContext } from './context';
import { answerError } from './http/errors';
import { guardRoutes } from './http/guard';
import { loggerOptions, logReply } from './http/logging';
import { refusal } from './http/refusal';
import { addSecurityHeaders } from './http/securityHeaders';
import { serveWebApp } from './http/webApp';

/** The whole server, built but not listening. */
export async function buildServer(context: ServerContext): Promise<FastifyInstance> {
  const { config, pool, features } = context;
  const server = Fastify({
    logger: loggerOptions(config),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.TRUSTED_PROXIES,
    requestTimeout: LONGEST_CALL_MS,
    frameworkErrors: answerError,
  });
  server.setValidatorCompiler(validatorCompiler);
  // Parsing drops what the contract does not name. The provider's own serializer encodes, which zod does not compile.
  server.setSerializerCompiler<ZodType>(
    ({ schema }) =>
      (reply) =>
        JSON.stringify(schema.parse(reply)),
  );
  server.setErrorHandler(answerError);
  server.addHook('onResponse', logReply);

  await addSecurityHeaders(server);
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await server.register(cors, {
    origin: config.ALLOWED_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });
  await server.register(swagger, {
    openapi: {
      info: { title: 'Ziwu API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  await server.register(
    async (api) => {
      guardRoutes(api, pool);
      api.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () =>
        server.swagger(),
      );
      // Each feature has a scope of its own for the parsers and hooks that it adds.
      for (const feature of features) await api.register(async (scope) => feature.routes(scope, context));
    },
    { prefix: '/api' },
  );

  if (config.WEB_FOLDER) await serveWebApp(server, config.WEB_FOLDER);
  else server.setNotFoundHandler(() => Promise.reject(refusal('common.not_found')));
  return server;
}
