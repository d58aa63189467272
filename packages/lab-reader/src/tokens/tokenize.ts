import type { PlacedWord } from '../pages/page';
import { DATE } from '../values/dates';
import { printedFlagOf } from '../vocabulary/flags';
import { EARLIER_LABEL, RANGE_LABEL, RESULT_LABEL } from '../vocabulary/labels';
import { keyOf } from '../vocabulary/phrases';
import { scanNumeric } from './scanNumeric';
import { scanUnit } from './scanUnit';
import { isNumeric, type Lexeme, matchAt, type Token } from './token';

/** Wider than a space in any font, monospace included. */
const CELL_GAP_EMS = 0.85;
/** A range aligned on its dash may have a cell's gap inside it, but no token has one this wide. */
const WIDE_GAP_EMS = 3;

const MARK = /[()[\]{}:;=]|[.,](?!\d)/y;
const TIME = /(?:[<>≤≥]=? ?)?\d{1,2}(?::\d{1,4}){1,2}(?![.,]?\d)(?: ?[ap]m\b)?|\d{1,2}h\d\d\b/y;
const LABEL = new RegExp(`(?:(${EARLIER_LABEL})|(${RANGE_LABEL})|${RESULT_LABEL})(?![a-z-])`, 'y');
const FLAG_BEFORE_NUMBER = /(?:[*!↑↓▲▼]+|(?<=\t)[hl])(?=\d[\d.,]*(?:\s|$))/y;
const WORD = /.[^\s()[\]{}:;,=<>≤≥]*/y;
const AFTER_NUMBER = /$|[\s()[\]{}:;,=<>≤≥*!#↑↓▲▼]|[.+-]{1,3}(?![^\s,;)\]])/y;
const GAPS: Readonly<Record<string, Token['gap']>> = {
  '': 'cell',
  '\t': 'cell',
  '\n': 'lineBreak',
  ' ': 'space',
};

function separator(before: PlacedWord, word: PlacedWord): string {
  if (word.x < before.x) return '\n';
  const gapEms = (word.x - before.x - before.width) / Math.min(before.height, word.height);
  if (gapEms > WIDE_GAP_EMS) return '\t\t';
  // OCR measures from ink to ink, which makes a monospace font's spaces wider than they are.
  const letters = Math.max(before.text.length + word.text.length, 5);
  const letterEms = word.confidence < 1 ? (before.width + word.width) / letters / word.height : 0;
  return gapEms > Math.max(CELL_GAP_EMS, 1.6 * letterEms) ? '\t' : ' ';
}

function scanWord(text: string, key: string, at: number): Lexeme {
  const word = matchAt(WORD, key, at)?.[0] ?? key.charAt(at);
  const isSmallLetter = word.length === 1 && /[a-gi-km-z]/.test(text.charAt(at));
  return { kind: !isSmallLetter && printedFlagOf(word) ? 'flag' : 'word', end: at + word.length };
}

function scanLabel(key: string, at: number): Lexeme | null {
  const match = matchAt(LABEL, key, at);
  if (!match) return null;
  const end = at + match[0].length;
  if (match[1]) return { kind: 'earlierLabel', end };
  return { kind: match[2] ? 'rangeLabel' : 'resultLabel', end };
}

function scanPattern(kind: Token['kind'], pattern: RegExp, key: string, at: number): Lexeme | null {
  pattern.lastIndex = at;
  return pattern.test(key) ? { kind, end: pattern.lastIndex } : null;
}

/** A number may touch its unit or flag ("5.4%", "7.8H"), but one that touches anything else is part of a word. */
function mayEndNumber(text: string, key: string, end: number): boolean {
  if (matchAt(AFTER_NUMBER, key, end)) return true;
  const rest = key.slice(end, scanWord(text, key, end).end);
  const isUnitOrFlag = /^[hl]{1,2}\*?$|^(?:high|low)$|^[a-zµμ]*\/[a-zµμ]/.test(rest);
  return isUnitOrFlag || scanUnit(text, key, end) !== null;
}

function scan(text: string, key: string, at: number, before: readonly Token[]): Lexeme {
  const previous = before.at(-1);
  // "1000/µl" is a unit after a value, and otherwise a value.
  const mayBeUnit = /\d/.test(key.charAt(at))
    ? !/^\d+ ?\d*\//.test(key.slice(at, at + 6)) || before.some(({ kind }) => kind === 'number')
    : previous?.kind !== 'word' || key.charAt(at - 1) === '\t' || isNumeric(before.at(-2));
  return (
    scanPattern('date', DATE, key, at) ??
    scanPattern('time', TIME, key, at) ??
    (mayBeUnit ? scanUnit(text, key, at) : null) ??
    (key.charAt(at) === ',' && previous
      ? null
      : scanNumeric(key, at, (end) => mayEndNumber(text, key, end))) ??
    scanPattern('mark', key.charAt(at) === ',' ? /,/y : MARK, key, at) ??
    scanPattern('flag', FLAG_BEFORE_NUMBER, key, at) ??
    scanLabel(key, at) ??
    scanWord(text, key, at)
  );
}

/** Reads words, in reading order, as the things that a report is made of: numbers, ranges, units, flags, dates. */
export function tokenize(words: readonly PlacedWord[]): Token[] {
  const starts: number[] = [];
  let text = '';
  words.forEach((word, index) => {
    const before = words[index - 1];
    if (before) text += separator(before, word);
    starts.push(text.length);
    text += word.text;
  });
  const key = keyOf(text).replaceAll('\n', ' ');

  const tokens: Token[] = [];
  let firstWord = 0;
  for (let at = 0; at < text.length;) {
    if (key.charAt(at) in GAPS) {
      at++;
      continue;
    }
    while ((starts[firstWord + 1] ?? Infinity) <= at) firstWord++;
    const { kind, end, figures = [], comparator = null } = scan(text, key, at, tokens);
    const { left, right, top, bottom, confidence } = place(words, starts, firstWord, at, end);
    const gap = GAPS[text.charAt(at - 1)] ?? 'none';
    const [ownText = '', ownKey = ''] = [text, key].map((all) => all.slice(at, end).replace(/[\t\n]/g, ' '));
    tokens.push({
      kind,
      text: ownText,
      key: ownKey,
      figures,
      comparator,
      left,
      right,
      top,
      bottom,
      confidence,
      gap,
    });
    at = end;
  }
  return tokens;
}

/** Where the characters from `start` to `end` lie, taking a word's letters as equally wide. */
function place(
  words: readonly PlacedWord[],
  starts: readonly number[],
  firstWord: number,
  start: number,
  end: number,
): Pick<Token, 'left' | 'right' | 'top' | 'bottom' | 'confidence'> {
  const placed = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity, confidence: 1 };
  for (let index = firstWord; ; index++) {
    const word = words[index];
    const offset = starts[index] ?? Infinity;
    if (!word || offset >= end) return placed;
    const letterWidth = word.width / word.text.length;
    placed.left = Math.min(placed.left, word.x + Math.max(0, start - offset) * letterWidth);
    placed.right = Math.max(placed.right, word.x + Math.min(word.text.length, end - offset) * letterWidth);
    placed.top = Math.min(placed.top, word.y);
    placed.bottom = Math.max(placed.bottom, word.y + word.height);
    placed.confidence = Math.min(placed.confidence, word.confidence);
  }
}
