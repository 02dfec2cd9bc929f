/** Shapes 32 hex digits into a version 8 UUID, the version meant for ids that an application derives. */
export function uuidFrom(hex: string): string {
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** The same on every device, so that favouring a book on two of them makes one row. */
export function favoriteId(userId: string, bookId: string): string {
  const digits = (id: string): number[] => Array.from(id.replace(/-/g, ''), (digit) => parseInt(digit, 16));
  const book = digits(bookId);
  return uuidFrom(
    digits(userId)
      .map((digit, at) => (digit ^ (book[at] ?? 0)).toString(16))
      .join(''),
  );
}
