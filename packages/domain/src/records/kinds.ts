import type { z } from 'zod';

import { documentSchema } from './document';
import { goalSchema } from './goal';
import { questionnaireResponseSchema, recommendationSchema } from './health';
import { measurementSchema } from './measurement';
import { noteSchema } from './note';
import { importSchema, ownValuesSchema } from './ownValues';
import { planActionSchema, planItemSchema, planRevisionSchema } from './plan';
import { preferencesSchema } from './preferences';
import { healthProfileSchema } from './profile';

/** The kinds of record that a phone may write, by their name in `PUT /sync/{record}`. */
export const recordSchemas = {
  goals: goalSchema,
  'plan-items': planItemSchema,
  'plan-revisions': planRevisionSchema,
  'plan-actions': planActionSchema,
  measurements: measurementSchema,
  notes: noteSchema,
  documents: documentSchema,
  'questionnaire-responses': questionnaireResponseSchema,
  recommendations: recommendationSchema,
  profile: healthProfileSchema,
  preferences: preferencesSchema,
  imports: importSchema,
  'own-values': ownValuesSchema,
} as const;

export type RecordKind = keyof typeof recordSchemas;
export type RecordOf<Kind extends RecordKind> = z.infer<(typeof recordSchemas)[Kind]>;

export const RECORD_KINDS = Object.keys(recordSchemas) as [RecordKind, ...RecordKind[]];
