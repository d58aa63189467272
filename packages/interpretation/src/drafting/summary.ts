import { isAtLeast, isSameDay } from '@steadwell/domain/labs';
import { formatCount } from '@steadwell/domain/text';

import { isTrait } from '../meaning';
import type { Result } from '../report/result';
import type { DraftFinding } from './finding';
import { inParagraphs } from './phrases';

const LEADS = { usual: 3, most: 5 };

/** The findings that the summary tells. The others are told above their rows. */
export function leadingFindings(findings: readonly DraftFinding[]): DraftFinding[] {
  const isUrgent = isSameDay(findings[0]?.urgency);
  return findings.filter(({ urgency }, index) =>
    isSameDay(urgency) ? index < LEADS.most : index < LEADS.usual && (!isUrgent || urgency === 'days'),
  );
}

export function isUnjudged({ outcome, words }: Result): boolean {
  return (outcome === 'unjudged' || outcome === 'unread') && !isTrait(words);
}

/** A count of what is in range would soften a pressing finding, or deny one that lies inside the ranges. */
function tallyText(results: readonly Result[], findings: readonly DraftFinding[]): string | null {
  const found = new Set(findings.flatMap((finding) => (finding.urgency === 'none' ? [] : finding.results)));
  const expected = results.filter(
    (result) =>
      !found.has(result) && (result.row.flag ?? (result.outcome === 'negative' && 'normal')) === 'normal',
  );
  const [count, all] = [expected.length, results.length];
  if (count === 0 || (count === all && found.size > 0) || isAtLeast(findings[0]?.urgency ?? 'none', 'days'))
    return null;
  const verdict = expected.every(({ row }) => row.value !== null) ? 'in range' : 'as expected';
  if (count < all && findings.length === 0) return `Your report has ${count} of ${all} results ${verdict}.`;
  if (count < all) {
    const told = new Set(leadingFindings(findings).flatMap(({ anchors }) => anchors));
    const others = expected.filter((result) => !told.has(result)).length;
    if (others === 0) return null;
    return others === 1 ? `One other result is ${verdict}.` : `${others} other results are ${verdict}.`;
  }
  return all === 1
    ? `Your result is ${verdict}.`
    : `Your ${all} results are ${all === 2 ? 'both' : 'all'} ${verdict}.`;
}

/** What the report means, the most pressing first. How soon to act is not said here, but in the advice. */
export function summarise(printed: readonly Result[], findings: readonly DraftFinding[]): string {
  const results = printed.filter(({ words }) => !isTrait(words));
  const unjudged = results.filter(isUnjudged).length;
  const byUsual = results.filter(({ judgedBy }) => judgedBy === 'usual range').length;
  const text = inParagraphs([
    ...leadingFindings(findings).map(({ lead }) => [lead]),
    [
      tallyText(results, findings),
      byUsual > 0 &&
        findings.length === 0 &&
        `The report prints no range for ${formatCount(byUsual, 'result')}, so usual limits were used.`,
      unjudged > 0 && `${formatCount(unjudged, 'result')} could not be compared with a range.`,
    ],
  ]);
  return text || 'This report has no results to compare with a range.';
}
