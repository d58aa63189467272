import { extent, least, range, sort } from 'd3-array';

import { ASCENT_EMS } from '../pages/letterWidths';
import type { Box } from '../pages/page';
import type { Letter } from './decodeLetters';
import { centreOf } from './frame';
import { cut, rowOf } from './grey';
import { INK_SHARE, type PrintedLine } from './printedLine';
import { type ReadWord, textOf } from './splitWords';

// The recogniser is weakest on the smallest marks, and those change a value most. Their shapes
// are simple enough to check against the ink.

const BY_SHAPE_CONFIDENCE = 0.9;
/** A dash that only its shape vouches for could be a speck, and would make a value negative. */
const LEADING_DASH_CONFIDENCE = 0.6;

/** How far a glyph's foot is above the baseline. */
function liftEms(glyph: Box, line: PrintedLine): number {
  return ASCENT_EMS - (glyph.y + glyph.height - line.y) / line.height;
}

export function isDash(glyph: Box, line: PrintedLine): boolean {
  const lift = liftEms(glyph, line);
  const flat =
    glyph.height < 0.22 * line.height && glyph.width > Math.max(0.17 * line.height, 1.3 * glyph.height);
  return flat && glyph.width < 1.1 * line.height && lift > 0.1 && lift < 0.42;
}

function isDot(glyph: Box, line: PrintedLine): boolean {
  return glyph.height < 0.42 * line.height && glyph.width < 0.3 * line.height && liftEms(glyph, line) < 0.08;
}

/** Puts back the minus signs, and the dashes of ranges, that the recogniser passed over. */
export function withDashes(letters: readonly Letter[], line: PrintedLine): Letter[] {
  // In coarse print a dash shrinks to a dot, but it stays above the baseline, and stands apart.
  const mended = letters.map((letter) => {
    const [glyph, ...others] = line.glyphs.filter(
      (near) => Math.abs(centreOf(near).x - letter.x) < 0.4 * line.height + near.width / 2,
    );
    const dash = /[.·]/.test(letter.text) && glyph && others.length === 0 && isDash(glyph, line);
    return dash ? { ...letter, text: '-', confidence: BY_SHAPE_CONFIDENCE } : letter;
  });
  const read = mended.filter((letter) => /[-~_=]/.test(letter.text));
  const missed = line.glyphs
    .filter((glyph) => isDash(glyph, line))
    .filter(
      (glyph) => !read.some(({ x }) => Math.abs(x - centreOf(glyph).x) < (glyph.width + line.height) / 2),
    )
    .map((glyph) => {
      const leads = glyph === line.glyphs[0] && letters.length > 0;
      const confidence = leads ? LEADING_DASH_CONFIDENCE : BY_SHAPE_CONFIDENCE;
      return { text: '-', x: centreOf(glyph).x, confidence, spaceBefore: 0 };
    });
  return sort([...mended, ...missed], (letter) => letter.x);
}

/** `<` or `>`, for a glyph that is a point at one side and wide open at the other. */
function chevronOf(glyph: Box, { ink, strength }: PrintedLine): string | null {
  const [left, right] = [0, 0.8].map((from) => {
    const x = glyph.x - ink.x + from * glyph.width;
    const side = cut(ink, { x, y: glyph.y - ink.y, width: 0.2 * glyph.width, height: glyph.height });
    const rows = range(side.height).filter((y) =>
      rowOf(side, y).some((level) => level > INK_SHARE * strength),
    );
    const [top = 0, foot = 0] = extent(rows, (y) => (y + 0.5) / side.height);
    const open = top < 0.2 && foot > 0.8 && !rows.includes(Math.floor(side.height / 2));
    return { open, pointed: top > 0.2 && foot < 0.8 };
  });
  if (left?.pointed && right?.open) return '<';
  return left?.open && right?.pointed ? '>' : null;
}

/** With little around it to go by, the network takes `<` for a turned V and a lone 0 for an O. */
export function withFirstLetterChecked(word: ReadWord, line: PrintedLine): ReadWord {
  const [[first, ...rest], [glyph], text] = [word.letters, word.glyphs, textOf(word)];
  if (!first || !glyph) return word;
  const zero = /^[0oO]$/.test(text) && glyph.width < 0.8 * glyph.height ? '0' : null;
  const shape = /^[<>vVAΛ∧^](\d|$)/.test(text) ? chevronOf(glyph, line) : zero;
  const confidence = Math.max(first.confidence, BY_SHAPE_CONFIDENCE);
  return shape ? { ...word, letters: [{ ...first, text: shape, confidence }, ...rest] } : word;
}

/** The foot of a last `L`, and the like, also read as a full stop. */
export function withoutFalseStop(word: ReadWord, line: PrintedLine): ReadWord {
  const [letter, glyph] = [word.letters.at(-1), word.glyphs.at(-1)];
  if (!letter || !glyph || !/\p{L}\.$/u.test(textOf(word))) return word;
  const real = isDot(glyph, line) || letter.confidence > BY_SHAPE_CONFIDENCE;
  return real ? word : { ...word, letters: word.letters.slice(0, -1) };
}

/** Whether a number has more characters in the ink, or more decimal marks, than were read. */
export function hasUnreadInk(word: ReadWord, line: PrintedLine): boolean {
  const text = textOf(word);
  const tall = word.glyphs.filter((glyph) => glyph.height >= 0.42 * line.height);
  const dots = word.glyphs.slice(1, -1).filter((glyph) => isDot(glyph, line));
  // The rings of a per cent sign may stand clear of its stroke.
  const tallRead = text.replace(/[-.,]/g, '').replaceAll('%', 'o/o').length;
  return tall.length > tallRead || dots.length > text.replace(/[^.,]/g, '').length;
}

/** Writes raised digits after a `^`, so that a power or a footnote mark doesn't lengthen the number before it. */
export function withPowers(word: ReadWord, line: PrintedLine): ReadWord {
  const isRaised = (glyph: Box): boolean => liftEms(glyph, line) > 0.2 && glyph.height > 0.25 * line.height;
  // An unread mark would be pinned on the digit beside it.
  if (word.glyphs.length > word.letters.length && !word.glyphs.every(isRaised)) return word;
  const raised = word.letters.map(({ text, x }) => {
    const glyph = least(word.glyphs, (other) => Math.abs(centreOf(other).x - x) - other.width / 2);
    return /^\d$/.test(text) && glyph !== undefined && isRaised(glyph);
  });
  const letters = word.letters.map((letter, i) =>
    raised[i] && !raised[i - 1] && !/[\^*~]/.test(word.letters[i - 1]?.text ?? '')
      ? { ...letter, text: `^${letter.text}` }
      : letter,
  );
  return { ...word, letters };
}
