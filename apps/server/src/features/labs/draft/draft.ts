import { analyteOf, entryByCode, standardValue } from '@steadwell/catalogue/biomarkers';
import type {
  Biomarker,
  Interpretation,
  LabResult,
  Review,
  RowSource,
  UnreadPage,
  Urgency,
} from '@steadwell/domain/labs';
import type { CalendarDate } from '@steadwell/domain/records';
import type { Report } from '@steadwell/lab-reader';

import { NO_WORDS, type Wording } from './wording';

type DerivedFacts = Pick<Biomarker, 'name' | 'critical' | 'standard' | 'analyte'>;

/** What the report says about one test. Everything else on a row follows from it. */
export type PrintedFacts = Omit<
  Biomarker,
  keyof DerivedFacts | 'id' | 'labResultId' | 'explanation' | 'note'
>;
export type Facts = PrintedFacts & DerivedFacts;

export interface Row {
  readonly id: string;
  readonly facts: Facts;
  readonly explanation: Wording;
  readonly note: Wording;
  readonly needsCheck: boolean;
  readonly checkReasons: readonly string[];
  readonly source: RowSource | null;
  /** What the reader made of the row, which tells a corrected match. */
  readonly asRead?: Pick<PrintedFacts, 'printedName' | 'unit' | 'code'>;
  /** The page from which a reviewer typed it. */
  readonly addedFromPage?: number;
  /** Values that were corrected away, and that no text may go on quoting. */
  readonly formerValues?: readonly number[];
  /** Removed rows stay in the draft, so that a reviewer can bring them back. */
  readonly removed: boolean;
}

export interface EmptyPage extends UnreadPage {
  /** A text page among others with results, such as a cover. The patient is not troubled with it. */
  readonly isLikelyProse: boolean;
}

/** What the last drafting found, besides its texts. */
interface Checks {
  readonly suggestedUrgency: Urgency;
  readonly needsUrgencyChoice: boolean;
  readonly needsDateConfirmation: boolean;
  /** Says how the printed sex or age differs from the patient's. */
  readonly otherPatient: string | null;
}

/** The interpretation that reviewers work on. Approval releases a copy of it. */
export interface Draft {
  readonly sampleDate: CalendarDate;
  readonly printedDate: CalendarDate | null;
  readonly undated?: LabResult['undated'];
  /** What each of its files says of the person. */
  readonly printedPatients?: readonly Report['patient'][];
  readonly emptyPages: readonly EmptyPage[];
  /** Why these very files were sent back before. */
  readonly sentBackFor?: string;

  readonly rows: readonly Row[];
  readonly summary: Wording;
  readonly note: Wording;
  /** Both are absent from a result that was approved before reports had an urgency. */
  readonly interpretation?: Interpretation;
  readonly checks?: Checks;

  /** With what the rules said when the reviewer chose. */
  readonly choice?: { readonly urgency: Urgency; readonly insteadOf: Urgency };
  readonly dismissedFindings: Review['dismissedFindings'];
  /** The ids of settled doubts. An id holds the facts in doubt, so that new facts bring the doubt back. */
  readonly settled: readonly string[];
  readonly rechecks: readonly string[];
  /** The tests of which its batch held a newer value, so that no amendment makes them urgent again. */
  readonly supersededAtApproval?: readonly string[];
}

export const UNREVIEWED = {
  emptyPages: [],
  summary: NO_WORDS,
  note: NO_WORDS,
  dismissedFindings: [],
  settled: [],
  rechecks: [],
} satisfies Partial<Draft>;

export function keptRows(draft: Draft): Row[] {
  return draft.rows.filter((row) => !row.removed);
}

export function factsOf(draft: Draft): Facts[] {
  return keptRows(draft).map((row) => row.facts);
}

/** Whether a value is critical depends on the whole report, so drafting decides that. */
export function withCatalogueFacts(printed: PrintedFacts): Facts {
  const entry = printed.code === null ? null : entryByCode(printed.code);
  return {
    ...printed,
    critical: false,
    name: entry?.name ?? printed.printedName,
    standard: entry && printed.value !== null ? standardValue(entry, printed.value, printed.unit) : null,
    analyte: entry && analyteOf(entry, printed.unit),
  };
}

export function newRow(id: string, printed: PrintedFacts): Row {
  return {
    id,
    facts: withCatalogueFacts(printed),
    explanation: NO_WORDS,
    note: NO_WORDS,
    needsCheck: false,
    checkReasons: [],
    source: null,
    removed: false,
  };
}

export function patientDoubtId(difference: string | null | undefined): string {
  return `patient:${difference}`;
}

export function oldDateDoubtId({ sampleDate }: Draft): string {
  return `old_date:${sampleDate}`;
}
