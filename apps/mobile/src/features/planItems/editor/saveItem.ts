import { starterGoal } from '@steadwell/domain/goals';
import {
  type Course,
  createItem,
  dateIn,
  daysBetween,
  editItem,
  type EditOptions,
  nextActions,
  type Preview,
  supplyRevision,
} from '@steadwell/domain/plan';
import type { ItemDraft } from '@steadwell/domain/records';

import { confirm } from '@/components';
import { AppError } from '@/core/errors';
import { formatDate } from '@/core/format';
import { currentPlan, savePlanRecords, writeContext } from '@/state/plan';
import { loadRecords } from '@/state/records';

import { ingredientQuery, type Query } from '../ingredientQuery';
import type { ItemInput } from './itemForm';

/** A medicine that starts this far ahead more likely has a mistyped year. */
const FAR_START_DAYS = 300;

/** A mistyped year would end a medicine, or plan nothing, without anyone noticing. */
function dateQuery(draft: ItemDraft, edited: Course | undefined, { next }: Preview): Query {
  const clock = writeContext();
  const isFar = daysBetween(dateIn(clock.now, clock.zone), draft.startDate) >= FAR_START_DAYS;
  if (isFar && draft.type === 'medication' && draft.startDate !== edited?.item.startDate) {
    return {
      title: `Start on ${formatDate(draft.startDate)}?`,
      message: 'That is a long way off. Check the year.',
    };
  }
  const wasOver = edited && nextActions(edited, clock, 1).length === 0;
  if (draft.asNeeded || wasOver || next.length > 0) return null;
  return {
    title: 'Nothing will be planned',
    message: 'All of its dates and times have passed, so it will not show on Today or remind you.',
  };
}

/** Asks about whatever looks like a slip. False if the person wants to go on editing. */
export async function isMeant(
  draft: ItemDraft,
  edited: Course | undefined,
  preview: Preview,
): Promise<boolean> {
  const twins = draft.title === edited?.item.title ? null : ingredientQuery(draft, edited?.item.id);
  for (const query of [dateQuery(draft, edited, preview), twins]) {
    if (query && !(await confirm({ ...query, confirmLabel: 'Save anyway', cancelLabel: 'Keep editing' })))
      return false;
  }
  return true;
}

export async function saveNewItem({ draft, goalId, supplyCount }: ItemInput): Promise<void> {
  const goals = await loadRecords('goals');
  const context = writeContext();
  const chosen = goals.find(({ id, status }) => id === goalId && status === 'active');
  const goal = chosen ?? starterGoal(draft.type, goals, context);
  const { item, revisions } = createItem(goal.id, draft, context, supplyCount);
  await savePlanRecords({ goals: goals.includes(goal) ? [] : [goal], items: [item], revisions });
}

/** `changed` holds the goal and the supply only if the person changed them. */
export function saveEditedItem(
  id: string,
  draft: ItemDraft,
  changed: Partial<ItemInput>,
  options: EditOptions,
): Promise<void> {
  const course = currentPlan().find(({ item }) => item.id === id);
  if (!course) throw new AppError(`${draft.title} was deleted on another device.`);
  const context = writeContext();
  const { item, revisions } = editItem(course, draft, context, {
    ...options,
    goalId: changed.goalId ?? undefined,
  });
  const recount =
    changed.supplyCount === undefined ? [] : [supplyRevision(course, changed.supplyCount, context)];
  return savePlanRecords({ items: [item], revisions: [...revisions, ...recount] });
}
