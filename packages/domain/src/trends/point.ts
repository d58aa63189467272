import type { Biomarker, UnitScale } from '../labs';
import type { CalendarDate } from '../records';
import { foldText } from '../text';

/** A reviewed row, a dated earlier column beside one, or a value that the patient typed or imported. */
export type PointSource = 'report' | 'earlierColumn' | 'patient';

/** One test of one sample. */
export interface TrendPoint {
  readonly source: PointSource;
  /** The report that it is taken from. Null for the patient's own. */
  readonly labResultId: string | null;
  /** Every report that has a row for it: a preliminary and a final one, say. */
  readonly reportIds: readonly string[];
  readonly sampleDate: CalendarDate;
  /** What sets it apart from other samples of its day. See `timingOf`. */
  readonly timing: string | null;
  /** Null where nobody said. */
  readonly fasting: boolean | null;
  readonly biomarker: Biomarker;
}

/** A value that the patient typed or imported, as a row with an id of its own. Nobody has reviewed it. */
export interface OwnValue {
  readonly sampleDate: CalendarDate;
  readonly fasting?: boolean | null;
  /** The lab result as which it was sent for review. */
  readonly sentAs?: string;
  readonly biomarker: Biomarker;
}

export const SOURCE_LABELS: Readonly<Record<PointSource, string>> = {
  report: 'Reviewed report',
  earlierColumn: 'Listed on a later report',
  patient: 'Entered by you',
};

function urlSafe(text: string): string {
  return foldText(text).replace(/[^a-z0-9]/g, (mark) =>
    mark === ' ' ? '' : `_${mark.charCodeAt(0).toString(36)}`,
  );
}

/** Results with one key share a line. A test outside the catalogue goes by its printed name and unit. */
export function trendKeyOf({
  analyte,
  printedName,
  unit,
}: Pick<Biomarker, 'analyte' | 'printedName' | 'unit'>): string {
  return analyte?.trendKey ?? `printed-${urlSafe(printedName)}-${urlSafe(unit)}`;
}

export function printedScaleOf({ analyte, unit }: Pick<Biomarker, 'analyte' | 'unit'>): UnitScale {
  return analyte?.printedScale ?? { unit, factor: 1 };
}
