import { describe, expect, it } from 'vitest';

import {
  flagLabel,
  flagTone,
  isOutOfRange,
  panelsLabel,
  panelsOf,
  rangeLabel,
  resultLabel,
  valueLabel,
} from './labels';

const row = (fields) => ({
  value: 7.1,
  comparator: null,
  text: null,
  unit: 'mmol/L',
  refLow: null,
  refHigh: null,
  refText: null,
  flag: null,
  critical: false,
  ...fields,
});

describe('a row in words', () => {
  it('keeps the comparator and results in words', () => {
    expect(resultLabel(row({ value: 0.5, comparator: '<', unit: 'mg/L' }))).toBe('<0.5 mg/L');
    expect(resultLabel(row({ value: null, text: 'Negative', unit: '' }))).toBe('Negative');
  });

  it('keeps a power of ten apart from the value', () => {
    expect(resultLabel(row({ value: 6.1, unit: '10^9/L' }))).toBe('6.1 ×10⁹/L');
    expect(resultLabel(row({ value: 6.1, unit: 'x 10^3/µL' }))).toBe('6.1 ×10³/µL');
    expect(resultLabel(row({ value: 4.5, unit: '10^12/L' }))).toBe('4.5 ×10¹²/L');
    expect(resultLabel(row({ value: 80, unit: 'mL/min/1.73m2' }))).toBe('80 mL/min/1.73m²');
  });

  it.each([
    [{ refLow: 3.9, refHigh: 5.5 }, '3.9–5.5'],
    [{ refLow: -2, refHigh: 2 }, '-2 to 2'],
    [{ refHigh: 5 }, 'up to 5'],
    [{ refLow: 60 }, '60 or more'],
    [{ refText: 'Negative' }, 'Negative'],
    [{}, null],
  ])('writes the range %o as %s', (range, label) => {
    expect(rangeLabel(row(range))).toBe(label);
  });

  it('never lets a row without a flag pass for normal', () => {
    expect([flagLabel(row({})), flagTone(row({}))]).toEqual(['No range given', 'neutral']);
    expect(flagLabel(row({ comparator: '<', refHigh: 5 }))).toBe('Not rated');
  });

  it('counts a critical value as out of range even where the report prints none', () => {
    expect(flagLabel(row({ critical: true, flag: 'high' }))).toBe('Critically high');
    expect(flagLabel(row({ critical: true }))).toBe('Critical');
    expect(isOutOfRange(row({ critical: true }))).toBe(true);
  });
});

describe('the panels of a report', () => {
  it('come in printed order with unknown tests last, and name the report', () => {
    const rows = [null, 'Lipids', 'Liver', 'Lipids', 'Thyroid'].map((panel) => ({
      analyte: panel && { panel },
    }));

    expect(panelsOf(rows)).toEqual(['Lipids', 'Liver', 'Thyroid', 'Other tests']);
    expect(panelsLabel(panelsOf(rows))).toBe('Lipids, Liver and 1 more');
    expect(panelsLabel(['Other tests'])).toBe('Lab result');
  });
});

describe('what was printed', () => {
  const noRange = { refLow: null, refHigh: null, refText: null };

  it('keeps a strict limit as it stood', () => {
    expect(rangeLabel({ ...noRange, refHigh: 5.7, refHighStrict: true })).toBe('<5.7');
    expect(rangeLabel({ ...noRange, refLow: 59, refLowStrict: true })).toBe('>59');
  });

  it('keeps trailing zeros', () => {
    const printedDecimals = { value: 2, refLow: 1, refHigh: 1 };
    expect(valueLabel({ value: 1, comparator: null, text: null, printedDecimals })).toBe('1.00');
    expect(rangeLabel({ ...noRange, refLow: 4, refHigh: 6, printedDecimals })).toBe('4.0–6.0');
  });

  it('never rounds a value that was corrected to more decimals', () => {
    expect(valueLabel({ value: 7.25, comparator: null, text: null, printedDecimals: { value: 1 } })).toBe(
      '7.25',
    );
  });
});
