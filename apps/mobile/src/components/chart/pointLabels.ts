import { type Box, type Canvas, clamp, type Spot, type TextShape, textWidth } from './shapes';
import type { ChartPoint } from './spec';

/** A longer line has only its latest, highest and lowest values written beside it. */
const MAX_FULLY_LABELLED = 12;
/** On a still longer one nobody could tell which point a value belongs to, unless it is the latest. */
const MAX_WITH_EXTREMES = 250;

/** Clears the mark and the cursor's ring. */
const GAP = 12;

type Placed = ChartPoint & Spot;

function overlap(a: Box, b: Box): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

/** Whether the line passes through the box. */
function isCrossed(box: Box, line: readonly Spot[]): boolean {
  return line.some((to, index) => {
    const from = line[index - 1];
    if (!from || to.x < box.left || from.x > box.right) return false;
    const yAt = (x: number): number =>
      from.y + ((to.y - from.y) * (clamp(x, from.x, to.x) - from.x)) / (to.x - from.x);
    const ys = from.x === to.x ? [from.y, to.y] : [yAt(box.left), yAt(box.right)];
    return Math.min(...ys) < box.bottom && Math.max(...ys) > box.top;
  });
}

function inOrderOfInterest(line: readonly Placed[]): Placed[] {
  if (line.length > MAX_WITH_EXTREMES) return line.slice(-1);
  const byValue = [...line].sort((a, b) => a.value - b.value);
  const rest = line.length <= MAX_FULLY_LABELLED ? line : [];
  return [...new Set([line.at(-1), byValue.at(-1), byValue[0], ...rest])].filter(
    (point) => point !== undefined,
  );
}

function reachOf({ fasting }: Placed, radius: number): number {
  return radius * (fasting ? 2 : 1.4);
}

/** Above or below the point, or else a little to one side. */
function placesFor(point: Placed, clearance: number, plot: Box, canvas: Canvas): Box[] {
  const [half, height] = [textWidth(point.label, canvas) / 2 + 1, canvas.fontSize * 0.9];
  const gap = (side: 'above' | 'below'): number => clearance + (point.beyond === side ? 2 : 0);
  return [0, half, -half].flatMap((shift) => {
    const x = clamp(point.x + shift, plot.left + half, plot.right - half);
    const above = point.y - gap('above') - height;
    const tops = [above, point.y + gap('below'), above - clearance / 2, above - clearance];
    return tops.map((top) => ({ left: x - half, right: x + half, top, bottom: top + height }));
  });
}

/** Writes values beside their points, wherever that covers no line, mark or other value. */
export function pointLabels(
  lines: readonly (readonly Placed[])[],
  levelYs: readonly number[],
  radius: number,
  plot: Box,
  canvas: Canvas,
): TextShape[] {
  const taken = lines.flat().map((point): Box => {
    const reach = reachOf(point, radius);
    return { left: point.x - reach, right: point.x + reach, top: point.y - reach, bottom: point.y + reach };
  });
  const isFree = (box: Box): boolean =>
    box.top >= 0 &&
    box.bottom <= plot.bottom &&
    !taken.some((other) => overlap(box, other)) &&
    !lines.some((line) => isCrossed(box, line));
  const isClearOfLevels = ({ top, bottom }: Box): boolean => levelYs.every((y) => y < top || y > bottom);

  return lines.flatMap(inOrderOfInterest).flatMap((point): TextShape[] => {
    const isLatest = lines.some((line) => line.at(-1) === point);
    const places = placesFor(point, isLatest ? GAP : Math.min(GAP, 3 * radius), plot, canvas).filter(isFree);
    const box = places.find(isClearOfLevels) ?? (isLatest ? places[0] : undefined);
    if (!box) return [];
    taken.push({ ...box, left: box.left - 2, right: box.right + 2 });
    const x = (box.left + box.right) / 2;
    return [{ x, y: box.bottom - 1, text: point.label, color: 'text', anchor: 'middle', bold: true }];
  });
}
