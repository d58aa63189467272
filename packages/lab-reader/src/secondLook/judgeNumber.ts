import { decimalsOf, isRising } from '@steadwell/domain/printed';
import { isUnit } from '@steadwell/catalogue/units';
import { greatest, groups, sort, sum } from 'd3-array';

import { asDigits } from '../layout/mendOcr';
import { SURE_CONFIDENCE } from '../pages/page';
import { scan, type Scanned } from '../tokens/scan';
import { textOf } from '../tokens/token';
import type { Cell } from './cells';
import type { Spot } from './locateCell';
import { byShape, type Fold, scorerOf, type Views } from './spellings';
import { type Judge, proposals } from './verdict';

// The table says that a cell holds a number. How sure it is depends on the network alone, never on what is usual.

const KINDS: Partial<Record<Cell['holds'], RegExp>> = {
  value: /number|bound/,
  range: /range|bound/,
  date: /date/,
};

/** How much a text that is no number counts against one that is. */
const OTHER_TEXT_WEIGHT = 0.2;
/** How much a number counts that looks as if it lost a point, against the same digits with one. */
const LOST_POINT_WEIGHT = 0.02;
/** How many times likelier a number is for having been read alike from the cleaned print. */
const AGREEMENT_WEIGHT = 4;
const DISPUTED_CONFIDENCE = 0.7;
const LEAST_CONFIDENCE = { read: 0.1, unread: 0.5 };
const LEAST_RIVAL_SHARE = 0.005;

const byFigure: Fold = (text) => byShape(text).replaceAll(',', '.').replaceAll('~', '-');

/** A cell that the first look missed altogether comes with its brackets, flag and unit. */
function tokenIn(text: string, holds: Cell['holds']): Scanned | null {
  const [token, ...rest] = scan(text, false).filter(
    ({ kind, key }) =>
      kind !== 'mark' && !/^[hl*]$/.test(key) && !(kind === 'unit' && isUnit(key) && /..\/|\/../.test(key)),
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

/** "7.5-115", or 42 against a range of 3.5-5.1. */
function mayLackPoint({ figures }: Scanned, { holds, result }: Cell): boolean {
  const hasPoint = (figure: string): boolean => decimalsOf(figure, '.') > 0;
  if (holds === 'range') return figures.some(hasPoint) && !figures.every(hasPoint);
  const hasFinerRange = result?.range?.limits.figures.some(hasPoint) ?? false;
  return hasFinerRange && !figures.some(hasPoint) && Number(figures[0]) > 2 * (result?.refHigh ?? Infinity);
}

interface Option {
  readonly meaning: string | null;
  readonly text: string;
  readonly token: Scanned;
  /** Of the chances of all that the cell could say. */
  readonly share: number;
}

/** Every number that the cell could hold, the likeliest first. `first` is what the first look made of it. */
function optionsFor(views: Views, { holds, tokens }: Cell, spot: Spot, first: string | null): Option[] {
  const score = scorerOf(views, byFigure);
  const texts = [...proposals(views, spot).map(asDigits), ...(first ? [textOf(tokens)] : [])];
  const candidates = groups(texts, byFigure).map(([, [text = '']]) => {
    const token = tokenIn(text, holds);
    const meaning = meaningOf(token);
    const weight = meaning === null ? OTHER_TEXT_WEIGHT : AGREEMENT_WEIGHT ** Number(meaning === first);
    return { text, token, meaning, chance: weight * Math.exp(score(spot.before + text + spot.after)) };
  });
  // A text with a range's numbers, which only lacks its dash or has a stray letter, casts no doubt on them.
  const ranges = candidates.filter(
    ({ token, meaning }) => token && holds === 'range' && (!token.comparator || meaning === first),
  );
  const limits = new Set(ranges.map(({ text }) => numbersIn(text)));
  const counted = candidates.filter(({ token, text }) => token ?? !limits.has(numbersIn(text)));
  const total = sum(counted, ({ chance }) => chance) + OTHER_TEXT_WEIGHT * Math.exp(score(''));
  const options = groups(candidates, ({ meaning }) => meaning).flatMap(([meaning, alike]) => {
    const { text, token } = greatest(alike, ({ chance }) => chance) ?? {};
    return text && token ? { meaning, text, token, share: sum(alike, ({ chance }) => chance) / total } : [];
  });
  return sort(options, ({ share }) => -share);
}

export const judgeNumber: Judge = (views, cell, spot) => {
  const { holds, tokens } = cell;
  const firstText = textOf(tokens);
  const first = meaningOf(tokenIn(firstText, holds));
  const [best, ...others] = optionsFor(views, cell, spot, first);
  if (!best || !(best.share >= LEAST_CONFIDENCE[tokens.length > 0 ? 'read' : 'unread'])) return null;
  // The first look knows the spaces better, and the second knows points from commas.
  const spaced = ({ text }: Option): string =>
    firstText.replaceAll(' ', '') === text ? firstText : text.replace(/(?<=\d)\p{Ll}+(?=\d)/u, ' $& ');

  const digitsOf = ({ text }: Option): string => text.replace(/\D/g, '');
  const pointed = others.find(
    (other) => digitsOf(other) === digitsOf(best) && !mayLackPoint(other.token, cell),
  );
  // Without rivals, nothing can clear the mark that its low confidence brings.
  if (pointed && mayLackPoint(best.token, cell) && pointed.share > LOST_POINT_WEIGHT * best.share)
    return { text: spaced(pointed), confidence: DISPUTED_CONFIDENCE / 2 };

  const rivals = others.filter(({ share, meaning }) => share > LEAST_RIVAL_SHARE || meaning === first);
  const wasSure = tokens.every(({ confidence }) => confidence >= SURE_CONFIDENCE) && !spot.hasUnreadInk;
  const isDisputed = first !== null && best.meaning !== first && wasSure;
  return {
    text: spaced(best),
    confidence: Math.min(best.share, isDisputed ? DISPUTED_CONFIDENCE : 0.999),
    rivals: rivals.map(({ text }) => text),
  };
};
