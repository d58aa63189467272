import { isBiomarkerName } from '@steadwell/catalogue/biomarkers';
import { DATE } from '@steadwell/domain/printed';
import { memoizeByText } from '@steadwell/domain/text';

import { printedFlagOf } from '../vocabulary/flags';
import { EARLIER_LABEL, RANGE_LABEL, RESULT_LABEL } from '../vocabulary/labels';
import { keyOf } from '../vocabulary/phrases';
import { scanNumeric } from './scanNumeric';
import { scanUnit } from './scanUnit';
import { type Lexeme, matchAt, type Token } from './token';

const MARK = /[()[\]{}:;=]|[.,](?!\d)/y;
const TIME =
  /(?:[<>≤≥]=? ?)?(?!(?:[2-9]|\d\d):1\b)\d{1,2}(?::\d{1,4}){1,2}(?![.,]?\d)(?: ?[ap]m\b)?|\d{1,2}h\d\d\b|(?<=\d\/\d{2,4} )0\d[0-5]\d\b|\d\d? ?min[a-z.]* \d\d? ?se[cgk][a-z]*/y;
const LABEL = new RegExp(`(?:(${EARLIER_LABEL})|(${RANGE_LABEL})|${RESULT_LABEL})(?![a-z-])`, 'y');
const FLAG_BEFORE_NUMBER = /(?:[*!↑↓▲▼]+|(?<=\t)[hl])(?=\d[\d.,]*(?:\s|$))/y;
/** A colon is part of a word only in a fatty acid's name: "C22:0". */
const WORD = /.(?:[^\s()[\]{}:;,=<>≤≥]|(?<=\d),(?=\d)|:(?<=c(?:8|[12]\d):)(?=\d(?![\d.,])))*/y;
const AFTER_NUMBER = /$|[\s()[\]{}:;,=<>≤≥*!#↑↓▲▼]|[.+-]{1,3}(?![^\s,;)\]])/y;
/** As far ahead as the longest wording of a bound reaches: "greater than or equal to 60". */
const DIGIT_AHEAD = /\D{0,26}\d/y;
/** The commonest token that no cache has seen: a plain value that ends its text. */
const LAST_NUMBER = /(?!0\d)\d{1,6}(?:[.,]\d{1,3})?$/y;
const LONGEST_NAME_WORDS = 3;
const GAPS: Readonly<Record<string, Token['gap']>> = {
  '': 'cell',
  '\t': 'cell',
  '\n': 'lineBreak',
  ' ': 'space',
};

/** A token that has its place in a text, but none on a page yet. */
export type Scanned = Pick<Token, 'kind' | 'text' | 'key' | 'figures' | 'comparator' | 'gap'> & {
  readonly start: number;
  readonly end: number;
};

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

function mayStartUnit(key: string, at: number, before: readonly Scanned[], followsNumber: boolean): boolean {
  if (!/\d/.test(key.charAt(at))) {
    return (
      before.at(-1)?.kind !== 'word' || key.charAt(at - 1) === '\t' || Boolean(before.at(-2)?.figures.length)
    );
  }
  // "1000/µl" is a unit after a value, and otherwise a value.
  return followsNumber || !/^\d+ ?\d*\//.test(key.slice(at, at + 6));
}

function scanAt(text: string, key: string, at: number, mayBeUnit: boolean): Lexeme {
  if (key.charAt(at) === ',' && /\S/.test(key.charAt(at - 1))) return { kind: 'mark', end: at + 1 };
  const figure = matchAt(LAST_NUMBER, key, at)?.[0];
  if (figure !== undefined) return { kind: 'number', end: key.length, figures: [figure] };
  const hasDigit = scanPattern('number', DIGIT_AHEAD, key, at) !== null;
  return (
    (hasDigit ? (scanPattern('date', DATE, key, at) ?? scanPattern('time', TIME, key, at)) : null) ??
    (mayBeUnit ? scanUnit(text, key, at) : null) ??
    (hasDigit ? scanNumeric(key, at, (end) => mayEndNumber(text, key, end)) : null) ??
    scanPattern('mark', MARK, key, at) ??
    scanPattern('flag', FLAG_BEFORE_NUMBER, key, at) ??
    scanLabel(key, at) ??
    scanWord(text, key, at)
  );
}

/** In "CA 125 - 18 U/mL", the 125 ends the name and opens no range. */
function endOfName(
  text: string,
  at: number,
  { kind, figures }: Lexeme,
  before: readonly Scanned[],
): Lexeme | null {
  const end = at + (figures?.[0]?.length ?? 0);
  if (kind !== 'range' || text.charAt(at - 1) !== ' ' || !text.startsWith(' - ', end)) return null;
  const isName = before
    .slice(-LONGEST_NAME_WORDS)
    .some(({ start }) => isBiomarkerName(text.slice(start, end)) && /^[^\t:]+$/.test(text.slice(start, end)));
  return isName && before.at(-1)?.figures.length === 0 ? { kind: 'word', end } : null;
}

/** Portals print the unit after both limits: "12.0 g/dL - 16.0 g/dL". */
function withRangeJoined(tokens: readonly Scanned[]): readonly Scanned[] {
  const [low, lowUnit, to, high, unit] = tokens;
  if (low?.kind !== 'number' || high?.kind !== 'number' || !unit || unit.key !== lowUnit?.key) return tokens;
  if (!to || !/^(?:-|to|a|bis)$/.test(to.key) || tokens.slice(1).some(({ gap }) => gap === 'cell'))
    return tokens;
  const text = `${low.text} - ${high.text}`;
  return [
    { ...low, kind: 'range', text, key: text, figures: [...low.figures, ...high.figures], end: high.end },
    unit,
  ];
}

function scanAll(text: string, startsAfterNumber: boolean): Scanned[] {
  const key = keyOf(text).replaceAll('\n', ' ');
  const [flatText, flatKey] = [text.replace(/[\t\n]/g, ' '), key.replaceAll('\t', ' ')];
  const found: Scanned[] = [];
  let followsNumber = startsAfterNumber;
  for (let start = 0; start < text.length; start++) {
    if (flatText.charAt(start) === ' ') continue;
    const mayBeUnit = mayStartUnit(key, start, found, followsNumber);
    const lexeme = scanAt(text, key, start, mayBeUnit);
    const { kind, end, figures = [], comparator = null } = endOfName(text, start, lexeme, found) ?? lexeme;
    const gap = GAPS[text.charAt(start - 1)] ?? 'none';
    found.push({
      kind,
      text: flatText.slice(start, end),
      key: flatKey.slice(start, end),
      figures,
      comparator,
      gap,
      start,
      end,
    });
    followsNumber ||= kind === 'number';
    start = end - 1;
    if (kind === 'unit' && found.at(-4)?.kind === 'unit')
      found.splice(-5, 5, ...withRangeJoined(found.slice(-5)));
  }
  return found;
}

const scanOpening = memoizeByText((text) => scanAll(text, false));
const scanAfterNumber = memoizeByText((text) => scanAll(text, true));

/** Reads a stretch of a line as the things that a report is made of: numbers, ranges, units, flags, dates. */
export function scan(text: string, followsNumber: boolean): readonly Scanned[] {
  return followsNumber ? scanAfterNumber(text) : scanOpening(text);
}
