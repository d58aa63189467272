import { z } from 'zod';

import { idSchema, requiredText, syncedFields, timestampSchema } from './fields';

/** Any other metric is one that the user named. */
export const BUILT_IN_METRICS = ['blood_pressure', 'weight', 'wellbeing'] as const;
export type BuiltInMetric = (typeof BUILT_IN_METRICS)[number];

export const measurementSchema = z.object({
  ...syncedFields,
  goalId: idSchema.nullish(),
  metric: requiredText(60, 'Name what you measured.'),
  value: z.number(),
  value2: z.number().nullish(),
  unit: z.string().trim().max(20),
  takenAt: timestampSchema,
});
export type Measurement = z.infer<typeof measurementSchema>;
