import { foldText, memoizeByText } from '@steadwell/domain/text';
import { distance } from 'fastest-levenshtein';

import { CATALOGUE } from '../entries';
import { ALIAS_WORDS, FILLERS } from './aliasIndex';
import { stemOf, termOf } from './terms';
import {
  DECISIVE_WORDS,
  FILLER_WORDS,
  LOOKALIKE_WORDS,
  OPTIONAL_WORDS,
  OTHER_SPECIMEN_WORDS,
  SYNONYMS,
  wordsIn,
} from './vocabulary';

const MIN_CORRECTED_CHARS = 7;
const MIN_JOINED_CHARS = 4;
/** "de" and "in" would split almost anything. */
const MIN_JOINED_FILLER_CHARS = 3;
const MAX_WORD_CHARS = 28;

const KNOWN_WORDS = [
  ...new Set([
    ...ALIAS_WORDS,
    ...[
      ...SYNONYMS,
      FILLER_WORDS,
      OPTIONAL_WORDS,
      DECISIVE_WORDS,
      OTHER_SPECIMEN_WORDS,
      LOOKALIKE_WORDS,
    ].flatMap(wordsIn),
  ]),
];
const KNOWN_TERMS: ReadonlySet<string> = new Set(KNOWN_WORDS.map(termOf));
const LONG_WORDS = KNOWN_WORDS.filter((word) => word.length >= MIN_CORRECTED_CHARS).map((word) => ({
  word,
  stem: stemOf(word),
}));

const PIECES: ReadonlySet<string> = new Set(
  KNOWN_WORDS.flatMap((word) => [word, word.replace('haem', 'hem'), word.replace('leuk', 'leuc')])
    .flatMap((word) => [word, word.replace(/(?<=.{6})s$/, '')])
    .filter((word) => word.length >= MIN_JOINED_FILLER_CHARS || !FILLERS.has(word)),
);

export function isKnownWord(word: string): boolean {
  return KNOWN_TERMS.has(termOf(word));
}

/** The fewest known terms that spell a word when OCR has lost the spaces between them. */
export const joinedTermsOf = memoizeByText((word: string): readonly string[] | null => {
  if (word.length < MIN_JOINED_CHARS || /\d/.test(word)) return null;

  const splits = new Map<number, string[]>([[0, []]]);
  for (let start = 0; start < word.length; start += 1) {
    const before = splits.get(start);
    if (!before) continue;
    for (let end = start + 1; end <= Math.min(word.length, start + MAX_WORD_CHARS); end += 1) {
      if (before.length + 1 >= (splits.get(end)?.length ?? Infinity)) continue;
      const piece = word.slice(start, end);
      if (PIECES.has(piece)) splits.set(end, [...before, termOf(piece)]);
    }
  }
  const terms = splits.get(word.length);
  // Any word can be spelt from single letters and pairs.
  return terms && terms.length <= Math.max(2, word.length / 3) && new Set(terms).size > 1 ? terms : null;
});

function isOneApart(one: string, other: string): boolean {
  // One edit can't change both ends, and looking at the ends spares nearly every full comparison.
  const sharesAnEnd = one[0] === other[0] || one.at(-1) === other.at(-1);
  return Math.abs(one.length - other.length) <= 1 && sharesAnEnd && distance(one, other) === 1;
}

/** The one known term that is a single letter away from a long word, as it is spelt or else as it sounds. */
export const correctedTermOf = memoizeByText((word: string): string | null => {
  if (word.length < MIN_CORRECTED_CHARS) return null;
  const stem = stemOf(word);
  const spelt = LONG_WORDS.filter((known) => isOneApart(known.word, word));
  const near = spelt.length > 0 ? spelt : LONG_WORDS.filter((known) => isOneApart(known.stem, stem));
  const [only, ...others] = new Set(near.map((known) => termOf(known.word)));
  return others.length === 0 ? (only ?? null) : null;
});

const lettersOf = (name: string): string => foldText(name).replace(/[^\p{L}\d]/gu, '');
let printedNames: readonly (readonly [name: string, letters: string])[] | undefined;

/** The catalogue's names that differ from a text in at most about a third of their letters. */
export function namesNear(text: string): string[] {
  printedNames ??= CATALOGUE.flatMap(({ name, aliases }) => [name, ...aliases]).map((name) => [
    name,
    lettersOf(name),
  ]);
  const read = lettersOf(text);
  const slack = Math.ceil(read.length / 3);
  return printedNames
    .filter(
      ([, letters]) => Math.abs(letters.length - read.length) <= slack && distance(letters, read) <= slack,
    )
    .map(([name]) => name);
}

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
