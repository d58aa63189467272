import { isBiomarkerName } from '@steadwell/catalogue/biomarkers';
import { mean } from 'd3-array';

import type { PageProblem } from '../pages/errors';
import type { Page } from '../pages/page';
import { findResults, type Findings } from '../results/findResults';
import { isNumeric, textOf, type Token } from '../tokens/token';

/** In pixels of the picture: under the first a decimal point can't be seen, and under the second it often isn't. */
const EM_PIXELS = { illegible: 7, small: 10 };
const WEAK_CONFIDENCE = 0.8;
/** Small print loses its points without OCR noticing, so fewer weak words condemn it. */
const MOST_WEAK_SHARE = { too_small: 0.25, blurred: 0.45 };
const CLEAR_NUMBERS_CONFIDENCE = 0.9;
const MOST_GARBLED_SHARE = 0.6;
const FEWEST_ROWS = 3;

/** What another script comes out as: stray Greek or Cyrillic, and capitals or digits in the middle of a word. */
const NOT_LATIN = /[α-ωΑ-Ωа-яА-Я∑]|\p{L}µ|\p{Ll}[\p{Lu}\d]+\p{Ll}/u;

function isGarbled(name: readonly Token[]): boolean {
  const words = textOf(name).replace(/\([^()]*\)/g, '');
  if (isBiomarkerName(words)) return false;
  return (
    !/\p{L}{3}/u.test(words) || NOT_LATIN.test(words) || name.every(({ confidence }) => confidence < 0.6)
  );
}

/** Clear numbers with no legible names beside them. */
function isInAnotherScript({ results, parsedLines }: Findings): boolean {
  const rows =
    results.length > 0
      ? results.map(({ printed }) => ({ name: printed.name.tokens, line: printed.parsed.line }))
      : parsedLines.filter(({ fields }) => fields.values.length > 0 && fields.ranges.length > 0);
  const clarity =
    mean(
      rows.flatMap(({ line }) => line.data.filter(isNumeric)),
      ({ confidence }) => confidence,
    ) ?? 0;
  const garbled = rows.filter(({ name }) => isGarbled(name));
  return (
    clarity > CLEAR_NUMBERS_CONFIDENCE &&
    garbled.length >= Math.max(FEWEST_ROWS, MOST_GARBLED_SHARE * rows.length)
  );
}

/** Why a picture should be taken again, judged by its results where it has any. `emPixels` is the size of its print. */
export function problemOf(page: Page, emPixels: number): PageProblem | null {
  if (emPixels < EM_PIXELS.illegible) return 'too_small';
  const findings = findResults([page]);
  if (isInAnotherScript(findings)) return 'unknown_script';

  const ofResults = findings.results.flatMap(({ printed }) => printed.parsed.line.words);
  const weakShare = mean(ofResults.length > 0 ? ofResults : page.words, ({ confidence }) =>
    Number(confidence < WEAK_CONFIDENCE),
  );
  const problem = emPixels < EM_PIXELS.small ? 'too_small' : 'blurred';
  return (weakShare ?? 0) > MOST_WEAK_SHARE[problem] ? problem : null;
}
