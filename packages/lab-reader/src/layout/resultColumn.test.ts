import { describe, expect, it } from 'vitest';

import { read, rowsOf } from '../../test/typed';

const potassiumUnder = (left: string, right: string) =>
  read(`
    Test        ${left.padEnd(20)}${right.padEnd(20)}Unit      Range
    Potassium   ${'4.1'.padEnd(20)}${'6.9'.padEnd(20)}mmol/L    3.5-5.1`);

describe('of two columns of results', () => {
  it.each([
    ['First result', 'Last result'],
    ['Old result', 'Result'],
    ['Original result', 'Corrected result'],
    ['Preliminary', 'Final'],
    ['Last value', 'Result'],
    ['Previous', 'Last'],
    ['Alter Wert', 'Neuer Wert'],
  ])('%s gives way to %s, on either side', (earlier, current) => {
    expect(potassiumUnder(earlier, current)).toEqual(['Potassium = 6.9 mmol/L [3.5..5.1]']);
    expect(potassiumUnder(current, earlier)).toEqual(['Potassium = 4.1 mmol/L [3.5..5.1]']);
  });

  it.each([
    ['Zork result', 'Result'],
    ['First result', 'Zork result'],
    ['Admission', 'Last result'],
    ['Result', 'Repeat result'],
    ['Result 1', 'Result 2'],
    ['03/04/2024', '04/03/2024'],
  ])('%s and %s leave the row in doubt, in either order', (one, other) => {
    expect([...potassiumUnder(one, other), ...potassiumUnder(other, one)]).toEqual(
      Array(2).fill(expect.stringMatching(/^Potassium = .* \?$/)),
    );
  });

  it('one under an unknown word beyond the ranges marks only the rows that it has a number for', () => {
    expect(
      read(`
      Test          Result      Unit     Range       Zork
      Sodium        140         mmol/L   135-145
      Potassium     4.1         mmol/L   3.5-5.1     6.9`),
    ).toEqual(['Sodium = 140 mmol/L [135..145]', 'Potassium = 4.1 mmol/L [3.5..5.1] ?']);
  });
});

describe('earlier results are returned', () => {
  const earlierIn = (text: string) =>
    rowsOf(text).map(({ earlier }) =>
      earlier.map(({ date, comparator, value }) => `${date} ${comparator ?? ''}${value}`),
    );

  it('under the dates that head their columns', () => {
    expect(
      earlierIn(`
      Test        16/11/22    14/02/24    27/08/24    Units     Reference
      eGFR        >90         76          68          mL/min    >59
      Magnesium               0.79        0.74        mmol/L    0.70-1.10`),
    ).toEqual([['2022-11-16 >90', '2024-02-14 76'], ['2024-02-14 0.79']]);
  });

  it('with the date beside each', () => {
    expect(
      earlierIn(`
      Test        Current Result    Previous Result and Date    Units     Reference Interval
      Glucose     104               92        03/14/2023        mg/dL     70-99
      Ferritin    48                <8 Low    01/20/2022        ng/mL     15-150`),
    ).toEqual([['2023-03-14 92'], ['2022-01-20 <8']]);
  });

  it('under a date that changes down the page, each in its own unit', () => {
    expect(
      earlierIn(`
                                                       Valeurs de référence     Antériorités
      HEMATOLOGIE                                                               22/03/2022
      Lymphocytes ......  31,0 %        2,11 G/L       (1,00-4,00)              2,05
                                                                                05/11/2021
      Glycémie à jeun ..      0,98 g/L                 (0,70-1,10)              1,02
                              5,44 mmol/L              (3,89-6,11)              5,66`),
    ).toEqual([[], ['2022-03-22 2.05'], ['2021-11-05 1.02'], ['2021-11-05 5.66']]);
  });

  it('never without a date', () => {
    expect(earlierIn('Test     Result   Previous   Unit\nSodium   140      138        mmol/L')).toEqual([[]]);
  });

  it('marked where they are implausible', () => {
    const [row] = rowsOf(
      'Test        2023-01-20   2024-03-14   Unit     Range\nPotassium   41           4.4          mmol/L   3.5-5.1',
    );
    expect(row).toMatchObject({ needsCheck: false, earlier: [{ value: 41, needsCheck: true }] });
  });
});
