import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { PROFILE_ID } from '@steadwell/domain/records';
import { DAY_MS } from '@steadwell/domain/time';
import { pdfOf, pngOf, type PrintedRow, reportPdf, slipOf } from '@steadwell/lab-reader/testing';

import { bodyOf, type TestClient } from './client';

export const HIGH_GLUCOSE = { name: 'Glucose', value: '7.1', unit: 'mmol/L', range: '3.9-5.5' };
export const NORMAL_SODIUM = { name: 'Sodium', value: '140', unit: 'mmol/L', range: '135-145' };
export const CRITICAL_POTASSIUM = { name: 'Potassium', value: '7.3', unit: 'mmol/L', range: '3.5-5.1' };
/** The laboratory's own flag contradicts the numbers. */
export const DOUBTFUL_CALCIUM = {
  name: 'Calcium',
  value: '2.31',
  unit: 'mmol/L',
  range: '2.15-2.55',
  flag: 'H',
};
export const SAMPLE_DATE = '2026-03-02';

/** Only a recent sample has an urgency. */
export function daysAgo(days: number) {
  return new Date(Date.now() - days * DAY_MS).toISOString().slice(0, 10);
}

/** One row on as little paper as OCR reads well. */
export async function smallPhotoOf({ name, value, unit, range }: PrintedRow) {
  return pngOf(await pdfOf([slipOf([[name, `${value}`, unit, range]])]), 0.08);
}

export function shareProfile(patient: TestClient, fields: object) {
  return patient.push('profile', [
    { id: PROFILE_ID, updatedAt: new Date().toISOString(), sharesWithReviewer: true, ...fields },
  ]);
}

export async function queueEntryOf(reviewer: TestClient, id: string, list = 'in_review') {
  return bodyOf(await reviewer.get(`/lab-results?status=${list}`)).find(
    (entry: { id: string }) => entry.id === id,
  );
}

export async function untilRead(patient: TestClient, id: string) {
  const signal = AbortSignal.timeout(170_000);
  for (;;) {
    const result = bodyOf(await patient.get(`/lab-results/${id}`));
    if (!['pending', 'processing'].includes(result.status)) return result;
    await sleep(100, undefined, { signal });
  }
}

export async function submitFiles(patient: TestClient, files: readonly Uint8Array[], fields: object = {}) {
  const documentIds = [];
  for (const file of files) documentIds.push((await patient.addDocument(file)).id);
  const [documentId, ...extraDocumentIds] = documentIds;
  const request = { id: randomUUID(), documentId, extraDocumentIds, sampleDate: SAMPLE_DATE, ...fields };
  const receipt = bodyOf(await patient.post('/lab-results', request));
  return { id: String(receipt.id), path: `/lab-results/${receipt.id}`, request, receipt };
}

/** Prints the rows as a PDF, sends it and waits until it has been read. */
export async function submitRows(
  patient: TestClient,
  rows: readonly PrintedRow[],
  fields: { sampleDate?: string; [field: string]: unknown } = {},
) {
  const pdf = await reportPdf({ rows, sampleDate: fields.sampleDate ?? SAMPLE_DATE });
  const submitted = await submitFiles(patient, [pdf], fields);
  await untilRead(patient, submitted.id);
  return submitted;
}

export async function pulledResults(patient: TestClient, cursor?: string) {
  const { changes } = await patient.pull(cursor);
  return changes.filter(({ record }) => record === 'lab-results').map(({ data }) => data);
}
