import type { CalendarDate } from '@steadwell/domain/records';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A moment in time: a date, an ISO timestamp or milliseconds since 1970. */
export type Instant = Date | string | number;

export function deviceZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** The day that the device's calendar shows at that moment. */
export function toCalendarDate(at: Instant): CalendarDate {
  return lightFormat(at, 'yyyy-MM-dd');
}

/** Noon on that day in the device's zone. Midnight is avoided because some clock changes skip it. */
export function fromCalendarDate(date: CalendarDate): Date {
  return parseISO(`${date}T12:00`);
}
