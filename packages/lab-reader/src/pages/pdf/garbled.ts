import type { TextLayer, TextRun } from './textLayer';

/** For each letter, those that commonly follow it in European languages: about a third of all pairs. */
const FOLLOWERS: Readonly<Record<string, string>> = {
  a: 'bcdgiklmnprstuvy',
  b: 'aeiloru',
  c: 'aehiklortuy',
  d: 'aeioru',
  e: 'acdefgilmnprstuvx',
  f: 'aefior',
  g: 'aehiloru',
  h: 'aeiot',
  i: 'acdefgklmnoprstv',
  j: 'ae',
  k: 'aeio',
  l: 'adeilostuy',
  m: 'abeimopu',
  n: 'acdeginostu',
  o: 'bcdfglmnoprstuvw',
  p: 'aehilor',
  q: 'u',
  r: 'acdeimnorstuy',
  s: 'acehiopstu',
  t: 'aehiorstuy',
  u: 'acdeilmnprst',
  v: 'aeio',
  w: 'aehi',
  y: 'almst',
  z: 'aei',
};

const MIN_PAIRS = 30;
const NO_CHARACTER = /[\p{Cc}\p{Co}\p{Cn}\ufffd]/gu;

function count(text: string, pattern: RegExp): number {
  return text.length - text.replace(pattern, '').length;
}

/** Each word counts once, as a column of one abbreviation is no language. 1 where there is too little to tell. */
function commonPairShare(words: readonly string[] | null): number {
  let [pairs, common] = [0, 0];
  for (const word of new Set(words)) {
    for (let i = 1; i < word.length; i++)
      if (FOLLOWERS[word.charAt(i - 1)]?.includes(word.charAt(i))) common++;
    pairs += word.length - 1;
  }
  return pairs < MIN_PAIRS ? 1 : common / pairs;
}

/** Letters swapped among themselves score about 0.3, and swapped with digits and signs too, about 0.1. */
function hasUnlikelySpelling(text: string): boolean {
  const lower = text.toLowerCase();
  const lettered = lower
    .split(/[\s/]|[^\P{L}\p{sc=Latin}]/u)
    .filter((word) => word.length >= 5 && count(word, /[a-z]/g) >= 3);
  return commonPairShare(lower.match(/[a-z]{5,}/g)) < 0.55 || commonPairShare(lettered) < 0.25;
}

/** A font of icons has a few codes with no character; a font with a broken table has many. */
function hasNoCharacters(text: string, length: number): boolean {
  const unknown = text.match(NO_CHARACTER) ?? [];
  return unknown.length > 0.1 * length && (new Set(unknown).size >= 6 || count(text, /[\0\ufffd]/g) >= 20);
}

function isSymbolSoup(text: string, length: number): boolean {
  // Dotted leaders and ruled lines repeat one symbol.
  const varied = text.replace(/(\S)(\s?\1){2,}/gu, '');
  const odd = varied.match(/[^\p{L}\p{M}\p{N}\s.,:/()%<>=\u2500-\u259f-]|[\u00c0-\u024f]/gu) ?? [];
  return new Set(odd).size >= 8 && odd.length > 0.35 * length;
}

function isGarbled(text: string): boolean {
  const length = text.length - count(text, /\s+/g);
  return hasNoCharacters(text, length) || isSymbolSoup(text, length) || hasUnlikelySpelling(text);
}

/** A report in any script has digits. Codes shifted into another script have none. */
function isWithoutFigures(text: string): boolean {
  return text.length > 100 && !/[\p{Nd}a-z]/iu.test(text);
}

function reach(places: readonly number[]): number {
  return (
    places.reduce((a, b) => Math.max(a, b), -Infinity) - places.reduce((a, b) => Math.min(a, b), Infinity)
  );
}

/** A barcode drawn with a font is nonsense too, but it keeps to one spot or repeats itself. */
function mayBeBarcode(runs: readonly TextRun[], page: TextLayer): boolean {
  if (new Set(runs.map((run) => run.text)).size < 3) return true;
  return (
    reach(runs.map((run) => run.x)) < 0.25 * page.width &&
    reach(runs.map((run) => run.baseline)) < 0.15 * page.height
  );
}

function textOf(runs: readonly TextRun[]): string {
  return runs.map((run) => run.text).join(' ');
}

/** A PDF can look right and say nonsense, as each font maps its shapes to characters by a table of its own. */
export function hasGarbledFont(layer: TextLayer): boolean {
  if (isWithoutFigures(textOf(layer.runs))) return true;
  const fonts = new Map(layer.runs.map((run): [string, TextRun[]] => [run.font, []]));
  for (const run of layer.runs) fonts.get(run.font)?.push(run);
  const suspects = [...fonts.values()].filter((runs) => isGarbled(textOf(runs)));
  return suspects.some((runs) => !mayBeBarcode(runs, layer) || runs.length > 0.8 * layer.runs.length);
}
