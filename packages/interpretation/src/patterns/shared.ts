import {
  aboveRange,
  agedFrom,
  all,
  any,
  atLeast,
  beforeWeek,
  belowRange,
  given,
  has,
  high,
  homeFever,
  low,
  male,
  missing,
  normal,
  not,
  note,
  positive,
  under,
} from '../rules';

// Groups of tests and criteria that several subjects use.

export const RED_CELLS = ['haemoglobin', 'haematocrit', 'redCells'] as const;
export const CELL_SIZE = ['mcv', 'mch', 'mchc', 'rdw', 'rdwSd'] as const;
export const WHITE_CELLS = ['whiteCells', 'neutrophils', 'neutrophilsPercent', 'granulocytes'] as const;
export const YOUNG_RED_CELLS = ['reticulocytes', 'reticulocytesPercent'] as const;
export const KIDNEY = ['creatinine', 'egfr', 'urea', 'bunCreatinineRatio', 'cystatinC'] as const;
export const BILIRUBINS = ['bilirubin', 'directBilirubin', 'indirectBilirubin'] as const;
export const LIVER = ['alt', 'ast', 'alp', 'ggt', ...BILIRUBINS] as const;
export const CLOTTING = ['inr', 'prothrombinTime', 'prothrombinActivity', 'aptt'] as const;
export const SUGAR = [
  'glucose',
  'glucoseAfterMeal',
  'glucoseOneHour',
  'glucoseTwoHours',
  'hba1c',
  'averageGlucose',
  'urineGlucoseStrip',
  'urineGlucose',
] as const;
export const CHOLESTEROL = [
  'cholesterol',
  'ldl',
  'nonHdl',
  'apoB',
  'cholesterolRatio',
  'ldlHdlRatio',
  'ldlParticles',
] as const;
export const THYROID_HORMONES = ['freeT4', 'freeT3', 'totalT4', 'totalT3', 'freeT4Index'] as const;
export const THYROID_ANTIBODIES = ['tpoAntibodies', 'thyroglobulinAntibodies'] as const;
export const CALCIUMS = ['calcium', 'adjustedCalcium', 'ionisedCalcium'] as const;
export const ACID_BALANCE = ['bicarbonate', 'anionGap', 'bloodPh', 'pco2', 'baseExcess', 'chloride'] as const;
export const URINE_PROTEIN = [
  'albuminCreatinineRatio',
  'proteinCreatinineRatio',
  'urineProteinDaily',
  'urineProteinStrip',
  'urineProtein',
  'urineAlbumin',
] as const;
export const URINE_BLOOD = ['urineBlood', 'urineRedCells', 'urineRedCellCount'] as const;
export const URINE_PUS = ['leukocyteEsterase', 'urineWhiteCells', 'urineWhiteCellCount'] as const;
export const PROLACTIN = ['prolactin', 'prolactinMass'] as const;
export const D_DIMER = ['dDimerFeu', 'dDimerDdu'] as const;

export const DIURETICS = ['thiazide', 'loopDiuretic'] as const;
export const ANTICOAGULANTS = ['warfarin', 'directAnticoagulant', 'heparin'] as const;
export const BLEEDING_MEDICINES = [...ANTICOAGULANTS, 'antiplatelet', 'nsaid'] as const;
export const KIDNEY_MEDICINES = [
  'reninBlocker',
  'nsaid',
  ...DIURETICS,
  'potassiumSparing',
  'trimethoprim',
  'kidneyStraining',
  'transplant',
  'sglt2Inhibitor',
  'lithium',
] as const;
export const MARROW_MEDICINES = [
  'chemotherapy',
  'methotrexate',
  'immuneSuppressant',
  'hydroxycarbamide',
  'otherMarrow',
  'antithyroid',
  'clozapine',
  'carbamazepine',
  'trimethoprim',
] as const;
export const LIVER_MEDICINES = [
  'liverStraining',
  'methotrexate',
  'immuneSuppressant',
  'valproate',
  'carbamazepine',
  'phenytoin',
  'amiodarone',
  'antithyroid',
  'retinoid',
  'checkpointInhibitor',
] as const;

export const inflamed = high('crp', 'esr');
export const feverish = any(has('fever'), homeFever);
export const notAnaemic = not(low('haemoglobin'));
export const lowIronStores = any(belowRange('ferritin'), under('ferritin', 15));
export const LOW_IRON = any(
  lowIronStores,
  under('ferritin', 30),
  all(missing('ferritin'), low('transferrinSaturation'), not(inflamed)),
);
export const ironShortage = any(
  belowRange('ferritin', 'iron', 'transferrinSaturation', 'reticulocyteHb', 'mcv', 'mch', 'mchc'),
  aboveRange('tibc', 'uibc', 'transferrin', 'transferrinReceptor', 'rdw', 'rdwSd'),
);
export const withoutPeriods = all(agedFrom(18), any(male, agedFrom(52), has('the menopause behind them')));
export const slowKidneys = any(under('egfr', 60), high('creatinine'), has('kidney disease'));
export const ketones = any(atLeast('hydroxybutyrate', 1.5), atLeast('urineKetones', 2));
export const acidBlood = any(under('bicarbonate', 18), under('bloodPh', 7.3));

/** Total calcium counts only where nothing better is known. */
const ONLY_TOTAL_CALCIUM = missing('adjustedCalcium', 'ionisedCalcium');
export const highCalcium = any(
  high('adjustedCalcium', 'ionisedCalcium'),
  given(high('calcium'), ONLY_TOTAL_CALCIUM),
);
export const lowCalcium = any(
  low('ionisedCalcium'),
  given(low('adjustedCalcium'), not(normal('ionisedCalcium'))),
  given(low('calcium'), ONLY_TOTAL_CALCIUM),
);
/** B12 falls in the later months of a pregnancy without any lack. */
export const B12_DIP = given(
  belowRange('vitaminB12'),
  atLeast('vitaminB12', 110),
  not(
    beforeWeek(13),
    high('mcv', 'methylmalonicAcid'),
    under('haemoglobin', 105),
    has('numbness or poor balance', 'a plant-based diet', 'poor absorption'),
  ),
);

export const JAK2_NOTE = note(
  all(positive('jak2'), not(has('an overactive marrow'))),
  'Your JAK2 test is positive, which points to the bone marrow as the cause.',
  'days',
);

export const PERNICIOUS = note(
  positive('intrinsicFactorAntibodies'),
  'Your antibody result is the one seen in pernicious anaemia, which is treated for life.',
);

export const CORRECTED_CALCIUM = note(
  all(belowRange('albumin'), high('adjustedCalcium')),
  'A low albumin hides part of it. Corrected for that, it is {adjustedCalcium}.',
);
