import { expect, type Page } from '@playwright/test';

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function press(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Presses a button of the question that is open. */
export function answer(page: Page, name: string) {
  return page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}

export function row(page: Page, title: string) {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

/** Scrolls from the middle of the screen, clear of any toast. A long list grows as its rows are drawn. */
export async function scrollUntil(page: Page, isReached: () => Promise<boolean>) {
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width / 2, height / 2);
  await expect.poll(() => page.mouse.wheel(0, 2000).then(isReached), { intervals: [100] }).toBe(true);
}
