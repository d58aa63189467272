import { type Biomarker, type Flag, flagOf, type UnitScale } from '../labs';
import { formatDate } from '../text';
import { type Direction, directionOf, type Movement, movementOf, variationsBetween } from './changeRule';
import { convert, type Reading, readingIn, readingLabel, scaleOfTrend } from './convert';
import { printedScaleOf, type Trend, type TrendPoint } from './trend';

export * from './changeRule';

export interface Change {
  readonly from: TrendPoint;
  readonly to: TrendPoint;
  readonly direction: Direction;
  /** The size of the change with its unit, where both results are exact numbers that differ. */
  readonly amount: string | null;
  /** How the sentence starts: "Down 1.2 mmol/L". */
  readonly headline: string;
  readonly sentence: string;
}

const PLACES: Readonly<Record<Flag, string>> = {
  low: 'below the range',
  normal: 'in range',
  high: 'above the range',
  abnormal: 'not as expected',
};

function exactValue(biomarker: Biomarker, scale: UnitScale): number | null {
  if (biomarker.value === null || biomarker.comparator) return null;
  return convert(biomarker.value, printedScaleOf(biomarker), scale);
}

/** The difference of the two figures on show, unless rounding has swallowed it. */
function amountOf(before: Biomarker, after: Biomarker, scale: UnitScale): string | null {
  const [first, second] = [exactValue(before, scale), exactValue(after, scale)];
  if (first === null || second === null) return null;
  const [was, is] = [readingIn(before, scale), readingIn(after, scale)];
  const shown = (is.value ?? second) - (was.value ?? first);
  const size =
    shown * (second - first) > 0
      ? Math.abs(shown).toFixed(Math.max(was.decimals, is.decimals))
      : String(Number(Math.abs(second - first).toPrecision(1)));
  if (scale.unit === '%') return `${size} percentage ${size === '1' ? 'point' : 'points'}`;
  return `${size} ${scale.unit}`.trim();
}

function headlineOf(direction: Direction, amount: string | null, earlier: string): string {
  if (direction === 'steady') return 'Unchanged';
  if (direction === 'unknown') return `Was ${earlier}`;
  return `${direction === 'rising' ? 'Up' : 'Down'} ${amount ?? `from ${earlier}`}`;
}

function rangeWords(before: Biomarker, after: Biomarker): string {
  if (!after.flag) return '';
  const place = after.flag === 'normal' && after.value === null ? 'as expected' : PLACES[after.flag];
  if (!before.flag) return ` and ${place}`;
  if (before.flag === after.flag) return ` and still ${place}`;

  const { refLow, refHigh } = after;
  const isDueToRange =
    flagOf({ ...readingIn(before, printedScaleOf(after)), refLow, refHigh }) === after.flag;
  return ` and now ${place}${isDueToRange ? ' (this report uses a different range)' : ''}`;
}

function variationWords(before: Biomarker, after: Biomarker): string {
  const size = variationsBetween(before, after);
  if (size === null) return '';
  return `, a change ${Math.abs(size) > 1 ? 'larger than' : 'within'} usual short-term variation`;
}

/** Whether the test was stable, jumped or has been drifting, up to a point. Null for the first report. */
export function movementTo(trend: Trend, to: TrendPoint = trend.latest): Movement<TrendPoint> | null {
  const { points } = trend;
  const before = points.slice(
    0,
    points.findIndex((point) => point.labResultId === to.labResultId),
  );
  return movementOf([
    ...before.filter((point, index) => point.labResultId !== points[index + 1]?.labResultId),
    to,
  ]);
}

/** In words, how a point differs from the report before it. Null for the first. */
export function changeTo(trend: Trend, to: TrendPoint, unit?: string): Change | null {
  const from = trend.points[trend.points.findIndex((point) => point.labResultId === to.labResultId) - 1];
  if (!from) return null;

  const [before, after] = [from.biomarker, to.biomarker];
  const scale = scaleOfTrend(trend, unit, to);
  const direction = directionOf(before, after);
  const amount = direction === 'steady' ? null : amountOf(before, after, scale);
  const earlier =
    before.value === null ? `“${before.text}”` : `${readingLabel(readingIn(before, scale))} ${scale.unit}`;
  const headline = headlineOf(direction, amount, earlier.trim());
  const when = `${amount || direction === 'steady' ? 'since' : 'on'} ${formatDate(from.sampleDate)}`;
  const variation = amount ? variationWords(before, after) : '';
  const sentence = `${headline} ${when}${rangeWords(before, after)}${variation}.`;
  return { from, to, direction, amount, headline, sentence };
}

/** The change at one report, by default the latest. Null where a named report holds this test several times. */
export function changeAt(trend: Trend, labResultId?: string, unit?: string): Change | null {
  if (!labResultId) return changeTo(trend, trend.latest, unit);
  const [point, another] = trend.points.filter((each) => each.labResultId === labResultId);
  return point && !another ? changeTo(trend, point, unit) : null;
}
