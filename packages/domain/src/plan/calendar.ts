import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import type { CalendarDate, Timestamp, WallTime } from '../records/fields';
import { cached } from './cached';

export type Clock = { readonly now: Date; readonly zone: string };

/** Both ends are included. */
export type DateRange = { readonly from: CalendarDate; readonly to: CalendarDate };

// Every dose of every item asks about the same few dates and times.
const daysByDate = new Map<CalendarDate, number>();
const datesByDay = new Map<number, CalendarDate>();
const timesByMinute = new Map<number, WallTime>();
const printMinute = (minute: number): WallTime => new Date(minute * MINUTE_MS).toISOString().slice(11, 16);
const parseDay = (date: CalendarDate): number => Date.parse(date) / DAY_MS;
const printDay = (day: number): CalendarDate => new Date(day * DAY_MS).toISOString().slice(0, 10);

/** Days since 1 January 1970. Schedules count in these, which no clock change can stretch. */
export function dayNumber(date: CalendarDate): number {
  return cached(daysByDate, date, parseDay);
}

export function dateOfDay(day: number): CalendarDate {
  return cached(datesByDay, day, printDay);
}

/** The remainder that is never negative. */
export function modulo(value: number, divisor: number): number {
  return ((value % divisor) + divisor) % divisor;
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return dateOfDay(dayNumber(date) + days);
}

export function daysBetween(earlier: CalendarDate, later: CalendarDate): number {
  return dayNumber(later) - dayNumber(earlier);
}

/** Monday is 1 and Sunday is 7. */
export function weekdayOf(day: number): number {
  return (((day % 7) + 10) % 7) + 1;
}

export function msSinceMidnight(time: WallTime): number {
  return Number(time.slice(0, 2)) * HOUR_MS + Number(time.slice(3)) * MINUTE_MS;
}

export function wallTimeOf(wallMs: number): WallTime {
  return cached(timesByMinute, Math.floor(modulo(wallMs, DAY_MS) / MINUTE_MS), printMinute);
}

/** Doses fall on whole minutes, whose stamps can be joined from known parts faster than a `Date` prints them. */
export function timestampOf(instantMs: number): Timestamp {
  if (instantMs % MINUTE_MS !== 0) return new Date(instantMs).toISOString();
  return `${dateOfDay(Math.floor(instantMs / DAY_MS))}T${wallTimeOf(instantMs)}:00.000Z`;
}

/** The gaps that divide a day, and so give the same times on every day. */
export const HOUR_INTERVALS = [2, 3, 4, 6, 8, 12] as const;
type HourInterval = (typeof HOUR_INTERVALS)[number];

export function timesEvery(hours: HourInterval, first: WallTime): WallTime[] {
  return Array.from({ length: 24 / hours }, (_, index) =>
    wallTimeOf(msSinceMidnight(first) + index * hours * HOUR_MS),
  );
}
