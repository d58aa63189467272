import { readFileSync, writeFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';

import { answer, openTab, press, row } from './pages/shell';
import { expect, test } from './support/test';

const HEIC = new URL('files/gradient.heic', import.meta.url);

async function pdfOf(...pageTexts: string[]) {
  const pdf = await PDFDocument.create();
  for (const text of pageTexts) pdf.addPage().drawText(text, { x: 50, y: 760, size: 14 });
  return Buffer.from(await pdf.save());
}

function picture() {
  return sharp({ create: { width: 300, height: 200, channels: 3, background: 'teal' } });
}

/** From the disk: Playwright hands a buffer over as text, which the page takes many seconds to decode at 25 MB. */
async function pickFile(page: Page, name: string, buffer: Buffer) {
  const path = test.info().outputPath(name);
  writeFileSync(path, buffer);
  const chooser = page.waitForEvent('filechooser');
  await row(page, 'Choose a file').click();
  await (await chooser).setFiles(path);
}

async function startDocument(page: Page, name: string, buffer: Buffer) {
  await openTab(page, 'Records');
  await press(page, 'Add document');
  await pickFile(page, name, buffer);
}

async function expectInkOn(page: Page, name: string) {
  const canvas = page.getByRole('img', { name });
  await canvas.scrollIntoViewIfNeeded();
  const hasInk = () =>
    canvas.evaluate((element: HTMLCanvasElement) => {
      const { data } = element.getContext('2d')!.getImageData(0, 0, element.width, element.height);
      return data[0] === 255 && data.includes(0);
    });
  await expect.poll(hasInk).toBe(true);
}

test('acceptance check 7: a 25 MB PDF is rejected with a size message', async ({ patient: { page } }) => {
  await startDocument(page, 'scan.pdf', Buffer.concat([await pdfOf('Scan')], 25 * 1024 * 1024));
  await expect(page.getByRole('alert')).toContainText('This file is too large. The limit is 20 MB.');

  await press(page, 'Close');
  await expect(page.getByRole('heading', { name: 'No documents yet' })).toBeVisible();
});

test('a file of another type is refused, whatever its name says', async ({ patient: { page } }) => {
  await startDocument(page, 'letter.pdf', Buffer.from('Dear colleague, thank you for your referral.'));

  await expect(page.getByRole('alert')).toContainText('Unsupported file');
  await expect(page.getByRole('button', { name: 'Save' })).toBeHidden();
});

test('a document added offline in Auckland reaches Los Angeles with its date, and opens there offline', async ({
  openPhone,
}) => {
  const { page, email } = await openPhone({
    timezoneId: 'Pacific/Auckland',
    time: '2026-05-04T00:20:00+12:00',
  });
  await page.context().setOffline(true);
  await startDocument(page, 'Discharge_letter.pdf', await pdfOf('First page', 'Second page'));
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue('2026-05-04');
  await page.getByRole('radio', { name: 'Discharge' }).click();
  await page.getByRole('radio', { name: 'Cardiology' }).click();
  await press(page, 'Save');
  await expect(page.getByText('Waiting for connection')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: 'Remove the upload' })).toBeHidden();

  const { page: other } = await openPhone({ email, timezoneId: 'America/Los_Angeles' });
  await openTab(other, 'Records');
  await expect(row(other, 'Discharge letter')).toContainText('4 May 2026 · Discharge · Cardiology');
  await row(other, 'Discharge letter').click();
  await expectInkOn(other, 'Page 1 of 2');

  await press(other, 'Back');
  await other.context().setOffline(true);
  await row(other, 'Discharge letter').click();
  await expectInkOn(other, 'Page 2 of 2');
});

test('JPEG, PNG and HEIC documents are shown, and one never opened asks for a connection', async ({
  patient,
}) => {
  const { page } = patient;
  const api = await patient.api();
  const files = {
    JPEG: await picture().jpeg().toBuffer(),
    PNG: await picture().png().toBuffer(),
    HEIC: readFileSync(HEIC),
  };
  for (const [title, bytes] of Object.entries(files)) await api.addDocument(bytes, { title });
  await api.addDocument(await pdfOf('Unopened'), { title: 'Unopened' });
  await patient.open('/records');

  for (const name of Object.keys(files)) {
    await row(page, name).click();
    await expect(page.getByRole('img', { name })).not.toHaveJSProperty('naturalWidth', 0);
    await press(page, 'Back');
  }

  await page.context().setOffline(true);
  await row(page, 'Unopened').click();
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
});

test('documents are filtered, searched, edited and deleted', async ({ patient }) => {
  const { page } = patient;
  const api = await patient.api();
  await api.addDocument(await pdfOf('a'), {
    title: 'Écho',
    category: 'imaging',
    area: 'cardiology',
    docDate: '2026-03-01',
  });
  await api.addDocument(await pdfOf('b'), {
    title: 'Knee MRI',
    category: 'imaging',
    area: 'Orthopaedics',
    docDate: '2026-02-01',
  });
  await api.addDocument(await pdfOf('c'), {
    title: 'Ramipril',
    category: 'prescription',
    area: 'Cardiology',
    docDate: '2026-04-01',
  });
  const listed = page.getByRole('button', { name: '2026' });
  await patient.open('/records');
  await expect(listed).toHaveCount(3);

  await page.getByRole('radio', { name: 'Cardiology' }).click();
  await expect(listed).toHaveCount(2);
  await page.getByRole('radio', { name: 'Imaging' }).click();
  await expect(listed).toHaveText([/Écho/]);
  await page.getByRole('searchbox').fill('knee');
  await press(page, 'Show all documents');
  await page.getByRole('searchbox').fill('echo');
  await expect(listed).toHaveText([/Écho/]);

  await listed.click();
  await press(page, 'Edit document');
  await page.getByRole('textbox', { name: 'Title' }).fill('Echocardiogram');
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Echocardiogram' })).toBeVisible();
  await press(page, 'Delete document');
  await answer(page, 'Delete');
  await press(page, 'Show all documents');
  await expect(listed).toHaveCount(2);

  await page.getByRole('radio', { name: 'Orthopaedics' }).click();
  await row(page, 'Knee MRI').click();
  await press(page, 'Delete document');
  await answer(page, 'Delete');
  await expect(listed).toHaveText([/Ramipril/]);
});

test('an upload that waits says why and opens meanwhile, and a damaged photo is called damaged', async ({
  patient,
}) => {
  const { page } = patient;
  await (await patient.api()).addDocument(readFileSync(HEIC).subarray(0, 200), { title: 'Cut short' });
  await patient.open('/records');
  await row(page, 'Cut short').click();
  await expect(page.getByText(/damaged/)).toBeVisible();
  await press(page, 'Back');

  await page.route('**/files', (route) => route.fulfill({ status: 507 }));
  await startDocument(page, 'Rash.heic', readFileSync(HEIC));
  await press(page, 'Save');
  await expect(page.getByText('The server is full')).toBeVisible();
  await press(page, 'Open Rash');
  await expect(page.getByRole('img', { name: 'Rash' })).not.toHaveJSProperty('naturalWidth', 0);
});

test('deleting a lab report’s document asks about its result', async ({ patient }) => {
  const { page } = patient;
  const api = await patient.api();
  const resultId = await api.submitLab(
    await pdfOf('Glucose      7.1      mmol/L      3.9 - 5.5'),
    '2026-05-04',
  );
  await api.waitForLab(resultId);
  await patient.open('/records');
  await row(page, 'Lab report, 4 May 2026').click();
  await expect(page.getByRole('button', { name: 'Lab result', exact: true })).toBeVisible();

  await press(page, 'Delete document');
  await answer(page, 'Delete both');

  await expect(page.getByRole('heading', { name: 'No documents yet' })).toBeVisible();
  await expect(api.request('GET', `/lab-results/${resultId}`)).rejects.toThrow('404');
});
