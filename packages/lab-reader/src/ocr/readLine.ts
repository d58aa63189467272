import { maxIndex, pairs } from 'd3-array';

import type { Box, PlacedWord } from '../pages/page';
import type { Letter } from './decodeLetters';
import { isSmudge, isTexture } from './dropSmudges';
import type { FoundLine } from './findLines';
import { union } from './frame';
import type { Grey } from './grey';
import type { Networks } from './networks';
import type { PrintedLine } from './printedLine';
import { readStrip } from './readStrip';
import {
  hasUnreadInk,
  isDash,
  withDashes,
  withFirstLetterChecked,
  withoutFalseStop,
  withPowers,
} from './shapes';
import { type ReadWord, splitWords, textOf } from './splitWords';
import { readCell, type View } from './viewCell';

export interface FirstLook {
  readonly picture: Grey;
  readonly networks: Networks;
  /** Cleaning would wipe out the thin strokes of coarse print, which is read as it is. */
  readonly isCoarse: boolean;
}

const PLAIN_VIEW: View = { emPixels: 33, emWidthPixels: 35, paddedPixels: 96 };
const UNREAD_INK_CONFIDENCE = 0.5;
/** The recogniser was trained on short lines, and loses its way in long ones. */
const MAX_PHRASE_EMS = 20;
const SHORT_CELL_EMS = 3;

/** Cuts a long line at its widest gaps, away from its ends. */
function phrasesOf(glyphs: readonly Box[], em: number): Box[] {
  const whole = union(glyphs);
  if (whole.width <= MAX_PHRASE_EMS * em || glyphs.length < 2) return [whole];
  const merits = pairs(glyphs, (left, right) => {
    const share = (right.x - whole.x) / whole.width;
    return (right.x - left.x - left.width) * Math.min(1, 5 * share, 5 * (1 - share));
  });
  const cut = maxIndex(merits) + 1;
  return [...phrasesOf(glyphs.slice(0, cut), em), ...phrasesOf(glyphs.slice(cut), em)];
}

async function readLetters(line: PrintedLine, { picture, networks, isCoarse }: FirstLook): Promise<Letter[]> {
  if (line.glyphs.every((glyph) => isDash(glyph, line))) return [];
  const phrases = phrasesOf(line.glyphs, line.height).map(async (phrase) => {
    const [first, ...rest] = await (isCoarse
      ? readCell(picture, { ...phrase, y: line.y, height: line.height }, PLAIN_VIEW, networks)
      : readStrip(line, phrase, networks));
    return first ? [{ ...first, spaceBefore: 1 }, ...rest] : [];
  });
  return (await Promise.all(phrases)).flat();
}

/** A footnote mark belongs to the word before it, however far off it is set. */
function attachMarks(words: readonly PlacedWord[]): PlacedWord[] {
  const joined: PlacedWord[] = [];
  for (const word of words) {
    const before = word.text.startsWith('^') ? joined.pop() : undefined;
    joined.push(before ? { ...before, ...union([before, word]), text: before.text + word.text } : word);
  }
  return joined;
}

function placed(word: ReadWord, line: PrintedLine): PlacedWord {
  const checked = withPowers(withFirstLetterChecked(withoutFalseStop(word, line), line), line);
  const text = textOf(checked);
  // One digit or sign of a number may have been read as a letter.
  const isNumber = /\d/.test(text) && text.replace(/\P{L}/gu, '').length <= 1;
  const ceiling = isNumber && hasUnreadInk(word, line) ? UNREAD_INK_CONFIDENCE : 1;
  const confidence = Math.min(ceiling, ...checked.letters.map((letter) => letter.confidence));
  const { x, width } = union(word.glyphs);
  return { text, confidence, x, y: line.y, width, height: line.height };
}

export async function readLine(line: FoundLine, look: FirstLook): Promise<PlacedWord[]> {
  const first = await readLetters(line, look);
  const retry = !look.isCoarse && isTexture(first, line.likely) && line.width < SHORT_CELL_EMS * line.height;
  const letters = withDashes(retry ? await readLetters(line, { ...look, isCoarse: true }) : first, line);
  if (isTexture(letters, line.likely)) return [];
  const words = splitWords(letters, line).map((word) => placed(word, line));
  return attachMarks(words.filter((word) => !isSmudge(word, line.likely)));
}
