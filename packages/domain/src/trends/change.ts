import { type Biomarker, type Flag, flagOf, type UnitScale } from '../labs';
import { formatDate, foldText } from '../text';
import { convert, type Reading, readingIn, readingLabel, scaleOfTrend } from './convert';
import { printedScaleOf, type Trend, type TrendPoint } from './trend';

export type Direction = 'rising' | 'falling' | 'steady' | 'unknown';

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

/** A value such as `<0.5` is an interval, which has a direction only from a value outside it. */
function directionOfReadings(before: Reading, after: Reading): Direction {
  if (before.value === null || after.value === null) return 'unknown';
  const [was, is] = [before.comparator?.[0], after.comparator?.[0]];
  if (before.value === after.value && was === is) return 'steady';
  if (after.value >= before.value && was !== '>' && is !== '<') return 'rising';
  return after.value <= before.value && was !== '<' && is !== '>' ? 'falling' : 'unknown';
}

/** Judged in the later report's unit, so that the unit on show has no say in it. */
function directionOf(before: Biomarker, after: Biomarker): Direction {
  if (before.value === null && after.value === null) {
    return foldText(before.text ?? '') === foldText(after.text ?? '') ? 'steady' : 'unknown';
  }
  const scale = printedScaleOf(after);
  return directionOfReadings(readingIn(before, scale), readingIn(after, scale));
}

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
  const variation = after.analyte?.variation;
  if (!variation) return '';
  const scale = after.analyte?.scales.find(({ unit }) => unit === variation.unit) ?? printedScaleOf(after);
  const [first, second] = [exactValue(before, scale), exactValue(after, scale)];
  if (first === null || second === null || first <= 0) return '';

  const percent = (second / first - 1) * 100;
  const isLarge = percent > variation.risePercent || -percent > variation.fallPercent;
  return `, a change ${isLarge ? 'larger than' : 'within'} usual short-term variation`;
}

/** The one rule for what a change means: how a point differs from the report before it. Null for the first. */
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
