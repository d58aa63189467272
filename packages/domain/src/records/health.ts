import { z } from 'zod';

import { idSchema, syncedFields, timestampSchema } from './fields';

export const HEALTH_DOMAINS = ['cardio', 'metabolic', 'sleep', 'stress', 'activity'] as const;
export type HealthDomain = (typeof HEALTH_DOMAINS)[number];

export const questionnaireResponseSchema = z.object({
  ...syncedFields,
  questionnaireId: idSchema,
  answers: z.json(),
  domainScores: z.partialRecord(z.enum(HEALTH_DOMAINS), z.number().min(0).max(100)),
  submittedAt: timestampSchema,
});
export type QuestionnaireResponse = z.infer<typeof questionnaireResponseSchema>;

export const recommendationSchema = z.object({
  ...syncedFields,
  domain: z.string().max(60),
  text: z.string().max(2000),
  source: z.enum(['questionnaire', 'biomarker', 'measurement']),
  createdAt: timestampSchema,
});
export type Recommendation = z.infer<typeof recommendationSchema>;
