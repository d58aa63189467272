import { isLabelled } from '../rows/lineKinds';
import { keyOfTokens } from '../tokens/token';
import { NOT_DONE } from '../vocabulary/resultWords';
import { isFirm, isLabReport, standsApart, standsInLine } from './evidence';
import type { Result } from './interpret';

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
function withSentences(candidates: readonly Result[], firm: ReadonlySet<Result>): Result[] {
  return candidates.flatMap((result): Result[] => {
    if (firm.has(result)) return [result];
    const isStated = result.value !== null && result.comparator === null && result.unit !== '';
    return isStated && result.match?.unitFits
      ? [{ ...result, doubts: [...result.doubts, 'fromSentence'] }]
      : [];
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

/** Keeps the candidates that are results, and none at all from a document that is no lab report. */
export function sift(all: readonly Result[]): Result[] {
  const candidates = all.filter(({ printed }) => !NOT_DONE.test(keyOfTokens(printed.words)));
  const firm = new Set(candidates.filter(isFirm));
  const isLetter = [...firm].every(
    ({ printed: { reading } }) => reading.line.isClause && !isLabelled(reading),
  );
  const results = isLetter ? withSentences(candidates, firm) : withNeighbours(candidates, firm);
  if (!isLabReport(results)) return [];
  return withoutRepeats(results).map((result, index, rows) =>
    standsApart(result, rows.slice(Math.max(0, index - 1), index + 2))
      ? { ...result, doubts: [...result.doubts, 'mayBeNoResult'] }
      : result,
  );
}
