import { z } from 'zod';

import { idSchema, optionalText, requiredText, syncedFields, timestampSchema } from './fields';
import {
  checkLimit,
  DIASTOLIC_LIMIT,
  isWithin,
  PULSE_LIMIT,
  SYSTOLIC_LIMIT,
  WEIGHT_LIMIT,
} from './measurementLimits';
import { builtInMetric, storedValue, VITALS } from './measurementMetrics';

export { BUILT_IN_METRICS, type BuiltInMetric, builtInMetric } from './measurementMetrics';

export const WELLBEING_SCORES = [1, 2, 3, 4, 5] as const;

export const MEAL_TAGS = ['fasting', 'before_meal', 'after_meal', 'bedtime'] as const;
export type MealTag = (typeof MEAL_TAGS)[number];

/** A vital keeps the name that it was given, since whether it joins its metric depends on its unit. */
function storedName(name: string): string {
  const metric = builtInMetric(name);
  return metric && !VITALS[metric] ? metric : name;
}

const readingFields = {
  metric: requiredText(60, 'Name what you measured.').overwrite(storedName),
  value: z.number('Enter a number.'),
  value2: z.number().nullish(),
  unit: z.string().trim().max(20, 'Use 20 characters or fewer.'),
  /** Taken with a blood pressure. */
  pulse: z.number().nullish(),
  /** Of a glucose reading. */
  meal: z.enum(MEAL_TAGS).nullish(),
  note: optionalText(200),
};
/** What was measured, without when or for which goal. */
export type Reading = z.infer<z.ZodObject<typeof readingFields>>;

function checkReading({ metric, value, value2, unit, pulse }: Reading, context: z.RefinementCtx): void {
  const refuse = (field: keyof Reading, message: string): void =>
    context.addIssue({ code: 'custom', path: [field], message });

  if (metric === 'blood_pressure') {
    checkLimit(SYSTOLIC_LIMIT, value, 'value', context);
    checkLimit(DIASTOLIC_LIMIT, value2, 'value2', context);
    if (value2 && value <= value2) refuse('value', 'Systolic must be higher than diastolic.');
    if (typeof pulse === 'number') checkLimit(PULSE_LIMIT, pulse, 'pulse', context);
  } else if (metric === 'weight') {
    checkLimit(WEIGHT_LIMIT, value, 'value', context);
    if (unit.toLowerCase() !== WEIGHT_LIMIT.unit) refuse('unit', 'Weight is recorded in kg.');
  } else if (metric === 'wellbeing' && !WELLBEING_SCORES.some((score) => score === value)) {
    refuse('value', 'Choose a score from 1 to 5.');
  }
}

function checkVital({ metric, value, unit }: Reading, context: z.RefinementCtx): void {
  const builtIn = builtInMetric(metric);
  const vital = builtIn && VITALS[builtIn];
  if (!vital) return;
  const stored = storedValue(vital, value, unit);
  if (stored !== null) return checkLimit(vital.limit, stored, 'value', context);
  const units = vital.units.map(([, name]) => name ?? vital.limit.unit).join(' or ');
  context.addIssue({
    code: 'custom',
    path: ['unit'],
    message: `${vital.limit.name} is measured in ${units}.`,
  });
}

/**
 * The reading as every rule takes it. "Blood sugar, 99 mg/dl" becomes `glucose` in mmol/L. One whose unit is
 * in doubt, or whose value can't be, stays a metric of the person's own, whose name is never a built-in id.
 */
export function standardReading<Held extends Reading>(reading: Held): Held {
  const metric = builtInMetric(reading.metric);
  const vital = metric && VITALS[metric];
  if (!vital) return reading;
  const value = storedValue(vital, reading.value, reading.unit);
  if (value === null || !isWithin(vital.limit, value)) {
    return reading.metric === metric ? { ...reading, metric: vital.limit.name } : reading;
  }
  if (reading.metric === metric && reading.unit === vital.limit.unit) return reading;
  const meal = /^fasting/i.test(reading.metric) ? { meal: 'fasting' } : null;
  return { ...reading, ...meal, metric, value, unit: vital.limit.unit };
}

/** A reading that is being entered. */
export const readingSchema = z
  .object(readingFields)
  .superRefine(checkReading)
  .superRefine(checkVital)
  .transform(standardReading);

/** The limits of vitals are not checked here: a stored record may use their names freely, and must stay readable. */
export const measurementSchema = z
  .object({
    ...syncedFields,
    ...readingFields,
    goalId: idSchema.nullish(),
    takenAt: timestampSchema,
    /** The plan action that this reading completed. */
    actionId: idSchema.nullish(),
    importId: idSchema.nullish(),
  })
  .superRefine(checkReading);
export type Measurement = z.infer<typeof measurementSchema>;
