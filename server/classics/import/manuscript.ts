import type { BookDetails, Passage } from '@/src/contract/classics';

/** Words that lie on one leaf, and are all inline note or all not. */
export interface Run {
  text: string;
  gloss?: boolean;
  leaf?: string;
}

export interface Paragraph {
  kind: Passage['kind'];
  runs: Run[];
}

export interface Juan {
  title: string;
  paragraphs: Paragraph[];
}

/** A book as its files give it. */
export interface Manuscript {
  /** Names the book for good, so that importing it again replaces it. */
  key: string;
  details: Partial<Record<keyof BookDetails, unknown>>;
  juans: Juan[];
}

export interface SourceFile {
  name: string;
  text: string;
}

export const paragraph = (kind: Paragraph['kind'], text: string): Paragraph => ({ kind, runs: [{ text }] });

/** The words of a paragraph or a line, without its inline notes. */
export function mainText({ runs }: { runs: Run[] }): string {
  return runs
    .map(({ text, gloss }) => (gloss ? '' : text))
    .join('')
    .trim();
}
