import { bandFill } from './band';
import { markShapes, type PlacedMark } from './marks';
import { boxPath, type Canvas, path, type PathShape, type Shape, type Spot, textWidth } from './shapes';
import type { ChartSpec, Mark } from './spec';

const SAMPLE_WIDTH = 14;
const SAMPLE_RADIUS = 3.8;
const LABEL_GAP = 4;
const ENTRY_GAP = 12;
const LINE_EM = 1.7;
const PLAIN: Mark = { shape: 'circle', color: 'textSecondary' };
const BEYOND_LABELS = { below: 'Less than', above: 'More than' } as const;

/** By label: how to draw the sample around a spot. */
export type Legend = Map<string, (centre: Spot) => PathShape[]>;

export function swatchPath({ x, y }: Spot): string {
  return boxPath({ left: x - 6, right: x + 6, top: y - 5, bottom: y + 5 }, 2);
}

export function zigzagPath(left: number, right: number, y: number): string {
  return path`M${left} ${y + 1.5}` + 'l3 -3l3 3'.repeat(Math.floor((right - left) / 6));
}

/** Names only what this chart shows. */
export function legendOf(
  { lines, backdrop = [], levels = [] }: ChartSpec,
  has: { band: boolean; cut: boolean },
): Legend {
  const legend: Legend = new Map();
  const addMark = (label: string, look: Omit<PlacedMark, 'x' | 'y'>): void =>
    void legend.set(label, (centre) => markShapes([{ ...centre, ...look }], SAMPLE_RADIUS));
  const points = [...lines.flatMap((line) => line.points), ...backdrop];

  if (has.band) {
    legend.set('Reference range', (centre) => [
      ...bandFill(swatchPath(centre)),
      { d: swatchPath(centre), stroke: 'good', opacity: 0.55 },
    ]);
  }
  const marks = [...new Set(points.map(({ mark }) => mark))];
  for (const mark of marks.sort((a, b) => a.shape.localeCompare(b.shape))) {
    if (mark.label) addMark(mark.label, { mark });
  }
  for (const beyond of new Set(points.map((point) => point.beyond))) {
    if (beyond) addMark(BEYOND_LABELS[beyond], { mark: PLAIN, beyond });
  }
  if (points.some(({ fasting }) => fasting)) addMark('Fasting', { mark: PLAIN, fasting: true });
  if (points.some(({ own }) => own)) addMark('Entered by you', { mark: PLAIN, own: true });
  for (const { label, color } of levels) {
    legend.set(label, ({ x, y }) => [
      { d: path`M${x - 6} ${y}h12`, stroke: color, strokeWidth: 1.5, dashes: '4 4' },
    ]);
  }
  if (has.cut)
    legend.set('Scale cut', ({ x, y }) => [{ d: zigzagPath(x - 6, x + 6, y), stroke: 'textSecondary' }]);
  return legend;
}

export function legendShapes(
  legend: Legend,
  top: number,
  canvas: Canvas,
): { shapes: Shape[]; bottom: number } {
  const lineHeight = canvas.fontSize * LINE_EM;
  const shapes: Shape[] = [];
  let [left, bottom] = [Infinity, top];
  for (const [text, sampleAt] of legend) {
    const width = SAMPLE_WIDTH + LABEL_GAP + textWidth(text, canvas);
    if (left + width > canvas.width) [left, bottom] = [1, bottom + lineHeight];
    const y = bottom - lineHeight / 2;
    shapes.push(
      ...sampleAt({ x: left + SAMPLE_WIDTH / 2, y }).map((shape) => ({ ...shape, name: undefined })),
    );
    shapes.push({ x: left + SAMPLE_WIDTH + LABEL_GAP, y: y + canvas.fontSize * 0.34, text });
    left += width + ENTRY_GAP;
  }
  return { shapes, bottom: Math.ceil(bottom) };
}
