import {
  type Action,
  asNeededRecord,
  type Course,
  type Decision,
  decisionRecord,
  lastTakenAt,
  likelyDoneAt,
  undoRecord,
} from '@steadwell/domain/plan';
import type { PlanAction } from '@steadwell/domain/records';

import { confirm, showToast } from '@/components';
import { attempt } from '@/components/overlay/attempt';
import { formatTime } from '@/core/format';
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

/** A second dose this soon is more likely a second tap. */
const REPEAT_WITHIN_MS = 5 * 60_000;

export async function takeAsNeeded(course: Course): Promise<void> {
  const last = lastTakenAt(course);
  if (last && Date.now() - Date.parse(last) < REPEAT_WITHIN_MS) {
    const message = `You logged ${course.item.title} at ${formatTime(last)}.`;
    if (!(await confirm({ title: 'Log another dose?', message, confirmLabel: 'Log another' }))) return;
  }
  const dose = asNeededRecord(course, writeContext());
  haptic('success');
  saveWithUndo(`${course.item.title} logged`, [dose], [{ ...dose, status: 'pending', doneAt: null }]);
}
