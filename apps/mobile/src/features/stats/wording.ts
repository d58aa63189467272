import type { DateRange, Tally } from '@steadwell/domain/plan';
import type { BucketSize, ItemStats, PlanStats } from '@steadwell/domain/stats';
import { format } from 'date-fns/format';

import type { BarsSpec } from '@/components/chart';
import { fromCalendarDate } from '@/core/calendar';
import { dotted, formatCount, formatDate, formatShortDate } from '@/core/format';

const AXIS_PATTERNS: Readonly<Partial<Record<BucketSize, string>>> = {
  month: 'MMM ’yy',
  quarter: 'QQQ ’yy',
  year: 'yyyy',
};
const DAYS_IN_WEEK = 7;

/** "Day by day" */
export function stepTitle(size: BucketSize): string {
  return `${size.charAt(0).toUpperCase()}${size.slice(1)} by ${size}`;
}

/** "4 May to 10 May 2027" */
export function rangeText({ from, to }: DateRange): string {
  if (from === to) return formatDate(to);
  return `${from.slice(0, 4) === to.slice(0, 4) ? formatShortDate(from) : formatDate(from)} to ${formatDate(to)}`;
}

/** "3 done · 1 missed" */
export function tallyText({ done, missed, skipped, pending, asNeeded }: Tally): string {
  const text = dotted(
    done > 0 && `${done} done`,
    missed > 0 && `${missed} missed`,
    skipped > 0 && `${skipped} skipped`,
    pending > 0 && `${pending} to do`,
    asNeeded > 0 && `${formatCount(asNeeded, 'dose')} as needed`,
  );
  return text || 'Nothing due';
}

/** "40 mg, then 20 mg · Every day at 08:00" */
export function regimenText({ course, doses, schedule }: ItemStats): string {
  return dotted(course.item.type === 'medication' && doses.join(', then '), schedule);
}

export function barsSpec({ buckets, bucketSize }: PlanStats): BarsSpec {
  const pattern = bucketSize === 'day' && buckets.length <= DAYS_IN_WEEK ? 'EEE' : AXIS_PATTERNS[bucketSize];
  const countsOf = (key: keyof Tally): number[] => buckets.map((bucket) => bucket[key]);
  return {
    labels: buckets.map(({ from }) =>
      pattern ? format(fromCalendarDate(from), pattern) : formatShortDate(from),
    ),
    // Filled, outlined and dotted, so that they differ without colour too.
    parts: [
      { label: 'Done', look: { fill: 'good' }, counts: countsOf('done') },
      { label: 'Skipped', look: { fill: 'dashes' }, counts: countsOf('skipped') },
      {
        label: 'Missed',
        look: { fill: 'cautionTint', stroke: 'caution', strokeWidth: 1.25 },
        counts: countsOf('missed'),
      },
      { label: 'To do', look: { stroke: 'textSecondary', dashes: '2 3' }, counts: countsOf('pending') },
    ],
  };
}
