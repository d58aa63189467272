import { referenceOf } from '@steadwell/domain/labs';
import { reportPdf } from '@steadwell/lab-reader/testing';

import { CHECK_UP } from '../dev/checkUp';
import {
  aFile,
  approve,
  openFromQueue,
  press,
  reportInReview,
  rowNamed,
  untilInReview,
  uploadReport,
} from './pages/labs';
import { saveAndClose } from './pages/plan';
import { expect, test } from './support/test';

const GLUCOSE = CHECK_UP.filter((row) => row.name === 'Glucose');

test('a clean report of thirty rows takes three taps from the queue to approval, once it has been seen', async ({
  patient,
  reviewer,
}) => {
  const { page } = reviewer;
  const { id } = await reportInReview(patient, CHECK_UP);
  await reviewer.open('/');
  await page.getByRole('button', { name: /Review lab reports.*\d reports? waiting/ }).click();

  await openFromQueue(page, id);
  await expect(page.getByRole('button', { name: /\d+ results not seen yet/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Approve', exact: true })).toBeDisabled();
  await approve(page);

  await expect(page.getByText('Approved and sent to the patient')).toBeVisible();
  expect((await (await patient.api()).waitForLab(id)).biomarkers).toHaveLength(30);
});

test("a reviewer's corrections are saved as they are made, and reach the patient", async ({
  patient,
  reviewer,
}) => {
  const { page } = reviewer;
  const misprinted = { name: 'Potassium', value: '4.3', unit: 'mmol/L', range: '3.5-5.1', flag: 'H' };
  const { id } = await reportInReview(patient, [...GLUCOSE, misprinted], '2026-03-09');
  await reviewer.open(`/review/${id}`);
  await expect(page.getByRole('group', { name: /Glucose|Potassium/ }).first()).toHaveAccessibleName(
    'Potassium',
  );
  await expect(page.getByRole('button', { name: 'Approve', exact: true })).toBeDisabled();
  await press(page, 'Show Potassium on page 1');
  await expect(page.getByAltText('A page of the original')).toBeVisible();
  await press(page, 'Close');

  await press(page, 'Use the printed date');
  await press(page, 'Edit: Potassium');
  await page.getByLabel('Result', { exact: true }).fill('7,3');
  await saveAndClose(page);
  await expect(rowNamed(page, 'Potassium')).toContainText('Critically high');
  await page.reload();
  await expect(page.getByText('If that is right, it is written as history')).toBeVisible();
  await press(page, 'The date is right');
  await approve(page);

  await patient.open(`/labs/${id}`);
  await expect(patient.page.getByText('Sample taken 2 Mar 2026')).toBeVisible();
  await expect(rowNamed(patient.page, 'Potassium')).toContainText('7.3 mmol/L');
  await expect(rowNamed(patient.page, 'Potassium')).toContainText('Critically high');
});

test('a reviewer adds a row, matches it in the catalogue and removes another', async ({
  patient,
  reviewer,
}) => {
  const { page } = reviewer;
  const { id } = await reportInReview(patient, GLUCOSE);
  await reviewer.open(`/review/${id}`);

  await press(page, 'Add a missing result');
  const fields = { 'Name on the report': 'Iron store', Result: '11', Unit: 'µg/L', 'Lower limit': '15' };
  for (const [label, typed] of Object.entries(fields))
    await page.getByLabel(label, { exact: true }).fill(typed);
  await page.getByRole('button', { name: 'Catalogue match' }).click();
  await page.getByLabel('Search the catalogue').fill('ferritin');
  await page.getByRole('button', { name: /^Ferritin/ }).click();
  await saveAndClose(page);
  await page.getByRole('button', { name: '7.1 mmol/L' }).click();
  await press(page, 'Remove this row');
  await expect(page.getByRole('button', { name: 'Restore Glucose' })).toBeVisible();
  await approve(page);

  const { biomarkers } = await (await patient.api()).waitForLab(id);
  expect(biomarkers).toMatchObject([{ name: 'Ferritin', printedName: 'Iron store', value: 11, flag: 'low' }]);
});

test('an amendment survives a clash with a colleague, and the patient sees that it was made', async ({
  patient,
  reviewer,
  stack,
}) => {
  const { page } = reviewer;
  const { id } = await reportInReview(patient, GLUCOSE);
  const colleague = await stack.signIn(stack.newReviewerEmail());
  await colleague.request('POST', `/lab-results/${id}/approve`);
  await reviewer.open('/review');
  await page.getByRole('radio', { name: 'Approved' }).click();
  await openFromQueue(page, id);

  await page.getByRole('button', { name: '7.1 mmol/L' }).click();
  await page.getByRole('button', { name: 'Drafted explanation' }).click();
  await page.getByLabel('Explanation', { exact: true }).fill('Raised, as expected after a meal.');
  await colleague.request('PATCH', `/lab-results/${id}`, {
    summary: 'The sample was taken after breakfast.',
  });
  await press(page, 'Save');
  await expect(page.getByText('This report changed after you opened it')).toBeVisible();
  await expect(page.getByText('The sample was taken after breakfast.')).toBeAttached();
  await saveAndClose(page);
  await approve(page);

  await patient.open(`/labs/${id}`);
  await expect(patient.page.getByText(/^Amended on/)).toBeVisible();
  await expect(patient.page.getByText('The explanation of Glucose was rewritten.')).toBeVisible();
  await expect(patient.page.getByText('The sample was taken after breakfast.')).toBeVisible();
  await expect(rowNamed(patient.page, 'Glucose')).toContainText('Raised, as expected after a meal.');
});

test('a file that was sent back gives way to another, and then patient and reviewer talk it over', async ({
  patient,
  reviewer,
}) => {
  const { page } = patient;
  const { id } = await reportInReview(patient, GLUCOSE);
  await reviewer.open(`/review/${id}`);
  await press(reviewer.page, 'Send back');
  await reviewer.page.getByLabel('Reason').fill('Page 1:');
  for (let taps = 0; taps < 3; taps++) await reviewer.page.getByRole('checkbox', { name: 'Blurred' }).click();
  await press(reviewer.page, 'Send back');
  await expect(reviewer.page.getByRole('heading', { name: 'Review queue' })).toBeVisible();

  await patient.open(`/labs/${id}`);
  await expect(page.getByText(/back: Page 1: The photo is too blurred to read\. [^.]+\.$/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toHaveCount(0);
  await press(page, 'Upload another file');
  await uploadReport(page, aFile(await reportPdf({ rows: GLUCOSE, laboratory: 'Mill Lane Laboratory' })));
  await untilInReview(page);

  await reviewer.open(`/review/${id}`);
  await expect(reviewer.page.getByText(/sent back a file of this patient’s.*too blurred/)).toBeVisible();
  await approve(reviewer.page);
  await patient.open(`/labs/${id}`);
  await page.getByText('Information only, not a diagnosis').waitFor();
  await page.getByRole('button', { name: 'Ask about this result' }).click();
  await expect(page.getByText('This is not for emergencies')).toBeVisible();
  await page.getByLabel('Your message').fill('Should I fast next time?');
  await press(page, 'Send');

  await reviewer.page.getByRole('button', { name: new RegExp(`Question.*${referenceOf(id)}`) }).click();
  await press(reviewer.page, 'Answer');
  await reviewer.page.getByLabel('Your message').fill('Yes, for eight hours.');
  await press(reviewer.page, 'Send');
  await reviewer.page.getByRole('heading', { name: 'Review queue' }).waitFor();

  await patient.open('/');
  await expect(page.getByText('A message from your specialist')).toBeVisible();
  await press(page, 'Open result');
  await expect(rowNamed(page, 'Messages')).toContainText(/Should I fast.*reviewer\d+.*Yes, for eight hours/);
});
