import { z } from 'zod';
import { lengthOf, NAME_LENGTH, NOTE_LENGTH, tidyText } from '@/src/domain/text/limits';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const instantSchema = z.iso.datetime();
/** A calendar day with no time zone, as year-month-day. */
export const daySchema = z.iso.date();

/** Text that a person typed: trimmed, with plain line ends, and at most `limit` code points. */
export function textSchema(limit: number): z.ZodString {
  return z
    .string()
    .overwrite(tidyText)
    .check(({ value, issues }) => {
      if (value.length > limit && (value.length > 2 * limit || lengthOf(value) > limit)) {
        issues.push({ code: 'too_big', origin: 'string', maximum: limit, input: value });
      }
    })
    .meta({ maxLength: limit });
}

export const nameSchema = textSchema(NAME_LENGTH).min(1);
export const noteSchema = textSchema(NOTE_LENGTH);

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const placeSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type Place = z.infer<typeof placeSchema>;

/** A place with its ellipsoidal height in metres. */
export const positionSchema = placeSchema.extend({ h: z.number() });
export type Position = z.infer<typeof positionSchema>;

export const degreesSchema = z.number().min(0).lt(360);
export const northSchema = z.enum(['true', 'magnetic']);
export type North = z.infer<typeof northSchema>;

/** A direction, unrounded, with its north and the declination used (east positive; null if none was known). */
export const bearingSchema = z.object({
  degrees: degreesSchema,
  north: northSchema,
  declinationDeg: z.number().min(-180).max(180).nullable(),
});
export type Bearing = z.infer<typeof bearingSchema>;

export interface Page<Item> {
  items: Item[];
  /** Passed back as the `cursor` query parameter; null on the last page. */
  next: string | null;
}

export function pageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

export const doneSchema = z.object({});

/** The body of every reply that is not a success. */
export const errorSchema = z.object({
  code: z.string(),
  values: z.record(z.string(), z.union([z.string(), z.number()])),
});
export type ErrorBody = z.infer<typeof errorSchema>;

export const commonErrors = {
  'common.invalid': 400,
  'common.signed_out': 401,
  'common.forbidden': 403,
  'common.not_found': 404,
  'common.too_large': 413,
  'common.too_often': 429,
  'common.server': 500,
  'common.offline': 503,
} as const;
