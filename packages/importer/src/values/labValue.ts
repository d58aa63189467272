import { isUnit } from '@steadwell/catalogue/units';
import { comparatorOf, decimalsIn, type Flag, FLAGS } from '@steadwell/domain/labs';
import type { DecimalMark } from '@steadwell/domain/printed';
import { OWN_TEXT_LIMITS, type OwnEntry } from '@steadwell/domain/records';

import { limitsOf } from '../cells/range';
import { type Amount, isBlank } from '../cells/result';
import { quoted, type RawValue } from '../source';
import type { DatedValue } from './datedValue';

const MAX_DECIMALS = 12;

/** Titres, pluses and counts under a microscope: 1:80, 2+, 0-2. */
const GRADED = /^(?:[<>]? ?1 ?: ?\d+|\d\+|\d{1,2} ?[-–] ?\d{1,3})$/;
const NO_RESULT =
  /^[#=]|pending|to follow|cancel|not (?:done|tested|measured|performed|available)|^see |h[ae]+moly[sz]ed|insufficient|^(?:tbd|qns|missing)$/i;

const FLAG_WORDS: Readonly<Record<Flag, RegExp>> = {
  low: /^(?:ll?|(?:critically )?low)$/i,
  high: /^(?:hh?|(?:critically )?high)$/i,
  normal: /^n(?:ormal)?$/i,
  abnormal: /^(?:aa?|abnormal|critical|not as expected)$/i,
};

export function fastingOf({ fasting = '' }: RawValue): boolean | undefined {
  if (/^(?:true|wahr|y|yes|ja|oui|1|x|fasting)$/i.test(fasting)) return true;
  return /^(?:false|falsch|n|no|nein|non|0)$/i.test(fasting) ? false : undefined;
}

/** The unit of a lab value and whether it is in words, or else the reason why it is no result. */
export function formOf({ raw, amount }: DatedValue): { unit: string; inWords: boolean } | string {
  const unit = isBlank(raw.unit ?? '') ? '' : (raw.unit ?? '');
  const text = String(raw.value);
  if (unit.length > OWN_TEXT_LIMITS.unit) return `${quoted(unit)} is not a unit.`;
  if (amount && (amount.rest === '' || amount.rest === unit)) return { unit, inWords: false };
  if (amount && /^\D|^10/.test(amount.rest) && isUnit(amount.rest))
    return { unit: amount.rest, inWords: false };
  const isWords = GRADED.test(text) || !/\d/.test(text) || (raw.kind === 'lab' && !amount);
  if (!isWords) return `${quoted(text)} can’t be read as a number.`;
  const isResult = !NO_RESULT.test(text) && text.length <= OWN_TEXT_LIMITS.text;
  return isResult ? { unit, inWords: true } : `${quoted(text)} is not a result.`;
}

/** Kept only where it says more than the number does, as in 6.0. */
function extraDecimals(amount: Pick<Amount, 'value' | 'decimals'> | null | undefined): number | undefined {
  return amount && amount.decimals > decimalsIn(amount.value)
    ? Math.min(amount.decimals, MAX_DECIMALS)
    : undefined;
}

export function entryOf(
  { raw, date, amount }: DatedValue,
  unit: string,
  inWords: boolean,
  mark: DecimalMark,
): OwnEntry {
  const number = inWords ? null : amount;
  const { low, high } = inWords ? {} : limitsOf(raw, unit, mark);
  const printedDecimals = {
    value: extraDecimals(number && { value: number.value, decimals: raw.decimals ?? number.decimals }),
    refLow: extraDecimals(low),
    refHigh: extraDecimals(high),
  };
  return {
    sampleDate: date,
    value: number?.value,
    comparator: number ? (number.comparator ?? comparatorOf(raw.comparator ?? '')) : undefined,
    text: number ? undefined : String(raw.value),
    refLow: low?.value,
    refHigh: high?.value,
    refLowStrict: low?.comparator === '>' || undefined,
    refHighStrict: high?.comparator === '<' || undefined,
    refText: isBlank(raw.range ?? '') ? undefined : raw.range?.slice(0, OWN_TEXT_LIMITS.refText),
    printedDecimals: Object.values(printedDecimals).some(Boolean) ? printedDecimals : undefined,
    flag: raw.flag ? FLAGS.find((flag) => FLAG_WORDS[flag].test(raw.flag ?? '')) : undefined,
    timing: raw.timing?.slice(0, OWN_TEXT_LIMITS.timing) || undefined,
    fasting: fastingOf(raw),
  };
}
