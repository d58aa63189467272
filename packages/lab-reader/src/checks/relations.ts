import type { BiomarkerId } from '@steadwell/catalogue/biomarkers';

import type { Doubt } from '../doubts';

/** Results of which the first follows from the others. Values are in the catalogue's standard units. */
export interface Relation {
  /** A part may go by several tests. Null for a constant. */
  readonly whole: BiomarkerId | null;
  readonly parts: readonly (BiomarkerId | readonly BiomarkerId[])[];
  /** Parts that count where they are printed. */
  readonly extras?: readonly BiomarkerId[];
  /** Rises or falls steadily with each part. Without a `whole`, it should come to 1. */
  readonly compute: (...parts: number[]) => number;
  /** How far apart the two may be beyond rounding, as a share, before they disagree. */
  readonly slack: number;
  readonly doubt: Doubt;
}

const CELLS = ['neutrophils', 'lymphocytes', 'monocytes', 'eosinophils', 'basophils'] as const;
const LDL = ['ldl', 'ldlCalculated'] as const;

const total = (...parts: number[]): number => parts.reduce((sum, part) => sum + part, 0);
const difference = (a: number, b: number): number => a - b;
const quotient = (a: number, b: number): number => a / b;

function group(
  doubt: Doubt,
  slack: number,
  relations: readonly Omit<Relation, 'doubt' | 'slack'>[],
): Relation[] {
  return relations.map((relation) => ({ ...relation, doubt, slack }));
}

export const RELATIONS: readonly Relation[] = [
  ...group('redCellsDisagree', 0.03, [
    { whole: 'mcv', parts: ['haematocrit', 'redCells'], compute: (share, count) => (1000 * share) / count },
    { whole: 'mch', parts: ['haemoglobin', 'redCells'], compute: quotient },
    { whole: 'mchc', parts: ['haemoglobin', 'haematocrit'], compute: quotient },
    { whole: 'mchc', parts: ['mch', 'mcv'], compute: (mass, volume) => (1000 * mass) / volume },
  ]),
  ...group('whiteCellsDisagree', 0.03, [
    {
      whole: null,
      parts: ['neutrophilsPercent', 'lymphocytesPercent', 'monocytesPercent', 'eosinophilsPercent'],
      extras: [
        'basophilsPercent',
        'bandsPercent',
        'immatureGranulocytesPercent',
        'reactiveLymphocytesPercent',
        'metamyelocytes',
        'myelocytes',
        'promyelocytes',
        'blasts',
        'largeUnstainedCells',
      ],
      compute: (...shares) => total(...shares) / 100,
    },
    {
      whole: null,
      parts: ['granulocytesPercent', 'lymphocytesPercent', 'midCellsPercent'],
      compute: (...shares) => total(...shares) / 100,
    },
    ...CELLS.map((cells) => ({
      whole: cells,
      parts: [`${cells}Percent`, 'whiteCells'] as const,
      compute: (share: number, count: number) => (share * count) / 100,
    })),
  ]),
  ...group('lipidsDisagree', 0.03, [
    { whole: 'nonHdl', parts: ['cholesterol', 'hdl'], compute: difference },
    { whole: 'cholesterolRatio', parts: ['cholesterol', 'hdl'], compute: quotient },
    { whole: 'ldlHdlRatio', parts: [[...LDL, 'ldlDirect'], 'hdl'], compute: quotient },
  ]),
  // Laboratories estimate LDL by several formulas, or measure it without saying so.
  ...group('lipidsDisagree', 0.15, [
    { whole: 'cholesterol', parts: [LDL, 'hdl', 'vldl'], compute: total },
    {
      whole: 'cholesterol',
      parts: [LDL, 'hdl', 'triglycerides'],
      compute: (ldl, hdl, fats) => ldl + hdl + fats / 2.2,
    },
  ]),
  ...group('bilirubinDisagrees', 0.03, [
    { whole: 'bilirubin', parts: ['directBilirubin', 'indirectBilirubin'], compute: total },
  ]),
  ...group('proteinsDisagree', 0.03, [
    { whole: 'globulin', parts: ['totalProtein', 'albumin'], compute: difference },
    { whole: 'albuminGlobulinRatio', parts: ['albumin', 'globulin'], compute: quotient },
  ]),
];
