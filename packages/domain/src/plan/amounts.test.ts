import { expect, test } from 'vitest';

import { PlanFixture } from '../../test/planFixture';
import { amountTaken, currentDose, unitsInWords } from '.';

test.each([
  ['1.5 tablets', 1.5],
  ['1,5 Tablets', 1.5],
  ['1½ tabs', 1.5],
  ['1 1/2 tablets with food', 1.5],
  ['one and a half tablets', 1.5],
  ['1/2', 0.5],
  ['½', 0.5],
  ['half a tablet', 0.5],
  ['1000 mg (2 tablets)', 2],
  ['12 units', 12],
  ['5 mg', null],
  ['500', null],
  ['250 mg/5 ml', null],
  ['5/325 mg', null],
  ['', null],
])('the dose "%s" names %s of the supply', (dose, units) => {
  expect(unitsInWords(dose)).toBe(units);
});

test.each([
  ['500', { dose: '1000 mg', units: 2 }, { dose: '500 mg', units: 1 }],
  ['1 tablet', { dose: '1000 mg', units: 2 }, { dose: '1 tablet', units: 1 }],
  ['14', { dose: '8 units', units: 8 }, { dose: '14 units', units: 14 }],
  ['14', { dose: 'By the scale', units: 1 }, { dose: '14', units: 14 }],
  [' ', { dose: '5 mg', units: 1 }, { dose: '5 mg', units: 1 }],
])('"%s" taken in place of %j is %j', (typed, planned, taken) => {
  expect(amountTaken(typed, planned)).toEqual(taken);
});

test('an amount by weekday follows the calendar, and is told in words', () => {
  const amounts = [1, 5].map((weekday) => ({ weekday, dose: '5 mg' }));
  const phone = new PlanFixture('2027-06-07 07:00', { details: '2.5 mg', amounts });
  expect(phone.doses('2027-06-07', '2027-06-08')).toEqual(['06-07 08:00 5 mg', '06-08 08:00 2.5 mg']);
  expect(currentDose(phone.course, phone.context)).toBe('5 mg on Monday and Friday; 2.5 mg on other days');
});

test('an amount by time stays with a time that another phone moves', () => {
  const morning = (dose: string, time = '08:00') => ({ amounts: [{ time, dose }] });
  const phone = new PlanFixture('2027-06-06 07:00', {
    times: ['08:00', '20:00'],
    details: '500 mg',
    ...morning('1000 mg'),
  });
  const tablet = phone.secondDevice().at('2027-06-07 11:00').edit(morning('850 mg'));
  phone
    .at('2027-06-07 10:00')
    .edit({ times: ['07:00', '20:00'], ...morning('1000 mg', '07:00') })
    .pull(tablet);
  expect(phone.doses('2027-06-08')).toEqual(['06-08 07:00 850 mg', '06-08 20:00 500 mg']);
  expect(currentDose(phone.course, phone.context)).toBe('850 mg at 07:00, 500 mg at 20:00');
});
