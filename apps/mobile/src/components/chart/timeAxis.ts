import type { DateRange } from '@steadwell/domain/plan';
import type { CalendarDate } from '@steadwell/domain/records';
import { formatShortDate } from '@steadwell/domain/text';
import { DAY_MS } from '@steadwell/domain/time';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { format } from 'date-fns/format';

import { fromCalendarDate } from '@/core/calendar';

import type { TimeSpan } from './spec';

const DAY_STEPS = [1, 2, 3, 7, 14, 21];
const MONTH_STEPS = [1, 2, 3, 4, 6, 12, 24, 60, 120, 240];
/** The room for one label and the gap after it, in ems. */
const DAY_LABEL_EM = 4.2;
const MONTH_LABEL_EM = 3.1;

export interface TimeTick {
  readonly atMs: number;
  readonly label: string;
  readonly isYear?: boolean;
}

export function noonMs(date: CalendarDate): number {
  return fromCalendarDate(date).getTime();
}

/** From the start of the first day to the end of the last. */
export function spanOfDates({ from, to }: DateRange): TimeSpan {
  return { fromMs: noonMs(from) - DAY_MS / 2, toMs: noonMs(to) + DAY_MS / 2 };
}

/** Counted back from the last day, which is the one that people look for. */
function dayTicks({ fromMs, toMs }: TimeSpan, step: number): TimeTick[] {
  return eachDayOfInterval({ start: fromMs + DAY_MS / 4, end: toMs - DAY_MS / 4 })
    .filter((_, index, days) => (days.length - 1 - index) % step === 0)
    .map((day) => ({ atMs: day.getTime() + DAY_MS / 2, label: formatShortDate(format(day, 'yyyy-MM-dd')) }));
}

function monthTicks({ fromMs, toMs }: TimeSpan, step: number): TimeTick[] {
  const months = eachMonthOfInterval({ start: fromMs, end: toMs }).filter(
    (month) => month.getTime() >= fromMs && (month.getFullYear() * 12 + month.getMonth()) % step === 0,
  );
  const namesYear = months.some((month) => month.getMonth() === 0);
  return months.map((month, index) => {
    const isYear = month.getMonth() === 0;
    const pattern = index === 0 && !namesYear ? 'MMM ’yy' : 'MMM';
    return { atMs: month.getTime(), label: format(month, isYear ? 'yyyy' : pattern), isYear };
  });
}

/** Round dates, as many as fit an axis that is `ems` long. */
export function timeTicks(span: TimeSpan, ems: number): TimeTick[] {
  const days = (span.toMs - span.fromMs) / DAY_MS;
  const dayStep = DAY_STEPS.find((step) => days / step <= ems / DAY_LABEL_EM);
  if (dayStep) return dayTicks(span, dayStep);
  const fewestMonths = days / 30.4 / (ems / MONTH_LABEL_EM);
  return monthTicks(span, MONTH_STEPS.find((step) => step >= fewestMonths) ?? 600);
}
