import { describe, expect, it } from 'vitest';

import { read } from '../../test/typed';

describe('what is no result', () => {
  it('passes over letterheads, comments, guideline tables and signatures', () => {
    expect(
      read(`
      Northgate Laboratory, 105 - 108 Mill Road         Tel 020 7946 0958     Open 7 - 19
      Patient: Sam Example         Age     45     Years      Weight    72 kg
      Order        4471            Fasting   12 h           Volume   5 mL
      Test                         Result      Unit         Reference
      HbA1c                        6.1         %            4.0 - 5.6
      Interpretation
      Non diabetic                 <5.7        %
      At risk (prediabetes)        5.7 - 6.4   %
      Diagnosing diabetes          >= 6.5      %
      HbA1c (%)                    6           7            8
      Mean glucose (mg/dL)         126         154          183

      LDL Cholesterol              131         mg/dL        <100
      Comment: previous LDL cholesterol 162 mg/dL. Target LDL cholesterol < 70 mg/dL.
      Treatment is advised if triglycerides are 500 mg/dL or more.
                                   Desirable   Borderline   High
      Total Cholesterol            <200        200-239      >240
      Triglycerides (mg/dL)        <150                     >200
      HDL Cholesterol              >60 mg/dL   40-59 mg/dL  <40 mg/dL

      Dr. A. Example               Dr. B. Sample
      Reg. No.                     48213
      Page                         1           of 2`),
    ).toEqual(['HbA1c = 6.1 % [4..5.6]', 'LDL Cholesterol = 131 mg/dL [..100]']);
  });

  it('finds nothing in a prescription', () => {
    expect(
      read(`
      PRESCRIPTION
      Medicine                 Strength         Dose           Quantity
      Vitamin D                1000 IU          1-0-0          90
      Folic acid               5 mg             1 - 2 a day    28
      Vitamin B12              1000 mcg/mL      monthly        3
      Insulin                  100 U/mL         10 - 12 units  5
      Amoxicillin              250 mg/5 mL      5 - 10 mL      1
      Potassium chloride 20 mEq twice daily
      Hydrocortisone cream 1 % apply 2-3 times`),
    ).toEqual([]);
  });

  it('finds nothing in an echocardiogram or a bone scan', () => {
    expect(
      read(`
      Parameter              Result     Unit      Normal range
      LV ejection fraction   61         %         55 - 70
      Left atrium            36         mm        19 - 40
      LA                     3.6        cm        1.9 - 4.0
      PG                     6          mmHg      < 10
      E/A ratio              1.2                  0.8 - 2.0
      L1-L4 BMD              0.912      g/cm2     T-score -1.2
      Calcium score: 12`),
    ).toEqual([]);
  });

  it('gives a result that is printed twice only once', () => {
    expect(
      read(`
      Summary of flagged results
      Ferritin       9      ug/L

      Ferritin       9      ug/L     15-150
      Sodium         140    mmol/L   135-145`),
    ).toEqual(['Ferritin = 9 ug/L [15..150]', 'Sodium = 140 mmol/L [135..145]']);
  });
});

describe('tests that the catalogue lacks', () => {
  it('keeps them under their printed names, with or without unit and range', () => {
    expect(
      read(`
      Tetkik Adı          Sonuç      Durum    Birim      Referans Aralığı     Önceki Sonuç
      Zorbülin            5,4        Y        mg/dL      1,2 - 4,8            4,1 (12.01.2023)
      Quux İndeksi        1,31
      Blorf Sayısı        212                 10^3/uL    150 - 400            198 (12.01.2023)`),
    ).toEqual([
      'Zorbülin = 5.4 mg/dL [1.2..4.8]',
      'Quux İndeksi = 1.31',
      'Blorf Sayısı = 212 10^3/uL [150..400]',
    ]);
  });
});

describe('look-alikes', () => {
  it('finds nothing in a lung function report, though TLC is also a white cell count', () => {
    expect(
      read(`
      Parameter     Result     Unit      Normal range
      FVC           3.41       L         3.10 - 4.60
      FEV1/FVC      71         %         > 70
      PEF           402        L/min     380 - 520
      TLC           5.4        L         4.8 - 6.9`),
    ).toEqual([]);
  });

  it('keeps a result below the limit of detection that follows a guideline table', () => {
    expect(
      read(`
      Cholesterol       188        mg/dL       < 200
      Interpretation
                        Desirable  Borderline  High
      Triglycerides     <150       150-199     >200
      CRP               <0.5       mg/L        < 5`),
    ).toEqual(['Cholesterol = 188 mg/dL [..200]', 'CRP = <0.5 mg/L [..5]']);
  });
});
