import { minIndex, pairs } from 'd3-array';

import { emsOf } from '../pages/letterWidths';
import type { Box } from '../pages/page';
import type { Letter } from './decodeLetters';
import type { PrintedLine } from './printedLine';

/** What was read between two spaces, and the ink that it was read from. */
export interface ReadWord {
  readonly letters: readonly Letter[];
  readonly glyphs: readonly Box[];
}

interface Gap {
  readonly x: number;
  readonly ems: number;
}

const MIN_GAP_EMS = 0.12;

/** Narrow characters bring clear paper of their own. */
function bearingEms({ text }: Letter): number {
  if (text === '1') return 0.1;
  return /[.,:;()[\]|!'-]/.test(text) ? 0.07 : 0;
}

function isSpace(
  before: Letter,
  after: Letter,
  gapEms: number,
  gapBeforeEms: number,
  followsWord: boolean,
): boolean {
  const clear = gapEms - bearingEms(before) - bearingEms(after);
  // A full stop too faint to count as ink leaves a wide gap, and a typewriter's has room on both sides.
  if (/[.,:]/.test(after.text)) return clear > 0.45;
  if (!followsWord && /^[.,:]\d$/.test(before.text + after.text)) {
    return clear - gapBeforeEms > (after.spaceBefore > 0.05 ? 0.06 : 0.4);
  }
  // A dash spaced on one side only would pass for a minus sign.
  if (before.text === '-' && gapBeforeEms > 0.22 && gapEms > Math.max(0.22, gapBeforeEms - 0.08)) return true;
  if (after.spaceBefore > 0.3) return clear > 0.1;
  return clear > (after.spaceBefore > 0.02 ? 0.2 : 0.28);
}

/** The widest gap in the ink between each letter and the next. */
function gapsBetween(letters: readonly Letter[], line: PrintedLine): Gap[] {
  const borders = pairs(
    letters,
    (a, b) => (a.x + b.x) / 2 + ((emsOf(a.text) - emsOf(b.text)) * line.height) / 4,
  );
  const gaps = borders.map((x) => ({ x, ems: 0 }));
  for (const [left, right] of pairs(line.glyphs)) {
    const end = left.x + left.width;
    const gap = { x: (end + right.x) / 2, ems: (right.x - end) / line.height };
    if (gap.ems < MIN_GAP_EMS) continue;
    const nearest = minIndex(borders, (x) => Math.abs(x - gap.x));
    if (gap.ems > (gaps[nearest]?.ems ?? Infinity)) gaps[nearest] = gap;
  }
  return gaps;
}

/** The recogniser drops many spaces and invents a few, so the paper between the letters decides. */
export function splitWords(letters: readonly Letter[], line: PrintedLine): ReadWord[] {
  const gaps = gapsBetween(letters, line);
  const cuts = pairs(letters).flatMap(([before, after], i) => {
    const gap = gaps[i];
    return gap &&
      isSpace(
        before,
        after,
        gap.ems,
        gaps[i - 1]?.ems || MIN_GAP_EMS / 2,
        /[a-km-np-z]/.test(letters[i - 1]?.text ?? ''),
      )
      ? [{ index: i + 1, x: gap.x }]
      : [];
  });
  return pairs([{ index: 0, x: -Infinity }, ...cuts, { index: letters.length, x: Infinity }], (from, to) => ({
    letters: letters.slice(from.index, to.index),
    glyphs: line.glyphs.filter((glyph) => glyph.x > from.x && glyph.x < to.x),
  }));
}

export function textOf(word: ReadWord): string {
  return word.letters.map((letter) => letter.text).join('');
}
