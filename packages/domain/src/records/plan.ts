import { z } from 'zod';

import {
  calendarDateSchema,
  idSchema,
  optionalText,
  requiredText,
  syncedFields,
  timestampSchema,
} from './fields';
import { doseKeySchema } from './planRevision';
import { regimenFields, scheduleFields, unitsSchema, wholeNumber } from './regimen';
import { checkSchedule } from './regimenRules';

export { MAX_DAILY_TIMES, MAX_TAPER_STEPS, SCHEDULE_KINDS, unitsSchema } from './regimen';
export * from './planRevision';
export type { Regimen, Schedule, ScheduledAmount, TaperStep } from './regimen';
export { checkRoutine, isSoundSchedule } from './regimenRules';

export const PLAN_ITEM_TYPES = [
  'medication',
  'doctor_visit',
  'examination',
  'measurement',
  'exercise',
  'nutrition',
  'habit',
] as const;
export type PlanItemType = (typeof PLAN_ITEM_TYPES)[number];

/** What to do and how often. An expert plan's items have these fields too. */
export const routineFields = {
  type: z.enum(PLAN_ITEM_TYPES),
  title: requiredText(120, 'Give it a name.'),
  ...regimenFields,
  reminderOn: z.boolean(),
  reminderMinutesBefore: wholeNumber(0, 120),
  /** What a measurement item asks for. */
  metric: optionalText(60),
  /** The limits of a medicine taken as needed: hours between doses, and doses in any 24 hours. */
  minGapHours: z.number().positive('Enter more than 0.').max(168, 'Enter 168 or less.').nullish(),
  maxPerDay: wholeNumber(1, 48).nullish(),
};

const draftFields = { ...routineFields, ...scheduleFields };

/** The part of a plan item that a person fills in. */
export const itemDraftSchema = z.object(draftFields).superRefine(checkSchedule);
export type ItemDraft = z.infer<typeof itemDraftSchema>;

export const planItemSchema = z
  .object({
    ...syncedFields,
    ...draftFields,
    goalId: idSchema,
    /** The latest revision of its schedule when this version was saved. */
    revisionId: idSchema.nullish(),
    /** Of the schedule as the app saved it here. Where it no longer fits, another program made a change. */
    scheduleHash: z.int().nullish(),
  })
  .superRefine(checkSchedule);
export type PlanItem = z.infer<typeof planItemSchema>;

/** What a person decided about an action. `pending` takes an earlier decision back. */
export const planActionSchema = z.object({
  ...syncedFields,
  planItemId: idSchema,
  dueAt: timestampSchema,
  status: z.enum(['pending', 'done', 'skipped', 'missed']),
  doneAt: timestampSchema.nullish(),
  /** The dose that it answers. A record without one is matched by `dueAt`. */
  slot: doseKeySchema.nullish(),
  /** The day that it counts for, where a move took it off its slot's date. */
  dueDate: calendarDateSchema.nullish(),
  dose: optionalText(500),
  units: unitsSchema.nullish(),
  asNeeded: z.boolean().nullish(),
  /** By its device's clock, which tells a skip made in advance from one made on a fast clock. */
  skippedAt: timestampSchema.nullish(),
  skipReason: optionalText(120),
});
export type PlanAction = z.infer<typeof planActionSchema>;
