import type { SlottedSchedule } from '../../records';
import { DAY_MS, HOUR_MS } from '../../time';
import { modulo, msSinceMidnight } from '../calendar';
import { dayIn, instantOfWall } from '../zones';
import { type Rhythm, rhythmOf } from './rhythm';

export const MISSED_AFTER_MS = 6 * HOUR_MS;

type Slot = { id: number; sinceMidnightMs: number };

/** When doses fall due. Dose number `n` takes the schedule's occurrence number `n + shift`. */
export type Timing = {
  schedule: SlottedSchedule;
  rhythm: Rhythm;
  /** In order of time. */
  slots: readonly Slot[];
  /** Whose clock the times are read on. */
  zone: string;
  shift: number;
  /** The person chose this shift, so a later move starts from it. */
  isChosen?: boolean;
};

/** A medicine taken as needed has one unplanned dose a day, open until midnight, which carries its terms. */
const WHOLE_DAY: Slot = { id: 0, sinceMidnightMs: DAY_MS - MISSED_AFTER_MS };

export function timingOf(schedule: SlottedSchedule, zone: string): Timing {
  const slots = schedule.times
    .map((time, index) => ({ id: schedule.slotIds[index] ?? index, sinceMidnightMs: msSinceMidnight(time) }))
    .sort((a, b) => a.sinceMidnightMs - b.sinceMidnightMs);
  return {
    schedule,
    rhythm: rhythmOf(schedule),
    slots: slots.length > 0 ? slots : [WHOLE_DAY],
    zone,
    shift: 0,
  };
}

export function slotOf({ slots, shift }: Timing, number: number): Slot {
  return slots[modulo(number + shift, slots.length)] ?? WHOLE_DAY;
}

export function dayOf({ rhythm, slots, shift }: Timing, number: number): number {
  return Number.isFinite(number) ? rhythm.dayAt(Math.floor((number + shift) / slots.length)) : number;
}

/** A dose's date and time on the wall clock, written as if it were UTC. */
export function wallMsOf(timing: Timing, number: number): number {
  return dayOf(timing, number) * DAY_MS + slotOf(timing, number).sinceMidnightMs;
}

export function instantOf(timing: Timing, number: number): number {
  return instantOfWall(wallMsOf(timing, number), timing.zone);
}

/** The gap that the schedule itself leaves before a dose. */
export function usualGapMs(timing: Timing, number: number): number {
  return wallMsOf(timing, number) - wallMsOf(timing, number - 1);
}

/** With a week or more until the next dose's day, a missed dose may still be worth taking. */
export function isRare(timing: Timing, number: number): boolean {
  return dayOf(timing, number + 1) - dayOf(timing, number) >= 7;
}

/** The number of the first dose on or after a day. */
export function firstFrom({ rhythm, slots, shift }: Timing, day: number): number {
  return Number.isFinite(day) ? rhythm.turnFrom(day) * slots.length - shift : day;
}

/** The number of the first dose that is due after an instant. */
export function firstAfter(timing: Timing, instantMs: number): number {
  // Where the clocks skip the hour before midnight, a late dose falls due on the next day.
  let number = firstFrom(timing, dayIn(instantMs - 2 * HOUR_MS, timing.zone));
  while (instantOf(timing, number) <= instantMs) number += 1;
  return number;
}
