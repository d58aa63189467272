import { flagOf, type Comparator, type Flag } from '@steadwell/domain/labs';

import type { DraftRow } from './input';

/** A value this close to a limit, as a share of the range's width, is "just" outside. */
const NEAR_SHARE = 0.05;
const FAR_ABOVE_TIMES = 3;
const FAR_BELOW_TIMES = 0.5;
const MAX_QUOTED_CHARS = 40;

const COMPARATOR_WORDS: Readonly<Record<Comparator, string>> = {
  '<': 'less than',
  '<=': 'at most',
  '>': 'more than',
  '>=': 'at least',
};

const MARKED_AS: Readonly<Record<Flag, string>> = {
  low: 'It is marked as low.',
  normal: 'That is as expected for this test.',
  high: 'It is marked as high.',
  abnormal: 'That differs from what the lab expects.',
};

export function amountText({
  value,
  comparator,
  unit,
}: Pick<DraftRow, 'value' | 'comparator' | 'unit'>): string {
  const amount = `${value} ${unit.replace(/^[x×]? ?(?=10)/i, '× ')}`.replace(' %', '%').trim();
  return comparator ? `${COMPARATOR_WORDS[comparator]} ${amount}` : amount;
}

/** A result in words as it can stand in a sentence, or null if it is a whole comment. */
export function quotedText({ text }: DraftRow): string | null {
  const words = text?.trim() ?? '';
  return words !== '' && words.length <= MAX_QUOTED_CHARS ? `“${words}”` : null;
}

/** How far outside its range a value lies. */
export function distanceOf(row: DraftRow): 'near' | 'far' | null {
  const { value, comparator, refLow, refHigh } = row;
  const flag = flagOf(row);
  const limit = flag === 'high' ? refHigh : refLow;
  if (value === null || limit === null || limit <= 0 || flag === 'normal' || flag === null) return null;
  if (value >= limit * FAR_ABOVE_TIMES || value <= limit * FAR_BELOW_TIMES) return 'far';
  const width = refLow !== null && refHigh !== null ? Math.min(refHigh - refLow, limit) : limit;
  return comparator === null && Math.abs(value - limit) <= width * NEAR_SHARE ? 'near' : null;
}

function rangeText({ refLow, refHigh }: DraftRow, flag: Flag): string {
  if (refLow !== null && refHigh !== null) return `range of ${refLow} to ${refHigh}`;
  if (flag !== 'normal') return `limit of ${refLow ?? refHigh}`;
  return refLow === null ? `range, which ends at ${refHigh}` : `range, which starts at ${refLow}`;
}

function placeText(row: DraftRow, flag: Flag): string {
  if (flag === 'normal') return 'within';
  const side = flag === 'low' ? 'below' : 'above';
  const distance = distanceOf(row);
  return distance === null ? side : `${{ near: 'just', far: 'well' }[distance]} ${side}`;
}

function whyUnjudged({ value, refLow, refHigh, refText }: DraftRow): string {
  const hasLimits = refLow !== null || refHigh !== null;
  if (hasLimits) return 'That is not exact enough to compare with this report’s range.';
  if (refText) return 'The report has no single range that clearly applies, so it can’t be judged here.';
  return value === null ? '' : 'The report prints no range for it, so it can’t be judged here.';
}

/** Where a result stands against this report's own range. */
export function standingText(row: DraftRow, critical: boolean): string {
  const byRange = flagOf(row);
  // A reviewer's flag overrules the numbers, and then the numbers must not be quoted against it.
  if (byRange !== null && byRange === row.flag) {
    const place = `${placeText(row, byRange)} this report’s ${rangeText(row, byRange)}`;
    return `Your result, ${amountText(row)}, is ${place}.`;
  }
  const shown = row.value === null ? quotedText(row) : amountText(row);
  const result = shown === null ? 'The lab gave this result as a comment.' : `Your result is ${shown}.`;
  if (critical) return result;
  if (row.flag !== null) return `${result} ${MARKED_AS[row.flag]}`;
  const reason =
    byRange === null ? whyUnjudged(row) : 'It is not clear that the printed range applies to it.';
  return `${result} ${reason}`.trim();
}
