import { foldText } from '../text';
import type { Trend } from './trend';

function asWords(text: string): string {
  return ` ${foldText(text)
    .replace(/[\s,.;:()/+&-]+/g, ' ')
    .trim()} `;
}

/** "Retest LDL cholesterol" names LDL, and not the cholesterol inside its name. */
export function keysNamedIn(title: string, trends: readonly Trend[]): string[] {
  const words = asWords(title);
  const found = trends.flatMap(({ key, name, latest: { biomarker } }) =>
    [key, name, biomarker.name, biomarker.printedName]
      .map(asWords)
      .filter((each) => words.includes(each))
      .map((each) => ({ key, name: each })),
  );
  return found
    .filter(({ name }) => !found.some((other) => other.name !== name && other.name.includes(name)))
    .map(({ key }) => key);
}
