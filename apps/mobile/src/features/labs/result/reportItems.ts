import {
  type Biomarker,
  type CalculatedValue,
  type Finding,
  isOutOfRange,
  type LabResult,
  panelOf,
  panelsOf,
} from '@steadwell/domain/labs';
import { changeAt, changeTo, pointsOn, type Trend, trendKeyOf } from '@steadwell/domain/trends';

/** A trend keeps one of two units that a value was printed in, and they agree only this far. */
const ROUNDING = 0.02;

export type ReportItem =
  | { readonly kind: 'section'; readonly key: string }
  | { readonly kind: 'finding'; readonly key: string; readonly finding: Finding }
  | { readonly kind: 'calculated'; readonly key: string; readonly values: readonly CalculatedValue[] }
  | { readonly kind: 'row'; readonly key: string; readonly row: Biomarker };

function rowItems(rows: readonly Biomarker[]): ReportItem[] {
  return [...rows]
    .sort((a, b) => Number(b.critical) - Number(a.critical))
    .map((row) => ({ kind: 'row', key: row.id, row }));
}

function section(title: string, rows: readonly Biomarker[]): ReportItem[] {
  return rows.length > 0 ? [{ kind: 'section', key: title }, ...rowItems(rows)] : [];
}

/** Each finding with its rows, then whatever else is out of range, and then the rest by panel, as printed. */
export function reportItems({ biomarkers = [], findings = [], calculated = [] }: LabResult): ReportItem[] {
  const explained = new Set(findings.flatMap(({ rows }) => rows));
  const rest = biomarkers.filter((_row, place) => !explained.has(place));
  const inRange = rest.filter((row) => !isOutOfRange(row));
  return [
    ...findings.flatMap((finding): ReportItem[] => [
      { kind: 'finding', key: finding.id, finding },
      ...rowItems(finding.rows.flatMap((place) => biomarkers[place] ?? [])),
    ]),
    ...section('Out of range', rest.filter(isOutOfRange)),
    ...(calculated.length > 0 ? [{ kind: 'calculated', key: '', values: calculated } as const] : []),
    ...panelsOf(inRange).flatMap((panel) =>
      section(
        panel,
        inRange.filter((row) => panelOf(row) === panel),
      ),
    ),
  ];
}

/** A row's one comparison, made from the earlier results as they are now. */
export function comparisonOf(
  row: Biomarker,
  resultId: string,
  trends: ReadonlyMap<string, Trend>,
): string | null {
  const trend = trends.get(trendKeyOf(row));
  if (!trend) return null;
  const own = trend.points.find(
    ({ labResultId, biomarker }) => labResultId === resultId && biomarker === row,
  );
  return (changeAt(trend, resultId, row.unit) ?? (own && changeTo(trend, own, row.unit)))?.sentence ?? null;
}

/** False once an earlier value that the finding was drafted against has been amended or deleted. */
export function stillHolds({ restsOn }: Finding, trends: ReadonlyMap<string, Trend>): boolean {
  return restsOn.every(({ trendKey, sampleDate, value }) =>
    pointsOn(trends.get(trendKey) ?? { points: [] }, sampleDate).some(
      ({ biomarker }) =>
        Math.abs((biomarker.standard?.value ?? Infinity) - value) <= Math.abs(value) * ROUNDING,
    ),
  );
}
