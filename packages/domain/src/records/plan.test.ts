import { describe, expect, it } from 'vitest';

import { itemDraft, newId } from '../../test/planFixture';
import { type ItemDraft, planItemSchema } from '.';

function refusedFields(fields: Partial<ItemDraft>) {
  const item = { ...itemDraft(fields), id: newId(), goalId: newId(), updatedAt: '2027-01-01T00:00:00Z' };
  return planItemSchema.safeParse(item).error?.issues.map(({ path }) => path.join('.')) ?? [];
}

describe('a plan item', () => {
  it('needs none of the regimen fields', () => {
    expect(refusedFields({})).toEqual([]);
  });

  it.each<[string, Partial<ItemDraft>, string]>([
    ['no time', { times: [] }, 'times'],
    ['the same time twice', { times: ['08:00', '08:00'] }, 'times'],
    ['no weekday', { scheduleKind: 'weekdays', weekdays: [] }, 'weekdays'],
    ['no interval', { scheduleKind: 'interval' }, 'intervalDays'],
    ['two intervals', { scheduleKind: 'interval', intervalDays: 2, intervalMonths: 1 }, 'intervalDays'],
    ['an end before its start', { endDate: '2026-12-31' }, 'endDate'],
    [
      'an end before its only weekday',
      { scheduleKind: 'weekdays', weekdays: [1], endDate: '2027-01-03' },
      'endDate',
    ],
    ['a cycle without days on', { cycle: { daysOn: 0, daysOff: 7 } }, 'cycle.daysOn'],
    ['a step of no days', { taper: [{ dose: '5 mg', days: 0 }] }, 'taper.0.days'],
    ['steps past its end', { taper: [{ dose: '5 mg', days: 4 }], endDate: '2027-01-03' }, 'endDate'],
    ['times although it is taken as needed', { asNeeded: true }, 'asNeeded'],
    ['a reminder over two hours early', { reminderMinutesBefore: 121 }, 'reminderMinutesBefore'],
  ])('is refused with %s', (_, fields, field) => {
    expect(refusedFields(fields)).toEqual([field]);
  });

  it('is refused, without throwing, when its date is not one', () => {
    expect(refusedFields({ scheduleKind: 'weekdays', weekdays: [1], startDate: 'soon' })).toEqual([
      'startDate',
    ]);
  });
});
