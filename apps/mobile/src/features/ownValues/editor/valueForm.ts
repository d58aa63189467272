import { allowedUnits, entryByCode, isPlausible, scaleOf } from '@steadwell/catalogue/biomarkers';
import { type Comparator, numberLabel, typedResult } from '@steadwell/domain/labs';
import { OWN_TEXT_LIMITS, type OwnEntry, type OwnTest, requiredText } from '@steadwell/domain/records';
import type { StoredValue } from '@steadwell/domain/trends';
import { catalogueFacts, ownTestOf } from '@steadwell/importer/typed';
import { z } from 'zod';

import { toCalendarDate } from '@/core/calendar';
import { formSchema } from '@/core/formSchema';
import { pastDateSchema } from '@/core/pastDate';

export interface ValueForm {
  /** Null for a test outside the catalogue. */
  code: string | null;
  name: string;
  result: string;
  comparator: Comparator | null;
  /** Null until one is chosen. */
  unit: string | null;
  sampleDate: string;
  low: string;
  high: string;
  fasting: boolean | null;
}

export interface TypedOwnValue {
  readonly test: OwnTest;
  readonly entry: OwnEntry;
}

export const BLANK_VALUE = {
  code: null,
  name: '',
  result: '',
  comparator: null,
  unit: null,
  low: '',
  high: '',
};

export function formOfValue({ record: { test }, entry }: StoredValue): ValueForm {
  const typed = (field: 'value' | 'refLow' | 'refHigh', sign?: string | false): string => {
    const number = entry[field];
    return number === undefined ? '' : (sign || '') + numberLabel(number, entry.printedDecimals?.[field]);
  };
  return {
    code: test.code,
    name: test.printedName,
    unit: test.unit,
    result: entry.text ?? typed('value'),
    comparator: entry.comparator ?? null,
    sampleDate: entry.sampleDate,
    low: typed('refLow', entry.refLowStrict && '>'),
    high: typed('refHigh', entry.refHighStrict && '<'),
    fasting: entry.fasting ?? null,
  };
}

/** A unit is filled in only where the test has no other, since a wrong one changes the result. */
export function soleUnit(code: string | null): string | null {
  const known = entryByCode(code ?? '');
  const [unit = '', another] = known ? allowedUnits(known) : [];
  return another === undefined ? unit : null;
}

export function takesWords(code: string | null): boolean {
  return code === null || entryByCode(code)?.inWords === true;
}

export const valueFormSchema = formSchema<ValueForm, TypedOwnValue>((values, read) => {
  const refuse = (field: keyof ValueForm, message: string): void => void read(z.never(message), null, field);
  const known = entryByCode(values.code ?? '');
  const inWords = takesWords(values.code) && /[^\d\s.,<>≤≥=-]|\d-/.test(values.result);
  const name = read(requiredText(OWN_TEXT_LIMITS.name, 'Choose a test.'), values.name, 'name');
  const text = inWords ? read(requiredText(OWN_TEXT_LIMITS.text, ''), values.result, 'result') : undefined;
  const number = inWords ? undefined : read(typedResult, values.result, 'result');
  const sampleDate = read(pastDateSchema, values.sampleDate, 'sampleDate');
  const [low, high] = (['low', 'high'] as const).map((side) =>
    values[side].trim() === '' ? undefined : read(typedResult, values[side], side),
  );
  if (low && high && low.value > high.value) refuse('high', 'This must be above the lower limit.');
  const unit = inWords && known ? '' : (values.unit ?? '').trim();
  if (known && !inWords && (values.unit === null || !scaleOf(known, unit)))
    refuse('unit', 'Choose the unit on your report.');
  if (!name || !sampleDate) return undefined;

  const entry: OwnEntry = {
    sampleDate,
    text,
    value: number?.value,
    comparator: (number && (number.comparator ?? values.comparator)) ?? undefined,
    refLow: low?.value,
    refHigh: high?.value,
    refLowStrict: low?.comparator === '>' || undefined,
    refHighStrict: high?.comparator === '<' || undefined,
    printedDecimals: { value: number?.decimals, refLow: low?.decimals, refHigh: high?.decimals },
    fasting: values.fasting ?? undefined,
  };
  return {
    test: ownTestOf(known, name, unit, inWords),
    entry: { ...entry, ...catalogueFacts(entry, known, unit, toCalendarDate(new Date())) },
  };
});

/** An edit keeps what a file said and the form doesn't show, for as long as that still holds. */
export function withUnshown(entry: OwnEntry, was: OwnEntry | undefined): OwnEntry {
  const hasSameRange = was?.refLow === entry.refLow && was?.refHigh === entry.refHigh;
  const hasSameResult = was?.value === entry.value && was?.text === entry.text;
  return {
    ...entry,
    timing: was?.timing,
    refText: hasSameRange ? was?.refText : undefined,
    flag: hasSameRange && hasSameResult ? was?.flag : undefined,
    sentAs: was?.sentAs,
  };
}

/** The question to ask about a value that hardly anyone has. */
export function doubtAbout({
  test,
  entry: { value, comparator },
}: TypedOwnValue): { title: string; message: string } | null {
  const known = entryByCode(test.code ?? '');
  if (!known || value === undefined || comparator || isPlausible(known, value, test.unit)) return null;
  const likelier = allowedUnits(known).find((unit) => unit !== '' && isPlausible(known, value, unit));
  return {
    title: `Is ${`${numberLabel(value)} ${test.unit}`.trim()} right?`,
    message: `That would be a very unusual result for ${test.name}. Check the decimal mark${likelier ? `, and whether your report says ${likelier}` : ' and the unit'}.`,
  };
}
