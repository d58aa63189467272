import { dateIn, type WriteContext } from '../plan';
import { sharedId } from '../plan/ids';
import type { Goal, GoalDraft, PlanItemType } from '../records';

/** The `goalId` of an item that is in no goal. Like any id that leads nowhere, it reads as none. */
export const NO_GOAL = '00000000-0000-0000-0000-000000000000';

const CHECK_UPS = { title: 'Check-ups', kind: 'monitoring' } as const;
const HABITS = { title: 'Healthy habits', kind: 'habit' } as const;

/** Where an item goes when it is given no goal. */
export const STARTER_GOALS: Readonly<Record<PlanItemType, Pick<GoalDraft, 'title' | 'kind'>>> = {
  medication: { title: 'My medicines', kind: 'medication' },
  doctor_visit: CHECK_UPS,
  examination: CHECK_UPS,
  measurement: { title: 'My readings', kind: 'monitoring' },
  exercise: HABITS,
  nutrition: HABITS,
  habit: HABITS,
};

/** The active one among `goals`, or a new one. Its id is derived, so two devices make the same goal. */
export function starterGoal(type: PlanItemType, goals: readonly Goal[], { now, zone }: WriteContext): Goal {
  const starter = STARTER_GOALS[type];
  const active = goals.find(({ title, status }) => title === starter.title && status === 'active');
  if (active) return active;
  const ids = Array.from({ length: goals.length + 1 }, (_, turn) =>
    sharedId('starter goal', starter.title, turn),
  );
  const id = ids.find((free) => !goals.some((goal) => goal.id === free)) ?? NO_GOAL;
  return { ...starter, id, updatedAt: now.toISOString(), startDate: dateIn(now, zone), status: 'active' };
}
