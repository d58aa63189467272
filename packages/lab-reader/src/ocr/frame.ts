import { extent } from 'd3-array';

import type { Box } from '../pages/page';
import type { Size } from '../pages/raster';
import type { Point } from './grey';

/** A way of laying a picture out flat, and back again. */
export interface Mapping {
  toPage(inPicture: Point): Point;
  toPicture(onPage: Point): Point;
}

/** The part of a picture that makes a page, with `scale` page pixels to one of the picture's. */
export interface Frame extends Mapping, Size {
  readonly scale: number;
}

/** Makes level whatever runs at `angle` (radians, clockwise) in the picture. */
export function turning(angle: number): Mapping {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return {
    toPage: ({ x, y }) => ({ x: x * cos + y * sin, y: y * cos - x * sin }),
    toPicture: ({ x, y }) => ({ x: x * cos - y * sin, y: y * cos + x * sin }),
  };
}

export function chain(first: Mapping, second: Mapping): Mapping {
  return {
    toPage: (point) => second.toPage(first.toPage(point)),
    toPicture: (point) => first.toPicture(second.toPicture(point)),
  };
}

function cornersOf({ x, y, width, height }: Box): Point[] {
  return [x, x + width].flatMap((side) => [y, y + height].map((end) => ({ x: side, y: end })));
}

export function boxAround(points: readonly Point[]): Box {
  const [left = 0, right = 0] = extent(points, (point) => point.x);
  const [top = 0, bottom = 0] = extent(points, (point) => point.y);
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function union(boxes: readonly Box[]): Box {
  return boxAround(boxes.flatMap(cornersOf));
}

export function grow(box: Box, sideways: number, upAndDown: number): Box {
  const [width, height] = [box.width + 2 * sideways, box.height + 2 * upAndDown];
  return { x: box.x - sideways, y: box.y - upAndDown, width, height };
}

export function centreOf(box: Box): Point {
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export function contains(box: Box, { x, y }: Point): boolean {
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

export function isWithin(boxes: readonly Box[], box: Box): boolean {
  const centre = centreOf(box);
  return boxes.some((other) => contains(other, centre));
}

/** The box, after `mapping`, around some points of a picture and as much of `margin` as the picture has. */
export function viewOf(mapping: Mapping, points: readonly Point[], margin: number, picture: Size): Box {
  const wanted = grow(boxAround(points.map(mapping.toPage)), margin, margin);
  const whole = boxAround(cornersOf({ x: 0, y: 0, ...picture }).map(mapping.toPage));
  const [x, y] = [Math.max(wanted.x, whole.x), Math.max(wanted.y, whole.y)];
  const width = Math.min(wanted.x + wanted.width, whole.x + whole.width) - x;
  const height = Math.min(wanted.y + wanted.height, whole.y + whole.height) - y;
  return { x, y, width, height };
}

export function frameOf(mapping: Mapping, view: Box, scale: number): Frame {
  const zoom: Mapping = {
    toPage: ({ x, y }) => ({ x: (x - view.x) * scale, y: (y - view.y) * scale }),
    toPicture: ({ x, y }) => ({ x: x / scale + view.x, y: y / scale + view.y }),
  };
  const [width, height] = [Math.ceil(view.width * scale), Math.ceil(view.height * scale)];
  return { ...chain(mapping, zoom), width, height, scale };
}
