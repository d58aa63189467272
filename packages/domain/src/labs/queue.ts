import { z } from 'zod';

import { timestampSchema } from '../records';
import { reviewSchema } from './review';
import { urgencySchema } from './urgency';

/** One piece of work. A batch is one entry, under the id of its most pressing report. */
export const queueEntrySchema = reviewSchema
  .pick({
    id: true,
    status: true,
    work: true,
    sampleDate: true,
    amending: true,
    reviewedAt: true,
    batchId: true,
    openedBy: true,
  })
  .extend({
    /** The same for all of one patient's reports. It names nobody. */
    patientRef: z.string(),
    reportCount: z.int(),
    waitingSince: timestampSchema,
    urgency: urgencySchema,
    /** A reviewer has asked something, and the patient has yet to answer. */
    awaitsAnswer: z.boolean(),
    critical: z.boolean(),
    panels: z.array(z.string()),
    rowCount: z.int(),
    outOfRangeCount: z.int(),
    doubtfulCount: z.int(),
  });
export type QueueEntry = z.infer<typeof queueEntrySchema>;

/** `in_review` is all waiting work: new reports, amendments and questions. */
export const QUEUE_LISTS = ['in_review', 'unopened', 'ready'] as const;
export type QueueList = (typeof QUEUE_LISTS)[number];

export const queueSummarySchema = z.object({
  waiting: z.int(),
  /** Those among them that need a clinician today or sooner. */
  urgent: z.int(),
  unopened: z.int(),
  /** Of the last 30 days. */
  approved: z.int(),
  approvedUnedited: z.int(),
  /** Changes whenever a list would, so that only this summary needs polling. */
  version: z.string(),
});
export type QueueSummary = z.infer<typeof queueSummarySchema>;
