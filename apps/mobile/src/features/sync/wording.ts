import type { RecordKind } from '@steadwell/domain/records';
import type { Version } from '@steadwell/domain/sync';
import { z } from 'zod';

export const KIND_LABELS: Readonly<Record<RecordKind, string>> = {
  goals: 'Goal',
  'plan-items': 'Plan item',
  'plan-revisions': 'Change of schedule',
  'plan-actions': 'Action',
  measurements: 'Measurement',
  notes: 'Note',
  documents: 'Document',
  'questionnaire-responses': 'Questionnaire answers',
  recommendations: 'Recommendation',
  profile: 'Health profile',
  preferences: 'Settings',
  imports: 'Import',
  'own-values': 'Lab value',
};

const wordingSchema = z.object({ title: z.string(), body: z.string(), text: z.string() }).partial();

/** The person's own words in a record, by which they know it. */
export function wordsOf(version: Version): string | undefined {
  const { title, body, text } = wordingSchema.safeParse(version).data ?? {};
  return title ?? body ?? text;
}
