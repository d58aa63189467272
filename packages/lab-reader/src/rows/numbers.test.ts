import { parseFigure } from '@steadwell/domain/printed';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { rowsOf } from '../../test/typed';

describe('numbers', () => {
  it('come back from the way any locale prints them', () => {
    const locale = fc.constantFrom(
      ['en-US', '.'],
      ['en-IN', '.'],
      ['de-CH', '.'],
      ['de-DE', ','],
      ['fr-FR', ','],
    );
    fc.assert(
      fc.property(fc.integer({ min: -9e8, max: 9e8 }), fc.nat(3), locale, (digits, decimals, [tag, mark]) => {
        const number = digits / 10 ** decimals;
        const printed = number.toLocaleString(tag).replace(/\s/g, ' ').replace(/’/g, "'");
        expect(parseFigure(printed, mark)).toBe(number);
      }),
      { seed: 4, numRuns: 500 },
    );
  });

  it("take the meaning of a point before three digits from the document's other numbers", () => {
    const line = 'Zorbulin   8.950   U/L   5.300 - 12.900';
    expect(rowsOf(`Kalium   4,4   mmol/L\n${line}`)[1]).toMatchObject({ value: 8950, refHigh: 12_900 });
    expect(rowsOf(`Kalium   4.4   mmol/L\n${line}`)[1]).toMatchObject({ value: 8.95, refHigh: 12.9 });
  });

  it("follow their own row where it departs from the document's habit", () => {
    const rows = rowsOf('Kalium  4,4  mmol/L  3,5-5,1\nTSH  2.050  mUI/L  0.270-4.200');
    expect(rows[1]).toMatchObject({ value: 2.05, refHigh: 4.2, needsCheck: false });
  });

  it.each(['5.4²', '5.4^1', '5.4†', '5.4*', '5.4 [2]', '5.4 (b)', '*5.4'])(
    'are read past the footnote in %s',
    (value) => {
      expect(rowsOf(`Glucose¹    ${value}    mmol/L    3.9-5.5`)).toMatchObject([
        { printedName: 'Glucose', value: 5.4, unit: 'mmol/L', needsCheck: false },
      ]);
    },
  );

  it('take a loose dash for a minus only where the range goes below zero', () => {
    const rows = rowsOf('Kalium   - 3.2   mmol/L   3.5 - 5.1\nBase excess   − 2.4   mmol/L   (−2) – (+2)');
    expect(rows.map(({ value }) => value)).toEqual([3.2, -2.4]);
  });

  it('go by what is plausible where the document gives no sign', () => {
    expect(rowsOf('Plaquetas  250.000  /mm3  150.000 a 450.000')).toMatchObject([
      { value: 250_000, flag: 'normal' },
    ]);
  });
});

describe('ranges', () => {
  it.each([
    ['3.9–5.5', 3.9, 5.5],
    ['(3.9 to 5.5)', 3.9, 5.5],
    ['3.9   -   5.5', 3.9, 5.5],
    ['3.9...5.5', 3.9, 5.5],
    ['entre 3,9 et 5,5', 3.9, 5.5],
    ['-3 - -1', -3, -1],
    ['-2 to +2', -2, 2],
    ['.5-1.5', 0.5, 1.5],
    ['≤ 5', null, 5],
    ['</= 5', null, 5],
    ['Upto 5', null, 5],
    ['5 or less', null, 5],
    ["jusqu'à 5", null, 5],
    ['≥60', 60, null],
    ['Greater than 60', 60, null],
    ['Maior ou igual a 60', 60, null],
  ])('such as %s are read', (range, refLow, refHigh) => {
    expect(rowsOf(`Zorbulin      4      mg/L      ${range}`)).toMatchObject([{ value: 4, refLow, refHigh }]);
  });
});
