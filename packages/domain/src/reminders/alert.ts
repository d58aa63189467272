import { z } from 'zod';

import { calendarDateSchema, idSchema, timestampSchema, type Timestamp } from '../records';

export const SNOOZE_MINUTES = 10;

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
});
export type Alert = z.infer<typeof alertSchema>;

/** What each device chooses for itself. */
export interface AlertOptions {
  /** How many alerts the system holds for one app. */
  readonly capacity: number;
  /** When each snoozed action rings again, by its id. */
  readonly snoozes: Readonly<Record<string, Timestamp>>;
  readonly hideNames: boolean;
}

export function inFiringOrder(alerts: readonly Alert[]): Alert[] {
  return [...alerts].sort((a, b) => Date.parse(a.fireAt) - Date.parse(b.fireAt));
}
