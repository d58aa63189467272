import { numberLabel, type ReviewRow, type RowChange, valueLabel, typedResult } from '@steadwell/domain/labs';
import { typedNumber } from '@steadwell/domain/text';
import type { z } from 'zod';

import { AppError } from '@/core/errors';

import { resultFields } from '../sheets/resultFields';

/** The columns that are edited in place. */
export const CELLS = ['result', 'unit', 'range'] as const;
export type Cell = (typeof CELLS)[number];

export const CELL_LABELS: Readonly<Record<Cell, string>> = { result: 'Result', unit: 'Unit', range: 'Range' };

const STARTS_WITH_WORD = /^[^\d\s<>≤≥.,−-]/;
const BETWEEN = /^(.*?\d)\s*(?:–|—|-|to)\s*(.+)$/;
const NO_RANGE = { refLow: null, refHigh: null, refText: null };

type Fields = Omit<RowChange, 'id'>;

function read<Output>(schema: z.ZodType<Output, string>, typed: string): Output {
  const { data, error } = schema.safeParse(typed);
  if (error) throw new AppError(error.issues[0]?.message);
  return data;
}

function typedRange({ refLow, refHigh, refText, refLowStrict, refHighStrict }: ReviewRow): string {
  if (refLow !== null && refHigh !== null) return `${numberLabel(refLow)} to ${numberLabel(refHigh)}`;
  if (refLow !== null) return `${refLowStrict ? '>' : '>='}${numberLabel(refLow)}`;
  return refHigh === null ? (refText ?? '') : `${refHighStrict ? '<' : '<='}${numberLabel(refHigh)}`;
}

/** A cell's content as it would be typed. */
export function cellText(row: ReviewRow, cell: Cell): string {
  return { result: valueLabel(row), unit: row.unit, range: typedRange(row) }[cell];
}

/** "7.l" must not become a result in words, but "1:80" may stay one. */
function resultFrom(typed: string, row: ReviewRow): Fields {
  const staysInWords = row.text !== null && typed !== '' && !typedResult.safeParse(typed).success;
  const isWord = STARTS_WITH_WORD.test(typed) && !/\d/.test(typed);
  return isWord || staysInWords ? { text: typed } : resultFields(read(typedResult, typed), row);
}

function rangeFrom(typed: string): Fields {
  if (typed === '') return NO_RANGE;
  if (STARTS_WITH_WORD.test(typed) && !/\d/.test(typed)) return { ...NO_RANGE, refText: typed };
  const [, low, high] = BETWEEN.exec(typed) ?? [];
  if (low && high) {
    const [refLow, refHigh] = [read(typedNumber, low), read(typedNumber, high)];
    if (refLow > refHigh) throw new AppError('The lower limit is above the upper limit.');
    return { refLow, refHigh, refLowStrict: false, refHighStrict: false };
  }
  const { value, comparator } = typedResult.safeParse(typed).data ?? {};
  if (!comparator) throw new AppError('Type a range like 3.5-5.1, <5.7, >=60 or Negative.');
  return comparator.startsWith('<')
    ? { refLow: null, refHigh: value, refHighStrict: comparator === '<' }
    : { refHigh: null, refLow: value, refLowStrict: comparator === '>' };
}

/** Null where nothing changed. Throws, in words for the reviewer, where the text makes no sense. */
export function cellChange(row: ReviewRow, cell: Cell, text: string): RowChange | null {
  const typed = text.trim();
  if (typed === cellText(row, cell)) return null;
  if (cell === 'unit') return { id: row.id, unit: typed };
  return { id: row.id, ...(cell === 'result' ? resultFrom(typed, row) : rangeFrom(typed)) };
}
