import { isRising } from '@steadwell/domain/printed';

import type { Guide } from '../layout/guide';
import { cellsOf, isLabel, isLimit, isNumeric, keyOfTokens, restOfCell, type Token } from '../tokens/token';
import type { ColumnRole } from '../vocabulary/headings';
import { isQualifier } from '../vocabulary/qualifiers';
import type { Figure } from './figures';

/** A reference range with the words that say whom or which tier it is for. */
export interface PrintedRange {
  readonly limits: Token;
  readonly unit: Token | null;
  readonly qualifier: readonly Token[];
  /** Made of two bare numbers that no heading or label calls a range. */
  readonly isGuessed?: boolean;
}

/** Beside a result's only range, other words are a remark, and a bare "High" is the result's flag. */
export function isQualified({ qualifier }: PrintedRange): boolean {
  return qualifier.some(({ kind }) => kind !== 'flag') && isQualifier(keyOfTokens(qualifier));
}

function isWordy(token: Token | undefined): token is Token {
  return token !== undefined && !isNumeric(token) && !/unit|date/.test(token.kind);
}

function withLetters(tokens: readonly Token[]): readonly Token[] {
  const first = tokens.findIndex(({ key }) => /[a-z♀♂]/.test(key));
  return first < 0 ? [] : tokens.slice(first);
}

function wordsBefore(tokens: readonly Token[], index: number): readonly Token[] {
  let start = index;
  while (isWordy(tokens[start - 1]) && (!isLabel(tokens[start - 1]) || tokens[start - 1]?.key === 'normal')) {
    // Dot leaders leave a gap before the colon.
    if (tokens[--start]?.gap === 'cell' && tokens[start]?.key !== ':') break;
    // In "High (normal: 4-11)", what comes before the bracket is the result's flag.
    if (isLabel(tokens[start]) && /^[([,;]$/.test(tokens[start - 1]?.key ?? '')) break;
  }
  const words = withLetters(tokens.slice(start, index));
  return tokens[index]?.gap !== 'cell' || isQualifier(keyOfTokens(words)) || words.at(-1)?.key === ':'
    ? words
    : [];
}

function wordsAfter(tokens: readonly Token[], index: number): readonly Token[] {
  const rest = restOfCell(tokens, index).filter((token, place) => place > 0 && token.kind !== 'unit');
  const end = rest.findIndex((token) => !isWordy(token));
  return withLetters(end < 0 ? rest : rest.slice(0, end));
}

/** Each of `limits`, which are among a line's tokens, with its unit and qualifier. */
export function rangesIn(tokens: readonly Token[], limits: readonly Token[]): PrintedRange[] {
  const places = limits.map((token) => tokens.indexOf(token));
  // "Desirable <200, high >240" or "<200 desirable, >240 high": the first range shows which.
  const qualifierOf = wordsBefore(tokens, places[0] ?? 0).length > 0 ? wordsBefore : wordsAfter;
  return limits.map((token, index) => {
    const place = places[index] ?? 0;
    const next = tokens[place + 1];
    return {
      limits: token,
      unit: next?.kind === 'unit' ? next : null,
      qualifier: qualifierOf(tokens, place),
    };
  });
}

/** "MCV (N: 80-100)". Without its label, a range in a name may be part of it: "PTH (1-84)". */
export function rangeAfterName(label: readonly Token[]): PrintedRange[] {
  const at = label.findIndex(({ kind }, index) => kind === 'rangeLabel' && label[index - 1]?.key === '(');
  return at < 0 ? [] : rangesIn(label, label.slice(at).filter(isLimit));
}

/** Two rising numbers that are all that follows a value and its unit, as at the ends of a bar. */
function pairAfterUnit(tokens: readonly Token[], figures: readonly Figure[]): Token[] | null {
  const bare = figures.filter(({ token, role }) => token.kind === 'number' && role !== 'earlier');
  const [low, high, third] = bare;
  if (!low || !high || third || bare.some(({ token, unit }) => token.gap !== 'cell' || unit !== null))
    return null;
  const at = tokens.indexOf(low.token);
  const followsUnit = tokens[at - 1]?.kind === 'unit' && tokens.slice(0, at).some(isNumeric);
  return followsUnit && tokens[at + 1] === high.token && isRising(low.token.key, high.token.key)
    ? [low.token, high.token]
    : null;
}

/** The lower and upper limit among bare numbers. */
function limitsAmong(tokens: readonly Token[], figures: readonly Figure[]): (Token | undefined)[] {
  const under = (wanted: ColumnRole): Token[] =>
    figures.filter(({ role, token }) => role === wanted && token.kind === 'number').map(({ token }) => token);
  const numbers = under('range');
  const [only] = numbers;
  if (!only) return [under('low')[0], under('high')[0]];
  if (numbers.length > 1) return numbers.length === 2 ? numbers : [];

  const cell = keyOfTokens(cellsOf(tokens).find((each) => each.includes(only)) ?? []);
  // In a picture, the other limit is more likely lost than left out.
  if (only.confidence < 1) return [];
  if (/^- [\d.,]+$/.test(cell)) return [undefined, only];
  return /^[\d.,]+ ?[-+]$/.test(cell) ? [only] : [];
}

/** A range with a column for each limit, with a bar or nothing between its limits, or open at one end: "- 5". */
export function rangeFromNumbers(
  tokens: readonly Token[],
  figures: readonly Figure[],
  guide: Guide,
): PrintedRange[] {
  const [low, high] = pairAfterUnit(tokens, figures) ?? limitsAmong(tokens, figures);
  const limits = low && high ? joinLimits(low, high) : (oneLimit(low, '>=') ?? oneLimit(high, '<='));
  if (!limits) return [];
  const isHeaded = [low, high].some((limit) => limit && /range|low|high/.test(guide.roleAt(limit) ?? ''));
  const isGuessed = !isHeaded && tokens.every(({ kind }) => kind !== 'rangeLabel');
  return [{ limits, unit: null, qualifier: [], isGuessed }];
}

function joinLimits(low: Token, high: Token): Token {
  return {
    ...low,
    kind: 'range',
    text: `${low.text} - ${high.text}`,
    figures: [...low.figures, ...high.figures],
    right: high.right,
    confidence: Math.min(low.confidence, high.confidence),
  };
}

function oneLimit(limit: Token | undefined, comparator: '<=' | '>='): Token | undefined {
  return limit && { ...limit, kind: 'range', text: `${comparator} ${limit.text}`, comparator };
}
