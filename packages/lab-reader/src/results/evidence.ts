import { emsApart, emsBelow } from '../layout/lines';
import { unitKey } from '../rows/figures';
import { isLabelled } from '../rows/lineKinds';
import { isLimit, keyOfTokens, type Span, spanOf } from '../tokens/token';
import { isUnit } from '@steadwell/catalogue/units';
import { findingOf, isResultWord, NO_RESULT_YET, TITRE_OR_DURATION } from '../vocabulary/resultWords';
import type { Result } from './interpret';

const NEXT_ROW_EMS = 4;

function placeOf({ printed: { value, words } }: Result): Span {
  return value ?? spanOf(words);
}

/** Set off from its name by a column, a colon or a label, as a number in a sentence is not. */
function isSetOff({ printed: { parsed } }: Result): boolean {
  const [first] = parsed.line.data;
  return first === undefined || first.gap === 'cell' || first.kind === 'mark' || isLabelled(parsed);
}

function isInResultColumn(result: Result): boolean {
  return isSetOff(result) && result.printed.parsed.guide.roleAt(placeOf(result)) === 'result';
}

/** Whether a row's unit or range stands in a cell of its own, right under the heading for it. */
function fillsColumn(result: Result, role: 'unit' | 'range'): boolean {
  const { unit, parsed } = result.printed;
  const token = role === 'unit' ? unit : parsed.fields.ranges[0]?.limits;
  return (
    token?.gap === 'cell' && parsed.name.length > 0 && isSetOff(result) && parsed.guide.isUnder(role, token)
  );
}

function wordsAfterName({ printed }: Result): number {
  return printed.parsed.line.data.filter(({ kind }) => kind === 'word').length;
}

function isTerse(result: Result): boolean {
  return wordsAfterName(result) < 2;
}

function isConcentration({ unit }: Result): boolean {
  return (isUnit(unit) && /\/.*l|mm3|cumm/i.test(unit)) || /\/[дм]?л$/i.test(unit);
}

/** Guidelines and comments are full of bounds, so a bound needs more behind it than a number does. */
function isFirmBound(result: Result): boolean {
  const { printed, match, unit } = result;
  const { parsed, ranges } = printed;
  const isRowOfLimits =
    parsed.fields.ranges.filter(({ qualifier }) => qualifier.length === 0).length >
    parsed.fields.values.length;
  const hasUnitColumn = match?.unitFits === true && printed.unit?.gap === 'cell';
  if (isRowOfLimits && !(hasUnitColumn && ranges.length > 2)) return false;
  if (parsed.isInGuideline && !(hasUnitColumn && ranges.length > 0)) return false;
  if (isLabelled(parsed)) return match !== null || unit !== '';
  const fits = match?.unitFits === true;
  if (ranges.length === 0) {
    const hasAssayUnit =
      printed.unit?.gap === 'cell' &&
      (isConcentration(result) || /^(?:index|S\/CO)$/.test(unitKey(printed.unit)));
    const isStated = fits && isSetOff(result) && isTerse(result);
    return (
      parsed.name.length > 0 && (isStated || ((match !== null || hasAssayUnit) && isInResultColumn(result)))
    );
  }
  if (isSetOff(result) ? fits || isUnit(unit) : fits && isTerse(result)) return true;
  return isInResultColumn(result) && (match !== null || unit !== '' || ranges[0]?.limits.kind === 'range');
}

function isFirmNumber(result: Result): boolean {
  const { printed, match, unit } = result;
  const hasRange = printed.ranges.length > 0;
  if (isLabelled(printed.parsed)) return hasRange || match !== null || unit !== '';
  // A row of bare numbers is a conversion table, unless a header says what they are.
  const { line, guide } = printed.parsed;
  const numbers = line.data.filter(({ kind }) => kind === 'number');
  if (
    printed.unit === null &&
    !line.tokens.some(isLimit) &&
    numbers.length > 2 &&
    !(numbers.length === 3 && fillsColumn(result, 'range'))
  ) {
    return numbers.some((token) => guide.isUnder('earlier', token) || guide.isUnder('low', token));
  }
  if (hasRange) {
    const isInTable = isInResultColumn(result) || fillsColumn(result, 'unit') || fillsColumn(result, 'range');
    return match !== null || isInTable || (isUnit(unit) && (isSetOff(result) || isTerse(result)));
  }
  if (match?.unitFits) return isSetOff(result) || (isTerse(result) && !printed.parsed.line.isClause);
  if (isInResultColumn(result)) return match !== null || (isUnit(unit) && isTerse(result));
  return isSetOff(result) && isTerse(result) && isConcentration(result);
}

function isFirmText(result: Result): boolean {
  const { printed, match } = result;
  const { parsed, words } = printed;
  const key = keyOfTokens(words);
  const hasReference = parsed.fields.ranges.length > 0 || isResultWord(keyOfTokens(printed.referenceWords));
  if (
    isResultWord(key) ||
    NO_RESULT_YET.test(key) ||
    /^\d+ ?(?:-|a|to) ?\d+$/.test(key) ||
    TITRE_OR_DURATION.test(key)
  ) {
    const isKnown = match !== null || (parsed.kind === 'biomarker' && isSetOff(result));
    return isKnown || hasReference || isLabelled(parsed) || isInResultColumn(result);
  }
  if (match) return hasReference || isLabelled(parsed) || match.entry.inWords === true;
  return parsed.fields.ranges.some(
    ({ limits }) => limits.gap === 'cell' && parsed.guide.roleAt(limits) === 'range',
  );
}

/** Whether a candidate is a result by its own line: by its name, unit, range and column. */
export function isFirm(result: Result): boolean {
  if (result.value === null) return result.text === null || isFirmText(result);
  return result.comparator === null ? isFirmNumber(result) : isFirmBound(result);
}

/** A row with no unit, range or known name still counts if it stands in line with a firm row next to it. */
export function standsInLine(result: Result, neighbour: Result): boolean {
  if (result.printed.parsed === neighbour.printed.parsed && result.unit === '%') return isSetOff(result);
  return isSetOff(result) ? continuesTable(result, neighbour) : continuesList(result, neighbour);
}

function continuesList(result: Result, neighbour: Result): boolean {
  const [own, other] = [result.printed.parsed.line, neighbour.printed.parsed.line];
  const isBare =
    result.value !== null &&
    result.comparator === null &&
    result.unit.includes('/') &&
    wordsAfterName(result) === 0;
  const isNext = Math.abs(own.left - other.left) < own.em && emsApart(own, other) < NEXT_ROW_EMS;
  return isBare && isNext && !own.isClause && !isSetOff(neighbour);
}

function continuesTable(result: Result, neighbour: Result): boolean {
  const { parsed, name } = result.printed;
  if (result.comparator !== null || !isInResultColumn(result) || /^$|:/.test(keyOfTokens(name.tokens)))
    return false;
  // A postcode or a registration number.
  if (result.unit === '' && !result.match && /^\d{4,}$/.test(result.printed.value?.key ?? '')) return false;
  if (parsed.name.length === 0 || parsed.line.data.filter(({ kind }) => kind === 'number').length > 2)
    return false;
  const [own, other] = [parsed.line, neighbour.printed.parsed.line];
  const [place, otherPlace] = [placeOf(result), placeOf(neighbour)];
  const offset = Math.min(Math.abs(place.left - otherPlace.left), Math.abs(place.right - otherPlace.right));
  // Words above a table's first row are its header.
  const step = Math.min(emsBelow(other, own), result.text === null ? emsBelow(own, other) : Infinity);
  return offset < 2 * own.em && Math.abs(own.left - other.left) < own.em && step < NEXT_ROW_EMS;
}

/** Whether a result could come from nowhere but a laboratory, unlike a dose or a size on a scan. */
function provesLabReport(result: Result, areNamesKnown: boolean): boolean {
  const { printed, match, value, text, unit } = result;
  if (printed.parsed.isInOtherTable) return false;
  if (text !== null)
    return match?.unitFits === true || findingOf(keyOfTokens(printed.referenceWords)) !== null;
  if (value === null) return false;
  if (match?.unitFits) return true;
  const isAnnounced = isLabelled(printed.parsed) || printed.parsed.guide.isUnder('result', placeOf(result));
  // A dose comes with words: "100 U/mL, 10-12 units".
  const hasBareRange = printed.ranges.length > 0 && wordsAfterName(result) === 0;
  return (
    (isAnnounced || hasBareRange) &&
    (isConcentration(result) || (areNamesKnown && match !== null && !isUnit(unit)))
  );
}

export function isLabReport(results: readonly Result[]): boolean {
  // One known name without its unit proves little: TLC is a count of white cells, and a volume of the lungs.
  const areNamesKnown = results.filter(({ match }) => match !== null).length >= results.length / 3;
  return results.some((result) => provesLabReport(result, areNamesKnown));
}

/** A row with neither a known name nor a unit, and next to none that has one, may belong to a guideline. */
export function standsApart(result: Result, neighbours: readonly Result[]): boolean {
  const isBare = ({ match, unit }: Result): boolean => match === null && unit === '';
  const isNear = (other: Result): boolean =>
    emsApart(other.printed.parsed.line, result.printed.parsed.line) < NEXT_ROW_EMS;
  return result.value !== null && isBare(result) && neighbours.filter(isNear).every(isBare);
}
