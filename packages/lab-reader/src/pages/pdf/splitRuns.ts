import { emsOf } from '../letterWidths';
import type { Span, TextRun } from './textLayer';

const SINGLE_CHARACTERS = /^\S( \S)+$/u;
const SPELLED_OUT = /\p{L} \p{L} \p{L} \p{L}|\d [.,] \d|\d \d \d \d/u;

/** Symbol's glyphs arrive in the private use area when the PDF gives them no Unicode values. */
const SYMBOL_FONT: Readonly<Record<string, string>> = {
  '\uf02d': '-',
  '\uf03c': '<',
  '\uf03e': '>',
  '\uf06d': 'µ',
  '\uf0a3': '≤',
  '\uf0ad': '↑',
  '\uf0af': '↓',
  '\uf0b3': '≥',
  '\uf0b4': '×',
};

/** A glyph with no character is mostly a space or a ligature. Inside a number it could be anything. */
function withoutControls(text: string): string {
  if (!/\p{Cc}/u.test(text)) return text;
  return text
    .replace(/(?<=\d)\p{Cc}(?=\d)/gu, '\ufffd')
    .replace(/(?<=\p{L})\p{Cc}(?=\p{Ll})/gu, '')
    .replace(/\p{Cc}/gu, ' ');
}

function styleOf(run: TextRun): string {
  return `${run.font} ${Math.round(run.size)}`;
}

/** Styles in which every word is spelled out, so that `1 2 8` is one number too. */
function letterSpacedStyles(runs: readonly TextRun[]): Set<string> {
  const styles = new Set(runs.filter((run) => SPELLED_OUT.test(run.text)).map(styleOf));
  if (styles.size === 0) return styles;
  for (const run of runs) if (/\S{3}/.test(run.text)) styles.delete(styleOf(run));
  return styles;
}

function textOf(run: TextRun, spacedStyles: ReadonlySet<string>): string {
  const text = withoutControls(run.text).replace(/[\uf020-\uf0ff]/g, (glyph) => SYMBOL_FONT[glyph] ?? glyph);
  const spaced = SINGLE_CHARACTERS.test(text) && (SPELLED_OUT.test(text) || spacedStyles.has(styleOf(run)));
  // pdf.js reports gaps between letters and between words alike; a new capital is the only sign left.
  return spaced ? text.replaceAll(' ', '').replace(/(?<=\p{Ll}{2})(?=\p{Lu}\p{Ll})/gu, ' ') : text;
}

function split(run: TextRun, text: string): Span[] {
  const { baseline, size } = run;
  const measure = (part: string): number => (run.monospace ? part.length : emsOf(part));
  const scale = run.width / measure(text);
  let x = run.x;
  return text.split(/\s/).map((part) => {
    const span = { text: part, x, baseline, width: measure(part) * scale, size };
    x += span.width + measure(' ') * scale;
    return span;
  });
}

/** Cuts runs at their spaces. pdf.js places only whole runs, so each is shared out by letter widths. */
export function splitRuns(runs: readonly TextRun[]): Span[] {
  const spacedStyles = letterSpacedStyles(runs);
  return runs.flatMap((run) => split(run, textOf(run, spacedStyles))).filter((span) => span.text !== '');
}
