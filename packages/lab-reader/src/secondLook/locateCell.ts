import { max, median, range, sort } from 'd3-array';

import { eraseRules } from '../ocr/cleanInk';
import { centreOf, grow } from '../ocr/frame';
import { cut } from '../ocr/grey';
import type { InkedPage } from '../ocr/strays';
import type { Box, PlacedWord } from '../pages/page';
import { distance, type Span, spanOf } from '../tokens/token';
import type { Cell } from './cells';

/** Where a cell's print lies in the picture. */
export interface Spot {
  readonly box: Box;
  /** The words that a new text would replace, and what they hold before and after the cell, such as a bracket. */
  readonly words: readonly PlacedWord[];
  readonly before: string;
  readonly after: string;
  readonly hasUnreadInk: boolean;
}

/** How far from what was read a lost `>` or a lost digit may lie. */
const REACH_EMS = 1.1;
const WIDEST_SPACE_EMS = 0.65;
const CLEARANCE_EMS = 0.12;
const UNREAD_EMS = 0.35;
const FAINTEST_PRINT_SHARE = 0.3;
const FAINTEST_STROKE_SHARE = 0.3;

const spanOfBox = ({ x, width }: Box): Span => ({ left: x, right: x + width });

/** Tokens are placed as if a word's letters were equally wide. */
function lettersBefore(place: number, { x, width, text }: PlacedWord): number {
  return Math.max(0, Math.round(((place - x) / width) * text.length));
}

/** The places along `rough` where there is print. */
function inkedPlaces({ ink, strength }: InkedPage, rough: Box): number[] {
  const em = rough.height;
  const around = cut(ink, grow(rough, 0, 0.6 * em));
  eraseRules(around, strength, em);
  const body = range(Math.max(0, Math.round(around.height / 2 - 0.33 * em)), around.height / 2 + 0.28 * em);
  const levels = range(around.width).map((x) => max(body, (y) => around.data[y * around.width + x]) ?? 0);
  const peak = max(levels) ?? 0;
  if (peak < FAINTEST_PRINT_SHARE * strength) return [];
  return levels.flatMap((level, x) => (level > FAINTEST_STROKE_SHARE * peak ? around.x + x : []));
}

/** The print that touches `core`, and that follows on from it with no more than a space between. */
function printAround(core: Span, places: readonly number[], em: number): Span | null {
  const runs: Span[] = [];
  for (const x of places) {
    const last = runs.at(-1);
    const goesOn = last !== undefined && x - last.right < WIDEST_SPACE_EMS * em;
    runs[runs.length - Number(goesOn)] = { left: goesOn ? last.left : x, right: x + 1 };
  }
  const touching = runs.filter((run) => distance(run, core) < 0);
  return touching.length > 0 ? spanOf(touching) : null;
}

/** Null for a cell that is empty on the paper too. */
export function locateCell({ tokens, column, line, em }: Cell, inked: InkedPage): Spot | null {
  // A lone character is measured badly, and then its row knows better where it is.
  const measured = tokens.filter(({ top, bottom }) => Math.abs(Math.log((bottom - top) / em)) < 0.2);
  const middle = median(measured, ({ top, bottom }) => (top + bottom) / 2) ?? line.y;
  const level = line.page.words.filter((word) => Math.abs(centreOf(word).y - middle) < 0.5 * em);
  const isOwn = (word: PlacedWord): boolean => distance(spanOfBox(word), spanOf(tokens)) < -1;
  const words = sort(level.filter(isOwn), ({ x }) => x);
  const core = words.length > 0 ? spanOf(words.map(spanOfBox)) : column;
  if (!core) return null;

  const others = level.filter((word) => !isOwn(word) && word.confidence > 0.25).map(spanOfBox);
  const isBefore = ({ left, right }: Span): boolean => left + right < core.left + core.right;
  const left = Math.max(
    core.left - REACH_EMS * em,
    spanOf(others.filter(isBefore)).right + CLEARANCE_EMS * em,
  );
  const right = Math.min(
    Math.max(core.right + REACH_EMS * em, column?.right ?? 0),
    spanOf(others.filter((other) => !isBefore(other))).left - CLEARANCE_EMS * em,
  );
  const y = middle - em / 2;
  const print =
    right > left
      ? printAround(core, inkedPlaces(inked, { x: left, y, width: right - left, height: em }), em)
      : null;
  if (!print && words.length === 0) return null;

  const span = spanOf([...(print ? [print] : []), ...words.map(spanOfBox)]);
  const own = spanOf(tokens);
  const [first, last] = [words[0], words.at(-1)];
  return {
    box: { x: span.left, y, width: span.right - span.left, height: em },
    words,
    before: first?.text.slice(0, lettersBefore(own.left, first)) ?? '',
    after: last?.text.slice(lettersBefore(own.right, last)) ?? '',
    hasUnreadInk:
      words.length === 0 || Math.max(core.left - span.left, span.right - core.right) > UNREAD_EMS * em,
  };
}
