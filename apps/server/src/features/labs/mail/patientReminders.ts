import { isSameDay } from '@steadwell/domain/labs';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@steadwell/domain/time';

import type { StoredResult } from '../store/storedResult';

/** Null where the result is not urgent. After a day mail has plainly failed, and one a day is enough. */
export function nextPatientReminder(
  { released, reviewedAt, amendedAt }: StoredResult,
  now: Date,
): Date | null {
  const urgency = released?.interpretation?.urgency;
  if (!isSameDay(urgency)) return null;
  const sinceReleaseMs = now.getTime() - (amendedAt ?? reviewedAt ?? now).getTime();
  const firstDayPauseMs = urgency === 'emergency' ? 30 * MINUTE_MS : 2 * HOUR_MS;
  return new Date(now.getTime() + (sinceReleaseMs < DAY_MS ? firstDayPauseMs : DAY_MS));
}
