export const categories = [
  'changes',
  'dwellings',
  'landform',
  'compass',
  'dates',
  'building',
  'surveying',
  'other',
] as const;

/** In characters, not counting punctuation. */
export const QUERY_LENGTH = 32;
export const HITS_PER_PAGE = 30;
export const QUOTE_LENGTH = 5000;
export const SOURCE_LENGTH = 500;

/** These three are in UTF-16 units, as every offset into a book is. */
export const PASSAGE_LENGTH = 800;
export const PART_LENGTH = 4096;
export const BOOK_LENGTH = 5_000_000;

export const PARTS_PER_CALL = 8;
