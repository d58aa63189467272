import { z } from 'zod';

import { RECORD_KINDS } from '../records';

export const MAX_PUSH_RECORDS = 1000;
export const MAX_PUSH_BYTES = 8 * 1024 * 1024;

/** Records stay unparsed here, since one bad record must not refuse its neighbours. */
export const pushRequestSchema = z.object({
  records: z.array(z.unknown()).meta({ maxItems: MAX_PUSH_RECORDS }),
});

export const pushResultSchema = z.object({
  id: z.string().nullable(),
  outcome: z.enum(['stored', 'stale', 'rejected']),
  /** The stamp that the server now holds for this record. */
  updatedAt: z.string().nullable(),
  reason: z.string().optional(),
});
export type PushResult = z.infer<typeof pushResultSchema>;

export const pushReplySchema = z.object({ results: z.array(pushResultSchema) });
export type PushReply = z.infer<typeof pushReplySchema>;

export const PULLED_KINDS = [...RECORD_KINDS, 'lab-results'] as const;
export type PulledKind = (typeof PULLED_KINDS)[number];

export const pullReplySchema = z.object({
  changes: z.array(z.object({ record: z.enum(PULLED_KINDS), data: z.unknown() })),
  cursor: z.string(),
  more: z.boolean(),
  /** Changes when the server is restored. A cursor from another epoch is answered from the beginning. */
  epoch: z.string(),
  serverTime: z.string(),
});
export type PullReply = z.infer<typeof pullReplySchema>;
