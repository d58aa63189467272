import {
  type Clock,
  type Course,
  dateIn,
  editItem,
  isAppointment,
  isMedicine,
  nextActions,
  type Plan,
  standingOf,
  type WriteContext,
} from '../plan';
import { restRevision } from '../plan/revise';
import type { Goal, PlanItem, PlanRevision } from '../records';
import { planOfGoal } from './lifecycle';
import { NO_GOAL, starterGoal } from './starters';

export type GoalRecords = { goals: Goal[]; items: PlanItem[]; revisions: PlanRevision[] };

/** The medicines and visits that would end with a goal, which someone tidying up may not think of. */
export function worthKeeping(goal: Goal, plan: Plan, clock: Clock): Course[] {
  return planOfGoal(plan, goal.id).filter((course) =>
    isMedicine(course)
      ? ['running', 'upcoming', 'paused'].includes(standingOf(course, clock))
      : isAppointment(course.item.type) && nextActions(course, clock, 1).length > 0,
  );
}

/** Moves items out of a goal that is about to close, each to the starter goal of its type. */
export function keepItems(kept: Plan, goals: readonly Goal[], context: WriteContext): GoalRecords {
  const records: GoalRecords = { goals: [], items: [], revisions: [] };
  for (const course of kept) {
    const known = [...goals, ...records.goals];
    const starter = starterGoal(course.item.type, known, context);
    if (!known.includes(starter)) records.goals.push(starter);
    const goalId = starter.id === course.item.goalId ? NO_GOAL : starter.id;
    const { item, revisions } = editItem(course, course.item, context, { goalId });
    records.items.push(item);
    records.revisions.push(...revisions);
  }
  return records;
}

/** Its items in `plan` rest while a goal isn't active. One that was paused by itself is still paused afterwards. */
export function changeGoalStatus(
  goal: Goal,
  status: Goal['status'],
  plan: Plan,
  context: WriteContext,
): { goal: Goal; revisions: PlanRevision[] } {
  const goalActive = status === 'active';
  const updatedAt = context.now.toISOString();
  return {
    goal: { ...goal, status, updatedAt, closedAt: goalActive ? null : updatedAt },
    revisions: planOfGoal(plan, goal.id).flatMap((course) => [
      ...course.unsaved,
      restRevision(course, { goalActive }, context),
    ]),
  };
}

/** Stops the items of a goal that is being deleted. Their history stays, and each can be started again. */
export function endItems(ended: Plan, context: WriteContext): PlanRevision[] {
  return ended.flatMap((course) => [
    ...course.unsaved,
    restRevision(course, { state: 'stopped', goalActive: true }, context),
  ]);
}

/** Active goals whose end date has passed. Their items go on until the person decides. */
export function overdueGoals(goals: readonly Goal[], { now, zone }: Clock): Goal[] {
  const today = dateIn(now, zone);
  return goals.filter(({ status, endDate }) => status === 'active' && endDate && endDate < today);
}
