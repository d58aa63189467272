import { foldText, memoizeByText } from '@steadwell/domain/text';
import { distance } from 'fastest-levenshtein';

import brands from './brands.json';
import { CLASSES } from './classes';
import genericNames from './genericNames.json';
import { OTHER_NAMES } from './otherNames';

const MAX_NAME_WORDS = 4;
/** In a shorter name, one wrong letter may well make another medicine. */
const MIN_LETTERS_FOR_TYPO = 8;
/** Straight after another ingredient these name its salt, as in losartan potassium. */
const WITH_SALT =
  /\b(?![a-z]+ium )([a-z]{6,}) (?:calcium|magnesium|potassium|zinc)\b(?! (?:carb|chlor|citr|ox))/g;

/** Evens out how languages spell one name: levothyroxine, Levothyroxin, levotiroxina. */
function stemOf(word: string): string {
  if (word.length < 6) return word;
  return word
    .replace(/ph/g, 'f')
    .replace(/([tc])h/g, '$1')
    .replace(/y/g, 'i')
    .replace(/(.)\1/g, '$1')
    .replace(/[aeo]?s?$/, '');
}

function wordsOf(text: string): string[] {
  return text.match(/[a-z]\d+|[a-z]+|\d+/g) ?? [];
}

function keyOf(name: string): string {
  return wordsOf(foldText(name)).map(stemOf).join(' ');
}

function buildIndex(): Map<string, readonly string[]> {
  const index = new Map<string, readonly string[]>();
  const learn = (name: string): readonly string[] => {
    const ingredients = index.get(keyOf(name)) ?? [name.toLowerCase()];
    index.set(keyOf(name), ingredients);
    return ingredients;
  };
  const named = [
    ...Object.entries(OTHER_NAMES),
    ...genericNames.map((name) => [name, []] as const),
    ...Object.entries(brands).map(([brand, contents]) => [contents, [brand]] as const),
  ];
  for (const [contents, names] of named) {
    const ingredients = contents.split('/').flatMap(learn);
    for (const name of names) index.set(keyOf(name), ingredients);
  }
  return index;
}

let builtIndex: ReadonlyMap<string, readonly string[]> | undefined;

/** One letter is wrong, or in the wrong place. */
function isTypo(a: string, b: string): boolean {
  const edits = distance(a, b);
  return edits === 1 || (edits === 2 && [...a].sort().join('') === [...b].sort().join(''));
}

function unlistedWord(word: string, index: NonNullable<typeof builtIndex>): readonly string[] {
  const stem = stemOf(word);
  const isNear = (key: string): boolean =>
    key[0] === stem[0] && Math.max(key.length, stem.length) >= MIN_LETTERS_FOR_TYPO && isTypo(key, stem);
  const [near, rival] = stem.length >= MIN_LETTERS_FOR_TYPO - 1 ? [...index.keys()].filter(isNear) : [];
  if (near !== undefined && rival === undefined) return index.get(near) ?? [];
  return Object.values(CLASSES).some(({ ingredients }) => ingredients.test(word)) ? [word] : [];
}

/**
 * The active ingredients in a name as a patient types it, in lower case and under one name each: "Tylenol 500mg" gives
 * paracetamol. Empty for a name that is not known.
 */
export const ingredientsOf = memoizeByText((typed): readonly string[] => {
  const index = (builtIndex ??= buildIndex());
  const withoutSalt = (both: string, owner: string): string => (index.has(stemOf(owner)) ? owner : both);
  const words = wordsOf(foldText(typed).replace(WITH_SALT, withoutSalt));
  const stems = words.map(stemOf);
  const found: string[] = [];
  for (let at = 0; at < words.length;) {
    let length = Math.min(MAX_NAME_WORDS, words.length - at);
    const listed = (): readonly string[] | undefined => index.get(stems.slice(at, at + length).join(' '));
    while (length > 1 && !listed()) length--;
    found.push(...(listed() ?? unlistedWord(words[at] ?? '', index)));
    at += length;
  }
  return [...new Set(found)];
});

/** What two medicines both contain, which would double its dose. */
export function sharedIngredients(a: string, b: string): string[] {
  return ingredientsOf(a).filter((ingredient) => ingredientsOf(b).includes(ingredient));
}

export function knownIngredients(): string[] {
  return [...new Set([...(builtIndex ??= buildIndex()).values()].flat())].sort();
}
