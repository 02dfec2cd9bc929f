import type { ErrorCode } from '@/src/contract/api';
import { CodedError, type ErrorValues } from '@/src/domain/errors';

/** Thrown by a handler, this is answered with the code's own status. */
export function refusal(code: ErrorCode, values?: ErrorValues): CodedError {
  return new CodedError(code, values);
}
