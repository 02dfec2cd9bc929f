import type { FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Config } from '../config';

/** Six digits in a row could be a code, and more a phone number. */
const masked = (text = ''): string => text.replace(/\d{6,}/g, '…');

function describe(error: Error & { code?: string }): {
  type: string;
  message: string;
  stack: string;
  [more: string]: unknown;
} {
  const { name, code, message, stack, cause } = error;
  return {
    type: name,
    code,
    message: masked(message),
    stack: masked(stack),
    cause: cause instanceof Error ? describe(cause) : undefined,
  };
}

/** Logs name the route and never its address or an error's detail, since those quote what people typed. */
export function loggerOptions(config: Config): FastifyServerOptions['logger'] {
  return {
    level: config.LOG_LEVEL,
    serializers: {
      req: (request: FastifyRequest) => ({
        method: request.method,
        route: request.routeOptions.url,
        remoteAddress: request.ip,
      }),
      err: describe,
    },
  };
}
