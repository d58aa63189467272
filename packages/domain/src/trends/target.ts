import { rangeLabel, type UnitScale } from '../labs';
import type { PersonalTarget } from '../records';
import { foldText, roundTo, withDecimalMark } from '../text';
import { convert } from './convert';
import { printedScaleOf } from './point';
import type { Trend } from './trend';
import type { ShownPoint } from './view';

const CONVERTED_DIGITS = 3;

/** In the unit that its trend is shown in. Both limits are included. */
export interface ShownTarget {
  readonly low: number | null;
  readonly high: number | null;
}

/** Null where the target's unit is not one of the trend's. */
export function targetIn(
  target: PersonalTarget | null | undefined,
  { latest: { biomarker } }: Trend,
  scale: UnitScale,
): ShownTarget | null {
  const scales = [scale, printedScaleOf(biomarker), ...(biomarker.analyte?.scales ?? [])];
  const from = target && scales.find(({ unit }) => foldText(unit) === foldText(target.unit));
  if (!from) return null;
  const shown = (limit: number | null = null): number | null =>
    limit === null || from === scale
      ? limit
      : Number(convert(limit, from, scale).toPrecision(CONVERTED_DIGITS));
  return { low: shown(target.low), high: shown(target.high) };
}

/** `up to 2.6` */
export function targetLabel({ low, high }: ShownTarget): string {
  return rangeLabel({ refLow: low, refHigh: high, refText: null }) ?? '';
}

/** How far a value lies above the target, or below it if negative. */
export function gapTo({ low, high }: ShownTarget, value: number): number {
  return value - Math.min(high ?? Infinity, Math.max(low ?? -Infinity, value));
}

/** "0.4 mmol/L above your target". Null where a result such as `<5` may lie on either side. */
export function nearnessOf(
  { shown, unit }: ShownPoint,
  target: ShownTarget,
  name = 'your target',
): string | null {
  if (shown.value === null) return null;
  const gap = gapTo(target, shown.value);
  const farEnd = { '<': 0, '>': Number.MAX_VALUE }[shown.comparator?.[0] ?? ''] ?? shown.value;
  if (Math.sign(gapTo(target, farEnd)) !== Math.sign(gap)) return null;
  if (gap === 0) return `Within ${name}`;
  if (shown.comparator) return `${gap > 0 ? 'Above' : 'Below'} ${name}`;
  const size = roundTo(Math.abs(gap), shown.decimals) || Number(Math.abs(gap).toPrecision(1));
  const amount = `${withDecimalMark(String(size))} ${unit === '%' ? 'percentage points' : unit}`.trim();
  return `${amount} ${gap > 0 ? 'above' : 'below'} ${name}`;
}

export function missesTarget(trend: Trend, target: PersonalTarget | null | undefined): boolean {
  const { biomarker } = trend.latest;
  const limits = targetIn(target, trend, printedScaleOf(biomarker));
  return limits !== null && biomarker.value !== null && gapTo(limits, biomarker.value) !== 0;
}
