import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { errorStatuses, type ErrorCode } from '@/src/contract/api';
import type { ErrorBody } from '@/src/contract/common';
import { CodedError } from '@/src/domain/errors';

function bodyOf(error: FastifyError | CodedError): ErrorBody & { code: ErrorCode } {
  if (error instanceof CodedError) {
    return error.code in errorStatuses
      ? { code: error.code as ErrorCode, values: error.values }
      : { code: 'common.server', values: {} };
  }
  if (error.statusCode === 413) return { code: 'common.too_large', values: {} };
  if (error.statusCode && error.statusCode < 500) {
    return { code: 'common.invalid', values: { detail: error.message.slice(0, 300) } };
  }
  return { code: 'common.server', values: {} };
}

/** One shape for every failure. The detail of a fault is logged and never sent. */
export function answerError(
  error: FastifyError | CodedError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const body = bodyOf(error);
  const status = errorStatuses[body.code];
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  if (body.values.retryAfterS) reply.header('retry-after', body.values.retryAfterS);
  reply.status(status).type('application/json').send(body);
}
