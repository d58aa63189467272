import { withDecimalMark } from '@steadwell/domain/text';
import { scaleLinear } from 'd3-scale';

import type { ChartSpec } from './spec';

const TICK_COUNT = 4;
const STACKED_TICK_COUNT = 3;
const MARGIN_SHARE = 0.16;
/** Equal or nearly equal values get this much room, as a share of their size, so that noise looks like noise. */
const LEAST_SPAN_SHARE = 0.06;
/** The axis is cut below numbers that lie this many spans above all the others. */
const FAR_SPANS = 3;
const MAX_FAR_SHARE = 0.1;
const MIN_NEAR_VALUES = 3;
const FAR_ZONE_HEIGHT = 46;
const FAR_ZONE_INSET = 20;

export interface ValueAxis {
  readonly y: (value: number) => number;
  readonly ticks: readonly { readonly value: number; readonly label: string }[];
  /** Where a stretch of the axis is left out, if anywhere. */
  readonly cutY: number | null;
}

/** An outlier or a distant limit would press the rest of the line flat. */
function farFrom(sorted: readonly number[], values: readonly number[], limits: readonly number[]): number {
  const [least = 0] = sorted;
  for (let index = sorted.length - 1; index > 0; index -= 1) {
    const [below = 0, above = 0] = sorted.slice(index - 1, index + 1);
    if (above - below <= FAR_SPANS * Math.max(below - least, Math.abs(below) / 4)) continue;
    const farCount = values.filter((value) => value >= above).length;
    const areFew = farCount <= Math.max(1, values.length * MAX_FAR_SHARE);
    const keepsALimit = limits.length === 0 || limits.some((limit) => limit > 0 && limit <= below);
    if (areFew && keepsALimit && (farCount === 0 || values.length - farCount >= MIN_NEAR_VALUES))
      return index;
  }
  return sorted.length;
}

function domainOf(sorted: readonly number[]): [number, number] {
  const [least, most] = [sorted[0] ?? 0, sorted.at(-1) ?? 1];
  const flatSpan = Math.abs(most) * (least === most ? 4 * LEAST_SPAN_SHARE : LEAST_SPAN_SHARE) || 1;
  const span = Math.max(most - least, flatSpan);
  const margin = (span - (most - least)) / 2 + span * MARGIN_SHARE;
  return [least - margin, most + margin];
}

export function valueAxis(spec: ChartSpec, top: number, bottom: number): ValueAxis {
  const points = [...spec.lines.flatMap((line) => line.points), ...(spec.backdrop ?? [])];
  const values = points.map(({ value }) => value);
  const limits = [
    ...points.flatMap(({ low, high }) => [low, high]),
    ...(spec.levels ?? []).map(({ value }) => value),
    ...(spec.ticks ?? []),
  ].filter((limit) => typeof limit === 'number');
  const near = [...new Set([...values, ...limits])].sort((a, b) => a - b);
  const far = near.splice(farFrom(near, values, limits));

  const domain = domainOf(near);
  const plain = scaleLinear(domain, [bottom, top]);
  const wanted = spec.stacked ? STACKED_TICK_COUNT : TICK_COUNT;
  const count = plain.ticks(wanted).length < wanted - 1 ? wanted + 2 : wanted;
  const labelOf = spec.ticks ? String : plain.tickFormat(count, 'f');
  const ticks = (spec.ticks ?? plain.ticks(count))
    .filter((value) => value >= 0 || (near[0] ?? 0) < 0)
    .map((value) => ({ value, label: withDecimalMark(labelOf(value)) }));
  const farthest = far.at(-1);
  if (farthest === undefined) return { y: plain, ticks, cutY: null };

  const cutY = top + FAR_ZONE_HEIGHT;
  const nearY = scaleLinear(domain, [bottom, cutY]);
  const farY = scaleLinear(
    [far[0] ?? farthest, farthest],
    [cutY - FAR_ZONE_INSET / 2, top + FAR_ZONE_INSET / 2],
  );
  return {
    y: (value) => (far.includes(value) ? farY(value) : nearY(value)),
    ticks: [...ticks, { value: farthest, label: withDecimalMark(String(farthest)) }],
    cutY,
  };
}
