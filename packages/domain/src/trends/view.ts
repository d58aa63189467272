import { rangeLabel, resultLabel, unitLabel, type UnitScale } from '../labs';
import { dotted } from '../text';
import { isSameScale, shownLabel, type ShownValue, valueIn } from './convert';
import { printedScaleOf, SOURCE_LABELS, type TrendPoint } from './point';
import { timingLabel } from './timing';
import type { Trend } from './trend';

/** A point in the unit that its trend is shown in. */
export interface ShownPoint extends TrendPoint {
  readonly shown: ShownValue;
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
  const shown = valueIn(biomarker, scale);
  const inWords = biomarker.value === null;
  const isAsPrinted = isSameScale(printedScaleOf(biomarker), scale);
  return {
    ...point,
    shown,
    label: inWords ? (biomarker.text ?? '') : shownLabel(shown),
    unit: inWords ? '' : unitLabel(scale.unit),
    range: rangeLabel(isAsPrinted ? biomarker : { ...shown, refText: biomarker.refText }),
    printed: inWords || isAsPrinted ? null : resultLabel(biomarker),
  };
}

/** `5.0 mmol/L` */
export function resultText({ label, unit }: ShownPoint): string {
  return `${label} ${unit}`.trim();
}

/** How a result was measured or worked out, where the report says: "direct", an eGFR equation. */
export function methodOf({ biomarker }: TrendPoint): string | null {
  const variant = biomarker.analyte?.variant;
  return variant && variant !== 'fasting' && variant !== 'morning' ? variant : null;
}

/** "Fasting", "16:00" */
export function whenTaken({ timing, fasting }: TrendPoint): string {
  return dotted(fasting && 'Fasting', timing && timing !== 'fasting' && timingLabel(timing));
}

/** "Fasting · direct · Entered by you" */
export function sampleNotes(point: TrendPoint): string {
  return dotted(whenTaken(point), methodOf(point), point.source !== 'report' && SOURCE_LABELS[point.source]);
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
