import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { type Display, display } from './display';

/** The month is always a word, so that no order can be misread. */
const DATE_PATTERNS = {
  full: { dmy: 'd MMM yyyy', mdy: 'MMM d, yyyy', ymd: 'yyyy MMM d' },
  short: { dmy: 'd MMM', mdy: 'MMM d', ymd: 'MMM d' },
  weekday: { dmy: 'EEE d MMM', mdy: 'EEE, MMM d', ymd: 'EEE, MMM d' },
  long: { dmy: 'EEEE, d MMMM', mdy: 'EEEE, MMMM d', ymd: 'EEEE, MMMM d' },
  month: { dmy: 'MMM yyyy', mdy: 'MMM yyyy', ymd: 'yyyy MMM' },
} as const satisfies Record<string, Record<Display['dateOrder'], string>>;

/** Noon, because some clock changes skip midnight. */
function dateAs(style: keyof typeof DATE_PATTERNS, date: string): string {
  return format(parseISO(`${date}T12:00`), DATE_PATTERNS[style][display().dateOrder]);
}

/** `4 May 2027` */
export function formatDate(date: string): string {
  return dateAs('full', date);
}

/** `4 May` */
export function formatShortDate(date: string): string {
  return dateAs('short', date);
}

/** `Tue 4 May` */
export function formatWeekdayDate(date: string): string {
  return dateAs('weekday', date);
}

/** `Tuesday, 4 May` */
export function formatLongDate(date: string): string {
  return dateAs('long', date);
}

/** `May 2027` */
export function formatMonth(date: string): string {
  return dateAs('month', date);
}

/** A stored time of day as the person reads it: `20:00` or `8:00 pm`. */
export function formatWallTime(time: string): string {
  if (display().clock === '24h' || time === '') return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** The person's week. Monday is 1 and Sunday is 7. */
export function weekdaysInOrder(): number[] {
  return Array.from({ length: 7 }, (_, index) => ((display().firstWeekday - 1 + index) % 7) + 1);
}

/** How many days of the person's week lie before this weekday. */
export function daysIntoWeek(weekday: number): number {
  return weekdaysInOrder().indexOf(weekday);
}
