import { measuresOf } from '@steadwell/catalogue/units';
import type { DecimalMark } from '@steadwell/domain/printed';

import type { RawValue } from '../source';
import { type Amount, amountIn } from './result';

const BETWEEN = /^(?:[-–—~…]|\.\.+|to|bis|[aà]) ?(?=[-<\d.,])/i;

const IN_WORDS: readonly (readonly [RegExp, string])[] = [
  [/^[([](.*)[)\]]$/, '$1'],
  [/^(?:up to|bis|max\.?) /i, '<='],
  [/^(?:less than|below|under) /i, '<'],
  [/^(?:(?:more|greater) than|above|over) /i, '>'],
  [/^(\S+) or (?:more|above)/i, '>=$1'],
  [/^([<>]) ?(?:or )?=/i, '$1='],
];

export interface Limits {
  readonly low?: Amount | null;
  readonly high?: Amount | null;
}

function limitsInText(range: string, unit: string, mark: DecimalMark): Limits {
  const first = amountIn(
    IN_WORDS.reduce((text, [words, sign]) => text.replace(words, sign), range),
    mark,
  );
  if (!first) return {};
  const second = BETWEEN.test(first.rest) ? amountIn(first.rest.replace(BETWEEN, ''), mark) : null;
  const { rest } = second ?? first;
  // A range in another unit, or one of several for different people, must not decide the flag.
  if (rest !== '' && rest !== unit && !measuresOf(rest).some((each) => measuresOf(unit).includes(each)))
    return {};
  if (second) return { low: first, high: second };
  if (!first.comparator) return {};
  return first.comparator.startsWith('<') ? { high: first } : { low: first };
}

/** Columns of their own give the limits, and the text then only says whether one is strict. */
export function limitsOf(raw: RawValue, unit: string, mark: DecimalMark): Limits {
  const written = raw.range ? limitsInText(raw.range, unit, mark) : {};
  const [low, high] = [amountIn(raw.low ?? '', mark), amountIn(raw.high ?? '', mark)];
  const inColumns = {
    low: low && { ...low, comparator: low.comparator ?? written.low?.comparator },
    high: high && { ...high, comparator: high.comparator ?? written.high?.comparator },
  };
  const limits = low || high ? inColumns : written;
  return limits.low && limits.high && limits.low.value > limits.high.value ? {} : limits;
}
