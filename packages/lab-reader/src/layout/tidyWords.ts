import type { Page, PlacedWord } from '../pages/page';

export const SPECK_CONFIDENCE = 0.25;
const WATERMARK_TIMES_USUAL_HEIGHT = 2.4;

/** Nearly every word, and nothing to tidy in it. */
const PLAIN_WORD = /^(?:[a-z\dà-ÿ/%:;,()[\]<>+]|[.=-](?![.=-]))+$/i;

/** Dot leaders, rules and the borders of tables drawn in characters. */
const ORNAMENT =
  /\.{4,}|(?<![\d.])\.{2,3}|\.{2,3}(?![\d.])|(?<!\d)…+|…+(?!\d)|_{2,}|-{4,}|={4,}|\*{4,}|[|¦·•■□●\u2500-\u259f\s]+/g;

/** Some printouts run a range into its unit: "4.00-11.0010*9/L". */
const PIECE = /\S*?\d(?=10[*^]\d\d?\/)|\S+/g;

/** A dagger, or a raised number that is no power of ten or of a length. */
const FOOTNOTE_MARK =
  /[†‡§]|(?<!(?:^|[^a-z])(?:cu\.?|c|m|µ|u)?m|µ|(?:^|[^\d.,])10|[⁰-⁹¹²³])(?:\^\d+(?:,\d+)*|[⁰-⁹¹²³]+)(?![\d/⁰-⁹¹²³])/gi;

function plainCharacters(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\uff01-\uff5e\ufb00-\ufb06]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[\u00ad\u2010-\u2015\u2212]/g, '-')
    .replace(/[’´`]/g, "'")
    .replace(/(?<!\p{sc=Greek})\u03bc(?!\p{sc=Greek})/gu, 'µ')
    .replace(/[≦⩽]/g, '≤')
    .replace(/[≧⩾]/g, '≥')
    .replace(/(?<=\d)·(?=\d)/g, '.');
}

function withoutOrnaments(word: PlacedWord): PlacedWord[] {
  const letterWidth = word.width / word.text.length;
  const blanked = word.text.replace(ORNAMENT, (ornament) => ' '.repeat(ornament.length));
  return [...blanked.matchAll(PIECE)]
    .map(({ 0: text, index }) => ({
      ...word,
      text: text.replace(FOOTNOTE_MARK, ''),
      x: word.x + index * letterWidth,
      width: text.length * letterWidth,
    }))
    .filter(({ text }) => text !== '');
}

/** A card may print its value very large, so a number is never a watermark. */
function isWatermark({ height, text }: PlacedWord, usualHeight: number): boolean {
  return height > WATERMARK_TIMES_USUAL_HEIGHT * usualHeight && !/\d/.test(text);
}

/** What OCR makes of a smudge, an arrowhead or a shaded bar. */
function isSpeck({ height, text, confidence }: PlacedWord, usualHeight: number): boolean {
  return confidence < SPECK_CONFIDENCE
    ? !/\/|^[<>]?[\d.,]+$|[a-z]{4}/.test(text)
    : text.length <= 2 && confidence < 0.8 && height < 0.6 * usualHeight;
}

/** A page's words without watermarks, leaders, rules and footnote numbers, and with one spelling for each sign. */
export function tidyWords(page: Page): PlacedWord[] {
  const heights = Float64Array.from(page.words, ({ height }) => height).sort();
  const usualHeight = heights[heights.length >> 1] ?? 0;
  const words: PlacedWord[] = [];
  for (const word of page.words) {
    if (isWatermark(word, usualHeight) || isSpeck(word, usualHeight)) continue;
    if (PLAIN_WORD.test(word.text)) words.push(word);
    else words.push(...withoutOrnaments({ ...word, text: plainCharacters(word.text) }));
  }
  return words;
}

function isFootnoteMark(word: PlacedWord, before: PlacedWord | undefined): boolean {
  if (!before || word.text.length > 4 || word.height > 0.8 * before.height) return false;
  const isRaised = word.y + word.height < before.y + 0.8 * before.height;
  return isRaised && word.x - before.x - before.width < before.height && !/^[HL]$/.test(word.text);
}

/** A line of a text layer without its raised footnote marks and spaced dot leaders. */
export function withoutFootnoteMarks(line: readonly PlacedWord[]): PlacedWord[] {
  return line.filter((word, index) => word.text !== '.' && !isFootnoteMark(word, line[index - 1]));
}
