/** How long a deleted row can be restored. After that the server erases its content. */
export const KEEP_DELETED_DAYS = 30;

export const CHANGES_PER_EDIT = 2000;
export const NESTING_LEVELS = 32;
export const EDITS_PER_PUSH = 100;
export const PUSH_BYTES = 4 * 1024 * 1024;
export const ROWS_PER_PAGE = 500;

/** A push or a page ends once it passes this size, so that it fits the API's time limit on a weak signal. */
export const BATCH_BYTES = 128 * 1024;
/** The most time that sync allows one call. The largest edit needs about 70 kbit/s. */
export const LONGEST_CALL_MS = 240_000;
/** Pushes and pulls of one account. A day in the field makes a few thousand. */
export const CALLS_PER_HOUR = 50_000;

/** The journalled edits of one account. */
export const ACCOUNT_BYTES = 2 * 1024 ** 3;
