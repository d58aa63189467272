import { changeGoalStatus, endItems, keepItems, planOfGoal } from '@steadwell/domain/goals';
import type { Plan } from '@steadwell/domain/plan';
import type { Goal } from '@steadwell/domain/records';

import { currentPlan, planChanges, writeContext } from './plan';
import { saveChanges } from './records';
import { currentAccount } from './sessionStore';

/** An item that has arrived since the person was asked is not among those that they agreed to end. */
function splitItems(goalId: string, endedIds: readonly string[]): { ended: Plan; kept: Plan } {
  const plan = planOfGoal(currentPlan(), goalId);
  return {
    ended: plan.filter(({ item }) => endedIds.includes(item.id)),
    kept: plan.filter(({ item }) => !endedIds.includes(item.id)),
  };
}

/** The items that `itemIds` names follow the goal. Its others move out of it, and go on. */
export function setGoalStatus(seen: Goal, status: Goal['status'], itemIds: readonly string[]): Promise<void> {
  const context = writeContext();
  const { ended, kept } = splitItems(seen.id, itemIds);
  const { goal, revisions } = changeGoalStatus(seen, status, ended, context);
  return saveChanges([
    { kind: 'goals', edit: { status, closedAt: goal.closedAt }, seen },
    ...planChanges({ revisions }),
    ...planChanges(keepItems(kept, currentAccount().records.list('goals'), context)),
  ]);
}

/** Stops the items that `endedIds` names and rewrites nothing else: a link to a goal that is gone reads as none. */
export function deleteGoal(goalId: string, endedIds: readonly string[]): Promise<void> {
  const revisions = endItems(splitItems(goalId, endedIds).ended, writeContext());
  return saveChanges([{ kind: 'goals', remove: goalId }, ...planChanges({ revisions })]);
}
