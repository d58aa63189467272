import { addDays, type DateRange } from '@steadwell/domain/plan';
import type { CalendarDate } from '@steadwell/domain/records';
import { subMonths } from 'date-fns/subMonths';

import type { Option } from '@/components';
import { fromCalendarDate, toCalendarDate } from '@/core/calendar';

/** A number of months up to today. */
export type Period = number | 'all';

export const TREND_PERIODS: readonly Option<Period>[] = [
  { value: 6, label: '6 months' },
  { value: 12, label: '1 year' },
  { value: 60, label: '5 years' },
  { value: 'all', label: 'All' },
];

export const MEASUREMENT_PERIODS: readonly Option<Period>[] = [
  { value: 1, label: '1 month' },
  ...TREND_PERIODS.filter(({ value }) => value !== 60),
];

/** Data of a single day stands in the middle of a week. */
const LONE_DAY_MARGIN = 3;

export function datesOf(period: Period, today: CalendarDate, data: DateRange): DateRange {
  if (period !== 'all') {
    return {
      from: toCalendarDate(subMonths(fromCalendarDate(today), period)),
      to: data.to > today ? data.to : today,
    };
  }
  const margin = data.from === data.to ? LONE_DAY_MARGIN : 0;
  return { from: addDays(data.from, -margin), to: addDays(data.to, margin) };
}
