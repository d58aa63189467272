import { z } from 'zod';

import { calendarDateSchema, RECORD_KINDS, type RecordKind } from '../records';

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
  /** A later server may send kinds that this release has never heard of. */
  changes: z.array(z.object({ record: z.string(), data: z.unknown() })),
  cursor: z.string(),
  more: z.boolean(),
  /** Changes when the server is restored. A cursor from another epoch is answered from the beginning. */
  epoch: z.string(),
  serverTime: z.string(),
});
export type PullReply = z.infer<typeof pullReplySchema>;

/** What Today and the reminders need whole. `GET /sync/current` sends these, and the recent plan actions. */
export const CURRENT_KINDS = [
  'goals',
  'plan-items',
  'plan-revisions',
  'profile',
  'preferences',
] as const satisfies readonly RecordKind[];

/** Plan actions come along if they are due on this UTC date or later. */
export const currentQuerySchema = z.object({ since: calendarDateSchema });

export const currentReplySchema = pullReplySchema.omit({ cursor: true, more: true });
export type CurrentReply = z.infer<typeof currentReplySchema>;
