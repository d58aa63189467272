import { z } from 'zod';

import { idSchema } from '../records';

/** These go when a reviewer says that all is well. */
const CONFIRMABLE_KINDS = [
  'row',
  'second_look',
  'duplicate',
  'page',
  'patient',
  'sent_back',
  'old_date',
] as const;
/** These go only when their cause does. */
const STANDING_KINDS = ['no_rows', 'contradiction', 'undated', 'urgency'] as const;

/** Something that stands in the way of approval. */
export const doubtSchema = z.object({
  id: z.string(),
  kind: z.enum([...CONFIRMABLE_KINDS, ...STANDING_KINDS]),
  message: z.string(),
  rowId: idSchema.optional(),
  page: z.int().optional(),
});
export type Doubt = z.infer<typeof doubtSchema>;

export function isConfirmable(doubt: Doubt): boolean {
  return CONFIRMABLE_KINDS.some((kind) => kind === doubt.kind);
}
