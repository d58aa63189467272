import { createItem, type Plan, type WriteContext } from '../plan';
import type { Goal, GoalDraft, GoalKind, ItemDraft, PlanItem, PlanRevision } from '../records';

export const GOAL_KIND_LABELS: Readonly<Record<GoalKind, string>> = {
  treatment: 'Treatment',
  documents: 'Documents',
  medication: 'Medication',
  weight: 'Weight',
  monitoring: 'Monitoring',
  habit: 'Habit',
  other: 'Other',
};

export const GOAL_STATUS_LABELS: Readonly<Record<Goal['status'], string>> = {
  active: 'Active',
  completed: 'Completed',
  archived: 'Archived',
};

export function planOfGoal(plan: Plan, goalId: string): Plan {
  return plan.filter((course) => course.goal?.id === goalId);
}

export function createGoal(
  draft: GoalDraft,
  itemDrafts: readonly ItemDraft[],
  context: WriteContext,
): { goal: Goal; items: PlanItem[]; revisions: PlanRevision[] } {
  const goal: Goal = {
    ...draft,
    id: context.newId(),
    updatedAt: context.now.toISOString(),
    status: 'active',
  };
  const created = itemDrafts.map((itemDraft) => createItem(goal.id, itemDraft, context));
  return {
    goal,
    items: created.map(({ item }) => item),
    revisions: created.flatMap(({ revisions }) => revisions),
  };
}
