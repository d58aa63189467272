import { describe, expect, it } from 'vitest';

import { read, rowsOf } from '../../test/typed';

describe('results in words', () => {
  it('reads a urinalysis and flags it by its printed references', () => {
    const rows = rowsOf(`
      URINE ROUTINE
      Test                Result          Unit      Reference
      Colour              Pale Yellow               Pale Yellow
      Appearance          Slightly hazy             Clear
      Specific Gravity    1.015                     1.005 - 1.030
      Protein             2+                        Negative
      Glucose             Nil                       Negative
      Ketones             ++                        Negative
      Blood               Present (+)               Absent
      Urobilinogen        Normal                    Normal
      Pus Cells           8-10            /hpf      0 - 5
      RBC                 1-2             /hpf      0 - 2`);
    expect(rows.map(({ text, value, flag }) => [text ?? value, flag])).toEqual([
      ['Pale Yellow', 'normal'],
      ['Slightly hazy', null],
      [1.015, 'normal'],
      ['2+', 'abnormal'],
      ['Nil', 'normal'],
      ['++', 'abnormal'],
      ['Present (+)', 'abnormal'],
      ['Normal', 'normal'],
      ['8-10', 'high'],
      ['1-2', 'normal'],
    ]);
  });

  it('never calls a result normal without a reference', () => {
    expect(rowsOf('HBsAg      Negative')).toMatchObject([{ text: 'Negative', flag: null }]);
  });

  it('reads titres, blood groups and a number with its verdict', () => {
    expect(
      read(`
      Test              Result               Unit       Reference
      ANA titer         1:160                           <1:40
      Blood group       O
      Rubella IgG       54.2 Positive        IU/mL      >10
      Zorbulin IgM      Negative (0.21)      Index      <0.90`),
    ).toEqual([
      'ANA titer = 1:160',
      'Blood group = O',
      'Rubella IgG = 54.2 IU/mL [10..]',
      'Zorbulin IgM = 0.21 Index [..0.9]',
    ]);
  });

  it('marks a test whose result has not come', () => {
    expect(
      read(`
      Sodium        140            mmol/L     135-145
      Potassium     Haemolysed     mmol/L     3.5-5.1`)[1],
    ).toBe('Potassium = Haemolysed mmol/L [3.5..5.1] ?');
  });
});

describe('results in digits that are not one number', () => {
  it('reads a count after a colon, and a titre without its flag', () => {
    expect(
      read(`
      Pus cells:      5-8 /hpf
      ANA             1:160 H`),
    ).toEqual(['Pus cells = 5-8 /hpf', 'ANA = 1:160']);
  });
});
