import { scaleLinear } from 'd3-scale';

import { bandShapes } from './band';
import { axisHeight, gridShapes, gutterFor, timeAxisShapes } from './frame';
import { laneHeight, laneShapes } from './lanes';
import { legendOf, legendShapes, zigzagPath } from './legend';
import { markShapes } from './marks';
import { pointLabels } from './pointLabels';
import {
  type Box,
  type Canvas,
  type ChartDrawing,
  clamp,
  linePath,
  path,
  type Shape,
  textWidth,
} from './shapes';
import type { ChartSpec } from './spec';
import { timeTicks } from './timeAxis';
import { type ValueAxis, valueAxis } from './valueAxis';

const TOP = 6;
/** Keeps the first and last marks off the edges. */
const SIDE_INSET = 12;
const LEGEND_GAP = 8;
const MAX_RADIUS = 4.5;
const MIN_RADIUS = 1.5;

type ToX = (atMs: number) => number;

function guideShapes(
  { levels = [], events = [] }: ChartSpec,
  plot: Box,
  x: ToX,
  axis: ValueAxis,
  canvas: Canvas,
): Shape[] {
  const levelLines = levels.map(({ value, color }): Shape => {
    const d = path`M${plot.left} ${axis.y(value)}H${plot.right}`;
    return { name: 'level', d, stroke: color, strokeWidth: 1.25, dashes: '4 4', opacity: 0.8 };
  });
  let writtenTo = plot.left;
  const eventLines = events.flatMap(({ atMs, label }): Shape[] => {
    const line: Shape = {
      d: path`M${x(atMs)} ${plot.top}V${plot.bottom}`,
      stroke: 'textSecondary',
      dashes: '1 4',
    };
    if (x(atMs) - textWidth(label, canvas) - 8 < writtenTo) return [line];
    writtenTo = x(atMs);
    return [line, { x: x(atMs) - 4, y: plot.top + canvas.fontSize, text: label, anchor: 'end' }];
  });
  const cut: Shape[] =
    axis.cutY === null
      ? []
      : [{ name: 'cut', d: zigzagPath(plot.left, plot.right, axis.cutY), stroke: 'dashes' }];
  return [...levelLines, ...eventLines, ...cut];
}

/** The one line chart: a true time axis, the reference band, marked points, and the plan's lanes beneath. */
export function drawLines(spec: ChartSpec, canvas: Canvas, plotHeight: number): ChartDrawing {
  const { span, lanes = [] } = spec;
  const axis = valueAxis(spec, TOP, TOP + plotHeight);
  const left = gutterFor(
    axis.ticks.map(({ label }) => label),
    canvas,
  );
  const plot = { left, right: canvas.width, top: TOP, bottom: TOP + plotHeight };
  const x = scaleLinear([span.fromMs, span.toMs], [left + SIDE_INSET, plot.right - SIDE_INSET]);

  const lines = spec.lines.map(({ points }) =>
    points.map((point) => ({ ...point, x: x(point.atMs), y: axis.y(point.value) })),
  );
  const [stops = []] = lines;
  const room = (plot.right - left) / Math.max(1, stops.length);
  const radius = clamp(room / 3, MIN_RADIUS, MAX_RADIUS);
  const band = bandShapes(stops, plot, axis.y);

  const laneTop = (index: number): number => plot.bottom + axisHeight(canvas) + index * laneHeight(canvas);
  const has = { band: band.length > 0, cut: axis.cutY !== null };
  const legend = legendShapes(legendOf(spec, has), laneTop(lanes.length) + LEGEND_GAP, canvas);
  const ticks = timeTicks(span, (plot.right - left - 2 * SIDE_INSET) / canvas.fontSize);

  const shapes = [
    ...gridShapes(
      axis.ticks.map(({ value, label }) => ({ y: axis.y(value), label })),
      plot,
      canvas,
    ),
    ...band,
    ...guideShapes(spec, plot, x, axis, canvas),
    ...timeAxisShapes(
      ticks.map((tick) => ({ ...tick, x: x(tick.atMs) })),
      plot,
      canvas,
    ),
    ...lines.map((line, index) => ({
      name: 'line',
      d: linePath(line),
      stroke: spec.lines[index]?.color,
      strokeWidth: clamp(room / 3, 1, 2),
    })),
    // With under a pixel for each, marks would only blot out the line.
    ...markShapes(
      lines.flatMap((line) => (room < 0.75 ? line.slice(-1) : line)),
      radius,
    ),
    ...pointLabels(lines, radius, plot, canvas),
    ...lanes.flatMap((lane, index) =>
      laneShapes(lane, { ...plot, top: laneTop(index), bottom: laneTop(index + 1) }, x, canvas),
    ),
    ...legend.shapes,
  ];
  return {
    ...canvas,
    height: legend.bottom,
    shapes,
    stops,
    cursorBottom: lanes.length > 0 ? laneTop(lanes.length) : plot.bottom,
  };
}
