import { scaleLinear } from 'd3-scale';

import { bandFill } from './band';
import { markShapes } from './marks';
import { boxPath, clamp, type Drawing, linePath } from './shapes';
import type { ChartPoint } from './spec';

const USUAL_SIZE = { width: 76, height: 36 };
const INSET_SHARE = 7 / 36;
const RADIUS = 3.2;
/** Without an axis, a line that barely moves must not fill the height. */
const LEAST_SPAN_SHARE = 0.2;

/** The line alone, over the latest range, with a mark on its latest point. */
export function drawSparkline(points: readonly ChartPoint[], size: typeof USUAL_SIZE = USUAL_SIZE): Drawing {
  const inset = size.height * INSET_SHARE;
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return { ...size, fontSize: 0, shapes: [] };

  const values = points.map(({ value }) => value);
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max(0, (Math.abs(most) * LEAST_SPAN_SHARE || 1) - (most - least)) / 2;
  const x = scaleLinear([first.atMs, last.atMs], [inset, size.width - inset]);
  const y = scaleLinear([least - margin, most + margin], [size.height - inset, inset]);
  const spots = points.map(({ atMs, value, mark }) => ({ x: x(atMs), y: y(value), mark }));

  const { low = null, high = null } = last;
  const top = high === null ? 0 : clamp(y(high), 0, size.height);
  const bottom = low === null ? size.height : clamp(y(low), 0, size.height);
  const band = bandFill(boxPath({ left: 0, right: size.width, top, bottom }, 4));
  return {
    ...size,
    fontSize: 0,
    shapes: [
      ...(low === null && high === null ? [] : band),
      { d: linePath(spots), stroke: 'action', strokeWidth: 1.75 },
      ...markShapes(spots.slice(-1), RADIUS),
    ],
  };
}
