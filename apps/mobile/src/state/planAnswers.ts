import { isSameMetric, metricOfItem } from '@steadwell/domain/measurements';
import { type Action, actionDueAt, decisionRecord, findAction } from '@steadwell/domain/plan';
import type { Measurement, PlanAction } from '@steadwell/domain/records';

import { currentPlan, loadPlanSince, writeContext } from './plan';
import { type Change, loadRecords, saveChanges } from './records';
import { currentAccount } from './sessionStore';

/** An answer to an action as it was shown. The store lets a Taken stand that has arrived since. */
export function answerChange(shown: Action, save: PlanAction): Change {
  const isTakenSince =
    shown.status !== 'done' &&
    currentAccount().records.get('plan-actions', save.id)?.status === 'done' &&
    findAction(currentPlan(), { ...save, date: shown.date }, writeContext())?.status !== 'pending';
  return { kind: 'plan-actions', save, ...(isTakenSince && { seen: null }) };
}

async function measurementDue(metric: string, takenAt: Date): Promise<Action | undefined> {
  const plan = await loadPlanSince(currentAccount(), takenAt);
  const asking = plan.filter(
    ({ item }) => item.type === 'measurement' && isSameMetric(metricOfItem(item), metric),
  );
  return actionDueAt(asking, takenAt, writeContext());
}

/** Saves a new reading. It completes `asked`, or else the measurement that was due when it was taken. */
export async function logReading(reading: Omit<Measurement, 'updatedAt'>, asked?: Action): Promise<void> {
  const takenAt = new Date(reading.takenAt);
  const action = asked ?? (await measurementDue(reading.metric, takenAt));
  if (!action) return saveChanges([{ kind: 'measurements', save: reading }]);
  return saveChanges([
    {
      kind: 'measurements',
      save: { ...reading, goalId: reading.goalId ?? action.item.goalId, actionId: action.id },
    },
    answerChange(action, decisionRecord(action, 'done', new Date(), takenAt)),
  ]);
}

/** The action that the reading completed opens again, unless another reading completes it too. */
export async function deleteReading({ id, actionId }: Measurement): Promise<void> {
  const changes: Change[] = [{ kind: 'measurements', remove: id }];
  const others = (await loadRecords('measurements')).filter((other) => other.id !== id);
  if (actionId && !others.some((other) => other.actionId === actionId)) {
    const action =
      currentAccount().records.get('plan-actions', actionId) ??
      (await loadRecords('plan-actions')).find((each) => each.id === actionId);
    if (action?.status === 'done') {
      changes.push({ kind: 'plan-actions', save: { ...action, status: 'pending', doneAt: null } });
    }
  }
  await saveChanges(changes);
}
