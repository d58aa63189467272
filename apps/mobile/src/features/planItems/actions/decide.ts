import {
  type Action,
  asNeededRecord,
  type Course,
  type Decision,
  decisionRecord,
  doubtAbout,
  doubtAboutAsNeeded,
  likelyDoneAt,
  undoRecord,
} from '@steadwell/domain/plan';

import { confirm, showToast } from '@/components';
import { attempt } from '@/components/overlay/attempt';
import { haptic } from '@/core/haptics';
import { currentPlan, savePlanRecords, writeContext } from '@/state/plan';
import { answerChange } from '@/state/planAnswers';
import { type Change, saveChanges } from '@/state/records';

import { doneWord } from '../looks';
import { askAboutLateDose, askAboutReadings, doubtText } from './questions';

type Taking = { action: Action; doneAt: Date };

function outcome(actions: readonly Action[], decision: Decision): string {
  const only = actions.length === 1 ? actions[0] : undefined;
  const done = only ? doneWord(only.item).toLowerCase() : 'done';
  const result = { done, skipped: 'skipped', pending: `marked as not ${done}` }[decision];
  return `${only?.item.title ?? `All ${actions.length}`} ${result}`;
}

/** The question that a decision raises. There is usually none, and the tick then shows in the same frame. */
function questionOf(takings: readonly Taking[], decision: Decision): Promise<Change[] | null> | undefined {
  const [first] = takings;
  if (decision !== 'done') {
    const hasReading = first?.action.item.type === 'measurement' && first.action.status === 'done';
    return hasReading ? askAboutReadings(first.action) : undefined;
  }
  const plan = currentPlan();
  const doubts: string[] = [];
  for (const { action, doneAt } of takings) {
    const course = plan.find(({ item }) => item.id === action.item.id);
    if (!course || action.status === 'done') continue;
    if (action.lateness === 'late' && takings.length === 1) return askAboutLateDose(course, action, doneAt);
    const doubt = doubtAbout(course, action, doneAt, writeContext());
    if (doubt) doubts.push(doubtText(doubt, action.item));
  }
  if (doubts.length === 0) return undefined;
  const title = takings.length === 1 ? 'Did you take this dose?' : 'Did you take these doses?';
  return confirm({ title, message: doubts.join('\n'), confirmLabel: 'Yes, taken' }).then((isSure) =>
    isSure ? [] : null,
  );
}

/** Shows at once, is saved afterwards, and can be undone from the toast. */
export async function decide(actions: readonly Action[], decision: Decision, doneAt?: Date): Promise<void> {
  const clock = writeContext();
  const takings = actions.map((action) => ({ action, doneAt: doneAt ?? likelyDoneAt(action, clock) }));
  const question = questionOf(takings, decision);
  const besides = question ? await question : [];
  if (!besides) return;

  const answers = takings.map(({ action, ...taking }) => ({
    action,
    record: decisionRecord(action, decision, clock.now, taking.doneAt),
  }));
  const undoing = answers.map(({ action, record }): Change => ({
    kind: 'plan-actions',
    save: undoRecord(action, clock.now),
    seen: record,
  }));
  haptic(decision === 'done' ? 'success' : 'selection');
  void attempt(
    saveChanges([...answers.map(({ action, record }) => answerChange(action, record)), ...besides]),
  );
  showToast(
    outcome(actions, decision),
    besides.length > 0 ? {} : { onUndo: () => attempt(saveChanges(undoing)) },
  );
}

/** `typed` is the amount, for a medicine that asks for it. */
export async function takeAsNeeded(course: Course, typed?: string): Promise<void> {
  const doubt = doubtAboutAsNeeded(course, writeContext());
  if (doubt) {
    const message = doubtText(doubt, course.item);
    if (!(await confirm({ title: 'Log another dose?', message, confirmLabel: 'Log another' }))) return;
  }
  const dose = asNeededRecord(course, writeContext(), typed);
  haptic('success');
  void attempt(savePlanRecords({ actions: [dose] }));
  showToast(`${course.item.title} logged`, {
    onUndo: () => attempt(savePlanRecords({ actions: [{ ...dose, status: 'pending', doneAt: null }] })),
  });
}
