import { CATALOGUE } from '@steadwell/catalogue/biomarkers';
import { byUrgency, isSameDay } from '@steadwell/domain/labs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { BANDS } from '.';
import { draftOf, numberRow } from '../../test/draftRows';
import { limitsOf } from '../rules/band';
import { WORDS } from '../words';
import { dangerOf } from './dangers';

const SIDES = Object.entries(BANDS).flatMap(([key, bands]) =>
  bands.flatMap((band) =>
    ['low', 'high'].map((side) => ({
      key,
      side,
      isGeneral: !band.for,
      limits: limitsOf(band[side]),
      entry: CATALOGUE.find(({ id }) => id === key),
    })),
  ),
);
const CRITICAL = SIDES.flatMap(({ limits, ...rest }) =>
  limits.filter(({ urgency }) => isSameDay(urgency)).map((limit) => ({ ...rest, ...limit })),
);
const faulty = (limits, isFaulty) => limits.filter(isFaulty).map(({ key, side }) => `${key} ${side}`);

describe('the bands', () => {
  it('grow more pressing the further out a value is', () => {
    const isDisordered = ({ side, limits }) =>
      limits.some(({ value }, index) => index > 0 && (side === 'low') !== value > limits[index - 1].value);
    expect(faulty(SIDES, isDisordered)).toEqual([]);
  });

  it('have their critical limits inside what is plausible', () => {
    const isOutside = ({ entry, value }) =>
      entry && (value <= entry.plausible[0] || value >= entry.plausible[1]);
    expect(faulty(CRITICAL, isOutside)).toEqual([]);
  });

  it('never put a critical limit on a side that the words call harmless', () => {
    expect(faulty(CRITICAL, ({ key, side }) => WORDS[key]?.[side]?.urgency === 'none')).toEqual([]);
  });

  it('give each critical value a first step and warning signs', () => {
    const anyRise = Object.keys(BANDS).flatMap((key) =>
      BANDS[key][0].anyRise ? [{ key, side: 'high' }] : [],
    );
    const lacksAdvice = ({ key, side }) => !dangerOf({ key, outcome: side, critical: true });
    expect(faulty([...CRITICAL, ...anyRise], lacksAdvice)).toEqual([]);
  });
});

describe('a critical value', () => {
  it.each([
    ['Potassium', null, 6, 'mmol/L', true],
    ['Potassium', null, 5.9, 'mmol/L', false],
    ['Haemoglobin', null, 8, 'g/dL', true],
    ['Platelets', null, 0.5, 'lakhs/cumm', true],
    ['Calcium', null, 12, 'mg/dL', true],
    ['Glucose', null, 400, 'mg/dL', true],
    ['Glucose', '>', 500, 'mg/dL', true],
    ['Glucose', '<', 2, 'mmol/L', true],
    ['Glucose', '<', 30, 'mmol/L', false],
    ['Glucose', '>', 2, 'mmol/L', false],
    ['Glucose', null, 90, '', false],
  ])('%s %s %d %s, with no range: %s', (name, comparator, value, unit, critical) => {
    expect(draftOf([numberRow(name, value, unit, [null, null], comparator)]).critical).toEqual([critical]);
  });

  it('is any troponin above the laboratory’s own limit', () => {
    const criticalAt = (limit) => draftOf([numberRow('hs Troponin T', 20, 'ng/L', [null, limit])]).critical;
    expect([criticalAt(14), criticalAt(22)]).toEqual([[true], [false]]);
  });

  it('depends on age', () => {
    const criticalAt = (ageYears) => draftOf([numberRow('Sodium', 129, 'mmol/L')], { ageYears }).critical;
    expect([criticalAt(6), criticalAt(60)]).toEqual([[true], [false]]);
  });

  it('is softened by no target, stable history or generous printed range', () => {
    // A high creatinine counts only where it is new or rising, and cortisol is meant to be low at night.
    const limits = CRITICAL.filter(
      ({ key, entry, isGeneral }) => entry && isGeneral && !['creatinine', 'cortisol'].includes(key),
    );
    const property = fc.property(
      fc.constantFrom(...limits),
      fc.boolean(),
      ({ entry, value, urgency }, isInRange) => {
        const row = {
          ...numberRow(entry.name, value, entry.unit, isInRange ? [value / 2, value * 2] : undefined),
          code: entry.code,
        };
        const targets = [{ trendKey: entry.id, low: value / 2, high: value * 2, unit: entry.unit }];
        const earlier = ['2026-06-15', '2027-01-15'].map((sampleDate) => ({ sampleDate, rows: [row] }));
        const { critical, interpretation, summary } = draftOf([row], { targets }, earlier);
        expect(critical).toEqual([true]);
        expect(byUrgency(interpretation.urgency, urgency)).toBeLessThanOrEqual(0);
        expect(summary).not.toMatch(/stable|on target/);
      },
    );
    fc.assert(property, { seed: 2, numRuns: 400 });
  });

  it.each([
    ['new', [], true],
    ['rising', [170], true],
    ['as it was', [235], false],
    ['falling', [400], false],
  ])('is a high creatinine that is %s, after %j: %s', (_state, values, critical) => {
    const creatinine = (value) => numberRow('Creatinine', value, 'µmol/L', [59, 104]);
    const earlier = values.map((value) => ({ sampleDate: '2027-05-01', rows: [creatinine(value)] }));
    expect(draftOf([creatinine(240)], {}, earlier).critical).toEqual([critical]);
  });
});
