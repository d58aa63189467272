import type { Questionnaire, Template } from '@steadwell/domain/content';
import { type Biomarker, DISCLAIMER, type LabResult, type QueueEntry } from '@steadwell/domain/labs';
import { trendKeyOf } from '@steadwell/domain/trends';

import { saveChanges } from '@/state/records';

import { receiveFromServer } from './account';
import { fileStorage } from './memoryFileStorage';
import { aPickedPdf } from './pickedFiles';
import { savePlanWith } from './planItems';
import { aReview, aReviewRow } from './labResults';
import { idOf } from './testDevice';

const STAMP = '2027-06-02T08:00:00.000Z';
const DOCUMENT_ID = idOf(1);
const RESULT_ID = idOf(2);

const glucose: Biomarker = {
  id: idOf(3),
  labResultId: RESULT_ID,
  code: null,
  name: 'Glucose',
  printedName: 'GLUCOSE',
  value: 7.1,
  comparator: null,
  text: null,
  unit: 'mmol/L',
  refLow: 3.9,
  refHigh: 5.5,
  refText: null,
  flag: 'high',
  critical: false,
  explanation: 'This is above the range.',
  standard: null,
  analyte: null,
};

const result: LabResult = {
  id: RESULT_ID,
  updatedAt: STAMP,
  documentId: DOCUMENT_ID,
  extraDocumentIds: [],
  goalId: null,
  sampleDate: '2027-06-01',
  fasting: null,
  status: 'ready',
  error: null,
  reviewedAt: STAMP,
  summary: 'One result is high.',
  biomarkers: [glucose],
  disclaimer: DISCLAIMER,
};

const review = aReview({
  id: result.id,
  sampleDate: result.sampleDate,
  biomarkers: [aReviewRow({ ...glucose, needsCheck: true })],
  doubts: [{ id: 'faint', kind: 'row', rowId: glucose.id, message: 'The print is faint.' }],
});

const queued: QueueEntry = {
  ...review,
  urgency: 'routine',
  patientRef: 'a',
  reportCount: 1,
  awaitsAnswer: false,
  waitingSince: STAMP,
  critical: false,
  panels: [],
  rowCount: 1,
  outOfRangeCount: 1,
  doubtfulCount: 1,
};

const questionnaire: Questionnaire = {
  id: idOf(4),
  title: 'Check-in',
  published: true,
  questions: [
    {
      id: 'rest',
      text: 'Do you wake rested?',
      kind: 'single',
      options: ['No', 'Yes'].map((label, points) => ({ label, points, domain: 'sleep' })),
    },
  ],
};

/** Gives the signed-in account one of everything. Returns the ids that routes take, and the server's answers. */
export async function fillAccount() {
  const { goal, items } = await savePlanWith({});
  const { file, fields } = aPickedPdf();
  const stored = await fileStorage.upload(file, {
    signal: new AbortController().signal,
    onProgress: () => undefined,
  });
  const reading = { metric: 'blood_pressure', value: 150, value2: 95, unit: 'mmHg', takenAt: STAMP };
  await saveChanges([
    { kind: 'documents', save: { ...fields, ...stored, id: DOCUMENT_ID, goalId: goal.id } },
    { kind: 'notes', save: { id: idOf(5), goalId: goal.id, body: 'Dizzy after lunch' } },
    { kind: 'measurements', save: { ...reading, id: idOf(6), goalId: goal.id } },
  ]);
  await receiveFromServer('lab-results', [{ ...result, goalId: goal.id, batchId: RESULT_ID }]);
  const template: Template = {
    id: idOf(7),
    problem: 'Blood pressure',
    title: 'A calm month',
    items,
    published: true,
  };

  return {
    idsBySection: {
      biomarkers: trendKeyOf(glucose),
      document: DOCUMENT_ID,
      'expert-plans': template.id,
      goal: goal.id,
      item: items[0]?.id,
      labs: RESULT_ID,
      review: RESULT_ID,
    },
    answers: {
      '/lab-results': [queued],
      [`/lab-results/${RESULT_ID}`]: review,
      [`/lab-batches/${RESULT_ID}`]: { id: RESULT_ID, reports: [review], beingRead: 0 },
      '/questionnaires': [questionnaire],
      '/templates': [template],
    },
  };
}
