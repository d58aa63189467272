import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { canonicalUnit, isUnit, measuresOf } from './parse';

const SPELLINGS = {
  '10^9/L': [
    'x E9/L',
    'x10^9/L',
    '10*9/L',
    '×10⁹/L',
    'X 10E9/L',
    '109/L',
    'G/L',
    'Giga/L',
    'Gpt/l',
    'x10(9)/L',
  ],
  '10^12/L': ['x E12/L', '10¹²/l', 'T/L', 'Téra/L', 'Tpt/l'],
  '10^3/µL': [
    'x10E3/uL',
    '10³/mm³',
    'Thousand/uL',
    'K/mcL',
    'thou/mm3',
    'Tsd./µl',
    'bin/uL',
    '10^3 cells/cumm',
    'x1000/µL',
  ],
  '10^6/µL': [
    'Million/uL',
    'mill/mm3',
    'M/µl',
    'Mio/µl',
    'milhões/mm³',
    'mill/cu.mm',
    'x10.e6/uL',
    'million cells/cumm',
  ],
  'lakh/µL': ['lakhs/cumm', 'Lacs/cmm'],
  '/µL': ['cells/cumm', '/mm3', 'cells/uL', 'per cu mm', '/mmc', 'cumm'],
  '/nL': ['/nl'],
  'g/dL': ['gm/dl', 'G/DL', 'gm%', 'gms %', 'g/100 mL', 'gr/dl'],
  'g/L': ['g/l'],
  'mg/dL': ['mg%', 'MG/DL', 'mg / dl', 'mg/dL (calc)'],
  'µg/L': ['ug/L', 'mcg/l', 'μg/L', 'microg/L', 'micrograms/L'],
  'µmol/L': ['umol/l', 'micromol/L', 'µM'],
  'mIU/L': ['mUI/L', 'mIE/l', 'm[IU]/L'],
  'µIU/mL': ['uIU/ml', 'µUI/mL', 'microUI/mL', 'mcIU/mL'],
  'U/L': ['U/l', 'Units/L', 'U/L 37°C'],
  'mEq/L': ['meq/l', 'mval/l'],
  'mm/h': ['mm/1st hr', 'mm/hr', 'mm in 1st hour', 'mm/1ª hora', 'mm/Std.', 'mm/saat', 'mm'],
  'mL/min/1.73m²': [
    'mL/min/1.73m2',
    'ml/min/1,73 m²',
    'mL/min/1.73',
    'ml/mn/1,73m2',
    'mL/dk/1.73m^2',
    'mL/min/1.73 sq.m',
  ],
  'mg/g': ['mg/g creat', 'mg/g Kreatinin'],
  'µg/mL FEU': ['ug FEU/mL', 'µg/mL (FEU)'],
  fL: ['fl', 'µm³', 'cu.micron'],
  s: ['sec', 'Sek.', 'segundos'],
  '/hpf': ['/HPF', 'cells/h.p.f.', '/campo', 'p/campo', 'HPF'],
};

describe('canonicalUnit', () => {
  it.each(Object.entries(SPELLINGS))('knows the spellings of %s', (canonical, spellings) => {
    const missed = [canonical, ...spellings].filter((spelling) => canonicalUnit(spelling) !== canonical);
    expect(missed).toEqual([]);
  });

  it('takes no flag, date, value or word for a unit', () => {
    const others = [
      '',
      'H',
      'L',
      'm',
      'N/A',
      'M/F',
      'H/L',
      '12/03',
      '1/L',
      '10.3 /µL',
      '103 /µL',
      '109 /nl',
      'A/G',
      'Normal',
      'and/or',
      '/min',
      'T/D',
    ];
    expect(others.filter(isUnit)).toEqual([]);
  });

  it('answers any text, and leaves its own answers unchanged', () => {
    const pieces = fc.constantFrom(
      'm',
      'g',
      'mol',
      '/',
      'L',
      'dl',
      '10',
      '^',
      '9',
      'x',
      'µ',
      ' ',
      'U',
      '%',
      '(',
    );
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: pieces, maxLength: 5 }));
    fc.assert(
      fc.property(text, (printed) => {
        const canonical = canonicalUnit(printed);
        expect(canonical === null ? null : canonicalUnit(canonical)).toBe(canonical);
      }),
      { seed: 4, numRuns: 3000 },
    );
  });
});

describe('measuresOf', () => {
  it.each([
    ['ng/mL', 'µg/L'],
    ['µIU/mL', 'mU/L'],
    ['/nl', 'K/uL'],
    ['/pl', 'T/L'],
    ['mg/mmol', 'g/mol'],
  ])('finds that %s and %s give the same number', (one, other) => {
    expect(measuresOf(one)).toHaveLength(1);
    expect(measuresOf(one)).toEqual(measuresOf(other));
  });

  it('keeps both readings of G/L and of mil', () => {
    expect(measuresOf('G/L')).toEqual([...measuresOf('mg/mL'), ...measuresOf('/nL')]);
    expect(measuresOf('mil/mm3')).toEqual([...measuresOf('/nL'), ...measuresOf('/pL')]);
  });
});
