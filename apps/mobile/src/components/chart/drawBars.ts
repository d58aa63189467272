import { scaleLinear } from 'd3-scale';

import { axisHeight, gridShapes, gutterFor, timeAxisShapes } from './frame';
import { type Legend, legendShapes, swatchPath } from './legend';
import { boxPath, type Canvas, type ChartDrawing, type PathShape, type Spot, textWidth } from './shapes';

const TOP = 8;
const TICK_COUNT = 3;
const MAX_BAR_WIDTH = 26;
const BAR_SHARE = 0.68;
const PART_GAP = 1.5;
const LABEL_GAP = 10;

interface BarPart {
  readonly label: string;
  readonly look: Omit<PathShape, 'd'>;
  /** One for each bar. */
  readonly counts: readonly number[];
}

export interface BarsSpec {
  readonly labels: readonly string[];
  /** From the bottom up. */
  readonly parts: readonly BarPart[];
}

/** Counts for equal stretches of time, stacked. */
export function drawBars({ labels, parts }: BarsSpec, canvas: Canvas, plotHeight: number): ChartDrawing {
  const stacked = (bar: number, partCount: number): number =>
    parts.slice(0, partCount).reduce((sum, { counts }) => sum + (counts[bar] ?? 0), 0);
  const tallest = Math.max(1, ...labels.map((_, bar) => stacked(bar, parts.length)));
  const y = scaleLinear([0, tallest], [TOP + plotHeight, TOP]);
  const ticks = y
    .ticks(TICK_COUNT)
    .filter(Number.isInteger)
    .map((tick) => ({ y: y(tick), label: String(tick) }));
  const plot = { left: gutterFor(ticks, canvas), right: canvas.width, top: TOP, bottom: y(0) };
  const slot = (plot.right - plot.left) / labels.length;
  const half = Math.min(MAX_BAR_WIDTH, slot * BAR_SHARE) / 2;
  const stops = labels.map((label, bar) => ({
    label,
    x: plot.left + slot * (bar + 0.5),
    y: TOP,
  }));

  const bars = parts.map((part, index): PathShape => {
    const boxes = stops.map(({ x }, bar) => {
      const [top, bottom] = [y(stacked(bar, index + 1)), y(stacked(bar, index))];
      const box = { left: x - half, right: x + half, top, bottom: Math.max(top + 1, bottom - PART_GAP) };
      return part.counts[bar] ? boxPath(box, Math.min(4, half / 2)) : '';
    });
    return { d: boxes.join(''), ...part.look };
  });
  const present = parts.filter(({ counts }) => counts.some(Boolean));
  const entries: Legend = new Map(
    present.map((part) => [part.label, (centre) => [{ d: swatchPath(centre), ...part.look }]]),
  );
  const legend = legendShapes(entries, plot.bottom + axisHeight(canvas) + 4, canvas);
  const step = Math.ceil((Math.max(...labels.map((label) => textWidth(label, canvas))) + LABEL_GAP) / slot);

  const shapes = [
    ...gridShapes(ticks, plot, canvas),
    ...timeAxisShapes(
      stops.filter((_, bar) => (stops.length - 1 - bar) % step === 0),
      plot,
      canvas,
    ),
    ...bars,
    ...legend.shapes,
  ];
  const reach = Math.min(slot / 2, 1.6 * half);
  const cursorAt = ({ x }: Spot): PathShape[] => [
    {
      name: 'cursor',
      d: boxPath({ ...plot, top: 0, left: x - reach, right: x + reach }, 5),
      fill: 'action',
      opacity: 0.13,
    },
  ];
  return { ...canvas, height: legend.bottom, shapes, stops, cursorAt };
}
