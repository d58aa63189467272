import type { Comparator, Flag } from '@steadwell/domain/labs';

import type { Box } from './pages/page';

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
  readonly refText: string | null;
  readonly flag: Flag | null;
  readonly code: string | null;
  readonly standard: { readonly value: number; readonly unit: string } | null;
  readonly needsCheck: boolean;
  /** Sentences that tell the reviewer what to look at. */
  readonly checkReasons: readonly string[];
  readonly page: number;
  /** In fractions of the upright page's width and height. */
  readonly box: Box;
}

export interface Report {
  /** The printed collection date. */
  readonly sampleDate: string | null;
  readonly rows: readonly ReportRow[];
}
