import type { LabResult } from '../labs';
import {
  actionsBetween,
  addDays,
  type Clock,
  type Course,
  dateIn,
  lastDays,
  nextActions,
  type Plan,
  standingOf,
} from '../plan';
import type { CalendarDate } from '../records';
import { keysNamedIn } from './named';
import type { Trend } from './trend';

/** A retest counts as due from this many days before its date. */
const NOTICE_DAYS = 7;
/** One that was missed stays due for this long. */
export const MISSED_RETEST_DAYS = 90;

export interface Retest {
  readonly date: CalendarDate;
  /** The examination in the plan. Null where a report advised it and it has not been planned. */
  readonly itemId: string | null;
  readonly isDue: boolean;
}

interface Advised {
  readonly key: string;
  readonly title: string;
  readonly date: CalendarDate;
}

/** What a report advised holds for as long as it has the test's latest result. */
function advisedRetests(trends: readonly Trend[], results: readonly LabResult[], zone: string): Advised[] {
  const byId = new Map(results.map((result) => [result.id, result]));
  return trends.flatMap(({ key, latest }) => {
    const result = byId.get(latest.labResultId ?? '');
    return (result?.nextSteps ?? []).flatMap(({ plan }) =>
      result?.reviewedAt && plan?.type === 'examination' && plan.trendKeys?.includes(key)
        ? [{ key, title: plan.title, date: addDays(dateIn(result.reviewedAt, zone), plan.inDays) }]
        : [],
    );
  });
}

/** The days that an examination is waiting for: a last one that was missed, and its next. */
function openDays(course: Course, clock: Clock): CalendarDate[] {
  if (['stopped', 'paused', 'inactive'].includes(standingOf(course, clock))) return [];
  const [next] = nextActions(course, clock, 1);
  const last = actionsBetween([course], lastDays(MISSED_RETEST_DAYS, clock), clock).at(-1);
  return [last?.status === 'missed' ? last : undefined, next].flatMap((action) => action?.day ?? []);
}

/** By trend key, the soonest retest that the plan holds, or else that a report advised. */
export function retestsOf(
  trends: readonly Trend[],
  results: readonly LabResult[],
  plan: Plan,
  clock: Clock,
): Map<string, Retest> {
  const advised = advisedRetests(trends, results, clock.zone);
  const planned = plan.flatMap((course) => {
    const { id, type, title } = course.item;
    const dates = type === 'examination' ? openDays(course, clock) : [];
    if (dates.length === 0) return [];
    const named = [
      ...keysNamedIn(title, trends),
      ...advised.flatMap((step) => (step.title === title ? step.key : [])),
    ];
    const keys = named.length > 0 ? named : [course.goal?.trendKey];
    return keys.flatMap((key) => dates.map((date) => ({ key, date, itemId: id })));
  });
  const dueBy = addDays(dateIn(clock.now, clock.zone), NOTICE_DAYS);
  const inTurn = [
    ...planned.sort((a, b) => a.date.localeCompare(b.date)),
    ...advised.map((step) => ({ ...step, itemId: null })),
  ];
  return new Map(
    trends.flatMap(({ key, latest }) => {
      const retest = inTurn.find((each) => each.key === key && each.date > latest.sampleDate);
      return retest ? [[key, { date: retest.date, itemId: retest.itemId, isDue: retest.date <= dueBy }]] : [];
    }),
  );
}
