import type { EarlierBasis } from '@steadwell/domain/labs';
import { formatDate } from '@steadwell/domain/text';
import { trendKeyOf } from '@steadwell/domain/trends';

import { type Draft, type Facts, factsOf } from './draft';

function rowsOfTest(report: Draft | null, { trendKey }: EarlierBasis): Facts[] {
  return report ? factsOf(report).filter((facts) => trendKeyOf(facts) === trendKey) : [];
}

/** What a report says of that test on that day, in a row or in an earlier column. */
function valuesIn(report: Draft | null, basis: EarlierBasis): string {
  return rowsOfTest(report, basis)
    .flatMap(({ value, unit, earlierColumns = [] }) =>
      [{ sampleDate: report?.sampleDate, value }, ...earlierColumns]
        .filter(({ sampleDate }) => sampleDate === basis.sampleDate)
        .map((result) => `${result.value} ${unit}`),
    )
    .join();
}

/** A sentence for each finding of `later` that lost its ground when `before` became `after`, or was deleted. */
export function rechecksFor(later: Draft, before: Draft, after: Draft | null): string[] {
  return (later.interpretation?.findings ?? []).flatMap(({ title, restsOn }) => {
    const lost = restsOn.find((basis) => ![valuesIn(after, basis), ''].includes(valuesIn(before, basis)));
    if (!lost) return [];
    const value = `${rowsOfTest(before, lost)[0]?.name} of ${formatDate(lost.sampleDate)}`;
    return `The approved finding “${title}” rested on the ${value}, which has since been ${after ? 'amended' : 'deleted'}.`;
  });
}
