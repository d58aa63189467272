import { createGoal } from '@steadwell/domain/goals';
import { type Course, createItem, dateIn, editItem, supplyRevision } from '@steadwell/domain/plan';
import type { GoalDraft, PlanItemType } from '@steadwell/domain/records';

import { savePlanRecords, writeContext } from '@/state/plan';

import type { ItemInput } from './itemForm';

const CHECK_UPS = { title: 'Check-ups', kind: 'monitoring' } as const;
const HABITS = { title: 'Healthy habits', kind: 'habit' } as const;

/** Every item belongs to a goal. One added without a goal gets this one. */
export const STARTER_GOALS: Readonly<Record<PlanItemType, Pick<GoalDraft, 'title' | 'kind'>>> = {
  medication: { title: 'My medicines', kind: 'medication' },
  doctor_visit: CHECK_UPS,
  examination: CHECK_UPS,
  measurement: { title: 'My readings', kind: 'monitoring' },
  exercise: HABITS,
  nutrition: HABITS,
  habit: HABITS,
};

export function saveNewItem({ draft, goalId, supplyCount }: ItemInput): Promise<void> {
  const context = writeContext();
  const startDate = dateIn(context.now, context.zone);
  const starter = createGoal({ ...STARTER_GOALS[draft.type], startDate }, [], context).goal;
  const { item, revisions } = createItem(goalId ?? starter.id, draft, context, supplyCount);
  return savePlanRecords({ goals: goalId ? [] : [starter], items: [item], revisions });
}

/** `shownCount` is the supply that the editor opened with. Left as it was, it is not a new count. */
export function saveEditedItem(
  course: Course,
  { draft, supplyCount }: ItemInput,
  shownCount: number | null,
): Promise<void> {
  const context = writeContext();
  const { item, revisions } = editItem(course, draft, context);
  const recount = supplyCount === shownCount ? [] : [supplyRevision(course, supplyCount, context)];
  return savePlanRecords({ items: [item], revisions: [...revisions, ...recount] });
}
