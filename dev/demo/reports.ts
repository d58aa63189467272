import type { PrintedReport, PrintedRow } from '@steadwell/lab-reader/testing';

/** How one laboratory prints a test: name, unit, range, decimals, and the factor and offset from SI units. */
type Style = readonly [
  name: string,
  unit: string,
  range: string,
  decimals: number,
  factor?: number,
  offset?: number,
];

interface DemoTest {
  readonly si: Style;
  readonly conventional: Style;
  /** In SI units, one for each report. */
  readonly values: readonly number[];
}

export const REPORT_DAYS_AGO = [730, 620, 520, 410, 300, 205, 110, 16, 1];
const BY_SECOND_LABORATORY = new Set([2, 3, 5]);

const TESTS: readonly DemoTest[] = [
  {
    si: ['Total cholesterol', 'mmol/L', '<5.0', 1],
    conventional: ['Cholesterol, Total', 'mg/dL', '<200', 0, 38.67],
    values: [6.7, 6.8, 5.7, 5.6, 4.9, 4.6, 4.5, 4.4, 4.4],
  },
  {
    si: ['LDL cholesterol', 'mmol/L', '<3.0', 1],
    conventional: ['LDL-C', 'mg/dL', '<100', 0, 38.67],
    values: [4.5, 4.6, 3.4, 3.5, 2.8, 2.5, 2.4, 2.3, 2.3],
  },
  {
    si: ['HDL cholesterol', 'mmol/L', '>1.2', 2],
    conventional: ['HDL-C', 'mg/dL', '>45', 0, 38.67],
    values: [1.22, 1.25, 1.32, 1.29, 1.34, 1.4, 1.42, 1.46, 1.45],
  },
  {
    si: ['Triglycerides', 'mmol/L', '<1.7', 1],
    conventional: ['Triglycerides', 'mg/dL', '<150', 0, 88.57],
    values: [2.2, 2.1, 2, 1.8, 1.6, 1.5, 1.5, 1.4, 1.4],
  },
  {
    si: ['Fasting glucose', 'mmol/L', '3.9-5.5', 1],
    conventional: ['Glucose', 'mg/dL', '70-99', 0, 18.016],
    values: [5.2, 5.4, 6.1, 7.1, 7.6, 6.6, 5.9, 5.4, 5.4],
  },
  {
    si: ['HbA1c', 'mmol/mol', '20-41', 0],
    conventional: ['Hemoglobin A1c', '%', '4.0-5.6', 1, 0.09148, 2.152],
    values: [39, 41, 44, 49, 54, 49, 46, 44, 44],
  },
  {
    si: ['Creatinine', 'umol/L', '45-84', 0],
    conventional: ['Creatinine', 'mg/dL', '0.57-1.00', 2, 0.01131],
    values: [68, 70, 71, 69, 75, 77, 74, 76, 75],
  },
  {
    si: ['eGFR', 'mL/min/1.73m2', '>60', 0],
    conventional: ['eGFR', 'mL/min/1.73m2', '>59', 0],
    values: [91, 88, 86, 89, 80, 78, 81, 79, 80],
  },
  {
    si: ['Potassium', 'mmol/L', '3.5-5.1', 1],
    conventional: ['Potassium', 'mmol/L', '3.5-5.2', 1],
    values: [4.1, 4.2, 4, 4.2, 4.5, 4.6, 4.4, 4.5, 4.6],
  },
  {
    si: ['ALT', 'U/L', '<35', 0],
    conventional: ['ALT (SGPT)', 'IU/L', '0-32', 0],
    values: [22, 24, 29, 27, 33, 30, 28, 26, 27],
  },
  {
    si: ['Haemoglobin', 'g/L', '120-155', 0],
    conventional: ['Hemoglobin', 'g/dL', '11.7-15.5', 1, 0.1],
    values: [134, 136, 133, 135, 131, 132, 134, 133, 132],
  },
  {
    si: ['Platelets', '10^9/L', '150-400', 0],
    conventional: ['Platelet Count', '10^3/uL', '150-450', 0],
    values: [262, 248, 271, 305, 256, 244, 259, 251, 255],
  },
  {
    si: ['Vitamin B12', 'pmol/L', '145-569', 0],
    conventional: ['Vitamin B12', 'pg/mL', '200-900', 0, 1.355],
    values: [318, 305, 322, 301, 270, 221, 178, 134, 136],
  },
  {
    si: ['Vitamin D (25-OH)', 'nmol/L', '50-125', 0],
    conventional: ['Vitamin D, 25-Hydroxy', 'ng/mL', '20-60', 0, 0.4006],
    values: [44, 47, 55, 41, 32, 61, 78, 82, 84],
  },
  {
    si: ['CRP', 'mg/L', '<5', 1],
    conventional: ['C-Reactive Protein', 'mg/L', '<8', 1],
    values: [2.1, 1.8, 2.4, 14.2, 1.2, 0.9, 0, 0, 0.7],
  },
];

function rowOf([name, unit, range, decimals, factor = 1, offset = 0]: Style, value: number): PrintedRow {
  return { name, unit, range, value: value === 0 ? '<0.5' : (value * factor + offset).toFixed(decimals) };
}

/** The invented report at this position in `REPORT_DAYS_AGO`. */
export function demoReport(position: number, sampleDate: string): PrintedReport {
  const isSecond = BY_SECOND_LABORATORY.has(position);
  return {
    sampleDate,
    patient: 'Maya Example',
    laboratory: isSecond ? 'Lakeside Diagnostics' : 'Harbour Street Laboratory',
    rows: TESTS.map(({ si, conventional, values }) =>
      rowOf(isSecond ? conventional : si, values[position] ?? 0),
    ),
  };
}
