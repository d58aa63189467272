import type { Doubt } from '../doubts';
import { isLabelled } from '../rows/lineKinds';
import { keyOfTokens } from '../tokens/token';
import { NOT_DONE } from '../vocabulary/resultWords';
import { isFirm, isLabReport, standsApart, standsInLine } from './evidence';
import type { Result } from './interpret';
import { isOutOfLine } from './outOfLine';
import { printedTiming } from './timings';

function withDoubt(result: Result, doubt: Doubt): Result {
  return { ...result, doubts: [...result.doubts, doubt] };
}

const sampleOf = (result: Result): string => `${result.sampleDate} ${printedTiming(result)}`;

/** Reports often give a result twice: in a summary and in full, or in a table and in a comment. */
function repeats(result: Result, earlier: Result): boolean {
  if (sampleOf(result) !== sampleOf(earlier)) return false;
  if (result.unit !== earlier.unit || result.comparator !== earlier.comparator) return false;
  const [own = '', other = ''] = [result, earlier].map(({ printed }) => printed.name.printed.toLowerCase());
  const isSameEntry = result.match?.entry === earlier.match?.entry;
  if (own === other) return isSameEntry;
  if ([result, earlier].every(({ printed }) => printed.parsed.line.cells.length > 1)) return false;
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

function tally(keys: readonly string[]): Map<string | undefined, number> {
  const counts = new Map<string | undefined, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}

/** What tells two rows apart: the name, unit and specimen, and when the sample was taken. */
function testOf(result: Result): string {
  const { printed, match, unit } = result;
  return [printed.name.lookup, unit, match?.entry.id ?? printed.parsed.specimen, sampleOf(result)].join('|');
}

/** A row with a range is put in doubt only by a namesake with the same range. */
function withConflictsMarked(results: readonly Result[]): Result[] {
  const names = tally(results.map(({ printed }) => printed.name.lookup));
  const keys = results.map((result) => {
    if (result.value === null || names.get(result.printed.name.lookup) === 1) return [];
    const test = testOf(result);
    return result.range ? [test, `${test}|${result.range.limits.key}`] : [test];
  });
  const counts = tally(keys.flat());
  return results.map((result, index) =>
    (counts.get(keys[index]?.at(-1)) ?? 0) > 1 ? withDoubt(result, 'printedTwice') : result,
  );
}

/** A letter may give its results only in sentences. Beside a table, such sentences are comments. */
function withSentences(candidates: readonly Result[], firm: ReadonlySet<Result>): Result[] {
  return candidates.flatMap((result): Result[] => {
    if (firm.has(result)) return [result];
    const isStated = result.value !== null && result.comparator === null && result.unit !== '';
    return isStated && result.match?.unitFits ? [withDoubt(result, 'fromSentence')] : [];
  });
}

function withNeighbours(candidates: readonly Result[], firm: ReadonlySet<Result>): Result[] {
  const kept: Result[] = [];
  candidates.forEach((result, index) => {
    const neighbours = [kept.at(-1), candidates.slice(index + 1, index + 2).find((next) => firm.has(next))];
    if (firm.has(result) || neighbours.some((other) => other && standsInLine(result, other)))
      kept.push(result);
  });
  return kept;
}

function isCandidate({ printed: { words, parsed }, match, comparator }: Result): boolean {
  if (NOT_DONE.test(keyOfTokens(words))) return false;
  return !parsed.isInOtherTable || (match?.unitFits === true && comparator === null);
}

function withPlaceChecked(result: Result, index: number, rows: readonly Result[]): Result {
  if (standsApart(result, rows.slice(Math.max(0, index - 1), index + 2)))
    return withDoubt(result, 'mayBeNoResult');
  return isOutOfLine(result, index, rows) ? withDoubt(result, 'outOfLine') : result;
}

/** Keeps the candidates that are results, and none at all from a document that is no lab report. */
export function sift(all: readonly Result[]): Result[] {
  const candidates = all.filter(isCandidate);
  const firm = new Set(candidates.filter(isFirm));
  const isLetter = [...firm].every(({ printed: { parsed } }) => parsed.line.isClause && !isLabelled(parsed));
  const results = isLetter ? withSentences(candidates, firm) : withNeighbours(candidates, firm);
  if (!isLabReport(results)) return [];
  return withConflictsMarked(withoutRepeats(results)).map(withPlaceChecked);
}
