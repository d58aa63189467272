import { keyOfTokens } from '../tokens/token';
import type { PrintedRange } from './printedRanges';
import type { PrintedResult } from './printedResult';

const MOST_SIBLINGS = 6;

function isNamedAfter({ qualifier }: PrintedRange, { name }: PrintedResult): boolean {
  const words = keyOfTokens(qualifier.filter(({ kind }) => kind !== 'mark'));
  return words !== '' && ` ${keyOfTokens(name.tokens)}`.endsWith(` ${words}`);
}

/**
 * A block may give its results first and then a list of ranges, each after the name of its result. The whole list
 * has gone to the last result, and is shared out here.
 */
export function shareNamedRanges(printed: readonly PrintedResult[]): PrintedResult[] {
  const results = [...printed];
  printed.forEach(({ ranges }, last) => {
    if (ranges.length < 2) return;
    const first = Math.max(0, last - MOST_SIBLINGS);
    printed.slice(first, last + 1).forEach((sibling, offset) => {
      const own = ranges.filter((range) => isNamedAfter(range, sibling));
      const isOpen = sibling.ranges.length === 0 || sibling.ranges === ranges;
      if (own.length > 0 && isOpen) results[first + offset] = { ...sibling, ranges: own };
    });
  });
  return results;
}
