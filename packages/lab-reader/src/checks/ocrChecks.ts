import { isPlausible } from '@steadwell/catalogue/biomarkers';
import { wordsUnder } from '../layout/lines';
import { SURE_CONFIDENCE } from '../pages/page';
import type { Result } from '../results/interpret';
import { isLabelled } from '../rows/lineKinds';
import type { Token } from '../tokens/token';
import { isUnit } from '@steadwell/catalogue/units';
import { decimalsOf } from '@steadwell/domain/printed';
import type { Check } from './checks';

/** Names and units are checked against the catalogue, and one wrong letter in them does less harm. */
const WEAK_WORD_CONFIDENCE = 0.55;

function isWeak({ printed, range, match }: Result, areDigitsConfirmed: boolean): boolean {
  const isBelow = (limit: number, tokens: readonly (Token | null | undefined)[]): boolean =>
    tokens.some((token) => token && token.confidence < limit);
  return (
    isBelow(SURE_CONFIDENCE, [areDigitsConfirmed ? null : printed.value, range?.limits]) ||
    isBelow(WEAK_WORD_CONFIDENCE, printed.words) ||
    (!match &&
      (isBelow(WEAK_WORD_CONFIDENCE, printed.name.tokens) || isBelow(SURE_CONFIDENCE, [printed.unit])))
  );
}

function limitDecimals({ range, decimalMark }: Result): number[] {
  return range?.limits.figures.map((figure) => decimalsOf(figure, decimalMark)) ?? [];
}

function mayHaveLostPoint(result: Result): boolean {
  const { value, refHigh, printed, decimalMark } = result;
  const [figure] = printed.value?.figures ?? [];
  if (value === null || figure === undefined || decimalsOf(figure, decimalMark) > 0) return false;
  const hasFinerRange = limitDecimals(result).some((decimals) => decimals > 0);
  return hasFinerRange && (/^0\d/.test(figure) || value > 3 * (refHigh ?? Infinity));
}

/** "35-5.1" and "3.5-51": the two limits of a range are printed with the same decimals. */
function hasLopsidedRange(result: Result): boolean {
  const { refLow, refHigh, range } = result;
  const [low = 0, high = 0] = limitDecimals(result);
  const hasBareZero = range?.limits.figures.some((figure) => /^0\d/.test(figure)) ?? false;
  if (hasBareZero && (low !== high || !Number.isInteger(result.value ?? 0))) return true;
  return refLow !== null && refHigh !== null && refLow > 0 && low > 0 && high === 0 && refHigh > 8 * refLow;
}

/** 3.5 against "18-78": both limits may have lost their points. */
function fitsTenthOfRange(result: Result): boolean {
  const { value, refLow, refHigh } = result;
  if (value === null || Number.isInteger(value) || !refLow || !refHigh || value >= refLow / 2) return false;
  return (
    limitDecimals(result).every((decimals) => decimals === 0) && value >= refLow / 10 && value <= refHigh / 10
  );
}

function hasImplausibleRange({ match, unit, refLow, refHigh }: Result): boolean {
  return match !== null && [refLow, refHigh].some((limit) => limit && !isPlausible(match.entry, limit, unit));
}

/** On a bent page a cell can come out nearly as close to the next row's value as to its own. */
function isOffLine(result: Result, rows: readonly Result[]): boolean {
  const { value, name, parsed, ranges } = result.printed;
  if (!value) return false;
  // Any line above may have been taken for the name, and only a known test's unit bears the choice out.
  const middleOf = ({ top, bottom }: Token): number => (top + bottom) / 2;
  if (!name.tokens.some((token) => parsed.name.includes(token))) {
    const wrapsAround = name.tokens.some(
      (token) => Math.abs(middleOf(token) - middleOf(value)) < parsed.line.em,
    );
    return (
      !result.match && !isLabelled(parsed) && !(wrapsAround && name.tokens.some(({ top }) => top < value.top))
    );
  }
  const index = rows.indexOf(result);
  const rivals = [rows[index - 1], rows[index + 1]]
    .filter((row) => row?.printed.name !== name && row?.printed.parsed.line.page === parsed.line.page)
    .flatMap((row) => row?.printed.value ?? []);
  const cells = [parsed.name.at(-1), ranges.length === 1 ? result.range?.limits : undefined];
  return cells.some((cell) => {
    const offset = cell ? Math.abs(middleOf(cell) - middleOf(value)) : 0;
    const isOff = cell !== undefined && offset > 0.3 * parsed.line.em && !parsed.line.isClause;
    return isOff && rivals.some((rival) => Math.abs(middleOf(cell) - middleOf(rival)) < 1.5 * offset);
  });
}

/** Where OCR misses a card's value, the next number down is a limit printed under the bar. */
function mayBeEndOfBar({ printed, value, refLow, refHigh }: Result): boolean {
  return value !== null && printed.parsed.line.tokens.length === 1 && (value === refLow || value === refHigh);
}

function isInferred(tokens: readonly (Token | null)[], { printed }: Result): boolean {
  return tokens.some(
    (token) => token && wordsUnder(token, printed.parsed.line.page).some((word) => word.isInferred),
  );
}

const isOutOfRange = ({ flag }: Result): boolean => flag === 'low' || flag === 'high';
const isFlagged = ({ printed }: Result): boolean => printed.parsed.fields.flags.length > 0;
const hasReference = ({ printed }: Result): boolean =>
  printed.ranges.length + printed.parsed.fields.ranges.length > 0 ||
  // "Not established" is a reference, but a letter or two is a misread one.
  printed.referenceWords.some(({ key }) => /[a-z]{4}/.test(key));

function isRangeBlank({ printed }: Result): boolean {
  const { page, y, em } = printed.parsed.line;
  return page.linesWithoutRange?.some((height) => Math.abs(height - y) < em / 2) ?? false;
}

/** The checks for what OCR gets wrong. Some compare a row with the habits of the report's other rows. */
export function ocrChecks(results: readonly Result[], confirmed: ReadonlySet<Result>): Check[] {
  const numeric = results.filter(({ value }) => value !== null);
  const isHabit = (rows: readonly Result[], has: (result: Result) => boolean): boolean =>
    rows.length > 0 && rows.filter(has).length >= rows.length / 2;
  const printsFlags = isHabit(numeric.filter(isOutOfRange), isFlagged);
  const printsRanges = isHabit(numeric, hasReference);
  return [
    ['weakPrint', (result) => isWeak(result, confirmed.has(result))],
    ['poorPage', ({ printed }) => /blurred|too_small/.test(printed.parsed.line.page.problem ?? '')],
    ['inferredUnit', (result) => isInferred([result.printed.unit], result)],
    ['correctedName', (result) => isInferred(result.printed.name.tokens, result)],
    ['severalValues', mayBeEndOfBar],
    ['offLine', (result) => isOffLine(result, numeric)],
    ['lostPoint', mayHaveLostPoint],
    [
      'oddRange',
      (result) => hasLopsidedRange(result) || fitsTenthOfRange(result) || hasImplausibleRange(result),
    ],
    ['flagMissing', (result) => printsFlags && isOutOfRange(result) && !isFlagged(result)],
    [
      'unreadRange',
      (result) => printsRanges && result.value !== null && !hasReference(result) && !isRangeBlank(result),
    ],
    ['unknownUnit', ({ unit, match }) => unit !== '' && !match && !isUnit(unit)],
  ];
}
