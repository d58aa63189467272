import { z } from 'zod';

import { calendarDateSchema, idSchema, optionalText, requiredText, syncedFields } from './fields';

export const GOAL_KINDS = [
  'treatment',
  'documents',
  'medication',
  'weight',
  'monitoring',
  'habit',
  'other',
] as const;
export type GoalKind = (typeof GOAL_KINDS)[number];

export const goalSchema = z.object({
  ...syncedFields,
  title: requiredText(80, 'Give the goal a title.'),
  kind: z.enum(GOAL_KINDS),
  targetValue: z.number().nullish(),
  targetMetric: optionalText(120),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema.nullish(),
  status: z.enum(['active', 'archived', 'completed']),
  templateId: idSchema.nullish(),
  /** The biomarker trend that this goal follows. */
  trendKey: optionalText(300),
});
export type Goal = z.infer<typeof goalSchema>;
