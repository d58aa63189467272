import { test as base, expect } from '@playwright/test';

import { type Stack, startStack } from '../../dev/stack';
import { loadBeforeGoingOffline } from './offline';
import { openPhone, type Phone, type PhoneOptions, watchForFaults } from './phone';

export { expect };

interface Fixtures {
  /** Page errors and content-policy violations. Any of them fails the test. */
  faults: string[];
  /** Signed in and synced, so that no test races the first requests. */
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
  patient: Phone;
  reviewer: Phone;
}

export const test = base.extend<Fixtures, { stack: Stack }>({
  stack: [
    async ({}, provide) => {
      const stack = await startStack();
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: 200_000 },
  ],

  baseURL: ({ stack }, provide) => provide(stack.url),

  faults: async ({}, provide) => {
    const faults: string[] = [];
    await provide(faults);
    expect(faults).toEqual([]);
  },

  context: async ({ context, faults }, provide) => {
    watchForFaults(context, (fault) => faults.push(fault));
    loadBeforeGoingOffline(context);
    await provide(context);
  },

  openPhone: async ({ browser, stack, faults }, provide) => {
    const phones: Phone[] = [];
    await provide(async (options = {}) => {
      const phone = await openPhone(browser, stack, options, (fault) => faults.push(fault));
      phones.push(phone);
      await phone.page.getByText('Everything is synced').waitFor();
      return phone;
    });
    await Promise.all(phones.map(({ page }) => page.context().close()));
  },

  patient: async ({ openPhone }, provide) => provide(await openPhone()),

  reviewer: async ({ openPhone, stack }, provide) =>
    provide(await openPhone({ email: stack.newReviewerEmail() })),
});
