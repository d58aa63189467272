import { createHash, randomUUID } from 'node:crypto';

import { createGoal } from '@steadwell/domain/goals';
import {
  type Action,
  actionsBetween,
  asNeededRecord,
  buildPlan,
  type Clock,
  dateIn,
  daysBetween,
  decisionRecord,
  editItem,
  instantAt,
  type Plan,
  type WriteContext,
} from '@steadwell/domain/plan';
import type { CalendarDate, Measurement, PlanAction } from '@steadwell/domain/records';

import type { ApiClient } from '../apiClient';
import { type DemoGoal, demoGoals } from './goals';

/** From 0 to 1, and the same for an action on every start. */
function luckOf({ item, date }: Action): number {
  return (
    createHash('sha256')
      .update(item.title + date)
      .digest()
      .readUInt8() / 256
  );
}

function contextOn(date: CalendarDate, zone: string): WriteContext {
  return { now: new Date(date), zone, newId: randomUUID };
}

function readingFor(action: Action, today: CalendarDate): Measurement {
  const daysAgo = daysBetween(action.date, today);
  const noise = luckOf(action) - 0.5;
  const common = {
    actionId: action.id,
    id: randomUUID(),
    updatedAt: action.dueAt,
    takenAt: action.dueAt,
    goalId: action.item.goalId,
  };
  if (action.item.metric === 'weight') {
    return {
      ...common,
      metric: 'weight',
      unit: 'kg',
      value: Number((75.5 + daysAgo / 42 + noise).toFixed(1)),
    };
  }
  const value = Math.round(126 + daysAgo / 9 + noise * 14);
  return {
    ...common,
    metric: 'blood_pressure',
    unit: 'mmHg',
    value,
    value2: Math.round(79 + daysAgo / 15 + noise * 7),
  };
}

function asNeededDoses(plan: Plan, { asNeededOn = [] }: DemoGoal, { zone }: Clock): PlanAction[] {
  return plan
    .filter(({ schedule }) => schedule.asNeeded)
    .flatMap((course) =>
      asNeededOn.map((date) =>
        asNeededRecord(course, { ...contextOn(date, zone), now: instantAt(date, '15:00', zone) }),
      ),
    );
}

async function seedGoal(patient: ApiClient, demo: DemoGoal, clock: Clock): Promise<void> {
  const { goal, items, revisions } = createGoal(
    demo.goal,
    demo.items,
    contextOn(demo.goal.startDate, clock.zone),
  );
  const [course] = buildPlan({ goals: [goal], items, revisions, actions: [] }, clock.zone);
  const edit =
    course &&
    demo.change &&
    editItem(course, { ...course.item, details: demo.change.details }, contextOn(demo.change.on, clock.zone));
  const records = {
    goals: [goal],
    items: items.map((item) => (item.id === edit?.item.id ? edit.item : item)),
    revisions: [...revisions, ...(edit?.revisions ?? [])],
    actions: [],
  };

  const today = dateIn(clock.now, clock.zone);
  const plan = buildPlan(records, clock.zone);
  const done = actionsBetween(plan, { from: goal.startDate, to: today }, clock).filter(
    (action) =>
      new Date(action.dueAt) < clock.now && luckOf(action) < (action.item.type === 'habit' ? 0.8 : 0.95),
  );

  await patient.push('goals', records.goals);
  await patient.push('plan-items', records.items);
  await patient.push('plan-revisions', records.revisions);
  await patient.push('plan-actions', [
    ...done.map((action) => decisionRecord(action, 'done', new Date(action.dueAt))),
    ...asNeededDoses(plan, demo, clock),
  ]);
  await patient.push(
    'measurements',
    done.filter(({ item }) => item.metric).map((action) => readingFor(action, today)),
  );
}

export async function seedPlan(patient: ApiClient, clock: Clock): Promise<void> {
  for (const demo of demoGoals(dateIn(clock.now, clock.zone))) await seedGoal(patient, demo, clock);
}
