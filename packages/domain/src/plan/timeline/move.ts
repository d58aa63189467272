import { DAY_MS, HOUR_MS } from '../../time';
import { modulo } from '../calendar';
import { isSame } from '../schedule';
import { offsetMs } from '../zones';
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
import { amountAt } from './dosing';
import type { Handover, Handovers, Moment } from './handover';
import { changeLatest, endOf, latestRun, type Runs } from './runs';
import { dayOf, firstAfter, firstFrom, instantOf, slotOf, type Timing, usualGapMs } from './timing';

/** If this many doses running must stay, the rule has no answer. */
const MOST_TRIES = 2;
const WIDEST_ZONE_GAP_MS = 26 * HOUR_MS;
const BEDTIME = { fromMs: 21 * HOUR_MS, untilMs: 4 * HOUR_MS };
const DAYTIME = { fromMs: 6 * HOUR_MS, untilMs: 19 * HOUR_MS };

/** A coming dose, and what its new time is measured against. */
type Mover = Dose & {
  staying: number;
  dueMs: number;
  previousMs: number;
  /** When it would have come, had no earlier change moved it already. */
  expectedMs: number;
  isFirst: boolean;
};

/** A new time for a coming dose. The new schedule runs on from there. */
type Move = { mover: Mover; timing: Timing; dueMs: number };

export type MoveResult = {
  /** Null where the old times must be kept until the person chooses. */
  runs: Runs | null;
  needsAnswer: boolean;
  handovers: () => Handovers;
};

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

function moversOf(runs: Runs, target: Timing, { atMs, comingAfterMs, lastTakenMs }: Moment): Mover[] {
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
    const expectedMs = wasMoved ? instantOf(previous.run.timing, number) : dueMs;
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

function keepsAmount({ mover: { run }, timing }: Move, number: number): boolean {
  return amountAt(run.dosing, run.timing, number).dose === amountAt(run.dosing, timing, number).dose;
}

function following({ mover }: Move, count: number): number[] {
  return Array.from({ length: count }, (_, index) => mover.number + index);
}

function advanceMs({ mover, timing }: Move, number: number): number {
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
  if (slotOf(timing, mover.number).id !== slotOf(old, mover.number).id) {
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
function movesOf(mover: Mover, target: Timing, isJourney: boolean): Move[] {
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
function isAllowed({ mover, timing, dueMs }: Move, { atMs }: Moment, share: number): boolean {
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

const isSafe = (move: Move, moment: Moment): boolean => isAllowed(move, moment, 1 / 2) && !isPutOff(move);
const mayBeChosen = (move: Move, moment: Moment): boolean => isAllowed(move, moment, 1 / 4);

/** A prescription's very first dose keeps its date if it can, since nothing before it sets a pace. */
function proposalAmong(moves: readonly Move[], moment: Moment): Move | undefined {
  const isSameTurn = ({ mover: { run, number, isFirst }, timing }: Move): boolean =>
    isFirst &&
    dayOf(timing, number) === dayOf(run.timing, number) &&
    slotOf(timing, number).id === slotOf(run.timing, number).id;
  const nearest = moves.find((move) => keepsAmount(move, move.mover.number));
  return [moves.find(isSameTurn), nearest].find((move) => move && isSafe(move, moment));
}

function isAtBedtime(sinceMidnightMs: number): boolean {
  return sinceMidnightMs >= BEDTIME.fromMs || sinceMidnightMs < BEDTIME.untilMs;
}

/** Whether an amount that is only ever taken at night would, at its old time, fall in the day of `zone`. */
function strandsBedtimeDose({ run: { timing, dosing }, number, dueMs }: Mover, zone: string): boolean {
  const localMs = modulo(dueMs + offsetMs(dueMs, zone), DAY_MS);
  if (localMs < DAYTIME.fromMs || localMs >= DAYTIME.untilMs) return false;
  return timing.slots
    .map((_, index) => firstFrom(timing, dayOf(timing, number)) + index)
    .filter((other) => amountAt(dosing, timing, other).dose === amountAt(dosing, timing, number).dose)
    .every((other) => isAtBedtime(slotOf(timing, other).sinceMidnightMs));
}

/** Told by the first dose whose time differs. Null if none does before the course ends. */
function handoverOf(move: Move, endNumber: number): Handover | null {
  const { mover, timing } = move;
  const number = following(move, 7 * timing.slots.length).find((each) => advanceMs(move, each) !== 0);
  if (number === undefined || number >= endNumber) return null;
  const previousMs = number === mover.number ? mover.previousMs : instantOf(timing, number - 1);
  return {
    choice: { dueAt: new Date(move.dueMs).toISOString(), insteadOf: new Date(mover.dueMs).toISOString() },
    staying: mover.staying + number - mover.number,
    previousMs: Number.isFinite(previousMs) ? previousMs : null,
    dueMs: instantOf(timing, number),
  };
}

/** The occurrence on the other side: a longer gap in place of a shorter one, or the reverse. */
function neighboursOf(taken: Move, choices: readonly Move[]): Move[] {
  const isSooner = ({ dueMs, mover }: Move): boolean => dueMs < mover.expectedMs;
  if (taken.dueMs === taken.mover.dueMs) return [];
  return choices.filter((move) => isSooner(move) !== isSooner(taken)).slice(0, 1);
}

/** Puts the latest prescription's coming doses on new times. */
export function moveDoses(runs: Runs, target: Timing, moment: Moment): MoveResult {
  const latest = latestRun(runs);
  const isJourney = target.zone !== latest.timing.zone;
  const movers = moversOf(runs, target, moment);
  const moves = movers.map((mover) => movesOf(mover, target, isJourney));
  const choices = moves.flat().filter((move) => mayBeChosen(move, moment));
  const { choice } = moment;
  const chosen = choices.find(
    ({ dueMs, mover }) =>
      choice?.insteadOf && dueMs === Date.parse(choice.dueAt) && mover.dueMs === Date.parse(choice.insteadOf),
  );
  const proposed = moves.map((own) => proposalAmong(own, moment)).find(Boolean);
  // Until the person has been asked, a bedtime dose waits for the night.
  const stranded = movers
    .slice(0, proposed && movers.indexOf(proposed.mover))
    .find((mover) => isJourney && strandsBedtimeDose(mover, target.zone));
  const waiting = choices.find(
    (move) =>
      move.mover === stranded &&
      move.dueMs > stranded.dueMs &&
      isSafe(move, moment) &&
      keepsAmount(move, stranded.number),
  );
  const taken = chosen ?? (stranded ? waiting : proposed);

  const told = (move: Move): Handover | null => handoverOf(move, endOf(latest).number);
  const safestFirst = (): Move[] =>
    [...choices].sort((a, b) => Number(isSafe(b, moment)) - Number(isSafe(a, moment))).slice(0, 3);
  return {
    runs: taken ? changeLatest(runs, () => taken.mover.number, { timing: taken.timing }) : null,
    needsAnswer: !chosen && (!taken || taken === waiting),
    handovers: () => ({
      taken: taken ? told(taken) : null,
      others: (taken ? neighboursOf(taken, choices) : safestFirst()).flatMap((move) => told(move) ?? []),
    }),
  };
}
