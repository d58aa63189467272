import { isBiomarkerName } from '@steadwell/catalogue/biomarkers';
import {
  cellsOf,
  isLabel,
  isLimit,
  isNumeric,
  keyOfTokens,
  restOfCell,
  textOf,
  type Token,
} from '../tokens/token';
import { NAME_LABEL } from '../vocabulary/labels';
import { LEADS_UP_TO_NAME } from '../vocabulary/notTests';
import { isQualifier } from '../vocabulary/qualifiers';
import { isResultWord, TITRE_OR_DURATION } from '../vocabulary/resultWords';

/** Names are short. Past this many tokens a line is prose, and looking further would only cost time. */
const LONGEST_LABEL_TOKENS = 30;

export interface LineParts {
  /** What stands before the name: a row number, a date, a flag. */
  readonly lead: readonly Token[];
  /** The words that open the line: a test's name, perhaps with its method in a further cell. */
  readonly label: readonly Token[];
  /** Everything from the first value, unit or range on. */
  readonly data: readonly Token[];
}

/** A word between a number and its range is a unit, known or not: "12 GPL (0-15)". */
export function isBeforeRange(tokens: readonly Token[], index: number): boolean {
  return /^[([]$/.test(tokens[index + 1]?.key ?? '') && tokens.slice(index + 2, index + 5).some(isLimit);
}

/** Whether the number at `index` stands by itself, unlike those in "25 OH vitamin D" and "CA 125 12 U/mL". */
export function standsAlone(tokens: readonly Token[], index: number): boolean {
  for (let next = index + 1; ; next++) {
    const token = tokens[next];
    if (!token || token.gap === 'cell' || token.gap === 'lineBreak' || token.key === ';') return true;
    if (token.key === ':') return false;
    if (token.kind === 'word') return next === index + 1 && isBeforeRange(tokens, next);
    if (token.kind !== 'mark' && token.kind !== 'flag') return token.kind !== 'number';
  }
}

function opensWithResultWord(tokens: readonly Token[], index: number): boolean {
  return isResultWord(keyOfTokens(tokens.slice(index, index + 3)));
}

/** A number in the name's own cell is the value, unless the line has a better one: "CA 125 | 12 | U/mL". */
function isValueBesideName(tokens: readonly Token[], index: number): boolean {
  if (!standsAlone(tokens, index)) return false;
  const [next, afterNext] = tokens.slice(index + 1, index + 3);
  if (next?.kind === 'unit' && next.gap !== 'cell')
    return /[/%]/.test(next.key) || afterNext?.kind !== 'number';
  if (isBiomarkerName(textOf(tokens.slice(0, index + 1)))) return false;
  const rest = tokens.slice(index + 1);
  const [first, second] = rest.filter(isNumeric);
  const hasOwnValue = first?.kind === 'number' || (first?.kind === 'bound' && second !== undefined);
  return !hasOwnValue && !(next?.gap === 'cell' && next.kind === 'word');
}

function opensDataCell(tokens: readonly Token[], index: number): boolean {
  const cell = restOfCell(tokens, index);
  if (
    isNumeric(cell[0]) ||
    (cell[0]?.kind === 'mark' && cell[1]?.kind === 'range' && cell[2]?.kind === 'mark')
  )
    return true;
  return cell.every(({ kind }) => kind !== 'word') || opensWithResultWord(cell, 0);
}

/** "Result: 98" has a label. "Result status", "Ref. by" and a sentence's "a value >125" only look like one. */
function isWorkingLabel(tokens: readonly Token[], index: number): boolean {
  const [label, next] = tokens.slice(index, index + 2);
  if (label?.kind === 'resultLabel' && next?.key !== ':' && !/^Your .* (?:is|was)$/i.test(label.text)) {
    const words = restOfCell(tokens, index).filter(({ kind }) => kind === 'word');
    const isInSentence =
      label.gap !== 'cell' && LEADS_UP_TO_NAME.test(tokens[index - 1]?.key ?? '') && index > 3;
    const isAmongWords = label.gap !== 'cell' || words.length > 0 || tokens.at(-1)?.key === '.';
    if (isInSentence || (isAmongWords && /^\p{Ll}/u.test(label.text)) || words.length > 2) return false;
  }
  return next?.kind !== 'word' || next.gap === 'cell' || opensWithResultWord(tokens, index + 1);
}

/** "A/G ratio" only looks like one. */
function opensWithUnit(tokens: readonly Token[]): boolean {
  const [first] = tokens;
  if (first?.kind !== 'unit' || !/[/%]|^fl$/.test(first.key)) return false;
  return opensDataCell(tokens, 0) && !isBiomarkerName(textOf(restOfCell(tokens, 0)));
}

/** "(Normal range: 3.5-5.1)" and "(Men: 13-17)", unlike a method with a number in it. */
function isRangeInBrackets(tokens: readonly Token[]): boolean {
  const at = tokens.findIndex((token) => isLimit(token) || token.key === ')');
  return isLimit(tokens[at]) && (tokens[at - 1]?.key === ':' || tokens[at - 1]?.kind === 'rangeLabel');
}

function findData(tokens: readonly Token[]): number {
  if (isNumeric(tokens[0]) && (standsAlone(tokens, 0) || tokens.every(({ kind }) => kind !== 'number')))
    return 0;
  if (opensWithUnit(tokens)) return 0;
  if (tokens[0]?.kind === 'mark' && isNumeric(tokens[1]) && opensDataCell(tokens, 0)) return 0;
  let depth = 0;
  for (const [index, token] of tokens.slice(0, LONGEST_LABEL_TOKENS).entries()) {
    const before = tokens[index - 1];
    if (token.gap === 'cell') depth = 0;
    if (depth === 0 && isLabel(token) && isWorkingLabel(tokens, index)) return index;
    if (before && token.gap === 'cell' && opensDataCell(tokens, index)) return index;
    if ((token.key === '(' || token.key === '[') && (before || !isRangeInBrackets(tokens))) depth++;
    if (token.key === ')' || token.key === ']') depth = Math.max(0, depth - 1);
    if (!before || depth > 0) continue;

    if (before.key === ':' || before.key === '=') {
      if (
        isNumeric(token) ||
        TITRE_OR_DURATION.test(token.key) ||
        (token.kind === 'unit' && index === tokens.length - 1) ||
        opensWithResultWord(tokens, index)
      )
        return index - 1;
    } else if (token.kind === 'number' || token.kind === 'bound') {
      if (isValueBesideName(tokens, index)) return index;
    } else if (token.kind === 'range') {
      if (isQualifier(keyOfTokens(cellsOf(tokens.slice(0, index)).at(-1) ?? []))) return index;
    } else if (tokens.length <= 8 && isResultAfterName(tokens, index)) return index;
  }
  return tokens.length;
}

/** "Nitrite negative", with no column or colon between the two. */
function isResultAfterName(tokens: readonly Token[], index: number): boolean {
  return (
    tokens.every((token, place) => place <= index || token.gap !== 'cell') &&
    opensWithResultWord(tokens, index) &&
    isBiomarkerName(textOf(tokens.slice(0, index)))
  );
}

/** How many tokens at the start of a line are a bullet, a date, a flag, a row's number or "Test:". */
function leadLength(tokens: readonly Token[]): number {
  const [first, second, third] = tokens;
  if (!first || !second) return 0;
  if (first.kind === 'word')
    return NAME_LABEL.test(keyOfTokens(tokens.slice(0, 3)))
      ? tokens.findIndex(({ key }) => key === ':') + 1
      : 0;
  if (first.kind === 'date' || first.kind === 'time')
    return tokens.some(({ kind }) => kind === 'word') ? 1 : 0;
  const isBeforeName =
    second.kind === 'word' || (!isNumeric(second) && third?.kind === 'word' && third.gap !== 'cell');
  if (first.kind === 'flag' && isBeforeName) return second.gap === 'cell' || !/[a-z]/.test(first.key) ? 1 : 0;
  if (first.kind === 'flag' && second.kind === 'number')
    return /^(?:hh?|ll?|[*!↑↓▲▼]+)$/.test(first.key) ? 1 : 0;
  if (first.kind !== 'number') return 0;
  if (/^[.)]$/.test(second.key) && third?.kind === 'word') return 2;

  const [, name = [], ...rest] = cellsOf(tokens);
  if (second.gap !== 'cell' || rest.length === 0) return 0;
  const numerics = rest.flat().filter(isNumeric);
  const hasOwnResult = numerics.length === 0 || numerics.some(({ kind }) => kind === 'number');
  return (second.kind === 'word' && hasOwnResult && /^\d+$/.test(first.key)) || isBiomarkerName(textOf(name))
    ? 1
    : 0;
}

/** Parts a line by what its tokens can be, before anything is known about its neighbours. */
export function partsOf(tokens: readonly Token[]): LineParts {
  let rest = tokens;
  for (let step = 0; step < 4; step++) {
    const length = leadLength(rest);
    if (length === 0) break;
    rest = rest.slice(length);
  }
  const dataStart = findData(rest);
  return {
    lead: tokens.slice(0, tokens.length - rest.length),
    label: rest.slice(0, dataStart),
    data: rest.slice(dataStart),
  };
}
