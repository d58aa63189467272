import {
  blocksApproval,
  DISCLAIMER,
  type EarlierValue,
  isOutOfRange,
  panelsOf,
  type QueueEntry,
  type Review,
  type ReviewRow,
} from '@steadwell/domain/labs';
import { trendKeyOf } from '@steadwell/domain/trends';

import { type Draft, factsOf, keptRows, type Row } from './draft/draft';
import type { LabResultEntity, Overview } from './labResult.entity';
import type { PatientHistory } from './patientHistory';
import { biomarkerOf } from './patientView';

const EARLIER_VALUES_SHOWN = 3;

export function doubtfulRows(draft: Draft): Row[] {
  return keptRows(draft).filter((row) => blocksApproval({ ...row, ...row.explanation }));
}

export function overviewOf(draft: Draft): Overview {
  const facts = factsOf(draft);
  return {
    panels: panelsOf(facts),
    rowCount: facts.length,
    outOfRangeCount: facts.filter(isOutOfRange).length,
    doubtfulCount: doubtfulRows(draft).length,
  };
}

export function queueEntry(result: LabResultEntity): QueueEntry {
  const { id, status, sampleDate, critical, amending, overview } = result;
  const waitingSince = result.waitingSince.toISOString();
  const reviewedAt = result.reviewedAt?.toISOString() ?? null;
  return { id, status, sampleDate, critical, amending, waitingSince, reviewedAt, ...overview };
}

function earlierValuesByTrend(earlier: readonly Draft[]): Map<string, EarlierValue[]> {
  const values = new Map<string, EarlierValue[]>();
  for (const report of earlier) {
    for (const facts of factsOf(report)) {
      const { value, comparator, text, unit } = facts;
      const key = trendKeyOf(facts);
      values.set(key, [
        ...(values.get(key) ?? []),
        { value, comparator, text, unit, sampleDate: report.sampleDate },
      ]);
    }
  }
  return values;
}

export function reviewView(result: LabResultEntity, { patient, earlier }: PatientHistory): Review {
  const { id, status, error, revision, amending, reviewedBy, draft } = result;
  const earlierValues = earlierValuesByTrend(earlier);
  const reviewRow = (row: Row): ReviewRow => ({
    ...biomarkerOf(row, id),
    needsCheck: row.needsCheck,
    checkReasons: [...row.checkReasons],
    explanationEdited: row.explanation.edited,
    secondLook: row.explanation.secondLook,
    source: row.source,
    earlier: earlierValues.get(trendKeyOf(row.facts))?.slice(0, EARLIER_VALUES_SHOWN) ?? [],
  });
  return {
    id,
    status,
    error,
    revision,
    amending,
    reviewedBy,
    reviewedAt: result.reviewedAt?.toISOString() ?? null,
    sampleDate: draft?.sampleDate ?? result.sampleDate,
    printedDate: draft?.printedDate ?? null,
    patient,
    pageCount: result.pageCounts.reduce((sum, count) => sum + count, 0),
    summary: draft?.summary.text ?? '',
    summaryEdited: draft?.summary.edited ?? false,
    summarySecondLook: draft?.summary.secondLook ?? false,
    biomarkers: draft ? keptRows(draft).map(reviewRow) : [],
    removed: draft?.rows.filter((row) => row.removed).map(reviewRow) ?? [],
    disclaimer: DISCLAIMER,
  };
}
