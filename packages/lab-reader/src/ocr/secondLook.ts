import { union } from './frame';
import type { Networks } from './networks';
import type { PrintedLine } from './printedLine';
import { type Look, readStrip } from './readStrip';
import { hasUnreadInk, withDashes, withFirstLetterChecked, withPowers } from './shapes';
import { type ReadWord, textOf } from './splitWords';

interface Reading {
  readonly text: string;
  readonly confidence: number;
}

/** Wider, smaller and with fainter ink than the first, so that the two don't err alike. */
export const SECOND_LOOK: Look = { stretch: 1.35, emPixels: 34, paperShare: 0.12 };

const SURE = 0.92;
const UNREAD_INK_CONFIDENCE = 0.5;
const DISPUTED_CONFIDENCE = 0.7;

/** Allows for one digit or sign misread as a letter. */
function isNumber(text: string): boolean {
  return /\d/.test(text) && text.replace(/\P{L}/gu, '').length <= 1;
}

function judge(word: ReadWord, line: PrintedLine): Reading {
  const checked = withPowers(withFirstLetterChecked(word, line), line);
  const text = textOf(checked);
  const ceiling = isNumber(text) && hasUnreadInk(word, line) ? UNREAD_INK_CONFIDENCE : 1;
  return { text, confidence: Math.min(ceiling, ...checked.letters.map((letter) => letter.confidence)) };
}

/** Settles what a word says. A doubtful number, or when `thorough` any number, is read again on its own. */
export async function settle(
  word: ReadWord,
  line: PrintedLine,
  thorough: boolean,
  networks: Networks,
): Promise<Reading> {
  const first = judge(word, line);
  if (!isNumber(first.text) || (first.confidence >= SURE && !thorough)) return first;

  const letters = await readStrip(line, union(word.glyphs), SECOND_LOOK, networks);
  const second = judge({ ...word, letters: withDashes(letters, { ...line, glyphs: word.glyphs }) }, line);
  if (!isNumber(second.text)) return first;
  const best = second.confidence > first.confidence ? second : first;
  return first.text === second.text
    ? best
    : { ...best, confidence: Math.min(best.confidence, DISPUTED_CONFIDENCE) };
}
