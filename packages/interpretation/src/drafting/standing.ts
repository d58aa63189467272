import { type Flag, flagOf, numberLabel } from '@steadwell/domain/labs';

import type { DraftRow } from '../input';
import type { Result } from '../report/result';
import { amountText, limitsText } from './phrases';

const FAR_ABOVE_TIMES = 3;
const FAR_BELOW_TIMES = 0.5;
const MAX_QUOTED_CHARS = 40;

const MARKED_AS: Readonly<Record<Flag, string>> = {
  low: 'It is marked as low.',
  normal: 'That is as expected for this test.',
  high: 'It is marked as high.',
  abnormal: 'That differs from what the lab expects.',
};

/** A result in words as it can stand in a sentence, or null if it is a whole comment. */
function quotedText({ text }: DraftRow): string | null {
  const words = text?.trim() ?? '';
  return words !== '' && words.length <= MAX_QUOTED_CHARS ? `“${words}”` : null;
}

function rangeText(
  { refLow, refHigh, refLowStrict, refHighStrict, printedDecimals }: DraftRow,
  flag: Flag,
): string {
  const low = refLow === null ? null : numberLabel(refLow, printedDecimals?.refLow);
  const high = refHigh === null ? null : numberLabel(refHigh, printedDecimals?.refHigh);
  if (low !== null && high !== null)
    return `range of ${refLowStrict ? 'over ' : ''}${low} to ${refHighStrict ? 'under ' : ''}${high}`;
  if (low === null ? refHighStrict : refLowStrict)
    return `range, which ${low === null ? `ends just under ${high}` : `starts just over ${low}`}`;
  if (flag !== 'normal') return `limit of ${low ?? high}`;
  return low === null ? `range, which ends at ${high}` : `range, which starts at ${low}`;
}

function placeText({ row: { value, refLow, refHigh }, trivial }: Result, flag: Flag): string {
  if (flag === 'normal') return 'within';
  const [side, limit] = flag === 'low' ? ['below', refLow] : ['above', refHigh];
  const times = value !== null && limit !== null && limit > 0 ? value / limit : 1;
  if (times >= FAR_ABOVE_TIMES || times <= FAR_BELOW_TIMES) return trivial ? side : `well ${side}`;
  return trivial ? `just ${side}` : side;
}

function whyUnjudged({ value, refLow, refHigh, refText }: DraftRow): string {
  if (refLow !== null || refHigh !== null)
    return 'That is not exact enough to compare with this report’s range.';
  if (value === null) return '';
  return `The report ${refText ? 'has no single range that clearly applies' : 'prints no range for it'}, so it can’t be judged here.`;
}

function againstReport(result: Result): string {
  const { row, critical, judgedBy, range } = result;
  const byRange = flagOf(row);
  // A reviewer's flag overrules the numbers, and then the numbers must not be quoted against it.
  if (byRange !== null && byRange === row.flag) {
    return `Your result, ${amountText(row)}, is ${placeText(result, byRange)} this report’s ${rangeText(row, byRange)}.`;
  }
  const shown = row.value === null ? quotedText(row) : amountText(row);
  const opening = shown === null ? 'The lab gave this result as a comment.' : `Your result is ${shown}.`;
  if (judgedBy === 'usual range') {
    return `${opening} The report prints no range for it that clearly applies. A usual one is ${limitsText(result, range)}.`;
  }
  if (critical || result.target) return opening;
  if (row.flag !== null) return `${opening} ${MARKED_AS[row.flag]}`;
  return `${opening} ${byRange === null ? whyUnjudged(row) : 'It is not clear that the printed range applies to it.'}`.trim();
}

/** Where a result stands against this report's own range, and against a target if there is one. */
export function standingText(result: Result): string {
  const { target, judgedBy, outcome } = result;
  if (!target) return againstReport(result);
  const place = outcome === 'normal' ? 'That meets' : `That is ${outcome === 'low' ? 'below' : 'above'}`;
  const whose = judgedBy === 'own target' ? 'your own target' : 'the usual target for someone like you';
  return `${againstReport(result)} ${place} ${whose}, which is ${limitsText(result, target)}.`;
}
