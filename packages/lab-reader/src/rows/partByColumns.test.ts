import { describe, expect, it } from 'vitest';

import { read } from '../../test/typed';

describe('ranges that follow words without a colon', () => {
  it('gathers them from the column of ranges, whatever the words', () => {
    expect(
      read(`
      Sex: Female
      Test              Result      Unit        Reference
      Haemoglobin       12.4        g/dL        Male 13.5 - 18
^                                               Female 11.5 - 16
      Aldosterone       12          ng/dL       Upright 2.5 - 39
^                                               Supine 1.7 - 23`),
    ).toEqual(['Haemoglobin = 12.4 g/dL [11.5..16]', 'Aldosterone = 12 ng/dL ?']);
  });

  it('marks a block of whose ranges only the first was understood', () => {
    expect(
      read(`
      TSH
      Result:              2.31 mIU/L
      Reference range:     1 to 23 months 0.87 - 6.15
^                          2 to 12 years 0.67 - 4.16`),
    ).toEqual([expect.stringMatching(/^TSH = 2.31 mIU\/L .*\?$/)]);
  });

  it('marks a lone range for a stage of life', () => {
    expect(read('FSH       61.2      IU/L      Follicular phase 3.5 - 12.5')).toEqual([
      'FSH = 61.2 IU/L [3.5..12.5] ?',
    ]);
  });

  it('does not take a flag before the bracket for a tier', () => {
    expect(read('Hemoglobin: 10.9 g/dL [LOW] (normal: 12.0-15.5)')).toEqual([
      'Hemoglobin = 10.9 g/dL [12..15.5]',
    ]);
  });
});

describe('names and ranges that only their columns explain', () => {
  it('keeps names that look like a label or a value', () => {
    expect(
      read(`
      Test              Result      Unit        Reference
      Sodium            140         mmol/L      135 - 145
      Patient value     13.9        sec         9.9 - 12.5
      C22:0             61.2        nmol/mL     40 - 96`).slice(1),
    ).toEqual(['Patient value = 13.9 sec [9.9..12.5]', 'C22:0 = 61.2 nmol/mL [40..96]']);
  });

  it("does not take a remark's number for a result", () => {
    expect(
      read(`
      Homocysteine                       9.1 µmol/L
^     Down 12% since last test           Range: 5 - 15`),
    ).toEqual(['Homocysteine = 9.1 µmol/L [5..15]']);
  });

  it('proposes the standard range before an optimal one inside it', () => {
    expect(
      read(`
      Test         Result     Optimal range     Standard range     Unit
      Glucose      94         75 - 86           65 - 99            mg/dL`),
    ).toEqual(['Glucose = 94 mg/dL [65..99] ?']);
  });
});
