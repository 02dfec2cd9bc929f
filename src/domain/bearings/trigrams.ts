/** The Later Heaven trigrams, clockwise from north. `lines` run from the bottom, 1 for solid. */
export const trigrams = [
  { name: '坎', pinyin: 'Kan', direction: 'N', palace: 1, lines: [0, 1, 0] },
  { name: '艮', pinyin: 'Gen', direction: 'NE', palace: 8, lines: [0, 0, 1] },
  { name: '震', pinyin: 'Zhen', direction: 'E', palace: 3, lines: [1, 0, 0] },
  { name: '巽', pinyin: 'Xun', direction: 'SE', palace: 4, lines: [0, 1, 1] },
  { name: '離', pinyin: 'Li', direction: 'S', palace: 9, lines: [1, 0, 1] },
  { name: '坤', pinyin: 'Kun', direction: 'SW', palace: 2, lines: [0, 0, 0] },
  { name: '兌', pinyin: 'Dui', direction: 'W', palace: 7, lines: [1, 1, 0] },
  { name: '乾', pinyin: 'Qian', direction: 'NW', palace: 6, lines: [1, 1, 1] },
] as const;

export type Trigram = (typeof trigrams)[number];
