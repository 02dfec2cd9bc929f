import type { ImageRef } from '@/src/contract/images';
import type { Dossier } from '@/src/domain/export/dossier';
import type { Grid } from '@/src/domain/export/grid';
import type { PaidFeature } from '@/src/domain/membership/tiers';
import type { Shape } from '@/src/domain/shapes/shape';
import type { Printer } from '.';
import type { Pacer } from './pacer';
import type { ExportWords } from './words';

export type SwitchId = 'outlines' | 'pictures' | 'study';

export interface FormatOptions extends Record<SwitchId, boolean> {
  /** Who the report says prepared it. */
  author: string;
}

/** What a format is given to write one export. */
export interface Job {
  dossier: Dossier;
  grid: Grid | null;
  options: FormatOptions;
  words: ExportWords;
  madeAt: Date;
  pacer: Pacer;
  printer: Printer;
  /** A data address. Null for a picture that this device lacks, which the user is then asked about. */
  pictureOf(image: ImageRef, longestSide: number): Promise<string | null>;
}

export interface Format {
  mimeType: string;
  /** Set for a format that needs a membership. */
  feature?: PaidFeature;
  switches: SwitchId[];
  /** For a format that holds only shapes: whether these would leave it with nothing. */
  isEmpty?(shapes: Shape[], options: FormatOptions): boolean;
  /** What it writes is HTML, from which the printer makes the file. */
  printed?: boolean;
  write(job: Job): Promise<string | Uint8Array<ArrayBuffer>>;
}
