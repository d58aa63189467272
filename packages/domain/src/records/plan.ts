import { z } from 'zod';

import {
  calendarDateSchema,
  idSchema,
  optionalText,
  requiredText,
  syncedFields,
  timestampSchema,
} from './fields';
import {
  MAX_DAILY_TIMES,
  regimenFields,
  scheduleFields,
  unitsSchema,
  wholeNumber,
  zoneSchema,
} from './regimen';
import { checkSchedule } from './regimenRules';

export { MAX_DAILY_TIMES, MAX_TAPER_STEPS, SCHEDULE_KINDS } from './regimen';
export type { Regimen, Schedule, TaperStep } from './regimen';
export { checkRoutine } from './regimenRules';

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
    /** The revision that holds the schedule this version was saved with. */
    revisionId: idSchema.nullish(),
  })
  .superRefine(checkSchedule);
export type PlanItem = z.infer<typeof planItemSchema>;

const slotIdSchema = z.int().min(0).max(MAX_DAILY_TIMES);

const slottedScheduleSchema = z
  .object({ ...scheduleFields, slotIds: z.array(slotIdSchema).max(MAX_DAILY_TIMES) })
  .superRefine(checkSchedule)
  .refine(({ slotIds, times }) => slotIds.length === times.length && new Set(slotIds).size === times.length, {
    path: ['slotIds'],
    message: 'Each time needs a slot id of its own.',
  });
/** A schedule in which each time has an id that survives edits. */
export type SlottedSchedule = z.infer<typeof slottedScheduleSchema>;

export const supplyCountSchema = z.number().min(0, 'Enter 0 or more.').max(10_000, 'Enter 10000 or less.');

const runningStateSchema = z.enum(['running', 'paused', 'stopped']);
export type RunningState = z.infer<typeof runningStateSchema>;

/**
 * One change to a plan item. It holds only what changed, so a journey recorded on one phone cannot undo a
 * new dose entered on another.
 */
export const planRevisionSchema = z.object({
  ...syncedFields,
  planItemId: idSchema,
  effectiveAt: timestampSchema,
  schedule: slottedScheduleSchema.nullish(),
  /** Where the person is. */
  zone: zoneSchema.nullish(),
  state: runningStateSchema.nullish(),
  goalActive: z.boolean().nullish(),
  /** The stock at one moment, and what this refill `added` to it since. A null count ends the counting. */
  supply: z
    .object({
      count: z.number().min(0).nullable(),
      countedAt: timestampSchema,
      added: supplyCountSchema.nullish(),
    })
    .nullish(),
  /** Earlier changes that a fast clock dated after this one. They take effect just before it. */
  overtakes: z.array(idSchema).max(1000).nullish(),
});
export type PlanRevision = z.infer<typeof planRevisionSchema>;

/** What a person decided about an action. `pending` takes an earlier decision back. */
export const planActionSchema = z.object({
  ...syncedFields,
  planItemId: idSchema,
  dueAt: timestampSchema,
  status: z.enum(['pending', 'done', 'skipped', 'missed']),
  doneAt: timestampSchema.nullish(),
  /** The schedule's date and slot. A record without them is matched by `dueAt`. */
  slot: z.object({ date: calendarDateSchema, id: slotIdSchema }).nullish(),
  dose: optionalText(500),
  units: unitsSchema.nullish(),
  asNeeded: z.boolean().nullish(),
});
export type PlanAction = z.infer<typeof planActionSchema>;
