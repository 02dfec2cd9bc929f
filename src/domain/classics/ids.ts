import { uuidFrom } from '../ids';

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
