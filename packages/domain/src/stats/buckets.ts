import { addDays, dateIn, type DateRange, daysBetween } from '../plan';
import { dayNumber, weekdayOf } from '../plan/calendar';
import type { CalendarDate, Measurement, PlanItem, PlanRevision } from '../records';
import { daysIntoWeek } from '../text';

export type BucketSize = 'day' | 'week' | 'month' | 'quarter' | 'year';

/** Each size serves up to this many days, which keeps a chart to about thirty bars. */
const LONGEST_DAYS: readonly (readonly [BucketSize, number])[] = [
  ['day', 31],
  ['week', 26 * 7],
  ['month', 30 * 31],
  ['quarter', 8 * 366],
];
const MONTHS = { month: 1, quarter: 3, year: 12 } as const;

export function bucketSizeFor({ from, to }: DateRange): BucketSize {
  return LONGEST_DAYS.find(([, days]) => daysBetween(from, to) < days)?.[0] ?? 'year';
}

function nextStart(date: CalendarDate, size: BucketSize): CalendarDate {
  if (size === 'day') return addDays(date, 1);
  if (size === 'week') return addDays(date, 7 - daysIntoWeek(weekdayOf(dayNumber(date))));
  const next = new Date(date);
  next.setUTCMonth((Math.floor(next.getUTCMonth() / MONTHS[size]) + 1) * MONTHS[size], 1);
  return next.toISOString().slice(0, 10);
}

/** Splits a range at the calendar's own borders. Weeks start on the person's first weekday. */
export function bucketsOf(range: DateRange): DateRange[] {
  const size = bucketSizeFor(range);
  const buckets: DateRange[] = [];
  for (let from = range.from; from <= range.to; from = nextStart(from, size)) {
    const to = addDays(nextStart(from, size), -1);
    buckets.push({ from, to: to < range.to ? to : range.to });
  }
  return buckets;
}

interface DatedRecords {
  readonly items: readonly PlanItem[];
  readonly revisions: readonly PlanRevision[];
  readonly measurements: readonly Measurement[];
}

/** Where "all time" starts. Nothing is counted from before an item was entered, whatever its start date. */
export function firstRecordedDate(
  { items, revisions, measurements }: DatedRecords,
  today: CalendarDate,
  zone: string,
): CalendarDate {
  const stamps = [
    ...revisions.map(({ effectiveAt }) => effectiveAt),
    ...measurements.map(({ takenAt }) => takenAt),
  ];
  const dates = [
    ...stamps
      .sort()
      .slice(0, 1)
      .map((stamp) => dateIn(stamp, zone)),
    // Another program's items come without revisions, but may bring their history along.
    ...items.filter(({ revisionId }) => !revisionId).map(({ startDate }) => startDate),
  ];
  return dates.reduce((first, date) => (date < first ? date : first), today);
}
