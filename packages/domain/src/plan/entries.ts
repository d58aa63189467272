import { DAY_MS } from '@steadwell/domain/time';

import type { PlanAction } from '../records';
import { dayNumber } from './calendar';
import type { Course } from './course';
import { dueMsOf, isMissedBy, type Slot, slotsOn } from './slots';

export type ActionStatus = PlanAction['status'];

/**
 * An action before its id and exact time are worked out, which counting doesn't need. It is a slot, with
 * whatever was recorded about it, or a decision that the schedule has no slot for.
 */
export type Entry =
  | { day: number; slot: Slot; record: PlanAction | undefined }
  | { day: number; slot: undefined; record: PlanAction };

const WEIGHT: Readonly<Record<ActionStatus, number>> = { done: 3, skipped: 2, missed: 1, pending: 0 };

function isAbout(record: PlanAction, slot: Slot): boolean {
  if (record.asNeeded) return false;
  return record.slot ? record.slot.id === slot.id : Date.parse(record.dueAt) === dueMsOf(slot);
}

/** Another program's ids differ from ours, so a slot can have two records. "Done" is never outvoted. */
function recordAbout(slot: Slot, records: readonly PlanAction[]): PlanAction | undefined {
  let found: PlanAction | undefined;
  for (const record of records) {
    if (isAbout(record, slot) && (!found || WEIGHT[record.status] > WEIGHT[found.status])) found = record;
  }
  return found;
}

export function entriesOn({ periods, decisions }: Course, day: number): Entry[] {
  const slots = slotsOn(periods, day);
  const records = decisions.on(day);
  const entries = slots.map((slot): Entry => ({ day, slot, record: recordAbout(slot, records) }));
  for (const record of records) {
    if (record.status !== 'pending' && !slots.some((slot) => isAbout(record, slot))) {
      entries.push({ day, slot: undefined, record });
    }
  }
  return entries;
}

export function statusOf({ slot, record }: Entry, nowMs: number): ActionStatus {
  if (record && record.status !== 'pending') return record.status;
  return slot && isMissedBy(slot, nowMs) ? 'missed' : 'pending';
}

/** Day by day, and only as far as the caller reads. */
export function* pendingEntries(course: Course, now: Date, untilDay: number): Generator<Entry> {
  const nowMs = now.getTime();
  const utcDay = Math.floor(nowMs / DAY_MS);
  // Slots from before the latest change can outlast it by a day or two.
  const settledDay = Math.max(utcDay, Math.floor(course.fromMs / DAY_MS)) + 2;
  const lastPlannedDay = course.running && !course.schedule.asNeeded ? course.pattern.lastDay : -Infinity;
  const lastDay = Math.min(untilDay, Math.max(settledDay, lastPlannedDay));
  const startDay = dayNumber(course.schedule.startDate);
  const dayAfter = (day: number): number => (day < settledDay ? day + 1 : Math.max(day + 1, startDay));
  for (let day = utcDay - 1; day <= lastDay; day = dayAfter(day)) {
    yield* entriesOn(course, day).filter((entry) => statusOf(entry, nowMs) === 'pending');
  }
}
