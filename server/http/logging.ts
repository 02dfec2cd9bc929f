import type { FastifyServerOptions, onResponseHookHandler } from 'fastify';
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

/** An error is logged without its other fields, since PostgreSQL's quote what people typed. */
export function loggerOptions(config: Config): FastifyServerOptions['logger'] {
  return { level: config.LOG_LEVEL, serializers: { err: describe } };
}

/** One line for each request. It names the route and never the address, which can hold a search. */
export const logReply: onResponseHookHandler = (
  { log, method, routeOptions, ip },
  { statusCode, elapsedTime },
  done,
) => {
  log.info({ method, route: routeOptions.url, ip, status: statusCode, ms: Math.round(elapsedTime) });
  done();
};
