import { scaleLinear } from 'd3-scale';

import { bandFill } from './band';
import { markShapes } from './marks';
import { boxPath, clamp, type Drawing, linePath } from './shapes';
import type { ChartPoint } from './spec';

const SIZE = { width: 76, height: 36, fontSize: 0 };
const INSET = 7;
const RADIUS = 3.2;
/** Without an axis, a line that barely moves must not fill the height. */
const LEAST_SPAN_SHARE = 0.2;

/** The line alone, over the latest range, with a mark on its latest point. */
export function drawSparkline(points: readonly ChartPoint[]): Drawing {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return { ...SIZE, shapes: [] };

  const values = points.map(({ value }) => value);
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max(0, (Math.abs(most) * LEAST_SPAN_SHARE || 1) - (most - least)) / 2;
  const x = scaleLinear([first.atMs, last.atMs], [INSET, SIZE.width - INSET]);
  const y = scaleLinear([least - margin, most + margin], [SIZE.height - INSET, INSET]);
  const spots = points.map(({ atMs, value, mark }) => ({ x: x(atMs), y: y(value), mark }));

  const { low = null, high = null } = last;
  const top = high === null ? 0 : clamp(y(high), 0, SIZE.height);
  const bottom = low === null ? SIZE.height : clamp(y(low), 0, SIZE.height);
  const band = bandFill(boxPath({ left: 0, right: SIZE.width, top, bottom }, 4));
  return {
    ...SIZE,
    shapes: [
      ...(low === null && high === null ? [] : band),
      { d: linePath(spots), stroke: 'action', strokeWidth: 1.75 },
      ...markShapes(spots.slice(-1), RADIUS),
    ],
  };
}
