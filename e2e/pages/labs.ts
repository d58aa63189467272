import type { Page } from '@playwright/test';
import { referenceOf } from '@steadwell/domain/labs';
import { type PrintedRow, reportPdf } from '@steadwell/lab-reader/testing';

import type { Phone } from '../support/phone';
import { scrollUntil } from './shell';

const SAMPLE_DATE = '2026-03-02';
/** OCR gives way to everything else on a busy machine. */
export const READING_TIME = { timeout: 150_000 };

export function aFile(bytes: Uint8Array, name = 'report.pdf', mimeType = 'application/pdf') {
  return { name, mimeType, buffer: Buffer.from(bytes) };
}

export function press(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** From the upload screen to the result's own. Resolves with the result's id. */
export async function uploadReport(page: Page, file: ReturnType<typeof aFile>) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a file')]);
  await chooser.setFiles(file);
  await page.getByText(file.name).waitFor();
  const sampleDate = page.getByLabel('Sample date', { exact: true });
  if (await sampleDate.isHidden()) await page.getByRole('button', { name: 'Add details' }).click();
  await sampleDate.fill(SAMPLE_DATE);
  await press(page, 'Upload');
  await page.waitForURL(/\/labs\/[\da-f-]{36}$/);
  return page.url().slice(-36);
}

export function untilInReview(page: Page) {
  return page.getByRole('listitem', { name: 'In review: now' }).waitFor(READING_TIME);
}

/** Through the API, for tests that are about what comes after the upload. */
export async function reportInReview(patient: Phone, rows: readonly PrintedRow[], typedDate = SAMPLE_DATE) {
  const api = await patient.api();
  const id = await api.submitLab(await reportPdf({ rows, sampleDate: SAMPLE_DATE }), typedDate);
  return api.waitForLab(id);
}

export function openFromQueue(page: Page, id: string) {
  return page.getByRole('button', { name: referenceOf(id) }).click();
}

/** On a phone. Approve waits until every row has been on screen. */
export async function approve(page: Page) {
  const button = page.getByRole('button', { name: 'Approve', exact: true });
  await button.waitFor();
  await scrollUntil(page, () => button.isEnabled());
  await press(page, 'Approve');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Approve' }).click();
  await page.getByRole('heading', { name: 'Review queue' }).waitFor();
}

export function rowNamed(page: Page, name: string) {
  return page.getByRole('group', { name });
}
