import type { DoseKey, PlanAction } from '../records';
import type { Course } from './course';
import { dayOfDose, type Dose, dosesAfter, dosesOn, dueMsOf, hasKey, isMissedBy } from './timeline/doses';
import { SLOTS_PER_PRESCRIPTION } from './timeline/runs';
import { instantOf, MISSED_AFTER_MS } from './timeline/timing';

export type ActionStatus = PlanAction['status'];

/** A dose, with whatever was recorded about it. */
export type DoseEntry = { day: number; dose: Dose; record: PlanAction | undefined };

/**
 * An action before its id and exact time are worked out, which counting doesn't need. It may also be a decision
 * that the day has no dose for.
 */
export type Entry = DoseEntry | { day: number; dose: undefined; record: PlanAction };

const WEIGHT: Readonly<Record<ActionStatus, number>> = { done: 3, skipped: 2, missed: 1, pending: 0 };

function firstSlotIdOf({ id }: DoseKey): number {
  return id - (id % SLOTS_PER_PRESCRIPTION);
}

/**
 * Another program names a dose only by its time. So does a phone that had missed a new prescription: there it is
 * the time as prescribed, so that no move carries a dose onto another's answer.
 */
function isAbout({ asNeeded, slot, dueAt }: PlanAction, dose: Dose): boolean {
  if (asNeeded) return false;
  if (!slot) return Date.parse(dueAt) === dueMsOf(dose);
  const { firstSlotId, timing } = dose.run.prescription;
  return firstSlotIdOf(slot) === firstSlotId
    ? hasKey(dose, slot)
    : Date.parse(dueAt) === instantOf(timing, dose.number);
}

/** So a dose can have two records. "Done" is never outvoted. */
function outweighs(record: PlanAction, other: PlanAction): boolean {
  return (WEIGHT[record.status] - WEIGHT[other.status] || Number(record.id < other.id)) > 0;
}

function recordAmong(records: readonly PlanAction[], dose: Dose): PlanAction | undefined {
  let found: PlanAction | undefined;
  for (const record of records) {
    if (isAbout(record, dose) && (!found || outweighs(record, found))) found = record;
  }
  return found;
}

/** Two phones with different prescriptions have answered for one moment, and the other answer counts. */
function isEchoed(record: PlanAction, records: readonly PlanAction[]): boolean {
  const { slot, dueAt } = record;
  return records.some(
    (other) =>
      slot &&
      other.slot &&
      other.dueAt === dueAt &&
      firstSlotIdOf(other.slot) !== firstSlotIdOf(slot) &&
      outweighs(other, record),
  );
}

export function isAnswer(
  record: PlanAction | undefined,
): record is PlanAction & { status: 'done' | 'skipped' | 'missed' } {
  return record !== undefined && record.status !== 'pending';
}

/** An answer given on a phone that had the dose on another day. */
function answerElsewhere({ decisions, reachDays }: Course, dose: Dose, day: number): PlanAction | undefined {
  for (let other = day - reachDays; other <= day + reachDays; other += 1) {
    const record = other === day ? undefined : recordAmong(decisions.on(other), dose);
    if (isAnswer(record)) return record;
  }
  return undefined;
}

export function entryOf(course: Course, dose: Dose): DoseEntry {
  const day = dayOfDose(dose);
  const record = recordAmong(course.decisions.on(day), dose);
  return { day, dose, record: isAnswer(record) ? record : (answerElsewhere(course, dose, day) ?? record) };
}

/** An answered dose counts for the day on which it was answered as due. */
export function entriesOn(course: Course, day: number): Entry[] {
  const doses = dosesOn(course.runs, day);
  const records = course.decisions.on(day);
  const entries: Entry[] = [];
  for (const dose of doses) {
    const record = recordAmong(records, dose);
    // An answer can name an old dose and have the time of a new one. It is still one action.
    const isListed = isAnswer(record)
      ? entries.some((entry) => entry.record === record)
      : answerElsewhere(course, dose, day);
    if (!isListed) entries.push({ day, dose, record });
  }
  for (const record of records) {
    if (isAnswer(record) && !doses.some((dose) => isAbout(record, dose)) && !isEchoed(record, records)) {
      entries.push({ day, dose: undefined, record });
    }
  }
  return entries;
}

export function statusOf({ dose, record }: Entry, nowMs: number): ActionStatus {
  if (isAnswer(record)) return record.status;
  return dose && isMissedBy(dose, nowMs) ? 'missed' : 'pending';
}

/** In order, and only as far as the caller reads. */
export function* pendingEntries(course: Course, now: Date, untilDay: number): Generator<DoseEntry, void> {
  for (const dose of dosesAfter(course.runs, now.getTime() - MISSED_AFTER_MS)) {
    if (dayOfDose(dose) > untilDay) return;
    const entry = entryOf(course, dose);
    if (!isAnswer(entry.record)) yield entry;
  }
}
