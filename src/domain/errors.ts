export type ErrorValues = Record<string, string | number>;

/**
 * A failure that a person can be told about. The code reads `feature.name`, and the app shows the
 * sentence at `errors.name` in that feature's translations, filled in with `values`.
 */
export class CodedError extends Error {
  readonly code: string;
  readonly values: ErrorValues;

  constructor(code: string, values: ErrorValues = {}, options?: ErrorOptions) {
    super(code, options);
    this.name = 'CodedError';
    this.code = code;
    this.values = values;
  }
}

export function hasCode(error: unknown, ...codes: string[]): error is CodedError {
  return error instanceof CodedError && codes.includes(error.code);
}

/** For the `catch` of an `import()`, which on the web is a request that can fail. */
export function notLoaded(cause: unknown): never {
  throw new CodedError('common.not_loaded', {}, { cause });
}

/** A row that is missing and one that is someone else's get the same answer. */
export function found<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new CodedError('common.not_found');
  return value;
}
