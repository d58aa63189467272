import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { adoptTemplate } from './adopt';
import { templateSchema } from './template';

// Already 4 May in Auckland.
const context = { now: new Date('2027-05-03T12:20:00Z'), zone: 'Pacific/Auckland', newId: randomUUID };
const walk = {
  type: 'habit',
  title: 'Walk',
  scheduleKind: 'daily',
  times: ['08:00'],
  reminderOn: false,
  reminderMinutesBefore: 0,
};

function templateWith(...items: object[]) {
  return {
    id: randomUUID(),
    problem: 'Back pain',
    title: 'Keep moving',
    published: true,
    items: items.map((item) => ({ ...walk, ...item })),
  };
}

function adoptedDates(...items: object[]) {
  return adoptTemplate(templateSchema.parse(templateWith(...items)), context).items.map((item) => [
    item.startDate,
    item.endDate ?? null,
  ]);
}

test('days count from the local day of adoption', () => {
  expect(adoptedDates({}, { lastDay: 7 }, { firstDay: 29, lastDay: 29 })).toEqual([
    ['2027-05-04', null],
    ['2027-05-04', '2027-05-10'],
    ['2027-06-01', '2027-06-01'],
  ]);
});

test('items that carry dates keep their spacing', () => {
  expect(
    adoptedDates({ startDate: '2020-01-03' }, { startDate: '2020-01-01', endDate: '2020-01-10' }),
  ).toEqual([
    ['2027-05-06', null],
    ['2027-05-04', '2027-05-13'],
  ]);
});

test('each adoption makes a goal and items of its own', () => {
  const template = templateSchema.parse(templateWith({}, {}));
  const [first, second] = [adoptTemplate(template, context), adoptTemplate(template, context)];
  expect(first.goal).toMatchObject({ title: 'Keep moving', templateId: template.id, status: 'active' });
  expect(first.items.map(({ goalId }) => goalId)).toEqual([first.goal.id, first.goal.id]);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(4);
});

test('an item that ends before it starts is refused', () => {
  const { error } = templateSchema.safeParse(templateWith({ firstDay: 5, lastDay: 4 }));
  expect(error?.issues).toMatchObject([{ path: ['items', 0, 'lastDay'] }]);
});

test('an item that could not be adopted on some day of the week is refused', () => {
  const { error } = templateSchema.safeParse(
    templateWith({ scheduleKind: 'weekdays', weekdays: [1], lastDay: 3 }),
  );
  expect(error?.issues).toMatchObject([{ path: ['items', 0, 'lastDay'] }]);
});
