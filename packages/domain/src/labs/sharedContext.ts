import { z } from 'zod';

import { calendarDateSchema, timestampSchema } from '../records';

/** Adherence and home readings cover this many days up to the sample. */
export const CONTEXT_DAYS = 28;

const limitSchema = z.number().nullish();

const sharedMedicineSchema = z.object({
  name: z.string(),
  dose: z.string().nullable(),
  schedule: z.string(),
  startDate: calendarDateSchema,
  /** Null if it was still running on the sample date. */
  endDate: calendarDateSchema.nullable(),
  dosesTaken: z.int(),
  /** Null where no dose fell due, as for a medicine that is taken as needed. */
  adherencePercent: z.number().nullable(),
});
export type SharedMedicine = z.infer<typeof sharedMedicineSchema>;

/** What the draft and the reviewer get with the patient's agreement, as it stood on the sample date. */
export const sharedContextSchema = z.object({
  name: z.string().nullable(),
  phone: z.string().nullable(),
  conditions: z.array(z.string()),
  allergies: z.string().nullable(),
  dueDate: calendarDateSchema.nullable(),
  pregnancyEndedOn: calendarDateSchema.nullable(),
  targets: z.array(
    z.object({
      trendKey: z.string(),
      name: z.string(),
      low: limitSchema,
      high: limitSchema,
      high2: limitSchema,
      unit: z.string(),
    }),
  ),
  medicines: z.array(sharedMedicineSchema),
  /** Newest first. */
  homeReadings: z.array(
    z.object({
      metric: z.string(),
      value: z.number(),
      value2: z.number().nullish(),
      unit: z.string(),
      takenAt: timestampSchema,
    }),
  ),
});
export type SharedContext = z.infer<typeof sharedContextSchema>;
