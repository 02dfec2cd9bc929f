import { z } from 'zod';
import { annotationSchema, favoriteSchema } from './classics';
import { idSchema } from './common';
import { compassReadingSchema } from './compass';
import { planOverlaySchema } from './floorplan';
import { imageRefSchema } from './images';
import { buildingSchema, projectSchema, sitePhotoSchema } from './projects';
import { chartRecordSchema, dateSelectionRecordSchema } from './study';
import { measurementRecordSchema } from './survey';

/** What the server tells the user when two devices disagreed. Deleting the note dismisses it. */
const conflictSchema = z.object({
  cause: z.enum(['overwritten', 'recovered', 'origin', 'declined', 'revived']),
  rowId: idSchema,
  /** The values that lost, by field. */
  displaced: z.looseObject({ image: imageRefSchema.optional() }),
});

/** Every kind of user data that the store keeps and syncs. A row's picture is in its `image` field. */
export const rowSchemas = {
  project: projectSchema,
  building: buildingSchema,
  record: measurementRecordSchema,
  reading: compassReadingSchema,
  photo: sitePhotoSchema,
  overlay: planOverlaySchema,
  chart: chartRecordSchema,
  chosenDate: dateSelectionRecordSchema,
  annotation: annotationSchema,
  favorite: favoriteSchema,
  conflict: conflictSchema,
};

export type RowKind = keyof typeof rowSchemas;
export type Fields<Kind extends RowKind> = z.infer<(typeof rowSchemas)[Kind]>;

/** The times are the editing device's, and are for display only. */
export type Row<Kind extends RowKind> = Fields<Kind> & { id: string; createdAt: string; updatedAt: string };
