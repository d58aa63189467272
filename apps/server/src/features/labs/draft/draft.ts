import { randomUUID } from 'node:crypto';

import type { Biomarker, RowSource } from '@steadwell/domain/labs';
import type { CalendarDate } from '@steadwell/domain/records';
import type { Report, ReportRow } from '@steadwell/lab-reader';
import { analyteOf, criticalSide, entryByCode, standardValue } from '@steadwell/catalogue/biomarkers';
import { draftReport } from '@steadwell/interpretation';

import type { PatientHistory } from '../patientHistory';
import { draftedWording, redrafted, type Wording } from './wording';

type CatalogueFacts = Pick<Biomarker, 'name' | 'critical' | 'standard' | 'analyte'>;

/** What the report says about one test. Everything else on a row follows from it. */
export type PrintedFacts = Omit<Biomarker, keyof CatalogueFacts | 'id' | 'labResultId' | 'explanation'>;
export type Facts = PrintedFacts & CatalogueFacts;

export interface Row {
  readonly id: string;
  readonly facts: Facts;
  readonly explanation: Wording;
  readonly needsCheck: boolean;
  readonly checkReasons: readonly string[];
  readonly source: RowSource | null;
  /** Removed rows stay in the draft, so that a reviewer can bring them back. */
  readonly removed: boolean;
}

/** The interpretation that reviewers work on. Approval releases a copy of it. */
export interface Draft {
  readonly sampleDate: CalendarDate;
  readonly printedDate: CalendarDate | null;
  readonly summary: Wording;
  readonly rows: readonly Row[];
}

export function keptRows(draft: Draft): Row[] {
  return draft.rows.filter((row) => !row.removed);
}

export function factsOf(draft: Draft): Facts[] {
  return keptRows(draft).map((row) => row.facts);
}

export function withCatalogueFacts(printed: PrintedFacts): Facts {
  const entry = printed.code === null ? null : entryByCode(printed.code);
  if (!entry)
    return { ...printed, name: printed.printedName, critical: false, standard: null, analyte: null };
  return {
    ...printed,
    name: entry.name,
    critical: criticalSide(entry, printed) !== null,
    standard: printed.value === null ? null : standardValue(entry, printed.value, printed.unit),
    analyte: analyteOf(entry, printed.unit),
  };
}

function rowFromReport(read: ReportRow): Row {
  const { code, printedName, value, comparator, text, unit, refLow, refHigh, refText, flag } = read;
  return {
    id: randomUUID(),
    facts: withCatalogueFacts({
      code,
      printedName,
      value,
      comparator,
      text,
      unit,
      refLow,
      refHigh,
      refText,
      flag,
    }),
    explanation: draftedWording(''),
    needsCheck: read.needsCheck,
    checkReasons: read.checkReasons,
    source: { page: read.page, box: read.box },
    removed: false,
  };
}

/** Every text is drafted again, since one row's explanation can speak of another row. */
export function redraft(draft: Draft, { patient, earlier }: PatientHistory): Draft {
  const { explanations, summary } = draftReport({
    rows: factsOf(draft),
    sampleDate: draft.sampleDate,
    patient: {
      ...patient,
      sex: patient.sex === 'other' ? null : patient.sex,
      medicines: patient.medicines?.map((name) => ({ name })),
    },
    earlier: earlier.map((report) => ({ sampleDate: report.sampleDate, rows: factsOf(report) })),
  });
  const texts = new Map(keptRows(draft).map((row, index) => [row.id, explanations[index]]));
  return {
    ...draft,
    summary: redrafted(draft.summary, summary),
    rows: draft.rows.map((row) => ({
      ...row,
      explanation: redrafted(row.explanation, texts.get(row.id) ?? row.explanation.drafted),
    })),
  };
}

export function draftFromReport(report: Report, sampleDate: CalendarDate, history: PatientHistory): Draft {
  const rows = report.rows.map(rowFromReport);
  return redraft({ sampleDate, printedDate: report.sampleDate, summary: draftedWording(''), rows }, history);
}
