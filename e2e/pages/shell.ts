import type { Page } from '@playwright/test';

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
