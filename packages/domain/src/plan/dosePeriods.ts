import type { CalendarDate, Schedule } from '../records';
import { type Clock, dateOfDay, type DateRange, dayNumber } from './calendar';
import type { Course } from './course';
import { scheduleOfRun } from './terms';
import { dosesOn } from './timeline/doses';
import { type End, lastDayUntil } from './timeline/dosing';
import type { Run } from './timeline/runs';
import { dayOf } from './timeline/timing';
import { describeAmounts, describeSchedule } from './wording';
import { dayIn } from './zones';

export type DosePeriod = {
  from: CalendarDate;
  /** Null while it is still running. */
  to: CalendarDate | null;
  dose: string | null;
  /** `regimen` in words. */
  schedule: string;
  regimen: Schedule;
  asNeeded: boolean;
};
type Stretch = Omit<DosePeriod, 'from' | 'to'> & { firstDay: number; lastDay: number };

/** A start date from before the item was entered says since when the person has been taking it. */
function runsSinceStart({ earlier, runs }: Course): Run[] {
  return [earlier, ...runs].filter(({ first, last, isReplaced }) => first <= last && !isReplaced);
}

/** A run lasts until the next begins, so a new dose is dated from the first day on which it was due. */
function lastDayBefore(next: Run | undefined, run: Run): number {
  if (!next) return Infinity;
  if (next.restingSince !== null) return next.restingSince;
  const ownLastDay = Math.max(run.lastDay, dayOf(run.timing, run.last + 1) - 1);
  return next.prescription === run.prescription ? next.firstDay - 1 : Math.min(next.firstDay - 1, ownLastDay);
}

function stretchesOf(run: Run, fromDay: number, toDay: number): Stretch[] {
  const regimen = scheduleOfRun(run);
  const terms = { regimen, schedule: describeSchedule(regimen), asNeeded: regimen.asNeeded ?? false };
  const steps: { dose: string | null; end: End }[] = run.dosing.steps.map(({ amount, end }) => ({
    ...amount,
    end,
  }));
  if (steps.length === 0) steps.push({ dose: describeAmounts(regimen), end: run.end });
  let firstDay = fromDay;
  return steps.map(({ dose, end }) => {
    const lastDay = lastDayUntil(end, run.timing);
    const stretch = { ...terms, dose, firstDay, lastDay: Math.min(lastDay, toDay) };
    firstDay = Math.max(fromDay, lastDay + 1);
    return stretch;
  });
}

/** When the item ran, up to today, split wherever its dose or schedule changed. */
export function dosePeriods(course: Course, { now, zone }: Clock): DosePeriod[] {
  const today = dayIn(now, zone);
  const stretches = runsSinceStart(course).flatMap((run, index, runs) => {
    const startDay = index === 0 ? dayNumber(run.timing.schedule.startDate) : Infinity;
    const isAsEntered = dayOf(run.timing, run.first - 1) < startDay;
    const fromDay = isAsEntered ? Math.min(startDay, run.firstDay) : run.firstDay;
    return run.restingSince === null ? stretchesOf(run, fromDay, lastDayBefore(runs[index + 1], run)) : [];
  });
  const joined: Stretch[] = [];
  for (const stretch of stretches) {
    if (stretch.firstDay > Math.min(stretch.lastDay, today)) continue;
    const last = joined.at(-1);
    const continues = last?.dose === stretch.dose && last.schedule === stretch.schedule;
    if (continues && stretch.firstDay <= last.lastDay + 1) last.lastDay = stretch.lastDay;
    else joined.push(stretch);
  }
  return joined.map(({ firstDay, lastDay, ...terms }) => ({
    ...terms,
    from: dateOfDay(firstDay),
    to: lastDay > today ? null : dateOfDay(lastDay),
  }));
}

/** The unbroken rows of days on which something was planned, since the item's start date. */
export function plannedDays(course: Course, { from, to }: DateRange): DateRange[] {
  const runs = runsSinceStart(course);
  const rows: [first: number, last: number][] = [];
  for (let day = dayNumber(from), lastDay = dayNumber(to); day <= lastDay; day += 1) {
    if (dosesOn(runs, day).length === 0) continue;
    const row = rows.at(-1);
    if (row?.[1] === day - 1) row[1] = day;
    else rows.push([day, day]);
  }
  return rows.map(([first, last]) => ({ from: dateOfDay(first), to: dateOfDay(last) }));
}
