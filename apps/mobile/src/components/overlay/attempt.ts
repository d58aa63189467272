import { showFailure, showToast } from './Toast';

/** Waits for work started outside a form, says in a toast how it went, and resolves to whether it succeeded. */
export async function attempt(work: Promise<unknown>, success?: string): Promise<boolean> {
  try {
    await work;
  } catch (error) {
    showFailure(error);
    return false;
  }
  if (success) showToast(success);
  return true;
}
