import {
  addDays,
  adherence,
  type Clock,
  type Course,
  dateIn,
  type DateRange,
  type Plan,
  tally,
} from '../plan';
import { formatDate, formatList } from '../text';
import type { Change } from './change';
import { type CutPeriod, dosesOf, periodsWithin } from './lanes';

function deedOf({ item }: Course, periods: readonly CutPeriod[]): string {
  if (item.type !== 'medication') return `did “${item.title}”`;
  return `took ${item.title} ${dosesOf(periods).join(' then ')}`.trim();
}

/** A share of occasions says little unless it is known that they covered only part of the time. */
function coverageOf(
  course: Course,
  periods: readonly CutPeriod[],
  range: DateRange,
  { zone }: Clock,
): string {
  const entered = dateIn(course.periods[0]?.fromMs ?? 0, zone);
  const started = periods[0]?.from ?? entered;
  const from = entered > started ? entered : started;
  const to = periods.at(-1)?.to ?? range.to;
  const hasPause = periods.some((period, index) => (periods[index + 1]?.from ?? '') > addDays(period.to, 1));
  const notes = [
    from > range.from && from <= range.to && `from ${formatDate(from)}`,
    to < range.to && `until ${formatDate(to)}`,
    hasPause && 'with a pause',
  ].filter(Boolean);
  return notes.length > 0 ? ` (${notes.join(' ')})` : '';
}

function clauseOf(course: Course, range: DateRange, clock: Clock): string[] {
  const periods = periodsWithin(course, range, clock);
  const counts = tally([course], range, clock);
  const percent = adherence(counts);
  const amounts = [
    percent !== null && `on ${Math.round(percent)}% of occasions${coverageOf(course, periods, range, clock)}`,
    counts.asNeeded > 0 && `as needed ${counts.asNeeded === 1 ? 'once' : `${counts.asNeeded} times`}`,
  ].filter(Boolean);
  return amounts.length > 0 ? [`${deedOf(course, periods)} ${amounts.join(' and ')}`] : [];
}

/**
 * What the person did from the day of one test up to the eve of the next, or null if nothing was due. It sets
 * the two side by side, and claims no cause.
 */
export function planBetween({ from, to }: Change, courses: Plan, clock: Clock): string | null {
  const range = { from: from.sampleDate, to: addDays(to.sampleDate, -1) };
  const clauses = courses
    .flatMap((course) => clauseOf(course, range, clock))
    .map((clause, index, all) =>
      all[index - 1]?.startsWith('took ') ? clause.replace(/^took /, '') : clause,
    );
  return clauses.length > 0 ? `Between these tests you ${formatList(clauses)}.` : null;
}
