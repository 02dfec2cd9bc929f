const plain = (text: string): string => text.normalize('NFKC').toLowerCase();

/** A test for search boxes: every typed word must occur, whatever its case or width. */
export function matcherFor(query: string): (...texts: (string | null)[]) => boolean {
  const words = plain(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  return (...texts) => {
    const haystack = plain(texts.join('\n'));
    return words.every((word) => haystack.includes(word));
  };
}
