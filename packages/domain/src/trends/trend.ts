import type { Biomarker, LabResult, UnitScale } from '../labs';
import type { CalendarDate } from '../records';
import { foldText } from '../text';

/** Two units of one result agree only as far as each was rounded. */
const ROUNDING_TOLERANCE = 0.08;

export interface TrendPoint {
  readonly labResultId: string;
  readonly sampleDate: CalendarDate;
  readonly fasting: boolean;
  readonly biomarker: Biomarker;
}

export interface Trend {
  readonly key: string;
  readonly name: string;
  /** Oldest first, by sample date. */
  readonly points: readonly TrendPoint[];
  readonly latest: TrendPoint;
}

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

export function printedScaleOf({ analyte, unit }: Biomarker): UnitScale {
  return analyte?.printedScale ?? { unit, factor: 1 };
}

function areOneResult(a: Biomarker, b: Biomarker): boolean {
  if (a.unit === b.unit || !a.standard || !b.standard) return a.value === b.value && a.text === b.text;
  return Math.abs(a.standard.value - b.standard.value) <= ROUNDING_TOLERANCE * Math.abs(a.standard.value);
}

/** Of a result printed twice, the trend keeps the row that has a flag, and then the one in the standard unit. */
function merit(biomarker: Biomarker): number {
  return (biomarker.flag ? 2 : 0) + (printedScaleOf(biomarker).factor === 1 ? 1 : 0);
}

function addPoint(points: TrendPoint[], point: TrendPoint): void {
  for (let index = points.length - 1; index >= 0; index--) {
    const other = points[index];
    if (other?.labResultId !== point.labResultId) break;
    if (!areOneResult(other.biomarker, point.biomarker)) continue;
    if (merit(point.biomarker) > merit(other.biomarker)) points[index] = point;
    return;
  }
  points.push(point);
}

function orderOf({ sampleDate, reviewedAt, id }: LabResult): string {
  return `${sampleDate} ${reviewedAt ?? ''} ${id}`;
}

/** The approved results by sample date, whatever the order of their upload. */
export function readyInOrder(results: readonly LabResult[]): LabResult[] {
  return results
    .filter(({ status }) => status === 'ready')
    .sort((a, b) => (orderOf(a) < orderOf(b) ? -1 : 1));
}

/** A line of one test keeps that test's name: urea nitrogen must not pass for urea. */
function nameOf(points: readonly TrendPoint[], { biomarker }: TrendPoint): string {
  const isOneTest = points.every((point) => point.biomarker.code === biomarker.code);
  return isOneTest ? biomarker.name : (biomarker.analyte?.trendName ?? biomarker.name);
}

export function buildTrends(results: readonly LabResult[]): Map<string, Trend> {
  const pointsByKey = new Map<string, TrendPoint[]>();
  for (const { id, sampleDate, fasting, biomarkers = [] } of readyInOrder(results)) {
    for (const biomarker of biomarkers) {
      const key = trendKeyOf(biomarker);
      const points = pointsByKey.get(key) ?? [];
      pointsByKey.set(key, points);
      addPoint(points, {
        labResultId: id,
        sampleDate,
        fasting: fasting ?? biomarker.analyte?.variant === 'fasting',
        biomarker,
      });
    }
  }

  const trends = new Map<string, Trend>();
  for (const [key, points] of pointsByKey) {
    const latest = points.at(-1);
    if (latest) trends.set(key, { key, name: nameOf(points, latest), points, latest });
  }
  return trends;
}
