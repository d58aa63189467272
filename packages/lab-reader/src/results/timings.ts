import { keyOfTokens } from '../tokens/token';
import { keyOf } from '../vocabulary/phrases';
import { timingOf } from '../vocabulary/timings';
import type { Result } from './interpret';

/** The time that a row gives for its sample: in its name, before it, or in a cell of its own. */
export function printedTiming({ printed: { name, parsed, value } }: Result): string | null {
  const { lead, label, data } = parsed.line;
  const times = value ? [...lead, ...data].filter(({ kind }) => kind === 'time') : [];
  return timingOf(keyOf(name.printed)) ?? timingOf(keyOfTokens(label)) ?? timingOf(keyOfTokens(times));
}

/** "Glucose, fasting" and "Glucose 2 h" are entries of their own, so a test is known by its first word too. */
function testsOf({ match, printed, unit, sampleDate }: Result): string[] {
  const [word = ''] = /\p{L}{3,}/u.exec(keyOf(printed.name.lookup)) ?? [];
  return [word, ...(match ? [match.entry.code] : [])].map((test) => `${test} ${unit} ${sampleDate}`);
}

/** Each result's timing, where it tells the result from another of the same test and day. */
export function timingsOf(results: readonly Result[]): (string | null)[] {
  const timings = results.map(printedTiming);
  if (timings.every((timing) => timing === null)) return timings;
  const byTest = new Map<string, Set<string | null | undefined>>();
  results.forEach((result, index) => {
    for (const test of testsOf(result)) byTest.set(test, (byTest.get(test) ?? new Set()).add(timings[index]));
  });
  return results.map((result, index) =>
    testsOf(result).some((test) => (byTest.get(test)?.size ?? 0) > 1) ? (timings[index] ?? null) : null,
  );
}
