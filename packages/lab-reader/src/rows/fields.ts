import type { Doubt } from '../doubts';
import type { Guide } from '../layout/guide';
import type { Line } from '../layout/lines';
import { cellsOf, distance, isLabel, isNumeric, keyOfTokens, restOfCell, type Token } from '../tokens/token';
import { chooseValues } from './chooseValues';
import { type Figure, figuresOf, type Opening } from './figures';
import { type PrintedRange, rangeAfterName, rangeFromNumbers, rangesIn } from './printedRanges';
import { unitsIn, withHiddenUnits } from './printedUnits';
import { isGrade, wordResultOf } from './wordResults';

const BULLET = /^[-+<>]$/;
const LONGEST_QUALIFIER_WORDS = 3;

/** What one line says after its name. */
export interface Fields {
  readonly values: readonly Figure[];
  /** A result in words. */
  readonly words: readonly Token[];
  readonly referenceWords: readonly Token[];
  readonly ranges: readonly PrintedRange[];
  readonly units: readonly Token[];
  readonly flags: readonly Token[];
  readonly earlier: readonly Figure[];
  readonly doubts: readonly Doubt[];
}

const NO_FIELDS: Fields = {
  values: [],
  words: [],
  referenceWords: [],
  ranges: [],
  units: [],
  flags: [],
  earlier: [],
  doubts: [],
};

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

/** Any capital that opens the value's cell is the laboratory's mark, such as P for panic. */
function flagBeforeValue(beforeData: readonly Token[], value: Token | undefined): Token[] {
  const letter = beforeData.at(-1);
  const isMark = letter?.gap === 'cell' && value?.gap === 'space' && /^[A-HJ-NP-Z]$/.test(letter.text);
  return isMark ? [{ ...letter, kind: 'flag', key: '*' }] : [];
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
  guide: Guide,
): PrintedRange[] {
  const own = limits.filter((token, index) => !isInRemark(tokens, token, limits[index - 1]));
  if (own.length > 0) return rangesIn(tokens, own);
  return [...rangeFromNumbers(tokens, others, guide), ...rangeAfterName(line.label)];
}

/** In "Negative | 500 ng/mL", a number under "Cut-off" or among the ranges is not the result. */
function outranksWords({ role, unit }: Figure, guide: Guide, first: Token | undefined): boolean {
  if (role === 'result' || role === null) return true;
  const hasVerdict = first?.kind === 'word' && guide.isUnder('result', first);
  return unit !== null && !hasVerdict;
}

function openingOf({ label, data }: Line, beforeData: readonly Token[], guide: Guide): Opening {
  if (!/\p{L}/u.test(keyOfTokens(label))) return 'other';
  if (beforeData.length === label.length) return 'qualifier';
  if (beforeData.length === 0) return 'name';
  // A tier may share its line with the method or the rest of a name.
  const tier = data[0]?.gap === 'cell' ? undefined : beforeData.findLast(({ gap }) => gap === 'cell');
  return tier && guide.roleAt(tier) === 'range' ? 'qualifier' : 'other';
}

/**
 * `afterName` are the line's tokens from the end of its name, which may be more than its data. Where a range is due,
 * "<5" is that range and no result.
 */
export function fieldsOf(line: Line, afterName: readonly Token[], guide: Guide, isRangeDue: boolean): Fields {
  if (afterName.length === 0) return NO_FIELDS;
  const data = withHiddenUnits(line, guide);
  const beforeData = afterName.slice(0, afterName.length - line.data.length);
  const figures = figuresOf(data, isRangeDue ? 'qualifier' : openingOf(line, beforeData, guide), guide);
  const choice = chooseValues(figures);
  const isNumber = !isGrade(data) && choice.values.some((value) => outranksWords(value, guide, data[0]));
  const { result, reference } = wordResultOf(afterName, guide, isNumber);
  const values = result.length > 0 ? [] : choice.values;
  const others = figures.filter((figure) => !values.includes(figure));

  const ranges = rangesOf(
    line,
    beforeData.concat(data),
    choice.limits.filter((token) => !result.includes(token)),
    others,
    guide,
  );
  const flags = line.lead
    .filter(({ kind, key }) => kind === 'flag' && !BULLET.test(key))
    .concat(flagBeforeValue(beforeData, values[0]?.token), flagsIn(data, ranges, figures));

  const contested = others.filter(
    ({ token }) =>
      token.kind === 'number' && token.gap === 'cell' && values.length > 0 && guide.isContested(token),
  );
  const hasRival = [...choice.rivals, ...contested].some(({ token }) =>
    ranges.every(({ limits }) => distance(limits, token) >= 0),
  );
  const doubts: Doubt[] = hasRival ? ['severalValues'] : [];
  if (ranges.length + result.length === 0 && hasUnreadRange(data, values, guide)) doubts.push('unreadRange');
  const earlier = figures.filter(({ role }) => role === 'earlier');
  if (earlier.length > 0 && values.length + result.length === 0) doubts.push('onlyEarlier');
  return {
    values,
    words: result,
    referenceWords: reference,
    ranges,
    units: unitsIn(line, data, others, guide),
    flags: flags.filter((flag) => !result.includes(flag) && !reference.includes(flag)),
    earlier,
    doubts,
  };
}
