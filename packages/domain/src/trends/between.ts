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
import { formatDate, formatList, formatPercent } from '../text';
import type { Change } from './change';
import { type CutPeriod, dosesOf, periodsWithin } from './lanes';

/** With more medicines than this, those that have no known bearing on the test are only named. */
const MOST_TOLD_IN_FULL = 3;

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
    percent !== null &&
      `on ${formatPercent(percent)} of occasions${coverageOf(course, periods, range, clock)}`,
    counts.asNeeded > 0 && `as needed ${counts.asNeeded === 1 ? 'once' : `${counts.asNeeded} times`}`,
  ].filter(Boolean);
  return amounts.length > 0 ? [`${deedOf(course, periods)} ${amounts.join(' and ')}`] : [];
}

/**
 * What the person did from the day of one test up to the eve of the next, or null if nothing was due. Every
 * medicine is named, whatever the chart shows, and `bearing` comes first. No cause is claimed.
 */
export function planBetween({ from, to }: Change, plan: Plan, bearing: Plan, clock: Clock): string | null {
  const range = { from: from.sampleDate, to: addDays(to.sampleDate, -1) };
  const others = plan.filter((course) => {
    if (course.item.type !== 'medication' || bearing.includes(course)) return false;
    const { done, asNeeded } = tally([course], range, clock);
    return done + asNeeded > 0;
  });
  const areFew = bearing.length + others.length <= MOST_TOLD_IN_FULL;
  const clauses = [...bearing, ...(areFew ? others : [])]
    .sort((a, b) => Number(b.item.type === 'medication') - Number(a.item.type === 'medication'))
    .flatMap((course) => clauseOf(course, range, clock))
    .map((clause, index, all) =>
      all[index - 1]?.startsWith('took ') ? clause.replace(/^took /, '') : clause,
    );
  const names = areFew ? '' : formatList([...new Set(others.map(({ item }) => item.title))]);
  if (clauses.length === 0) return names ? `Between these tests you took ${names}.` : null;
  return `Between these tests you ${formatList(clauses)}.${names && ` You also took ${names}.`}`;
}
