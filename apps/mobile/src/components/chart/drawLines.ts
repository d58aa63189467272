import { scaleLinear } from 'd3-scale';

import { bandShapes } from './band';
import { axisHeight, gridShapes, gutterFor, timeAxisShapes } from './frame';
import { laneShapes, laneTrack, type ToX } from './lanes';
import { type Legend, legendOf, legendShapes, zigzagPath } from './legend';
import { markShapes } from './marks';
import { pointLabels } from './pointLabels';
import {
  type Box,
  boxPath,
  type Canvas,
  type ChartDrawing,
  circlePath,
  clamp,
  linePath,
  path,
  type PathShape,
  type Shape,
  type Spot,
  textWidth,
} from './shapes';
import type { ChartPoint, ChartSpec } from './spec';
import { timeTicks } from './timeAxis';
import { type ValueAxis, valueAxis } from './valueAxis';

const TOP = 6;
/** Keeps the first and last marks off the edges. */
const SIDE_INSET = 12;
const LEGEND_GAP = 8;
const MAX_RADIUS = 4.5;
const MIN_RADIUS = 1.5;
const MAX_BACKDROP_RADIUS = 3.2;
/** Stacked charts keep the same room for their values, so that a date stands at one place in all. */
const STACKED_GUTTER = [{ label: '0000' }];

type Placed = ChartPoint & Spot;

function radiusFor(spacing: number): number {
  return clamp(spacing / 3, MIN_RADIUS, MAX_RADIUS);
}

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
    if (!label || x(atMs) - textWidth(label, canvas) - 8 < writtenTo) return [line];
    writtenTo = x(atMs);
    return [line, { x: x(atMs) - 4, y: plot.top + canvas.fontSize, text: label, anchor: 'end' }];
  });
  const cut: Shape[] =
    axis.cutY === null
      ? []
      : [{ name: 'cut', d: zigzagPath(plot.left, plot.right, axis.cutY), stroke: 'dashes' }];
  return [...levelLines, ...eventLines, ...cut];
}

/** Two results of one day that would cover each other step aside. */
function placePoints(points: readonly ChartPoint[], x: ToX, axis: ValueAxis, radius: number): Placed[] {
  return points.map((point, index) => {
    const y = axis.y(point.value);
    const isCoveredBy = (other?: ChartPoint): boolean =>
      other?.atMs === point.atMs && Math.abs(axis.y(other.value) - y) < 3 * radius;
    const step = Number(isCoveredBy(points[index - 1])) - Number(isCoveredBy(points[index + 1]));
    return { ...point, x: x(point.atMs) + step * 1.5 * radius, y };
  });
}

function strandPaths(line: readonly Placed[]): string {
  const strands = [...new Set(line.map(({ strand }) => strand))];
  return strands.map((each) => linePath(line.filter(({ strand }) => strand === each))).join('');
}

function lineShapes({ lines: specs }: ChartSpec, lines: readonly Placed[][], spacing: number): Shape[] {
  const strokeWidth = clamp(spacing / 3, 1, 2);
  // With under a pixel for each point, marks in the line's own colour would only thicken it.
  const marked = lines.flatMap((line, index) =>
    line.filter(({ mark }) => spacing >= 1 || mark.color !== specs[index]?.color),
  );
  return [
    ...lines.map((line, index) => ({
      name: 'line',
      d: strandPaths(line),
      stroke: specs[index]?.color,
      strokeWidth,
    })),
    ...markShapes(marked, radiusFor(spacing)),
  ];
}

/** A ring, a plumb line to the date, and under the lanes the time since the point before. */
function cursorShapes(stop: Spot, before: Spot, plot: Box, tracks: readonly Box[]): PathShape[] {
  const since = { left: before.x - 1, right: stop.x + 1 };
  const underlines = tracks.map(({ bottom }) => boxPath({ ...since, top: bottom, bottom: bottom + 2.5 }, 1));
  return [
    { name: 'cursor', d: circlePath(stop, 9), stroke: 'action', strokeWidth: 5, opacity: 0.28 },
    {
      d: path`M${stop.x} ${Math.min(stop.y + 12, plot.bottom)}V${plot.bottom + 4}`,
      stroke: 'action',
      opacity: 0.45,
    },
    { d: underlines.join(''), fill: 'action' },
  ];
}

/** The one line chart: a true time axis, the reference band, marked points, and the plan's lanes beneath. */
export function drawLines(spec: ChartSpec, canvas: Canvas, plotHeight: number): ChartDrawing {
  const { span, backdrop = [], lanes = [], stacked } = spec;
  const axis = valueAxis(spec, TOP, TOP + plotHeight);
  const levels = axis.ticks.map(({ value, label }) => ({ y: axis.y(value), label }));
  const plot = {
    left: gutterFor(stacked ? STACKED_GUTTER : levels, canvas),
    right: canvas.width,
    top: TOP,
    bottom: TOP + plotHeight,
  };
  const [start, end] = [plot.left + SIDE_INSET, plot.right - SIDE_INSET];
  const x = scaleLinear([span.fromMs, span.toMs], [start, end]);
  const ticks = stacked === 'upper' ? [] : timeTicks(span, (end - start) / canvas.fontSize);
  const dates = ticks.map((tick) => ({ ...tick, x: x(tick.atMs) }));

  const spacing = (plot.right - plot.left) / (spec.lines[0]?.points.length || 1);
  const lines = spec.lines.map(({ points }) => placePoints(points, x, axis, radiusFor(spacing)));
  const [stops = []] = lines;
  const band = bandShapes(stops, plot, axis.y);

  const backdropRadius = Math.min(MAX_BACKDROP_RADIUS, radiusFor((end - start) / backdrop.length));

  const lanesTop = plot.bottom + (stacked === 'upper' ? 0 : axisHeight(canvas));
  const trackAt = (index: number): Box => laneTrack(index, { ...plot, top: lanesTop }, canvas);
  const tracks = lanes.map((_, index) => trackAt(index));
  const entries: Legend = stacked
    ? new Map()
    : legendOf(spec, { band: band.length > 0, cut: axis.cutY !== null });
  const legend = legendShapes(entries, (tracks.at(-1)?.bottom ?? lanesTop) + LEGEND_GAP, canvas);

  return {
    ...canvas,
    height: legend.bottom,
    stops,
    cursorAt: (stop, index) => cursorShapes(stop, stops[index - 1] ?? stop, plot, tracks),
    shapes: [
      ...band,
      ...gridShapes(levels, plot, canvas),
      ...guideShapes(spec, plot, x, axis, canvas),
      ...timeAxisShapes(dates, plot, canvas),
      ...markShapes(placePoints(backdrop, x, axis, backdropRadius), backdropRadius),
      ...lineShapes(spec, lines, spacing),
      ...pointLabels(
        lines,
        spec.levels?.map(({ value }) => axis.y(value)) ?? [],
        radiusFor(spacing),
        plot,
        canvas,
      ),
      ...lanes.flatMap((lane, index) => laneShapes(lane, trackAt(index), x, canvas)),
      ...legend.shapes,
    ],
  };
}
