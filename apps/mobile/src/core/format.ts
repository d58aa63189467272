import { timeIn } from '@steadwell/domain/plan';
import type { CalendarDate, WallTime } from '@steadwell/domain/records';
import { formatDate } from '@steadwell/domain/text';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { deviceZone, fromCalendarDate, type Instant, toCalendarDate } from './calendar';

export { formatDate, formatList } from '@steadwell/domain/text';

export const NO_VALUE = '—';

const NEAR_DAYS: Readonly<Record<number, string>> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const KILOBYTE = 1024;

/** `4 May` */
export function formatShortDate(date: CalendarDate): string {
  return format(fromCalendarDate(date), 'd MMM');
}

/** `Tuesday, 4 May` */
export function formatLongDate(date: CalendarDate): string {
  return format(fromCalendarDate(date), 'EEEE, d MMMM');
}

/** `May 2027` */
export function formatMonth(date: CalendarDate): string {
  return format(fromCalendarDate(date), 'MMM yyyy');
}

/** `Today`, `Tue 4 May`, or `4 May 2025` in another year. */
export function formatDay(date: CalendarDate, today: CalendarDate): string {
  const day = fromCalendarDate(date);
  const current = fromCalendarDate(today);
  const near = NEAR_DAYS[differenceInCalendarDays(day, current)];
  if (near) return near;
  return day.getFullYear() === current.getFullYear() ? format(day, 'EEE d MMM') : formatDate(date);
}

/** `20:00`. Doses are always shown on the 24-hour clock, which can't be misread by half a day. */
export function formatTime(at: Instant): WallTime {
  return timeIn(at, deviceZone());
}

/** `4 May 2027, 08:00` */
export function formatDateTime(at: Instant): string {
  return `${formatDate(toCalendarDate(at))}, ${formatTime(at)}`;
}

/** `Today, 08:00` */
export function formatMoment(at: Instant, today: CalendarDate): string {
  return `${formatDay(toCalendarDate(at), today)}, ${formatTime(at)}`;
}

/** Digits are not grouped, since half the world reads `1,250` as a fraction. */
export function formatNumber(value: number, maxDecimals: number = 2): string {
  return String(Number(value.toFixed(maxDecimals)));
}

export function formatPercent(percent: number | null): string {
  return percent === null ? NO_VALUE : `${Math.round(percent)}%`;
}

/** `1 dose`, `3 doses` */
export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatBytes(bytes: number): string {
  const kilobytes = Math.ceil(bytes / KILOBYTE);
  return kilobytes < KILOBYTE ? `${kilobytes} KB` : `${formatNumber(kilobytes / KILOBYTE, 1)} MB`;
}

/** `5 mg · Every day`, leaving out the parts that are missing. */
export function dotted(...parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
