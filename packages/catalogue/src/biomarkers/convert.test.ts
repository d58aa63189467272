import { flagOf } from '@steadwell/domain/labs';
import fc from 'fast-check';
import { assert, describe, expect, it } from 'vitest';

import { analyteOf } from './analyte';
import { isPlausible, scalesOf, standardValue } from './convert';
import { CATALOGUE } from './entries';
import { matchBiomarker } from './match';

function entryFor(name: string, unit: string) {
  const match = matchBiomarker({ name, unit });
  assert(match);
  return match.entry;
}

const analyteFor = (name: string, unit: string) => analyteOf(entryFor(name, unit), unit);
const anyScale = fc.constantFrom(
  ...CATALOGUE.flatMap((entry) => scalesOf(entry).map((scale) => ({ entry, scale }))),
);
const printedNumber = fc.integer({ min: 1, max: 99_999 }).map((hundredths) => hundredths / 100);

describe('standardValue', () => {
  it.each([
    ['Glucose', 90, 'mg/dL', 5.0, 'mmol/L'],
    ['Glucose', 70, 'mg/dL', 3.9, 'mmol/L'],
    ['Glucose', 99, 'mg/dL', 5.5, 'mmol/L'],
    ['Glycémie', 0.9, 'g/l', 5.0, 'mmol/L'],
    ['Urea', 42, 'mg/dL', 7.0, 'mmol/L'],
    ['BUN', 14, 'mg/dL', 5.0, 'mmol/L'],
    ['Calcium', 94, 'mg/L', 2.35, 'mmol/L'],
    ['Calcium', 4.7, 'mEq/L', 2.35, 'mmol/L'],
    ['Triglycerides', 150, 'mg/dL', 1.69, 'mmol/L'],
    ['Creatinine', 1, 'mg/dL', 88.4, 'µmol/L'],
    ['HbA1c', 6.5, '%', 48, 'mmol/mol'],
    ['ALT', 0.5, 'µkat/l', 30, 'U/L'],
    ['Platelets', 2.5, 'lakhs/cumm', 250, '10^9/L'],
    ['WBC', 6100, '/mm3', 6.1, '10^9/L'],
    ['Neutrophils', 58, '%', 58, '%'],
    ['Neutrophils', 3.6, '10^9/L', 3.6, '10^9/L'],
  ])('converts %s %d %s to %d %s', (name, value, unit, expected, standardUnit) => {
    const standard = standardValue(entryFor(name, unit), value, unit);
    expect(standard?.unit).toBe(standardUnit);
    expect(standard?.value).toBeCloseTo(expected, 1);
  });

  it('gives nothing where there is no true conversion', () => {
    expect(standardValue(entryFor('Lp(a)', 'nmol/L'), 30, 'mg/dL')).toBeNull();
    expect(standardValue(entryFor('Prolactin', 'mIU/L'), 12, 'ng/mL')).toBeNull();
  });

  it('leads back to the printed value, to within its rounding', () => {
    fc.assert(
      fc.property(anyScale, printedNumber, ({ entry, scale }, value) => {
        const standard = standardValue(entry, value, scale.unit)?.value ?? NaN;
        const back = (standard - (scale.offset ?? 0)) / scale.factor;
        expect(Math.abs(back - value)).toBeLessThanOrEqual(entry.wholeNumbers ? 0.05 : value * 0.0005);
      }),
      { seed: 7, numRuns: 2000 },
    );
  });
});

describe('analyteOf', () => {
  it('converts value and range so that the flag never changes', () => {
    const steps = fc.integer({ min: -2, max: 2 });
    fc.assert(
      fc.property(anyScale, printedNumber, steps, steps, ({ entry, scale }, value, lowStep, highStep) => {
        const { factor = NaN, offset = 0 } = analyteOf(entry, scale.unit)?.printedScale ?? {};
        const flagAfter = (convert: (printed: number) => number) =>
          flagOf({
            value: convert(value),
            comparator: null,
            refLow: convert(value + lowStep / 100),
            refHigh: convert(value + highStep / 100),
          });
        expect(flagAfter((printed) => printed * factor + offset)).toBe(flagAfter((printed) => printed));
      }),
      { seed: 8, numRuns: 2000 },
    );
  });

  it('puts near twins on one line and says what sets them apart', () => {
    expect(analyteFor('Fasting glucose', 'mg/dL')).toMatchObject({
      trendKey: 'glucose',
      trendName: 'Glucose',
      variant: 'fasting',
    });
    expect(analyteFor('LDL direct', 'mg/dL')).toMatchObject({ trendKey: 'ldl', variant: 'direct' });
    expect(analyteFor('eGFR (MDRD)', 'mL/min')).toMatchObject({ trendKey: 'egfr', variant: 'MDRD' });
    expect(analyteFor('BUN', 'mg/dL')?.trendKey).toBe('urea');
  });

  it('keeps what cannot be converted on separate lines, with one reason', () => {
    const [mass, molar] = [analyteFor('Lp(a)', 'mg/dL'), analyteFor('Lp(a)', 'nmol/L')];
    expect(mass?.trendKey).not.toBe(molar?.trendKey);
    expect(mass?.keptApart?.reason).toMatch(/cannot be converted/);
    expect(molar?.keptApart).toEqual(mass?.keptApart);
  });

  it('states the variation of HbA1c on the percent scale', () => {
    expect(analyteFor('HbA1c', 'mmol/mol')?.variation).toEqual({
      fallPercent: 5.1,
      risePercent: 5.4,
      unit: '%',
    });
  });
});

describe('isPlausible', () => {
  it('rejects a lost decimal point but not a dangerous value', () => {
    const potassium = entryFor('Potassium', 'mmol/L');
    expect(isPlausible(potassium, 42, 'mmol/L')).toBe(false);
    expect(isPlausible(potassium, 7.2, 'mEq/L')).toBe(true);
    expect(isPlausible(entryFor('Hb', 'g/dL'), 135, 'g/dL')).toBe(false);
  });
});
