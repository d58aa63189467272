import { z } from 'zod';

import {
  calendarDateSchema,
  idSchema,
  optionalText,
  syncedFields,
  timestampSchema,
  wallTimeSchema,
} from './fields';
import { amountSchema, MAX_AMOUNTS, MAX_DAILY_TIMES, scheduleFields, zoneSchema } from './regimen';
import { checkSchedule } from './regimenRules';

export const MAX_NAMED_REVISIONS = 1000;

const slotIdSchema = z.int().min(0).max(MAX_DAILY_TIMES);
const revisionIdsSchema = z.array(idSchema).max(MAX_NAMED_REVISIONS);
const scheduleSchema = z.object(scheduleFields);

/** Names one dose for good: the date and slot that it had when it was prescribed. */
export const doseKeySchema = z.object({ date: calendarDateSchema, id: z.int().min(0) });
export type DoseKey = z.infer<typeof doseKeySchema>;

const slottedScheduleSchema = scheduleSchema
  .extend({ slotIds: z.array(slotIdSchema).max(MAX_DAILY_TIMES) })
  .superRefine(checkSchedule)
  .refine(({ slotIds, times }) => slotIds.length === times.length && new Set(slotIds).size === times.length, {
    path: ['slotIds'],
    message: 'Each time needs a slot id of its own.',
  });
/** A schedule in which each time has an id that survives edits. */
export type SlottedSchedule = z.infer<typeof slottedScheduleSchema>;

const dosageSchema = scheduleSchema
  .pick({ details: true, unitsPerDose: true, taper: true, asksAmount: true })
  .extend({
    amounts: z
      .array(amountSchema.omit({ time: true }).extend({ slotId: slotIdSchema.nullish() }))
      .max(MAX_AMOUNTS)
      .nullish(),
  });
/** All of a schedule's amounts. They go by slot, so that they stay with a time that is moved. */
export type Dosage = z.infer<typeof dosageSchema>;

const scheduleEditSchema = z.object({
  /** Makes it a new prescription, which names its times, weekdays, dosage and start date too. */
  rhythm: scheduleSchema
    .pick({ scheduleKind: true, intervalDays: true, intervalMonths: true, cycle: true, asNeeded: true })
    .nullish(),
  times: z
    .array(z.object({ slotId: slotIdSchema, time: wallTimeSchema }))
    .max(MAX_DAILY_TIMES)
    .nullish(),
  weekdays: scheduleFields.weekdays,
  dosage: dosageSchema.nullish(),
  /** The dosage differs only in what it takes from the supply, so it must not bring its doses back. */
  onlyUnits: z.boolean().nullish(),
  startDate: calendarDateSchema.nullish(),
  end: scheduleSchema.pick({ endDate: true }).nullish(),
  clock: scheduleSchema.pick({ homeZone: true }).nullish(),
});
/** The parts of a schedule that a person changed. Each part is replaced whole. */
export type ScheduleEdit = z.infer<typeof scheduleEditSchema>;

const doseChoiceSchema = z.object({
  /** When the first dose on the new schedule is due. */
  dueAt: timestampSchema,
  /** After a move: when that dose was due before. */
  insteadOf: timestampSchema.nullish(),
  /** With a new prescription: whether the old doses go on until then. */
  keepsOld: z.boolean().nullish(),
});
export type DoseChoice = z.infer<typeof doseChoiceSchema>;

const pacingSchema = z.object({
  /** The latest dose that was answered. The change applies from the one after it. */
  after: doseKeySchema.nullish(),
  lastTakenAt: timestampSchema.nullish(),
  choice: doseChoiceSchema.nullish(),
});
/** What the author of a change to a medicine knew of its doses, and chose. */
export type Pacing = z.infer<typeof pacingSchema>;

export const supplyCountSchema = z.number().min(0, 'Enter 0 or more.').max(10_000, 'Enter 10000 or less.');

const runningStateSchema = z.enum(['running', 'paused', 'stopped']);
export type RunningState = z.infer<typeof runningStateSchema>;

/** One change to a plan item. It holds only what changed, so that it can't undo a change made elsewhere. */
export const planRevisionSchema = z.object({
  ...syncedFields,
  planItemId: idSchema,
  effectiveAt: timestampSchema,
  /** What its device's clock showed, if that was behind `effectiveAt`. */
  madeAt: timestampSchema.nullish(),
  /** A whole schedule: that of a new item, or one that another program wrote. */
  schedule: slottedScheduleSchema.nullish(),
  edit: scheduleEditSchema.nullish(),
  /** The prescription that the author edited, and the edits of it that they saw in force. */
  knew: revisionIdsSchema.nullish(),
  pacing: pacingSchema.nullish(),
  /** What was due from this moment on is planned afresh: a slip in a new item, or a rescheduled visit. */
  redoFrom: timestampSchema.nullish(),
  /** The journey that `pacing.choice` was made for. */
  amends: idSchema.nullish(),
  /** The item's name until now. */
  formerTitle: optionalText(120),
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
  overtakes: revisionIdsSchema.nullish(),
});
export type PlanRevision = z.infer<typeof planRevisionSchema>;
