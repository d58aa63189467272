import {
  type Biomarker,
  DISCLAIMER,
  type LabResult,
  type Review,
  type ReviewRow,
} from '@steadwell/domain/labs';

import { idOf } from './testDevice';

const MILLIMOLES = { unit: 'mmol/L', factor: 1 };

/** A high glucose, unless the overrides say otherwise. */
export function aBiomarker(overrides: Partial<Biomarker> = {}): Biomarker {
  return {
    id: idOf(101),
    labResultId: idOf(1),
    code: '14749-6',
    name: 'Glucose',
    printedName: overrides.name ?? 'Glucose',
    value: 7.1,
    comparator: null,
    text: null,
    unit: 'mmol/L',
    refLow: 3.9,
    refHigh: 5.5,
    refText: null,
    flag: 'high',
    critical: false,
    explanation: 'Glucose is the sugar in your blood.',
    standard: { value: overrides.value ?? 7.1, unit: 'mmol/L' },
    analyte: {
      trendKey: 'glucose',
      trendName: 'Glucose',
      panel: 'Blood sugar',
      loincName: 'Glucose [Moles/volume] in Serum or Plasma',
      printedScale: MILLIMOLES,
      scales: [MILLIMOLES],
    },
    ...overrides,
  };
}

export function aReadyResult(overrides: Partial<LabResult> = {}): LabResult {
  return {
    id: idOf(1),
    updatedAt: '2027-01-05T12:00:00.000Z',
    reviewedAt: '2027-01-05T12:00:00.000Z',
    documentId: idOf(51),
    extraDocumentIds: [],
    goalId: null,
    sampleDate: '2027-01-04',
    fasting: null,
    status: 'ready',
    error: null,
    summary: 'One result is above its range.',
    biomarkers: [aBiomarker()],
    disclaimer: DISCLAIMER,
    ...overrides,
  };
}

export function aReviewRow(overrides: Partial<ReviewRow> = {}): ReviewRow {
  const marks = { needsCheck: false, checkReasons: [], explanationEdited: false, secondLook: false };
  return { ...marks, source: null, earlier: [], ...aBiomarker(overrides) };
}

/** A report of one high glucose that waits for review, with nothing in doubt. */
export function aReview(overrides: Partial<Review> = {}): Review {
  return {
    id: idOf(1),
    status: 'in_review',
    error: null,
    revision: 0,
    work: 'review',
    amending: false,
    amendments: [],
    rechecks: [],
    batchId: null,
    reviewedAt: null,
    reviewedBy: null,
    reviewerName: null,
    openedBy: null,
    patientOpenedAt: null,
    awaitsOpening: false,
    sampleDate: '2027-01-04',
    printedDate: null,
    dateChoices: [],
    patient: { sex: 'female', ageYears: 66, fasting: true, pregnant: null, comment: null, medicines: [] },
    shared: null,
    sendBacks: [],
    thread: [],
    fileKeys: [],
    pageCount: 1,
    doubts: [],
    urgency: 'routine',
    suggestedUrgency: 'routine',
    dismissedFindings: [],
    summary: 'One result is above its range.',
    summaryEdited: false,
    summarySecondLook: false,
    note: '',
    biomarkers: [aReviewRow()],
    removed: [],
    disclaimer: DISCLAIMER,
    ...overrides,
  };
}
