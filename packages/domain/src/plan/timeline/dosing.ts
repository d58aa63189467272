import type { Dosage } from '../../records';
import { type Amount, amountOf } from '../amounts';
import { weekdayOf } from '../calendar';
import { dayOf, firstFrom, slotOf, type Timing } from './timing';

/** Where a course or a step stops: the number of the first dose after it, and its last day as it was laid out. */
export type End = { number: number; day: number };

/** Where a taper begins: a day, and how many of that day's doses were already over. */
export type StepsStart = { day: number; dosesOver: number };

/** How much each dose is. Steps are fixed to dose numbers, so that no move changes their length. */
export type Dosing = {
  dosage: Dosage;
  usual: Amount;
  steps: readonly { amount: Amount; end: End }[];
  stepsStart: StepsStart;
  /** The timing that the steps were laid out on. */
  timing: Timing;
  /** Where doses had stayed on older times when amounts by time were entered. */
  stayedOn?: readonly Timing[];
};

export function endAfter(timing: Timing, day: number): End {
  return { number: firstFrom(timing, day + 1), day };
}

/** The last day as it was laid out, or that of the last dose where a move has put it earlier or later. */
export function lastDayUntil({ number, day }: End, timing: Timing): number {
  return Math.max(Math.min(day, dayOf(timing, number) - 1), dayOf(timing, number - 1));
}

export function dosingOf(dosage: Dosage, timing: Timing, stepsStart: StepsStart): Dosing {
  let day = stepsStart.day - 1;
  const steps = (dosage.taper ?? []).map(({ dose, days, units }) => {
    day += days;
    const end = { number: endAfter(timing, day).number + stepsStart.dosesOver, day };
    return { amount: amountOf(dose, units ?? dosage.unitsPerDose), end };
  });
  return { dosage, usual: amountOf(dosage.details, dosage.unitsPerDose), steps, stepsStart, timing };
}

/** Steps from a day, or from a later dose where that day's first is already over. */
export function stepsStartAt(timing: Timing, day: number, earliest: number): StepsStart {
  if (firstFrom(timing, day) >= earliest) return { day, dosesOver: 0 };
  const laterDay = dayOf(timing, earliest);
  return { day: laterDay, dosesOver: earliest - firstFrom(timing, laterDay) };
}

/** A dose that had stayed behind takes the slot that leads up to the new times, so no amount comes twice running. */
export function slotIdFor(dosing: Dosing, timing: Timing, number: number): number {
  return slotOf(dosing.stayedOn?.includes(timing) ? dosing.timing : timing, number).id;
}

export function amountAt(dosing: Dosing, timing: Timing, number: number): Amount {
  const { dosage, usual, steps } = dosing;
  const step = steps.find(({ end }) => number < end.number) ?? steps.at(-1);
  if (step) return step.amount;
  const own = dosage.amounts?.find(
    ({ slotId, weekday }) =>
      (typeof slotId !== 'number' || slotId === slotIdFor(dosing, timing, number)) &&
      (!weekday || weekday === weekdayOf(dayOf(timing, number))),
  );
  return own ? amountOf(own.dose, own.units) : usual;
}
