import { matchBiomarker } from '@steadwell/catalogue/biomarkers';
import { type Report, type ReportRow, UNREADABLE_REPORT } from '@steadwell/lab-reader';

import type { Background } from '../../src/features/labs/draft/background';
import { redraft } from '../../src/features/labs/draft/redraft';
import { datingOf, firstDraft } from '../../src/features/labs/intake/firstDraft';
import { splitReports } from '../../src/features/labs/intake/splitReports';

const SAMPLE_DATE = '2026-03-02';

export const NO_HISTORY: Background = {
  sex: null,
  birthDate: null,
  details: {},
  shared: null,
  uploadDate: SAMPLE_DATE,
  approved: [],
  batch: [],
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

type ReadPage = Partial<Report['pages'][number]> & { rows: Partial<ReportRow>[] };

export function aReadFile(...pages: ReadPage[]) {
  const report: Report = {
    ...UNREADABLE_REPORT,
    pages: pages.map((page, index) => ({
      number: index + 1,
      sampleDate: null,
      sampleDateChoices: [],
      problem: null,
      ...page,
    })),
    rows: pages.flatMap(({ rows }, index) => rows.map((row) => aReadRow({ ...row, page: index + 1 }))),
  };
  return { report, pictures: [] };
}

export function aDraft(...rows: Partial<ReportRow>[]) {
  const [pages = []] = splitReports([aReadFile({ rows })], SAMPLE_DATE);
  return redraft(firstDraft(pages, datingOf(pages, SAMPLE_DATE, SAMPLE_DATE), []), NO_HISTORY);
}
