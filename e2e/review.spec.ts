import { CHECK_UP } from '../dev/checkUp';
import { approve, openFromQueue, press, reportInReview, rowNamed, untilInReview } from './pages/labs';
import { expect, test } from './support/test';

const GLUCOSE = CHECK_UP.filter((row) => row.name === 'Glucose');

test('a clean report of thirty rows takes three taps from the queue to approval', async ({
  patient,
  reviewer,
}) => {
  const { page } = reviewer;
  const { id } = await reportInReview(patient, CHECK_UP);
  await reviewer.open('/');
  await page.getByRole('button', { name: /Review lab reports.*\d reports? waiting/ }).click();

  await openFromQueue(page, id);
  await press(page, 'Approve');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Approve' }).click();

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
  await press(page, 'Save');
  await expect(rowNamed(page, 'Potassium')).toContainText('Critically high');
  await page.reload();
  await approve(page);

  await patient.open(`/labs/${id}`);
  await expect(patient.page.getByText('Sample taken 2 Mar 2026')).toBeVisible();
  await expect(patient.page.getByRole('alert').filter({ hasText: 'Potassium' })).toContainText(
    'Contact a clinician now',
  );
  await expect(rowNamed(patient.page, 'Potassium')).toContainText('7.3 mmol/L');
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
  await press(page, 'Save');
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
  await page.setViewportSize({ width: 1280, height: 800 });
  await reviewer.open('/review');
  await page.getByRole('radio', { name: 'Approved' }).click();
  await openFromQueue(page, id);
  await expect(page.getByAltText('A page of the original')).toBeVisible();

  await page.getByRole('button', { name: '7.1 mmol/L' }).click();
  await page.getByLabel('Explanation', { exact: true }).fill('Raised, as expected after a meal.');
  await colleague.request('PATCH', `/lab-results/${id}`, {
    summary: 'The sample was taken after breakfast.',
  });
  await press(page, 'Save');
  await expect(page.getByText('This report changed after you opened it')).toBeVisible();
  await expect(page.getByText('The sample was taken after breakfast.')).toBeAttached();
  await press(page, 'Save');
  await approve(page);

  await patient.open(`/labs/${id}`);
  await expect(patient.page.getByText(/^Amended on/)).toBeVisible();
  await expect(rowNamed(patient.page, 'Summary')).toContainText('The sample was taken after breakfast.');
  await expect(rowNamed(patient.page, 'Glucose')).toContainText('Raised, as expected after a meal.');
});

test('a file that was sent back shows the reason, and Retry brings it to review again', async ({
  patient,
  reviewer,
}) => {
  const { id } = await reportInReview(patient, GLUCOSE);
  await reviewer.open(`/review/${id}`);
  await press(reviewer.page, 'Send back');
  await reviewer.page.getByLabel('Reason').fill('Page 1:');
  await press(reviewer.page, 'Blurred');
  await press(reviewer.page, 'Send back');
  await expect(reviewer.page.getByRole('heading', { name: 'Review queue' })).toBeVisible();

  await patient.open(`/labs/${id}`);
  await expect(patient.page.getByText('The photo is too blurred to read')).toBeVisible();
  await press(patient.page, 'Retry');

  await untilInReview(patient.page);
});
