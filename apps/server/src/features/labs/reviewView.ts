import {
  type Biomarker,
  blocksApproval,
  DISCLAIMER,
  type EarlierValue,
  isOutOfRange,
  panelsOf,
  type QueueEntry,
  type Review,
  type ReviewRow,
} from '@steadwell/domain/labs';
import { printedScaleOf, readingIn, trendKeyOf } from '@steadwell/domain/trends';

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

type DatedValue = Biomarker & Pick<Draft, 'sampleDate'>;

function valuesByTrend(earlier: readonly Draft[], resultId: string): Map<string, DatedValue[]> {
  const values = new Map<string, DatedValue[]>();
  for (const report of earlier) {
    for (const row of keptRows(report)) {
      const key = trendKeyOf(row.facts);
      const dated = { ...biomarkerOf(row, resultId), sampleDate: report.sampleDate };
      values.set(key, [...(values.get(key) ?? []), dated].slice(0, EARLIER_VALUES_SHOWN));
    }
  }
  return values;
}

function inUnitOf(current: Biomarker, earlier: DatedValue): EarlierValue {
  const { value } = readingIn(earlier, printedScaleOf(current));
  const { comparator, text, sampleDate } = earlier;
  return { value, comparator, text, sampleDate };
}

export function reviewView(result: LabResultEntity, { patient, earlier }: PatientHistory): Review {
  const { id, status, error, revision, amending, reviewedBy, draft } = result;
  const earlierValues = valuesByTrend(earlier, id);
  const reviewRow = (row: Row): ReviewRow => ({
    ...biomarkerOf(row, id),
    needsCheck: row.needsCheck,
    checkReasons: [...row.checkReasons],
    explanationEdited: row.explanation.edited,
    secondLook: row.explanation.secondLook,
    source: row.source,
    earlier:
      earlierValues.get(trendKeyOf(row.facts))?.map((value) => inUnitOf(biomarkerOf(row, id), value)) ?? [],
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
    fileKeys: result.fileKeys,
    pageCount: result.pageCounts.reduce((sum, count) => sum + count, 0),
    summary: draft?.summary.text ?? '',
    summaryEdited: draft?.summary.edited ?? false,
    summarySecondLook: draft?.summary.secondLook ?? false,
    biomarkers: draft ? keptRows(draft).map(reviewRow) : [],
    removed: draft?.rows.filter((row) => row.removed).map(reviewRow) ?? [],
    disclaimer: DISCLAIMER,
  };
}
