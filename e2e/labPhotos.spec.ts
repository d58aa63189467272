import { randomUUID } from 'node:crypto';

import { pdfOf, pngOf, slipOf } from '@steadwell/lab-reader/testing';
import sharp from 'sharp';

import { aFile, press, READING_TIME, untilInReview } from './pages/labs';
import { expect, test } from './support/test';

const NAMES = ['Sodium', 'Potassium', 'Chloride', 'Calcium', 'Magnesium'];
const pageOf = async (names: string[]) =>
  pngOf(await pdfOf([slipOf(names.map((name) => [name, '4.1', 'mmol/L', '3.5-5.1']))]), 0.185);

test('the patient is told which photo was blurred, and retakes only that one', async ({ patient }) => {
  const { page } = patient;
  const api = await patient.api();
  const [first, second] = [await pageOf(['Glucose']), await pageOf(NAMES)];
  const documents = [
    await api.addDocument(first),
    await api.addDocument(await sharp(second).blur(2.8).toBuffer()),
  ];
  const [documentId, ...extraDocumentIds] = documents.map((document) => document.id);
  const id = randomUUID();
  await api.request('POST', '/lab-results', { id, documentId, extraDocumentIds, sampleDate: '2026-03-02' });

  await patient.open(`/labs/${id}`);
  await expect(page.getByText(/page 2\. The photo is too blurred/)).toBeVisible(READING_TIME);
  await press(page, 'Send that page again');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a file')]);
  await chooser.setFiles(aFile(second, 'again.png', 'image/png'));
  await page.getByText('again.png').waitFor();
  await press(page, 'Upload');

  await expect
    .poll(() => api.request('GET', `/lab-results/${id}`), READING_TIME)
    .toMatchObject({ status: 'in_review', documentId, unreadPages: [] });
  await untilInReview(page);
  await expect(page.getByText(/too blurred/)).toBeHidden(READING_TIME);
});
