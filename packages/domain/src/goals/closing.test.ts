import { expect, test } from 'vitest';

import { PlanFixture } from '../../test/planFixture';
import { buildPlan, nextActions } from '../plan';
import {
  changeGoalStatus,
  keepItems,
  NO_GOAL,
  overdueGoals,
  starterGoal,
  weightJourney,
  worthKeeping,
} from '.';

test('two devices make the same "My medicines", and another once that is closed', () => {
  const { context } = new PlanFixture('2027-06-07 07:00');
  const first = starterGoal('medication', [], context);
  expect(starterGoal('medication', [], new PlanFixture('2027-07-01 07:00').context).id).toBe(first.id);
  expect(starterGoal('medication', [{ ...first, status: 'archived' }], context).id).not.toBe(first.id);
});

test('a kept medicine moves to "My medicines", or to no goal when that is the one closing', () => {
  const phone = new PlanFixture('2027-06-07 07:00');
  const kept = keepItems(worthKeeping(phone.goal, phone.plan, phone.context), [phone.goal], phone.context);
  expect(kept).toMatchObject({
    goals: [{ title: 'My medicines' }],
    items: [{ goalId: kept.goals[0]?.id }],
    revisions: [],
  });
  phone.save({ goal: kept.goals[0], item: kept.items[0] });
  expect(keepItems(phone.plan, [phone.goal], phone.context).items).toMatchObject([{ goalId: NO_GOAL }]);
});

test.each(['deleted', 'archived'])(
  'a medicine added offline to a goal that was %s elsewhere goes on',
  (fate) => {
    const { goal, item, revisions, zone, context } = new PlanFixture('2027-06-07 07:00');
    const goals = fate === 'deleted' ? [] : [changeGoalStatus(goal, 'archived', [], context).goal];
    const [course] = buildPlan({ goals, items: [item], revisions, actions: [] }, zone);
    expect(nextActions(course!, context, 1)).toMatchObject([{ day: '2027-06-07' }]);
  },
);

test('a goal’s end date ends nothing, and asks from the day after', () => {
  const phone = new PlanFixture('2027-06-07 07:00', {}, { endDate: '2027-06-08' });
  expect(overdueGoals([phone.goal], phone.at('2027-06-08 23:00').context)).toEqual([]);
  expect(overdueGoals([phone.goal], phone.at('2027-06-09 07:00').context)).toEqual([phone.goal]);
  expect(phone.lines('2027-06-09')).toEqual(['06-09 08:00 pending']);
});

test('a completed weight goal keeps its final progress', () => {
  const phone = new PlanFixture('2027-06-07 07:00', {}, { kind: 'weight', targetValue: 70 });
  phone.at('2027-06-25 07:00').setGoalStatus('completed').at('2027-09-01 07:00');
  const weighings = Object.entries({ '06-08': 80, '06-20': 70, '08-01': 78 }).map(([date, value]) => {
    const takenAt = `2027-${date}T06:00:00.000Z`;
    return { id: date, updatedAt: takenAt, takenAt, metric: 'weight', unit: 'kg', value };
  });
  expect(weightJourney(phone.goal, weighings, phone.context)).toEqual({ start: 80, latest: 70, target: 70 });
});
