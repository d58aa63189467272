import { edit, type Raster, scaleFor, scaleSize, type Size, toRaster } from '../pages/raster';
import type { Frame } from './frame';
import { clamp, type Point } from './grey';

/** The mapping is smooth, so it is worked out only at the corners of cells this large. */
const CELL_PIXELS = 32;
const MAX_ENLARGED_MEGAPIXELS = 13;

export function resize(picture: Raster, size: Size): Promise<Raster> {
  const resized = edit(picture).resize({ ...size, fit: 'fill' });
  return toRaster(picture.channels === 1 ? resized.toColourspace('b-w') : resized);
}

function between(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

/** Fills `target` with bilinear samples along a straight path. Beyond the picture, its edge repeats. */
export function sampleAlong(source: Raster, from: Point, step: Point, target: Uint8Array): void {
  const { data, width, height, channels } = source;
  const below = width * channels;
  for (let i = 0, out = 0; out < target.length; i++) {
    const x = clamp(from.x + step.x * i - 0.5, 0, width - 1.001);
    const y = clamp(from.y + step.y * i - 0.5, 0, height - 1.001);
    const across = x - (x | 0);
    const down = y - (y | 0);
    const first = ((y | 0) * width + (x | 0)) * channels;
    for (let at = first; at < first + channels; at++) {
      const upper = (data[at] ?? 0) * (1 - across) + (data[at + channels] ?? 0) * across;
      const lower = (data[at + below] ?? 0) * (1 - across) + (data[at + below + channels] ?? 0) * across;
      target[out++] = upper * (1 - down) + lower * down + 0.5;
    }
  }
}

function fillCell(
  page: Raster,
  { x, y }: Point,
  source: Raster,
  locate: (x: number, y: number) => Point,
): void {
  const [topLeft, topRight] = [locate(x, y), locate(x + CELL_PIXELS, y)];
  const [footLeft, footRight] = [locate(x, y + CELL_PIXELS), locate(x + CELL_PIXELS, y + CELL_PIXELS)];
  const length = Math.min(CELL_PIXELS, page.width - x) * page.channels;
  for (let row = 0; row < Math.min(CELL_PIXELS, page.height - y); row++) {
    const from = between(topLeft, footLeft, row / CELL_PIXELS);
    const to = between(topRight, footRight, row / CELL_PIXELS);
    const step = { x: (to.x - from.x) / CELL_PIXELS, y: (to.y - from.y) / CELL_PIXELS };
    const start = ((y + row) * page.width + x) * page.channels;
    sampleAlong(source, from, step, page.data.subarray(start, start + length));
  }
}

/** Draws the part of a picture that a frame holds. Scaling comes first, as it needs a better filter. */
export async function resample(picture: Raster, frame: Omit<Frame, 'toPage'>): Promise<Raster> {
  const scale = Math.min(frame.scale, scaleFor(picture, MAX_ENLARGED_MEGAPIXELS));
  const source = await resize(picture, scaleSize(picture, scale));
  const locate = (x: number, y: number): Point => {
    const point = frame.toPicture({ x: x + 0.5, y: y + 0.5 });
    return { x: (point.x * source.width) / picture.width, y: (point.y * source.height) / picture.height };
  };
  const { width, height } = frame;
  const page = {
    data: new Uint8Array(width * height * source.channels),
    width,
    height,
    channels: source.channels,
  };
  for (let y = 0; y < height; y += CELL_PIXELS) {
    for (let x = 0; x < width; x += CELL_PIXELS) fillCell(page, { x, y }, source, locate);
  }
  return page;
}
