import type glyphs from '@/assets/fonts/ZiwuIcons.json';
import type english from '@/assets/translations/study/en.json';
import type { Trigram } from '@/src/domain/bearings/trigrams';
import type { Verdict } from '@/src/domain/schools/verdict';

// A chart or a day as plain worded data. The screens and the PDF only lay it out.

export type TermId = keyof typeof english.terms;

export interface ReportLine {
  label: string;
  value: string;
  /** A sentence or two under the line. */
  reason?: string;
  verdict?: Verdict;
  term?: TermId;
}

export interface ReportRow {
  /** A cell may hold a line break, after which the text is secondary. */
  cells: string[];
  /** Colours the last cell, which says the same in words. */
  verdict?: Verdict;
  /** The row that applies to this facing. */
  marked?: boolean;
}

export interface ReportTable {
  columns: string[];
  rows: ReportRow[];
}

export interface Palace {
  /** Null for the centre. */
  trigram: Trigram | null;
  direction: string;
  /** "Facing", "Sitting" or empty. */
  role: string;
  periodStar: number;
  mountainStar: number;
  facingStar: number;
}

/** Nine palaces, row by row with south at the top. */
export interface PalaceFigure {
  kind: 'palaces';
  period: number;
  palaces: Palace[];
}

/** Eight sectors, clockwise from north. Its section's table says the same. */
export interface SectorFigure {
  kind: 'sectors';
  centre: Trigram;
  centreName: string;
  sectors: { trigram: Trigram; direction: string; name: string; verdict: Verdict }[];
}

export interface ReportSection {
  title: string;
  icon: keyof typeof glyphs;
  figure?: PalaceFigure | SectorFigure;
  lines: ReportLine[];
  table?: ReportTable;
  /** Names the default where schools differ. */
  note?: string;
  /** The working, step by step. */
  steps: string[];
  /** Terms that it uses, besides those of its lines. */
  terms: TermId[];
}

export interface Report {
  /** The school, or the day with its hour. */
  heading: string;
  /** The result in one line. */
  summary: string;
  inputs: ReportLine[];
  sections: ReportSection[];
  /** Says that verdicts are a tradition's. It is shown once. */
  caveat: string;
}
