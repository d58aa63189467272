import type { PlacedWord } from '../pages/page';

const SPLIT_NUMBER_GAP_EMS = 0.8;

/** A number, bound or range in which some digits came out as the letters that look like them. */
const NUMBER_WITH_LETTERS = /^[([<>=]*[\dOolI][\dOolI.,=+-]*[)\]]?$/;

const LOST_SPACE = /(?<=[A-Za-z]{3})(?=\d+[.,]\d)|(?<=^[HL*])(?=(?:[mnu]mol|[mn]g|I?U)\/)/;

const BEFORE_THREE_DIGITS = /(?<![\d.,])(\d{1,3})([.,])(?=\d{3}(?![.,]?\d))/g;

/** Names of that shape: O2, I131. */
const NAME = /^\(?(?:O2|I\d{3})\)?$/;

/** A text that should be a number, with the letters that look like digits read as those. */
export function asDigits(text: string): string {
  if (!NUMBER_WITH_LETTERS.test(text)) return text;
  return text
    .replace(/[Oo]/g, '0')
    .replace(/[lI]/g, '1')
    .replace(/(?<=\d)(?:\.,|,\.)(?=\d)/g, ',')
    .replace(/(?<=\d)[=+](?=\d)/, '-');
}

function withDigits(word: PlacedWord, index: number, line: readonly PlacedWord[]): PlacedWord {
  const { text } = word;
  if (index > 0 && /^[oO]$/.test(text) && /^[%/-]/.test(line[index + 1]?.text ?? ''))
    return { ...word, text: '0' };
  return /\d/.test(text) && !NAME.test(text) ? { ...word, text: asDigits(text) } : word;
}

/** "0 .86" and "0. 86", which the wide points of monospace type give, and "10 /L", which a lost power does. */
function isSplitNumber(before: PlacedWord, word: PlacedWord): boolean {
  const gap = word.x - before.x - before.width;
  return (
    gap < SPLIT_NUMBER_GAP_EMS * word.height &&
    /(?:^|[-(<>=[])\d+(?:[.,] \d| [.,](?:\d|$))|^[x×]?10\S{0,3} [^\sa-zA-Z]?\/[lLµuμm]/.test(
      `${before.text} ${word.text.slice(0, 2)}`,
    )
  );
}

function joined(before: PlacedWord, word: PlacedWord): PlacedWord {
  return {
    ...before,
    text: before.text + word.text,
    width: word.x + word.width - before.x,
    confidence: Math.min(before.confidence, word.confidence),
  };
}

/** "Hemoglobin15.7" and "Lmmol/L": a name run into its value, or a flag into a unit. */
function parted(word: PlacedWord): PlacedWord[] {
  const at = word.text.search(LOST_SPACE);
  if (at < 0) return [word];
  const width = (word.width * at) / word.text.length;
  return [
    { ...word, text: word.text.slice(0, at), width },
    { ...word, text: word.text.slice(at), x: word.x + width, width: word.width - width },
  ];
}

/**
 * OCR mixes up points and commas. That matters only before three digits, where one line uses them all alike:
 * "3.775 (0,270-4.200)". A number below one shows best which was printed.
 */
function withOneSeparator(line: readonly PlacedWord[]): PlacedWord[] {
  const found = line.flatMap(({ text }) => [...text.matchAll(BEFORE_THREE_DIGITS)]);
  const [, , separator] = found.find(([, whole]) => whole === '0') ?? found.at(-1) ?? [];
  return line.map((word) =>
    separator ? { ...word, text: word.text.replace(BEFORE_THREE_DIGITS, `$1${separator}`) } : word,
  );
}

/** Undoes the slips that OCR makes in a line's numbers, where only one reading is possible. */
export function mendOcr(line: readonly PlacedWord[]): PlacedWord[] {
  const mended: PlacedWord[] = [];
  for (const word of line.flatMap(parted).map(withDigits)) {
    const before = mended.at(-1);
    if (before && isSplitNumber(before, word)) mended[mended.length - 1] = joined(before, word);
    else mended.push(word);
  }
  return withOneSeparator(mended.filter(({ text }) => text !== '.'));
}
