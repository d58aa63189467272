import { afterEach, describe, expect, it } from 'vitest';

import { measurementSchema, readingSchema } from '../records';
import { setDisplay } from '../text';
import { datedAhead, homeTarget, measurementSeries, metricOfItem, readingText } from '.';

const pressure = (value: number, value2?: number) => ({
  metric: 'blood_pressure',
  value,
  value2,
  unit: 'mmHg',
});
const weight = (value: number, unit = 'kg') => ({ metric: 'weight', value, unit });
const wellbeing = (value: number) => ({ metric: 'wellbeing', value, unit: '' });
const named = (metric: string, value: number, unit = '') => ({ metric, value, unit });

const NOW = new Date('2027-07-01T12:00:00Z');

/** One a day in June, as stored. */
function stored(...readings: object[]) {
  return readings.map((reading, index) => {
    const takenAt = new Date(Date.UTC(2027, 5, index + 1)).toISOString();
    return measurementSchema.parse({ id: crypto.randomUUID(), updatedAt: takenAt, takenAt, ...reading });
  });
}

function seriesOf(...readings: object[]) {
  return measurementSeries(stored(...readings), NOW).map(({ key, readings }) => [
    key,
    ...readings.map(readingText),
  ]);
}

afterEach(() => setDisplay({}));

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
    ['Pulse must be between 20 and 250 bpm.', named('pulse', 680, 'bpm')],
    ['Pulse must be between 20 and 250 bpm.', named('Heart rate', 680)],
    ['Pulse must be between 20 and 250 bpm.', { ...pressure(120, 80), pulse: 680 }],
    ['Oxygen saturation must be between 50 and 100 %.', named('oxygen_saturation', 970, '%')],
    ['Temperature must be between 25 and 45 °C.', named('temperature', -37, '°C')],
    ['Glucose is measured in mmol/L or mg/dL.', named('Blood sugar', 30)],
  ])('is refused with "%s"', (message, reading) => {
    expect(readingSchema.safeParse(reading).error?.issues).toMatchObject([{ message }]);
  });

  it('has its limits and its target told in the person’s unit', () => {
    setDisplay({ weightUnit: 'lb', glucoseUnit: 'mg/dL' });
    expect(readingSchema.safeParse(weight(5)).error?.issues[0]?.message).toBe(
      'Weight must be between 44.1 and 881.8 lb.',
    );
    expect(homeTarget('glucose', { glucose: { high: 7, unit: 'mmol/L' } })).toMatchObject({
      low: null,
      high: 126,
    });
  });

  it('is written with its unit', () => {
    expect([pressure(120, 80), weight(72.4), wellbeing(4)].map(readingText)).toEqual([
      '120/80 mmHg',
      '72.4 kg',
      '4 of 5',
    ]);
  });

  it('of the person’s own metric joins a series whatever its case, but not across units', () => {
    expect(
      seriesOf(
        named('Peak flow', 410, 'L/min'),
        named('peak flow', 400, 'l/min'),
        named('Peak flow', 7, 'L/s'),
        weight(80),
      ),
    ).toEqual([
      ['weight', '80 kg'],
      ['peak flow|l/min', '410 L/min', '400 l/min'],
      ['peak flow|l/s', '7 L/s'],
    ]);
  });

  it('that was stored under a name of the person’s own joins its metric where the unit is certain', () => {
    expect(
      seriesOf(
        named('Glucose', 5.4, 'mmol/l'),
        named('Blood sugar', 99, 'mg/dl'),
        named('Temp', 98.6),
        named('Heart rate', 61, '/min'),
        { ...pressure(120, 80), pulse: 70 },
        named('SpO2', 97),
      ),
    ).toEqual([
      ['blood_pressure', '120/80 mmHg'],
      ['glucose', '5.4 mmol/L', '5.5 mmol/L'],
      ['pulse', '61 bpm', '70 bpm'],
      ['temperature', '37 °C'],
      ['oxygen_saturation', '97%'],
    ]);
  });

  it('stays as it was stored where its unit is in doubt or its value can’t be', () => {
    expect(seriesOf(named('glucose', 30), named('pulse', 680, 'bpm'))).toEqual([
      ['glucose|', '30'],
      ['pulse|bpm', '680 bpm'],
    ]);
  });

  it('that is dated in the future is never the latest', () => {
    const readings = stored({ ...pressure(118, 76), takenAt: '2028-07-01T08:00:00Z' }, pressure(190, 125));
    expect(measurementSeries(readings, NOW)).toMatchObject([{ latest: { value: 190 } }]);
    expect(datedAhead(readings, NOW)).toMatchObject([{ value: 118 }]);
  });

  it('is asked for by title where an item names no metric', () => {
    const metrics = ['Morning blood pressure', 'Weigh in', 'Peak flow'].map((title) =>
      metricOfItem({ title }),
    );
    expect(metrics).toEqual(['blood_pressure', 'weight', 'Peak flow']);
  });
});
