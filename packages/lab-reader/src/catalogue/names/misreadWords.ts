import { distance } from 'fastest-levenshtein';

import { remember } from '../../remember';
import { ALIAS_TERMS, FILLERS } from './aliasIndex';
import { stemOf, SYNONYM_STEMS, termOf, termOfStem, termSet } from './terms';
import { DECISIVE_WORDS, LOOKALIKE_WORDS, OPTIONAL_WORDS, OTHER_SPECIMEN_WORDS } from './vocabulary';

const MIN_CORRECTED_CHARS = 7;
const MIN_JOINED_CHARS = 4;
/** "de" and "in" would split almost anything. */
const MIN_JOINED_FILLER_CHARS = 3;
const MAX_WORD_CHARS = 28;

const KNOWN_TERMS: ReadonlySet<string> = new Set([
  ...ALIAS_TERMS,
  ...FILLERS,
  ...SYNONYM_STEMS,
  ...termSet([OPTIONAL_WORDS, DECISIVE_WORDS, OTHER_SPECIMEN_WORDS, LOOKALIKE_WORDS].join(' ')),
]);
const LONG_TERMS = [...KNOWN_TERMS].filter((term) => term.length >= MIN_CORRECTED_CHARS - 1);

function isPiece(piece: string, term: string): boolean {
  return KNOWN_TERMS.has(term) && (piece.length >= MIN_JOINED_FILLER_CHARS || !FILLERS.has(term));
}

/** A word's term, or the fewest known terms that spell it when OCR has lost the spaces. Null if it is unknown. */
export const knownTermsOf = remember((word: string): readonly string[] | null => {
  const whole = termOf(word);
  if (KNOWN_TERMS.has(whole)) return [whole];
  if (word.length < MIN_JOINED_CHARS || /\d/.test(word)) return null;

  const splits = new Map<number, string[]>([[0, []]]);
  for (let start = 0; start < word.length; start += 1) {
    const before = splits.get(start);
    if (!before) continue;
    for (let end = start + 1; end <= Math.min(word.length, start + MAX_WORD_CHARS); end += 1) {
      if (before.length + 1 >= (splits.get(end)?.length ?? Infinity)) continue;
      const piece = word.slice(start, end);
      const term = termOf(piece);
      if (isPiece(piece, term)) splits.set(end, [...before, term]);
    }
  }
  const terms = splits.get(word.length);
  // Any word can be spelt from single letters and pairs.
  return terms && terms.length <= Math.max(2, word.length / 3) && new Set(terms).size > 1 ? terms : null;
});

/** The one known term that is a single letter away from a long word. */
export const correctedTermOf = remember((word: string): string | null => {
  if (word.length < MIN_CORRECTED_CHARS) return null;
  const stem = stemOf(word);
  const near = LONG_TERMS.filter(
    (term) => Math.abs(term.length - stem.length) <= 1 && distance(term, stem) === 1,
  );
  const [only, ...others] = new Set(near.map(termOfStem));
  return others.length === 0 ? (only ?? null) : null;
});

/** Undoes OCR's swaps of letters and digits that look alike: "Hemog1obin", "lron", "HbAlc". */
export function withLookalikesSwapped(name: string): string {
  return name
    .replace(/(?<=\p{L}{2})0(?!\d)|(?<!\d)0(?=\p{L})/gu, 'o')
    .replace(/(?<=\p{L}{4})1(?!\d)|(?<=\p{L})1(?=\p{L}{2})/gu, 'l')
    .replace(/\bl(?=[gnrNG])/g, 'I')
    .replace(/(?<=A)[lI](?=[cC]\b)|(?<=B)[lI](?=2)/g, '1')
    .replace(/(?<=\p{Ll})I(?=\p{Ll}|\b)/gu, 'l')
    .replace(/rn/g, 'm');
}
