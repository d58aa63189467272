import { MAX_DAILY_TIMES, type SlottedSchedule } from '../../records';
import { DAY_MS } from '../../time';
import { dayNumber, modulo } from '../calendar';
import { type Dosing, dosingOf, type End, endAfter } from './dosing';
import { dosageOf } from './edits';
import { dayOf, firstAfter, firstFrom, type Timing, timingOf } from './timing';

/** Each prescription has this many slot ids to itself, so no dose can take a tick that was given to another's. */
export const SLOTS_PER_PRESCRIPTION = MAX_DAILY_TIMES + 1;

/** A numbered row of doses. The timing that it began with names them for good. */
export type Prescription = { timing: Timing; firstSlotId: number; isOn: (day: number) => boolean };

/** Doses `first` to `last` of one prescription, on the same terms. A change splits a run and alters the rest. */
export type Run = {
  prescription: Prescription;
  first: number;
  last: number;
  firstDay: number;
  lastDay: number;
  timing: Timing;
  dosing: Dosing;
  /** By the end date. A taper has its own. */
  end: End;
  /** The day of the pause or stop that withdrew these doses. */
  restingSince: number | null;
  /** A later prescription has taken their place. */
  isReplaced: boolean;
  plannedAtMs: number;
};

export type Runs = readonly Run[];

export function altered(run: Run, change: Partial<Run>): Run {
  const next = { ...run, ...change };
  next.firstDay = dayOf(next.timing, next.first);
  next.lastDay = dayOf(next.timing, next.last);
  return next;
}

export function endByDate(timing: Timing, { endDate }: SlottedSchedule): End {
  return endAfter(timing, endDate ? dayNumber(endDate) : Infinity);
}

export function endOf({ dosing, end }: Run): End {
  return dosing.steps.at(-1)?.end ?? end;
}

/** All that a schedule asks for, from its start date. */
export function runOf(
  schedule: SlottedSchedule,
  zone: string,
  plannedAtMs: number,
  firstSlotId: number = 0,
): Run {
  const { cycle, asNeeded } = schedule;
  const timing = timingOf(schedule, zone);
  const startDay = dayNumber(schedule.startDate);
  const first = firstFrom(timing, startDay);
  const isOn = (day: number): boolean =>
    cycle ? modulo(day - startDay, cycle.daysOn + cycle.daysOff) < cycle.daysOn : !asNeeded;
  return {
    prescription: { timing, firstSlotId, isOn },
    first,
    last: Infinity,
    firstDay: dayOf(timing, first),
    lastDay: Infinity,
    timing,
    dosing: dosingOf(dosageOf(schedule), timing, { day: startDay, dosesOver: 0 }),
    end: endByDate(timing, schedule),
    restingSince: null,
    isReplaced: false,
    plannedAtMs,
  };
}

/** The number of the run's first dose that is due after an instant. It may lie past the run's last. */
export function firstDueAfter(run: Run, instantMs: number): number {
  // No zone is a day away from UTC, so only a close call needs zone maths.
  if ((run.lastDay + 2) * DAY_MS < instantMs) return Infinity;
  if ((run.firstDay - 1) * DAY_MS > instantMs) return run.first;
  return Math.max(run.first, firstAfter(run.timing, instantMs));
}

/** Changes each run from the dose that `from` names for it. A change of null drops those doses. */
export function changeFrom(runs: Runs, from: (run: Run) => number, change: Partial<Run> | null): Run[] {
  const changed: Run[] = [];
  for (const run of runs) {
    const first = Math.max(run.first, from(run));
    if (first > run.last || first === Infinity) {
      changed.push(run);
      continue;
    }
    if (first > run.first) changed.push(altered(run, { last: first - 1 }));
    if (change) changed.push(altered(run, { ...change, first }));
  }
  return changed;
}

/** The open-ended run of the latest prescription. */
export function latestRun(runs: Runs): Run {
  const run = runs.at(-1);
  if (!run) throw new Error('A timeline always has a run.');
  return run;
}

/** As `changeFrom`, for the latest prescription alone. */
export function changeLatest(runs: Runs, from: (run: Run) => number, change: Partial<Run>): Run[] {
  const { prescription } = latestRun(runs);
  return changeFrom(runs, (run) => (run.prescription === prescription ? from(run) : Infinity), change);
}

/** The run with which the latest prescription begins. */
export function openingRun(runs: Runs): Run {
  const latest = latestRun(runs);
  return runs.find(({ prescription }) => prescription === latest.prescription) ?? latest;
}
