import { describe, expect, it } from 'vitest';

import { read } from '../../test/typed';

const table = (rows: string) =>
  read(`
      Test                       Result       Unit         Reference
      Albumin                    45           g/L          35 - 52${rows}`).slice(1);

describe("a row's name", () => {
  it("is not the laboratory's code, which may name another test", () => {
    expect(
      read(`
      BNP     NT-proBNP     288     ng/l       < 301
      K       Kalium        5,3     mmol/l     3,5 - 5,1`),
    ).toEqual(['NT-proBNP = 288 ng/l [..301]', 'Kalium = 5.3 mmol/l [3.5..5.1]']);
  });

  it('leaves out a status letter or a tick before it', () => {
    expect(
      table(`
    F Sodium                     140          mmol/L       135 - 145
    ✓ Chloride                   101          mmol/L       98 - 107`),
    ).toEqual(['Sodium = 140 mmol/L [135..145]', 'Chloride = 101 mmol/L [98..107]']);
  });

  it('may start like a unit or a restatement', () => {
    expect(
      table(`
      A/G Ratio                  1.7                       1.1 - 2.9
      Absolute                   0.61         10^9/L       0.02 - 0.50
^     Eosinophil Count`),
    ).toEqual(['A/G Ratio = 1.7 [1.1..2.9]', 'Absolute Eosinophil Count = 0.61 10^9/L [0.02..0.5]']);
  });

  it("is no analyser's or stage's name with a number in it", () => {
    expect(
      table(`
      Glucose                    1.12         g/L          0.74 - 1.06
^     Hexokinase Cobas 8000
                                 6.22         mmol/L       4.11 - 5.89
      Comment:
      Stage 4 15-29 mL/min`),
    ).toEqual(['Glucose = 1.12 g/L [0.74..1.06]', 'Glucose = 6.22 mmol/L [4.11..5.89]']);
  });

  it('stands half a line away where a wrapped method opens the line of the value', () => {
    expect(
      read(`
      Test         Method            Result      Reference
                   Ion selective     141
~     Sodium                                     136 - 145
~                  electrode         mmol/L`),
    ).toEqual(['Sodium = 141 mmol/L [136..145]']);
  });

  it('may be unknown, and is marked if it also has no unit and stands apart', () => {
    expect(
      table(`
      BK virus load              < 20         copies/mL
      LDL peak size              218 Angstrom              > 222
      Bleeding time              2 min 30 sec



      Castelli score             5.9                       < 4.5`),
    ).toEqual([
      'BK virus load = <20 copies/mL',
      'LDL peak size = 218 Angstrom [222..]',
      'Bleeding time = 2 min 30 sec',
      'Castelli score = 5.9 [..4.5] ?',
    ]);
  });
});
