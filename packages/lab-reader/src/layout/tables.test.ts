import { describe, expect, it } from 'vitest';

import { read } from '../../test/typed';

describe('columns', () => {
  it('reads the range and unit before the result', () => {
    expect(
      read(`
      Analyse            Referenzbereich    Einheit     Resultat
      Natrium            136 - 145          mmol/l      139
      CRP                < 5                mg/l        < 1
      Cholesterin        < 5.0              mmol/l      6.2 *
      Thrombozyten       150'000 - 400'000  /µl         212'000`),
    ).toEqual([
      'Natrium = 139 mmol/l [136..145]',
      'CRP = <1 mg/l [..5]',
      'Cholesterin = 6.2 mmol/l [..5]',
      'Thrombozyten = 212000 /µl [150000..400000]',
    ]);
  });

  it('tells a bound that is a result from one that is a range without a header it knows', () => {
    expect(
      read(`
      Tutkimus         Viiteväli       Mitattu
      Natrium          137 - 145       141 mmol/l
      Kalium           3,3 - 4,9       4,1 mmol/l
      CRP              <10             <3 mg/l
      ALAT             <35             22 U/l`),
    ).toEqual([
      'Natrium = 141 mmol/l [137..145]',
      'Kalium = 4.1 mmol/l [3.3..4.9]',
      'CRP = <3 mg/l [..10]',
      'ALAT = 22 U/l [..35]',
    ]);
  });

  it('reads limits that have columns of their own', () => {
    expect(
      read(`
      Badanie          Wynik     Jedn.      MIN      MAX     Flaga
      Hemoglobina      11,2      g/dl       12,0     16,0    L
      MCV              88        fl         80       98
      CRP              2,1       mg/l                5,0`),
    ).toEqual(['Hemoglobina = 11.2 g/dl [12..16]', 'MCV = 88 fl [80..98]', 'CRP = 2.1 mg/l [..5]']);
  });

  it('reads ranges that are open at the dash', () => {
    expect(
      read(`
      Test     Result   Unit      Reference
      eGFR     88       mL/min    90 -
      CRP      2        mg/L      - 5`),
    ).toEqual(['eGFR = 88 mL/min [90..]', 'CRP = 2 mg/L [..5]']);
  });

  it('passes over row numbers, codes and methods', () => {
    expect(
      read(`
      No   Code     TEST NAME             TECHNOLOGY      VALUE    UNITS    NORMAL RANGE
      1    2093-3   TOTAL CHOLESTEROL     PHOTOMETRY      182      mg/dl    125-200
      2    3016-3   TSH                   C.L.I.A 3       2.41     µIU/ml   0.3-5.5
      3    CA125    CA 125                C.M.I.A         14       U/ml     < 35
      4    CA199    CA 19-9               C.M.I.A         < 2      U/ml     < 37`),
    ).toEqual([
      'TOTAL CHOLESTEROL = 182 mg/dl [125..200]',
      'TSH = 2.41 µIU/ml [0.3..5.5]',
      expect.stringMatching(/^CA ?125 = 14 U\/ml \[..35]$/),
      expect.stringMatching(/^CA ?19-?9 = <2 U\/ml \[..37]$/),
    ]);
  });

  it('reads a name that follows its result', () => {
    expect(
      read(`
      Result    Unit       Test            Reference
      141       mmol/L     Sodium          135-145
      4.2       mmol/L     Potassium       3.5-5.1`),
    ).toEqual(['Sodium = 141 mmol/L [135..145]', 'Potassium = 4.2 mmol/L [3.5..5.1]']);
  });

  it('reads results that are sorted into in and out of range', () => {
    expect(
      read(`
      Test Name                 In Range    Out Of Range    Reference Range          Lab
      LIPID PANEL
        CHOLESTEROL, TOTAL                  236 H           125-200 mg/dL            KS
        HDL CHOLESTEROL         52                          > OR = 46 mg/dL          KS
        HS CRP                  <0.3                        mg/L                     KS
        LIPOPROTEIN (a)                     >600 H          <75 nmol/L               KS
        MYELOCYTES              DNR                         0 cells/uL               01`),
    ).toEqual([
      'CHOLESTEROL, TOTAL = 236 mg/dL [125..200]',
      'HDL CHOLESTEROL = 52 mg/dL [46..]',
      'HS CRP = <0.3 mg/L',
      'LIPOPROTEIN (a) = >600 nmol/L [..75]',
    ]);
  });

  it('reads SI and conventional results side by side', () => {
    expect(
      read(`
                            S.I. UNITS                           CONVENTIONAL UNITS
      TEST          RESULT   UNIT     REFERENCE RANGE      RESULT    UNIT    REFERENCE RANGE
      Glucose       6.21 H   mmol/L   3.89 - 5.49          111.89 H  mg/dL   70.09 - 98.92
      Cholesterol   4.90     mmol/L   < 5.20               189.19    mg/dL   < 200.77
      SGPT          31.00    U/L      0.00 - 41.00         31.00     U/L     0.00 - 41.00`),
    ).toEqual([
      'Glucose = 6.21 mmol/L [3.89..5.49]',
      'Glucose = 111.89 mg/dL [70.09..98.92]',
      'Cholesterol = 4.9 mmol/L [..5.2]',
      'Cholesterol = 189.19 mg/dL [..200.77]',
      'SGPT = 31 U/L [0..41]',
    ]);
  });

  it('takes units from the header of a differential count', () => {
    expect(
      read(`
      LEUCOGRAMA             Resultado              Valores de referência
                            %       /mm³            %            /mm³
      Leucócitos                    7.200                        3.500 a 10.500
      Neutrófilos           58,0    4.176           40 a 70      1.700 a 8.000
      Linfócitos            31,5    2.268           20 a 45      900 a 2.900`),
    ).toEqual([
      'Leucócitos = 7200 /mm³ [3500..10500]',
      'Neutrófilos = 58 % [40..70]',
      'Neutrófilos = 4176 /mm³ [1700..8000]',
      'Linfócitos = 31.5 % [20..45]',
      'Linfócitos = 2268 /mm³ [900..2900]',
    ]);
  });

  it('reads a share and a count that each have a range', () => {
    expect(
      read(`
      Test                        Result    Unit    Biological Ref. Interval
      Hemoglobin    Colorimetric  14.5      g/dL    13.0 - 16.5
      Lymphocytes   Microscopic   L 19      %       20 - 40     2008  /cmm   1000 - 3000`).slice(1),
    ).toEqual(['Lymphocytes = 19 % [20..40]', 'Lymphocytes = 2008 /cmm [1000..3000]']);
  });

  it('proposes the first of tiers in columns', () => {
    expect(
      read(`
      Test            Result    Optimal    Moderate    High      Units
      Cholesterol     166       <200       N/A         >=200     mg/dL
      hs-CRP          <0.3      <1.0       1.0-3.0     >3.0      mg/L`),
    ).toEqual(['Cholesterol = 166 mg/dL [..200] ?', 'hs-CRP = <0.3 mg/L [..1] ?']);
  });

  it('carries a header over to the next page', () => {
    expect(
      read(`
      Test           Previous     Result     Unit      Range
      Sodium         138          141        mmol/L    135-145
      Page 1 of 2
      =====
      Potassium      4.9          4.2        mmol/L    3.5-5.1`),
    ).toEqual(['Sodium = 141 mmol/L [135..145]', 'Potassium = 4.2 mmol/L [3.5..5.1]']);
  });
});
