import type { GridSystem } from '@/src/domain/export/zones';
import type { Slot } from '../storage/savedValues';
import type { FormatId } from './formats';
import type { FormatOptions } from './job';

export interface ExportChoices extends FormatOptions {
  format: FormatId;
  gridSystem: GridSystem | null;
}

export const choicesSlot: Slot<ExportChoices> = {
  key: 'export.choices',
  initial: { format: 'pdf', gridSystem: null, outlines: false, pictures: true, study: true, author: '' },
};

/** Chosen central meridians by `projectId/system`, so that one site's is never used for another. */
export const meridiansSlot: Slot<Record<string, number>> = { key: 'export.meridians', initial: {} };
