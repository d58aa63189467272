import { CATALOGUE, type CatalogueEntry } from '../entries';
import { termOf, termSet, wordsOf } from './terms';
import { FILLER_WORDS } from './vocabulary';

interface Alias {
  readonly entry: CatalogueEntry;
  readonly terms: readonly string[];
}

export const FILLERS = termSet(FILLER_WORDS);
const SPECIMENS = termSet('urine stool');

/** The terms that tell a test from others. A name made of fillers alone, like "Blood" on a urine strip, keeps them. */
export function tellingTerms(terms: readonly string[]): string[] {
  const distinct = [...new Set(terms)].filter((term) => !SPECIMENS.has(term));
  const telling = distinct.filter((term) => !FILLERS.has(term));
  return telling.length > 0 ? telling : distinct;
}

const ALIASES = CATALOGUE.flatMap((entry) =>
  [entry.name, ...entry.aliases].map((name): Alias => ({
    entry,
    terms: tellingTerms(wordsOf(name).map(termOf)),
  })),
);

export const ALIAS_TERMS: ReadonlySet<string> = new Set(ALIASES.flatMap(({ terms }) => terms));

const ALIASES_BY_FIRST_TERM = new Map<string | undefined, Alias[]>();
for (const alias of ALIASES) {
  const [first] = alias.terms;
  ALIASES_BY_FIRST_TERM.set(first, [...(ALIASES_BY_FIRST_TERM.get(first) ?? []), alias]);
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
