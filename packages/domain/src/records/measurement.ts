import { z } from 'zod';

import { idSchema, requiredText, syncedFields, timestampSchema } from './fields';
import { checkLimit, DIASTOLIC_LIMIT, SYSTOLIC_LIMIT, WEIGHT_LIMIT } from './measurementLimits';

/** Any other metric is one that the user named. */
export const BUILT_IN_METRICS = ['blood_pressure', 'weight', 'wellbeing'] as const;
export type BuiltInMetric = (typeof BUILT_IN_METRICS)[number];

export const WELLBEING_SCORES = [1, 2, 3, 4, 5] as const;

const bareName = (name: string): string => name.toLowerCase().replace(/[\s_-]/g, '');
const BUILT_IN_BY_NAME = new Map(BUILT_IN_METRICS.map((metric) => [bareName(metric), metric]));

/** The built-in metric that a name means, however it is spelled: "Blood pressure", "well-being". */
export function builtInMetric(name: string): BuiltInMetric | undefined {
  return BUILT_IN_BY_NAME.get(bareName(name));
}

const readingFields = {
  metric: requiredText(60, 'Name what you measured.').overwrite((name) => builtInMetric(name) ?? name),
  value: z.number('Enter a number.'),
  value2: z.number().nullish(),
  unit: z.string().trim().max(20, 'Use 20 characters or fewer.'),
};
/** What was measured, without when or for which goal. */
export type Reading = z.infer<z.ZodObject<typeof readingFields>>;

function checkReading({ metric, value, value2, unit }: Reading, context: z.RefinementCtx): void {
  const refuse = (field: keyof Reading, message: string): void =>
    context.addIssue({ code: 'custom', path: [field], message });

  if (metric === 'blood_pressure') {
    checkLimit(SYSTOLIC_LIMIT, value, 'value', context);
    checkLimit(DIASTOLIC_LIMIT, value2, 'value2', context);
    if (value2 && value <= value2) refuse('value', 'Systolic must be higher than diastolic.');
  } else if (metric === 'weight') {
    checkLimit(WEIGHT_LIMIT, value, 'value', context);
    if (unit.toLowerCase() !== WEIGHT_LIMIT.unit) refuse('unit', 'Weight is recorded in kg.');
  } else if (metric === 'wellbeing' && !WELLBEING_SCORES.some((score) => score === value)) {
    refuse('value', 'Choose a score from 1 to 5.');
  }
}

export const readingSchema = z.object(readingFields).superRefine(checkReading);

export const measurementSchema = z
  .object({
    ...syncedFields,
    ...readingFields,
    goalId: idSchema.nullish(),
    takenAt: timestampSchema,
    /** The plan action that this reading completed. */
    actionId: idSchema.nullish(),
  })
  .superRefine(checkReading);
export type Measurement = z.infer<typeof measurementSchema>;
