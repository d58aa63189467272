import { describe, expect, it } from 'vitest';

import { read } from '../../test/typed';

describe('running text', () => {
  it('reads a list that wraps anywhere', () => {
    expect(
      read(`
      Labor vom 12.03.2024: Hämoglobin 13,2 g/dl (12,0-16,0), Leukozyten 11,4 /nl (4,0-10,0), Thrombozyten
      250 /nl (150-400); Natrium 139 mmol/l (135-145), CRP <0,5 mg/l (<5), INR 1,02 (0,85-1,15), Alkalische
      Phosphatase 77 U/l (35-104).`),
    ).toEqual([
      'Hämoglobin = 13.2 g/dl [12..16]',
      'Leukozyten = 11.4 /nl [4..10]',
      'Thrombozyten = 250 /nl [150..400]',
      'Natrium = 139 mmol/l [135..145]',
      'CRP = <0.5 mg/l [..5]',
      'INR = 1.02 [0.85..1.15]',
      'Alkalische Phosphatase = 77 U/l [35..104]',
    ]);
  });

  it('reads the sentences of a letter, and marks those without a range', () => {
    expect(
      read(`
      Thank you for coming in on 4 March. Your haemoglobin was 118 g/L (reference range 120-150) and your
      ferritin was 9 ug/L. Please take ferrous sulfate 200 mg twice a day for 3 months.`),
    ).toEqual(['haemoglobin = 118 g/L [120..150]', 'ferritin = 9 ug/L ?']);
  });

  it("reads a practice's printout, one result a line", () => {
    expect(
      read(`
      Serum sodium level (XE2q0) 140 mmol/L [133 - 146]
      Serum alanine aminotransferase level 61 iu/L [0 - 40]; Above high reference limit
      Platelet count 250 10*9/L [150 - 400]
      Total white cell count 6.1 10*9/L 4.00 - 11.0010*9/L
      Serum cholesterol/HDL ratio 3.4
      ! Serum ferritin 9 ug/L (15 - 300)`),
    ).toEqual([
      'Serum sodium level (XE2q0) = 140 mmol/L [133..146]',
      'Serum alanine aminotransferase level = 61 iu/L [0..40]',
      'Platelet count = 250 10*9/L [150..400]',
      'Total white cell count = 6.1 10*9/L [4..11]',
      'Serum cholesterol/HDL ratio = 3.4',
      'Serum ferritin = 9 ug/L [15..300]',
    ]);
  });

  it('takes no end of a name for the start of a range', () => {
    expect(read('Thyroglobulin Ab 20 IU/mL 0-40\nBilirubina tot 0.7 mg/dL 0.2-1.2')).toEqual([
      'Thyroglobulin Ab = 20 IU/mL [0..40]',
      'Bilirubina tot = 0.7 mg/dL [0.2..1.2]',
    ]);
  });

  it('keeps the numbers that belong to names', () => {
    expect(
      read(`
      25 OH Vitamin D 31 ng/mL 30-100
      Vitamin B 12 350 pg/mL 200-900
      CA 125 12 U/mL <35
      Sodium 140 135-145 mmol/L
      Alpha 1 globulin 3.5 % 2.9-4.9
      1. Free T4 - 1.2 ng/dL (0.8 to 1.8)`),
    ).toEqual([
      '25 OH Vitamin D = 31 ng/mL [30..100]',
      'Vitamin B 12 = 350 pg/mL [200..900]',
      'CA 125 = 12 U/mL [..35]',
      'Sodium = 140 mmol/L [135..145]',
      'Alpha 1 globulin = 3.5 % [2.9..4.9]',
      'Free T4 = 1.2 ng/dL [0.8..1.8]',
    ]);
  });
});
