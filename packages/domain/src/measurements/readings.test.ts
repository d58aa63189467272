import { describe, expect, it } from 'vitest';

import { readingSchema } from '../records';
import { isHighPressure, isPressureCrisis, measurementSeries, metricOfItem, readingText } from '.';

const pressure = (value: number, value2?: number) => ({
  metric: 'blood_pressure',
  value,
  value2,
  unit: 'mmHg',
});
const weight = (value: number, unit = 'kg') => ({ metric: 'weight', value, unit });
const wellbeing = (value: number) => ({ metric: 'wellbeing', value, unit: '' });

describe('a reading', () => {
  it.each([pressure(60, 30), pressure(260, 160), weight(20), weight(400), wellbeing(5)])(
    'is accepted at the limit: $metric $value',
    (reading) => {
      expect(readingSchema.safeParse(reading).success).toBe(true);
    },
  );

  it.each([
    ['Systolic must be higher than diastolic.', pressure(120, 130)],
    ['Systolic must be between 60 and 260 mmHg.', pressure(261, 80)],
    ['Diastolic must be between 30 and 160 mmHg.', pressure(120)],
    ['Weight must be between 20 and 400 kg.', { ...weight(724), metric: ' Weight' }],
    ['Weight is recorded in kg.', weight(160, 'lb')],
    ['Choose a score from 1 to 5.', wellbeing(2.5)],
  ])('is refused with "%s"', (message, reading) => {
    expect(readingSchema.safeParse(reading).error?.issues).toMatchObject([{ message }]);
  });

  it('is high or a crisis when either figure reaches the threshold', () => {
    expect([pressure(139, 89), pressure(140, 80), pressure(130, 90)].map(isHighPressure)).toEqual([
      false,
      true,
      true,
    ]);
    expect([pressure(179, 119), pressure(180, 80), pressure(170, 120)].map(isPressureCrisis)).toEqual([
      false,
      true,
      true,
    ]);
    expect(isPressureCrisis(weight(190))).toBe(false);
  });

  it('is written with its unit', () => {
    expect([pressure(120, 80), weight(72.4), wellbeing(4)].map(readingText)).toEqual([
      '120/80 mmHg',
      '72.4 kg',
      '4 of 5',
    ]);
  });

  it('joins a series whatever its case, but not across units', () => {
    const readings = [
      { metric: 'Glucose', value: 5.4, unit: 'mmol/L' },
      { metric: 'glucose', value: 5.1, unit: 'mmol/l' },
      { metric: 'Glucose', value: 99, unit: 'mg/dL' },
      weight(80),
    ].map((reading, index) => ({
      ...reading,
      id: `${index}`,
      updatedAt: '',
      takenAt: `2027-06-0${9 - index}`,
    }));
    const values = measurementSeries(readings).map((series) => series.readings.map(({ value }) => value));
    expect(values).toEqual([[80], [99], [5.1, 5.4]]);
  });

  it('is asked for by title where an item names no metric', () => {
    const metrics = ['Morning blood pressure', 'Weigh in', 'Peak flow'].map((title) =>
      metricOfItem({ title }),
    );
    expect(metrics).toEqual(['blood_pressure', 'weight', 'Peak flow']);
  });
});
