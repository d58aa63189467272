import {
  type Action,
  asNeededRecord,
  type Course,
  type Decision,
  decisionRecord,
  likelyDoneAt,
  undoRecord,
} from '@steadwell/domain/plan';
import type { PlanAction } from '@steadwell/domain/records';

import { showToast } from '@/components';
import { attempt } from '@/components/overlay/attempt';
import { haptic } from '@/core/haptics';
import { savePlanRecords, writeContext } from '@/state/plan';

import { doneWord } from '../looks';

function saveWithUndo(message: string, actions: readonly PlanAction[], undone: readonly PlanAction[]): void {
  void attempt(savePlanRecords({ actions }));
  showToast(message, { onUndo: () => attempt(savePlanRecords({ actions: undone })) });
}

function outcome(actions: readonly Action[], decision: Decision): string {
  const only = actions.length === 1 ? actions[0] : undefined;
  const done = only ? doneWord(only.item).toLowerCase() : 'done';
  const result = { done, skipped: 'skipped', pending: `marked as not ${done}` }[decision];
  return `${only?.item.title ?? `All ${actions.length}`} ${result}`;
}

/** Shows at once, is saved afterwards, and can be undone from the toast. */
export function decide(actions: readonly Action[], decision: Decision, doneAt?: Date): void {
  const clock = writeContext();
  haptic(decision === 'done' ? 'success' : 'selection');
  saveWithUndo(
    outcome(actions, decision),
    actions.map((action) =>
      decisionRecord(action, decision, clock.now, doneAt ?? likelyDoneAt(action, clock)),
    ),
    actions.map((action) => undoRecord(action, clock.now)),
  );
}

export function takeAsNeeded(course: Course): void {
  const dose = asNeededRecord(course, writeContext());
  haptic('success');
  saveWithUndo(`${course.item.title} logged`, [dose], [{ ...dose, status: 'pending', doneAt: null }]);
}
