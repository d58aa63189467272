import { trendKeyOf } from '@steadwell/domain/trends';

import type { Background } from './background';
import { type Draft, keptRows, patientDoubtId } from './draft';
import { otherPatient } from './otherPatient';

function isThePatients(report: Draft, background: Background): boolean {
  const difference = otherPatient(report, background);
  return difference === null || report.settled.includes(patientDoubtId(difference));
}

/** The tests of which the batch holds a newer value. No date, value or person that is in doubt makes one history. */
export function supersededTests(draft: Draft, background: Background): Set<string> {
  const newer = background.batch
    .filter((other) => !draft.undated && !other.undated && other.sampleDate > draft.sampleDate)
    .filter((other) => isThePatients(other, background))
    .flatMap(keptRows)
    .filter(({ needsCheck, facts }) => !needsCheck && (facts.value !== null || facts.flag !== null));
  return new Set([...(draft.supersededAtApproval ?? []), ...newer.map(({ facts }) => trendKeyOf(facts))]);
}
