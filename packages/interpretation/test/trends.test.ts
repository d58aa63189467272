import { COMPARATORS, flagOf, type LabResult } from '@steadwell/domain/labs';
import {
  buildTrends,
  changeAt,
  methodChanges,
  scaleOfTrend,
  showPoint,
  siblingsOf,
  type Trend,
  trendSections,
  unitsOfTrend,
  valueIn,
} from '@steadwell/domain/trends';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { allowedUnits, CATALOGUE } from '@steadwell/catalogue/biomarkers';
import type { DraftRow } from '../src';
import { numberRow, wordRow } from './draftRows';
import { monthlyResults, readyResult } from './labResults';

const trendsOf = (results: LabResult[]) => [...buildTrends(results).values()];
const glucose = (value: number) => numberRow('Glucose', value, 'mmol/L', [3.9, 5.5]);
const usGlucose = (value: number) => numberRow('Glucose', value, 'mg/dL', [70, 99]);

function trendOf(...rows: DraftRow[]) {
  const trends = trendsOf(monthlyResults(...rows));
  expect(trends).toHaveLength(1);
  return trends[0]!;
}

function shown(trend: Trend, unit?: string) {
  return trend.points.map((point) => showPoint(point, scaleOfTrend(trend, unit)));
}

describe('one line across laboratories', () => {
  it('shows a less-than result as it was printed, not as zero', () => {
    const [point] = shown(trendOf(numberRow('CRP', 0.5, 'mg/L', [null, 5], '<')));
    expect(point).toMatchObject({
      label: '<0.5',
      shown: { comparator: '<' },
      biomarker: { flag: 'normal' },
    });
  });

  it('keeps a one-sided range open', () => {
    const [point] = shown(trendOf(numberRow('eGFR', 52, 'mL/min/1.73m2', [60, null])));
    expect(point).toMatchObject({
      range: '60 or more',
      shown: { refLow: 60, refHigh: null },
      biomarker: { flag: 'low' },
    });
  });

  it('converts value and range together, and keeps the printed value', () => {
    const [point] = shown(trendOf(usGlucose(90)), 'mmol/L');
    expect(point).toMatchObject({ label: '5.0', unit: 'mmol/L', range: '3.9–5.5', printed: '90 mg/dL' });
  });

  it('shows the latest report’s unit, also when the chosen one is not on offer', () => {
    const trend = trendOf(glucose(5), usGlucose(101));
    expect(shown(trend).map(({ label, unit }) => `${label} ${unit}`)).toEqual(['90 mg/dL', '101 mg/dL']);
    expect(scaleOfTrend(trend, 'furlongs').unit).toBe('mg/dL');
  });

  it.each([
    [['Cholesterol', 178, 'mg/dL'], ['Cholesterol', 4.5, 'mmol/L'], '4.6'],
    [['Cholesterol', 179, 'mg/dL'], ['Cholesterol', 4.52, 'mmol/L'], '4.63'],
    [['Cholesterol', 201, 'mg/dL', [null, 200]], ['Cholesterol', 4.5, 'mmol/L'], '5.20'],
    [['Creatinine', 75, 'µmol/L'], ['Creatinine', 1.1, 'mg/dL'], '0.85'],
    [['Haemoglobin', 135, 'g/L'], ['Haemoglobin', 14, 'g/dL'], '13.5'],
  ])('shows %j beside %j as %s', (converted, printed, label) => {
    expect(shown(trendOf(numberRow(...converted), numberRow(...printed)))[0].label).toBe(label);
  });

  it('offers only units that give other numbers', () => {
    const trend = trendOf(numberRow('ALT', 30, 'IU/L', [0, 35]));
    expect(unitsOfTrend(trend, scaleOfTrend(trend))).toEqual(['IU/L', 'µkat/L']);
  });

  it('converts HbA1c with its offset, and leaves a range from zero at zero', () => {
    const [point] = shown(trendOf(numberRow('HbA1c', 6.5, '%', [0, 5.6])), 'mmol/mol');
    expect(point).toMatchObject({ label: '48', range: '0–38' });
  });

  it('keeps a percentage and a count of cells apart, and says why', () => {
    const rows = [
      numberRow('Neutrophils', 58, '%', [40, 70]),
      numberRow('Neutrophils', 3.6, '10^9/L', [1.8, 7.5]),
    ];
    const trends = trendsOf([readyResult('2026-01-15', rows)]);
    expect(trends.flatMap((trend) => shown(trend))).toMatchObject([
      { label: '58', range: '40–70', biomarker: { flag: 'normal' } },
      { label: '3.6', range: '1.8–7.5', biomarker: { flag: 'normal' } },
    ]);
    expect(siblingsOf(trends[0]!, trends)).toEqual([
      { trend: trends[1], reason: expect.stringContaining('percentage') },
    ]);
  });

  it('joins urea and urea nitrogen in mmol/L only', () => {
    const trend = trendOf(numberRow('Urea', 42, 'mg/dL'), numberRow('BUN', 14, 'mg/dL'));
    expect(shown(trend, 'mg/dL').map(({ label, unit }) => `${label} ${unit}`)).toEqual([
      '7.0 mmol/L',
      '5.0 mmol/L',
    ]);
    expect(changeAt(trend)?.headline).toBe('Down 2.0 mmol/L');
  });

  it('does not call a line of urea nitrogen urea', () => {
    expect(trendOf(numberRow('BUN', 14, 'mg/dL')).name).toMatch(/nitrogen/i);
  });

  it('makes one point of a result that a report prints in two units', () => {
    const rows = [numberRow('Calcium', 94, 'mg/L'), numberRow('Calcium', 2.35, 'mmol/L')];
    expect(trendsOf([readyResult('2026-01-15', rows)]).flatMap((trend) => shown(trend))).toMatchObject([
      { label: '2.35', unit: 'mmol/L' },
    ]);
  });

  it('trends an unknown test by its printed name and unit', () => {
    const trends = trendsOf(
      monthlyResults(
        numberRow('Zonulin', 30, 'ng/mL'),
        numberRow('ZONULIN', 41, 'ng/ml'),
        numberRow('Zonulin', 2, 'U/L'),
      ),
    );
    expect(trends.map(({ points }) => points.length)).toEqual([2, 1]);
    expect(siblingsOf(trends[0]!, trends)).toHaveLength(1);
  });

  it('marks a change of eGFR equation', () => {
    const egfr = (name: string) => numberRow(name, 70, 'mL/min/1.73m2');
    const { points } = trendOf(egfr('eGFR (MDRD)'), egfr('eGFR (MDRD)'), egfr('eGFR (CKD-EPI)'));
    expect(methodChanges(points)).toEqual([points[2]]);
  });

  it('never changes a flag or a direction with the unit', () => {
    const steps = fc.integer({ min: 1, max: 3000 });
    const row = fc.record({
      pick: fc.nat(),
      decimals: fc.integer({ min: 0, max: 3 }),
      limit: steps,
      width: steps,
      offset: fc.integer({ min: -2, max: 2 }),
      sides: fc.constantFrom('low', 'high', 'both', 'fromZero'),
      comparator: fc.option(fc.constantFrom(...COMPARATORS), { freq: 2 }),
    });
    const entries = fc.constantFrom(...CATALOGUE.filter((entry) => allowedUnits(entry).length > 1));
    const property = fc.property(entries, fc.tuple(row, row), (entry, pair) => {
      const units = allowedUnits(entry);
      const rows = pair.map(({ pick, decimals, limit, width, offset, sides, comparator }) => {
        const printed = (count: number) => count / 10 ** decimals;
        const [near, far] = [printed(limit), printed(limit + width)];
        const ranges = {
          low: [near, null],
          high: [null, near],
          both: [near, far],
          fromZero: [0, near],
        } as const;
        const value = printed(Math.max(0, limit + offset));
        return {
          ...numberRow(entry.name, value, units[pick % units.length]!, ranges[sides], comparator),
          code: entry.code,
        };
      });
      const trend = trendOf(...rows);
      const { biomarker } = trend.latest;
      for (const scale of biomarker.analyte!.scales) {
        expect(flagOf(valueIn(biomarker, scale))).toBe(biomarker.flag);
        expect(changeAt(trend, undefined, scale.unit)?.direction).toBe(changeAt(trend)?.direction);
      }
    });
    fc.assert(property, { seed: 6, numRuns: 1500 });
  });
});

describe('what a change means', () => {
  const sentence = (...rows: DraftRow[]) => changeAt(trendOf(...rows))?.sentence;

  it('goes by sample date, whatever the order of upload', () => {
    const june = readyResult('2026-06-15', [glucose(6.2)]);
    const [trend] = trendsOf([
      june,
      readyResult('2026-01-15', [glucose(5)]),
      readyResult('2026-03-15', [glucose(5.6)]),
    ]);
    expect(shown(trend!).map(({ label }) => label)).toEqual(['5.0', '5.6', '6.2']);
    expect(changeAt(trend!)).toMatchObject({ direction: 'rising', amount: '0.6 mmol/L' });
    expect(changeAt(trend!, june.id)).toEqual(changeAt(trend!));
  });

  it('says how much, where against the range, and whether that is more than usual variation', () => {
    expect(sentence(glucose(5), glucose(7.1))).toBe(
      'Up 2.1 mmol/L since 15 Jan 2026 and now above the range, a change larger than usual short-term variation.',
    );
    expect(sentence(glucose(5.6), glucose(5.4))).toBe(
      'Down 0.2 mmol/L since 15 Jan 2026 and now in range, a change within usual short-term variation.',
    );
  });

  it('says nothing of variation where there is no figure for it', () => {
    expect(sentence(numberRow('Zonulin', 30, 'ng/mL'), numberRow('Zonulin', 41, 'ng/mL'))).toBe(
      'Up 11 ng/mL since 15 Jan 2026.',
    );
  });

  it('judges HbA1c’s variation on the percent scale', () => {
    const hba1c = (value: number) => numberRow('HbA1c', value, 'mmol/mol');
    const { risePercent } = trendOf(hba1c(40)).latest.biomarker.analyte!.variation!;
    expect(sentence(hba1c(40), hba1c(Math.ceil(40 + 0.4 * risePercent)))).toContain('within usual');
  });

  it('says so when it is the range that moved', () => {
    expect(sentence(numberRow('Glucose', 5.9, 'mmol/L', [3.9, 6]), glucose(5.8))).toContain(
      'Down 0.1 mmol/L since 15 Jan 2026 and now above the range (this report uses a different range)',
    );
  });

  it('takes the same result in two units for no change', () => {
    expect(sentence(usGlucose(90), glucose(5))).toBe('Unchanged since 15 Jan 2026 and still in range.');
  });

  it('gives a less-than result a direction only where it has one, and never an amount', () => {
    const crp = (value: number, comparator: '<' | null = null) =>
      numberRow('CRP', value, 'mg/L', [null, 5], comparator);
    expect(sentence(crp(2), crp(0.5, '<'))).toBe('Down from 2 mg/L on 15 Jan 2026 and still in range.');
    expect(sentence(crp(0.3), crp(0.5, '<'))).toBe('Was 0.3 mg/L on 15 Jan 2026 and still in range.');
  });

  it('quotes a result in words', () => {
    expect(sentence(wordRow('HBsAg', 'Reactive', 'abnormal'), wordRow('HBsAg', 'Negative', 'normal'))).toBe(
      'Was “Reactive” on 15 Jan 2026 and now as expected.',
    );
  });

  it('has nothing to say of a first result, or of one that is not approved', () => {
    const waiting = readyResult('2026-05-15', [glucose(9)], { status: 'in_review' });
    expect(changeAt(trendsOf([...monthlyResults(glucose(5)), waiting])[0]!)).toBeNull();
  });
});

it('lists what is out of range first, then what is pinned, then the rest by panel', () => {
  const rows = [numberRow('ALT', 20, 'U/L', [0, 35]), numberRow('TSH', 2, 'mIU/L', [0.4, 4]), glucose(7.1)];
  const sections = trendSections(trendsOf([readyResult('2026-01-15', rows)]), ['tsh']);
  expect(sections.map(({ title, trends }) => `${title}: ${trends.map(({ key }) => key).join()}`)).toEqual([
    'Out of range: glucose',
    'Pinned: tsh',
    expect.stringMatching(/^Liver.*: alt$/),
  ]);
});
