import { describe, expect, it } from 'vitest';

import { read, rowsOf, typed } from '../../test/typed';
import { flagOfWords, readReport } from '../index';

describe('what was printed', () => {
  it('keeps its strict limits and its decimals', () => {
    expect(
      rowsOf('HbA1c  5.7  %  <5.7\neGFR  59  mL/min  >59\nINR  1.00  0.80-1.2\nCRP  5.0  mg/L  <=5'),
    ).toMatchObject([
      { flag: 'high', refHighStrict: true, printedDecimals: { value: 1, refHigh: 1 } },
      { flag: 'low', refLowStrict: true },
      { printedDecimals: { value: 2, refLow: 2, refHigh: 1 } },
      { flag: 'normal' },
    ]);
  });

  it('keeps a name in any script, and is matched by its bracket', () => {
    const rows = rowsOf(
      '血红蛋白(HGB) 121↓ 130-175g/L\nГемоглобин (Hb)  121  г/л  130-175\n游离T4  15  pmol/L  12-22',
    );
    expect(rows).toMatchObject([
      { printedName: '血红蛋白(HGB)', code: '718-7', flag: 'low', needsCheck: false },
      { printedName: 'Гемоглобин (Hb)', unit: 'г/л', standard: { value: 121, unit: 'g/L' } },
      { printedName: '游离T4', code: null },
    ]);
  });

  it('is not taken for blood where another script says urine', () => {
    const [blood, urine] = rowsOf('葡萄糖(GLU)  5.1  mmol/L  3.9-6.1\n尿葡萄糖(GLU)  2.8  mmol/L  0-0.8');
    expect(urine.code).not.toBe(blood.code);
  });

  it('may part a name that ends in a number from its value by a dash', () => {
    expect(read('CA 125 - 18 U/mL\nVitamin B 12 - 350 pg/mL\nBase excess - 2.0 mmol/L')).toEqual([
      'CA 125 = 18 U/mL',
      'Vitamin B 12 = 350 pg/mL',
      'Base excess = 2 mmol/L ?',
    ]);
  });
});

describe('a result in words', () => {
  it.each([
    ['Blood Group   B Positive', 'B Positive'],
    ['Blood Group: O+', 'O+'],
    ['ABO Group : "AB"', 'AB'],
    ['Blutgruppe    0 Rh pos', '0 Rh pos'],
    ['ABO/Rh        A Rh(D) negative', 'A Rh(D) negative'],
    ['HCV RNA       Target Not Detected', 'Target Not Detected'],
    ['Urinalysis\nColor: Red', 'Red'],
    ['URINE\nColour     Dark Brown', 'Dark Brown'],
  ])('is read from "%s"', (line, text) => {
    expect(rowsOf(line)).toMatchObject([{ value: null, text, code: expect.any(String) }]);
  });

  it('is flagged against its reference', () => {
    const pairs = [
      ['Positive', 'Negative'],
      ['Not detected', 'negativ'],
      ['Yellow', 'yellow'],
      ['Red', 'Yellow'],
      ['Negative', null],
    ];
    expect(pairs.map(([text, reference]) => flagOfWords(text, reference))).toEqual([
      'abnormal',
      'normal',
      'normal',
      null,
      null,
    ]);
  });
});

describe('no result is made of', () => {
  it("a laboratory's numbers and address, or the ranges of vital signs", () => {
    expect(
      read(`
      Test             Result      Unit      Reference
      Sodium           140         mmol/L    135-145
      Blood pressure   128         mmHg      <130
      Potassium        4.1         mmol/L    3.5-5.1
      Main Street 12                         Tel. 089 - 1234
      Laboratory       4471
      Plot No          12          Sector    4-5
      Mumbai           400001`),
    ).toEqual(['Sodium = 140 mmol/L [135..145]', 'Potassium = 4.1 mmol/L [3.5..5.1]']);
  });

  it('the code of the laboratory after each row, on a page without its header', () => {
    const rows = ['Sodium', 'Chloride', 'Glucose', 'Urea'].map(
      (name) => `${name.padEnd(10)}101        98-107 mg/dL    01`,
    );
    expect(read([...rows, 'Nitrite   NEGATIVE   NEGATIVE        01'].join('\n')).at(-1)).toBe(
      'Nitrite = NEGATIVE',
    );
  });

  it('an analysis of water, though a comment may mention it', () => {
    const table = 'Parameter    Result   Unit    Limit\nLead         5        ug/L    <10';
    expect(read(`DRINKING WATER\n${table}\nHardness     220      mg/L    <300`)).toEqual([]);
    expect(read(`${table}\n\nComment: have the tap water and well water tested.`)).toEqual([
      'Lead = 5 ug/L [..10]',
    ]);
  });
});

describe('a file with several samples', () => {
  it('dates each row and each page', () => {
    const { sampleDate, pages, rows } = readReport(
      typed(`
      Collected: 20 Oct 2025
      Sodium    140   mmol/L   135-145
      Collected: 15 Dec 2025
      Sodium    140   mmol/L   135-145
      ===
      Chloride  101   mmol/L   98-107
      ===
      Sodium    137   mmol/L   135-145
      Collected: 2 Jan 2024`),
    );
    expect(sampleDate).toBe('2025-12-15');
    expect(pages.map((page) => page.sampleDate)).toEqual(['2025-12-15', null, '2024-01-02']);
    expect(rows.map((row) => row.sampleDate)).toEqual([
      '2025-10-20',
      '2025-12-15',
      '2025-12-15',
      '2024-01-02',
    ]);
    expect(rows.filter(({ needsCheck }) => needsCheck)).toEqual([]);
  });

  it('offers both dates where day and month could be either way round, and none where no date is printed', () => {
    const { pages, rows } = readReport(typed('Collected: 04/03/2024\nSodium 140 mmol/L 135-145\n===\nEnd'));
    expect(pages.map((page) => page.sampleDateChoices)).toEqual([['2024-03-04', '2024-04-03'], []]);
    expect(rows[0].sampleDate).toBeNull();
  });

  it('gives a timing only to a test that it holds more than once', () => {
    const rows = rowsOf(`
      Glucose fasting    92    mg/dL   70-99
      Glucose 30 min     150   mg/dL
      Glucose 120 min    130   mg/dL   <140
      Cortisol 08:00     14    ug/dL   6-18
      Cortisol 4 PM      7     ug/dL   3-10
      Insulin fasting    7     mU/L    3-25`);
    expect(rows.map(({ timing }) => timing)).toEqual(['fasting', '30 min', '2 h', '08:00', '16:00', null]);
  });
});
