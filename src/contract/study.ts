import { z } from 'zod';
import { activityIds } from '@/src/domain/calendar/activities';
import { UTC_OFFSETS } from '@/src/domain/calendar/limits';
import {
  bearingSchema,
  daySchema,
  degreesSchema,
  idSchema,
  nameSchema,
  noteSchema,
  textSchema,
} from './common';

const yearSchema = z.int().min(0).max(9999);
const utcOffsetSchema = z.number().min(UTC_OFFSETS.min).max(UTC_OFFSETS.max);

/** A day and, if known, a time on the clocks of a stated zone. The device's zone plays no part. */
const momentSchema = z.object({
  day: daySchema,
  time: z.iso.time({ precision: -1 }).nullable(),
  utcOffsetHours: utcOffsetSchema,
});
export type Moment = z.infer<typeof momentSchema>;

/** Month 0 is the 寅 month, which opens the solar year at Li Chun. */
const solarMonthSchema = z.object({ year: yearSchema, month: z.int().min(0).max(11) });
export type SolarMonth = z.infer<typeof solarMonthSchema>;

const personSchema = z.object({ born: momentSchema, solarYear: yearSchema, sex: z.enum(['male', 'female']) });
export type Person = z.infer<typeof personSchema>;

/** The facing from the north that the table is read in, and how far it may be off. */
const chartedFacingSchema = z.object({ facing: bearingSchema, errorDeg: z.number().min(0).max(180) });
export type ChartedFacing = z.infer<typeof chartedFacingSchema>;

/** A chart's inputs with what the calendar made of them, so that it reopens without the calendar. */
const chartPayloadSchema = z.discriminatedUnion('school', [
  chartedFacingSchema.extend({ school: z.literal('sanHe'), waterExitDeg: degreesSchema.nullable() }),
  chartedFacingSchema.extend({
    school: z.literal('xuanKong'),
    period: z.int().min(1).max(9),
    completed: momentSchema.nullable(),
    /** Null leaves it to the lean. */
    method: z.enum(['xiaGua', 'tiGua']).nullable(),
    /** The month of the annual and monthly stars. */
    visiting: solarMonthSchema,
  }),
  chartedFacingSchema.extend({ school: z.literal('baZhai'), person: personSchema.nullable() }),
  chartedFacingSchema.extend({ school: z.literal('naJia') }),
]);
export type ChartPayload = z.infer<typeof chartPayloadSchema>;
export type SchoolId = ChartPayload['school'];
export type PayloadOf<Id extends SchoolId> = Extract<ChartPayload, { school: Id }>;

/** What the calendar says of one day. */
const almanacDaySchema = z.object({
  day: daySchema,
  /** The month in force when the day ends. */
  solarMonth: solarMonthSchema,
  /** A solar term that begins on it. Index 0 is Li Chun, and each even index opens a month. */
  term: z.object({ index: z.int().min(0).max(23), time: z.iso.time({ precision: 0 }) }).nullable(),
  /** 宜 and 忌, by their names in simplified Chinese. */
  suits: z.array(textSchema(8)).max(80),
  avoids: z.array(textSchema(8)).max(80),
});
export type AlmanacDay = z.infer<typeof almanacDaySchema>;

const lunarDateSchema = z.object({
  month: z.int().min(1).max(12),
  leap: z.boolean(),
  day: z.int().min(1).max(30),
});
export type LunarDate = z.infer<typeof lunarDateSchema>;

const datePayloadSchema = z.object({
  almanac: almanacDaySchema,
  lunar: lunarDateSchema,
  /** The branch of the double hour. */
  hour: z.int().min(0).max(11).nullable(),
  utcOffsetHours: utcOffsetSchema,
  activity: z.enum(activityIds).nullable(),
  facing: bearingSchema.nullable(),
});
export type DatePayload = z.infer<typeof datePayloadSchema>;

export const studyRecordSchema = z.object({ projectId: idSchema, title: nameSchema, note: noteSchema });
export type StudyRecord = z.infer<typeof studyRecordSchema>;

export const chartRecordSchema = studyRecordSchema.extend({ payload: chartPayloadSchema });

/** `date` repeats the payload's day. */
export const dateSelectionRecordSchema = studyRecordSchema.extend({
  date: daySchema,
  payload: datePayloadSchema,
});
