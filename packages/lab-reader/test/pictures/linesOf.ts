import type { Page, PlacedWord } from '../../src/pages/page';

const baselineOf = (word: PlacedWord) => word.y + 0.8 * word.height;

/** A page's lines from the top. Stricter than the row reader: a word a third of an em off starts a new line. */
export function linesOf(page: Page | undefined): string[] {
  const lines: PlacedWord[][] = [];
  for (const word of page?.words.toSorted((a, b) => baselineOf(a) - baselineOf(b)) ?? []) {
    const line = lines.at(-1);
    if (line && baselineOf(word) - baselineOf(line[0]!) < word.height / 3) line.push(word);
    else lines.push([word]);
  }
  return lines.map((line) =>
    line
      .toSorted((a, b) => a.x - b.x)
      .map((word) => word.text)
      .join(' '),
  );
}
