import { extent, greatest, groups, mean, median, sum } from 'd3-array';

import { turning } from './frame';
import type { Point } from './grey';

/** What the detector marks along the middle of a line: points of the picture, `pitch` pixels apart. */
export interface Streak {
  readonly points: readonly Point[];
  readonly pitch: number;
}

/** A streak, once the picture is turned so that its text runs from left to right. */
export interface Spine {
  /** The middle of each stretch of it, from the left. A short cell has one. */
  readonly joints: readonly Point[];
  readonly start: Point;
  readonly end: Point;
  readonly thickness: number;
}

/** The detector is trained to mark a band of about half the height of the print. */
export const EMS_PER_THICKNESS = 1.8;

const MIN_ELONGATION = 3;
const AGREEMENT_RADIANS = 0.2;
const MAX_STRAY_RADIANS = 0.4;
const STRETCH_THICKNESSES = 4;

function middleOf(points: readonly Point[]): Point {
  return { x: mean(points, (point) => point.x) ?? 0, y: mean(points, (point) => point.y) ?? 0 };
}

interface Axis {
  readonly angle: number;
  readonly elongation: number;
}

function axisOf({ points, pitch }: Streak): Axis {
  const middle = middleOf(points);
  const xx = sum(points, ({ x }) => (x - middle.x) ** 2);
  const yy = sum(points, ({ y }) => (y - middle.y) ** 2);
  const xy = sum(points, ({ x, y }) => (x - middle.x) * (y - middle.y));
  const spread = xx + yy + (points.length * pitch ** 2) / 6;
  const lean = Math.hypot(xx - yy, 2 * xy);
  return { angle: Math.atan2(2 * xy, xx - yy) / 2, elongation: Math.sqrt((spread + lean) / (spread - lean)) };
}

/** The smaller turn from one undirected line to another. */
function turnBetween(from: number, to: number): number {
  return Math.atan(Math.tan(to - from));
}

/** The angle along which most text runs. It may be reading backwards. */
export function textAngle(streaks: readonly Streak[]): number {
  const axes = streaks.map(axisOf).filter((axis) => axis.elongation >= MIN_ELONGATION);
  const near = (angle: number): Axis[] =>
    axes.filter((axis) => Math.abs(turnBetween(angle, axis.angle)) < AGREEMENT_RADIANS);
  const support = (angle: number): number => sum(near(angle), (axis) => axis.elongation);
  const rough = greatest(axes, (axis) => support(axis.angle))?.angle;
  if (rough === undefined) return 0;
  return (
    rough + sum(near(rough), (axis) => axis.elongation * turnBetween(rough, axis.angle)) / support(rough)
  );
}

function trace(points: readonly Point[], pitch: number): Spine {
  const [left = 0, right = 0] = extent(points, (point) => point.x);
  const length = right - left + pitch;
  const thickness = (points.length * pitch ** 2) / length;
  const stretches = Math.max(1, Math.round(length / (STRETCH_THICKNESSES * thickness)));
  const joints = groups(points, ({ x }) => Math.floor(((x - left) / length) * stretches))
    .map(([, stretch]) => middleOf(stretch))
    .sort((a, b) => a.x - b.x);
  const start = { x: left - pitch / 2, y: joints[0]?.y ?? 0 };
  return { joints, start, end: { x: right + pitch / 2, y: joints.at(-1)?.y ?? 0 }, thickness };
}

/** Leaves out what runs across the text: watermarks, stamps, and columns of digits mistaken for a line. */
export function traceSpines(streaks: readonly Streak[], angle: number): Spine[] {
  const { toPage } = turning(angle);
  return streaks
    .filter((streak) => {
      const axis = axisOf(streak);
      return axis.elongation < 2 || Math.abs(turnBetween(angle, axis.angle)) < MAX_STRAY_RADIANS;
    })
    .map((streak) => trace(streak.points.map(toPage), streak.pitch));
}

/** Roughly the size of the page's usual print, in pixels of the picture. */
export function usualEm(spines: readonly Spine[]): number {
  return (median(spines, (spine) => spine.thickness) ?? 0) * EMS_PER_THICKNESS;
}

export function endsOf(spines: readonly Spine[]): Point[] {
  return spines.flatMap((spine) => [spine.start, spine.end]);
}
