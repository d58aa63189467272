import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { isUnit } from './parse';
import { repairUnit } from './repair';

describe('repairUnit', () => {
  it.each([
    ['mmo1/L', 'mmol/L'],
    ['rnm0l/1', 'mmol/L'],
    ['X10~9/L', 'x10^9/L'],
    ['Pg/L', 'µg/L'],
    ['mg/d1', 'mg/dL'],
    ['mgldL', 'mg/dL'],
    ['mlU/L', 'mIU/L'],
    ['ulU/mL', 'uIU/mL'],
    ['U/I', 'U/L'],
    ['fI', 'fL'],
    ['UL', 'U/L'],
    ['9/dL', 'g/dL'],
    ['103/ul', '10^3/ul'],
  ])('reads %s as %s', (read, printed) => {
    expect(repairUnit(read)).toBe(printed);
  });

  it('keeps the printed spelling of a unit, and never trades one prefix for another', () => {
    const units = ['gm/dl', 'pg/mL', 'mg/L', 'nmol/L', 'mol/L'];
    expect(units.map(repairUnit)).toEqual(units);
  });

  it('makes no unit of a word, a flag or a date', () => {
    const others = [
      'Normal',
      'Final',
      'High',
      'L',
      'Nil',
      'All',
      'Jul',
      'Full',
      'Till',
      'Mild',
      '9/1',
      '12.5',
      '',
    ];
    expect(others.filter((text) => repairUnit(text) !== null)).toEqual([]);
  });

  it('gives a unit or nothing for any text', () => {
    const pieces = fc.constantFrom(
      'm',
      '1',
      'l',
      'o',
      '0',
      '/',
      'L',
      'P',
      'g',
      '10',
      '~',
      '9',
      'rn',
      'U',
      '|',
    );
    fc.assert(
      fc.property(fc.string({ unit: pieces, maxLength: 30 }), (text) => {
        const unit = repairUnit(text);
        expect(unit === null || isUnit(unit)).toBe(true);
      }),
      { seed: 5, numRuns: 500 },
    );
  });
});
