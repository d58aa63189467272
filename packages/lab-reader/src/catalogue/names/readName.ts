import { remember } from '../../remember';
import { isUnit } from '../../units';
import type { CatalogueEntry } from '../entries';
import type { Specimen } from '../entry';
import { entriesCovering } from './aliasIndex';
import { correctedTermOf, knownTermsOf, withLookalikesSwapped } from './misreadWords';
import { termOf, termSet, wordsOf } from './terms';
import { DECISIVE_WORDS, OPTIONAL_WORDS, OTHER_SPECIMEN_WORDS } from './vocabulary';

/** What a printed name says before its unit and section are looked at. */
export interface NameReading {
  readonly entries: readonly CatalogueEntry[];
  readonly specimen: Specimen | null;
  readonly corrected: boolean;
}

const MAX_NAME_CHARS = 140;
const OPTIONAL = termSet(OPTIONAL_WORDS);
const DECISIVE = termSet(DECISIVE_WORDS);
const OTHER_SPECIMENS = termSet(OTHER_SPECIMEN_WORDS);
const BRACKETS = /[([][^()[\]]*(?:[)\]]|$)/g;
const QUOTIENT = /[\p{L}\d.)] ?[/:] ?\p{L}/u;

function specimenIn(terms: readonly string[]): Specimen | null {
  if (terms.some((term) => OTHER_SPECIMENS.has(term))) return 'other';
  if (terms.includes('urine')) return 'urine';
  if (terms.includes('stool')) return 'stool';
  // "Blood" is no sign, since urine is tested for blood and for red blood cells.
  return terms.includes('serum') ? 'blood' : null;
}

function readWords(text: string): NameReading | null {
  const terms: string[] = [];
  let corrected = false;
  for (const word of wordsOf(text)) {
    const known = knownTermsOf(word);
    const found = known ?? correctedTermOf(word);
    if (found === null) return null;
    corrected ||= known === null;
    terms.push(...[found].flat());
  }
  const optional = terms.filter((term) => OPTIONAL.has(term));
  const entries = [[], ...optional.map((term) => [term]), optional]
    .map((dropped) => terms.filter((term) => !dropped.includes(term)))
    .flatMap((kept) => (QUOTIENT.test(text) ? [[...kept, 'ratio'], kept] : [kept]))
    .reduce<CatalogueEntry[]>((found, attempt) => (found.length > 0 ? found : entriesCovering(attempt)), []);
  return entries.length > 0 ? { entries, specimen: specimenIn(terms), corrected } : null;
}

/** A bracket is a remark, such as a method or a unit, unless it names a test or changes which one is meant. */
function isRemark(bracket: string): boolean {
  const words = wordsOf(bracket);
  if (isUnit(bracket)) return true;
  return !words.some((word) => DECISIVE.has(termOf(word))) && readWords(bracket) === null;
}

function withoutRemarks(name: string): string {
  return name
    .replace(BRACKETS, (bracket) => (isRemark(bracket) ? ' ' : bracket))
    .replace(/^\s*(?:\d{1,2}[.)] |(?:f?[SPBU]|Sr|Se)(?:[-.] ?| ))(?=\p{L})|, ?[SPBU]\s*$/u, '');
}

function readPrinted(name: string): NameReading | null {
  const whole = readWords(name);
  if (whole) return whole;
  const bare = withoutRemarks(name);
  const reading = bare === name ? null : readWords(bare);
  if (!reading) return null;
  const inUrine = /^\s*U[-. ]|[,(] ?U\)?\s*$/.test(name);
  return {
    ...reading,
    specimen: inUrine ? 'urine' : (specimenIn(wordsOf(name).map(termOf)) ?? reading.specimen),
  };
}

/** The entries that a printed name can stand for, or null if a word of it is left unexplained. */
export const readName = remember((name: string): NameReading | null => {
  if (name.length > MAX_NAME_CHARS) return null;
  const asPrinted = readPrinted(name);
  if (asPrinted) return asPrinted;
  const swapped = withLookalikesSwapped(name);
  const reading = swapped === name ? null : readPrinted(swapped);
  return reading && { ...reading, corrected: true };
});
