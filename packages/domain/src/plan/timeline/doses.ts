import type { DoseKey } from '../../records';
import { DAY_MS } from '../../time';
import type { Amount } from '../amounts';
import { dateOfDay, dayNumber } from '../calendar';
import { amountAt } from './dosing';
import { endOf, firstDueAfter, type Run, type Runs } from './runs';
import { dayOf, firstFrom, instantOf, MISSED_AFTER_MS, slotOf, wallMsOf } from './timing';

/** One thing that a schedule asks for: a dose of a medicine, or a turn of any other item. */
export type Dose = { run: Run; number: number };

export function dueMsOf({ run, number }: Dose): number {
  return instantOf(run.timing, number);
}

export function dayOfDose({ run, number }: Dose): number {
  return dayOf(run.timing, number);
}

export function amountOfDose({ run, number }: Dose): Amount {
  return amountAt(run.dosing, run.timing, number);
}

function slotIdOf({ run: { prescription }, number }: Dose): number {
  return prescription.firstSlotId + slotOf(prescription.timing, number).id;
}

export function keyOf(dose: Dose): DoseKey {
  return { date: dateOfDay(dayOf(dose.run.prescription.timing, dose.number)), id: slotIdOf(dose) };
}

export function hasKey(dose: Dose, { date, id }: DoseKey): boolean {
  return slotIdOf(dose) === id && dayOf(dose.run.prescription.timing, dose.number) === dayNumber(date);
}

/** No zone is a day away from UTC, so only a close call needs zone maths. */
export function isDueBy(dose: Dose, instantMs: number): boolean {
  const wallMs = wallMsOf(dose.run.timing, dose.number);
  return (Math.abs(wallMs - instantMs) < DAY_MS ? dueMsOf(dose) : wallMs) <= instantMs;
}

export function isMissedBy(dose: Dose, instantMs: number): boolean {
  return isDueBy(dose, instantMs - MISSED_AFTER_MS);
}

/** False on a cycle's days off, and for a medicine taken as needed. */
export function isOn({ run: { prescription }, number }: Dose): boolean {
  return prescription.isOn(dayOf(prescription.timing, number));
}

function lastPlanned(run: Run): number {
  const isIdle = run.restingSince !== null || run.isReplaced || run.timing.schedule.asNeeded;
  return isIdle ? -Infinity : Math.min(run.last, endOf(run).number - 1);
}

export function dosesOn(runs: Runs, day: number): Dose[] {
  const doses: Dose[] = [];
  for (const run of runs) {
    if (day < run.firstDay || day > run.lastDay) continue;
    const last = Math.min(lastPlanned(run), firstFrom(run.timing, day + 1) - 1);
    for (let number = Math.max(run.first, firstFrom(run.timing, day)); number <= last; number += 1) {
      const dose = { run, number };
      if (isOn(dose)) doses.push(dose);
    }
  }
  return doses;
}

/** The planned doses that are due after an instant, only as far as the caller reads. */
export function* dosesAfter(runs: Runs, instantMs: number): Generator<Dose, void> {
  for (const run of runs) {
    const last = lastPlanned(run);
    for (let number = firstDueAfter(run, instantMs); number <= last; number += 1) {
      const dose = { run, number };
      if (isOn(dose)) yield dose;
    }
  }
}

/** The planned doses that were due by an instant, newest first. */
export function* dosesUntil(runs: Runs, instantMs: number): Generator<Dose, void> {
  for (const run of [...runs].reverse()) {
    const last = Math.min(lastPlanned(run), firstDueAfter(run, instantMs) - 1);
    for (let number = last; number >= run.first; number -= 1) {
      const dose = { run, number };
      if (isOn(dose)) yield dose;
    }
  }
}

/** The first place for a dose after an instant, whether or not a dose is planned there. */
export function placeAfter(runs: Runs, instantMs: number): Dose {
  for (const run of runs) {
    const number = firstDueAfter(run, instantMs);
    if (!run.isReplaced && number <= run.last) return { run, number };
  }
  throw new Error('The latest run has no end.');
}

/** The runs as if nothing had paused them. */
export function awake(runs: Runs): Run[] {
  return runs.map((run) => (run.restingSince === null ? run : { ...run, restingSince: null }));
}

/** The runs as if nothing had paused or ended them. Their doses keep their spacing for when they come back. */
export function unbroken(runs: Runs, sinceMs: number): Run[] {
  const end = { number: Infinity, day: Infinity };
  return runs
    .filter((run) => (run.lastDay + 2) * DAY_MS >= sinceMs)
    .map((run) => {
      const steps = run.dosing.steps.map((step, index, all) =>
        index < all.length - 1 ? step : { ...step, end },
      );
      return { ...run, restingSince: null, end, dosing: { ...run.dosing, steps } };
    });
}

export function firstFew<Value>(values: Iterable<Value>, count: number): Value[] {
  const few: Value[] = [];
  for (const value of values) {
    if (few.push(value) >= count) break;
  }
  return few;
}
