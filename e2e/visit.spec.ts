import type { Page } from '@playwright/test';

import { field, shown } from './pages/plan';
import { openTab, press, row } from './pages/shell';
import { chartOf, printedPage } from './pages/trends';
import { EVE_OF_VISIT, newVisitPatient } from './pages/visit';
import { expect, test } from './support/test';

let patient: Awaited<ReturnType<typeof newVisitPatient>>;

test.beforeAll(async ({ stack }) => {
  patient = await newVisitPatient(stack, 6);
});

/** The width in points of each page that the browser prints. */
async function pageWidths(sheet: Page) {
  const pdf = (await sheet.pdf({ preferCSSPageSize: true })).toString('latin1');
  return [...pdf.matchAll(/\/MediaBox \[0 0 ([\d.]+)/g)].map(([, width]) => Math.round(Number(width)));
}

test('a visit gets one page with every medicine and allergy, which says what did not fit', async ({
  openPhone,
}) => {
  const { page, open } = await openPhone({ email: patient.email, time: EVE_OF_VISIT, locale: 'en-US' });
  const share = () => printedPage(page, page.getByRole('button', { name: 'Share the page' }));
  await open(`/visit-page?itemId=${patient.visitId}`);
  await expect(field(page, 'Since')).toHaveValue('2026-07-01');
  for (const subject of ['my kidneys', 'the dizziness']) {
    await field(page, 'What do you want to ask?').fill(`What can be done about ${subject}? `.repeat(6));
    await press(page, 'Add question');
    await expect(field(page, 'What do you want to ask?')).toBeEmpty();
  }
  await field(page, 'What do you want to ask?').fill('Can I <i>travel</i>?');

  const letter = await share();
  expect(await pageWidths(letter)).toEqual([612]);
  await expect(letter.locator('header')).toContainText('Margarethe <b>Lindqvist</b> · Born Mar 9, 1954');
  for (const name of [
    ...patient.medicineNames,
    'Penicillin (anaphylaxis); Iodinated contrast',
    'Kidney disease, Atrial fibrillation',
    'Can I <i>travel</i>?',
  ])
    await expect(letter.getByRole('cell', { name })).toBeVisible();
  await expect(letter.getByRole('row', { name: 'Ramipril 10 mg' })).toHaveText(
    /8:00 am.*changed from 5 mg to 10 mg on Jul 20, 2026.*96% of 93/s,
  );
  await expect(letter.getByRole('row', { name: 'Spironolactone' })).toContainText(
    'paused since Sep 18, 2026',
  );
  await expect(letter.getByRole('row', { name: 'Blood pressure (20)' })).toContainText('Morning average');
  await expect(letter.getByText('Did not fit')).toBeVisible();

  await open('/units');
  await page.getByRole('radio', { name: 'A4' }).click();
  await press(page, 'Back');
  await openTab(page, 'Dashboard');
  await row(page, 'Prepare for a visit').click();
  await expect(shown(page, 'Can I <i>travel</i>?')).toBeVisible();
  expect(await pageWidths(await share())).toEqual([595]);

  await page.getByRole('switch', { name: 'Add the details' }).click();
  expect((await pageWidths(await share())).length).toBeGreaterThan(2);
});

test('a panel reads as a table by date, and as stacked charts with its dose changes', async ({
  openPhone,
}) => {
  const { page, open } = await openPhone({ email: patient.email, time: EVE_OF_VISIT });
  await open('/biomarkers');
  await expect(page.getByRole('heading', { name: 'What changed' })).toBeVisible();

  await press(page, 'Table by date');
  const cells = page.getByRole('row', { name: 'LDL' }).getByRole('cell');
  await expect(page.getByRole('columnheader').last()).toHaveText(/21 Sep\s*2026/);
  await expect(cells.last()).toHaveText('2.7');
  await press(page, 'Earlier dates');
  await expect(cells.first()).toHaveText(/4\.5\s*High/);

  await page.getByRole('row', { name: 'LDL' }).click();
  await press(page, 'Compare');
  await expect(chartOf(page, '')).toHaveCount(4);
  await row(page, 'Dose changes').click();
  await expect(page.getByText('Atorvastatin: changed from 20 mg to 40 mg on 3 Aug 2026')).toBeVisible();
  await chartOf(page, 'HDL').click({ position: { x: 45, y: 40 } });
  await expect(shown(page, /mmol\/L · 24 Apr 2026$/)).toHaveCount(4);
});
