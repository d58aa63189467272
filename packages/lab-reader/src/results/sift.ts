import { emsBelow } from '../layout/lines';
import { isLabelled } from '../rows/anchors';
import { keyOfTokens, spanOf } from '../tokens/token';
import { isUnit } from '../units';
import { isResultWord, NO_RESULT_YET, NOT_DONE } from '../vocabulary/resultWords';
import type { Result } from './interpret';

const NEXT_ROW_EMS = 4;

function isInResultColumn({ printed: { value, words, reading } }: Result): boolean {
  return reading.guide.roleAt(spanOf(value ? [value] : words)) === 'result';
}

/** Set off from its name by a column, a colon or a label, as a number in a sentence is not. */
function isSetOff({ printed: { reading } }: Result): boolean {
  const [first] = reading.line.data;
  return first === undefined || first.gap === 'cell' || first.kind === 'mark' || isLabelled(reading);
}

/** Nothing but data follows the value. */
function isTerse({ printed: { reading } }: Result): boolean {
  return reading.line.data.filter(({ kind }) => kind === 'word').length < 2;
}

function isConcentration({ unit }: Result): boolean {
  return isUnit(unit) && /\/.*l|mm3|cumm/i.test(unit);
}

function isFirmNumber(result: Result): boolean {
  const { printed, match, unit, comparator } = result;
  const isTabled = isSetOff(result) && isInResultColumn(result);
  if (printed.ranges.length > 0) {
    // A guideline's row has limits all along it.
    const isTiers = comparator !== null && printed.reading.fields.ranges.length > 1;
    if (isTiers && printed.ranges.every(({ qualifier }) => qualifier.length === 0)) return false;
    if (comparator !== null && !match && unit === '')
      return isTabled && printed.ranges[0]?.limits.kind === 'range';
    if (comparator !== null && !isTabled)
      return match?.unitFits === true || (isUnit(unit) && isSetOff(result));
    return (
      match !== null ||
      isTabled ||
      (isUnit(unit) && (isSetOff(result) || isTerse(result))) ||
      isLabelled(printed.reading)
    );
  }
  if (isLabelled(printed.reading)) return match !== null || unit !== '';
  if (comparator !== null)
    return (isTabled || (isSetOff(result) && isTerse(result))) && match?.unitFits === true;
  if (match?.unitFits) return isSetOff(result) || (isTerse(result) && !printed.reading.line.isClause);
  if (isTabled) return match !== null || (isUnit(unit) && isTerse(result));
  return isSetOff(result) && isTerse(result) && isConcentration(result);
}

function isFirmText(result: Result): boolean {
  const { printed, match } = result;
  const key = keyOfTokens(printed.words);
  const hasReference = printed.ranges.length > 0 || isResultWord(keyOfTokens(printed.referenceWords));
  if (isResultWord(key) || NO_RESULT_YET.test(key) || printed.words[0]?.kind === 'range') {
    return match !== null || hasReference || isLabelled(printed.reading) || isInResultColumn(result);
  }
  return hasReference || (match !== null && (isLabelled(printed.reading) || match.entry.inWords === true));
}

function isFirm(result: Result): boolean {
  if (result.value !== null) return isFirmNumber(result);
  return result.text === null || isFirmText(result);
}

/** A row with no unit, range or known name still counts if it stands in line with a firm row next to it. */
function standsInLine(result: Result, neighbour: Result | undefined): boolean {
  if (!neighbour || result.comparator !== null || !isSetOff(result) || !isInResultColumn(result))
    return false;
  const [own, other] = [result.printed.reading, neighbour.printed.reading];
  const [start, otherStart] = [result, neighbour].map(
    ({ printed }) => printed.value ?? spanOf(printed.words),
  );
  const offset =
    start && otherStart
      ? Math.min(Math.abs(start.left - otherStart.left), Math.abs(start.right - otherStart.right))
      : 0;
  return (
    own.name.length > 0 &&
    offset < 2 * own.line.em &&
    Math.abs(own.line.left - other.line.left) < own.line.em &&
    Math.min(emsBelow(own.line, other.line), emsBelow(other.line, own.line)) < NEXT_ROW_EMS
  );
}

/** Reports often give a result twice: in a summary and in full, or in a table and in a comment. */
function repeats(result: Result, earlier: Result): boolean {
  if (result.unit !== earlier.unit || result.comparator !== earlier.comparator) return false;
  const [own = '', other = ''] = [result, earlier].map(({ printed }) => printed.name.printed.toLowerCase());
  const isSameEntry = result.match?.entry === earlier.match?.entry;
  if (own === other) return isSameEntry;
  if ([result, earlier].every(({ printed }) => printed.reading.line.cells.length > 1)) return false;
  return result.match && earlier.match ? isSameEntry : own.startsWith(`${other} (`);
}

function withoutRepeats(results: readonly Result[]): Result[] {
  const seen = new Map<number | string | null, Result[]>();
  const kept = new Set<Result>();
  for (const result of results) {
    const alike = seen.get(result.value ?? result.text) ?? [];
    const twin = alike.find((earlier) => kept.has(earlier) && repeats(result, earlier));
    if (twin && (twin.printed.ranges.length > 0 || result.printed.ranges.length === 0)) continue;
    if (twin) kept.delete(twin);
    kept.add(result);
    seen.set(result.value ?? result.text, [...alike, result]);
  }
  return [...kept];
}

/** A letter may give its results only in sentences. Beside a table, such sentences are comments. */
function fromSentences(candidates: readonly Result[]): Result[] {
  return candidates.flatMap((result): Result[] => {
    if (isFirm(result)) return [result];
    const isStated = result.value !== null && result.comparator === null && result.unit !== '';
    return isStated && result.match?.unitFits
      ? [{ ...result, doubts: [...result.doubts, 'fromSentence'] }]
      : [];
  });
}

/** Whether a result could come from nowhere but a laboratory, unlike a dose or a size on a scan. */
function provesLabReport(result: Result): boolean {
  if (result.value === null && result.text === null) return false;
  const hasReference = result.printed.ranges.length + result.printed.referenceWords.length > 0;
  if (result.match) return result.match.unitFits || hasReference;
  return (
    hasReference && (isConcentration(result) || isResultWord(keyOfTokens(result.printed.referenceWords)))
  );
}

/** Keeps the candidates that are results, and none at all from a document that is no lab report. */
export function sift(all: readonly Result[]): Result[] {
  const candidates = all.filter(({ printed }) => !NOT_DONE.test(keyOfTokens(printed.words)));
  const firm = new Set(candidates.filter(isFirm));
  const isLetter = [...firm].every(
    ({ printed }) => printed.reading.line.isClause && !isLabelled(printed.reading),
  );
  const results = isLetter
    ? fromSentences(candidates)
    : candidates.filter(
        (result, index) =>
          firm.has(result) ||
          [candidates[index - 1], candidates[index + 1]].some(
            (other) => other && firm.has(other) && standsInLine(result, other),
          ),
      );
  return results.some(provesLabReport) ? withoutRepeats(results) : [];
}
