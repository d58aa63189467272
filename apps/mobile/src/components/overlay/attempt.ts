import { describeError } from '@/core/errors';

import { showToast } from './Toast';

/** Waits for work started outside a form, says in a toast how it went, and resolves to whether it succeeded. */
export async function attempt(work: Promise<unknown>, success?: string): Promise<boolean> {
  try {
    await work;
  } catch (error) {
    showToast(describeError(error), { tone: 'error' });
    return false;
  }
  if (success) showToast(success);
  return true;
}
