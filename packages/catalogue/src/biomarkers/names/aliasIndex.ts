import { CATALOGUE, type CatalogueEntry } from '../entries';
import { termOf, termSet, wordsOf } from './terms';
import { FILLER_WORDS } from './vocabulary';

interface Alias {
  readonly entry: CatalogueEntry;
  readonly words: readonly string[];
  readonly terms: readonly string[];
}

export const FILLERS = termSet(FILLER_WORDS);
const SPECIMENS = termSet('urine stool');
const VAGUE = termSet('group gruppo grupo type');

/** The terms that tell a test from others. "Blood" on a urine strip and "Blood group" are nothing without fillers. */
function tellingTerms(terms: readonly string[]): string[] {
  const distinct = [...new Set(terms)].filter((term) => !SPECIMENS.has(term));
  const telling = distinct.filter((term) => !FILLERS.has(term));
  return telling.every((term) => VAGUE.has(term)) ? distinct : telling;
}

const ALIASES = CATALOGUE.flatMap((entry) =>
  [entry.name, ...entry.aliases]
    .map(wordsOf)
    .map((words): Alias => ({ entry, words, terms: tellingTerms(words.map(termOf)) })),
);

export const ALIAS_WORDS: readonly string[] = ALIASES.flatMap(({ words }) => words);

const ALIASES_BY_FIRST_TERM = new Map<string | undefined, Alias[]>();
for (const alias of ALIASES) {
  const [first] = alias.terms;
  ALIASES_BY_FIRST_TERM.set(first, [...(ALIASES_BY_FIRST_TERM.get(first) ?? []), alias]);
}

const ALIAS_BY_LETTERS = new Map(
  ALIASES.map(({ words }): [string, readonly string[]] => [words.join(''), words])
    // "Vitamine" is French, and not vitamin E.
    .filter(([letters, [first = '', ...rest]]) => rest.length === 0 || termOf(letters) !== termOf(first)),
);

/** The alias with the same letters, wherever OCR has put the spaces. */
export function aliasSpeltLike(words: readonly string[]): string | undefined {
  return ALIAS_BY_LETTERS.get(words.join(''))?.join(' ');
}

function isWithin({ terms }: Alias, printed: readonly string[]): boolean {
  if (!terms.every((term) => printed.includes(term))) return false;
  if (!terms.includes('ratio')) return true;
  // Word order is free, except that LDL/HDL is not HDL/LDL.
  const places = terms.filter((term) => term !== 'ratio').map((term) => printed.indexOf(term));
  return places.every((place, index) => place > (places[index - 1] ?? -1));
}

/**
 * The entries whose aliases account for every telling term. "ALT (SGPT)" is two aliases of one entry,
 * while "non-HDL cholesterol" leaves HDL with a word that it can't explain.
 */
export function entriesCovering(terms: readonly string[]): CatalogueEntry[] {
  const printed = tellingTerms(terms);
  const covered = new Map<CatalogueEntry, Set<string>>();
  for (const alias of printed.flatMap((term) => ALIASES_BY_FIRST_TERM.get(term) ?? [])) {
    if (isWithin(alias, printed)) {
      covered.set(alias.entry, new Set([...(covered.get(alias.entry) ?? []), ...alias.terms]));
    }
  }
  return [...covered].filter(([, found]) => found.size === printed.length).map(([entry]) => entry);
}
