export function pairsIn(list: string): [string, string][] {
  return list
    .trim()
    .split(/\s+/)
    .map((pair) => Array.from(pair) as [string, string]);
}

/** The variant forms that lie outside the BMP, each with its standard character. */
export const rareForms = new Map(
  pairsIn('𤣥玄 𦵏葬 𨼆隱 𫝊傳 𤓰瓜 𢃄帶 𥘉初 𦂳緊 𣲖派 𥙷補 𨽻隸 𤼵發 𠉀候 𢎞弘 𤨏瑣'),
);

/** For drawing only. Phones' fonts lack these forms, and the standard character reads better than an empty box. */
export const legible = (text: string): string =>
  text.replace(/[\u{10000}-\u{3ffff}]/gu, (character) => rareForms.get(character) ?? character);
