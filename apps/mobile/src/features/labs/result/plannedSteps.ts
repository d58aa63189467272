import { createGoal } from '@steadwell/domain/goals';
import { type LabResult, type NextStep, referenceOf } from '@steadwell/domain/labs';
import { addDays, createItem, dateIn } from '@steadwell/domain/plan';
import type { Goal, ItemDraft, PlanItem } from '@steadwell/domain/records';

import { savePlanRecords, writeContext } from '@/state/plan';

type StepPlan = NonNullable<NextStep['plan']>;

const GOAL_TITLE = 'Follow up lab results';

function detailsOf({ id }: LabResult): string {
  return `For lab result ${referenceOf(id)}`;
}

/** The item that a step has already become, on any of the patient's devices. */
export function plannedItem(
  plan: StepPlan,
  result: LabResult,
  items: readonly PlanItem[],
): PlanItem | undefined {
  return items.find(
    ({ type, title, details }) =>
      type === plan.type &&
      details?.includes(detailsOf(result)) &&
      (type === 'doctor_visit' || title === plan.title),
  );
}

/** Into the result's own goal, or else one that all results share. The patient can move it to the day that they book. */
export function planStep(
  { type, title, inDays }: StepPlan,
  result: LabResult,
  goals: readonly Goal[],
): Promise<void> {
  const context = writeContext();
  const today = dateIn(context.now, context.zone);
  const advised = addDays(dateIn(result.reviewedAt ?? result.updatedAt, context.zone), inDays);
  const date = advised > today ? advised : addDays(today, 1);
  const draft: ItemDraft = {
    type,
    title,
    details: detailsOf(result),
    scheduleKind: 'daily',
    times: ['09:00'],
    startDate: date,
    endDate: date,
    reminderOn: true,
    reminderMinutesBefore: 60,
  };

  const open = goals.filter(({ status, endDate }) => status === 'active' && (endDate ?? date) >= date);
  const goal = open.find(({ id }) => id === result.goalId) ?? open.find((each) => each.title === GOAL_TITLE);
  if (goal) {
    const { item, revisions } = createItem(goal.id, draft, context);
    return savePlanRecords({ items: [item], revisions });
  }
  const created = createGoal({ title: GOAL_TITLE, kind: 'monitoring', startDate: today }, [draft], context);
  return savePlanRecords({ ...created, goals: [created.goal] });
}
