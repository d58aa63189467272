import { COMPARATORS, FLAGS } from '@steadwell/domain/labs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { draftOf, numberRow, wordRow } from '../test/draftRows';
import { CATALOGUE } from '@steadwell/catalogue/biomarkers';

const firstText = (...input: Parameters<typeof draftOf>) => draftOf(...input).explanations[0];

const highGlucose = numberRow('Glucose', 7.1, 'mmol/L', [3.9, 5.5]);
const lowFerritin = numberRow('Ferritin', 9, 'µg/L', [15, 150]);
const lowHaemoglobin = numberRow('Hb', 10.4, 'g/dL', [12, 15.5]);
const highTsh = numberRow('TSH', 6.8, 'mIU/L', [0.4, 4]);
const normalSodium = numberRow('Sodium', 140, 'mmol/L', [135, 145]);

describe('where a result stands', () => {
  it.each([
    [highGlucose, '7.1 mmol/L, is above this report’s range of 3.9 to 5.5.'],
    [numberRow('Platelets', 455, '10^9/L', [150, 450]), '455 × 10^9/L, is just above'],
    [numberRow('eGFR', 52, 'mL/min', [60, null]), 'is below this report’s limit of 60.'],
    [
      numberRow('CRP', 0.5, 'mg/L', [null, 5], '<'),
      'less than 0.5 mg/L, is within this report’s range, which ends at 5.',
    ],
    [numberRow('TSH', 5, 'mIU/L', [0.4, 4], '<'), 'not exact enough to compare'],
    [{ ...highGlucose, flag: 'normal' as const }, 'Your result is 7.1 mmol/L. That is as expected'],
    [{ ...highGlucose, value: null, flag: null }, 'could not be read'],
  ])('puts $printedName $value, flagged $flag, into words', (row, expected) => {
    expect(firstText([row])).toContain(expected);
  });

  it('never passes a value without a range off as normal', () => {
    const { explanations, summary } = draftOf([numberRow('TSH', 2.1, 'mIU/L')]);
    expect(explanations[0]).toContain('prints no range');
    expect(`${summary} ${explanations[0]}`).not.toMatch(/within|in range|no action/);
  });

  it('admits that it does not know a test, and repeats no printed name', () => {
    const { explanations, summary } = draftOf([numberRow('Zonulin', 80, 'ng/mL', [null, 48])]);
    expect(explanations[0]).toMatch(/no notes on this test.*above this report’s limit of 48/);
    expect(summary).toContain('Above range: 1 test.');
  });
});

describe('urgency', () => {
  it('opens the row and the summary with a critical value, and offers no excuse for it', () => {
    const { explanations, summary } = draftOf(
      [normalSodium, numberRow('Glucose', 25, 'mmol/L', [3.9, 5.5])],
      { fasting: false },
    );
    expect(summary).toMatch(/^Contact a clinician now about glucose\./);
    expect(explanations[1]).toMatch(/^Contact a clinician now/);
    expect(explanations[1]).not.toMatch(/fasted|after food|within a week/);
  });

  it('gives no other row leave to wait beside a critical value', () => {
    const rows = [numberRow('Haematocrit', 19.5, '%', [42, 52]), numberRow('Hb', 6.5, 'g/dL', [14, 18])];
    expect(firstText(rows)).toContain('when you contact a clinician');
    expect(firstText(rows)).not.toMatch(/within a week|next visit/);
  });

  it('finds a critical value without a printed range', () => {
    expect(firstText([numberRow('Potassium', 6.8, 'mmol/L')])).toMatch(/^Contact a clinician now/);
  });

  it.each([
    [numberRow('ALT', 50, 'U/L', [0, 40]), 'next visit'],
    [numberRow('ALT', 300, 'U/L', [0, 40]), 'within a week'],
    [numberRow('eGFR', 84, 'mL/min', [90, null]), 'next visit'],
    [numberRow('eGFR', 22, 'mL/min', [90, null]), 'doctor today'],
    [numberRow('hs Troponin T', 60, 'ng/L', [null, 14]), 'clinician now'],
    [numberRow('Troponin I', 3, 'ng/mL'), 'doctor today'],
    [numberRow('HDL', 75, 'mg/dL', [40, 60]), 'no action'],
  ])('fits the timing to $printedName $value', (row, timing) => {
    expect(firstText([row])).toContain(timing);
  });
});

describe('results in words', () => {
  it.each([
    [wordRow('HBsAg', 'Non Reactive', 'normal'), 'No sign of a current infection'],
    [wordRow('HBsAg', 'Não reagente', null), 'No sign of a current infection'],
    [wordRow('HIV 1/2', 'Reactive', 'abnormal'), 'a second test must confirm it'],
    [wordRow('Rubella IgG', 'Not immune', 'abnormal'), 'did not show protection'],
    [wordRow('Rubella IgG', 'Equivocal', null), 'no clear answer'],
    [wordRow('Potassium', 'Haemolysed', null), 'should be repeated'],
    [wordRow('Rh', 'Negative', null), 'Both types are healthy'],
  ])('explains $printedName $text', (row, expected) => {
    expect(firstText([row])).toContain(expected);
  });

  it('reads protective antibodies alike whichever side the laboratory calls normal', () => {
    for (const range of [
      [null, 10],
      [10, null],
    ] as const) {
      expect(firstText([numberRow('Anti-HBs', 250, 'mIU/mL', range)])).toContain('you are protected');
      expect(firstText([numberRow('Anti-HBs', 3, 'mIU/mL', range)])).toContain('did not show protection');
    }
  });
});

describe('the rest of the report', () => {
  it('joins low ferritin with low haemoglobin, in both rows and in the summary', () => {
    const { explanations, summary } = draftOf([lowFerritin, lowHaemoglobin, normalSodium]);
    expect(explanations[0]).toContain('Your haemoglobin is low too');
    expect(explanations[1]).toContain('Your ferritin is low too');
    expect(summary).toBe(
      '1 of your 3 results is in range.\n\nBelow range: ferritin and haemoglobin. ' +
        'Low haemoglobin with low ferritin often comes from a lack of iron.\n\n' +
        'Speak to your doctor about this report within a week.',
    );
  });

  it('reads TSH by its free T4', () => {
    expect(firstText([highTsh, numberRow('FT4', 8, 'pmol/L', [12, 22])])).toMatch(
      /typical of a slow thyroid.*within a week/s,
    );
    expect(firstText([highTsh, numberRow('FT4', 15, 'pmol/L', [12, 22])])).toMatch(
      /still making enough.*next visit/s,
    );
    expect(firstText([highTsh])).not.toContain('free T4');
  });

  it('does not ask for a test that the report already has', () => {
    expect(firstText([highGlucose])).toContain('HbA1c test');
    expect(firstText([highGlucose, numberRow('HbA1c', 5.2, '%', [4, 5.6])])).not.toContain('HbA1c test');
  });

  it('lets a count in range settle its percentage', () => {
    const rows = [numberRow('Lymphocytes', 48, '%', [20, 40]), numberRow('Lymphocytes', 2.4, '/nl', [1, 3])];
    expect(firstText(rows)).toMatch(/actual count of these cells is in range.*no action/s);
  });
});

describe('the patient', () => {
  it('is reminded of fasting only as they stated it', () => {
    expect(firstText([highGlucose], { fasting: false })).toContain('you had not fasted');
    expect(firstText([highGlucose], { fasting: true })).toContain('you had fasted');
    expect(firstText([highGlucose])).not.toContain('You said');
  });

  it('reads no reasons that apply to the other sex', () => {
    const highTestosterone = numberRow('Testosterone', 35, 'nmol/L', [9, 29]);
    expect(firstText([highTestosterone], { sex: 'male' })).not.toContain('women');
    expect(firstText([highTestosterone], { sex: 'female' })).toContain('In women');
  });

  it('is not alarmed by what pregnancy explains, and is hurried by what it makes risky', () => {
    expect(firstText([numberRow('hCG', 25000, 'IU/L', [null, 5])], { pregnant: true })).not.toContain(
      'growth',
    );
    expect(firstText([wordRow('Urine protein', '++', 'abnormal')], { pregnant: true })).toContain(
      'doctor today',
    );
  });

  it('is told that age explains a mild drop, but not a deep one', () => {
    const textAt = (value: number) =>
      firstText([numberRow('eGFR', value, 'mL/min', [60, null])], { ageYears: 80 });
    expect(textAt(55)).toContain('common at your age');
    expect(textAt(32)).not.toContain('common at your age');
  });
});

describe('earlier results', () => {
  it.each([
    ['2027-03-02', numberRow('Fasting glucose', 112, 'mg/dL'), 'It is up from 6.2 mmol/L in March.'],
    ['2026-03-02', numberRow('Glucose', 8, 'mmol/l'), 'It is down from 8 mmol/L in March 2026.'],
    ['2027-06-01', highGlucose, 'It is the same as on 1 June.'],
    [
      '2027-03-02',
      numberRow('Glucose', 2, 'mmol/L', [null, null], '<'),
      'Last time, in March, it was less than 2 mmol/L.',
    ],
  ])('compares with %s in the unit of the row', (sampleDate, row, expected) => {
    expect(firstText([highGlucose], {}, [{ sampleDate, rows: [row] }])).toContain(expected);
  });

  it('takes the latest result from before this sample, in whatever order they come', () => {
    const earlier = [
      ['2027-01-10', 5],
      ['2027-09-01', 9],
      ['2027-04-01', 6],
    ] as const;
    const reports = earlier.map(([sampleDate, value]) => ({
      sampleDate,
      rows: [numberRow('Glucose', value, 'mmol/L')],
    }));
    expect(firstText([highGlucose], {}, reports)).toContain('up from 6 mmol/L in April');
  });

  it('does not compare what cannot be converted', () => {
    const earlier = [{ sampleDate: '2027-01-10', rows: [numberRow('Lp(a)', 30, 'mg/dL')] }];
    expect(firstText([numberRow('Lp(a)', 70, 'nmol/L', [null, 75])], {}, earlier)).not.toContain('January');
  });
});

describe('any rows', () => {
  it('get one whole explanation each', () => {
    const amount = fc.option(fc.integer({ min: -50, max: 90_000 }).map((tenths) => tenths / 10));
    const row = fc.constantFrom(...CATALOGUE).chain(({ code, unit }) =>
      fc.record({
        code: fc.constantFrom(code, code, null, 'X1'),
        printedName: fc.string(),
        value: amount,
        comparator: fc.constantFrom(null, null, ...COMPARATORS),
        text: fc.constantFrom(null, '', 'Positive', 'nil', 'see comment'),
        unit: fc.constantFrom(unit, '', 'mg/dL'),
        refLow: amount,
        refHigh: amount,
        refText: fc.constantFrom(null, 'see below'),
        flag: fc.constantFrom(null, ...FLAGS),
      }),
    );
    fc.assert(
      fc.property(fc.array(row), fc.boolean(), (rows, pregnant) => {
        const { explanations, summary } = draftOf(rows, { pregnant }, [{ sampleDate: '2027-01-10', rows }]);
        expect(explanations).toHaveLength(rows.length);
        for (const text of [summary, ...explanations])
          expect(text).not.toMatch(/undefined|null|NaN| {2}|[^.]$|^$/);
      }),
      { seed: 9, numRuns: 300 },
    );
  });
});
