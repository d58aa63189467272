import { describe, expect, it } from 'vitest';

import { newId, PlanFixture } from '../../test/planFixture';
import { goalSchema } from '../records';
import { goalProgress } from '.';

function weighing(value: number, date: string) {
  const takenAt = `${date}T06:00:00.000Z`;
  return { id: newId(), updatedAt: takenAt, takenAt, metric: 'weight', value, unit: 'kg' };
}

function progressTowards(targetValue: number, weights: number[]) {
  const phone = new PlanFixture('2027-06-01 07:00', {}, { kind: 'weight', targetValue }).at(
    '2027-07-01 07:00',
  );
  const earlier = weighing(120, '2027-05-31');
  const readings = weights.map((value, index) => weighing(value, `2027-06-0${index + 1}`)).reverse();
  return goalProgress(phone.goal, phone.plan, [earlier, ...readings], phone.context);
}

describe('goal progress', () => {
  it.each([
    ['halfway down', 70, [80, 75], 50],
    ['a quarter of the way up', 60, [52, 54], 25],
    ['past the target', 70, [80, 68], 100],
    ['moving away', 70, [80, 83], 0],
    ['holding a weight', 70, [70, 70.4], 100],
    ['leaving a held weight', 70, [70, 73], 0],
    ['not yet weighed since the start', 70, [], null],
  ])('follows the weight when %s', (_, target, weights, percent) => {
    expect(progressTowards(target, weights)).toBe(percent);
  });

  it('is adherence for any other goal', () => {
    const phone = new PlanFixture('2027-06-01 07:00').decide('2027-06-01').at('2027-06-03 07:00');
    expect(goalProgress(phone.goal, phone.plan, [], phone.context)).toBe(50);
  });

  it('cannot aim at an impossible weight or end before it starts', () => {
    const { goal } = new PlanFixture(
      '2027-06-01 07:00',
      {},
      { kind: 'weight', targetValue: 7, endDate: '2027-05-01' },
    );
    expect(goalSchema.safeParse(goal).error?.issues.map(({ path }) => path[0])).toEqual([
      'endDate',
      'targetValue',
    ]);
  });
});
