import { mean } from 'd3-array';

import { FOREIGN, NEGLIGIBLE, type Step } from '../ocr/letterChances';

/** What the recogniser saw in one cell, each time that it was shown it. */
export type Views = readonly (readonly Step[])[];

/** Gives characters that print alike one form. Those that it makes '' count as nothing. */
export type Fold = (text: string) => string;

const BEAM_WIDTH = 16;
const WORTH_FOLLOWING = 0.004;
/** The chance of a character that the network didn't weigh at all. */
const UNSEEN = NEGLIGIBLE / 2;

interface Path {
  /** The chances of having spelt a text with a pause after it, and with its last character still held. */
  paused: number;
  held: number;
}

const chanceOf = ({ paused, held }: Path): number => paused + held;

/** The likeliest texts for a strip, the best first, by CTC prefix beam search. */
export function likelyTexts(steps: readonly Step[], keepsSpaces = false): string[] {
  let beam: [string, Path][] = [['', { paused: 1, held: 0 }]];
  for (const step of steps) {
    const next = new Map<string, Path>();
    const add = (text: string, state: keyof Path, chance: number): void => {
      const path = next.get(text) ?? { paused: 0, held: 0 };
      path[state] += chance;
      next.set(text, path);
    };
    for (const [letter, chance] of step.filter(([, each], rank) => rank === 0 || each > WORTH_FOLLOWING)) {
      const isPause = letter === '' || letter === FOREIGN || (letter === ' ' && !keepsSpaces);
      for (const [text, path] of beam) {
        const repeats = !isPause && text.endsWith(letter);
        if (repeats) add(text, 'held', path.held * chance);
        if (isPause) add(text, 'paused', chanceOf(path) * chance);
        else add(text + letter, 'held', (repeats ? path.paused : chanceOf(path)) * chance);
      }
    }
    if (next.size > 0) beam = [...next].sort((a, b) => chanceOf(b[1]) - chanceOf(a[1])).slice(0, BEAM_WIDTH);
  }
  return beam.map(([text]) => text.trim());
}

/** The CTC forward sum: the logarithm of the chance that the steps spell these characters, however they are spread. */
function logChanceOf(letters: readonly string[], steps: readonly ReadonlyMap<string, number>[]): number {
  // Even states are the pauses around the letters.
  const states = new Float64Array(2 * letters.length + 1).fill(1, 0, 1);
  for (const step of steps) {
    const pause = step.get('') ?? UNSEEN;
    for (let state = states.length - 1; state >= 0; state--) {
      const letter = state % 2 === 1 ? letters[state >> 1] : undefined;
      const maySkipPause = letter !== undefined && letter !== letters[(state >> 1) - 1];
      const arriving =
        (states[state] ?? 0) + (states[state - 1] ?? 0) + (maySkipPause ? (states[state - 2] ?? 0) : 0);
      states[state] = arriving * (letter === undefined ? pause : (step.get(letter) ?? UNSEEN));
    }
  }
  return Math.log((states.at(-1) ?? 0) + (states.at(-2) ?? 0) + Number.MIN_VALUE);
}

/** Scores any text against the network's own letter chances: the mean logarithm of its chance over the views. */
export function scorerOf(views: Views, fold: Fold): (text: string) => number {
  const folded = views.map((steps) =>
    steps.map((step) => {
      const chances = new Map<string, number>();
      for (const [text, chance] of step) chances.set(fold(text), (chances.get(fold(text)) ?? 0) + chance);
      return chances;
    }),
  );
  return (text) => {
    const letters = [...text].flatMap((letter) => [...fold(letter)]);
    return mean(folded, (steps) => logChanceOf(letters, steps)) ?? -Infinity;
  };
}

/** Letter case, accents, spaces and the sign of a power make no difference, nor do l, I and 1, or O and 0. */
export const byShape: Fold = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}\s^*]/gu, '')
    .replace(/[I1|]/g, 'l')
    .toLowerCase()
    .replace(/[0×μ]/g, (sign) => ({ 0: 'o', '×': 'x' })[sign] ?? 'u');
