import { range } from 'd3-array';

import { type Raster, scaleFor, type Size } from '../pages/raster';
import { frameOf, turning, viewOf } from './frame';
import { blank, clamp, cut, type Grey, type Point } from './grey';
import type { Networks } from './networks';
import { findPatches } from './patches';
import { resample, resize } from './resample';
import { endsOf, type Streak, textAngle, traceSpines, usualEm } from './spines';

const BLOCK_PIXELS = 32;
/** A worker's memory never shrinks, and grows with the largest tile that it has seen. */
const MAX_TILE_PIXELS = 360_000;
const MAX_MEGAPIXELS = 10;
const EDGE_LEVEL = 0.3 * 255;
const CORE_LEVEL = 0.6 * 255;
const MIN_STREAK_PIXELS = 6;
const MIN_EM_PIXELS = 7;
const GOOD_EM_PIXELS = 11;
const MAX_TILT_RADIANS = 0.3;

function inWholeBlocks({ width, height }: Size, scale: number): Size {
  const fit = (side: number): number => Math.max(1, Math.round((side * scale) / BLOCK_PIXELS)) * BLOCK_PIXELS;
  return { width: fit(width), height: fit(height) };
}

/** Runs the detector on overlapping bands, so that every thread has a share. */
async function detectInBands(grey: Grey, networks: Networks): Promise<Grey> {
  const { width, height } = grey;
  const blocks = height / BLOCK_PIXELS;
  const bands = Math.min(blocks, Math.ceil((width * height) / MAX_TILE_PIXELS));
  const edge = (band: number): number => Math.round((band * blocks) / bands) * BLOCK_PIXELS;
  const map = blank(width, height);
  const fill = async (band: number): Promise<void> => {
    const [top, bottom] = [edge(band), edge(band + 1)];
    const tileHeight = Math.min(height, bottom - top + BLOCK_PIXELS);
    const y = Math.min(Math.max(0, top - BLOCK_PIXELS / 2), height - tileHeight);
    const { data } = await networks.detect(cut(grey, { x: 0, y, width, height: tileHeight }));
    map.data.set(data.subarray((top - y) * width, (bottom - y) * width), top * width);
  };
  await Promise.all(range(bands).map(fill));
  return map;
}

function streaksIn(map: Grey, toPicture: (point: Point) => Point, pitch: number): Streak[] {
  const locate = (pixel: number): Point =>
    toPicture({ x: (pixel % map.width) + 0.5, y: Math.floor(pixel / map.width) + 0.5 });
  return Array.from(findPatches(map, EDGE_LEVEL), (patch) => patch.pixels)
    .filter((pixels) => pixels.length >= MIN_STREAK_PIXELS)
    .filter((pixels) => pixels.some((pixel) => (map.data[pixel] ?? 0) > CORE_LEVEL))
    .map((pixels) => ({ points: Array.from(pixels, locate), pitch }));
}

async function detectInWhole(picture: Raster, megapixels: number, networks: Networks): Promise<Streak[]> {
  // A scrolling screenshot gets the pixels of several pages, and a strip that was cut from a page only its share of one.
  const { width, height } = picture;
  const onePage = { width, height: clamp(height, width / 2, 2 * width) };
  const scale = Math.min(2, scaleFor(onePage, megapixels), scaleFor(picture, MAX_MEGAPIXELS));
  const small = await resize(picture, inWholeBlocks(picture, scale));
  const [across, down] = [picture.width / small.width, picture.height / small.height];
  const map = await detectInBands(small, networks);
  return streaksIn(map, ({ x, y }) => ({ x: x * across, y: y * down }), Math.sqrt(across * down));
}

/**
 * Finds the lines of text at a modest size. Where they turn out tiny or steeply tilted, it looks again
 * at just the part with text, turned level and enlarged.
 */
export async function detectText(picture: Raster, megapixels: number, networks: Networks): Promise<Streak[]> {
  const streaks = await detectInWhole(picture, megapixels, networks);
  const angle = textAngle(streaks);
  const spines = traceSpines(streaks, angle);
  const em = usualEm(spines);
  const clear = em / (streaks[0]?.pitch ?? 1) >= MIN_EM_PIXELS && Math.abs(angle) <= MAX_TILT_RADIANS;
  if (clear || spines.length === 0) return streaks;

  const turn = turning(angle);
  const view = viewOf(turn, endsOf(spines).map(turn.toPicture), 6 * em, picture);
  const scale = Math.min(GOOD_EM_PIXELS / em, scaleFor(view, 2.5 * megapixels));
  const frame = { ...frameOf(turn, view, scale), ...inWholeBlocks(view, scale) };
  return streaksIn(await detectInBands(await resample(picture, frame), networks), frame.toPicture, 1 / scale);
}
