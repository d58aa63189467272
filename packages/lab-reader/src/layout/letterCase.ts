import type { Page } from '../pages/page';
import { textOf, type Token } from '../tokens/token';

const capitalsByPage = new WeakMap<Page, boolean>();

function hasCapitals(page: Page): boolean {
  const found = capitalsByPage.get(page) ?? page.words.some(({ text }) => /\p{Lu}/u.test(text));
  capitalsByPage.set(page, found);
  return found;
}

/**
 * The text for a rule that goes by letter case. On a page with no capitals a small letter says nothing, so the page
 * is judged like one set wholly in capitals.
 */
export function casedText(tokens: readonly Token[], page: Page): string {
  return hasCapitals(page) ? textOf(tokens) : textOf(tokens).toUpperCase();
}
