import type { Box } from '../pages/page';
import { centreOf, contains, grow, isWithin } from './frame';
import { cut, type Grey, levelAt } from './grey';
import type { Patch } from './patches';
import { strengthIn } from './printedLine';

/** A page's ink, with the size and darkness of its usual print. */
export interface InkedPage {
  readonly ink: Grey;
  readonly em: number;
  readonly strength: number;
  readonly patches: readonly Patch[];
}

const SWOLLEN_EMS = 1.3;
const MIN_LETTER_EMS = 0.38;

function levelsApart(a: Box, b: Box): number {
  return Math.abs(centreOf(a).y - centreOf(b).y);
}

export function inOneRow(a: Box, b: Box, em: number): boolean {
  return levelsApart(a, b) < 0.35 * em;
}

function lettersIn(box: Box, { patches, em }: InkedPage): Patch[] {
  return patches.filter(
    (patch) => patch !== box && patch.height > MIN_LETTER_EMS * em && contains(box, centreOf(patch)),
  );
}

/** A tall box full of ordinary print has taken in a frame, a watermark or a second line. */
export function isSwollen(box: Box, page: InkedPage): boolean {
  if (box.height < SWOLLEN_EMS * page.em) return false;
  const inside = lettersIn(box, page);
  const ordinary = inside.filter((patch) => patch.height < Math.min(1.05 * page.em, 0.6 * box.height));
  return ordinary.length > inside.length / 2;
}

/** The outline that portals draw around a value. One that touches its print is not taken for one. */
function isBadge(patch: Patch, page: InkedPage): boolean {
  const { em, ink } = page;
  if (patch.height < 1.15 * em || patch.height > 3.2 * em || patch.width < 1.15 * em || patch.width > 9 * em)
    return false;
  const [letter] = lettersIn(patch, page);
  if (!letter) return false;
  const middle = Math.round(centreOf(letter).y);
  const crossings = patch.pixels.filter((pixel) => Math.floor(pixel / ink.width) === middle);
  const inside = grow(patch, -0.25 * em, 0);
  return crossings.every((pixel) => !contains(inside, { x: pixel % ink.width, y: middle }));
}

/** Left in, their sides read as brackets or ones. */
export function eraseBadges(page: InkedPage): void {
  const { data, width } = page.ink;
  for (const badge of page.patches.filter((patch) => isBadge(patch, page))) {
    for (const pixel of badge.pixels) {
      for (let row = -2; row <= 2; row++)
        data.fill(0, Math.max(0, pixel + row * width - 2), Math.max(0, pixel + row * width + 3));
    }
  }
}

/** As dark as print and on clean paper, unlike the grain of a picture or of a shaded bar. */
function standsClear(patch: Box, { ink, em, strength }: InkedPage): boolean {
  const around = cut(ink, grow(patch, 0.25 * em, 0.2 * em));
  return strengthIn(ink, patch) > 0.55 * strength && levelAt(around.data, 0.4) < 0.2 * strength;
}

/** A piece of a broken rule looks like a dash, but the rule goes on faintly at its ends. */
function isLoneDash(patch: Box, lines: readonly Box[], { ink, em, strength }: InkedPage): boolean {
  const { x, width, height } = patch;
  if (height > 0.22 * em || width < Math.max(0.18 * em, 1.4 * height) || width > 1.1 * em) return false;
  const ends = [x - 0.22 * em, x + width + 0.14 * em].map((at) => ({ ...patch, x: at, width: 0.08 * em }));
  const beside = (line: Box): boolean =>
    levelsApart(line, patch) < 0.2 * em && contains(grow(line, 3 * em, 0), patch);
  return ends.some((end) => strengthIn(ink, end) < 0.2 * strength) && lines.some(beside);
}

/**
 * Rough boxes for the characters that the detector overlooks because they stand alone (a single digit, a flag,
 * a `<`, the dash of a range), and for the print inside its swollen boxes.
 */
export function findStrays(
  page: InkedPage,
  lines: readonly (Box & { ink: Box })[],
  swollen: readonly Box[],
): Box[] {
  const { em } = page;
  const taken = lines.map((line) => line.ink);
  const isLetter = (patch: Box): boolean =>
    patch.height > MIN_LETTER_EMS * em &&
    patch.height < 1.2 * em &&
    (isWithin(swollen, patch) || (patch.width < 3 * em && lines.some((line) => inOneRow(line, patch, em))));
  return page.patches
    .filter((patch) => patch.pixels.length > 0.01 * em * em && !isWithin(taken, patch))
    .filter((patch) => (isLetter(patch) || isLoneDash(patch, lines, page)) && standsClear(patch, page))
    .map((patch) => grow(patch, 0, Math.max(em - patch.height, 0.1 * em) / 2));
}
