import { type Comparator, comparatorOf, decimalsIn } from '@steadwell/domain/labs';
import { type DecimalMark, decimalsOf, isFigure, parseFigure } from '@steadwell/domain/printed';

import type { Cell } from '../source';

export const FIGURE = String.raw`[-+]?(?:\d+(?:[.,']\d+| \d{3}(?![\d/^]))*|[.,]\d+)`;

const NUMBER_FIRST = new RegExp(String.raw`^(<=|>=|[<>≤≥=])? ?(${FIGURE})\.?(e[-+]?\d\d?\b)? ?(.*)$`, 'i');
/** The flag is worked out from the range again. */
const FLAG_AT_END = /(?:(?:^| )[([]?(?:hh?|ll?|high|low|normal)[)\]]?)? ?[*!↑↓]*$/i;
const BLANK = /^(?:[-–—_.?/x]*|#?n\/?a|n\.a\.?|nan|null|\\n)$/i;

export interface Amount {
  readonly value: number;
  readonly decimals: number;
  readonly comparator?: Comparator;
  /** What follows the number, which should be a unit. */
  readonly rest: string;
}

/** How people mark a test that was not done that day. */
export function isBlank(cell: Cell): boolean {
  return typeof cell === 'string' && BLANK.test(cell);
}

/** The number that a cell starts with. */
export function amountIn(cell: Cell, mark: DecimalMark): Amount | null {
  if (typeof cell === 'number') return { value: cell, decimals: decimalsIn(cell), rest: '' };
  const [, sign = '', figure = '', exponent, rest = ''] = NUMBER_FIRST.exec(cell) ?? [];
  if (!isFigure(figure)) return null;
  const value = exponent ? Number(figure.replace(',', '.') + exponent) : parseFigure(figure, mark);
  if (!Number.isFinite(value)) return null;
  return {
    value,
    decimals: exponent ? decimalsIn(value) : decimalsOf(figure, mark),
    comparator: comparatorOf(sign),
    rest: rest.replace(FLAG_AT_END, ''),
  };
}
