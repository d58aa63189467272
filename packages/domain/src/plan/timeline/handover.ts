import { type DoseChoice, MAX_DAILY_TIMES, type Pacing } from '../../records';
import { dosesAfter, dueMsOf, hasKey, unbroken } from './doses';
import type { Runs } from './runs';
import { MISSED_AFTER_MS } from './timing';

/** Doses are answered no further ahead than this, or too far off to bear on a change. */
export const ANSWERED_AHEAD = MAX_DAILY_TIMES;

/** One way for an old schedule to give way to a new one. */
export type Handover = {
  /** What a revision holds to ask for it. */
  choice: DoseChoice;
  /** How many coming doses stay as they were, before the first that differs. */
  staying: number;
  /** When the dose before that one is due, or was taken if that was later. */
  previousMs: number | null;
  dueMs: number;
  /** The gap before it is shorter than the rules would ever make it. */
  isClose: boolean;
};

/** The way that was taken, or null where the rules found none, and the others that the person may choose. */
export type Handovers = { taken: Handover | null; others: Handover[] };

/** When a change was made, and how far the doses had got by then. */
export type Moment = {
  atMs: number;
  /** Doses due after this were neither answered nor missed. */
  openAfterMs: number;
  /** Doses due after this were neither answered nor due. */
  comingAfterMs: number;
  lastTakenMs: number;
  choice: DoseChoice | null;
};

function answeredUntilMs(runs: Runs, sinceMs: number, { after }: Pacing): number {
  if (!after) return sinceMs;
  let looked = 0;
  for (const dose of dosesAfter(unbroken(runs, sinceMs), sinceMs)) {
    if (hasKey(dose, after)) return dueMsOf(dose);
    if ((looked += 1) > ANSWERED_AHEAD) break;
  }
  return sinceMs;
}

export function momentOf(runs: Runs, atMs: number, pacing: Pacing): Moment {
  const openAfterMs = answeredUntilMs(runs, atMs - MISSED_AFTER_MS, pacing);
  return {
    atMs,
    openAfterMs,
    comingAfterMs: Math.max(atMs, openAfterMs),
    lastTakenMs: pacing.lastTakenAt ? Math.min(atMs, Date.parse(pacing.lastTakenAt)) : -Infinity,
    choice: pacing.choice ?? null,
  };
}
