import { z } from 'zod';

import { display } from './display';
import { formatNumber } from './numbers';

const PLAIN_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const MAYBE_THOUSANDS = /^([+-]?[1-9]\d{0,2})([.,])(\d{3})$/;

function readDecimal(typed: string, context: z.RefinementCtx): number | null {
  const text = typed
    .trim()
    .replace('−', '-')
    .replace(/(\d)\s(?=\d{3}\b)/g, '$1');
  if (text === '') return null;
  const { decimalMark } = display();
  const [, whole, mark = decimalMark, rest] = MAYBE_THOUSANDS.exec(text) ?? [];
  if (!PLAIN_NUMBER.test(text)) {
    context.addIssue({ code: 'custom', message: `Enter a number, like ${formatNumber(72.4)}.` });
  } else if (mark !== decimalMark) {
    const message = `${text} can be read two ways. Type ${whole}${rest} or ${whole}${decimalMark}${rest}.`;
    context.addIssue({ code: 'custom', message });
  }
  return Number(text.replace(',', '.'));
}

/** A number as people type it, with a decimal point or comma. An empty field gives null. */
export const optionalTypedNumber = z.string().transform(readDecimal);

export const typedNumber = optionalTypedNumber.pipe(z.number('Enter a number.'));
