import type { BrowserContext, Page } from '@playwright/test';

import { openPhone, PHONE } from '../support/phone';
import { test as base, expect } from '../support/test';
import { type SeededIds, seedScreens } from './seed';

interface WorkerFixtures {
  seeded: { email: string; ids: SeededIds };
  seededPhone: { context: BrowserContext; pageErrors: string[] };
}

const ONCE_A_WORKER = { scope: 'worker', timeout: 900_000 } as const;

/** No tour saves anything, so a worker's tests share one patient, who signs in and syncs once. */
export const test = base.extend<{ seededPage: Page }, WorkerFixtures>({
  seeded: [
    async ({ stack }, provide) => {
      const patient = await stack.signIn(stack.newEmail());
      const reviewer = await stack.signIn(stack.newReviewerEmail());
      const ids = await seedScreens({ patient, reviewer }, { now: new Date(), zone: PHONE.timezoneId });
      await provide({ email: patient.email, ids });
    },
    ONCE_A_WORKER,
  ],

  seededPhone: [
    async ({ browser, stack, seeded: { email } }, provide) => {
      const pageErrors: string[] = [];
      const { page } = await openPhone(browser, stack, { email }, (error) => pageErrors.push(error));
      await page.getByText('Everything is synced').waitFor({ timeout: 0 });
      await page.close();
      await provide({ context: page.context(), pageErrors });
      await page.context().close();
    },
    ONCE_A_WORKER,
  ],

  seededPage: async ({ seededPhone: { context, pageErrors } }, provide) => {
    const page = await context.newPage();
    await provide(page);
    await page.close();
    expect(pageErrors).toEqual([]);
  },
});
