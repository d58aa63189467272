import { ASCENT_EMS, emsOf } from '../letterWidths';
import type { PlacedWord } from '../page';
import { splitRuns } from './splitRuns';
import type { Span, TextRun } from './textLayer';

const OVERPRINT_EMS = 0.15;
const MAX_GAP_EMS = 0.12;
const MAX_SCRIPT_GAP_EMS = 0.2;
const MAX_OVERLAP_EMS = 0.2;
const RAISED_EMS = 0.18;
const MAX_SHIFT_EMS = 0.65;

/** Printers without a bold face draw the same text several times, a hair apart. */
function withoutOverprints(spans: readonly Span[]): Span[] {
  const seen = new Map<string, readonly Span[]>();
  return spans.filter((span) => {
    const reach = OVERPRINT_EMS * span.size;
    const band = Math.round(span.baseline / reach);
    const near = (offset: number): readonly Span[] => seen.get(`${band + offset} ${span.text}`) ?? [];
    if ([0, -1, 1].some((offset) => near(offset).some(({ x }) => Math.abs(x - span.x) < reach))) return false;
    seen.set(`${band} ${span.text}`, [...near(0), span]);
    return true;
  });
}

/** Bold made by striking each letter twice: every piece starts on the last letter of the one before. */
function restrikes(word: Span, next: Span, gapEms: number): boolean {
  const letter = next.text.charAt(0);
  return word.text.endsWith(letter) && -gapEms < Math.max(emsOf(letter), 0.6) + OVERPRINT_EMS;
}

/** What `next` adds to `word`, or null if it starts a word of its own. */
function continuation(word: Span, next: Span): string | null {
  const gap = (next.x - word.x - word.width) / word.size;
  const rise = (word.baseline - next.baseline) / word.size;
  if (gap > MAX_SCRIPT_GAP_EMS || Math.abs(rise) > MAX_SHIFT_EMS) return null;
  if (gap < -MAX_OVERLAP_EMS) return restrikes(word, next, gap) ? next.text.slice(1) : null;
  if (rise > RAISED_EMS) {
    if (!/^[-−]?\d+$/.test(next.text)) return null;
    return /\^\d$/.test(word.text) ? next.text : `^${next.text}`;
  }
  if (gap > MAX_GAP_EMS) return null;
  // Digits in another size or on another baseline are a footnote mark, never more of the number.
  const shifted = rise < -RAISED_EMS || Math.abs(next.size / word.size - 1) > 0.2;
  if (shifted && (/^\d+$/.test(word.text.slice(-1) + next.text.charAt(0)) || next.size > word.size))
    return null;
  return next.text;
}

/** A change of font or baseline ends a run in mid-word: `µ` from a symbol font, the 9 of `10^9/L`. */
function* joinPieces(spans: readonly Span[]): Generator<Span> {
  let word: Span | undefined;
  for (const span of spans) {
    const more = word ? continuation(word, span) : null;
    if (word && more !== null) {
      word = { ...word, text: word.text + more, width: span.x + span.width - word.x };
      continue;
    }
    if (word) yield word;
    word = span;
  }
  if (word) yield word;
}

export function placeWords(runs: readonly TextRun[]): PlacedWord[] {
  return Array.from(joinPieces(withoutOverprints(splitRuns(runs))), ({ text, x, baseline, width, size }) => ({
    text,
    x,
    y: baseline - ASCENT_EMS * size,
    width,
    height: size,
    confidence: 1,
  }));
}
