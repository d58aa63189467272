import { type ReportRow, UNREADABLE_REPORT } from '@steadwell/lab-reader';
import { matchBiomarker } from '@steadwell/catalogue/biomarkers';

import { draftFromReport } from '../../src/features/labs/draft/draft';

export const NO_HISTORY = {
  patient: { sex: null, ageYears: null, fasting: null, pregnant: null, comment: null, medicines: null },
  earlier: [],
};

/** A high glucose, unless the overrides say otherwise. */
function aReadRow({ printedName = 'Glucose', unit = 'mmol/L', ...overrides }: Partial<ReportRow>): ReportRow {
  return {
    printedName,
    unit,
    code: matchBiomarker({ name: printedName, unit })?.entry.code ?? null,
    value: 7.1,
    comparator: null,
    text: null,
    refLow: 3.9,
    refHigh: 5.5,
    refText: '3.9-5.5',
    flag: 'high',
    standard: null,
    sampleDate: null,
    timing: null,
    earlier: [],
    needsCheck: false,
    checkReasons: [],
    page: 1,
    box: { x: 0.1, y: 0.2, width: 0.8, height: 0.02 },
    ...overrides,
  };
}

export function aDraft(...rows: Partial<ReportRow>[]) {
  return draftFromReport(
    { ...UNREADABLE_REPORT, pages: [], rows: rows.map(aReadRow) },
    '2026-03-02',
    NO_HISTORY,
  );
}
