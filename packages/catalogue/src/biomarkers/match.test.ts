import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { isBiomarkerName, matchBiomarker, unitsForName } from './match';
import { specimenOf } from './specimen';

/** Lines of `expected id | printed name | unit | section`. A dash expects no match; "words" is a result in words. */
function mismatches(table: string) {
  return table
    .trim()
    .split('\n')
    .flatMap((line) => {
      const [expected, name = '', unit = '', section] = line.split('|').map((cell) => cell.trim());
      const inWords = unit === 'words';
      const match = matchBiomarker({ name, unit: inWords ? '' : unit, section, inWords });
      const found = match ? `${match.entry.id}${match.unitFits ? '' : ' in a wrong unit'}` : '-';
      return found === expected ? [] : [`${name} [${unit}] gave ${found}`];
    });
}

describe('matchBiomarker', () => {
  it('reads past word order, methods, specimens and bracketed abbreviations', () => {
    const table = `
      fastingGlucose | Glucose, Fasting (Plasma) | mg/dL
      fastingGlucose | BLOOD SUGAR (F) | mg%
      alt | Alanine Aminotransferase (ALT/SGPT) | U/L
      ast | S.G.O.T. | IU/L
      ast | AST (SGOT), Serum (UV without P5P) | U/L
      creatinine | S. Creatinine (Jaffe's kinetic) | mg/dl
      creatinine | Serum creatinine level | umol/L
      sodium | Sodium (Na+) | mEq/L
      sodium | Sodium, S | mmol/L
      hdl | Cholesterol - HDL (Direct) | mg/dL
      ldlCalculated | LDL Chol Calc (NIH) | mg/dL
      freeT4 | Thyroxine (T4), Free, Direct | ng/dL
      tsh | TSH 3rd Generation (Ultrasensitive) | µIU/mL
      tsh | TSH w/reflex to FT4 | mIU/L
      vitaminD | Vitamin D, 25-Hydroxy, Total | ng/mL
      vitaminB12 | Vit. B-12 (Cyanocobalamin) | pg/mL
      hba1c | Haemoglobin A1c level - IFCC standardised | mmol/mol
      hba1c | Glycosylated Hemoglobin (HbA1c) | %
      haematocrit | Packed Cell Volume (PCV/HCT) | %
      whiteCells | Total Leucocyte Count (TLC) | cells/cumm
      neutrophils | Neutrophils (Absolute) | x10E3/uL
      hsCrp | C-Reactive Protein, High Sensitivity | mg/L
      bicarbonate | Carbon Dioxide, Total | mmol/L
      egfr | Estimated GFR | mL/min/1.73m2
      egfrCkdEpi | eGFRcreat (CKD-EPI)/1.73 m*2 | mL/min`;
    expect(mismatches(table)).toEqual([]);
  });

  it('knows German, French, Spanish, Portuguese and Italian names', () => {
    const table = `
      whiteCells | Leukozyten | /nl
      uricAcid | Harnsäure i.S. | mg/dl
      ggt | γ-GT | U/l
      freeT4 | freies Thyroxin (fT4) | pmol/l
      hcg | ß-HCG | mIU/ml
      haemoglobin | Haemoglobin | mmol/l
      neutrophils | Polynucléaires neutrophiles | G/L
      fastingGlucose | Glycémie à jeun | g/L
      alp | Phosphatases alcalines | UI/L
      mchc | C.C.M.H. | g/dL
      transferrinSaturation | Coefficient de saturation de la transferrine | %
      mcv | Volumen corpuscular medio | fL
      directBilirubin | Bilirrubina directa | mg/dL
      crp | Proteína C Reactiva | mg/L
      platelets | Plaquetas | mil/mm³
      eosinophilsPercent | Eosinófilos | %
      potassium | Potássio | mEq/L
      triglycerides | Trigliceridi | mg/dL
      neutrophilsPercent | Granulociti neutrofili | %
      monocytesPercent | Monociti | %
      alp | Fosfatasi alcalina | U/L`;
    expect(mismatches(table)).toEqual([]);
  });

  it('lets the unit decide between tests of one name', () => {
    const table = `
      neutrophilsPercent | Neutrophils | %
      neutrophils | Neutrophils | 10^9/L
      rdw | RDW | %
      rdwSd | RDW | fL
      plateletcrit | PCT | %
      procalcitonin | PCT | ng/mL
      lipoproteinA | Lp(a) | nmol/L
      lipoproteinAMass | Lp(a) | mg/dL
      albumin | ALBUMIN | G/L
      - | PDW | %
      - | K |
      glucose in a wrong unit | Glucose | U/L`;
    expect(mismatches(table)).toEqual([]);
  });

  it('lets the specimen decide', () => {
    const table = `
      urineGlucose | Glucose | mg/dL | Urine routine
      urineGlucose | Glucose (urine) | mg/dL
      urineGlucoseStrip | Glucose | words | Urinalysis
      - | Glucose | words
      glucose | Glucose, serum | mg/dL | Urinalysis
      urineCreatinine | U-Kreatinin | mmol/l
      urineWhiteCells | WBC | /hpf
      urineWhiteCellCount | Leukozyten | /µl | Urinstatus
      urineBlood | Blood | words | urine
      urinePh | pH | | urine
      - | pH |
      - | Colour | words | Stool examination
      - | Magnesium | mg/dL | 24 hour urine
      - | Glucose (CSF) | mg/dL
      - | Protein | g/dL | Pleural fluid
      - | Haemoglobin | mg/dL | Pleural fluid
      tsh | TSH | mIU/L | Urinalysis
      calprotectin | Faecal calprotectin | ug/g`;
    expect(mismatches(table)).toEqual([]);
  });

  it('tells near namesakes apart', () => {
    const table = `
      vldl | VLDL Cholesterol | mg/dL
      nonHdl | Non HDL Cholesterol | mg/dL
      cholesterolRatio | Cholesterol/HDL |
      ldlHdlRatio | LDL / HDL | Ratio
      totalT4 | T4 | µg/dL
      freeT4 | T4 libre | ng/dL
      urea | Blood Urea | mg/dL
      bun | Blood Urea Nitrogen | mg/dL
      ionisedCalcium | Calcium (ionized) | mmol/L
      indirectBilirubin | Bilirubin (Indirect) | mg/dL
      activeVitaminD | 1,25-Dihydroxyvitamin D | pg/mL
      hsTroponinT | Troponin T hs | ng/L
      hbsAg | HBsAg | words
      thyroglobulinAntibodies | Anti-thyroglobulin | IU/mL`;
    expect(mismatches(table)).toEqual([]);
  });

  it('does not guess at tests that it lacks', () => {
    const names = `HDL/LDL Ratio, Triglycerides/HDL, SGOT/SGPT, Urea/Creatinine ratio, Oxidized LDL, LDL (small dense),
      Cortisone, Cortisol (free), Creatine, Homocystine, Proinsulin, Macroprolactin, Insulin antibodies, Vitamin K,
      Vitamin B2, Vitamin D2, Vitamin B6 (active), Digitoxin, Estriol, Dihydrotestosterone, DHEA, IgG4, Sulfhemoglobin,
      Haemoglobin C, Glucose (3 hours), Apolipoprotein E, Acid phosphatase, IgE (peanut), Prothrombin time (control),
      Calcium oxalate, Mean platelet count, Patient name, Page 1 of 2, Sample, Total, Result, Age, Group, Type`;
    expect(names.split(/,\s+/).filter(isBiomarkerName)).toEqual([]);
  });

  it('restores spaces that OCR lost', () => {
    const table = `
      cholesterol | TotalCholesterol | mg/dL
      vldl | VLDLCHOLESTEROL | mg/dL
      nonHdl | NonHDLCholesterol | mg/dL
      mchc | MeanCorpuscularHemoglobinConcentration | g/dL
      freeT4 | FreeT4 | ng/dL
      hba1c | HEMOGLOBINA1C | %
      troponinI | TroponinI | ng/L
      whiteCells | WB C | /nl
      platelets | PLATELETCOUNT | lakhs/cumm
      vitaminB12 | VitaminB12 | pg/mL
      redCells | TotalRBCcount | mill/cumm`;
    expect(mismatches(table)).toEqual([]);
  });

  it.each([
    ['Hemog1obin', 'g/dL', 'haemoglobin'],
    ['Creatinlne', 'mg/dL', 'creatinine'],
    ['Trigiycerides', 'mg/dL', 'triglycerides'],
    ['Potasslum', 'mmol/L', 'potassium'],
    ['Neutropnils', '%', 'neutrophilsPercent'],
    ['Sodiurn', 'mmol/L', 'sodium'],
    ['HbAlc', '%', 'hba1c'],
    ['lron', 'µg/dL', 'iron'],
  ])('corrects %s and says that it did', (name, unit, id) => {
    expect(matchBiomarker({ name, unit })).toMatchObject({ entry: { id }, certainty: 'close' });
  });

  it('asks the reviewer about a D-dimer that names neither FEU nor DDU', () => {
    expect(matchBiomarker({ name: 'D-Dimer', unit: 'ng/mL' })?.doubt).toMatch(/FEU.*DDU/);
    expect(matchBiomarker({ name: 'D-Dimer', unit: 'ng/mL DDU' })).toMatchObject({
      entry: { code: '48066-5' },
      doubt: null,
    });
    expect(matchBiomarker({ name: 'D-Dimer (FEU)', unit: 'mg/L' })).toMatchObject({
      entry: { code: '48065-7' },
      doubt: null,
    });
  });

  it('skips a method in brackets quietly, and any other remark with a question', () => {
    expect(
      matchBiomarker({ name: 'Cholesterol (Cholesterol oxidase, esterase)', unit: 'mg/dL' })?.doubt,
    ).toBeNull();
    expect(matchBiomarker({ name: 'Haemoglobin (SLS)', unit: 'g/dL' })?.doubt).toBeNull();
    expect(matchBiomarker({ name: 'Amylase (drain)', unit: 'U/L' })?.doubt).toContain('(drain)');
  });

  it('answers any text, and never matches a name with an unexplained word', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 200 }), fc.string(), (noise, unit) => {
        expect(matchBiomarker({ name: `Qwxyzzy glucose ${noise}`, unit, section: noise })).toBeNull();
        expect(() => matchBiomarker({ name: noise, unit, section: unit })).not.toThrow();
      }),
      { seed: 6, numRuns: 500 },
    );
  });
});

describe('unitsForName', () => {
  it('gives the units of every test of that name, and none for an unknown one', () => {
    expect(unitsForName('Lymphocytes')).toEqual(expect.arrayContaining(['%', '10^9/L']));
    expect(unitsForName('Zonulin')).toEqual([]);
  });
});

describe('specimenOf', () => {
  it.each([
    ['URINE ROUTINE EXAMINATION', 'urine'],
    ['Biochimie urinaire', 'urine'],
    ['Hämatologie', 'blood'],
    ['Specimen: Serum', 'blood'],
    ['Semen analysis', 'other'],
    ['Harnsäure', null],
    ['Erythrocyte sedimentation rate', null],
    ['Microscopy', null],
    ['Specimens: serum, urine', null],
    ['Sample: EDTA blood, urine', null],
  ])('reads "%s" as %s', (heading, specimen) => {
    expect(specimenOf(heading)).toBe(specimen);
  });
});

describe('specimens and shorthand in a name', () => {
  it.each([
    ['Colesterol HDL / suero', 'mg/dL', 'hdl'],
    ['T.I.B.C', 'µmol/L', 'tibc'],
    ['SR. CREATININE', 'mg/dL', 'creatinine'],
    ['81499 S_Kreatinin', 'µmol/L', 'creatinine'],
    ['81499 U_Kreatinin', 'mmol/L', 'urineCreatinine'],
    ['Sodium Lvl', 'mmol/L', 'sodium'],
    ['pH, UA', '', 'urinePh'],
  ])('reads %s in %s as %s', (name, unit, id) => {
    expect(matchBiomarker({ name, unit })?.entry.id).toBe(id);
  });
});

describe('tests whose name needs its surroundings', () => {
  it.each([
    [{ name: 'pH', unit: '' }, undefined],
    [{ name: 'pH', unit: '', section: 'Urinalysis' }, 'urinePh'],
    [{ name: 'pH', unit: '', section: 'Venous blood gas' }, 'bloodPh'],
    [{ name: 'pH', unit: '', refLow: 7.35 }, 'bloodPh'],
    [{ name: 'Troponin', unit: 'ng/L' }, 'troponinI'],
    [{ name: 'Methanol', unit: 'mg/dL' }, 'methanol'],
    [{ name: 'Ketones', unit: 'mmol/L' }, 'hydroxybutyrate'],
    [{ name: 'Ketones', unit: 'mmol/L', section: 'Urinalysis' }, 'urineKetones'],
    [{ name: 'Culture', unit: '', inWords: true }, undefined],
    [{ name: 'Blood culture', unit: '', inWords: true }, 'bloodCulture'],
    [{ name: 'Chlamydia trachomatis NAAT, urine', unit: '', inWords: true }, 'chlamydia'],
    [{ name: 'Urine hCG', unit: '', inWords: true }, 'urineHcg'],
    [{ name: 'FIT', unit: 'µg Hb/g faeces' }, 'fitAmount'],
    [{ name: 'Lithium (12 h post-dose)', unit: 'mmol/L' }, 'lithium'],
    [{ name: 'Tacrolimus trough', unit: 'ng/mL' }, 'tacrolimus'],
    [{ name: 'Cortisol (9 am)', unit: 'nmol/L' }, 'morningCortisol'],
    [{ name: 'Cortisol 16:00', unit: 'nmol/L' }, 'cortisol'],
    [{ name: 'Glucose (non-fasting)', unit: 'mmol/L' }, 'glucose'],
  ])('takes %o for %s', (test, id) => {
    expect(matchBiomarker(test)?.entry.id).toBe(id);
  });
});
