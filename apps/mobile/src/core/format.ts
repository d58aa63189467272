import { daysBetween } from '@steadwell/domain/plan';
import type { CalendarDate } from '@steadwell/domain/records';
import { formatDate, formatNumber, formatWallTime, formatWeekdayDate } from '@steadwell/domain/text';

import { type Instant, toCalendarDate, toWallTime } from './calendar';

export {
  dotted,
  formatCount,
  formatDate,
  formatList,
  formatLongDate,
  formatMonth,
  formatNumber,
  formatPercent,
  formatQuantity,
  formatShortDate,
  formatWallTime,
  NO_VALUE,
} from '@steadwell/domain/text';

const NEAR_DAYS: Readonly<Record<number, string>> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const KILOBYTE = 1024;

/** `Today`, `Tue 4 May`, or `4 May 2025` in another year. */
export function formatDay(date: CalendarDate, today: CalendarDate): string {
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return NEAR_DAYS[daysBetween(today, date)] ?? (isThisYear ? formatWeekdayDate(date) : formatDate(date));
}

/** `20:00` or `8:00 pm` */
export function formatTime(at: Instant): string {
  return formatWallTime(toWallTime(at));
}

/** `4 May 2027, 08:00` */
export function formatDateTime(at: Instant): string {
  return `${formatDate(toCalendarDate(at))}, ${formatTime(at)}`;
}

/** `Today, 08:00` */
export function formatMoment(at: Instant, today: CalendarDate): string {
  return `${formatDay(toCalendarDate(at), today)}, ${formatTime(at)}`;
}

export function formatBytes(bytes: number): string {
  const kilobytes = Math.ceil(bytes / KILOBYTE);
  return kilobytes < KILOBYTE ? `${kilobytes} KB` : `${formatNumber(kilobytes / KILOBYTE, 1)} MB`;
}
