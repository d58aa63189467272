import { FOREIGN, type Step } from './letterChances';

export interface Letter {
  readonly text: string;
  /** Where along the strip the network saw it, in pixels. */
  readonly x: number;
  readonly confidence: number;
  /** How strongly the network saw a space since the letter before, from 0 to 1. */
  readonly spaceBefore: number;
}

interface Verdict {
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

function verdictOn(step: Step): Verdict {
  const ranked = step.filter(([text, chance]) => text !== FOREIGN && chance > 0.001);
  const text = ranked[0]?.[0] ?? '';
  const chance = ranked.reduce(
    (total, other) => total + (shapeOf(other[0]) === shapeOf(text) ? other[1] : 0),
    0,
  );
  const visible = ranked.find(([candidate]) => candidate.trim() !== '') ?? ['', 0];
  const space = ranked.find(([candidate]) => candidate === ' ')?.[1] ?? 0;
  return { text: text.trim(), chance: Math.min(1, chance), space, visible };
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

/** Greedy CTC decoding: the likeliest character at each step along a strip. */
export function decodeLetters(steps: readonly Step[], stepPixels: number): Letter[] {
  const letters: Letter[] = [];
  const misses: Letter[] = [];
  let [previous, spaceBefore] = ['', 0];
  steps.forEach((step, i) => {
    const { text, chance, space, visible } = verdictOn(step);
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
