import { z } from 'zod';

import { calendarDateSchema, idSchema, requiredText } from '../records';
import { COMPARATORS, FLAGS, printedDetailFields } from './flag';
import { earlierColumnSchema } from './labResult';
import { urgencySchema } from './urgency';

export const reviewerNoteSchema = requiredText(2000, 'Write a note.');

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
  ...printedDetailFields,
  refText: requiredText(500, 'Enter the reference.').nullable(),
  /** Counts only where value and range can't decide. */
  flag: z.enum(FLAGS).nullable(),
  /** Null goes back to the draft. */
  explanation: requiredText(4000, 'Write an explanation.').nullable(),
  note: reviewerNoteSchema.nullable(),
  earlierColumns: z.array(earlierColumnSchema).max(100),
});

const rowChangeSchema = rowFieldsSchema.partial().extend({
  /** An id that the result doesn't have adds a row. */
  id: idSchema,
  /** The page on which an added row is printed. */
  page: z.int().positive().optional(),
  confirmed: z.boolean().optional(),
  removed: z.boolean().optional(),
});
export type RowChange = z.infer<typeof rowChangeSchema>;

/** Without `revision`, the server takes the one that this reviewer last opened or saved. */
export const seenRevisionSchema = z.object({ revision: z.int().nonnegative().optional() });
export type SeenRevision = z.infer<typeof seenRevisionSchema>;

export const summarySchema = requiredText(4000, 'Write a summary.');

/** The body of `PATCH /lab-results/{id}`. Rows that it leaves out stay as they are. */
export const reviewChangeSchema = seenRevisionSchema.extend({
  sampleDate: calendarDateSchema.optional(),
  /** Null goes back to what the rules say. */
  urgency: urgencySchema.nullish(),
  /** Null goes back to the draft. */
  summary: summarySchema.nullish(),
  summaryConfirmed: z.boolean().optional(),
  note: reviewerNoteSchema.nullish(),
  /** The ids of doubts that the reviewer has looked into. */
  settled: z.array(z.string().max(400)).max(2000).optional(),
  /** The ids of all findings that are struck out. */
  dismissed: z.array(z.string().max(200)).max(200).optional(),
  /** Takes the report out of its batch. */
  alone: z.boolean().optional(),
  biomarkers: z.array(rowChangeSchema).max(2000).optional(),
});
export type ReviewChange = z.infer<typeof reviewChangeSchema>;

export const sendBackSchema = seenRevisionSchema.extend({
  reason: requiredText(500, 'Tell the patient what is wrong with the file.'),
});
export type SendBack = z.infer<typeof sendBackSchema>;

/** With `messagesSeen`, a message that came since keeps the thread in the queue. */
export const closingSchema = z.object({ messagesSeen: z.int().nonnegative().optional() });
export type Closing = z.infer<typeof closingSchema>;
