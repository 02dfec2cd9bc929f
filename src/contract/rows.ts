import type { z } from 'zod';
import { annotationSchema, favoriteSchema } from './classics';
import { compassReadingSchema } from './compass';
import { planOverlaySchema } from './floorplan';
import { buildingSchema, projectSchema, sitePhotoSchema } from './projects';
import { chartRecordSchema, dateSelectionRecordSchema } from './study';
import { measurementRecordSchema } from './survey';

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
};

export type RowKind = keyof typeof rowSchemas;
export type Fields<Kind extends RowKind> = z.infer<(typeof rowSchemas)[Kind]>;

/** The times are the editing device's, and are for display only. */
export type Row<Kind extends RowKind> = Fields<Kind> & { id: string; createdAt: string; updatedAt: string };
