const WITHOUT_DECOMPOSITION: Readonly<Record<string, string>> = {
  ß: 's',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  œ: 'e',
  æ: 'a',
};

function foldLetter(letter: string): string {
  const base = letter.normalize('NFD').toLowerCase().charAt(0);
  return WITHOUT_DECOMPOSITION[base] ?? base;
}

/**
 * Lower case without accents, which is how all the vocabulary is written. It keeps the text's length, so that a
 * place in the one is the same place in the other.
 */
export function keyOf(text: string): string {
  return text.replace(/[\u00c0-\u052f\u1e00-\u1eff]/g, foldLetter).toLowerCase();
}

/** A pattern for any of a list of patterns separated by commas. Spaces are optional, since OCR loses them. */
export function anyOf(list: string): string {
  const phrases = list.trim().split(/,\s+/);
  return `(?:${phrases.map((phrase) => phrase.replaceAll(' ', ' ?')).join('|')})`;
}

/** Matches a key that is one of the phrases and nothing more. */
export function exactly(list: string): RegExp {
  return new RegExp(`^${anyOf(list)}$`);
}

/** Matches a key that begins with one of the phrases, as whole words. */
export function startingWith(list: string): RegExp {
  return new RegExp(`^[^a-z0-9]*${anyOf(list)}(?![a-z])`);
}

/** Matches a key that holds one of the phrases, as whole words. */
export function containing(list: string, flags = ''): RegExp {
  return new RegExp(`(?<![a-z])${anyOf(list)}(?![a-z])`, flags);
}
