export const bookFace = '"Noto Serif CJK SC", "Source Han Serif SC", "Songti SC", SimSun, serif';
export const narrowFace = 'Menlo, monospace';

/** The browser's text size, as a factor. */
export const textScale = (): number => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
