import type { Box } from '../pages/page';
import type { Grey } from './grey';

/** Touching pixels, as indexes into the picture, and the box around them. */
export interface Patch extends Box {
  readonly pixels: Int32Array;
}

/** Collects the patch around `start`, and clears it from `unseen`. */
function flood(unseen: Grey, threshold: number, start: number, queue: Int32Array): Patch {
  const { data, width, height } = unseen;
  let [left, right, bottom, count] = [width, 0, 0, 1];
  queue[0] = start;
  data[start] = 0;
  for (let next = 0; next < count; next++) {
    const pixel = queue[next] ?? 0;
    const x = pixel % width;
    const y = (pixel - x) / width;
    left = Math.min(left, x);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
    for (let row = Math.max(0, y - 1); row <= Math.min(height - 1, y + 1); row++) {
      for (let column = Math.max(0, x - 1); column <= Math.min(width - 1, x + 1); column++) {
        const neighbour = row * width + column;
        if ((data[neighbour] ?? 0) <= threshold) continue;
        data[neighbour] = 0;
        queue[count++] = neighbour;
      }
    }
  }
  const top = Math.floor(start / width);
  return {
    x: left,
    y: top,
    width: right - left + 1,
    height: bottom - top + 1,
    pixels: queue.slice(0, count),
  };
}

/** The connected patches of pixels above `threshold`. */
export function* findPatches(grey: Grey, threshold: number): Generator<Patch> {
  const unseen = { width: grey.width, height: grey.height, data: new Uint8Array(grey.data) };
  const queue = new Int32Array(grey.data.length);
  for (let pixel = 0; pixel < unseen.data.length; pixel++) {
    if ((unseen.data[pixel] ?? 0) > threshold) yield flood(unseen, threshold, pixel, queue);
  }
}
