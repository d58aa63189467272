import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { directionOf, movementOf } from './changeRule';

const MOLAR = { unit: 'mmol/L', factor: 1 };
const MASS = { unit: 'mg/dL', factor: 0.02586 };
const variation = { fallPercent: 20, risePercent: 25, unit: MOLAR.unit };

const result = (value, printedScale = MOLAR, fields = {}) => ({
  value,
  comparator: null,
  text: null,
  unit: printedScale.unit,
  analyte: { printedScale, scales: [MOLAR, MASS], variation },
  ...fields,
});
const every = (days, values) =>
  values.map((value, index) => ({
    sampleDate: new Date(Date.UTC(2020, 0, 1 + index * days)).toISOString().slice(0, 10),
    biomarker: result(value),
  }));

describe('the direction of a change', () => {
  it('is none where two units differ only by rounding', () => {
    expect(directionOf(result(200, MASS), result(5.2))).toBe('steady');
    expect(directionOf(result(5.2), result(200, MASS))).toBe('steady');
  });

  it('is not hidden by a whole number', () => {
    expect(directionOf(result(205, MASS), result(5))).toBe('falling');
  });
});

describe('the pace of a change', () => {
  it.each([
    [365, [90, 84], 'stable', 'falling'],
    [6, [55, 113], 'sudden', 'rising'],
    [365, [55, 113], 'shifted', 'rising'],
    [365, [95, 87, 79, 71, 63], 'drifting', 'falling'],
    [365, [95, 84, 86, 75, 66], 'drifting', 'falling'],
    [365, [95, 94, 93, 92], 'stable', 'falling'],
    [365, [95, 94, 60, 59], 'stable', 'falling'],
    [365, [95, 80, 66, 67, 66, 67], 'stable', 'rising'],
    [365, [70, 95, 72, 94, 80], 'stable', 'falling'],
    [7, [95, 87, 79, 71], 'stable', 'falling'],
  ])('every %i days, %j is %s and %s', (days, values, pace, direction) => {
    expect(movementOf(every(days, values))).toMatchObject({ pace, direction });
  });

  it('sees a slow drift through the noise of frequent tests', () => {
    const values = Array.from({ length: 40 }, (_, month) => 82 - month * 0.9 + [2, -2, -1, 2, 0][month % 5]);
    expect(movementOf(every(30, values))).toMatchObject({ pace: 'drifting', direction: 'falling' });
  });

  it('starts a drift where the results turned', () => {
    const points = every(365, [70, 95, 87, 79, 71]);
    expect(movementOf(points).from).toBe(points[1]);
  });

  it('is unknown without a figure for the variation', () => {
    const points = every(30, [1, 9]).map((point) => ({
      ...point,
      biomarker: { ...point.biomarker, analyte: null },
    }));
    expect(movementOf(points)).toMatchObject({ pace: 'unknown', direction: 'rising' });
  });

  it('finds no drift or jump among results that all lie within the variation of each other', () => {
    const values = fc.array(fc.integer({ min: 100, max: 120 }), { minLength: 2, maxLength: 12 });
    const property = fc.property(values, (each) => movementOf(every(100, each)).pace === 'stable');
    fc.assert(property, { seed: 4 });
  });
});
