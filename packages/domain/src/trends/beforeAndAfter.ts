import { addDays, adherence, type Clock, type Course, dosePeriods, tally } from '../plan';
import { groupBy } from '../plan/groupBy';
import type { CalendarDate, Regimen } from '../records';
import { formatDate } from '../text';
import type { TrendPoint } from './point';
import { chiefOfDay, comparableBefore, type Trend } from './trend';

export interface DoseChange {
  readonly date: CalendarDate;
  readonly kind: 'started' | 'changed' | 'resumed';
  readonly dose: string | null;
  /** The dose before, where only the amount changed. */
  readonly was?: string | null;
}

/** When a medicine was started, taken up again or given another dose, oldest first. */
export function doseChanges(course: Course, clock: Clock): DoseChange[] {
  return dosePeriods(course, clock).flatMap(
    ({ from: date, dose, schedule, regimen }, index, all): DoseChange[] => {
      const before = all[index - 1];
      if (!before) return [{ date, kind: 'started', dose }];
      if (before.to && date > addDays(before.to, 1)) return [{ date, kind: 'resumed', dose }];
      if (howOften(regimen) !== howOften(before.regimen)) {
        return [
          {
            date,
            kind: 'changed',
            dose: [dose, schedule.charAt(0).toLowerCase() + schedule.slice(1)].filter(Boolean).join(' '),
          },
        ];
      }
      return dose === before.dose ? [] : [{ date, kind: 'changed', dose, was: before.dose }];
    },
  );
}

/** A dose that only moves to another hour is no change, but a second one a day is. */
function howOften({ times, weekdays, intervalDays, intervalMonths, cycle, asNeeded }: Regimen): string {
  return [
    times.length,
    weekdays?.length,
    intervalDays,
    intervalMonths,
    cycle?.daysOn,
    cycle?.daysOff,
    asNeeded,
  ]
    .map((part) => part || 0)
    .join();
}

/** "started 20 mg on 1 Feb 2027" */
export function doseChangeText({ date, kind, dose, was }: DoseChange): string {
  const to = dose && kind === 'changed' ? `to ${dose}` : dose;
  return [kind, was && `from ${was}`, to, 'on', formatDate(date)].filter(Boolean).join(' ');
}

export interface BeforeAndAfter {
  readonly course: Course;
  /** All that fell between the same two tests. */
  readonly changes: readonly DoseChange[];
  readonly date: CalendarDate;
  readonly before: TrendPoint;
  /** Undefined until the test is repeated. */
  readonly after: TrendPoint | undefined;
  /** From the first change to the eve of the test after it. Null where no dose was due or recorded. */
  readonly adherence: number | null;
}

/** The results on each side of a medicine's changes. A sample from the day of a change counts as before it. */
export function beforeAndAfter(trend: Trend, course: Course, clock: Clock): BeforeAndAfter[] {
  const firstAfter = ({ date }: DoseChange): TrendPoint | undefined =>
    trend.points.find(({ sampleDate }) => sampleDate > date);
  const groups = groupBy(doseChanges(course, clock), (change) => firstAfter(change)?.sampleDate ?? '');
  return [...groups.values()].flatMap((changes) => {
    const [first] = changes;
    const next = first && firstAfter(first);
    const after = next && chiefOfDay(trend, next);
    const before = after ? comparableBefore(trend, after).at(-1) : trend.latest;
    if (!first || !before) return [];
    const share = after
      ? adherence(tally([course], { from: first.date, to: addDays(after.sampleDate, -1) }, clock))
      : null;
    return [{ course, changes, date: first.date, before, after, adherence: share }];
  });
}
