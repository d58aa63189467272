/** The characters that the recogniser weighed at one step along a strip, the likeliest first. '' is "nothing here". */
export type Step = readonly (readonly [text: string, chance: number])[];

/** What each of the network's classes reads as. */
export type Alphabet = readonly string[];

/** Stands for any character of a script that the reader doesn't read. */
export const FOREIGN = '\ufffd';

const LOOK_ALIKES: Readonly<Record<string, string>> = {
  一: '-',
  '—': '-',
  '–': '-',
  '─': '-',
  '∶': ':',
  '。': '.',
  '、': ',',
  '〈': '<',
  '〉': '>',
  '《': '<',
  '》': '>',
  '【': '[',
  '】': ']',
  '‘': "'",
  '’': "'",
  '´': "'",
  '“': '"',
  '”': '"',
  '²': '^2',
  '³': '^3',
  Ο: 'O',
};

/** The bundled network also knows 6,300 Chinese characters, and sees them in smudges and logos. */
const RULED_OUT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/u;
export const NEGLIGIBLE = 0.0002;

/** PaddleOCR's classes are a blank, the dictionary's lines, and a space. */
export function alphabetOf(dictionary: string): Alphabet {
  const characters = dictionary
    .replace(/\r?\n$/, '')
    .split(/\r?\n/)
    .map((character) => LOOK_ALIKES[character] ?? character.normalize('NFKC'));
  return ['', ...characters.map((character) => (RULED_OUT.test(character) ? FOREIGN : character)), ' '];
}

/** Classes that read alike, such as full-width and plain brackets, pool their chances. */
export function stepOf(chances: Float32Array, alphabet: Alphabet): Step {
  const pooled = new Map<string, number>();
  for (let i = 0; i < chances.length; i++) {
    const chance = chances[i] ?? 0;
    const text = chance > NEGLIGIBLE ? alphabet[i] : undefined;
    if (text !== undefined) pooled.set(text, (pooled.get(text) ?? 0) + chance);
  }
  return [...pooled].sort((a, b) => b[1] - a[1]);
}
