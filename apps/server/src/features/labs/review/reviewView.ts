import {
  type Biomarker,
  DISCLAIMER,
  type EarlierValue,
  type Review,
  type ReviewRow,
} from '@steadwell/domain/labs';
import { ageOn } from '@steadwell/domain/measurements';
import type { CalendarDate } from '@steadwell/domain/records';
import { decimalsPrinted, printedScaleOf, trendKeyOf, valueIn } from '@steadwell/domain/trends';

import { type Background, earlierSamples } from '../draft/background';
import { doubtsOf } from '../draft/doubts';
import { type Draft, type Facts, keptRows, type Row, UNREVIEWED } from '../draft/draft';
import { amendmentsBetween, biomarkerOf } from '../draft/release';
import type { StoredResult } from '../store/storedResult';
import { isAmending } from '../store/work';

const EARLIER_VALUES_SHOWN = 8;

type DatedFacts = Facts & { readonly sampleDate: CalendarDate };

function earlierByTest(draft: Draft, background: Background): Map<string, DatedFacts[]> {
  const byTest = new Map<string, DatedFacts[]>(draft.rows.map((row) => [trendKeyOf(row.facts), []]));
  for (const { sampleDate, rows } of earlierSamples(draft, background)) {
    for (const facts of rows) {
      const values = byTest.get(trendKeyOf(facts));
      if (values && values.length < EARLIER_VALUES_SHOWN) values.push({ ...facts, sampleDate });
    }
  }
  return byTest;
}

function inUnitOf(current: Biomarker, earlier: DatedFacts): EarlierValue {
  const { value } = valueIn(
    { ...earlier, id: '', labResultId: '', explanation: '' },
    { ...printedScaleOf(current), decimals: decimalsPrinted(current) },
  );
  const { comparator, text, sampleDate } = earlier;
  return { value, comparator, text, sampleDate };
}

function patientOf(
  sampleDate: CalendarDate,
  { details }: StoredResult,
  background: Background,
): Review['patient'] {
  const { fasting = null, pregnant = null, medicines = null, comment } = details.request;
  const age = ageOn(sampleDate, background.birthDate);
  return {
    sex: background.sex,
    ageYears: age && Math.floor(age),
    fasting,
    pregnant,
    medicines,
    comment: comment || null,
  };
}

export function reviewView(
  result: StoredResult,
  background: Background,
  { openedBy, sendBacks }: Pick<Review, 'openedBy' | 'sendBacks'>,
): Review {
  const { id, status, revision, work, reviewedBy, fileKeys, details, released } = result;
  const draft: Draft = result.draft ?? {
    ...UNREVIEWED,
    sampleDate: result.sampleDate,
    printedDate: null,
    rows: [],
  };
  const doubts = result.draft ? doubtsOf(draft) : [];
  const earlier = earlierByTest(draft, background);
  function reviewRow(row: Row): ReviewRow {
    const biomarker = biomarkerOf(row, id);
    return {
      ...biomarker,
      needsCheck:
        row.needsCheck || doubts.some(({ kind, rowId }) => kind === 'duplicate' && rowId === row.id),
      checkReasons: [...row.checkReasons],
      explanationEdited: row.explanation.edited,
      secondLook: row.explanation.secondLook || row.note.secondLook,
      source: row.source,
      earlier: earlier.get(trendKeyOf(row.facts))?.map((value) => inUnitOf(biomarker, value)) ?? [],
    };
  }
  return {
    ...draft.interpretation,
    id,
    status,
    revision,
    work,
    reviewedBy,
    fileKeys,
    doubts,
    openedBy,
    sendBacks: sendBacks.map(({ at, reviewerName, reason }) => ({ at, reviewerName, reason })),
    error: details.error,
    amending: isAmending(result),
    amendments: released ? amendmentsBetween(released, draft) : [],
    rechecks: [...draft.rechecks],
    batchId: background.batch.length > 0 ? result.batchId : null,
    reviewedAt: result.reviewedAt?.toISOString() ?? null,
    reviewerName: details.reviewerName ?? null,
    patientOpenedAt: result.patientOpenedAt?.toISOString() ?? null,
    awaitsOpening: result.remindPatientAt !== null,
    sampleDate: draft.sampleDate,
    printedDate: draft.printedDate,
    dateChoices: draft.undated?.choices ?? [],
    patient: patientOf(draft.sampleDate, result, background),
    shared: background.shared,
    thread: details.thread,
    pageCount: details.pages.length,
    suggestedUrgency: draft.checks?.suggestedUrgency ?? null,
    dismissedFindings: draft.dismissedFindings,
    summary: draft.summary.text,
    summaryEdited: draft.summary.edited,
    summarySecondLook: draft.summary.secondLook || draft.note.secondLook,
    note: draft.note.text,
    biomarkers: keptRows(draft).map(reviewRow),
    removed: draft.rows.filter((row) => row.removed).map(reviewRow),
    disclaimer: DISCLAIMER,
  };
}
