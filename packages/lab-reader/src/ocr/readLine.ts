import { maxIndex, pairs } from 'd3-array';

import type { Box, PlacedWord } from '../pages/page';
import type { Letter } from './decodeLetters';
import { isSmudge, isTexture } from './dropSmudges';
import type { FoundLine } from './findLines';
import { union } from './frame';
import type { Networks } from './networks';
import type { PrintedLine } from './printedLine';
import { type Look, readStrip } from './readStrip';
import { type Care, SECOND_LOOK, settle } from './secondLook';
import { isDash, withDashes } from './shapes';
import { splitWords } from './splitWords';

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

async function readLetters(line: PrintedLine, look: Look, networks: Networks): Promise<Letter[]> {
  if (line.glyphs.every((glyph) => isDash(glyph, line))) return [];
  const phrases = phrasesOf(line.glyphs, line.height).map(async (phrase) => {
    const [first, ...rest] = await readStrip(line, phrase, look, networks);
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

export async function readLine(line: FoundLine, care: Care, networks: Networks): Promise<PlacedWord[]> {
  const first = await readLetters(line, care.look, networks);
  const retry = isTexture(first, line.likely) && line.width < SHORT_CELL_EMS * line.height;
  const letters = withDashes(retry ? await readLetters(line, SECOND_LOOK, networks) : first, line);
  if (isTexture(letters, line.likely)) return [];
  const words = splitWords(letters, line).map(async (word) => {
    const { x, width } = union(word.glyphs);
    return { ...(await settle(word, line, care, networks)), x, y: line.y, width, height: line.height };
  });
  return attachMarks((await Promise.all(words)).filter((word) => !isSmudge(word, line.likely)));
}
