import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Biomarker, Flag, UnitScale } from '../labs';
import { foldText } from '../text';
import { convert, type Reading, readingIn, readingLabel, scaleFor } from './convert';
import { printedScaleOf, type Trend, type TrendPoint } from './trend';

export type Direction = 'rising' | 'falling' | 'steady' | 'unknown';

export interface Change {
  readonly from: TrendPoint;
  readonly to: TrendPoint;
  readonly direction: Direction;
  /** The size of the change with its unit, where both results are exact numbers that differ. */
  readonly amount: string | null;
  readonly sentence: string;
}

type Movement = Pick<Change, 'direction' | 'amount'> & { readonly words: string };

const PLACES: Readonly<Record<Flag, string>> = {
  low: 'below the range',
  normal: 'in range',
  high: 'above the range',
  abnormal: 'not as expected',
};

/** A value such as `<0.5` is an interval, which has a direction only from a value outside it. */
function directionBetween(before: Reading, after: Reading): Direction {
  if (before.value === null || after.value === null) return 'unknown';
  const [was, is] = [before.comparator?.[0], after.comparator?.[0]];
  if (before.value === after.value && was === is) return 'steady';
  if (after.value >= before.value && was !== '>' && is !== '<') return 'rising';
  return after.value <= before.value && was !== '<' && is !== '>' ? 'falling' : 'unknown';
}

function movement(from: TrendPoint, to: TrendPoint, scale: UnitScale): Movement {
  const day = format(parseISO(from.sampleDate), 'd MMM yyyy');
  const [before, after] = [readingIn(from.biomarker, scale), readingIn(to.biomarker, scale)];
  const sameWords =
    from.biomarker.text !== null && foldText(from.biomarker.text) === foldText(to.biomarker.text ?? '');
  const direction = sameWords ? 'steady' : directionBetween(before, after);
  if (direction === 'steady') return { direction, amount: null, words: `Unchanged since ${day}` };

  const earlier = from.biomarker.text ?? `${readingLabel(before)} ${scale.unit}`.trim();
  if (direction === 'unknown') return { direction, amount: null, words: `Was ${earlier} on ${day}` };

  const way = direction === 'rising' ? 'Up' : 'Down';
  if (before.comparator || after.comparator || before.value === null || after.value === null) {
    return { direction, amount: null, words: `${way} from ${earlier} on ${day}` };
  }
  const size = Math.abs(after.value - before.value).toFixed(Math.max(before.decimals, after.decimals));
  const amount =
    scale.unit === '%'
      ? `${size} percentage ${size === '1' ? 'point' : 'points'}`
      : `${size} ${scale.unit}`.trim();
  return { direction, amount, words: `${way} ${amount} since ${day}` };
}

function rangeWords(before: Flag | null, after: Flag | null): string {
  return after ? ` and ${before === after ? 'still' : 'now'} ${PLACES[after]}` : '';
}

function exactValue(biomarker: Biomarker, scale: UnitScale): number | null {
  if (biomarker.value === null || biomarker.comparator) return null;
  return convert(biomarker.value, printedScaleOf(biomarker), scale);
}

function variationWords(before: Biomarker, after: Biomarker): string {
  const variation = after.analyte?.variation;
  if (!variation) return '';
  const scale = scaleFor(after, variation.unit);
  const [first, second] = [exactValue(before, scale), exactValue(after, scale)];
  if (first === null || second === null || first <= 0) return '';

  const percent = (second / first - 1) * 100;
  const isLarge = percent > variation.risePercent || -percent > Math.abs(variation.fallPercent);
  return `, a change ${isLarge ? 'larger than' : 'within'} usual short-term variation`;
}

/**
 * The one rule for what a change means: how one report's result, by default the latest, differs from the one before.
 * Null for a first result, and for a named report that holds several results of this test.
 */
export function changeAt(trend: Trend, labResultId?: string, unit?: string): Change | null {
  const id = labResultId ?? trend.latest.labResultId;
  const first = trend.points.findIndex((point) => point.labResultId === id);
  const from = trend.points[first - 1];
  const to = labResultId ? trend.points[first] : trend.latest;
  if (!from || !to || (labResultId && trend.points[first + 1]?.labResultId === id)) return null;

  const { direction, amount, words } = movement(from, to, scaleFor(to.biomarker, unit));
  const variation = amount ? variationWords(from.biomarker, to.biomarker) : '';
  return {
    from,
    to,
    direction,
    amount,
    sentence: `${words}${rangeWords(from.biomarker.flag, to.biomarker.flag)}${variation}.`,
  };
}
