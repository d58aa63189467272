import { DAY_MS, HOUR_MS } from '@steadwell/domain/time';

import type { DoseStep } from './pattern';
import type { Period } from './timeline';
import { instantOfWall } from './zones';

export const MISSED_AFTER_MS = 6 * HOUR_MS;

/** One thing that the schedule asks for on one day. */
export type Slot = {
  id: number;
  /** Its date and time on the wall clock, written as if it were UTC. */
  wallMs: number;
  step: DoseStep;
  /** The period that set its time. */
  period: Period;
};

export function dueMsOf({ wallMs, period }: Slot): number {
  return instantOfWall(wallMs, period.clockZone);
}

/** No zone is a day away from UTC, so only a close call needs zone maths. */
function isDueBy(slot: Slot, instantMs: number): boolean {
  const isClose = Math.abs(slot.wallMs - instantMs) < DAY_MS;
  return (isClose ? dueMsOf(slot) : slot.wallMs) <= instantMs;
}

export function isMissedBy(slot: Slot, instantMs: number): boolean {
  return isDueBy(slot, instantMs - MISSED_AFTER_MS);
}

function slotsWanted(period: Period, day: number): Slot[] {
  const step = period.running ? period.pattern.stepOn(day) : undefined;
  if (!step) return [];
  return period.pattern.slots.map(({ id, sinceMidnightMs }) => ({
    id,
    wallMs: day * DAY_MS + sinceMidnightMs,
    step,
    period,
  }));
}

/**
 * Whether a change leaves the slot alone. A missed slot is history, and an edit doesn't touch one that has
 * fallen due. One that was already overdue when it was planned stays open to edits, so that a slip in a new
 * item can be put right. Pausing withdraws all that is still open.
 */
function outlasts(slot: Slot, change: Period): boolean {
  if (isMissedBy(slot, change.fromMs)) return true;
  return change.running && isDueBy(slot, change.fromMs) && !isDueBy(slot, slot.period.fromMs);
}

function applyChange(slots: readonly Slot[], change: Period, day: number): Slot[] {
  const result = slots.filter((slot) => outlasts(slot, change));
  for (const wanted of slotsWanted(change, day)) {
    const earlier = slots.find((slot) => slot.id === wanted.id);
    if (earlier && result.includes(earlier)) continue;
    if (!isMissedBy(wanted, change.fromMs)) result.push(wanted);
    // Its new time is long gone, as after a flight east. It keeps the old one, or it would be lost.
    else if (earlier) result.push({ ...earlier, step: wanted.step });
  }
  return result;
}

/** Replays the changes around a day. Each slot id comes out at most once, whatever was edited. */
export function slotsOn(periods: readonly Period[], day: number): Slot[] {
  const earliestMs = (day - 1) * DAY_MS;
  const latestMs = (day + 2) * DAY_MS;
  let slots: Slot[] = [];
  periods.forEach((period, index) => {
    const untilMs = periods[index + 1]?.fromMs ?? Infinity;
    if (untilMs > earliestMs && period.fromMs < latestMs) slots = applyChange(slots, period, day);
  });
  return slots;
}
