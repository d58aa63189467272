import type { Page } from '@playwright/test';

import { press } from './shell';

/** From the import screen to the preview. */
export async function chooseFile(page: Page, name: string, content: string | Uint8Array) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a file')]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
