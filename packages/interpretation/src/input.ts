import type { Biomarker, Urgency } from '@steadwell/domain/labs';

export type DraftRow = Readonly<
  Pick<
    Biomarker,
    | 'code'
    | 'printedName'
    | 'value'
    | 'comparator'
    | 'text'
    | 'unit'
    | 'refLow'
    | 'refHigh'
    | 'refLowStrict'
    | 'refHighStrict'
    | 'printedDecimals'
    | 'refText'
    | 'flag'
  > & {
    /** A later report of the same upload has this test, so this value is history. */
    superseded?: boolean;
  }
>;

export interface SharedMedicine {
  /** As the patient typed it, with or without a dose. */
  readonly name: string;
  /** It counts only if it was running on the sample date, or had ended just before. */
  readonly startDate?: string | null;
  readonly endDate?: string | null;
  /** The share of the doses due in the weeks before the sample that were taken. */
  readonly adherencePercent?: number | null;
}

/** Limits that the patient agreed with a clinician, in any unit of the test. */
export interface PersonalTarget {
  readonly trendKey: string;
  readonly low?: number | null;
  readonly high?: number | null;
  readonly unit: string;
}

/** A home measurement, as its record has it. */
export interface HomeReading {
  readonly metric: string;
  readonly value: number;
  readonly value2?: number | null;
  readonly takenAt: string;
}

/** Null or absent wherever the patient hasn't said. */
export interface PatientContext {
  readonly sex: 'female' | 'male' | null;
  /** On the sample date. A fraction tells a newborn from an infant. */
  readonly ageYears: number | null;
  readonly fasting: boolean | null;
  /** Counts where there is no due date. */
  readonly pregnant: boolean | null;
  /** These decide whether the sample was taken in pregnancy, or in the six weeks after it. */
  readonly dueDate?: string | null;
  readonly pregnancyEndedOn?: string | null;
  /** Checklist ids, labels or free text. */
  readonly conditions?: readonly string[];
  readonly medicines?: readonly SharedMedicine[];
  readonly targets?: readonly PersonalTarget[];
  readonly homeReadings?: readonly HomeReading[];
}

export interface EarlierReport {
  readonly sampleDate: string;
  readonly rows: readonly DraftRow[];
}

export interface DraftInput extends EarlierReport {
  readonly patient: PatientContext;
  /** In any order. Reports that are not from before `sampleDate` are ignored. */
  readonly earlier: readonly EarlierReport[];
  /** The sample date, if absent. */
  readonly uploadDate?: string;
  readonly sampleDateConfirmed?: boolean;
  /** The reviewer's choice, which every text then follows. */
  readonly chosenUrgency?: Urgency | null;
  /** The ids of findings that the reviewer struck out. Their rows go to the next rule that fits. */
  readonly dismissedFindings?: readonly string[];
}
