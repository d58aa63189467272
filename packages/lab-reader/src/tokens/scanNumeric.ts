import type { Comparator } from '@steadwell/domain/labs';
import { isFigure, isRising } from '@steadwell/domain/printed';

import { AT_LEAST, AT_MOST, LESS_THAN, MORE_THAN, TIME_SPAN } from '../vocabulary/labels';
import { type Lexeme, matchAt } from './token';

const PLAIN = String.raw`(?:\d{1,9}(?:[.,']\d{1,6}){0,3}|[.,]\d{1,6})(?![.,]?\d)`;
const SPACED = String.raw`[1-9]\d{0,2}(?: \d{3}){1,2}(?:[.,]\d{1,3})?(?![.,]?\d)`;
const TO = String.raw`(?:-{1,2}|~|÷|\.{2,3}|…|to|a|bis|ate|hasta|al|tot|et|e|y|and|und)`;
/** A ratio may be printed as "12:1". */
const TO_ONE = String.raw`(?::1(?![.,]?\d))?`;

function intervalPattern(figure: string): RegExp {
  const opening = String.raw`(?:(?:de|da|von|from|entre|between|tra) )?`;
  // In "3.2 - 3.5 - 5.1" the first dash is a flag or an empty cell.
  const noThirdNumber = String.raw`(?! ?(?:-|to|a|bis) ?[-+]?${PLAIN}(?![/:.-]\d))`;
  return new RegExp(
    String.raw`${opening}([-+]?${figure})${TO_ONE}(?: ?%|\)(?= ?- ?\())?(?!\t(?:-\d|${AT_MOST}))\s?${TO}\s?\(?((?:\+ ?|-)?${figure})${TO_ONE}${noThirdNumber}`,
    'y',
  );
}

const INTERVALS = [intervalPattern(`(?:${SPACED}|${PLAIN})`), intervalPattern(PLAIN)];
const LIMIT = String.raw`\s?(-?(?:${SPACED}(?! ?-)|${PLAIN}))`;
const BOUND = new RegExp(
  String.raw`(=?[<>≤≥])( ?(?:o[ru]? ?|/)?=)?(?: a)?${LIMIT}(?! ?[-÷] ?${PLAIN}(?![/:.-]\d))`,
  'y',
);
const BOUND_IN_WORDS = new RegExp(
  `(?:(${LESS_THAN})|(${MORE_THAN})|(${AT_MOST})|${AT_LEAST}):?(?!\t)${LIMIT}`,
  'y',
);
const OPEN_ENDED = new RegExp(
  `(${PLAIN}) (?:or|and|&|ou|o) (?:(less|lower|below|moins|menos)|more|greater|higher|above|over|plus|mas|mais)`,
  'y',
);
const NUMBER = new RegExp(`([-+]?${PLAIN})${TO_ONE}`, 'y');
const SPACED_NUMBER = new RegExp(String.raw`${SPACED}(?! ?${TO} ?\d)`, 'y');
const LOINC_CODE = /\d{3,}-\d(?![\d.,])/y;
const PER_VOLUME = /\s?(?:\/|mm|cel|el)/y;
const AGE = new RegExp(String.raw` ?${TIME_SPAN}(?![a-z/])`, 'y');

function scanInterval(key: string, at: number): Lexeme | null {
  for (const pattern of INTERVALS) {
    const match = matchAt(pattern, key, at);
    if (!match) return null;
    const [whole, low = '', high = ''] = match;
    // "140 135-145" is a value and its range; "45 - 5.5" is a range that lost a point, which the checks report.
    if (isRising(low, high) || !(low.includes(' ') || whole.includes('\t'))) {
      return { kind: 'range', end: at + whole.length, figures: [low, high] };
    }
  }
  return null;
}

function comparatorOf(sign: string, orEqual: boolean): Comparator {
  const isInclusive = orEqual || /[=≤≥]/.test(sign);
  if (/[<≤]/.test(sign)) return isInclusive ? '<=' : '<';
  return isInclusive ? '>=' : '>';
}

function scanOneSided(key: string, at: number): Lexeme | null {
  const signed = matchAt(BOUND, key, at);
  if (signed) {
    const [whole, sign = '', orEqual, figure = ''] = signed;
    const comparator = comparatorOf(sign, orEqual !== undefined);
    return { kind: 'bound', end: at + whole.length, figures: [figure], comparator };
  }
  const worded = matchAt(BOUND_IN_WORDS, key, at);
  if (worded) {
    const [whole, less, more, atMost, figure = ''] = worded;
    const kind = (less ?? more) ? 'bound' : 'range';
    const comparator = comparatorOf((less ?? atMost) ? '<' : '>', kind === 'range' || /[gq]u?al/.test(whole));
    return { kind, end: at + whole.length, figures: [figure], comparator };
  }
  const openEnded = matchAt(OPEN_ENDED, key, at);
  if (!openEnded) return null;
  const [whole, figure = '', atMost] = openEnded;
  return { kind: 'range', end: at + whole.length, figures: [figure], comparator: atMost ? '<=' : '>=' };
}

function scanNumber(key: string, at: number): Lexeme | null {
  const spaced = matchAt(SPACED_NUMBER, key, at)?.[0];
  // "250 000 /mm3" is one number, but the two in "Vitamin B 12 350 pg/mL" are not.
  const isOneNumber =
    spaced !== undefined &&
    (/^$|[\t:]/.test(key.slice(Math.max(0, at - 2), at)) || matchAt(PER_VOLUME, key, at + spaced.length));
  const [whole, figure = ''] = isOneNumber ? [spaced, spaced] : (matchAt(NUMBER, key, at) ?? []);
  return whole === undefined ? null : { kind: 'number', end: at + whole.length, figures: [figure] };
}

/** The number, bound or range that starts at a place in a line's key. */
export function scanNumeric(key: string, at: number, mayEndAt: (end: number) => boolean): Lexeme | null {
  if (matchAt(LOINC_CODE, key, at)) return null;
  const sound = (found: Lexeme | null): Lexeme | null =>
    found?.figures?.every(isFigure) && mayEndAt(found.end) ? found : null;
  const lexeme = sound(scanInterval(key, at)) ?? sound(scanOneSided(key, at)) ?? sound(scanNumber(key, at));
  if (!lexeme) return null;
  const age = matchAt(AGE, key, lexeme.end)?.[0];
  // A lone "Y" after a result is Turkish for high.
  const isAge = age !== undefined && !(lexeme.kind === 'number' && age.trim() === 'y');
  return isAge ? { kind: 'word', end: lexeme.end + age.length } : lexeme;
}
