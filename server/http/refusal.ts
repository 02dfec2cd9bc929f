import type { ErrorCode } from '@/src/contract/api';
import { CodedError, type ErrorValues } from '@/src/domain/errors';

/** Thrown by a handler, this is answered with the code's own status. */
export function refusal(code: ErrorCode, values?: ErrorValues): CodedError {
  return new CodedError(code, values);
}

/** A row that is missing and one that is someone else's get the same answer. */
export function found<Value>(value: Value | undefined): Value {
  if (value === undefined) throw refusal('common.not_found');
  return value;
}
