export interface Letter {
  readonly text: string;
  /** Where along the strip the network saw it, in pixels. */
  readonly x: number;
  readonly confidence: number;
  /** How strongly the network saw a space since the letter before, from 0 to 1. */
  readonly spaceBefore: number;
}

/** What each of the network's classes reads as: '' for "nothing here", null for a character ruled out. */
export type Alphabet = readonly (string | null)[];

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
const NEGLIGIBLE = 0.001;

/** PaddleOCR's classes are a blank, the dictionary's lines, and a space. */
export function alphabetOf(dictionary: string): Alphabet {
  const characters = dictionary
    .replace(/\r?\n$/, '')
    .split(/\r?\n/)
    .map((character) => LOOK_ALIKES[character] ?? character.normalize('NFKC'));
  return ['', ...characters.map((character) => (RULED_OUT.test(character) ? null : character)), ' '];
}

interface Step {
  readonly text: string;
  readonly chance: number;
  readonly space: number;
  /** The likeliest visible character, even where "nothing here" won. */
  readonly visible: readonly [text: string, chance: number];
}

/** Wavering between `c` and `C`, `l` and `I`, or point and comma is no doubt: the row settles those. */
function shapeOf(text: string): string {
  return text.replace('I', 'l').replace('×', 'x').replace(',', '.').normalize('NFD').charAt(0).toLowerCase();
}

/** Classes that read alike, such as full-width and plain brackets, pool their chances. */
function readStep(chances: Float32Array, alphabet: Alphabet): Step {
  const pooled = new Map<string, number>();
  for (let i = 0; i < chances.length; i++) {
    const chance = chances[i] ?? 0;
    const text = chance > NEGLIGIBLE ? alphabet[i] : null;
    if (text != null) pooled.set(text, (pooled.get(text) ?? 0) + chance);
  }
  const ranked = [...pooled].sort((a, b) => b[1] - a[1]);
  const text = ranked[0]?.[0] ?? '';
  const chance = ranked.reduce(
    (total, other) => total + (shapeOf(other[0]) === shapeOf(text) ? other[1] : 0),
    0,
  );
  const visible = ranked.find(([candidate]) => candidate.trim() !== '') ?? ['', 0];
  return { text: text.trim(), chance: Math.min(1, chance), space: pooled.get(' ') ?? 0, visible };
}

/** A character that nearly won between two others, often a decimal point, casts doubt on both. */
function withNearMisses(letters: readonly Letter[], misses: readonly Letter[]): Letter[] {
  return letters.map((letter, i) => {
    const doubts = misses.filter((miss) => {
      const other = letters[miss.x < letter.x ? i - 1 : i + 1];
      const adjacent = !other || (miss.x - letter.x) * (miss.x - other.x) < 0;
      return adjacent && miss.text !== letter.text && miss.text !== other?.text;
    });
    return {
      ...letter,
      confidence: Math.min(letter.confidence, ...doubts.map((miss) => 1 - miss.confidence)),
    };
  });
}

/** Greedy CTC decoding of one row of class chances for each step along a strip. */
export function decodeLetters(
  steps: readonly Float32Array[],
  stepPixels: number,
  alphabet: Alphabet,
): Letter[] {
  const letters: Letter[] = [];
  const misses: Letter[] = [];
  let [previous, spaceBefore] = ['', 0];
  steps.forEach((chances, i) => {
    const { text, chance, space, visible } = readStep(chances, alphabet);
    const x = (i + 0.5) * stepPixels;
    const held = text !== '' && text === previous ? letters.pop() : undefined;
    previous = text;
    if (held) {
      letters.push({ ...held, x: held.x + stepPixels / 2, confidence: Math.max(held.confidence, chance) });
    } else if (text !== '') {
      letters.push({ text, x, confidence: chance, spaceBefore });
      spaceBefore = 0;
    } else {
      spaceBefore = Math.max(spaceBefore, space);
      if (visible[1] > 0.1) misses.push({ text: visible[0], x, confidence: visible[1], spaceBefore });
    }
  });
  return withNearMisses(letters, misses);
}
