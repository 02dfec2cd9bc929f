/** Turns the report's HTML into pages. */
export interface Printer {
  /** Resolves to the PDF, or to null where the platform's own print dialog saves it. */
  print(html: string, title: string): Promise<Uint8Array<ArrayBuffer> | null>;
  /** Whether `print` opens such a dialog. */
  opensDialog: boolean;
  /** Whether a table that runs over a page gets its head again. */
  repeatsTableHeads: boolean;
  /** An address of the dial's typeface that the printed page can load. */
  serifUri(): Promise<string>;
}

export interface ExportAdapters {
  printer: Printer;
}

export type ExportService = ExportAdapters;

/** It only carries the printer. The formats load with the Export screen, through `exporter.ts`. */
export function createExportService({ printer }: ExportAdapters): ExportService {
  return { printer };
}
