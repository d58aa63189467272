import { addDays, dateIn } from '@steadwell/domain/plan';
import { reportPdf } from '@steadwell/lab-reader/testing';

import { aFile, press, READING_TIME, rowNamed, untilInReview } from './pages/labs';
import { saveAndClose } from './pages/plan';
import { row, scrollUntil } from './pages/shell';
import { PHONE } from './support/phone';
import { expect, test } from './support/test';

const YESTERDAY = addDays(dateIn(new Date(), PHONE.timezoneId), -1);
const ROWS = [
  { name: 'HbA1c', value: '6.8', unit: '%', range: '<5.7' },
  { name: 'INR', value: '2.6', range: '0.8-1.2' },
  { name: 'Creatinine', value: '1.00', unit: 'mg/dL', range: '0.60-1.30' },
  { name: 'TSH', value: '6.0', unit: 'mIU/L', range: '0.4-4.0' },
];

test('a shared profile and plan change what a report means, and its next step joins the plan', async ({
  patient,
  stack,
}) => {
  const { page } = patient;
  const api = await patient.api();
  const since = { startDate: addDays(YESTERDAY, -30), updatedAt: new Date().toISOString() };
  const goal = { ...since, id: crypto.randomUUID(), title: 'Heart', kind: 'medication', status: 'active' };
  const schedule = { scheduleKind: 'daily', times: ['18:00'], reminderOn: false, reminderMinutesBefore: 0 };
  await api.push('goals', [goal]);
  await api.push('plan-items', [
    {
      ...since,
      ...schedule,
      id: crypto.randomUUID(),
      goalId: goal.id,
      type: 'medication',
      title: 'Coumadin',
    },
  ]);

  await patient.open('/labs/upload');
  await page.getByRole('button', { name: /^Add your age/ }).click();
  await page.getByRole('checkbox', { name: 'Diabetes' }).click();
  await saveAndClose(page);
  await page.getByRole('switch', { name: /Share my profile/ }).click();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a file')]);
  await chooser.setFiles(aFile(await reportPdf({ rows: ROWS, sampleDate: YESTERDAY })));
  await page.getByText('report.pdf').waitFor();
  await press(page, 'Upload');
  await untilInReview(page);

  const reviewer = await stack.signIn(stack.newReviewerEmail());
  const path = `/lab-results/${page.url().slice(-36)}`;
  await reviewer.request('GET', path);
  await reviewer.request('POST', `${path}/approve`);

  await expect(rowNamed(page, 'How soon to act')).toContainText('routine visit', READING_TIME);
  await expect(rowNamed(page, 'Summary')).toContainText(
    /TSH is raised.*INR of 2.6 is on target.*HbA1c of 6.8% is on target/s,
  );
  await press(page, 'Add to plan: Retest TSH');
  await page.getByRole('button', { name: /^Planned for .*: Retest TSH/ }).waitFor();
  await scrollUntil(page, () => rowNamed(page, 'Creatinine').isVisible());
  await expect(rowNamed(page, 'Creatinine')).toContainText(/1\.00 mg\/dL.*Range 0\.60–1\.30/);
  await expect(rowNamed(page, 'HbA1c')).toContainText('Range <5.7');

  await patient.open('/dashboard');
  await expect(row(page, 'TSH is high')).toBeVisible();
  await expect(row(page, 'INR is on target')).toContainText('High by the lab’s range');
  await expect(row(page, 'HbA1c is on target')).toBeVisible();
});
