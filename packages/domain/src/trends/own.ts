import { type Biomarker, flagOf, type LabResult } from '../labs';
import { daysBetween } from '../plan/calendar';
import { type CalendarDate, OWN_KEY_DIGITS, type OwnEntry, type OwnTest, type OwnValues } from '../records';
import type { OwnValue } from './point';

/** An older value is history, as an older report is. */
const RECENT_DAYS = 90;

export const CONTACT_A_DOCTOR =
  'Check it against your report. If it is right, contact a doctor today, unless one has already seen it. ' +
  'If you feel very unwell, call emergency services.';

export function isRecentSample(sampleDate: CalendarDate, today: CalendarDate): boolean {
  return daysBetween(sampleDate, today) <= RECENT_DAYS;
}

/** For the patient's own value, which no reviewer has seen. */
export function needsDoctor({ sampleDate, biomarker }: OwnValue, today: CalendarDate): boolean {
  return biomarker.critical && isRecentSample(sampleDate, today);
}

/** A value that is not stored yet has no id. */
export function ownValueOf(test: OwnTest, entry: OwnEntry, id: string = ''): OwnValue {
  const standardUnit = test.analyte?.scales[0]?.unit ?? test.unit;
  const biomarker: Biomarker = {
    id,
    labResultId: id,
    code: test.code,
    name: test.name,
    printedName: test.printedName,
    unit: test.unit,
    analyte: test.analyte,
    value: entry.value ?? null,
    comparator: entry.comparator ?? null,
    text: entry.text ?? null,
    standard: entry.standard === undefined ? null : { value: entry.standard, unit: standardUnit },
    refLow: entry.refLow ?? null,
    refHigh: entry.refHigh ?? null,
    refLowStrict: entry.refLowStrict,
    refHighStrict: entry.refHighStrict,
    refText: entry.refText ?? null,
    printedDecimals: entry.printedDecimals,
    timing: entry.timing,
    flag: null,
    critical: entry.critical !== undefined,
    explanation: '',
  };
  biomarker.flag = entry.critical ?? flagOf(biomarker) ?? entry.flag ?? null;
  return { sampleDate: entry.sampleDate, fasting: entry.fasting, sentAs: entry.sentAs, biomarker };
}

/** The stored values, without those whose review has taken their place, even if it corrected them. */
export function ownValuesOf(records: readonly OwnValues[], results: readonly LabResult[] = []): OwnValue[] {
  const reviewed = new Set(results.filter(({ status }) => status === 'ready').map(({ id }) => id));
  return records.flatMap(({ id, test, values }) =>
    Object.entries(values)
      .filter(([, { sentAs = '' }]) => !reviewed.has(sentAs))
      .map(([key, entry]) => ownValueOf(test, entry, id.slice(0, -OWN_KEY_DIGITS) + key)),
  );
}

export interface StoredValue {
  readonly record: OwnValues;
  readonly key: string;
  readonly entry: OwnEntry;
}

/** By the id that `ownValuesOf` gave it. */
export function findOwnValue(records: readonly OwnValues[], valueId: string): StoredValue | undefined {
  const [stem, key] = [valueId.slice(0, -OWN_KEY_DIGITS), valueId.slice(-OWN_KEY_DIGITS)];
  const record = records.find(({ id }) => id.slice(0, -OWN_KEY_DIGITS) === stem);
  const entry = record?.values[key];
  return record && entry && { record, key, entry };
}
