import { CATALOGUE, type CatalogueEntry } from './entries';
import { readName } from './names/readName';
import { termOf, wordsOf } from './names/terms';

const MAX_QUERY_CHARS = 100;

/** For each entry, its names as words and as terms. The reader never searches, so the first search builds it. */
let searchable: readonly { entry: CatalogueEntry; names: readonly (readonly string[])[] }[] | undefined;

function formsOf(name: string): string[] {
  return wordsOf(name).flatMap((word) => [word, termOf(word)]);
}

/** Entries for the reviewer's picker, best first: by code, by whole name, or by the beginnings of words. */
export function searchCatalogue(query: string, limit: number = 20): CatalogueEntry[] {
  searchable ??= CATALOGUE.map((entry) => ({
    entry,
    names: [entry.name, ...entry.aliases, `${entry.name} ${entry.panel}`].map(formsOf),
  }));
  const typed = query.trim().slice(0, MAX_QUERY_CHARS);
  const beginnings = wordsOf(typed).map((word) => [word, termOf(word)]);
  const parsed = readName(typed);
  const holdsQuery = (forms: readonly string[]): boolean =>
    beginnings.every((either) => either.some((start) => forms.some((form) => form.startsWith(start))));

  return searchable
    .map(({ entry, names }) => {
      const isNamed = parsed?.entries.includes(entry) ?? false;
      const rank = [
        entry.code === typed || (isNamed && entry.specimen === (parsed?.specimen ?? 'blood')),
        names.slice(0, 1).some(holdsQuery),
        isNamed || names.some(holdsQuery) || entry.code.startsWith(typed),
      ].indexOf(true);
      return { entry, rank };
    })
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .slice(0, limit)
    .map(({ entry }) => entry);
}
