import { decimalsOf, isRising } from '@steadwell/domain/printed';
import { greatest, groups, sort, sum } from 'd3-array';

import { asDigits } from '../layout/mendOcr';
import { SURE_CONFIDENCE } from '../pages/page';
import { scan, type Scanned } from '../tokens/scan';
import { textOf } from '../tokens/token';
import type { Cell } from './cells';
import { byShape, type Fold, scorerOf } from './spellings';
import { type Judge, proposals } from './verdict';

// The table says that a cell holds a number, and nothing about which: what a test's value usually is plays no part.

const KINDS: Partial<Record<Cell['holds'], RegExp>> = {
  value: /number|bound/,
  range: /range|bound/,
  date: /date/,
};

/** How much a text that is no number counts against one that is. */
const OTHER_TEXT_WEIGHT = 0.2;
const UNEVEN_RANGE_WEIGHT = 0.1;
/** How many times likelier a number is for having been read alike from the cleaned print. */
const AGREEMENT_WEIGHT = 4;
const DISPUTED_CONFIDENCE = 0.7;
const LEAST_CONFIDENCE = { read: 0.1, unread: 0.5 };
const LEAST_RIVAL_SHARE = 0.005;

const byFigure: Fold = (text) => byShape(text).replaceAll(',', '.').replaceAll('~', '-');

function tokenIn(text: string, holds: Cell['holds']): Scanned | null {
  const [token, ...rest] = scan(text, false).filter(
    ({ kind, key }) => kind !== 'mark' && !/^[hl*]$/.test(key),
  );
  if (!token || rest.length > 0 || !KINDS[holds]?.test(token.kind)) return null;
  const [low = '', high = low] = token.figures;
  return token.kind === 'date' || isRising(low, high) ? token : null;
}

function numbersIn(text: string): string {
  return byFigure(text.match(/\d+(?:[.,]\d+)*/g)?.join('_') ?? '');
}

function meaningOf(token: Scanned | null): string | null {
  return token && byFigure(`${token.comparator ?? ''}${token.figures.join('_') || token.key}`);
}

/** "7.5-115": the limits of a range are mostly printed with the same decimals. */
function isUneven({ figures }: Scanned): boolean {
  return new Set(figures.map((figure) => decimalsOf(figure, '.') > 0)).size > 1;
}

export const judgeNumber: Judge = (views, { holds, tokens }, spot) => {
  const score = scorerOf(views, byFigure);
  const firstText = textOf(tokens);
  const first = meaningOf(tokenIn(firstText, holds));
  const texts = [...proposals(views, spot).map(asDigits), ...(first ? [firstText] : [])];
  const candidates = groups(texts, byFigure).map(([, [text = '']]) => {
    const token = tokenIn(text, holds);
    const meaning = meaningOf(token);
    const weight = meaning === null ? OTHER_TEXT_WEIGHT : meaning === first ? AGREEMENT_WEIGHT : 1;
    return { text, token, meaning, chance: weight * Math.exp(score(spot.before + text + spot.after)) };
  });
  // A text with the same numbers, which only lacks a dash or has a stray letter, casts no doubt on them.
  const numbers = new Set(candidates.flatMap(({ token, text }) => (token ? numbersIn(text) : [])));
  const counted = candidates.filter(
    ({ token, text }) => token ?? !(holds === 'range' && numbers.has(numbersIn(text))),
  );
  const total = sum(counted, ({ chance }) => chance) + OTHER_TEXT_WEIGHT * Math.exp(score(''));
  const meanings = groups(candidates, ({ meaning }) => meaning).flatMap(([meaning, alike]) => {
    const { text, token } = greatest(alike, ({ chance }) => chance) ?? {};
    const share = sum(alike, ({ chance }) => chance) / total;
    return text && token
      ? { meaning, text, share, merit: share * (isUneven(token) ? UNEVEN_RANGE_WEIGHT : 1) }
      : [];
  });

  const [best, ...others] = sort(meanings, ({ merit }) => -merit);
  if (!best || !(best.share >= LEAST_CONFIDENCE[tokens.length > 0 ? 'read' : 'unread'])) return null;
  const rivals = others
    .filter(({ share, meaning }) => share > LEAST_RIVAL_SHARE || meaning === first)
    .map(({ text }) => text);
  const firstConfidence = Math.min(...tokens.map(({ confidence }) => confidence));
  const isDisputed =
    first !== null && best.meaning !== first && firstConfidence >= SURE_CONFIDENCE && !spot.hasUnreadInk;
  // The first look knows the spaces better, and the second knows points from commas.
  const text =
    firstText.replaceAll(' ', '') === best.text
      ? firstText
      : best.text.replace(/(?<=\d)\p{Ll}+(?=\d)/u, ' $& ');
  return { text, confidence: Math.min(best.share, isDisputed ? DISPUTED_CONFIDENCE : 0.999), rivals };
};
