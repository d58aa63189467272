import { mean } from 'd3-array';

import type { PlacedWord } from '../pages/page';
import type { Letter } from './decodeLetters';
import { centreOf, contains, grow } from './frame';

const SMUDGE_CONFIDENCE = 0.4;
const STRAY_CONFIDENCE = 0.8;
const STRAY_FIGURE_CONFIDENCE = 0.45;

/** Poor print has a doubtful letter or two. In a shaded bar or a picture, all of them are guesses. */
export function isTexture(letters: readonly Letter[], likely: boolean): boolean {
  return (mean(letters, (letter) => letter.confidence) ?? 0) < (likely ? 0.52 : 0.65);
}

/**
 * What specks, icons and the corners of a table read as. Where text was not likely anyway, the bar is higher.
 * It is lowest for whatever could be a figure or a flag.
 */
export function isSmudge({ text, confidence }: PlacedWord, likely: boolean): boolean {
  if (/^["'`_|!·]+$/.test(text)) return true;
  if (likely) return confidence < SMUDGE_CONFIDENCE && /^[^\d<>≤≥%HL-]$/.test(text);
  if (/^([<>-]?\d[\d.,]*|[<>≤≥%HL-])$/.test(text)) return confidence < STRAY_FIGURE_CONFIDENCE;
  return confidence < STRAY_CONFIDENCE || !/[\p{L}\p{N}*+↑↓]/u.test(text);
}

/** Overlapping lines read the same ink twice. The surer reading stays. */
export function withoutRepeats(words: readonly PlacedWord[]): PlacedWord[] {
  const kept: PlacedWord[] = [];
  for (const word of words.toSorted((a, b) => b.confidence * b.text.length - a.confidence * a.text.length)) {
    const centre = centreOf(word);
    const repeats = (other: PlacedWord): boolean =>
      contains(grow(other, 0, other.text === word.text ? 0.15 * other.height : -0.1 * other.height), centre);
    if (!kept.some(repeats)) kept.push(word);
  }
  return kept;
}
