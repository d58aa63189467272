import type { QueueEntry } from '@steadwell/domain/labs';
import { type EntityManager, type FindOptionsOrder, Not, Raw } from 'typeorm';
import { z } from 'zod';

import { LabResultEntity } from './labResult.entity';
import { queueEntry } from './reviewView';

export const queueQuerySchema = z.object({
  status: z.enum(['in_review', 'ready']).default('in_review'),
  /** The start of a result's reference. */
  q: z
    .string()
    .max(60)
    .overwrite((typed) => typed.replace(/[\s#]/g, '').toLowerCase())
    .optional(),
});
export type QueueQuery = z.infer<typeof queueQuerySchema>;

const LISTINGS: Record<QueueQuery['status'], { order: FindOptionsOrder<LabResultEntity>; take: number }> = {
  in_review: { order: { critical: 'DESC', waitingSince: 'ASC' }, take: 1000 },
  ready: { order: { amending: 'DESC', updatedAt: 'DESC' }, take: 100 },
};

/** A reviewer's own results are left out, since even an entry tells of flags. */
export async function listQueue(
  manager: EntityManager,
  reviewerId: string,
  { status, q }: QueueQuery,
): Promise<QueueEntry[]> {
  const results = await manager.find(LabResultEntity, {
    ...LISTINGS[status],
    select: {
      id: true,
      status: true,
      sampleDate: true,
      critical: true,
      amending: true,
      overview: true,
      waitingSince: true,
      reviewedAt: true,
    },
    where: {
      status,
      userId: Not(reviewerId),
      ...(q && { id: Raw((id) => `starts_with(CAST(${id} AS text), :q)`, { q }) }),
    },
  });
  return results.map(queueEntry);
}
