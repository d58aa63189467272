import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import type { LabResult } from '@steadwell/domain/labs';

import { workbook } from '../packages/importer/test/workbook';
import { answer, openTab, press, row } from './pages/shell';
import { newLabPatient } from './pages/trends';
import { chooseFile } from './pages/values';
import { expect, test } from './support/test';

const text = (page: Page, words: string | RegExp) => page.getByText(words).filter({ visible: true }).first();
const pick = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
const type = (page: Page, name: string, typed: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(typed);

test('a workbook is previewed, asked about, imported beside a report, exported and undone', async ({
  stack,
  openPhone,
}) => {
  const { email, addReport } = await newLabPatient(stack);
  await addReport('2024-06-03', [{ name: 'Glucose', value: '5.8', unit: 'mmol/L', range: '3.9-5.5' }]);
  const { page, open } = await openPhone({ email });
  const file = workbook({
    Results: [
      ['Date', 'Glucose (mg/dL)', 'Potassium (mmol/L)', 'Weight'],
      [new Date('2023-01-15'), 92, 45, 180],
      [new Date('2024-06-03'), 104, 4.2, 176],
      [new Date('2025-02-20'), 110, 'pending', null],
    ],
  });
  async function importIt() {
    await chooseFile(page, 'My results.xlsx', file);
    await expect(page.getByRole('button', { name: 'Answer 2 questions first' })).toBeDisabled();
    await pick(page, 'lb');
    await page
      .getByRole('radiogroup', { name: /Potassium of 45/ })
      .getByRole('radio', { name: 'Leave out' })
      .click();
    await expect(text(page, '5 new · 1 duplicate · 2 left out')).toBeVisible();
    await page.getByRole('button', { name: 'Import 5 values' }).dblclick();
    await expect(text(page, 'Imported 3 lab values and 2 measurements')).toBeVisible();
  }

  await open('/labs');
  await row(page, 'Entered by you').click();
  await press(page, 'Import values');
  await chooseFile(page, 'Shopping.csv', 'Milk,2\nEggs,6');
  await expect(text(page, /A table needs the headings/)).toBeVisible();
  await importIt();
  await press(page, 'Undo import');
  await importIt();
  await press(page, 'See your trends');

  await press(page, 'Share and export');
  const [download] = await Promise.all([page.waitForEvent('download'), row(page, 'Export CSV').click()]);
  await open('/values/import');
  await chooseFile(page, 'Export.csv', await readFile(await download.path()));
  await expect(text(page, '0 new · 4 duplicates')).toBeVisible();

  const other = await openPhone({ email });
  await other.open('/biomarkers/glucose');
  await expect(other.page.getByRole('row')).toHaveText([
    /Sample date/,
    /20 Feb 2025Entered by you110/,
    /3 Jun 2024(?!Entered)/,
    /15 Jan 2023Entered by you92/,
  ]);
  await other.open('/values');
  await press(other.page, 'Undo the import of My results.xlsx');
  await answer(other.page, 'Undo import');
  await expect(text(other.page, 'No lab values of your own')).toBeVisible();
});

test('a result typed offline is queried, warned about, edited, and replaced by its review', async ({
  stack,
  openPhone,
}) => {
  const { email, patient, reviewer } = await newLabPatient(stack);
  const { page, open } = await openPhone({ email });
  await openTab(page, 'Records');
  await press(page, 'Biomarkers');
  await press(page, 'Type a result');
  await page.getByLabel('Search for the test').fill('potas');
  await page.context().setOffline(true);
  await row(page, 'Potassium').click();
  await type(page, 'Result', '68');
  await pick(page, 'mmol/L');
  await type(page, 'Range from', '3,5');
  await type(page, 'Range to', '5.1');
  await press(page, 'Save');
  await expect(page.getByRole('alertdialog')).toContainText('Is 68 mmol/L right?');
  await answer(page, 'Change it');
  await type(page, 'Result', '6,8');
  await press(page, 'Save');
  await expect(page.getByRole('alertdialog')).toContainText('contact a doctor today');
  await answer(page, 'Save it');
  await page.getByRole('heading', { name: 'Biomarkers' }).waitFor();

  await row(page, 'Potassium').click();
  await expect(text(page, /is critically high\. Check it against your report/)).toBeVisible();
  await page.getByRole('link', { name: /^Edit the result/ }).click();
  await type(page, 'Result', '4.80');
  await press(page, 'Save');
  await expect(page.getByRole('row')).toHaveText([/Sample date/, /Entered by you4\.80.*Normal/]);
  await expect(text(page, 'Contact a doctor')).toBeHidden();

  await page.context().setOffline(false);
  await open('/labs');
  await row(page, 'Entered by you').click();
  await row(page, 'Potassium').click();
  await press(page, 'Send for review');
  const [sent] = await Promise.all([page.waitForResponse(/lab-results\/typed/), press(page, 'Send 1 value')]);
  await expect(text(page, '1 in review')).toBeVisible();
  const { id } = await sent.json();
  await reviewer.approveLab(id);
  const { biomarkers } = await patient.request<LabResult>('GET', `/lab-results/${id}`);
  expect(biomarkers).toMatchObject([
    { value: 4.8, refLow: 3.5, explanation: expect.stringMatching(/potassium/i) },
  ]);
  await open('/biomarkers/potassium');
  await expect(page.getByRole('row')).toHaveText([/Sample date/, /\d{4}4\.80/]);
});
