import { z } from 'zod';

import {
  calendarDateSchema,
  idSchema,
  optionalText,
  requiredText,
  syncedFields,
  timestampSchema,
} from './fields';
import { checkLimit, WEIGHT_LIMIT } from './measurementLimits';
import { checkDates } from './regimenRules';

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

export const GOAL_TITLE_MAX_LENGTH = 80;

const draftFields = {
  title: requiredText(GOAL_TITLE_MAX_LENGTH, 'Give the goal a title.'),
  kind: z.enum(GOAL_KINDS),
  targetValue: z.number().nullish(),
  targetMetric: optionalText(120),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema.nullish(),
  templateId: idSchema.nullish(),
  /** The biomarker trend that this goal follows. */
  trendKey: optionalText(300),
};
/** The part of a goal that a person fills in. */
export type GoalDraft = z.infer<z.ZodObject<typeof draftFields>>;

function checkGoal(goal: GoalDraft, context: z.RefinementCtx): void {
  checkDates(goal, context);
  if (goal.kind === 'weight' && typeof goal.targetValue === 'number') {
    checkLimit(WEIGHT_LIMIT, goal.targetValue, 'targetValue', context);
  }
}

export const targetWeightSchema = z
  .number()
  .nullable()
  .superRefine((kg, context) => {
    if (kg !== null) checkLimit(WEIGHT_LIMIT, kg, null, context);
  });

export const goalDraftSchema = z.object(draftFields).superRefine(checkGoal);

export const goalSchema = z
  .object({
    ...syncedFields,
    ...draftFields,
    status: z.enum(['active', 'archived', 'completed']),
    /** When it was archived or completed in the app, which then ended only the items that the person agreed to. */
    closedAt: timestampSchema.nullish(),
  })
  .superRefine(checkGoal);
export type Goal = z.infer<typeof goalSchema>;
