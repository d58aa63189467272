import type { PlacedWord } from '../pages/page';
import { withBloodGroupJoined } from './bloodGroups';
import { scan, type Scanned } from './scan';
import type { Token } from './token';

/** Wider than a space in any font, monospace included. */
const CELL_GAP_EMS = 0.85;
/** A range aligned on its dash may have a cell's gap inside it, but no token has one this wide. */
const WIDE_GAP_EMS = 3;

/** Words with no wide gap between them, as one text with tabs between its cells. */
interface Stretch {
  text: string;
  readonly words: PlacedWord[];
}

function gapEms(before: PlacedWord, word: PlacedWord): number {
  return (word.x - before.x - before.width) / Math.min(before.height, word.height);
}

function separator(before: PlacedWord, word: PlacedWord): string {
  if (word.x < before.x) return '\n';
  // OCR measures from ink to ink, which makes a monospace font's spaces wider than they are.
  const letters = Math.max(before.text.length + word.text.length, 5);
  const letterEms = word.confidence < 1 ? (before.width + word.width) / letters / word.height : 0;
  const spaceLetters = /[:,;]$/.test(before.text) ? 2.2 : 1.6;
  return gapEms(before, word) > Math.max(CELL_GAP_EMS, spaceLetters * letterEms) ? '\t' : ' ';
}

function stretchesOf(words: readonly PlacedWord[]): Stretch[] {
  const stretches: Stretch[] = [];
  for (const word of words) {
    const stretch = stretches.at(-1);
    const before = stretch?.words.at(-1);
    if (stretch && before && gapEms(before, word) <= WIDE_GAP_EMS) {
      stretch.text += separator(before, word) + word.text;
      stretch.words.push(word);
    } else {
      stretches.push({ text: (stretch ? '\t' : '') + word.text, words: [word] });
    }
  }
  return stretches;
}

/** Finds where a token lies, from the word that starts at `offset` on. A word's letters count as equally wide. */
function place(scanned: Scanned, words: readonly PlacedWord[], firstWord: number, offset: number): Token {
  const { kind, text, key, figures, comparator, gap, start, end } = scanned;
  const token = {
    kind,
    text,
    key,
    figures,
    comparator,
    gap,
    left: Infinity,
    right: -Infinity,
    top: Infinity,
    bottom: -Infinity,
    confidence: 1,
  };
  for (let index = firstWord, at = offset; at < end; index++) {
    const word = words[index];
    if (!word) break;
    const letterWidth = word.width / word.text.length;
    token.left = Math.min(token.left, word.x + Math.max(0, start - at) * letterWidth);
    token.right = Math.max(token.right, word.x + Math.min(word.text.length, end - at) * letterWidth);
    token.top = Math.min(token.top, word.y);
    token.bottom = Math.max(token.bottom, word.y + word.height);
    token.confidence = Math.min(token.confidence, word.confidence);
    at += word.text.length + 1;
  }
  return token;
}

/** The tokens of some words in reading order, each with its place on the page. */
export function tokenize(line: readonly PlacedWord[]): Token[] {
  const tokens: Token[] = [];
  let followsNumber = false;
  for (const { text, words } of stretchesOf(line)) {
    let index = 0;
    let offset = text.startsWith('\t') ? 1 : 0;
    for (const scanned of scan(text, followsNumber)) {
      while (offset + (words[index]?.text.length ?? Infinity) < scanned.start) {
        offset += (words[index++]?.text.length ?? 0) + 1;
      }
      tokens.push(place(scanned, words, index, offset));
      followsNumber ||= scanned.kind === 'number';
    }
  }
  return withBloodGroupJoined(tokens);
}
