import type { PrintedRow } from '@steadwell/lab-reader/testing';

const LINES = [
  ['Haemoglobin', '13.6', 'g/dL', '12.0-15.5'],
  ['Haematocrit', '41', '%', '36-46'],
  ['Red blood cells', '4.6', '10^12/L', '3.9-5.2'],
  ['MCV', '89', 'fL', '80-100'],
  ['MCH', '29.6', 'pg', '27-33'],
  ['White blood cells', '6.1', '10^9/L', '4.0-10.0'],
  ['Platelets', '262', '10^9/L', '150-400'],
  ['Glucose', '7.1', 'mmol/L', '3.9-5.5'],
  ['HbA1c', '5.4', '%', '4.0-5.6'],
  ['Sodium', '140', 'mmol/L', '135-145'],
  ['Potassium', '4.2', 'mmol/L', '3.5-5.1'],
  ['Chloride', '103', 'mmol/L', '98-107'],
  ['Calcium', '2.31', 'mmol/L', '2.15-2.55'],
  ['Magnesium', '0.86', 'mmol/L', '0.70-1.05'],
  ['Creatinine', '71', 'µmol/L', '45-90'],
  ['Urea', '4.9', 'mmol/L', '2.5-7.8'],
  ['Uric acid', '281', 'µmol/L', '140-360'],
  ['ALT', '22', 'U/L', '<35'],
  ['AST', '24', 'U/L', '<35'],
  ['GGT', '19', 'U/L', '<40'],
  ['Alkaline phosphatase', '68', 'U/L', '35-105'],
  ['Total bilirubin', '9', 'µmol/L', '<21'],
  ['Albumin', '44', 'g/L', '35-52'],
  ['Total cholesterol', '4.8', 'mmol/L', '<5.2'],
  ['HDL cholesterol', '1.5', 'mmol/L', '>1.2'],
  ['LDL cholesterol', '2.7', 'mmol/L', '<3.0'],
  ['Triglycerides', '1.3', 'mmol/L', '<1.7'],
  ['Ferritin', '11', 'µg/L', '15-150'],
  ['TSH', '1.9', 'mIU/L', '0.4-4.0'],
  ['CRP', '<0.5', 'mg/L', '<5'],
] as const;

/** A made-up report of thirty results, in which glucose is high and ferritin is low. */
export const CHECK_UP: readonly PrintedRow[] = LINES.map(([name, value, unit, range]) => ({
  name,
  value,
  unit,
  range,
}));
