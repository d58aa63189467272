import { z } from 'zod';

import { ALL_TIME } from './periods';

export const POSITION_KEY = 'position';

/** How far this device has come in the account's changes. */
export const positionSchema = z.object({
  epoch: z.string(),
  cursor: z.string().nullable(),
  /** When more values than this have been set aside, the mirror has holes and is pulled afresh. */
  setAsideCount: z.int(),
  /** Null until the first pull has reached its end. */
  syncedAt: z.string().nullable(),
  /** The UTC day from which plan actions were fetched ahead of the first pull. */
  actionsSince: z.string().optional(),
  serverTime: z.string().optional(),
  clockOffsetMs: z.number().optional(),
  lostLabResultIds: z.array(z.string()),
});
export type Position = z.infer<typeof positionSchema>;

/** The first UTC day from which no tick can be missing. Before any answer, the plan has only this device's items. */
export function actionsCompleteFrom(position: Position | undefined): string {
  return position?.syncedAt === null ? (position.actionsSince ?? ALL_TIME.last) : ALL_TIME.first;
}
