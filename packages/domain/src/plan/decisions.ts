import type { PlanAction, Timestamp } from '../records';
import type { Action } from './actions';
import type { Course } from './course';
import type { WriteContext } from './revisions';

/** `pending` takes a decision back. Nobody decides "missed": it follows from the clock. */
export type Decision = 'done' | 'skipped' | 'pending';

export function decisionRecord(action: Action, status: Decision, now: Date, doneAt: Date = now): PlanAction {
  return {
    id: action.id,
    updatedAt: now.toISOString(),
    planItemId: action.item.id,
    dueAt: action.asNeeded && status === 'done' ? doneAt.toISOString() : action.dueAt,
    status,
    doneAt: status === 'done' ? doneAt.toISOString() : null,
    slot: action.slotId === null ? null : { date: action.date, id: action.slotId },
    dose: action.dose,
    units: action.units,
    ...(action.asNeeded && { asNeeded: true }),
  };
}

/** The record that puts an action back as it stood when it was read. */
export function undoRecord(action: Action, now: Date): PlanAction {
  const status = action.status === 'missed' ? 'pending' : action.status;
  return decisionRecord(action, status, now, new Date(action.doneAt ?? now));
}

export function asNeededRecord({ item }: Course, { now, newId }: WriteContext): PlanAction {
  const takenAt = now.toISOString();
  return {
    id: newId(),
    updatedAt: takenAt,
    planItemId: item.id,
    dueAt: takenAt,
    status: 'done',
    doneAt: takenAt,
    dose: item.details ?? null,
    units: item.unitsPerDose ?? 1,
    asNeeded: true,
  };
}

export function lastTakenAt(course: Course): Timestamp | null {
  const record = course.decisions.lastDone();
  return record ? (record.doneAt ?? record.dueAt) : null;
}
