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
  ])('reads %s as %s whatever the test', (read, printed) => {
    expect(repairUnit(read)).toBe(printed);
  });

  it.each([
    ['pmol/L', ['µmol/L', 'mg/dL'], 'µmol/L'],
    ['pg/dL', ['µmol/L', 'µg/dL'], 'µg/dL'],
    ['g/L', ['ng/mL'], 'µg/L'],
    ['10^3/pL', ['10^9/L'], '10^3/µL'],
    ['x10/L', ['10^12/L'], 'x10^12/L'],
    ['10%/uL', ['10^9/L', '/µL'], '10^3/uL'],
    ['/mm?', ['10^9/L', '/µL'], '/mm3'],
    ['mg/d', ['mg/dL'], 'mg/dL'],
    ['K/L', ['10^9/L'], 'K/µL'],
    ['UL', ['U/L'], 'U/L'],
    ['9/dL', ['g/dL'], 'g/dL'],
  ])('reads %s as the allowed unit that it resembles', (read, allowed, printed) => {
    expect(repairUnit(read, allowed)).toBe(printed);
  });

  it('keeps the printed spelling of a unit that fits', () => {
    expect(repairUnit('gm/dl', ['g/L', 'g/dL'])).toBe('gm/dl');
    expect(repairUnit('pg/mL', ['pmol/L', 'pg/mL'])).toBe('pg/mL');
  });

  it('never trades one clear prefix for another', () => {
    expect(repairUnit('mg/L', ['µg/L'])).toBe('mg/L');
    expect(repairUnit('nmol/L', ['mmol/L'])).toBe('nmol/L');
  });

  it('does not choose between two allowed units that are equally near', () => {
    expect(repairUnit('mol/L', ['µmol/L', 'mmol/L'])).toBe('mol/L');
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
        const unit = repairUnit(text, ['mmol/L', '10^9/L']);
        expect(unit === null || isUnit(unit)).toBe(true);
      }),
      { seed: 5, numRuns: 500 },
    );
  });
});
