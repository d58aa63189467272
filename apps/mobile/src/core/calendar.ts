import { dateIn, timeIn } from '@steadwell/domain/plan';
import type { CalendarDate, WallTime } from '@steadwell/domain/records';
import { parseISO } from 'date-fns/parseISO';

/** A moment in time: a date, an ISO timestamp or milliseconds since 1970. */
export type Instant = Date | string | number;

let knownZone: string | undefined;

/** Intl is slow on phones, so one answer serves a whole render. */
export function deviceZone(): string {
  if (knownZone === undefined) void Promise.resolve().then(() => (knownZone = undefined));
  return (knownZone ??= new Intl.DateTimeFormat().resolvedOptions().timeZone);
}

/**
 * The day that the device's calendar shows at that moment. `Date` can't say: in Hermes it keeps the zone
 * that the app was started in.
 */
export function toCalendarDate(at: Instant): CalendarDate {
  return dateIn(at, deviceZone());
}

export function toWallTime(at: Instant): WallTime {
  return timeIn(at, deviceZone());
}

/** Noon on that day, for date-fns to count with. Midnight is avoided because some clock changes skip it. */
export function fromCalendarDate(date: CalendarDate): Date {
  return parseISO(`${date}T12:00`);
}
