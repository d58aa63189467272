import { z } from 'zod';

import { idSchema, syncedFields } from './fields';

export const NOTE_MAX_LENGTH = 5000;

export const noteSchema = z.object({
  ...syncedFields,
  goalId: idSchema.nullish(),
  body: z.string().max(NOTE_MAX_LENGTH, `Use ${NOTE_MAX_LENGTH} characters or fewer.`),
});
export type Note = z.infer<typeof noteSchema>;
