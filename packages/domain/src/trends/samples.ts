import { type Biomarker, type EarlierColumn, flagOf, type LabResult } from '../labs';
import { type OwnValue, printedScaleOf, trendKeyOf, type TrendPoint } from './point';
import { newcomerCheck, withoutRestated, withReport } from './sameSample';
import { timingKind, timingOf } from './timing';

const STANDARD_DIGITS = 4;

/** Of one day's reports the fuller, and then the later, is taken for the final one. */
function orderOf({ sampleDate, biomarkers = [], reviewedAt, id }: LabResult): string {
  return `${sampleDate} ${String(biomarkers.length).padStart(5)} ${reviewedAt ?? ''} ${id}`;
}

/** The approved results by sample date, whatever the order of their upload. */
export function readyInOrder(results: readonly LabResult[]): LabResult[] {
  return results
    .filter(({ status }) => status === 'ready')
    .sort((a, b) => (orderOf(a) < orderOf(b) ? -1 : 1));
}

/** What the patient said of a report holds for its first draw, and not for one after a meal or hours later. */
function fastingOf(timing: string | null, said: boolean | null | undefined): boolean | null {
  if (timing === 'fasting') return said ?? true;
  if (timing === 'after a meal') return false;
  return timing === null || timingKind(timing) === 'morning' ? (said ?? null) : null;
}

function rowsOf({ id, sampleDate, fasting, biomarkers = [] }: LabResult): TrendPoint[] {
  const reportIds = [id];
  const fastingKeys = biomarkers.filter((row) => timingOf(row) === 'fasting').map(trendKeyOf);
  return biomarkers.map((biomarker) => {
    const timing = timingOf(biomarker);
    const isSecondDraw = timing !== 'fasting' && fastingKeys.includes(trendKeyOf(biomarker));
    return {
      source: 'report',
      labResultId: id,
      reportIds,
      sampleDate,
      timing,
      fasting: isSecondDraw ? null : fastingOf(timing, fasting),
      biomarker,
    };
  });
}

/** It shares its row's unit and range. Whatever was critical then is history. */
function earlierRow(row: Biomarker, { value, comparator }: EarlierColumn): Biomarker {
  const { factor, offset = 0 } = printedScaleOf(row);
  const standard = Number((value * factor + offset).toPrecision(STANDARD_DIGITS));
  return {
    ...row,
    value,
    comparator,
    text: null,
    flag: flagOf({ ...row, value, comparator }),
    critical: false,
    explanation: '',
    note: undefined,
    earlierColumns: undefined,
    standard: row.standard && { ...row.standard, value: standard },
  };
}

function earlierColumnsOf({ id, biomarkers = [] }: LabResult): TrendPoint[] {
  return biomarkers.flatMap((row) =>
    (row.earlierColumns ?? []).map((column) => {
      const point = ownPoint({ sampleDate: column.sampleDate, biomarker: earlierRow(row, column) });
      return { ...point, source: 'earlierColumn', labResultId: id };
    }),
  );
}

export function ownPoint({ sampleDate, fasting, biomarker }: OwnValue): TrendPoint {
  const timing = timingOf(biomarker);
  return {
    source: 'patient',
    labResultId: null,
    reportIds: [],
    sampleDate,
    timing,
    fasting: fastingOf(timing, fasting),
    biomarker,
  };
}

/**
 * Each test of each sample once, oldest first, and within a day as printed. A reviewed row outranks an earlier
 * column, and both outrank the patient's own value.
 */
export function samplePoints(results: readonly LabResult[], own: readonly OwnValue[] = []): TrendPoint[] {
  const ready = readyInOrder(results);
  const days = new Map<string, TrendPoint[]>();
  for (const result of ready) {
    const [day, rows] = [days.get(result.sampleDate), withoutRestated(rowsOf(result))];
    days.set(result.sampleDate, day ? withReport(day, rows) : rows);
  }
  const others = [...ready.flatMap(earlierColumnsOf), ...own.map(ownPoint)];
  const dates = [...new Set(others.map(({ sampleDate }) => sampleDate))];
  for (const point of others.filter(newcomerCheck(dates.flatMap((date) => days.get(date) ?? [])))) {
    const day = days.get(point.sampleDate) ?? [];
    days.set(point.sampleDate, day);
    day.push(point);
  }
  return [...days.keys()].sort().flatMap((date) => days.get(date) ?? []);
}
