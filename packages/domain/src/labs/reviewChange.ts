import { z } from 'zod';

import { calendarDateSchema, idSchema, requiredText } from '../records';
import { COMPARATORS, FLAGS } from './flag';
import type { ReviewRow } from './review';

/** What a reviewer can set on a row. */
export const rowFieldsSchema = z.object({
  /** Null makes it a test outside the catalogue. */
  code: z.string().max(40).nullable(),
  printedName: requiredText(200, 'Name the test.'),
  value: z.number().nullable(),
  comparator: z.enum(COMPARATORS).nullable(),
  text: requiredText(200, 'Enter the result.').nullable(),
  unit: z.string().trim().max(40, 'Use 40 characters or fewer.'),
  refLow: z.number().nullable(),
  refHigh: z.number().nullable(),
  refText: requiredText(500, 'Enter the reference.').nullable(),
  /** Counts only where value and range can't decide. */
  flag: z.enum(FLAGS).nullable(),
  /** Null goes back to the draft. */
  explanation: requiredText(4000, 'Write an explanation.').nullable(),
});

const rowChangeSchema = rowFieldsSchema.partial().extend({
  /** An id that the result doesn't have adds a row. */
  id: idSchema,
  confirmed: z.boolean().optional(),
  removed: z.boolean().optional(),
});
export type RowChange = z.infer<typeof rowChangeSchema>;

/** Without `revision`, the server takes the one that this reviewer last opened or saved. */
export const seenRevisionSchema = z.object({ revision: z.int().nonnegative().optional() });

export const summarySchema = requiredText(4000, 'Write a summary.');

/** The body of `PATCH /lab-results/{id}`. Rows that it leaves out stay as they are. */
export const reviewChangeSchema = seenRevisionSchema.extend({
  sampleDate: calendarDateSchema.optional(),
  /** Null goes back to the draft. */
  summary: summarySchema.nullish(),
  summaryConfirmed: z.boolean().optional(),
  biomarkers: z.array(rowChangeSchema).max(2000).optional(),
});
export type ReviewChange = z.infer<typeof reviewChangeSchema>;

export const sendBackSchema = seenRevisionSchema.extend({
  reason: requiredText(500, 'Tell the patient what is wrong with the file.'),
});
export type SendBack = z.infer<typeof sendBackSchema>;

export function blocksApproval(row: Pick<ReviewRow, 'needsCheck' | 'secondLook'>): boolean {
  return row.needsCheck || row.secondLook;
}
