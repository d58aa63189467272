import { z } from 'zod';

export const idSchema = z.guid().toLowerCase();

/** A day on the calendar, `2027-05-04`. It names the same day in every zone. */
export const calendarDateSchema = z.iso.date('Choose a date.');
export type CalendarDate = string;

/** A time on the wall clock, `08:00`. */
export const wallTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time.');
export type WallTime = string;

const UTC_WITH_MILLISECONDS = /\.\d{3}Z$/;

/** Any ISO timestamp comes out in UTC with milliseconds, so stamps compare as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((stamp) => (UTC_WITH_MILLISECONDS.test(stamp) ? stamp : new Date(stamp).toISOString()));
export type Timestamp = string;

export function requiredText(maxLength: number, whenEmpty: string): z.ZodString {
  return z.string().trim().min(1, whenEmpty).max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export function optionalText(maxLength: number): z.ZodOptional<z.ZodNullable<z.ZodString>> {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`).nullish();
}

/** The fields that every synced record has. */
export const syncedFields = { id: idSchema, updatedAt: timestampSchema };

/** The stamp of a sole record that nobody has written yet. */
export const NEVER_WRITTEN = '1970-01-01T00:00:00.000Z';

/** For a kind of which an account has a single record, under a fixed id. */
export function soleRecordFields(id: string): typeof syncedFields {
  return { ...syncedFields, id: idSchema.refine((given) => given === id, `Use the id ${id}.`) };
}

/** All that is left of a deleted record. */
export const tombstoneSchema = z.object({ ...syncedFields, deletedAt: timestampSchema });
export type Tombstone = z.infer<typeof tombstoneSchema>;
