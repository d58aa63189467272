import { z } from 'zod';

import { idSchema, requiredText, timestampSchema } from '../records';

export const NOT_FOR_EMERGENCIES =
  'This is not for emergencies, and an answer can take days. If you feel unwell, contact your doctor or emergency services.';

/** The body of `POST /lab-results/{id}/messages`. With an `id`, it is safe to repeat. */
export const newMessageSchema = z.object({
  id: idSchema.optional(),
  text: requiredText(2000, 'Write a message.'),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

export const messageSchema = z.object({
  id: idSchema,
  at: timestampSchema,
  from: z.enum(['patient', 'reviewer']),
  reviewerName: z.string().optional(),
  text: z.string(),
});
export type Message = z.infer<typeof messageSchema>;
