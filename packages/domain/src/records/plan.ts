import { z } from 'zod';

import {
  calendarDateSchema,
  idSchema,
  optionalText,
  requiredText,
  syncedFields,
  timestampSchema,
  wallTimeSchema,
} from './fields';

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

export const SCHEDULE_KINDS = ['daily', 'weekdays', 'interval'] as const;
export type ScheduleKind = (typeof SCHEDULE_KINDS)[number];

/** What to do and how often. An expert plan's items have these fields too. */
export const routineFields = {
  type: z.enum(PLAN_ITEM_TYPES),
  title: requiredText(120, 'Give it a name.'),
  details: optionalText(500),
  scheduleKind: z.enum(SCHEDULE_KINDS),
  times: z.array(wallTimeSchema).max(24),
  /** Monday is 1. Sunday is 7 or 0. */
  weekdays: z.array(z.int().min(0).max(7)).max(7).nullish(),
  intervalDays: z.int().min(1).max(3660).nullish(),
  reminderOn: z.boolean(),
  reminderMinutesBefore: z.int().min(0).max(120),
  /** What a measurement item asks for. */
  metric: optionalText(60),
};

export const planItemSchema = z.object({
  ...syncedFields,
  ...routineFields,
  goalId: idSchema,
  startDate: calendarDateSchema,
  endDate: calendarDateSchema.nullish(),
});
export type PlanItem = z.infer<typeof planItemSchema>;

export const planRevisionSchema = z.object({
  ...syncedFields,
  planItemId: idSchema,
  effectiveAt: timestampSchema,
});
export type PlanRevision = z.infer<typeof planRevisionSchema>;

export const planActionSchema = z.object({
  ...syncedFields,
  planItemId: idSchema,
  dueAt: timestampSchema,
  status: z.enum(['pending', 'done', 'skipped', 'missed']),
  doneAt: timestampSchema.nullish(),
});
export type PlanAction = z.infer<typeof planActionSchema>;
