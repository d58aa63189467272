import type { Biomarker } from '@steadwell/domain/labs';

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
    | 'refText'
    | 'flag'
  >
>;

/** Null wherever the patient hasn't said. */
export interface PatientContext {
  readonly sex: 'female' | 'male' | null;
  readonly ageYears: number | null;
  readonly fasting: boolean | null;
  readonly pregnant: boolean | null;
}

export interface EarlierReport {
  readonly sampleDate: string;
  readonly rows: readonly DraftRow[];
}

export interface DraftInput extends EarlierReport {
  readonly patient: PatientContext;
  /** In any order. Reports that are not from before `sampleDate` are ignored. */
  readonly earlier: readonly EarlierReport[];
}
