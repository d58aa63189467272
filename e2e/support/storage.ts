import type { Page } from '@playwright/test';

/** A change shows before it is written, and a script can reload sooner than any person could. */
export function untilStored(page: Page) {
  return page.evaluate(`(async () => {
    const opening = indexedDB.open('steadwell');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const { transaction } = IDBDatabase.prototype;
    let isBusy = true;
    IDBDatabase.prototype.transaction = function (...options) {
      isBusy = true;
      return transaction.apply(this, options);
    };
    // A write waits for all that began before it. One that sees no other begin is the last.
    while (isBusy) {
      isBusy = false;
      const last = transaction.call(opening.result, 'values', 'readwrite');
      last.objectStore('values').count();
      await new Promise((resolve) => (last.oncomplete = resolve));
    }
  })()`);
}

export async function restart(page: Page) {
  await untilStored(page);
  await page.reload();
}
