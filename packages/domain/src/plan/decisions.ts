import type { PlanAction } from '../records';
import type { Action } from './actions';
import { amountTaken } from './amounts';
import type { Course } from './course';
import type { WriteContext } from './revise';
import { currentAmount } from './terms';

/** `pending` takes a decision back. Nobody decides "missed": it follows from the clock. */
export type Decision = 'done' | 'skipped' | 'pending';

/** Records the action's own dose and reason, so change those on it first. */
export function decisionRecord(action: Action, status: Decision, now: Date, doneAt: Date = now): PlanAction {
  const { slot, date, skipReason } = action;
  return {
    id: action.id,
    updatedAt: now.toISOString(),
    planItemId: action.item.id,
    dueAt: action.asNeeded && status === 'done' ? doneAt.toISOString() : action.dueAt,
    status,
    doneAt: status === 'done' ? doneAt.toISOString() : null,
    slot,
    dose: action.dose,
    units: action.units,
    ...(slot && slot.date !== date && { dueDate: date }),
    ...(action.asNeeded && { asNeeded: true }),
    ...(status === 'skipped' && { skippedAt: now.toISOString(), ...(skipReason && { skipReason }) }),
  };
}

/** The record that puts an action back as it stood when it was read. */
export function undoRecord(action: Action, now: Date): PlanAction {
  const status = action.status === 'missed' ? 'pending' : action.status;
  return decisionRecord(action, status, now, new Date(action.doneAt ?? now));
}

/** `typed` is the amount that was taken, where it wasn't the usual one. */
export function asNeededRecord(course: Course, context: WriteContext, typed: string = ''): PlanAction {
  const takenAt = context.now.toISOString();
  return {
    id: context.newId(),
    updatedAt: takenAt,
    planItemId: course.item.id,
    dueAt: takenAt,
    status: 'done',
    doneAt: takenAt,
    ...amountTaken(typed, currentAmount(course, context)),
    asNeeded: true,
  };
}
