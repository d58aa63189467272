import { DAY_MS, HOUR_MS } from '../../time';
import { modulo } from '../calendar';
import { offsetMs } from '../zones';
import { amountAt } from './dosing';
import type { Handover, Handovers, Moment } from './handover';
import {
  advanceMs,
  following,
  isAllowed,
  isSafe,
  keepsAmount,
  mayBeChosen,
  type Move,
  type Mover,
  moversOf,
  movesOf,
} from './moveOptions';
import { changeLatest, endOf, latestRun, type Runs } from './runs';
import { dayOf, firstFrom, instantOf, slotOf, type Timing, usualGapMs } from './timing';

const BEDTIME = { fromMs: 21 * HOUR_MS, untilMs: 4 * HOUR_MS };
const DAYTIME = { fromMs: 6 * HOUR_MS, untilMs: 19 * HOUR_MS };

export type MoveResult = {
  /** Null where the old times must be kept until the person chooses. */
  runs: Runs | null;
  needsAnswer: boolean;
  handovers: () => Handovers;
};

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
function handoverOf(move: Move, endNumber: number, moment: Moment): Handover | null {
  const { mover, timing } = move;
  const number = following(move, 7 * timing.slots.length).find((each) => advanceMs(move, each) !== 0);
  if (number === undefined || number >= endNumber) return null;
  const previousMs = number === mover.number ? mover.previousMs : instantOf(timing, number - 1);
  return {
    choice: { dueAt: new Date(move.dueMs).toISOString(), insteadOf: new Date(mover.dueMs).toISOString() },
    staying: mover.staying + number - mover.number,
    previousMs: Number.isFinite(previousMs) ? previousMs : null,
    dueMs: instantOf(timing, number),
    isClose: !isAllowed(move, moment, 1 / 2),
  };
}

/** The occurrence on the other side: a longer gap in place of a shorter one, or the reverse. */
function neighboursOf(taken: Move, choices: readonly Move[]): Move[] {
  const isSooner = ({ dueMs, mover }: Move): boolean => dueMs < mover.expectedMs;
  // Beside a slight move, the other side is a whole dose away.
  const isSlight =
    Math.abs(taken.dueMs - taken.mover.expectedMs) < usualGapMs(taken.timing, taken.mover.number) / 8;
  if (isSlight || taken.dueMs === taken.mover.dueMs) return [];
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
  // With no dose left there is nothing to ask about.
  const isOver = movers.every(({ number }) => number >= endOf(latest).number);
  const taken =
    chosen ?? (stranded ? waiting : proposed) ?? choices.find((move) => isOver && isSafe(move, moment));

  const told = (move: Move): Handover | null => handoverOf(move, endOf(latest).number, moment);
  const safestFirst = (): Move[] =>
    [...choices].sort((a, b) => Number(isSafe(b, moment)) - Number(isSafe(a, moment))).slice(0, 3);
  return {
    runs: taken
      ? changeLatest(runs, () => taken.mover.number, {
          timing: { ...taken.timing, isChosen: taken === chosen },
        })
      : null,
    needsAnswer: !chosen && (!taken || taken === waiting),
    handovers: () => ({
      taken: taken ? told(taken) : null,
      others: (taken ? neighboursOf(taken, choices) : safestFirst()).flatMap((move) => told(move) ?? []),
    }),
  };
}
