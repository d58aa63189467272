import { foldText, memoizeByText } from '@steadwell/domain/text';

import { SYNONYMS, wordsIn } from './vocabulary';

/** Shorter words are abbreviations, in which every letter counts. */
const MIN_STEMMED_CHARS = 6;

const SYMBOLS: Readonly<Record<string, string>> = {
  α: ' alpha ',
  β: ' beta ',
  γ: ' gamma ',
  œ: 'oe',
  ı: 'i',
  ł: 'l',
  ß: 'ss',
  '++': ' 2 ',
};
const SOUNDS: Readonly<Record<string, string>> = {
  ae: 'e',
  oe: 'e',
  ph: 'f',
  th: 't',
  ch: 'c',
  ct: 't',
  kt: 't',
  y: 'i',
  k: 'c',
  z: 'c',
};

/** Evens out how related languages spell one word: leukocytes, Leukozyten, leucócitos and leucociti. */
export function stemOf(word: string): string {
  // As "calium", potassium would be one lost letter away from calcium.
  if (word.length < MIN_STEMMED_CHARS || word === 'kalium') return word;
  return word
    .replace(/ham(?=[oa])/, 'hem')
    .replace(/ae|oe|ph|th|ch|[ck]t|[ykz]/g, (sound) => SOUNDS[sound] ?? sound)
    .replace(/^h(?=[aeiou])|(.)(?=\1)/g, '')
    .replace(/(?<=.{5})(?:en|[aeio]s?|s)$/, '');
}

const TERM_BY_STEM = new Map(
  SYNONYMS.flatMap((line) => {
    const stems = wordsIn(line).map(stemOf);
    return stems.map((stem): [string, string] => [stem, stems[0] ?? stem]);
  }),
);

/** The form in which a word is compared. */
export const termOf = memoizeByText((word: string): string => {
  const stem = stemOf(word);
  return TERM_BY_STEM.get(stem) ?? stem;
});

export function termSet(list: string): ReadonlySet<string> {
  return new Set(wordsIn(list).map(termOf));
}

/** Runs of letters or of digits, so that "B12", "B-12" and "B 12" agree, as do "S.G.O.T." and "SGOT". */
export const wordsOf = memoizeByText((name: string): readonly string[] => {
  const text = foldText(name.replace(/(?<=\p{Ll}{4})(?=\p{Lu})/gu, ' '))
    .replace(/(?<![a-z])ß/g, ' beta ')
    .replace(/[αβγœıłß]|\+\+/g, (symbol) => SYMBOLS[symbol] ?? symbol)
    .replace(/(?<!\b[a-z]\.)\bi\. ?[spb]\b/, ' serum ')
    .replace(/\bi\. ?u\b/, ' urine ')
    .replace(/\b(?:w\/|with )? ?(?:reflex|rfx)\b.*|(?:\/|per) ?1[.,]73.*/, '')
    .replace(/\b(?:[01]?\d|2[0-3]):[0-5]\d\b|\b\d\d? ?(?=[ap]m\b)/, ' ')
    // When a medicine's level was taken. The steps of a glucose test come sooner.
    .replace(/\b(?:(?:[4-9]|[12]\d)[ -]?h[a-z]*[ -](?:post|after)|pre)[ -]?(?:dose|ingestion)/, ' ')
    .replace(/\b[a-z](?:\. ?[a-z]\b)+/g, (dotted) => dotted.replace(/[. ]/g, ''))
    .replace(/\b(?:[2-5](?:nd|rd|th|a|e|eme)?\.? ?gen[a-z]*|a (?=jeun|digiuno)|[dl]['’])|['’]s\b/g, ' ');
  return text.match(/\p{L}+|\d+/gu) ?? [];
});
