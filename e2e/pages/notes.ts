import type { Page } from '@playwright/test';

import { openTab, press } from './shell';

/** From any tab. */
export async function openNotes(page: Page) {
  await openTab(page, 'Records');
  await press(page, 'Notes');
}

export function noteField(page: Page) {
  return page.getByRole('textbox', { name: 'Note' });
}

/** From and back to the list of notes. */
export async function writeNote(page: Page, body: string) {
  await press(page, 'New note');
  await noteField(page).fill(body);
  await press(page, 'Save');
  await noteField(page).waitFor({ state: 'hidden' });
}
