import { expect, test } from 'vitest';

import { readingSchema } from '../records';
import { adviceOn, circumstancesOn, warningFor } from '.';

const pressure = (value: number, value2: number, pulse?: number) =>
  readingSchema.parse({ metric: 'blood_pressure', unit: 'mmHg', value, value2, pulse });
const vital = (metric: string, value: number, unit = '') => readingSchema.parse({ metric, value, unit });

const [USUAL, PREGNANT] = [{ pregnant: false }, { pregnant: true }];

test.each([
  [pressure(139, 89), undefined],
  [pressure(140, 80), 'High'],
  [pressure(130, 90), 'High'],
  [pressure(179, 119), 'High'],
  [pressure(180, 80), 'Very high, urgent'],
  [pressure(170, 120), 'Very high, urgent'],
  [pressure(75, 45), 'Very low, urgent'],
  [vital('weight', 190, 'kg'), undefined],
  [vital('glucose', 53, 'mg/dL'), 'Very low, urgent'],
  [vital('glucose', 69, 'mg/dL'), 'Low, urgent'],
  [vital('glucose', 70, 'mg/dL'), undefined],
  [vital('glucose', 3.9, 'mmol/L'), undefined],
  [vital('glucose', 180, 'mg/dL'), undefined],
  [vital('glucose', 181, 'mg/dL'), 'High'],
  [vital('glucose', 30, 'mg/dL'), 'Very low, urgent'],
  [vital('glucose', 30, 'mmol/L'), 'Very high, urgent'],
  [vital('pulse', 38), 'Very low, urgent'],
  [vital('pulse', 145), 'Very high, urgent'],
  [vital('temperature', 100.4, '°F'), 'High'],
  [vital('temperature', 103, '°F'), 'Very high, urgent'],
  [vital('temperature', 34.2), 'Very low, urgent'],
  [vital('oxygen_saturation', 95), undefined],
  [vital('oxygen_saturation', 89), 'Very low, urgent'],
  [vital('constructor', 1), undefined],
])('%j is rated %s', (reading, rating) => {
  const warning = warningFor(reading, USUAL);
  expect(warning && warning.label + (warning.urgent ? ', urgent' : '')).toBe(rating);
});

test('a glucose of 48 mg/dL says what to do now', () => {
  expect(adviceOn(vital('glucose', 48, 'mg/dL'), USUAL)[0]?.advice).toMatch(
    /^Take 15 to 20 g of fast sugar now/,
  );
});

test('165/112 is urgent in pregnancy, and 145/92 needs a call that day', () => {
  expect(adviceOn(pressure(165, 112), USUAL)).toEqual([]);
  expect(
    [pressure(165, 112), pressure(145, 92)].flatMap((reading) => adviceOn(reading, PREGNANT)),
  ).toMatchObject([
    { urgent: true, advice: expect.stringContaining('maternity unit now') },
    { urgent: true, advice: expect.stringContaining('maternity unit today') },
  ]);
});

test('a dangerous pulse beside a normal blood pressure gets its advice', () => {
  expect(adviceOn(pressure(120, 80, 160), USUAL)).toMatchObject([
    { urgent: true, reading: { metric: 'pulse' } },
  ]);
});

test('pregnancy’s limits hold from its start until six weeks after the birth', () => {
  const pregnancy = { dueDate: '2027-06-10', endedOn: '2027-06-01' };
  const dates = ['2026-08-01', '2027-01-01', '2027-07-13', '2027-07-14'];
  expect(dates.map((date) => circumstancesOn(date, { pregnancy }).pregnant)).toEqual([
    false,
    true,
    true,
    false,
  ]);
});
