import { describe, expect, it } from 'vitest';

import { read, rowsOf } from '../../test/typed';

describe('names', () => {
  it('joins a name that wraps below, above or around its value', () => {
    expect(
      read(`
      Test                          Result     Unit      Range
      Mean Corpuscular Hemoglobin   33.1       g/dL      32-36
^     Concentration
      Mean Corpuscular
^     Hemoglobin                    29.0       pg        27-33
      Thyroid Stimulating
~                                   2.10       mIU/L     0.4-4.0
~     Hormone
      Zorbulin Binding              14         ng/mL     5-20
^     Capacity
      Sodium                        140        mmol/L    135-145`),
    ).toEqual([
      'Mean Corpuscular Hemoglobin Concentration = 33.1 g/dL [32..36]',
      'Mean Corpuscular Hemoglobin = 29 pg [27..33]',
      'Thyroid Stimulating Hormone = 2.1 mIU/L [0.4..4]',
      'Zorbulin Binding Capacity = 14 ng/mL [5..20]',
      'Sodium = 140 mmol/L [135..145]',
    ]);
  });

  it('leaves methods and headings out of names', () => {
    expect(
      read(`
      KIDNEY FUNCTION
      Creatinine            :   0.9      mg/dL     0.7 - 1.3
^     Method: Jaffe, IDMS 2009
      Urea                  :   28       mg/dL     17 - 43
^     Serum, Urease GLDH
      Uric Acid
^     (Uricase)             :   5.1      mg/dL     3.5 - 7.2
      Platelet Count        :   2,45,000 /cumm     1,50,000 - 4,10,000`),
    ).toEqual([
      'Creatinine = 0.9 mg/dL [0.7..1.3]',
      'Urea = 28 mg/dL [17..43]',
      'Uric Acid = 5.1 mg/dL [3.5..7.2]',
      'Platelet Count = 245000 /cumm [150000..410000]',
    ]);
  });

  it('looks up "Direct" together with its heading', () => {
    const [direct] = rowsOf('Bilirubin\n   Direct     0.2    mg/dL    0.0-0.3');
    expect(direct?.code).toBe(rowsOf('Direct bilirubin   0.2  mg/dL  0.0-0.3')[0]?.code);
    expect(direct?.code).not.toBeNull();
  });

  it('tells urine from blood by a specimen column', () => {
    const codes = rowsOf('Glucose   Serum   95   mg/dL\nGlucose   Urine   15   mg/dL').map(
      ({ code }) => code,
    );
    expect(codes).toEqual(rowsOf('Glucose   95   mg/dL\nUrine glucose   15   mg/dL').map(({ code }) => code));
    expect(codes[0]).not.toBe(codes[1]);
  });

  it('finds the unit in a name', () => {
    expect(
      read(`
      Glucose (mg/dL)        95       70-99
      Creatinine, umol/L     71       45-90
      NEU%                   61.2     40-70
      Base excess [mmol/L]   -3.1     -2.0 - +2.0`),
    ).toEqual([
      'Glucose (mg/dL) = 95 mg/dL [70..99]',
      'Creatinine, umol/L = 71 umol/L [45..90]',
      'NEU% = 61.2 % [40..70]',
      'Base excess [mmol/L] = -3.1 mmol/L [-2..2]',
    ]);
  });
});

describe('blocks', () => {
  it('reads labelled lines under a title, and not the earlier results after them', () => {
    expect(
      read(`
      FERRITINA
      Material: Soro        Coleta: 25/06/2024 07:12        Método: Quimioluminescência

      RESULTADO...........: 88,4 ng/mL
      Valor de referência: De 10,0 a 291,0 ng/mL
      Resultados anteriores:   12/01/2023    05/06/2022
                               61,0          43,2

      ZORBULINA LIVRE
      Eletroquimioluminescência
      Resultado                    Valor de referência
      1,21 ng/dL                   0,70 a 1,80 ng/dL

      ANTI-HCV
      Resultado: Não reagente
      Valor de referência: Não reagente`),
    ).toEqual([
      'FERRITINA = 88.4 ng/mL [10..291]',
      'ZORBULINA LIVRE = 1.21 ng/dL [0.7..1.8]',
      'ANTI-HCV = Não reagente',
    ]);
  });

  it('reads a record with a label for every field', () => {
    expect(read('Test: Ferritin\nValue: 9\nUnit: ng/mL\nRange: 15-150')).toEqual([
      'Ferritin = 9 ng/mL [15..150]',
    ]);
  });

  it('reads a bound in words as a result, and those in a list of references as ranges', () => {
    expect(
      read(`
      PROTEÍNA C REATIVA
      Resultado: Inferior a 0,5 mg/L
      Valores de referência:
      Para processos inflamatórios: inferior a 5,0 mg/L
      Para o coração: inferior a 2,0 mg/L`),
    ).toEqual(['PROTEÍNA C REATIVA = <0.5 mg/L ?']);
  });

  it("reads a row that lies under another block's range heading", () => {
    expect(
      read(`
      Glicose
      RESULTADO             VALORES DE REFERÊNCIA
      92 mg/dL              70 a 99 mg/dL

      ÁCIDO ÚRICO           5,1 mg/dL
      Valor de referência: 2,4 a 5,7 mg/dL`),
    ).toEqual(['Glicose = 92 mg/dL [70..99]', 'ÁCIDO ÚRICO = 5.1 mg/dL [2.4..5.7]']);
  });

  it('finds a title on the page before', () => {
    expect(
      read(`
      CREATININA
      Método: Cinético
      Página 1 de 2
      =====
      Laboratório Aurora
      Paciente: Ana Exemplo
      Resultado: 0,82 mg/dL
      Valores de referência: 0,50 a 1,10 mg/dL`),
    ).toEqual(['CREATININA = 0.82 mg/dL [0.5..1.1]']);
  });

  it('reads a value under its name, with the reference in a box beside it', () => {
    expect(
      read(`
      Ferritin, S                                                     SDL

      412 mcg/L                                    Reference Value
      High                                         24-336

      Copper, S                                                       SDL

      98 mcg/dL                                    Reference Value
                                                   73-129`),
    ).toEqual(['Ferritin, S = 412 mcg/L [24..336]', 'Copper, S = 98 mcg/dL [73..129]']);
  });
});

describe('ranges on several lines', () => {
  const BY_SEX = `
    Hemoglobin     12.6     g/dL      Male: 13.0 - 17.0
^                                     Female: 12.0 - 15.0
    Ferritin       20       ng/mL     M 30-400 / F 15-150`;

  it("picks the range of the patient's sex", () => {
    expect(read(`Age/Sex: 41 Y / F\n${BY_SEX}`)).toEqual([
      'Hemoglobin = 12.6 g/dL [12..15]',
      'Ferritin = 20 ng/mL [15..150]',
    ]);
  });

  it('leaves the choice to the reviewer where the sex is not printed', () => {
    expect(read(BY_SEX)).toEqual(['Hemoglobin = 12.6 g/dL ?', 'Ferritin = 20 ng/mL ?']);
    expect(rowsOf(BY_SEX)[0]?.refText).toBe('Male: 13.0 - 17.0; Female: 12.0 - 15.0');
  });

  it('proposes the healthy tier, and takes no tier for a result', () => {
    expect(
      read(`
      Test               Result    Unit      Biological Ref. Interval
      Cholesterol        189.0     mg/dL     Desirable : <200
^     CHOD-POD                               Borderline High : 200-239
^                                            High : >240
      Vitamin D          18.2      ng/mL     <20 Deficient
^                                            20-29 Insufficient
^                                            30-100 Sufficient
      Sodium             140       mmol/L    136 - 145`),
    ).toEqual([
      'Cholesterol = 189 mg/dL [..200] ?',
      'Vitamin D = 18.2 ng/mL [30..100] ?',
      'Sodium = 140 mmol/L [136..145]',
    ]);
  });

  it('gives a row the tiers that are centred on it', () => {
    expect(
      read(`
      Sodium             140       mmol/L    136 - 145
                                             Normal: <150
^     Triglycerides      121       mg/dL     Borderline: 150-199
^                                            High: 200-499
      Potassium          4.1       mmol/L    3.5 - 5.1`),
    ).toEqual([
      'Sodium = 140 mmol/L [136..145]',
      'Triglycerides = 121 mg/dL [..150] ?',
      'Potassium = 4.1 mmol/L [3.5..5.1]',
    ]);
  });

  it('gives each row the limits that stand half a line above it', () => {
    expect(
      read(`
      Test       Result    Unit     Reference range
                                    11.9       15.4
~     HGB        8.8       g/dL
~                                   31         45
~     HCT        24.8      %`),
    ).toEqual(['HGB = 8.8 g/dL [11.9..15.4]', 'HCT = 24.8 % [31..45]']);
  });

  it('finds a labelled range in a name', () => {
    expect(read('T.C.M.H. (N: 26 à 33) :    31,3 pg')).toEqual(['T.C.M.H. = 31.3 pg [26..33]']);
  });

  it('takes no age for a range', () => {
    expect(read('PSA     1.2    ng/mL     50-59 years: <3.5')).toEqual(['PSA = 1.2 ng/mL [..3.5]']);
  });
});
