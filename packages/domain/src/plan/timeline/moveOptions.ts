import { DAY_MS, HOUR_MS } from '../../time';
import { isSame } from '../schedule';
import {
  dayOfDose,
  type Dose,
  dosesAfter,
  dosesUntil,
  dueMsOf,
  firstFew,
  isMissedBy,
  isOn,
  unbroken,
} from './doses';
import { amountAt, slotIdFor } from './dosing';
import type { Moment } from './handover';
import { latestRun, type Runs } from './runs';
import { dayOf, firstAfter, firstFrom, instantOf, slotOf, type Timing, usualGapMs } from './timing';

/** If this many doses running must stay, the rule has no answer. */
const MOST_TRIES = 2;
const WIDEST_ZONE_GAP_MS = 26 * HOUR_MS;

/** A coming dose, and what its new time is measured against. */
export type Mover = Dose & {
  staying: number;
  dueMs: number;
  previousMs: number;
  /** When it would have come, had the rule not moved it once already. */
  expectedMs: number;
  isFirst: boolean;
};

/** A new time for a coming dose. The new schedule runs on from there. */
export type Move = { mover: Mover; timing: Timing; dueMs: number };

/** Where the days change, a day whose doses have begun is finished first. */
function* movableDoses(runs: Runs, target: Timing, afterMs: number): Generator<Dose> {
  let isDayUnderWay = true;
  for (const dose of dosesAfter(runs, afterMs)) {
    const day = dayOfDose(dose);
    isDayUnderWay &&=
      firstFrom(dose.run.timing, day) < dose.number && dayOf(target, firstFrom(target, day)) !== day;
    if (!isDayUnderWay) yield dose;
  }
}

export function moversOf(runs: Runs, target: Timing, { atMs, comingAfterMs, lastTakenMs }: Moment): Mover[] {
  const { prescription } = latestRun(runs);
  const own = unbroken(runs, atMs).filter((run) => run.prescription === prescription);
  const [next] = dosesAfter(own, comingAfterMs);
  return firstFew(movableDoses(own, target, comingAfterMs), MOST_TRIES).map((dose) => {
    const { run, number } = dose;
    const dueMs = dueMsOf(dose);
    const staying = number - (next?.number ?? number);
    // A withdrawn dose counts while resuming would bring it back.
    const [nearest] = dosesUntil(own, dueMs - 1);
    const [previous] = nearest && !isMissedBy(nearest, atMs) ? [nearest] : dosesUntil(runs, comingAfterMs);
    const previousDueMs = previous ? dueMsOf(previous) : -Infinity;
    const isFirst = previous?.run.prescription !== prescription;
    const wasMoved = !isFirst && previous.number === number - 1 && previous.run.timing !== run.timing;
    const unmovedMs = wasMoved ? instantOf(previous.run.timing, number) : dueMs;
    const expectedMs = run.timing.isChosen ? dueMs : unmovedMs;
    return {
      run,
      number,
      staying,
      dueMs,
      previousMs: Math.max(previousDueMs, lastTakenMs),
      expectedMs,
      isFirst,
    };
  });
}

export function keepsAmount({ mover: { run }, timing }: Move, number: number): boolean {
  return amountAt(run.dosing, run.timing, number).dose === amountAt(run.dosing, timing, number).dose;
}

export function following({ mover }: Move, count: number): number[] {
  return Array.from({ length: count }, (_, index) => mover.number + index);
}

export function advanceMs({ mover, timing }: Move, number: number): number {
  return instantOf(mover.run.timing, number) - instantOf(timing, number);
}

/**
 * Once a dose takes another's place, all later ones do. That must change no amount, and with uneven times or
 * weekdays it must not pull a dose across the long gap, which would add one to that day or week.
 */
function keepsPattern(move: Move, isJourney: boolean): boolean {
  const { mover, timing } = move;
  const old = mover.run.timing;
  const day = following(move, timing.slots.length);
  if (slotOf(timing, mover.number).id !== slotIdFor(mover.run.dosing, old, mover.number)) {
    const shortestMs = Math.min(...day.map((number) => usualGapMs(timing, number)));
    const fits = (number: number): boolean =>
      keepsAmount(move, number) && advanceMs(move, number) <= shortestMs / 2;
    if (!isJourney || timing.schedule.scheduleKind !== 'daily' || !day.every(fits)) return false;
  }
  const { weekdays } = timing.schedule;
  if (!weekdays || !isSame(weekdays, old.schedule.weekdays)) return true;
  const ownMs = Math.max(0, advanceMs(move, mover.number));
  return following(move, weekdays.length * day.length).every(
    (number) => advanceMs(move, number) < ownMs + DAY_MS,
  );
}

/** The occurrences on either side of a dose, nearest first and the earlier on a tie. */
export function movesOf(mover: Mover, target: Timing, isJourney: boolean): Move[] {
  const { length } = target.slots;
  const next = firstAfter(target, mover.expectedMs);
  const distanceMs = ({ dueMs }: Move): number =>
    dueMs === mover.dueMs ? -1 : Math.abs(dueMs - mover.expectedMs);
  return Array.from({ length: 2 * length }, (_, index) => next - length + index)
    .map((occurrence) => ({
      mover,
      timing: { ...target, shift: occurrence - mover.number },
      dueMs: instantOf(target, occurrence),
    }))
    .filter((move) => keepsPattern(move, isJourney))
    .sort((a, b) => distanceMs(a) - distanceMs(b) || a.dueMs - b.dueMs);
}

/** `share` is how much of the shorter usual gap must lie before the dose. Waiting longer is never too soon. */
export function isAllowed({ mover, timing, dueMs }: Move, { atMs }: Moment, share: number): boolean {
  const { run, number } = mover;
  if (dueMs > mover.dueMs) return mover.isFirst || isOn({ run, number: number - 1 });
  const gapMs = Math.min(usualGapMs(run.timing, number), usualGapMs(timing, number));
  return dueMs === mover.dueMs || (dueMs > atMs && dueMs - mover.previousMs >= gapMs * share);
}

/** On the same days as before, no dose is put off across the days between them. */
function isPutOff({ mover, timing, dueMs }: Move): boolean {
  const daysOf = ({ rhythm, schedule }: Timing): unknown => schedule.weekdays ?? rhythm.dayAt(0);
  return dueMs - mover.dueMs > WIDEST_ZONE_GAP_MS && isSame(daysOf(timing), daysOf(mover.run.timing));
}

export const isSafe = (move: Move, moment: Moment): boolean =>
  isAllowed(move, moment, 1 / 2) && !isPutOff(move);
export const mayBeChosen = (move: Move, moment: Moment): boolean => isAllowed(move, moment, 1 / 4);
