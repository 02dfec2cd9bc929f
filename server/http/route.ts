import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { endpoints, type EndpointKey, type Endpoints, type Received, type Reply } from '@/src/contract/api';
import { errorSchema } from '@/src/contract/common';
import type { Endpoint } from '@/src/contract/endpoint';
import type { Caller } from '../auth/sessions';

type Call<Key extends EndpointKey> = Received<Key> & {
  caller: Endpoints[Key] extends { access: 'public' } ? undefined : Caller;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** Serves one endpoint of the contract, which supplies its path, access, schemas and types. */
export function route<Key extends EndpointKey>(
  api: FastifyInstance,
  key: Key,
  handle: (call: Call<Key>) => Promise<Reply<Key>>,
  options: Pick<RouteShorthandOptions, 'bodyLimit'> = {},
): void {
  const { summary, access = 'user', params, query, body, reply }: Endpoint = endpoints[key];
  const [method, url] = key.split(' ') as [string, string];
  api.route({
    ...options,
    method,
    url,
    config: { access },
    schema: {
      summary,
      security: access === 'public' ? [] : [{ bearer: [] }],
      response: { 200: reply, default: errorSchema },
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
    },
    handler: (request, reply) => {
      const { params, query, body, caller } = request;
      return handle({ params, query, body, caller, request, reply } as unknown as Call<Key>);
    },
  });
}
