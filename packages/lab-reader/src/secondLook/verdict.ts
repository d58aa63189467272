import type { PlacedWord } from '../pages/page';
import type { Cell } from './cells';
import type { Spot } from './locateCell';
import { byShape, likelyTexts, type Views } from './spellings';

/** What a cell says after a second look. */
export type Verdict = Pick<PlacedWord, 'text' | 'confidence' | 'rivals' | 'isInferred'>;

/** Null leaves the cell as it was first read. */
export type Judge = (views: Views, cell: Cell, spot: Spot) => Verdict | null;

/** What the network itself proposes for a cell, without the characters that share its word. */
export function proposals(views: Views, { before, after }: Spot, keepsSpaces = false): string[] {
  const inside = (text: string): string[] => {
    const [start, end] = [before.length, text.length - after.length];
    const isFramed = byShape(text.slice(0, start) + text.slice(end)) === byShape(before + after);
    return isFramed && end > start ? [text.slice(start, end)] : [];
  };
  return [...new Set(views.flatMap((steps) => likelyTexts(steps, keepsSpaces)).flatMap(inside))];
}
