import type { Handover } from '@steadwell/domain/plan';
import type { CalendarDate } from '@steadwell/domain/records';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@steadwell/domain/time';

import { type Instant, toCalendarDate } from '@/core/calendar';
import { formatCount, formatDay, formatNumber, formatTime } from '@/core/format';

export const ASK_ABOUT_GAPS = 'If you are unsure about a gap, ask a pharmacist or your clinician.';

/** "40 minutes", "12.5 hours", "8 days" */
export function gapText(gapMs: number): string {
  if (gapMs < HOUR_MS) return formatCount(Math.round(gapMs / MINUTE_MS), 'minute');
  if (gapMs >= 3 * DAY_MS) return formatCount(Math.round(gapMs / DAY_MS), 'day');
  const hours = Math.round((2 * gapMs) / HOUR_MS) / 2;
  return hours === 1 ? '1 hour' : `${formatNumber(hours)} hours`;
}

/** For the middle of a sentence: "tomorrow 08:00", "Thu 17 Jun 08:00". */
export function momentText(at: Instant, today: CalendarDate): string {
  const day = formatDay(toCalendarDate(at), today);
  return `${/\d/.test(day) ? day : day.toLowerCase()} ${formatTime(at)}`;
}

/** "Today 20:00 as before, then tomorrow 08:00, 12 hours later" */
export function handoverText({ staying, previousMs, dueMs, isClose }: Handover, today: CalendarDate): string {
  const opening = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
  const first = momentText(new Date(dueMs), today);
  if (previousMs === null) return `First dose ${first}`;
  const gap = gapText(dueMs - previousMs);
  const warning = isClose ? ' (much sooner than usual)' : '';
  if (staying === 0) return `${opening(first)}, ${gap} after the dose before${warning}`;
  const last = momentText(new Date(previousMs), today);
  return `${staying === 1 ? `${opening(last)} as before` : `As before until ${last}`}, then ${first}, ${gap} later${warning}`;
}
