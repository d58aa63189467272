import type { Pattern } from '../rules';
import { ACIDS } from './acidBalance';
import { ANAEMIAS } from './anaemia';
import { BONE } from './bone';
import { CELL_COUNTS } from './cellCounts';
import { CHILDHOOD } from './childhood';
import { CLOTTING_PATTERNS } from './clotting';
import { FOLLOW_UP } from './followUp';
import { HEART_AND_MUSCLE } from './heartAndMuscle';
import { HORMONES } from './hormones';
import { INFECTIONS } from './infections';
import { INFLAMMATION } from './inflammation';
import { KIDNEYS } from './kidneys';
import { LIPIDS } from './lipids';
import { LIVER_PATTERNS } from './liver';
import { LIVER_INJURY } from './liverInjury';
import { MARROW } from './marrow';
import { MEDICINE_LEVELS } from './medicineLevels';
import { MEDICINE_SAFETY } from './medicineSafety';
import { NUTRIENTS } from './nutrients';
import { PREGNANCY_CARE } from './pregnancyCare';
import { PREGNANCY_DANGERS } from './pregnancyDangers';
import { SALTS } from './salts';
import { BLOOD_SUGAR } from './sugar';
import { THYROID } from './thyroid';
import { MILD_KIDNEY_AND_URINE } from './urine';

/** In the order in which they take rows: what explains other results stands before them. */
export const SUBJECTS: Readonly<Record<string, readonly Pattern[]>> = {
  'Pregnancy: dangers': PREGNANCY_DANGERS,
  'Pregnancy: usual care': PREGNANCY_CARE,
  Childhood: CHILDHOOD,
  'Medicine levels': MEDICINE_LEVELS,
  'Medicine safety': MEDICINE_SAFETY,
  Clotting: CLOTTING_PATTERNS,
  'Bone marrow': MARROW,
  'Acid balance': ACIDS,
  'Heart, muscle and pancreas': HEART_AND_MUSCLE,
  Infections: INFECTIONS,
  'Liver injury': LIVER_INJURY,
  Anaemia: ANAEMIAS,
  Thyroid: THYROID,
  Kidneys: KIDNEYS,
  Salts: SALTS,
  'Mild kidney findings and urine': MILD_KIDNEY_AND_URINE,
  'Iron and vitamins': NUTRIENTS,
  Bone: BONE,
  'Blood sugar': BLOOD_SUGAR,
  Liver: LIVER_PATTERNS,
  Lipids: LIPIDS,
  'Hormones and prostate': HORMONES,
  Inflammation: INFLAMMATION,
  'Cell counts': CELL_COUNTS,
  'Trends and targets': FOLLOW_UP,
};

export const PATTERNS: readonly Pattern[] = Object.values(SUBJECTS).flat();
