import { z } from 'zod';

import type { Action } from '../plan';
import { calendarDateSchema, idSchema, timestampSchema, type Timestamp, wallTimeSchema } from '../records';

export const SNOOZE_MINUTES = 10;
export const FOLLOW_UP_MINUTES = 30;

export const alertButtonIdSchema = z.enum(['done', 'skip', 'snooze', 'log']);
export type AlertButtonId = z.infer<typeof alertButtonIdSchema>;

/** One notification. It travels inside the notification, so an answer needs nothing that is only in memory. */
export const alertSchema = z.object({
  /** For an ordinary reminder, the id of its first action. */
  id: z.string(),
  kind: z.enum(['due', 'followUp', 'snooze', 'refill', 'last', 'test']),
  fireAt: timestampSchema,
  title: z.string(),
  body: z.string(),
  /** The same without names and doses, for where anyone can read it. */
  discreet: z.object({ title: z.string(), body: z.string() }).optional(),
  actions: z.array(
    z.object({ id: idSchema, planItemId: idSchema, date: calendarDateSchema, dueAt: timestampSchema }),
  ),
  buttons: z.array(z.object({ id: alertButtonIdSchema, label: z.string() })),
  /** The medicine that a refill alert is about. */
  planItemId: idSchema.optional(),
  /** A dose depends on it, so it gets the surest delivery that the system has. */
  vital: z.boolean().optional(),
  /** It rings again whenever the device's clock shows `time`. It was set in `zone`. */
  daily: z.object({ time: wallTimeSchema, zone: z.string() }).optional(),
});
export type Alert = z.infer<typeof alertSchema>;

/** What each device chooses for itself. */
export interface AlertOptions {
  /** How many alerts the system holds for one app. */
  readonly capacity: number;
  /** The system can repeat an alert each day, for the price of one place. */
  readonly repeatsDaily?: boolean;
  /** When each snoozed action rings again, by its id. */
  readonly snoozes: Readonly<Record<string, Timestamp>>;
  readonly hideNames: boolean;
}

export function mentionOf({ id, item, date, dueAt }: Action): Alert['actions'][number] {
  return { id, planItemId: item.id, date, dueAt };
}

export function inFiringOrder(alerts: readonly Alert[]): Alert[] {
  return [...alerts].sort((a, b) => Date.parse(a.fireAt) - Date.parse(b.fireAt));
}
