import type { Box } from '../pages/page';

/** One byte a pixel, row by row. */
export interface Grey {
  readonly data: Uint8Array;
  readonly width: number;
  readonly height: number;
}

export interface Point {
  readonly x: number;
  readonly y: number;
}

export function clamp(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, value));
}

export function blank(width: number, height: number): Grey {
  return { data: new Uint8Array(width * height), width, height };
}

export function rowOf({ data, width }: Grey, y: number): Uint8Array {
  return data.subarray(y * width, (y + 1) * width);
}

/** A copy of the whole pixels of `box` that lie inside the picture, and where they came from. */
export function cut(grey: Grey, box: Box): Grey & Point {
  const x = clamp(Math.floor(box.x), 0, grey.width - 1);
  const y = clamp(Math.floor(box.y), 0, grey.height - 1);
  const width = clamp(Math.ceil(box.x + box.width), x + 1, grey.width) - x;
  const height = clamp(Math.ceil(box.y + box.height), y + 1, grey.height) - y;
  const part = blank(width, height);
  for (let row = 0; row < height; row++)
    part.data.set(rowOf(grey, y + row).subarray(x, x + width), row * width);
  return { ...part, x, y };
}

/** The level that `share` of the pixels stay at or under. */
export function levelAt(pixels: Uint8Array, share: number): number {
  const counts = new Uint32Array(256);
  for (let i = 0; i < pixels.length; i++) {
    const level = pixels[i] ?? 0;
    counts[level] = (counts[level] ?? 0) + 1;
  }
  let seen = 0;
  return counts.findIndex((count) => (seen += count) >= share * pixels.length);
}
