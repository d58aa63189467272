import { type Box, boxPath, path, type PathShape, type Spot } from './shapes';
import type { ChartPoint } from './spec';

/** The tint alone is too faint on a dark card. */
export function bandFill(d: string, name?: string): PathShape[] {
  return [
    { name, d, fill: 'goodTint' },
    { d, fill: 'good', opacity: 0.035 },
  ];
}

interface Step {
  readonly left: number;
  right: number;
  readonly low: number | null;
  readonly high: number | null;
}

/** Each report's range holds up to halfway to the next report. */
function stepsOf(points: readonly (ChartPoint & Spot)[], plot: Box): Step[] {
  const steps: Step[] = [];
  points.forEach(({ x, low = null, high = null }, index) => {
    const [last, next] = [steps.at(-1), points[index + 1]];
    const right = next ? (x + next.x) / 2 : plot.right;
    if (last?.low === low && last.high === high) last.right = right;
    else steps.push({ left: last?.right ?? plot.left, right, low, high });
  });
  return steps;
}

function edgePath(steps: readonly Step[], side: 'low' | 'high', y: (value: number) => number): string {
  const parts = steps.map((step, index) => {
    const limit = step[side];
    if (limit === null) return '';
    const isJoined = typeof steps[index - 1]?.[side] === 'number';
    return isJoined ? path`V${y(limit)}H${step.right}` : path`M${step.left} ${y(limit)}H${step.right}`;
  });
  return parts.join('');
}

/** A side without a limit runs to the edge of the plot, and has no line along it. */
export function bandShapes(
  points: readonly (ChartPoint & Spot)[],
  plot: Box,
  y: (value: number) => number,
): PathShape[] {
  const steps = stepsOf(points, plot);
  const boxes = steps
    .filter(({ low, high }) => low !== null || high !== null)
    .map(({ left, right, low, high }) =>
      boxPath({
        left,
        right,
        top: high === null ? plot.top : y(high),
        bottom: low === null ? plot.bottom : y(low),
      }),
    );
  if (boxes.length === 0) return [];
  return [
    ...bandFill(boxes.join(''), 'reference-band'),
    {
      name: 'reference-limits',
      d: edgePath(steps, 'low', y) + edgePath(steps, 'high', y),
      stroke: 'good',
      opacity: 0.55,
    },
  ];
}
