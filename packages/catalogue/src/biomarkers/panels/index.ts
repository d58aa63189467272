import { AUTOANTIBODIES } from './autoantibodies';
import { BLOOD_GASES } from './bloodGases';
import { BLOOD_INFECTIONS } from './bloodInfections';
import { BLOOD_TYPES } from './bloodTypes';
import { CLOTTING } from './clotting';
import { ELECTROLYTES } from './electrolytes';
import { GERMS } from './germs';
import { GLUCOSE } from './glucose';
import { GLUCOSE_CONTROL } from './glucoseControl';
import { HEART } from './heart';
import { HEPATITIS } from './hepatitis';
import { IMMUNITY } from './immunity';
import { INFECTIONS } from './infections';
import { INFLAMMATION } from './inflammation';
import { IRON } from './iron';
import { KIDNEY } from './kidney';
import { KIDNEY_WASTE } from './kidneyWaste';
import { LIPIDS } from './lipids';
import { LIVER } from './liver';
import { MEDICINE_LEVELS } from './medicineLevels';
import { OTHER_HORMONES } from './otherHormones';
import { OTHER_WHITE_CELLS } from './otherWhiteCells';
import { PANCREAS } from './pancreas';
import { PLATELETS } from './platelets';
import { POISONS } from './poisons';
import { PROTEINS } from './proteins';
import { RED_CELLS } from './redCells';
import { SEX_HORMONES } from './sexHormones';
import { STOOL } from './stool';
import { THYROID } from './thyroid';
import { TRACE_ELEMENTS } from './traceElements';
import { TUMOUR_MARKERS } from './tumourMarkers';
import { URINE_CHEMISTRY } from './urineChemistry';
import { URINE_MICROSCOPY } from './urineMicroscopy';
import { URINE_STRIP } from './urineStrip';
import { VITAMINS } from './vitamins';
import { WHITE_CELLS } from './whiteCells';

/** In the order in which results are shown. */
export const PANELS = [
  RED_CELLS,
  WHITE_CELLS,
  OTHER_WHITE_CELLS,
  PLATELETS,
  BLOOD_TYPES,
  GLUCOSE,
  GLUCOSE_CONTROL,
  LIPIDS,
  KIDNEY,
  KIDNEY_WASTE,
  ELECTROLYTES,
  BLOOD_GASES,
  LIVER,
  PANCREAS,
  PROTEINS,
  IRON,
  THYROID,
  VITAMINS,
  INFLAMMATION,
  HEART,
  CLOTTING,
  SEX_HORMONES,
  OTHER_HORMONES,
  TRACE_ELEMENTS,
  IMMUNITY,
  AUTOANTIBODIES,
  TUMOUR_MARKERS,
  HEPATITIS,
  INFECTIONS,
  BLOOD_INFECTIONS,
  GERMS,
  MEDICINE_LEVELS,
  POISONS,
  URINE_STRIP,
  URINE_MICROSCOPY,
  URINE_CHEMISTRY,
  STOOL,
] as const;
