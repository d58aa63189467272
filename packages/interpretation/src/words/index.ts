import type { BiomarkerId } from '@steadwell/catalogue/biomarkers';
import type { Words } from '../meaning';
import { AUTOANTIBODIES_WORDS } from './autoantibodies';
import { BLOOD_GASES_WORDS } from './bloodGases';
import { BLOOD_INFECTIONS_WORDS } from './bloodInfections';
import { BLOOD_TYPES_WORDS } from './bloodTypes';
import { CLOTTING_WORDS } from './clotting';
import { ELECTROLYTES_WORDS } from './electrolytes';
import { GERMS_WORDS } from './germs';
import { GLUCOSE_WORDS } from './glucose';
import { GLUCOSE_CONTROL_WORDS } from './glucoseControl';
import { HEART_WORDS } from './heart';
import { HEPATITIS_WORDS } from './hepatitis';
import { IMMUNITY_WORDS } from './immunity';
import { INFECTIONS_WORDS } from './infections';
import { INFLAMMATION_WORDS } from './inflammation';
import { IRON_WORDS } from './iron';
import { KIDNEY_WORDS } from './kidney';
import { KIDNEY_WASTE_WORDS } from './kidneyWaste';
import { LIPIDS_WORDS } from './lipids';
import { LIVER_WORDS } from './liver';
import { MEDICINE_LEVELS_WORDS } from './medicineLevels';
import { OTHER_HORMONES_WORDS } from './otherHormones';
import { OTHER_WHITE_CELLS_WORDS } from './otherWhiteCells';
import { PANCREAS_WORDS } from './pancreas';
import { PLATELETS_WORDS } from './platelets';
import { POISONS_WORDS } from './poisons';
import { PROTEINS_WORDS } from './proteins';
import { RED_CELLS_WORDS } from './redCells';
import { SEX_HORMONES_WORDS } from './sexHormones';
import { STOOL_WORDS } from './stool';
import { THYROID_WORDS } from './thyroid';
import { TRACE_ELEMENTS_WORDS } from './traceElements';
import { TUMOUR_MARKERS_WORDS } from './tumourMarkers';
import { URINE_CHEMISTRY_WORDS } from './urineChemistry';
import { URINE_MICROSCOPY_WORDS } from './urineMicroscopy';
import { URINE_STRIP_WORDS } from './urineStrip';
import { VITAMINS_WORDS } from './vitamins';
import { WHITE_CELLS_WORDS } from './whiteCells';

export const WORDS: Readonly<Record<BiomarkerId, Words>> = {
  ...RED_CELLS_WORDS,
  ...WHITE_CELLS_WORDS,
  ...OTHER_WHITE_CELLS_WORDS,
  ...PLATELETS_WORDS,
  ...BLOOD_TYPES_WORDS,
  ...GLUCOSE_WORDS,
  ...GLUCOSE_CONTROL_WORDS,
  ...LIPIDS_WORDS,
  ...KIDNEY_WORDS,
  ...KIDNEY_WASTE_WORDS,
  ...ELECTROLYTES_WORDS,
  ...BLOOD_GASES_WORDS,
  ...LIVER_WORDS,
  ...PANCREAS_WORDS,
  ...PROTEINS_WORDS,
  ...IRON_WORDS,
  ...THYROID_WORDS,
  ...VITAMINS_WORDS,
  ...INFLAMMATION_WORDS,
  ...HEART_WORDS,
  ...CLOTTING_WORDS,
  ...SEX_HORMONES_WORDS,
  ...OTHER_HORMONES_WORDS,
  ...TRACE_ELEMENTS_WORDS,
  ...IMMUNITY_WORDS,
  ...AUTOANTIBODIES_WORDS,
  ...TUMOUR_MARKERS_WORDS,
  ...HEPATITIS_WORDS,
  ...INFECTIONS_WORDS,
  ...BLOOD_INFECTIONS_WORDS,
  ...GERMS_WORDS,
  ...MEDICINE_LEVELS_WORDS,
  ...POISONS_WORDS,
  ...URINE_STRIP_WORDS,
  ...URINE_MICROSCOPY_WORDS,
  ...URINE_CHEMISTRY_WORDS,
  ...STOOL_WORDS,
};
