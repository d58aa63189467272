import type { Comparator, Flag } from '@steadwell/domain/labs';

import type { PrintedPatient } from './facts/patient';
import type { PageProblem } from './pages/errors';
import type { Box } from './pages/page';

/** A dated result from an earlier sample, printed beside this one and in the same unit. */
export interface EarlierValue {
  readonly date: string;
  readonly value: number;
  readonly comparator: Comparator | null;
  readonly needsCheck: boolean;
}

/** One result. `value`, `unit` and the limits are as printed. */
export interface ReportRow {
  readonly printedName: string;
  readonly value: number | null;
  readonly comparator: Comparator | null;
  /** A result in words. With `value` null too, the line looked like a result and could not be read. */
  readonly text: string | null;
  readonly unit: string;
  readonly refLow: number | null;
  readonly refHigh: number | null;
  /** Present where the limit was printed with `>` or `<`, and so lies outside its own range. */
  readonly refLowStrict?: boolean;
  readonly refHighStrict?: boolean;
  /** How many decimals each number was printed with. */
  readonly printedDecimals?: { readonly value?: number; readonly refLow?: number; readonly refHigh?: number };
  readonly refText: string | null;
  readonly flag: Flag | null;
  readonly code: string | null;
  readonly standard: { readonly value: number; readonly unit: string } | null;
  /** When this row's sample was collected. One file may hold several samples. */
  readonly sampleDate: string | null;
  /** What tells several results of one test on one day apart: "fasting", "after a meal", "30 min", "2 h" or "08:00". */
  readonly timing: string | null;
  readonly earlier: readonly EarlierValue[];
  readonly needsCheck: boolean;
  /** Sentences that tell the reviewer what to look at. */
  readonly checkReasons: readonly string[];
  readonly page: number;
  /** In fractions of the upright page's width and height. */
  readonly box: Box;
}

export interface ReportPage {
  readonly number: number;
  /** The collection date printed on this page. Null where there is none, or where it can be read in two ways. */
  readonly sampleDate: string | null;
  /** Both dates that 03/04/2026 can be, where nothing shows whether day or month comes first. Otherwise empty. */
  readonly sampleDateChoices: readonly string[];
  /** Why the page should be sent again. A blurred or small page may still have given rows. */
  readonly problem: PageProblem | null;
}

export interface Report {
  /** The printed collection date; of several, the latest. */
  readonly sampleDate: string | null;
  readonly patient: PrintedPatient;
  readonly pages: readonly ReportPage[];
  readonly rows: readonly ReportRow[];
}

/** What stands for a file that could not be opened. */
export const UNREADABLE_REPORT: Report = {
  sampleDate: null,
  patient: { sex: null, birthYear: null, ageYears: null },
  pages: [{ number: 1, sampleDate: null, sampleDateChoices: [], problem: 'unreadable' }],
  rows: [],
};
