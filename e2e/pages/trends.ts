import type { Locator, Page } from '@playwright/test';
import { type PrintedRow, reportPdf } from '@steadwell/lab-reader/testing';

import type { ApiClient } from '../../dev/apiClient';
import type { Stack } from '../../dev/stack';
import type { PlanFixture } from '../../packages/domain/test/planFixture';

/** A patient with no phone yet, and a reviewer who approves whatever they send. */
export async function newLabPatient(stack: Stack) {
  const patient = await stack.signIn(stack.newEmail());
  const reviewer = await stack.signIn(stack.newReviewerEmail());
  async function addReport(sampleDate: string, rows: readonly PrintedRow[], fields: object = {}) {
    const id = await patient.submitLab(await reportPdf({ rows, sampleDate }), sampleDate, fields);
    await patient.waitForLab(id);
    await reviewer.approveLab(id);
    return id;
  }
  return { email: patient.email, patient, reviewer, addReport };
}

export async function pushPlans(api: ApiClient, ...plans: readonly PlanFixture[]) {
  for (const { goal, item, revisions, records } of plans) {
    await api.push('goals', [goal]);
    await api.push('plan-items', [item]);
    await api.push('plan-revisions', revisions);
    await api.push('plan-actions', records);
  }
}

export function chartOf(page: Page, name: string) {
  return page.getByRole('img', { name: `Chart of ${name}` });
}

/** How many separate pieces the chart's shapes of this name have. */
export async function countDrawn(chart: Locator, name: string | RegExp) {
  const paths = await chart.getByTestId(name).evaluateAll((all) => all.map((path) => path.getAttribute('d')));
  return paths.join('').split('M').length - 1;
}

/** Presses the button, and opens what it sends to the printer as a page of its own. */
export async function printedPage(page: Page, button: Locator) {
  await page.evaluate(() => document.querySelector('iframe')?.remove());
  const printed = await page.evaluateHandle(() => ({
    html: new Promise<string>((resolve) => {
      new MutationObserver(() =>
        document.querySelectorAll('iframe').forEach((frame) => resolve(frame.srcdoc)),
      ).observe(document.body, { childList: true });
    }),
  }));
  await button.click();
  const html = await printed.evaluate((handle) => handle.html);
  const sheet = await page.context().newPage();
  await sheet.setContent(html);
  return sheet;
}

export function pushReadings(api: ApiClient, readings: readonly { takenAt: string }[]) {
  return api.push(
    'measurements',
    readings.map((reading) => ({ ...reading, id: crypto.randomUUID(), updatedAt: reading.takenAt })),
  );
}
