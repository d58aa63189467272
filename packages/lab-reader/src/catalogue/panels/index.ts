import { BLOOD_TYPES } from './bloodTypes';
import { ELECTROLYTES } from './electrolytes';
import { GLUCOSE } from './glucose';
import { GLUCOSE_CONTROL } from './glucoseControl';
import { INFLAMMATION } from './inflammation';
import { IRON } from './iron';
import { KIDNEY } from './kidney';
import { KIDNEY_WASTE } from './kidneyWaste';
import { LIPIDS } from './lipids';
import { LIVER } from './liver';
import { OTHER_WHITE_CELLS } from './otherWhiteCells';
import { PANCREAS } from './pancreas';
import { PLATELETS } from './platelets';
import { PROTEINS } from './proteins';
import { RED_CELLS } from './redCells';
import { THYROID } from './thyroid';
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
  LIVER,
  PANCREAS,
  PROTEINS,
  IRON,
  THYROID,
  VITAMINS,
  INFLAMMATION,
] as const;
