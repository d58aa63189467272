import { z } from 'zod';

import { idSchema } from '../records';
import { reviewSchema } from './review';

/** A patient's reports that wait for one approval. */
export const batchReviewSchema = z.object({
  id: idSchema,
  /** Newest first. */
  reports: z.array(reviewSchema),
  /** These join the batch when they are done. */
  beingRead: z.int(),
});
export type BatchReview = z.infer<typeof batchReviewSchema>;

/** The reports to approve, by id, each with the revision that the reviewer saw. */
export const batchApprovalSchema = z.object({ revisions: z.record(idSchema, z.int().nonnegative()) });
export type BatchApproval = z.infer<typeof batchApprovalSchema>;
