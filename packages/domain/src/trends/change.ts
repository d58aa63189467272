import { type Biomarker, type Flag, flagOf, unitLabel, type UnitScale } from '../labs';
import { formatDate, withDecimalMark } from '../text';
import { type Direction, directionOf, type Movement, movementOf, variationsBetween } from './changeRule';
import { convert, scaleOfTrend, shownLabel, valueIn } from './convert';
import { printedScaleOf, type TrendPoint } from './point';
import { comparableBefore, type Trend } from './trend';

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
  const [was, is] = [valueIn(before, scale), valueIn(after, scale)];
  const shown = (is.value ?? second) - (was.value ?? first);
  const size =
    shown * (second - first) > 0
      ? Math.abs(shown).toFixed(Math.max(was.decimals, is.decimals))
      : String(Number(Math.abs(second - first).toPrecision(1)));
  if (scale.unit === '%') return `${withDecimalMark(size)} percentage ${size === '1' ? 'point' : 'points'}`;
  return `${withDecimalMark(size)} ${unitLabel(scale.unit)}`.trim();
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

  const { refLow, refHigh, refLowStrict, refHighStrict } = after;
  const isDueToRange =
    flagOf({ ...valueIn(before, printedScaleOf(after)), refLow, refHigh, refLowStrict, refHighStrict }) ===
    after.flag;
  return ` and now ${place}${isDueToRange ? ' (this report uses a different range)' : ''}`;
}

function variationWords(before: Biomarker, after: Biomarker): string {
  const size = variationsBetween(before, after);
  if (size === null) return '';
  return `, a change ${Math.abs(size) > 1 ? 'larger than' : 'within'} usual short-term variation`;
}

/** Whether the test was stable, jumped or has been drifting, up to a point. Null for the first report. */
export function movementTo(trend: Trend, to: TrendPoint = trend.latest): Movement<TrendPoint> | null {
  return movementOf([...comparableBefore(trend, to), to]);
}

/** In words, how a point differs from the last comparable one of an earlier day. Null for the first. */
export function changeTo(trend: Trend, to: TrendPoint, unit?: string): Change | null {
  const from = comparableBefore(trend, to).at(-1);
  if (!from) return null;

  const [before, after] = [from.biomarker, to.biomarker];
  const scale = scaleOfTrend(trend, unit, to);
  const direction = directionOf(before, after);
  const amount = direction === 'steady' ? null : amountOf(before, after, scale);
  const earlier =
    before.value === null
      ? `“${before.text}”`
      : `${shownLabel(valueIn(before, scale))} ${unitLabel(scale.unit)}`;
  const headline = headlineOf(direction, amount, earlier.trim());
  const when = `${amount || direction === 'steady' ? 'since' : 'on'} ${formatDate(from.sampleDate)}`;
  const variation = amount ? variationWords(before, after) : '';
  const sentence = `${headline} ${when}${rangeWords(before, after)}${variation}.`;
  return { from, to, direction, amount, headline, sentence };
}

/** The change at one report, by default the latest. Null where a named report holds this test several times. */
export function changeAt(trend: Trend, labResultId?: string, unit?: string): Change | null {
  if (!labResultId) return changeTo(trend, trend.latest, unit);
  const [point, another] = trend.points.filter((each) => each.reportIds.includes(labResultId));
  return point && !another ? changeTo(trend, point, unit) : null;
}
