import type { Doubt } from '../checks/doubts';
import type { Guide } from '../layout/guide';
import { isBeforeRange } from '../layout/lineParts';
import type { Line } from '../layout/lines';
import {
  cellsOf,
  isLabel,
  isNumeric,
  keyOfTokens,
  restOfCell,
  spanOf,
  textOf,
  type Token,
} from '../tokens/token';
import { repairUnit } from '../units';
import { chooseValues } from './chooseValues';
import { type Figure, figuresOf, type Opening } from './figures';
import { type PrintedRange, rangeAfterName, rangeFromNumbers, rangesIn } from './printedRanges';
import { isGrade, wordResultOf } from './wordResults';

const BULLET = /^[-+<>]$/;
const LONGEST_QUALIFIER_WORDS = 3;
const LONGEST_UNIT_TOKENS = 3;
/** In a sentence, a unit further from the value than this belongs to something else. */
const NEARBY_TOKENS = 9;

/** What one line says after its name. */
export interface Fields {
  readonly values: readonly Figure[];
  /** A result in words. */
  readonly words: readonly Token[];
  readonly referenceWords: readonly Token[];
  readonly ranges: readonly PrintedRange[];
  readonly units: readonly Token[];
  readonly flags: readonly Token[];
  readonly doubts: readonly Doubt[];
}

const NO_FIELDS: Fields = {
  values: [],
  words: [],
  referenceWords: [],
  ranges: [],
  units: [],
  flags: [],
  doubts: [],
};

function asUnit(words: readonly Token[]): Token[] {
  const confidence = Math.min(...words.map((word) => word.confidence));
  const joined = { ...spanOf(words), text: textOf(words), key: keyOfTokens(words), confidence };
  return words.slice(0, 1).map((first) => ({ ...first, ...joined, kind: 'unit', figures: [] }));
}

/** Takes as units the words that only their column, or a repair of OCR, shows to be one. */
function withHiddenUnits({ data, page }: Line, guide: Guide): readonly Token[] {
  if (!data.some(isNumeric) || data.some(({ kind }) => kind === 'unit')) return data;
  return cellsOf(data).flatMap((cell) => {
    const start = cell.findIndex(({ kind }) => kind === 'word');
    const end = isBeforeRange(cell, start) ? start + 1 : cell.length;
    const words = start < 0 ? [] : cell.slice(start, end);
    if (words.length === 0 || words.length > LONGEST_UNIT_TOKENS || cell[start - 1]?.kind === 'mark')
      return cell;
    const isUnit =
      (start === 0 && guide.isUnder('unit', spanOf(words))) ||
      (isNumeric(cell[start - 1]) && isBeforeRange(cell, start)) ||
      /^(?!n\/a$)[a-z\d]{1,8}\/[a-z][a-z\d]{0,6}$/.test(keyOfTokens(words)) ||
      (page.source === 'ocr' && repairUnit(textOf(words)) !== null);
    return isUnit ? [...cell.slice(0, start), ...asUnit(words), ...cell.slice(end)] : cell;
  });
}

function flagsIn(
  tokens: readonly Token[],
  ranges: readonly PrintedRange[],
  figures: readonly Figure[],
): Token[] {
  if (tokens.every(({ kind }) => kind !== 'flag')) return [];
  const tiers = ranges.length > 1 ? ranges.flatMap(({ qualifier }) => qualifier) : [];
  // Some reports draw the value's place in its range with characters: --(-*--)--
  const drawn = cellsOf(tokens)
    .filter((cell) => cell.length > 3 && !cell.some(isNumeric))
    .flat();
  return tokens.filter((token, index) => {
    if (
      token.kind !== 'flag' ||
      tiers.includes(token) ||
      drawn.includes(token) ||
      tokens[index + 1]?.key === ':'
    )
      return false;
    const isInPhrase =
      restOfCell(tokens, index)[1]?.kind === 'word' ||
      (token.gap !== 'cell' && tokens[index - 1]?.kind === 'word');
    return !isInPhrase && figures.findLast((figure) => figure.token.left < token.left)?.role !== 'earlier';
  });
}

/** A further range that only comes after many words belongs to a remark. */
function isInRemark(data: readonly Token[], range: Token, previous: Token | undefined): boolean {
  if (!previous) return false;
  const between = data.slice(data.indexOf(previous), data.indexOf(range));
  return between.filter(({ kind }) => kind === 'word').length > LONGEST_QUALIFIER_WORDS;
}

function hasUnreadRange(data: readonly Token[], values: readonly Figure[], guide: Guide): boolean {
  return data.some(
    (token, index) =>
      (token.kind === 'word' || token.kind === 'number' || token.kind === 'time') &&
      /\d/.test(token.key) &&
      (data[index - 1]?.key !== ':' || isLabel(data[index - 2])) &&
      !values.some((value) => value.token === token) &&
      (guide.roleAt(token) === 'range' || data.slice(0, index).some(({ kind }) => kind === 'rangeLabel')),
  );
}

function rangesOf(
  line: Line,
  tokens: readonly Token[],
  limits: readonly Token[],
  others: readonly Figure[],
): PrintedRange[] {
  const own = limits.filter((token, index) => !isInRemark(tokens, token, limits[index - 1]));
  if (own.length > 0) return rangesIn(tokens, own);
  return [...rangeFromNumbers(tokens, others), ...rangeAfterName(line.label)];
}

function openingOf({ label }: Line, beforeData: readonly Token[]): Opening {
  if (!/[a-z]/.test(keyOfTokens(label))) return 'other';
  if (beforeData.length === label.length) return 'qualifier';
  return beforeData.length === 0 ? 'name' : 'other';
}

/** `afterName` are the line's tokens from the end of its name, which may be more than its data. */
export function fieldsOf(line: Line, afterName: readonly Token[], guide: Guide): Fields {
  if (afterName.length === 0) return NO_FIELDS;
  const data = withHiddenUnits(line, guide);
  const beforeData = afterName.slice(0, afterName.length - line.data.length);
  const figures = figuresOf(data, openingOf(line, beforeData), guide);
  const choice = chooseValues(figures);
  const isNumber =
    !isGrade(data) &&
    choice.values.some(({ role, unit }) => role === 'result' || role === null || unit !== null);
  const { result, reference } = wordResultOf(afterName, guide, isNumber);
  const values = result.length > 0 ? [] : choice.values;

  const ranges = rangesOf(
    line,
    beforeData.concat(data),
    choice.limits.filter((token) => !result.includes(token)),
    figures.filter((figure) => !values.includes(figure)),
  );
  const flags = line.lead
    .filter(({ kind, key }) => kind === 'flag' && !BULLET.test(key))
    .concat(flagsIn(data, ranges, figures));

  const doubts: Doubt[] = choice.hasRival ? ['severalValues'] : [];
  if (ranges.length + result.length === 0 && hasUnreadRange(data, values, guide)) doubts.push('unreadRange');
  const hasEarlier = figures.some(({ role }) => role === 'earlier');
  if (hasEarlier && values.length + result.length === 0) doubts.push('onlyEarlier');
  return {
    values,
    words: result,
    referenceWords: reference,
    ranges,
    units: data.filter(
      ({ kind }, index) => kind === 'unit' && (line.cells.length > 1 || index < NEARBY_TOKENS),
    ),
    flags: flags.filter((flag) => !result.includes(flag) && !reference.includes(flag)),
    doubts,
  };
}
