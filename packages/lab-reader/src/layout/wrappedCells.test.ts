import { describe, expect, it } from 'vitest';

import { read } from '../../test/typed';

describe('cells that a narrow column has wrapped', () => {
  it('keeps the upper limit of a range', () => {
    expect(
      read(`
      Test             Result     Range        Units
      Hemoglobin       18.1       13.2 -       g/dL
^                                 17.1

                                  140 to
~     Platelets        451                     K/uL
~                                 400`),
    ).toEqual(['Hemoglobin = 18.1 g/dL [13.2..17.1]', 'Platelets = 451 K/uL [140..400]']);
  });

  it('keeps the end of a unit', () => {
    expect(
      read(`
      Test             Result     Units            Range
      ESR              12         mm at the end    0 - 15
^                                 of 1 hour
      WBC              6.1        thousand/        3.8 - 10.8
^                                 uL`),
    ).toEqual(['ESR = 12 mm at the end of 1 hour [0..15]', 'WBC = 6.1 thousand/ uL [3.8..10.8]']);
  });

  it('does not turn a negative finding into a positive one', () => {
    expect(
      read(`
      Test                    Result       Range
      Hepatitis B Surface     Non          Non
^     Antigen                 Reactive     Reactive`),
    ).toEqual(['Hepatitis B Surface Antigen = Non Reactive']);
  });

  it('leaves apart a value flagged with a dash and the value below it', () => {
    expect(
      read(`
      Analyse      Ergebnis    Einheit     Referenz
      Eisen        48 -        µg/dl       59 - 158
      Ferritin     52          µg/l`),
    ).toEqual(['Eisen = 48 µg/dl [59..158]', 'Ferritin = 52 µg/l']);
  });

  it('does not join a line of tiers with the next name', () => {
    expect(
      read(`
      Toxoplasma IgG          0.2 IU/mL
^     Negative: < 1 IU/mL
^     PAPP-A                  2.41 IU/L`).at(-1),
    ).toBe('PAPP-A = 2.41 IU/L');
  });
});
