import type { Page } from '@playwright/test';
import { referenceOf } from '@steadwell/domain/labs';
import { addDays } from '@steadwell/domain/plan';
import { type PrintedRow, reportPdf } from '@steadwell/lab-reader/testing';

import { CHECK_UP } from '../dev/checkUp';
import type { Stack } from '../dev/stack';
import { aFile, press, READING_TIME, rowNamed } from './pages/labs';
import { chartOf, countDrawn } from './pages/trends';
import { expect, test } from './support/test';

const DESK = { viewport: { width: 1440, height: 900 } };
const TWO_PAGES = CHECK_UP.map((row, index) => ({
  ...row,
  panel: index < 7 ? 'Haematology' : 'Biochemistry',
}));
const YESTERDAY = addDays(new Date().toISOString().slice(0, 10), -1);

async function sendReport(stack: Stack, rows: readonly PrintedRow[]) {
  const patient = await stack.signIn(stack.newEmail());
  const { id } = await patient.waitForLab(
    await patient.submitLab(await reportPdf({ rows, sampleDate: YESTERDAY }), YESTERDAY),
  );
  return { id, patient };
}

async function untilShown(page: Page, id: string) {
  await page.getByRole('heading', { name: `#${referenceOf(id)}` }).waitFor();
  await page.getByAltText('A page of the original').waitFor();
}

async function approveByKeys(page: Page) {
  const approval = page.getByRole('button', { name: /^Approve/ });
  await page.keyboard.press('End');
  await expect(approval).toBeEnabled();
  await page.keyboard.press('Control+Enter');
}

// These tests follow the queue, which other tests leave reports in.
test.beforeEach(async ({ stack }) => {
  const colleague = await stack.signIn(stack.newReviewerEmail());
  for (let queue; (queue = await colleague.request('GET', '/lab-results')).length > 0;) {
    for (const { id, work } of queue) {
      await colleague.request('GET', `/lab-results/${id}`);
      const step = { review: 'send-back', amendment: 'discard-amendment', question: 'close' }[work];
      await colleague.request('POST', `/lab-results/${id}/${step}`, { reason: 'Left over.' });
    }
  }
});

test('a specialist clears ten reports by keyboard alone, and corrects three values on the way', async ({
  openPhone,
  stack,
}) => {
  const reports = [];
  for (let count = 0; count < 10; count++) reports.push(await sendReport(stack, TWO_PAGES));
  const { page, open } = await openPhone({ ...DESK, email: stack.newReviewerEmail() });
  await open('/review');
  await page.getByRole('button', { name: referenceOf(reports[0].id) }).waitFor();
  await page.keyboard.press('Enter');

  await untilShown(page, reports[0].id);
  const rows = page.getByRole('rowgroup').getByRole('row');
  await expect(rows.nth(24)).toBeInViewport({ ratio: 1 });
  await expect(rows.first()).toContainText(/High|Low/);
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
  await page.keyboard.press('Control+Enter');
  await expect(page.getByText('Page 2 of 2')).toBeVisible();
  await expect(rows.last()).toBeInViewport();
  const firstName = await rows.first().getAttribute('aria-label');

  const corrections = new Map([
    [1, '6,1'],
    [4, '<5.25'],
    [8, '6.0'],
  ]);
  for (const [index, { id }] of reports.entries()) {
    await untilShown(page, id);
    if (corrections.has(index)) {
      await page.keyboard.type(corrections.get(index));
      await page.keyboard.press('Enter');
      await expect(rows.first()).toContainText(corrections.get(index).replace(',', '.'));
    }
    await approveByKeys(page);
  }

  await expect(page.getByText('Nothing to review')).toBeVisible();
  const released = [];
  for (const { id, patient } of reports)
    released.push((await patient.waitForLab(id)).biomarkers.find(({ name }) => name === firstName));
  const asPrinted = released[0].value;
  expect(released.map(({ value }) => value)).toEqual([
    asPrinted,
    6.1,
    asPrinted,
    asPrinted,
    5.25,
    asPrinted,
    asPrinted,
    asPrinted,
    6,
    asPrinted,
  ]);
  expect([released[4].comparator, released[8].printedDecimals.value]).toEqual(['<', 1]);
});

test('an approval that is refused after the next report is on screen leads back to its own', async ({
  openPhone,
  stack,
}) => {
  const rows = CHECK_UP.slice(0, 3);
  const [first, second] = [await sendReport(stack, rows), await sendReport(stack, rows)];
  const { page, open } = await openPhone({ ...DESK, email: stack.newReviewerEmail() });
  await Promise.all([page.waitForResponse(`**/${second.id}/pages/1`), open(`/review/${first.id}`)]);
  await untilShown(page, first.id);
  const colleague = await stack.signIn(stack.newReviewerEmail());
  await colleague.request('PATCH', `/lab-results/${first.id}`, { note: 'The sample was a day old.' });

  await approveByKeys(page);
  await expect(page.getByRole('alertdialog')).toContainText(`#${referenceOf(first.id)} may not be approved`);
  await press(page, 'Go back to it');

  await expect(page.getByText('The sample was a day old.')).toBeVisible();
  expect((await first.patient.waitForLab(first.id)).status).toBe('in_review');
});

test('a failed save says so, and an urgent result is followed until the patient has opened it', async ({
  openPhone,
  stack,
}) => {
  const { id, patient: api } = await sendReport(stack, [
    { name: 'Potassium', value: '4.3', unit: 'mmol/L', range: '3.5-5.1' },
  ]);
  const { page, open } = await openPhone({ ...DESK, email: stack.newReviewerEmail() });
  await open(`/review/${id}`);
  await untilShown(page, id);

  await page.route(`**/lab-results/${id}`, (route) => route.abort());
  await page.keyboard.type('7.3\n');
  await expect(page.getByText('Last change not saved')).toBeVisible();
  await page.unroute(`**/lab-results/${id}`);
  await page.keyboard.type('7.3\n');
  await expect(page.getByRole('row', { name: 'Potassium' })).toContainText('Critically high');
  await page.keyboard.press('n');
  await page.getByLabel('Your note').fill('This is normal.');
  await page.keyboard.press('Control+Enter');
  await expect(page.getByText('but Potassium is marked “Critically high”')).toBeVisible();
  await page.keyboard.press('n');
  await page.getByLabel('Your note').fill('The laboratory has confirmed this.');
  await page.keyboard.press('Control+Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await approveByKeys(page);
  await expect(page.getByText(/urgent results? ha(s|ve) not been opened/)).toBeVisible();
  await press(page, 'See whom to call');
  await expect(page.getByText(referenceOf(id))).toBeVisible();

  const patient = await openPhone({ email: api.email });
  await expect(patient.page.getByText('Get medical help now')).toBeVisible();
  await press(patient.page, 'Open result');

  await expect(patient.page.getByText('The laboratory has confirmed this.')).toBeAttached();
  await expect(page.getByText(referenceOf(id))).toHaveCount(0, READING_TIME);
});

test('fifteen PDFs become a trend of fifteen points, with no date typed, four taps and one approval', async ({
  patient,
  openPhone,
  stack,
}) => {
  const files = [];
  for (let month = 0; month < 15; month++) {
    const glucose =
      month % 2
        ? { value: `${92 + month}`, unit: 'mg/dL', range: '70-99' }
        : { value: (5 + month / 10).toFixed(1), unit: 'mmol/L', range: '3.9-5.5' };
    const pdf = await reportPdf({
      rows: [{ name: 'Glucose', ...glucose }],
      sampleDate: addDays('2024-01-15', month * 31),
    });
    files.push(aFile(pdf, `scan-${month}.pdf`));
  }
  const { page } = patient;
  await patient.open('/labs');

  await press(page, 'Upload a report');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a file')]);
  await chooser.setFiles([...files, aFile(Buffer.from('Shopping list'), 'list.txt', 'text/plain')]);
  await expect(page.getByText('list.txt: Unsupported file')).toBeVisible();
  await press(page, 'Upload');
  await page.getByRole('heading', { name: 'With a specialist' }).waitFor(READING_TIME);

  const reviewer = await openPhone({ ...DESK, email: stack.newReviewerEmail() });
  await reviewer.open('/review');
  await reviewer.page.getByRole('button', { name: '15 reports, waiting' }).click();
  await reviewer.page.getByRole('button', { name: /reports not seen yet/ }).click();
  await press(reviewer.page, 'Approve all');
  await reviewer.page.getByRole('alertdialog').getByRole('button', { name: 'Approve' }).click();
  await expect(reviewer.page.getByText('Nothing to review')).toBeVisible();

  await expect(rowNamed(page, 'Summary')).toContainText(
    '15 reports, from 15 Jan 2024 to 24 Mar 2025',
    READING_TIME,
  );
  await page.getByRole('button', { name: /^Glucose.*6\.4 mmol/ }).click();

  await expect.poll(() => countDrawn(chartOf(page, 'Glucose'), /^points-/)).toBe(15);
});
