import { expect, test } from 'vitest';

import { readingSchema } from '../records';
import { adviceOn, circumstancesOn, pressureAdvice, warningFor } from '.';

const pressure = (value: number, value2: number, pulse?: number) =>
  readingSchema.parse({ metric: 'blood_pressure', unit: 'mmHg', value, value2, pulse });
const vital = (metric: string, value: number, unit = '') => readingSchema.parse({ metric, value, unit });

const ratingOf = (warning) => warning && warning.label + (warning.urgent ? ', urgent' : '');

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
  expect(ratingOf(warningFor(reading, USUAL))).toBe(rating);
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

test.each([
  [0.1, vital('temperature', 38), 'Very high, urgent'],
  [0.1, vital('temperature', 35.7), 'Very low, urgent'],
  [0.4, vital('temperature', 39), 'Very high, urgent'],
  [4, vital('temperature', 39.5), 'High'],
  [0.5, vital('pulse', 140), undefined],
  [0.5, vital('pulse', 70), 'Very low, urgent'],
  [4, vital('pulse', 120), undefined],
  [8, vital('pulse', 150), 'Very high, urgent'],
  [2, pressure(84, 48), undefined],
  [5, pressure(118, 76), 'High'],
  [5, pressure(145, 95), 'Very high, urgent'],
  [15, pressure(132, 78), 'High'],
  [18, pressure(132, 78), undefined],
])('at the age of %s, %j is rated %s', (ageYears, reading, rating) => {
  expect(ratingOf(warningFor(reading, { ...USUAL, ageYears }))).toBe(rating);
});

test('advice for a child is given to whoever cares for them, with a child’s amounts and signs', () => {
  const adviceAt = (ageYears, reading) => adviceOn(reading, { ...USUAL, ageYears })[0].advice;
  expect(adviceAt(5, vital('glucose', 48, 'mg/dL'))).toMatch(
    /^Give 5 to 10 g.*still low\. If it stays low, or your child is confused/,
  );
  expect(adviceAt(0.1, vital('temperature', 38.2))).toMatch(/^Contact a clinician now.*baby is floppy/);
  expect(pressureAdvice(Array(6).fill(pressure(124, 80)), { ...USUAL, ageYears: 5 })).toMatch(
    /^Your child’s last 6 readings.*110\/70 or more counts as high\. Contact a clinician this week/,
  );
});

test.each([
  ['2027-03-09', '2014-03-10', 12.99],
  ['2027-03-10', '2014-03-10', 13],
  ['2027-03-01', '2024-02-29', 3],
  ['2028-02-29', '2024-02-29', 4],
  ['2027-01-20', '2026-12-14', 0.1],
])('on %s, someone born on %s is %s years old', (date, birthDate, ageYears) => {
  expect(circumstancesOn(date, { birthDate }).ageYears).toBeCloseTo(ageYears, 2);
});
