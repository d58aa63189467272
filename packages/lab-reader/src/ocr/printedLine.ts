import { max, range } from 'd3-array';

import { ASCENT_EMS } from '../pages/letterWidths';
import type { Box } from '../pages/page';
import { eraseRules, evenOut } from './cleanInk';
import { centreOf, grow } from './frame';
import { clamp, cut, type Grey, levelAt, type Point, rowOf } from './grey';

/** A line's box, one em high and as wide as its ink, measured from the pixels themselves. */
export interface PrintedLine extends Box {
  /** The ink of this line alone, and where on the page it lies. */
  readonly ink: Grey & Point;
  /** The level of a full stroke in `ink`. */
  readonly strength: number;
  /** Stretches of ink with clear paper between them: single characters, unless they touch. */
  readonly glyphs: readonly Box[];
}

const CAPITAL_EMS = 0.74;
const MIN_STRENGTH = 18;
export const INK_SHARE = 0.45;

type Stretch = readonly [from: number, to: number];

function countAbove(pixels: Uint8Array, threshold: number): number {
  let count = 0;
  for (let i = 0; i < pixels.length; i++) if ((pixels[i] ?? 0) > threshold) count++;
  return count;
}

export function strengthIn(ink: Grey, box: Box): number {
  return levelAt(cut(ink, box).data, 0.98);
}

/** Going up or down from the middle: the first clear row or, where lines touch, the clearest. */
function edgeRow(counts: readonly number[], middle: number, step: 1 | -1, em: number): number {
  const rows = range(Math.round(0.2 * em), Math.round(0.95 * em)).map((away) => middle + step * away);
  return rows.reduce(
    (best, row) => ((counts[row] ?? 0) < (counts[best] ?? 0) ? row : best),
    rows[0] ?? middle,
  );
}

function findGlyphs(ink: Grey & Point, [top, bottom]: Stretch, threshold: number): Box[] {
  const glyphs: Box[] = [];
  let [left, high, low] = [0, bottom, -1];
  for (let x = 0; x <= ink.width; x++) {
    let inked = false;
    for (let y = top; y < bottom && x < ink.width; y++) {
      if ((ink.data[y * ink.width + x] ?? 0) <= threshold) continue;
      inked = true;
      high = Math.min(high, y);
      low = Math.max(low, y);
    }
    if (inked) continue;
    if (low >= 0) glyphs.push({ x: ink.x + left, y: ink.y + high, width: x - left, height: low - high + 1 });
    [left, high, low] = [x + 1, bottom, -1];
  }
  return glyphs;
}

function gapBetween(a: Box, b: Box): number {
  return Math.max(a.x - b.x - b.width, b.x - a.x - a.width);
}

function isRulePiece(glyph: Box, line: Box): boolean {
  const flat = glyph.height < 0.25 * line.height && glyph.width > 2 * glyph.height;
  return flat && Math.abs(centreOf(glyph).y - centreOf(line).y) > 0.36 * line.height;
}

/** Those that the box touches, and the rest of their words: half a number would still read as a number. */
function glyphsOfLine(nearby: readonly Box[], rough: Box): Box[] {
  const em = rough.height;
  const glyphs = nearby.filter((glyph) => !isRulePiece(glyph, rough));
  const touches = (glyph: Box): boolean => gapBetween(glyph, rough) < 0;
  const continues = (inner?: Box, outer?: Box): boolean =>
    !!inner && !!outer && gapBetween(inner, outer) < 0.2 * em && outer.height < 1.05 * em;
  let [first, last] = [glyphs.findIndex(touches), glyphs.findLastIndex(touches)];
  while (continues(glyphs[first], glyphs[first - 1])) first--;
  while (continues(glyphs[last], glyphs[last + 1])) last++;
  return glyphs.slice(first, last + 1);
}

/** Ink thins out sharply under the baseline, where only tails and commas reach. */
function measureHeight(counts: readonly number[], glyphs: readonly Box[], top: number, em: number): Stretch {
  const tall = glyphs.filter((glyph) => glyph.height > 0.3 * em);
  const peak = max(counts) ?? 0;
  const lastFullRow = top + counts.findLastIndex((count) => count >= 0.4 * peak) + 1;
  if (tall.length === 0) return [lastFullRow + 0.25 * em, em];
  // A few characters make too ragged a profile: a 7 has nearly all of its ink at the top.
  const feet = tall.map((glyph) => glyph.y + glyph.height).sort((a, b) => a - b);
  const separate = tall.every((glyph) => glyph.width < 1.5 * em);
  const baseline = separate ? (feet[Math.floor((feet.length - 1) * 0.4)] ?? lastFullRow) : lastFullRow;
  const capital = baseline - Math.min(...tall.map((glyph) => glyph.y));
  return [baseline, clamp(capital / CAPITAL_EMS, 0.6 * em, 1.6 * em)];
}

/** Finds the print in and just around `rough`, a box about one em high. Null where there is none. */
export function measureLine(pageInk: Grey, rough: Box): PrintedLine | null {
  const em = rough.height;
  const around = cut(pageInk, grow(rough, em, 0.6 * em));
  const inner = { ...rough, x: rough.x - around.x, y: rough.y - around.y };
  eraseRules(around, strengthIn(around, inner), em);
  const strength = strengthIn(around, inner);
  if (strength < MIN_STRENGTH) return null;

  evenOut(around, strength, em);
  const threshold = INK_SHARE * strength;
  const columns = cut(around, { ...inner, y: 0, height: around.height });
  const counts = range(columns.height).map((y) => countAbove(rowOf(columns, y), threshold));
  const middle = Math.round(centreOf(inner).y);
  const top = Math.max(0, edgeRow(counts, middle, -1, em));
  const bottom = Math.min(around.height, edgeRow(counts, middle, 1, em));
  const glyphs = glyphsOfLine(findGlyphs(around, [top, bottom], threshold), rough);
  const [first, last] = [glyphs[0], glyphs.at(-1)];
  if (!first || !last) return null;

  const [baseline, height] = measureHeight(counts.slice(top, bottom), glyphs, around.y + top, em);
  const width = last.x + last.width - first.x;
  const own = cut(
    around,
    grow({ x: first.x - around.x, y: top, width, height: bottom - top }, 0.1 * em, 0.08 * em),
  );
  const ink = { ...own, x: around.x + own.x, y: around.y + own.y };
  return { x: first.x, y: baseline - ASCENT_EMS * height, width, height, ink, strength, glyphs };
}
