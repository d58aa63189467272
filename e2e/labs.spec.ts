import { glucoseHeic, photoOf, reportPdf } from '@steadwell/lab-reader/testing';

import {
  aFile,
  approve,
  openFromQueue,
  press,
  READING_TIME,
  reportInReview,
  rowNamed,
  untilInReview,
  uploadReport,
} from './pages/labs';
import { expect, test } from './support/test';

const GLUCOSE = { name: 'Glucose', value: '7.1', unit: 'mmol/L', range: '3.9-5.5' };
const glucosePdf = () => reportPdf({ rows: [GLUCOSE] });

const FILES = {
  PDF: async () => aFile(await glucosePdf()),
  JPEG: async () =>
    aFile(await photoOf(await glucosePdf(), { seed: 1, degrees: 3 }), 'report.jpg', 'image/jpeg'),
  'HEIC that calls itself a JPEG': async () => aFile(await glucoseHeic(), 'scan.jpg', 'image/jpeg'),
};

for (const [kind, makeFile] of Object.entries(FILES)) {
  test(`acceptance check 8: a high glucose from a ${kind} is flagged and explained once approved`, async ({
    patient,
    reviewer,
  }) => {
    const { page } = patient;
    await patient.open('/labs/upload');
    const id = await uploadReport(page, await makeFile());
    await untilInReview(page);
    await expect(page.getByText('Feeling unwell? Don’t wait')).toBeVisible();
    await expect(page.getByText('7.1')).toHaveCount(0);

    await reviewer.open('/review');
    await openFromQueue(reviewer.page, id);
    const row = rowNamed(reviewer.page, 'Glucose');
    await expect(row.getByAltText('This row in the original')).toBeVisible();
    for (const confirm of await row.getByRole('button', { name: 'Confirm:' }).all()) await confirm.click();
    await approve(reviewer.page);

    await patient.open('/');
    await expect(page.getByText('Your lab result is ready')).toBeVisible();
    await press(page, 'Open result');
    const glucose = rowNamed(page, 'Glucose');
    await expect(glucose.getByText('7.1 mmol/L', { exact: true })).toBeVisible();
    await expect(glucose.getByText('High', { exact: true })).toBeVisible();
    await expect(glucose).toContainText(/Range 3\.9–5\.5.*sugar/s);
    await expect(page.getByText('Information only, not a diagnosis')).toBeVisible();
  });
}

test('a file without results fails with the cause, and Retry reads it again', async ({ patient }) => {
  const { page } = patient;
  const failure = page.getByRole('heading', { name: 'Could not read results' });
  await patient.open('/labs/upload');
  await uploadReport(page, aFile(await reportPdf({ rows: [] })));
  await expect(failure).toBeVisible(READING_TIME);
  await expect(page.getByText('We found no lab results in this file')).toBeVisible();

  await press(page, 'Retry');

  await expect(page.getByRole('listitem', { name: /(Pending|Processing): now/ })).toBeVisible();
  await expect(failure).toBeVisible(READING_TIME);
});

test('a result whose goal was deleted passes no goal on to the next upload', async ({ patient }) => {
  const { page } = patient;
  const api = await patient.api();
  const updatedAt = '2026-03-01T08:00:00Z';
  const kept = {
    id: crypto.randomUUID(),
    updatedAt,
    title: 'Heart',
    kind: 'treatment',
    status: 'active',
    startDate: '2026-03-01',
  };
  const deleted = { ...kept, id: crypto.randomUUID() };
  await api.push('goals', [kept, deleted]);
  const id = await api.submitLab(await reportPdf({ rows: [] }), '2026-03-02', { goalId: deleted.id });
  await api.push('goals', [{ id: deleted.id, updatedAt, deletedAt: updatedAt }]);
  await api.waitForLab(id);

  await patient.open(`/labs/${id}`);
  await press(page, 'Upload another file');
  await page.getByRole('button', { name: 'Add details' }).click();

  await expect(page.getByLabel('Goal', { exact: true }).locator('option:checked')).toHaveAccessibleName(
    'No goal',
  );
  const next = await uploadReport(page, await FILES.PDF());
  await untilInReview(page);
  expect(await api.waitForLab(next)).toMatchObject({ goalId: null });
});

test('an upload made offline waits, survives a restart and then goes through', async ({ patient }) => {
  const context = patient.page.context();
  await patient.open('/labs/upload');
  await patient.page.getByRole('button', { name: 'Choose a file' }).waitFor();
  await context.setOffline(true);
  const id = await uploadReport(patient.page, await FILES.PDF());
  await expect(patient.page.getByRole('heading', { name: 'Waiting for connection' })).toBeVisible();

  await patient.page.close();
  await context.setOffline(false);
  const page = await context.newPage();
  await page.goto(`/app/labs/${id}`);

  await untilInReview(page);
  await page.goto('/app/records');
  await expect(page.getByText('Lab report, 2 Mar 2026')).toBeVisible();
});

test('a lost answer and a second pick of the same file leave one result, with a notice', async ({
  patient,
}) => {
  const { page } = patient;
  await page.route('**/lab-results', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await patient.open('/labs/upload');
  const id = await uploadReport(page, await FILES.PDF());
  await untilInReview(page);

  await patient.open('/labs/upload');
  await uploadReport(page, await FILES.PDF());

  await expect(page.getByText('You have already uploaded this report')).toBeVisible();
  const changes = await (await patient.api()).pullAll();
  const live = changes.filter(({ data }) => !JSON.stringify(data).includes('deletedAt'));
  expect(live.filter(({ record }) => record === 'lab-results')).toMatchObject([{ data: { id } }]);
  expect(live.filter(({ record }) => record === 'documents')).toHaveLength(1);
});

test('deleting the document of a result asks about the result too', async ({ patient }) => {
  const { page } = patient;
  const { id } = await reportInReview(patient, [GLUCOSE]);
  await patient.open(`/labs/${id}`);
  await press(page, 'View the original');

  await press(page, 'Delete document');
  await page.getByRole('alertdialog').getByRole('button', { name: /both/ }).click();

  await expect(page.getByText('This lab result isn’t here')).toBeVisible();
  await expect((await patient.api()).waitForLab(id)).rejects.toThrow('404');
});
