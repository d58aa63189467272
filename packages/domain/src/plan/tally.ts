import { DAY_MS } from '../time';
import type { CalendarDate, PlanItem } from '../records';
import { addDays, type Clock, type DateRange, dayNumber, daysBetween } from './calendar';
import { type Course, firstDayOf, type Plan } from './course';
import { type ActionStatus, entriesOn, statusOf } from './entries';
import { dateIn, dayIn } from './zones';

/** Doses taken as needed are counted apart, since they have no bearing on adherence. */
export type Tally = Record<ActionStatus | 'asNeeded', number>;

function emptyTally(): Tally {
  return { done: 0, skipped: 0, missed: 0, pending: 0, asNeeded: 0 };
}

function countDay(counts: Tally, course: Course, day: number, nowMs: number): void {
  for (const entry of entriesOn(course, day)) {
    counts[entry.record?.asNeeded ? 'asNeeded' : statusOf(entry, nowMs)] += 1;
  }
}

export function tally(plan: Plan, { from, to }: DateRange, { now }: Clock): Tally {
  const counts = emptyTally();
  const lastDay = dayNumber(to);
  for (const course of plan) {
    for (let day = Math.max(dayNumber(from), firstDayOf(course)); day <= lastDay; day += 1) {
      countDay(counts, course, day, now.getTime());
    }
  }
  return counts;
}

export function tallyByDay(
  plan: Plan,
  { from, to }: DateRange,
  { now }: Clock,
): (Tally & { date: CalendarDate })[] {
  const firstDay = dayNumber(from);
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => {
    const counts = emptyTally();
    for (const course of plan) countDay(counts, course, firstDay + index, now.getTime());
    return { ...counts, date: addDays(from, index) };
  });
}

/** From 0 to 100, or null while nothing has been done, skipped or missed. */
export function adherence({
  done,
  skipped,
  missed,
}: Pick<Tally, 'done' | 'skipped' | 'missed'>): number | null {
  const settled = done + skipped + missed;
  return settled === 0 ? null : (done * 100) / settled;
}

/** Today and the days before it. */
export function lastDays(days: number, { now, zone }: Clock): DateRange {
  const today = dateIn(now, zone);
  return { from: addDays(today, 1 - days), to: today };
}

export function missedMedication(
  plan: Plan,
  clock: Clock,
  days: number,
): { item: PlanItem; missed: number }[] {
  return plan
    .filter(({ item }) => item.type === 'medication')
    .map((course) => ({ item: course.item, missed: tally([course], lastDays(days, clock), clock).missed }))
    .filter(({ missed }) => missed > 0);
}

/** `mayBeLonger` says that it reaches the edge of the days that were looked at. */
export type Streak = { days: number; mayBeLonger: boolean };

/** Planned days in a row on which everything was done. Days off, pauses and a day still open don't break it. */
export function streakOf(course: Course, { now, zone }: Clock, withinDays: number = Infinity): Streak {
  const today = dayIn(now, zone);
  const firstDay = Math.max(firstDayOf(course), today - withinDays + 1);
  let days = 0;
  for (let day = today; day >= firstDay; day -= 1) {
    const counts = emptyTally();
    countDay(counts, course, day, now.getTime());
    if (counts.missed + counts.skipped > 0) return { days, mayBeLonger: false };
    if (counts.done > 0 && counts.pending === 0) days += 1;
  }
  return { days, mayBeLonger: course.periods.some(({ fromMs }) => fromMs < firstDay * DAY_MS) };
}
