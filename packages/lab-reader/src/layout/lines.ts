import type { Page, PlacedWord } from '../pages/page';
import { cellsOf, type Span, spanOf, type Token } from '../tokens/token';
import { tokenize } from '../tokens/tokenize';
import { type LineParts, partsOf } from './lineParts';
import { mendOcr } from './mendOcr';
import { withoutFootnoteMarks } from './tidyWords';

/** How far a word's middle may lie from its neighbour's on one line. */
const SAME_LINE_EMS = 0.45;
const SPACE_EMS = 0.7;

export interface Line extends Span, LineParts {
  readonly page: Page;
  readonly words: readonly PlacedWord[];
  readonly tokens: readonly Token[];
  readonly cells: readonly (readonly Token[])[];
  /** The height of its middle on the page. */
  readonly y: number;
  /** Its font size, the measure of all distances. */
  readonly em: number;
  /** Cut out of running text. */
  readonly isClause: boolean;
}

type Phrase = [PlacedWord, ...PlacedWord[]];

interface GrowingLine {
  readonly words: PlacedWord[];
  y: number;
  em: number;
  right: number;
}

function median(values: readonly number[]): number {
  const [first = 0] = values;
  // On a text layer they are nearly always equal.
  return values.every((value) => value === first)
    ? first
    : (values.toSorted((a, b) => a - b)[values.length >> 1] ?? first);
}

export function lineOf(
  page: Page,
  words: readonly PlacedWord[],
  tokens: readonly Token[],
  isClause = false,
): Line {
  const { left, right } = spanOf(tokens);
  const { lead, label, data } = partsOf(tokens);
  const y = median(tokens.map(({ top, bottom }) => (top + bottom) / 2));
  const em = median(words.map(({ height }) => height));
  return { page, words, tokens, cells: cellsOf(tokens), lead, label, data, left, right, y, em, isClause };
}

const rightOf = (word: PlacedWord): number => word.x + word.width;

function isOverprinted(lineEnd: number, word: PlacedWord): boolean {
  return lineEnd - word.x > Math.min(word.height, 0.6 * word.width);
}

function nearestLine(lines: readonly GrowingLine[], word: PlacedWord): GrowingLine | null {
  const y = word.y + word.height / 2;
  let nearest: GrowingLine | null = null;
  for (const line of lines) {
    const offset = Math.abs(line.y - y);
    if (offset > SAME_LINE_EMS * Math.max(line.em, word.height)) continue;
    if (!isOverprinted(line.right, word) && (!nearest || offset < Math.abs(nearest.y - y))) nearest = line;
  }
  return nearest;
}

/** A word that sits a little high or low breaks its line in two. The two parts still share a middle. */
function rejoin(lines: readonly PlacedWord[][]): PlacedWord[][] {
  const placed = lines.map((words) => ({ words, y: median(words.map((word) => word.y + word.height / 2)) }));
  const whole: typeof placed = [];
  for (const line of placed.sort((a, b) => a.y - b.y)) {
    const last = whole.at(-1);
    const isLevel = last !== undefined && line.y - last.y < SAME_LINE_EMS * (line.words[0]?.height ?? 0);
    const joined = isLevel ? [...last.words, ...line.words].sort((a, b) => a.x - b.x) : [];
    const collides = joined.some(
      (word, index) => index > 0 && isOverprinted(rightOf(joined[index - 1] ?? word), word),
    );
    if (isLevel && !collides) last.words = joined;
    else whole.push(line);
  }
  return whole.map(({ words }) => words);
}

/** Words set together, from the left. No line may take part of one, as large type beside two small lines would. */
function phrasesOf(words: readonly PlacedWord[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (const word of words.toSorted((a, b) => a.y - b.y || a.x - b.x)) {
    const phrase = phrases.at(-1);
    const last = phrase?.at(-1);
    const gap = last?.y === word.y && last.height === word.height ? word.x - rightOf(last) : Infinity;
    if (phrase && gap >= 0 && gap < SPACE_EMS * word.height) phrase.push(word);
    else phrases.push([word]);
  }
  return phrases.sort((a, b) => a[0].x - b[0].x);
}

/** Groups words into lines, from the top. Each line grows from left to right, so it can follow a slight bend. */
export function linesOf(page: Page, words: readonly PlacedWord[]): Line[] {
  const lines: GrowingLine[] = [];
  for (const phrase of phrasesOf(words)) {
    const [word] = phrase;
    const y = word.y + word.height / 2;
    const right = rightOf(phrase.at(-1) ?? word);
    const line = nearestLine(lines, word);
    if (!line) {
      lines.push({ words: phrase, y, em: word.height, right });
      continue;
    }
    line.words.push(...phrase);
    line.right = right;
    // Raised and lowered marks must not lead the line astray.
    if (word.height <= 0.8 * line.em) continue;
    line.y = y;
    line.em = word.height;
  }
  const tidy = page.source === 'ocr' ? mendOcr : withoutFootnoteMarks;
  return rejoin(lines.map((line) => line.words))
    .map(tidy)
    .filter((line) => line.length > 0)
    .map((line) => lineOf(page, line, tokenize(line)))
    .sort((a, b) => a.y - b.y);
}

/** The words that a token was made from. */
export function wordsUnder({ left, right, top, bottom }: Token, page: Page): PlacedWord[] {
  return page.words.filter(
    ({ x, y, width, height }) =>
      x < right && x + width > left && y + height / 2 > top && y + height / 2 < bottom,
  );
}

/** How far one line lies below another, in ems. Endless across pages, and from one panel's foot to the next's head. */
export function emsBelow(upper: Line, lower: Line): number {
  const drop = lower.y - upper.y;
  return upper.page === lower.page && drop >= 0 ? drop / Math.max(upper.em, lower.em) : Infinity;
}

export function emsApart(a: Line, b: Line): number {
  return Math.min(emsBelow(a, b), emsBelow(b, a));
}

export function endsSentence({ tokens }: Line): boolean {
  return tokens.at(-1)?.key.endsWith('.') === true;
}
