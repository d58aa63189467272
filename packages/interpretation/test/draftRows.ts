import { flagOf, type Comparator, type Flag } from '@steadwell/domain/labs';

import { matchBiomarker } from '@steadwell/catalogue/biomarkers';
import {
  type DraftInput,
  draftReport,
  type DraftRow,
  type EarlierReport,
  type PatientContext,
  type ReportDraft,
  wholeText,
} from '../src';

type Range = readonly [low: number | null, high: number | null];

export function numberRow(
  printedName: string,
  value: number,
  unit: string,
  [refLow, refHigh]: Range = [null, null],
  comparator: Comparator | null = null,
): DraftRow {
  const code = matchBiomarker({ name: printedName, unit })?.entry.code ?? null;
  const ranged = { value, comparator, refLow, refHigh };
  return { ...ranged, code, printedName, unit, text: null, refText: null, flag: flagOf(ranged) };
}

export function wordRow(printedName: string, text: string, flag: Flag | null): DraftRow {
  const code = matchBiomarker({ name: printedName, unit: '', inWords: true })?.entry.code ?? null;
  return { ...numberRow(printedName, 0, ''), code, value: null, text, flag };
}

export const SAMPLE_DATE = '2027-06-15';

export function draftOf(
  rows: readonly DraftRow[],
  patient: Partial<PatientContext> = {},
  earlier: readonly EarlierReport[] = [],
  review: Partial<DraftInput> = {},
): ReportDraft {
  const unsaid = { sex: null, ageYears: null, fasting: null, pregnant: null };
  return draftReport({
    rows,
    sampleDate: SAMPLE_DATE,
    patient: { ...unsaid, ...patient },
    earlier,
    ...review,
  });
}

export function everyText(draft: ReportDraft): string {
  return [wholeText(draft), ...draft.explanations].join('\n');
}
