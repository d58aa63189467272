import { describe, expect, it } from 'vitest';

import { read, rowsOf } from '../../test/typed';

describe('panels side by side', () => {
  const TWO_TABLES = `
    BLOOD CHEMISTRY                                  URINALYSIS
    Test          Result  Unit     Range             Test               Result      Range
    Glucose       101 H   mg/dL    70-99             Color              Yellow
    Creatinine    0.9     mg/dL    0.6-1.2           Specific gravity   1.020       1.005-1.030
    Alkaline      88      U/L      40-129            pH                 6.0         5.0-8.0
^   phosphatase
    CRP           <0.5    mg/L     <5                Glucose            Negative    Negative
                                                     WBC                0-2 /hpf    0-5`;

  it('reads the left table and then the right one', () => {
    expect(read(TWO_TABLES)).toEqual([
      'Glucose = 101 mg/dL [70..99]',
      'Creatinine = 0.9 mg/dL [0.6..1.2]',
      'Alkaline phosphatase = 88 U/L [40..129]',
      'CRP = <0.5 mg/L [..5]',
      'Color = Yellow',
      'Specific gravity = 1.02 [1.005..1.03]',
      'pH = 6 [5..8]',
      'Glucose = Negative',
      'WBC = 0-2 /hpf [0..5]',
    ]);
  });

  it('keeps each table under its own specimen', () => {
    const [blood, urine] = rowsOf(TWO_TABLES).filter(({ printedName }) => printedName === 'Glucose');
    expect([blood?.code, urine?.code]).toEqual([expect.any(String), expect.any(String)]);
    expect(blood?.code).not.toBe(urine?.code);
  });

  it('reads three short results on a line', () => {
    expect(
      read(`
      Na    140 mmol/L      K      4.1 mmol/L      Cl          102 mmol/L
      Urea  5.2 mmol/L      ALT    31 U/L          Albumin     42 g/L`).sort(),
    ).toEqual([
      'ALT = 31 U/L',
      'Albumin = 42 g/L',
      'Cl = 102 mmol/L',
      'K = 4.1 mmol/L',
      'Na = 140 mmol/L',
      'Urea = 5.2 mmol/L',
    ]);
  });

  it('leaves a full-width table below the panels whole', () => {
    expect(
      read(`
      Sodium     140  mmol/L  135-145      Urea    5.2  mmol/L  2.5-7.8
      Chloride   101  mmol/L  95-108       ALT     31   U/L     0-41
      Ferritin                 48          ug/L         30-400`).at(-1),
    ).toBe('Ferritin = 48 ug/L [30..400]');
  });

  it('reads cards, and not the ends of their bars', () => {
    expect(
      read(`
      Sodium                                     Glucose
      Normal range: 136 - 145 mmol/L             Normal range: 70 - 99 mg/dL
              136                                                      118 High
          136            145                         70           99

      LDL Cholesterol                            HIV Screen
      Normal range: below <100 mg/dL             Normal value: Non-reactive
                  92                             Value
                     100                         Non-reactive`),
    ).toEqual([
      'Sodium = 136 mmol/L [136..145]',
      'LDL Cholesterol = 92 mg/dL [..100]',
      'Glucose = 118 mg/dL [70..99]',
      'HIV Screen = Non-reactive',
    ]);
  });

  it('reads tiles with the value above an unlabelled range', () => {
    expect(
      read(`
      Ferritin                  Vitamin B12               TSH
      18 ng/mL   Low            412 pg/mL                 2.1 mIU/L
      30 - 400                  200 - 900                 0.4 - 4.0`),
    ).toEqual([
      'Ferritin = 18 ng/mL [30..400]',
      'Vitamin B12 = 412 pg/mL [200..900]',
      'TSH = 2.1 mIU/L [0.4..4]',
    ]);
  });
});

describe('cards with a code in the corner', () => {
  it('parts them at the second name', () => {
    expect(
      read(`
      Iron                         MCR      Ferritin                   MCR
      28 mcg/dL        Reference Value      9 mcg/L        Reference Value
^                               35-145                              11-328`),
    ).toEqual(['Iron = 28 mcg/dL [35..145]', 'Ferritin = 9 mcg/L [11..328]']);
  });
});
