import { z } from 'zod';

import {
  calendarDateSchema,
  checkRoutine,
  GOAL_KINDS,
  idSchema,
  optionalText,
  requiredText,
  routineFields,
  timestampSchema,
} from '../records';

export const MAX_TEMPLATE_ITEMS = 50;
const MAX_PLAN_DAYS = 3660;
const DAY_MESSAGE = `Enter a whole number from 1 to ${MAX_PLAN_DAYS}.`;

const planDaySchema = z.int(DAY_MESSAGE).min(1, DAY_MESSAGE).max(MAX_PLAN_DAYS, DAY_MESSAGE).nullish();

export const templateItemSchema = z
  .object({
    ...routineFields,
    /** Day 1 is the day of adoption. */
    firstDay: planDaySchema,
    lastDay: planDaySchema,
    /** An item copied from a plan has dates in place of days. The earliest of them is day 1. */
    startDate: calendarDateSchema.nullish(),
    endDate: calendarDateSchema.nullish(),
  })
  .superRefine(checkRoutine)
  .refine(({ firstDay, lastDay }) => !lastDay || lastDay >= (firstDay ?? 1), {
    path: ['lastDay'],
    message: 'The last day must not come before the first.',
  })
  .refine(
    ({ scheduleKind, firstDay, lastDay }) =>
      scheduleKind !== 'weekdays' || !lastDay || lastDay - (firstDay ?? 1) >= 6,
    {
      path: ['lastDay'],
      message: 'A plan can start on any day, so an item on set weekdays needs a whole week.',
    },
  )
  .refine(({ startDate, endDate }) => !endDate || (Boolean(startDate) && endDate >= (startDate ?? '')), {
    path: ['endDate'],
    message: 'An end date needs a start date on or before it.',
  });
export type TemplateItem = z.infer<typeof templateItemSchema>;

/** What a reviewer sends to `PUT /templates/{id}`. */
export const templateDraftSchema = z.object({
  problem: requiredText(80, 'Name the problem that this plan is for.'),
  title: requiredText(80, 'Give the plan a title.'),
  summary: optionalText(1000),
  /** The public guideline that the plan follows. */
  guideline: optionalText(200),
  goalKind: z.enum(GOAL_KINDS).nullish(),
  /** The biomarker trends for which this plan is offered. */
  trendKeys: z.array(z.string().max(100)).max(20).nullish(),
  items: z.array(templateItemSchema).min(1, 'Add at least one item.').max(MAX_TEMPLATE_ITEMS),
  published: z.boolean(),
});
export type TemplateDraft = z.infer<typeof templateDraftSchema>;

export const templateSchema = templateDraftSchema.extend({
  id: idSchema,
  updatedAt: timestampSchema.nullish(),
});
export type Template = z.infer<typeof templateSchema>;
