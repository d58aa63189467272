import { z } from 'zod';

import { idSchema, syncedFields } from './fields';

export const NOTE_MAX_LENGTH = 5000;

/** The questions for the next visit are the lines of one note, so that those added on two devices are merged. */
export const VISIT_QUESTIONS_ID = '00000000-0000-4000-8000-00000000f0a1';

export const noteSchema = z.object({
  ...syncedFields,
  goalId: idSchema.nullish(),
  body: z.string().max(NOTE_MAX_LENGTH, `Use ${NOTE_MAX_LENGTH} characters or fewer.`),
});
export type Note = z.infer<typeof noteSchema>;
