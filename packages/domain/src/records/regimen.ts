import { z } from 'zod';

import { calendarDateSchema, optionalText, requiredText, wallTimeSchema } from './fields';

export const SCHEDULE_KINDS = ['daily', 'weekdays', 'interval'] as const;
export const MAX_DAILY_TIMES = 24;
export const MAX_TAPER_STEPS = 30;

export function wholeNumber(min: number, max: number): z.ZodInt {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

/** Tablets, puffs or millilitres: whatever the supply is counted in. */
export const unitsSchema = z.number().positive('Enter more than 0.').max(1000, 'Enter 1000 or less.');

export const zoneSchema = z.string().regex(/^[\w+\-:/]{1,64}$/, 'Name a time zone, like Europe/Berlin.');

const taperStepSchema = z.object({
  dose: requiredText(120, 'Enter the dose.'),
  days: wholeNumber(1, 365),
  units: unitsSchema.nullish(),
});
export type TaperStep = z.infer<typeof taperStepSchema>;

/** Monday is 1. Sunday is 7 or 0. */
const weekdaySchema = z.int().min(0).max(7);

export const MAX_AMOUNTS = 7 * MAX_DAILY_TIMES;

/** The dose at one time of day, on one weekday, or at both. */
export const amountSchema = z.object({
  time: wallTimeSchema.nullish(),
  weekday: weekdaySchema.nullish(),
  dose: requiredText(120, 'Enter the dose.'),
  units: unitsSchema.nullish(),
});
export type ScheduledAmount = z.infer<typeof amountSchema>;

/** How often and how much, without dates. */
export const regimenFields = {
  /** A medicine's dose, or what to know about any other action. */
  details: optionalText(500),
  scheduleKind: z.enum(SCHEDULE_KINDS),
  times: z.array(wallTimeSchema).max(MAX_DAILY_TIMES, `Use ${MAX_DAILY_TIMES} times a day or fewer.`),
  weekdays: z.array(weekdaySchema).max(7).nullish(),
  intervalDays: wholeNumber(1, 3660).nullish(),
  /** Stands in for `intervalDays`. A month too short for the start day uses its last day. */
  intervalMonths: wholeNumber(1, 120).nullish(),
  cycle: z.object({ daysOn: wholeNumber(1, 365), daysOff: wholeNumber(1, 365) }).nullish(),
  /** Doses that follow each other from the start date. The item ends with the last one. */
  taper: z.array(taperStepSchema).min(1, 'Add a step.').max(MAX_TAPER_STEPS).nullish(),
  asNeeded: z.boolean().nullish(),
  unitsPerDose: unitsSchema.nullish(),
  /** The first that fits a dose stands in for `details` and `unitsPerDose`. */
  amounts: z.array(amountSchema).max(MAX_AMOUNTS).nullish(),
  /** The amount is entered each time it is taken. */
  asksAmount: z.boolean().nullish(),
};
export type Regimen = z.infer<z.ZodObject<typeof regimenFields>>;

export const scheduleFields = {
  ...regimenFields,
  startDate: calendarDateSchema,
  endDate: calendarDateSchema.nullish(),
  /** Holds the times to this zone's clock, wherever the phone is. */
  homeZone: zoneSchema.nullish(),
};
export type Schedule = z.infer<z.ZodObject<typeof scheduleFields>>;
