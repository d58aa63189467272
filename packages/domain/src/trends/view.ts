import { rangeLabel, resultLabel, type UnitScale } from '../labs';
import { isSameScale, type Reading, readingIn, readingLabel } from './convert';
import { printedScaleOf, type Trend, type TrendPoint } from './trend';

/** A point in the unit that its trend is shown in. */
export interface ShownPoint extends TrendPoint {
  readonly reading: Reading;
  /** `5.0`, `<0.5` or `Negative`. */
  readonly label: string;
  /** Empty for a result in words. */
  readonly unit: string;
  readonly range: string | null;
  /** What the report says, where that is another number. */
  readonly printed: string | null;
}

export function showPoint(point: TrendPoint, scale: UnitScale): ShownPoint {
  const { biomarker } = point;
  const reading = readingIn(biomarker, scale);
  const inWords = biomarker.value === null;
  return {
    ...point,
    reading,
    label: inWords ? (biomarker.text ?? '') : readingLabel(reading),
    unit: inWords ? '' : scale.unit,
    range: rangeLabel({ ...reading, refText: biomarker.refText }),
    printed: inWords || isSameScale(printedScaleOf(biomarker), scale) ? null : resultLabel(biomarker),
  };
}

/** How a result was measured or worked out, where the report says: "direct", an eGFR equation. */
export function methodOf({ biomarker }: TrendPoint): string | null {
  const variant = biomarker.analyte?.variant;
  return variant && variant !== 'fasting' ? variant : null;
}

/** The points at which one named method gave way to another. */
export function methodChanges<Point extends TrendPoint>(points: readonly Point[]): Point[] {
  return points.filter(methodOf).filter((point, index, named) => {
    const before = named[index - 1];
    return before && methodOf(before) !== methodOf(point);
  });
}

export interface Sibling {
  readonly trend: Trend;
  readonly reason: string;
}

const UNKNOWN_UNIT = 'No safe conversion between these units is known, so each has its own trend.';

function reasonApart({ latest: a }: Trend, { latest: b }: Trend): string | null {
  const [ours, theirs] = [a.biomarker, b.biomarker];
  const keptApart = ours.analyte?.keptApart;
  if (keptApart && keptApart.family === theirs.analyte?.keptApart?.family) return keptApart.reason;
  const isNamesake = ours.printedName.toLowerCase() === theirs.printedName.toLowerCase();
  return (isNamesake || ours.name === theirs.name) && !(ours.analyte && theirs.analyte) ? UNKNOWN_UNIT : null;
}

/** The trends that look like this one but must not share its line. */
export function siblingsOf(trend: Trend, all: Iterable<Trend>): Sibling[] {
  return [...all].flatMap((other) => {
    const reason = other.key === trend.key ? null : reasonApart(trend, other);
    return reason ? [{ trend: other, reason }] : [];
  });
}
