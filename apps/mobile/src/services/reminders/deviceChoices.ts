import type { Clock } from '@steadwell/domain/plan';
import { timestampSchema } from '@steadwell/domain/records';
import { z } from 'zod';

import type { Shelf } from '@/data/shelf';

const KEY = 'reminders';

/** The part of reminders that belongs to one device, and never syncs. */
const choicesSchema = z.object({
  snoozes: z.record(z.string(), timestampSchema),
  hideNames: z.boolean(),
  /** The check of the phone's settings has opened by itself. */
  checkShown: z.boolean().optional(),
  zone: z.string(),
  /** Since when the device has been in `zone`. */
  arrivedAt: timestampSchema,
});
export type DeviceChoices = z.infer<typeof choicesSchema>;

export function writeChoices(shelf: Shelf, choices: DeviceChoices): Promise<void> {
  return shelf.set(KEY, choices);
}

/** Also notes an arrival in a new zone. A device that has just signed in has made no journey. */
export async function readChoices(shelf: Shelf, { now, zone }: Clock): Promise<DeviceChoices> {
  const stored = await shelf.get(KEY, choicesSchema);
  if (stored?.zone === zone) return stored;
  const arrivedAt = (stored ? now : new Date(0)).toISOString();
  const arrived = { snoozes: {}, hideNames: false, ...stored, zone, arrivedAt };
  await writeChoices(shelf, arrived);
  return arrived;
}
