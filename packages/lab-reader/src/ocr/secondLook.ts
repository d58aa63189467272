import { union } from './frame';
import type { Networks } from './networks';
import type { PrintedLine } from './printedLine';
import { type Look, readStrip } from './readStrip';
import { hasUnreadInk, withDashes, withFirstLetterChecked, withoutFalseStop, withPowers } from './shapes';
import { type ReadWord, textOf } from './splitWords';

interface Reading {
  readonly text: string;
  readonly confidence: number;
}

export interface Care {
  readonly look: Look;
  /** Whether even numbers that seem clear are read twice. */
  readonly recheck: boolean;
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

/** What two readings of a number must agree on. */
function figuresOf({ text }: Reading): string {
  return text.replace(/[()[\]{}]|[.,:;]$/g, '').replaceAll(',', '.');
}

function judge(word: ReadWord, line: PrintedLine): Reading {
  const checked = withPowers(withFirstLetterChecked(withoutFalseStop(word, line), line), line);
  const text = textOf(checked);
  const ceiling = isNumber(text) && hasUnreadInk(word, line) ? UNREAD_INK_CONFIDENCE : 1;
  return { text, confidence: Math.min(ceiling, ...checked.letters.map((letter) => letter.confidence)) };
}

/** Settles what a word says. A doubtful number is read again on its own. */
export async function settle(
  word: ReadWord,
  line: PrintedLine,
  care: Care,
  networks: Networks,
): Promise<Reading> {
  const first = judge(word, line);
  if (!isNumber(first.text) || (first.confidence >= SURE && !care.recheck)) return first;

  const letters = await readStrip(line, union(word.glyphs), SECOND_LOOK, networks);
  const second = judge({ ...word, letters: withDashes(letters, { ...line, glyphs: word.glyphs }) }, line);
  if (!isNumber(second.text)) return first;
  const best = second.confidence > first.confidence ? second : first;
  return figuresOf(first) === figuresOf(second)
    ? best
    : { ...best, confidence: Math.min(best.confidence, DISPUTED_CONFIDENCE) };
}
