import type { Box } from '../pages/page';
import type { Raster } from '../pages/raster';
import { decodeLetters, type Letter } from './decodeLetters';
import { grow } from './frame';
import { blank, clamp, cut, type Grey, rowOf } from './grey';
import { type Networks, STEP_PIXELS, STRIP_PIXELS } from './networks';
import { INK_SHARE, type PrintedLine } from './printedLine';
import { sampleAlong } from './resample';

const EM_PIXELS = 38;
/** Ink fainter than this share of a full stroke is drawn pure white, which rids clear print of grain and shading. */
const PAPER_SHARE = 0.22;
const MARGIN_PIXELS = 6;
const MIN_WIDTH_PIXELS = 40;
const PIXELS_PER_STROKE = 11.5;
const MIN_EM_WIDTH_PIXELS = 32;
const MAX_EM_WIDTH_PIXELS = 48;
const INK_LEVEL = 35;

/** Condensed print has more upright strokes to the em, and needs more room than a typewriter's. */
function widthScale(ink: Grey, line: PrintedLine): number {
  const waist = rowOf(ink, clamp(Math.round(line.y + 0.55 * line.height - line.ink.y), 0, ink.height - 1));
  const threshold = INK_SHARE * line.strength;
  const strokes = waist.filter((level, x) => level > threshold && (waist[x - 1] ?? 0) <= threshold).length;
  const scale = (strokes * PIXELS_PER_STROKE) / ink.width;
  return clamp(scale, MIN_EM_WIDTH_PIXELS / line.height, MAX_EM_WIDTH_PIXELS / line.height);
}

/** `view` is what the strip shows, in the pixels of `ink`, around which there is only paper. */
function drawStrip(ink: Grey, view: Box, width: number): Grey {
  const source: Raster = { ...ink, channels: 1 };
  const step = { x: view.width / width, y: 0 };
  const margin = Math.round(-view.x / step.x);
  const strip = blank(width, STRIP_PIXELS);
  for (let row = 0; row < STRIP_PIXELS; row++) {
    const from = {
      x: view.x + (margin + 0.5) * step.x,
      y: view.y + ((row + 0.5) * view.height) / STRIP_PIXELS,
    };
    const target = rowOf(strip, row).subarray(margin, width - margin);
    if (from.y >= 0 && from.y <= ink.height) sampleAlong(source, from, step, target);
  }
  return strip;
}

function onWhite(strip: Grey, strength: number): Grey {
  const paper = PAPER_SHARE * strength;
  const gain = (255 - INK_LEVEL) / (strength - paper);
  const { data } = strip;
  for (let i = 0; i < data.length; i++) data[i] = clamp(255 - ((data[i] ?? 0) - paper) * gain, 0, 255);
  return strip;
}

/** Reads the stretch of a line that `part` spans, from its cleaned ink. The letters' places are on the page. */
export async function readStrip(line: PrintedLine, part: Box, networks: Networks): Promise<Letter[]> {
  const columns = { x: part.x - line.ink.x, y: 0, width: part.width, height: line.ink.height };
  const ink = cut(line.ink, grow(columns, 0.08 * line.height, 0));
  const scale = widthScale(ink, line);
  const steps = Math.ceil((ink.width * scale + 2 * MARGIN_PIXELS) / STEP_PIXELS);
  const stripWidth = Math.max(MIN_WIDTH_PIXELS, steps * STEP_PIXELS);
  const [width, height] = [stripWidth / scale, (STRIP_PIXELS * line.height) / EM_PIXELS];
  const view = {
    x: (ink.width - width) / 2,
    y: line.y - line.ink.y + (line.height - height) / 2,
    width,
    height,
  };
  const seen = await networks.recognise(onWhite(drawStrip(ink, view, stripWidth), line.strength));
  return decodeLetters(seen, stripWidth / seen.length).map((letter) => ({
    ...letter,
    x: line.ink.x + ink.x + view.x + letter.x / scale,
  }));
}
