import { CATALOGUE } from '@steadwell/catalogue/biomarkers';
import { COMPARATORS, FLAGS } from '@steadwell/domain/labs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { draftOf, everyText, numberRow, wordRow } from '../test/draftRows';
import { timingsIn, wholeText } from '.';

const textOf = (...input: Parameters<typeof draftOf>) => everyText(draftOf(...input));
const urgencyOf = (...input: Parameters<typeof draftOf>) => draftOf(...input).interpretation.urgency;
const storyOf = (...input: Parameters<typeof draftOf>) => wholeText(draftOf(...input));

const highGlucose = numberRow('Glucose', 7.1, 'mmol/L', [3.9, 5.5]);
const lowFerritin = numberRow('Ferritin', 9, 'µg/L', [15, 150]);
const lowHaemoglobin = numberRow('Hb', 10.4, 'g/dL', [12, 15.5]);
const highTsh = numberRow('TSH', 6.8, 'mIU/L', [0.4, 4]);
const normalSodium = numberRow('Sodium', 140, 'mmol/L', [135, 145]);

describe('targets', () => {
  it.each([
    [6.8, ['diabetes'], [1]],
    [8.4, ['diabetes'], []],
    [6.8, [], []],
  ])('an HbA1c of %d%% with %j puts rows %j on target', (value, conditions, places) => {
    const { findings } = draftOf([highTsh, numberRow('HbA1c', value, '%', [4, 5.6])], {
      conditions,
    }).interpretation;
    expect(findings.flatMap(({ rowsOnTarget = [] }) => rowsOnTarget)).toEqual(places);
  });
});

describe('urgency', () => {
  it('gives a critical value its own first step and warning signs, and offers no excuse for it', () => {
    const { explanations, summary, interpretation } = draftOf(
      [normalSodium, numberRow('Glucose', 25, 'mmol/L', [3.9, 5.5])],
      { fasting: false },
    );
    expect(interpretation.advice).toMatch(/^Speak to a doctor today/);
    expect(explanations[1]).toMatch(/test for ketones.*Get emergency care if you are being sick/);
    expect(`${summary} ${explanations[1]}`).not.toMatch(/fasted|after food|within a week/);
  });

  it('gives no other row leave to wait beside a critical value', () => {
    const draft = draftOf([
      highTsh,
      numberRow('Haematocrit', 19.5, '%', [42, 52]),
      numberRow('Hb', 6.5, 'g/dL', [14, 18]),
    ]);
    expect(draft.interpretation.urgency).toBe('emergency');
    expect([wholeText(draft), ...draft.explanations].join()).not.toMatch(/within a week|visit|Retest/);
  });

  it.each([
    [numberRow('Potassium', 6.8, 'mmol/L'), 'emergency'],
    [numberRow('Potassium', 6.1, 'mmol/L'), 'today'],
    [numberRow('ALT', 42, 'U/L', [0, 40]), 'none'],
    [numberRow('ALT', 50, 'U/L', [0, 40]), 'routine'],
    [numberRow('ALT', 300, 'U/L', [0, 40]), 'days'],
    [numberRow('eGFR', 84, 'mL/min', [90, null]), 'none'],
    [numberRow('eGFR', 22, 'mL/min', [90, null]), 'today'],
    [numberRow('hs Troponin T', 60, 'ng/L', [null, 14]), 'emergency'],
    [numberRow('Troponin I', 3, 'ng/mL'), 'emergency'],
    [numberRow('INR', 1.3, '', [2.5, 3.5]), 'today'],
    [numberRow('HDL', 75, 'mg/dL', [40, 60]), 'none'],
  ])('fits the timing to $printedName $value', (row, urgency) => {
    expect(urgencyOf([row])).toBe(urgency);
  });

  it('follows the reviewer’s choice', () => {
    const { interpretation, suggestedUrgency } = draftOf([highTsh], {}, [], { chosenUrgency: 'today' });
    expect(suggestedUrgency).toBe('routine');
    expect(interpretation).toMatchObject({ urgency: 'today', advice: expect.stringContaining('today') });
    expect(interpretation.nextSteps.filter(({ plan }) => plan)).toEqual([]);
  });

  it('is left to the reviewer where a flagged test is unknown', () => {
    const needsChoice = (value, review?) =>
      draftOf([numberRow('Zonulin', value, 'ng/mL', [null, 48])], {}, [], review).needsUrgencyChoice;
    expect([needsChoice(80), needsChoice(20), needsChoice(80, { chosenUrgency: 'days' })]).toEqual([
      true,
      false,
      false,
    ]);
  });
});

describe('the rest of the report', () => {
  it('joins low ferritin with low haemoglobin, under one finding', () => {
    const { explanations, summary, interpretation } = draftOf([lowFerritin, lowHaemoglobin, normalSodium]);
    expect(explanations[0]).toContain('Anaemia with low iron');
    expect(explanations[1]).toContain('Anaemia with low iron');
    expect(summary).toMatch(
      /^Your haemoglobin and your iron.*iron deficiency anaemia.*One other result is in range\.$/s,
    );
    expect(interpretation.findings).toMatchObject([{ id: 'iron-deficiency-anaemia', rows: [1, 0] }]);
    expect(interpretation.nextSteps.map(({ plan }) => plan)).toMatchObject([
      { type: 'doctor_visit' },
      { type: 'examination', inDays: 28, trendKeys: ['haemoglobin'] },
    ]);
  });

  it('hands the rows of a finding that the reviewer struck out to the next rule', () => {
    const review = { dismissedFindings: ['iron-deficiency-anaemia'] };
    const { findings } = draftOf([lowFerritin, lowHaemoglobin], {}, [], review).interpretation;
    expect(findings.map(({ id }) => id)).toEqual(['anaemia', 'iron-deficiency']);
  });

  it('reads TSH by its free T4', () => {
    expect(storyOf([highTsh, numberRow('FT4', 8, 'pmol/L', [12, 22])])).toMatch(
      /within a week.*seen in an underactive thyroid/s,
    );
    expect(storyOf([highTsh, numberRow('FT4', 15, 'pmol/L', [12, 22])])).toMatch(
      /routine visit.*still making enough/s,
    );
    expect(storyOf([highTsh])).not.toContain('free T4');
  });

  it('does not ask for a test that the report already has', () => {
    expect(storyOf([highGlucose])).toContain('HbA1c test');
    expect(storyOf([highGlucose, numberRow('HbA1c', 5.2, '%', [4, 5.6])])).not.toContain('HbA1c test');
  });

  it('lets a count in range settle its percentage', () => {
    const rows = [numberRow('Lymphocytes', 48, '%', [20, 40]), numberRow('Lymphocytes', 2.4, '/nl', [1, 3])];
    expect(storyOf(rows)).toContain('actual count of these cells is in range');
    expect(urgencyOf(rows)).toBe('none');
  });

  it.each([
    [
      'adjustedCalcium',
      '12.6 mg/dL',
      [
        ['Calcium', 11.6, 'mg/dL'],
        ['Albumin', 2.8, 'g/dL'],
      ],
    ],
    [
      'anionGap',
      '24 mmol/L',
      [
        ['Sodium', 136, 'mmol/L'],
        ['Chloride', 100, 'mmol/L'],
        ['Bicarbonate', 12, 'mmol/L'],
      ],
    ],
    ['egfr', '69 mL/min/1.73m²', [['Creatinine', 1.2, 'mg/dL']]],
    [
      'nonHdl',
      '170 mg/dL',
      [
        ['Cholesterol', 220, 'mg/dL'],
        ['HDL', 50, 'mg/dL'],
      ],
    ],
    [
      'fib4',
      '2',
      [
        ['AST', 60, 'U/L', [0, 40]],
        ['ALT', 81, 'U/L', [0, 40]],
        ['Platelets', 200, '10^9/L'],
      ],
    ],
    [
      'liverRatio',
      '10',
      [
        ['ALT', 400, 'U/L', [0, 40]],
        ['ALP', 130, 'U/L', [30, 130]],
      ],
    ],
    [
      'neutrophils',
      '0.4 ×10⁹/L',
      [
        ['WBC', 2, '10^9/L', [4, 11]],
        ['Neutrophils', 20, '%'],
      ],
    ],
  ])('calculates %s as %s', (id, result, rows) => {
    const { interpretation } = draftOf(
      rows.map((row) => numberRow(...row)),
      { sex: 'male', ageYears: 60 },
    );
    expect(interpretation.calculated).toContainEqual(expect.objectContaining({ id, result }));
  });
});

describe('the patient', () => {
  it('is reminded of fasting only as they stated it', () => {
    expect(textOf([highGlucose], { fasting: false })).toContain('you had not fasted');
    expect(storyOf([highGlucose], { fasting: true })).toContain('you had fasted');
    expect(storyOf([highGlucose])).not.toContain('You said');
  });

  it('is taken to have fasted only for the first of two samples', () => {
    const rows = [
      numberRow('Fasting glucose', 5, 'mmol/L', [3.9, 5.5]),
      numberRow('Glucose 14:30', 7.4, 'mmol/L', [3.9, 7.8]),
    ];
    expect(urgencyOf(rows, { fasting: true })).toBe('none');
  });

  it('reads no reasons that apply to the other sex', () => {
    const highProgesterone = numberRow('Progesterone', 35, 'nmol/L', [1, 9]);
    expect(textOf([highProgesterone], { sex: 'male' })).not.toContain('women');
    expect(textOf([highProgesterone], { sex: 'female' })).toContain('In women');
  });

  it('is not alarmed by what pregnancy explains, and is hurried by what it makes risky', () => {
    expect(textOf([numberRow('hCG', 25000, 'IU/L', [null, 5])], { pregnant: true })).not.toContain('growth');
    expect(storyOf([wordRow('Urine protein', '++', 'abnormal')], { pregnant: true })).toContain(
      'maternity unit today',
    );
  });

  it('is told that age explains a mild drop, but not a deep one', () => {
    const textAt = (value: number) =>
      storyOf([numberRow('eGFR', value, 'mL/min', [60, null])], { ageYears: 80 });
    expect(textAt(55)).toContain('common at your age');
    expect(textAt(32)).not.toContain('common at your age');
  });
});

describe('any rows', () => {
  it('get one whole explanation each, which gives no timing', () => {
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
        for (const text of [summary, ...explanations]) {
          expect(text).not.toMatch(/undefined|null|NaN| {2}|[{}]|[^.]$|^$/);
          expect(timingsIn(text), text).toEqual([]);
        }
      }),
      { seed: 9, numRuns: 300 },
    );
  });
});
