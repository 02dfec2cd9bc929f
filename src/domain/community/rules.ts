export const POST_LENGTH = 2000;
export const POST_IMAGES = 9;
export const COMMENT_LENGTH = 1000;
export const REPORT_NOTE_LENGTH = 500;

/** A post's comments are counted no further, so that a busy post does not slow the feed. */
export const COMMENTS_COUNTED = 100;

/** Reports from this many different people hide a post or comment. */
export const REPORTS_TO_HIDE = 3;

export const REPORT_REASONS = ['spam', 'abuse', 'fraud', 'privacy', 'unlawful', 'other'] as const;
