import { describe, expect, it } from 'vitest';

import { draftOf, everyText, numberRow, wordRow } from '../../test/draftRows';

const firstText = (rows) => draftOf(rows).explanations[0];
const highGlucose = numberRow('Glucose', 7.1, 'mmol/L', [3.9, 5.5]);

describe('where a result stands', () => {
  it.each([
    [highGlucose, '7.1 mmol/L, is above this report’s range of 3.9 to 5.5.'],
    [numberRow('Platelets', 455, '10^9/L', [150, 450]), '455 ×10⁹/L, is just above'],
    [numberRow('eGFR', 52, 'mL/min', [60, null]), 'is below this report’s limit of 60.'],
    [
      numberRow('CRP', 0.5, 'mg/L', [null, 5], '<'),
      'less than 0.5 mg/L, is within this report’s range, which ends at 5.',
    ],
    [numberRow('TSH', 5, 'mIU/L', [0.4, 4], '<'), 'not exact enough to compare'],
    [{ ...highGlucose, flag: 'normal' as const }, 'Your result is 7.1 mmol/L. That is as expected'],
    [
      { ...numberRow('HbA1c', 5.7, '%', [null, 5.7]), refHighStrict: true, flag: 'high' },
      '5.7%, is above this report’s range, which ends just under 5.7.',
    ],
    [
      { ...numberRow('eGFR', 59, 'mL/min/1.73m2', [59, null]), refLowStrict: true, flag: 'low' },
      '59 mL/min/1.73m², is below this report’s range, which starts just over 59.',
    ],
    [
      {
        ...numberRow('Creatinine', 1, 'mg/dL', [0.6, 1.3]),
        printedDecimals: { value: 2, refLow: 2, refHigh: 2 },
      },
      '1.00 mg/dL, is within this report’s range of 0.60 to 1.30.',
    ],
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
    expect(everyText(draftOf([row]))).toContain(expected);
  });

  it('reads protective antibodies alike whichever side the laboratory calls normal', () => {
    for (const range of [
      [null, 10],
      [10, null],
    ] as const) {
      expect(firstText([numberRow('Anti-HBs', 250, 'mIU/mL', range)])).toContain('you are protected');
      expect(everyText(draftOf([numberRow('Anti-HBs', 3, 'mIU/mL', range)]))).toContain(
        'did not show protection',
      );
    }
  });
});

it('counts no result that the summary has told among the others', () => {
  const rows = [highGlucose, numberRow('TSH', 2, 'mIU/L', [0.4, 4]), numberRow('CRP', 1, 'mg/L', [null, 5])];
  expect(draftOf(rows, { medicines: [{ name: 'Levothyroxine' }] }).summary).toMatch(
    /TSH is on target.*One other result is in range\.$/s,
  );
});

it('asks the reviewer about an unknown test that is positive without a flag', () => {
  expect(draftOf([wordRow('Dengue NS1', 'Positive', null)]).needsUrgencyChoice).toBe(true);
});
