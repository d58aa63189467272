import { memoizeByText } from '@steadwell/domain/text';

import { isUnit } from '../../units';
import type { CatalogueEntry } from '../entries';
import type { Specimen } from '../entry';
import { aliasSpeltLike, entriesCovering, FILLERS } from './aliasIndex';
import { correctedTermOf, isKnownWord, joinedTermsOf, withLookalikesSwapped } from './misreadWords';
import { termOf, termSet, wordsOf } from './terms';
import { DECISIVE_WORDS, METHOD_WORDS, OPTIONAL_WORDS, OTHER_SPECIMEN_WORDS } from './vocabulary';

/** What a printed name says before its unit and section are looked at. */
export interface ParsedName {
  readonly entries: readonly CatalogueEntry[];
  readonly specimen: Specimen | null;
  readonly corrected: boolean;
  /** A bracket that was skipped without being understood. */
  readonly unexplained?: string;
}

const MAX_NAME_CHARS = 140;
const OPTIONAL = termSet(OPTIONAL_WORDS);
const DECISIVE = termSet(DECISIVE_WORDS);
const METHODS = termSet(METHOD_WORDS);
const OTHER_SPECIMENS = termSet(OTHER_SPECIMEN_WORDS);
const METHOD_ENDING = /metr(?:y|i)|lumines|graph(?:y|ie)|oxidase/;
const BRACKETS = /[([][^()[\]]*(?:[)\]]|$)/g;
const ABBREVIATION = /^.[A-Z\d./ *-]{0,7}.$/;
/** What LOINC's own names say of the quantity: "[Mass/volume]". */
const PROPERTY = /^\[(?:(?:masse?|moles|units|enzymatic activity|#)\/volume|volume fraction|entitic \w+)\]$/i;
/** A row number or billing code, or a specimen's initial as in "S-Kreatinin" and "Sodium, S". */
const AFFIX = /^\s*(?:\d{1,2}[.)] |\d{5,} )?(?:(?:f?[SPBU]|S[reg])(?:[-._] ?| ))?(?=\p{L})|, ?[SPBU]\s*$/giu;
const URINE_AFFIX = /^[\s\d.)]*U[-._ ]|[,(] ?U\)?\s*$/i;
/** After these, an unknown bracket names an allergen or a germ. */
const ANTIBODY_CLASS = /^\s*ig[aegm]\s*$/i;
const DIVISOR = /[\p{L}\d.)] ?[/:] ?(\p{L}.*)/u;

function specimenIn(terms: readonly string[]): Specimen | null {
  if (terms.some((term) => OTHER_SPECIMENS.has(term))) return 'other';
  if (terms.includes('urine')) return 'urine';
  if (terms.includes('stool')) return 'stool';
  // "Blood" is no sign, since urine is tested for blood and for red blood cells.
  return terms.includes('serum') ? 'blood' : null;
}

/** "Cholesterol/HDL" does, and "Colesterol HDL / suero" does not. */
function namesQuotient(text: string): boolean {
  return wordsOf(DIVISOR.exec(text)?.[1] ?? '').some((word) => !FILLERS.has(termOf(word)));
}

/** Tries the terms as they are, then without each optional one, then without them all. */
function entriesFor(terms: readonly string[], isQuotient: boolean): CatalogueEntry[] {
  const optional = terms.filter((term) => OPTIONAL.has(term));
  return [[], ...optional.map((term) => [term]), ...(optional.length > 1 ? [optional] : [])]
    .map((dropped) => terms.filter((term) => !dropped.includes(term)))
    .flatMap((kept) => (isQuotient ? [[...kept, 'ratio'], kept] : [kept]))
    .reduce<CatalogueEntry[]>((found, attempt) => (found.length > 0 ? found : entriesCovering(attempt)), []);
}

/** An unknown word is taken for several that lost their spaces, or for one with a wrong letter: `first` says which to try first. */
function readWords(text: string, first: 'joined' | 'misspelt'): ParsedName | null {
  const terms: string[] = [];
  let corrected = false;
  for (const word of wordsOf(text)) {
    const known = isKnownWord(word) ? [termOf(word)] : null;
    const spelt = known ?? (first === 'joined' ? joinedTermsOf(word) : null);
    const correction = spelt ? null : correctedTermOf(word);
    const found = correction === null ? (spelt ?? joinedTermsOf(word)) : [correction];
    if (found === null) return null;
    corrected ||= correction !== null;
    terms.push(...found);
  }
  const entries = entriesFor(terms, namesQuotient(text));
  return entries.length > 0 ? { entries, specimen: specimenIn(terms), corrected } : null;
}

function readText(text: string): ParsedName | null {
  const parsed = readWords(text, 'joined');
  if (parsed) return parsed;
  return readWords(aliasSpeltLike(wordsOf(text)) ?? text, 'misspelt');
}

/** A bracket can be skipped unless it names a test or changes which one is meant. */
function isRemark(bracket: string): boolean {
  if (isUnit(bracket)) return true;
  return !wordsOf(bracket).some((word) => DECISIVE.has(termOf(word))) && readText(bracket) === null;
}

function isUnderstood(remark: string): boolean {
  const words = wordsOf(remark);
  return (
    isUnit(remark) ||
    ABBREVIATION.test(remark) ||
    PROPERTY.test(remark) ||
    words.some((word) => METHODS.has(termOf(word)) || METHOD_ENDING.test(word)) ||
    words.map(termOf).every((term) => FILLERS.has(term) || OPTIONAL.has(term) || specimenIn([term]))
  );
}

function readWithoutRemarks(name: string): ParsedName | null {
  const remarks: readonly string[] = name.match(BRACKETS)?.filter(isRemark) ?? [];
  const bare = remarks.reduce((text, remark) => text.replace(remark, ' '), name).replace(AFFIX, '');
  const parsed = bare === name || ANTIBODY_CLASS.test(bare) ? null : readText(bare);
  if (!parsed) return null;
  const named = specimenIn(wordsOf(name).map(termOf)) ?? parsed.specimen;
  return {
    ...parsed,
    specimen: URINE_AFFIX.test(name) ? 'urine' : named,
    unexplained: remarks.find((remark) => !isUnderstood(remark)),
  };
}

/** The entries that a printed name can stand for, or null if a word outside its brackets is left unexplained. */
export const readName = memoizeByText((name: string): ParsedName | null => {
  if (name.length > MAX_NAME_CHARS) return null;
  const asPrinted = readText(name) ?? readWithoutRemarks(name);
  if (asPrinted) return asPrinted;
  const swapped = withLookalikesSwapped(name);
  const parsed = swapped === name ? null : (readText(swapped) ?? readWithoutRemarks(swapped));
  return parsed && { ...parsed, corrected: true };
});
