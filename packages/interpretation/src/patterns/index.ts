import type { Pattern } from '../rules';
import { ACIDS } from './acidBalance';
import { ACUTE_INFECTIONS } from './acuteInfections';
import { ADRENAL } from './adrenal';
import { ANAEMIAS } from './anaemia';
import { BLOOD_LOSS } from './bloodLoss';
import { BONE } from './bone';
import { CELL_COUNTS } from './cellCounts';
import { CHILDHOOD } from './childhood';
import { CLOTTING_PATTERNS } from './clotting';
import { DIABETES } from './diabetes';
import { EARLY_PREGNANCY } from './earlyPregnancy';
import { FOLLOW_UP } from './followUp';
import { HEART_AND_MUSCLE } from './heartAndMuscle';
import { HIGH_COUNTS } from './highCounts';
import { HORMONES } from './hormones';
import { INFANCY } from './infancy';
import { INFECTIONS } from './infections';
import { INFLAMMATION } from './inflammation';
import { INHERITED_BLOOD } from './inheritedBlood';
import { KIDNEYS } from './kidneys';
import { KIDNEYS_OVER_TIME } from './kidneysOverTime';
import { LIPIDS } from './lipids';
import { LIVER_PATTERNS } from './liver';
import { LIVER_INJURY } from './liverInjury';
import { MARROW } from './marrow';
import { MEDICINE_LEVELS } from './medicineLevels';
import { MEDICINE_SAFETY } from './medicineSafety';
import { NUTRIENTS } from './nutrients';
import { PLATELET_COUNTS } from './platelets';
import { POTASSIUM } from './potassium';
import { PREGNANCY_CARE } from './pregnancyCare';
import { PREGNANCY_CHANGES } from './pregnancyChanges';
import { PREGNANCY_DANGERS } from './pregnancyDangers';
import { SODIUM } from './sodium';
import { SUGAR_SCREENING } from './sugarScreening';
import { SYMPTOM_PATTERNS } from './symptoms';
import { THYROID } from './thyroid';
import { THYROID_TREATMENT } from './thyroidTreatment';
import { TREATMENT_EFFECTS } from './treatmentEffects';
import { TUMOUR_MARKERS } from './tumourMarkers';
import { MILD_KIDNEY_AND_URINE } from './urine';

/** In the order in which they take rows: what explains other results stands before them. */
export const SUBJECTS: Readonly<Record<string, readonly Pattern[]>> = {
  'Pregnancy: dangers': PREGNANCY_DANGERS,
  'Pregnancy: hCG and medicines': EARLY_PREGNANCY,
  'Pregnancy: usual care': PREGNANCY_CARE,
  'Pregnancy: expected changes': PREGNANCY_CHANGES,
  Infancy: INFANCY,
  Childhood: CHILDHOOD,
  'Medicine levels': MEDICINE_LEVELS,
  'Medicine safety': MEDICINE_SAFETY,
  'Effects of treatment': TREATMENT_EFFECTS,
  Clotting: CLOTTING_PATTERNS,
  'Bone marrow': MARROW,
  'High blood counts': HIGH_COUNTS,
  'Acid balance': ACIDS,
  'Heart, muscle and pancreas': HEART_AND_MUSCLE,
  Infections: INFECTIONS,
  'Sudden infections': ACUTE_INFECTIONS,
  'Liver injury': LIVER_INJURY,
  'Bleeding and haemolysis': BLOOD_LOSS,
  'Inherited red cell traits': INHERITED_BLOOD,
  Anaemia: ANAEMIAS,
  'Thyroid treatment': THYROID_TREATMENT,
  Thyroid: THYROID,
  Kidneys: KIDNEYS,
  'Kidneys over time': KIDNEYS_OVER_TIME,
  'Sodium and refeeding': SODIUM,
  'Potassium and magnesium': POTASSIUM,
  'Mild kidney findings and urine': MILD_KIDNEY_AND_URINE,
  'Iron and vitamins': NUTRIENTS,
  Bone: BONE,
  Diabetes: DIABETES,
  'Blood sugar without known diabetes': SUGAR_SCREENING,
  Liver: LIVER_PATTERNS,
  Lipids: LIPIDS,
  'Adrenal and growth hormones': ADRENAL,
  'Hormones and prostate': HORMONES,
  'Prostate and ovaries': TUMOUR_MARKERS,
  Inflammation: INFLAMMATION,
  'Cell counts': CELL_COUNTS,
  Platelets: PLATELET_COUNTS,
  'Trends and targets': FOLLOW_UP,
  'Symptoms that no result makes safe': SYMPTOM_PATTERNS,
};

export const PATTERNS: readonly Pattern[] = Object.values(SUBJECTS).flat();
