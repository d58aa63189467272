import {
  analyteOf,
  type CatalogueEntry,
  entryByCode,
  scaleOf,
  standardValue,
} from '@steadwell/catalogue/biomarkers';
import type { Analyte } from '@steadwell/domain/labs';
import { daysBetween } from '@steadwell/domain/plan';
import { type Movement, movementOf } from '@steadwell/domain/trends';

import type { DraftInput, DraftRow } from '../input';
import { keyOf, type Result } from './result';

/** Enough for any rule to see a drift or a baseline: three years of monthly tests. */
const MAX_EARLIER_RESULTS = 40;

interface DatedRow {
  readonly sampleDate: string;
  readonly daysAgo: number;
  readonly row: DraftRow;
  readonly entry: CatalogueEntry;
}

export interface EarlierResult extends DatedRow {
  /** In the standard unit. */
  readonly value: number;
  /** The result of this report that it is compared with. */
  readonly current: Result;
}

export interface History {
  /** One for each earlier report that has the test as a number, newest first. */
  of(result: Result): readonly EarlierResult[];
  last(result: Result): EarlierResult | undefined;
  /** How the test has moved, by the rule that the trends use. */
  movementOf(result: Result): Movement<EarlierResult> | null;
}

function rowsByTest({ earlier, sampleDate: before }: DraftInput): Map<string | null, DatedRow[]> {
  const byTest = new Map<string | null, DatedRow[]>();
  const newestFirst = earlier
    .map(({ rows, sampleDate }) => ({ rows, sampleDate, daysAgo: daysBetween(sampleDate, before) }))
    .filter(({ daysAgo }) => daysAgo > 0)
    .sort((a, b) => a.daysAgo - b.daysAgo);
  for (const { rows, sampleDate, daysAgo } of newestFirst) {
    for (const row of rows) {
      const entry = row.code === null || row.value === null ? null : entryByCode(row.code);
      if (!entry) continue;
      const known = byTest.get(keyOf(entry)) ?? [];
      if (known.length === 0) byTest.set(keyOf(entry), known);
      if (known.length < MAX_EARLIER_RESULTS) known.push({ sampleDate, daysAgo, row, entry });
    }
  }
  return byTest;
}

/** Of a test that one report has twice, such as fasting and random glucose, the row that is most like the current one. */
function comparable(rows: readonly DatedRow[], current: Result): EarlierResult[] {
  const byDate = new Map<string, DatedRow>();
  for (const each of rows)
    if (byDate.get(each.sampleDate)?.entry !== current.entry) byDate.set(each.sampleDate, each);
  return [...byDate.values()]
    .map(({ sampleDate, daysAgo, row, entry }) => {
      const value = standardValue(entry, row.value ?? NaN, row.unit)?.value ?? NaN;
      return { sampleDate, daysAgo, row, entry, value, current };
    })
    .filter(({ value }) => !Number.isNaN(value));
}

function movementTo(now: EarlierResult, earlier: readonly EarlierResult[]): Movement<EarlierResult> | null {
  const analyte = earlier.length > 0 ? analyteOf(now.entry, now.row.unit) : null;
  if (!analyte) return null;
  const analyteFor = ({ entry, row }: DatedRow): Analyte =>
    entry === now.entry && row.unit === now.row.unit
      ? analyte
      : { ...analyte, printedScale: scaleOf(entry, row.unit) ?? analyte.printedScale };
  const movement = movementOf(
    [now, ...earlier].reverse().map((result) => {
      const { value, comparator, text, unit, printedDecimals } = result.row;
      const biomarker = { value, comparator, text, unit, printedDecimals, analyte: analyteFor(result) };
      return { sampleDate: result.sampleDate, biomarker, result };
    }),
  );
  return movement && { ...movement, from: movement.from.result };
}

function once<Answer>(compute: (result: Result) => Answer): (result: Result) => Answer {
  const answers = new Map<DraftRow, Answer>();
  return (result) => {
    if (!answers.has(result.row)) answers.set(result.row, compute(result));
    return answers.get(result.row) as Answer;
  };
}

/** Earlier values are converted only as far as a rule asks for them. */
export function historyOf(input: DraftInput): History {
  const byTest = rowsByTest(input);
  const of = once((current) => comparable(byTest.get(current.key) ?? [], current));
  return {
    of,
    last: once((current) => {
      const rows = byTest.get(current.key) ?? [];
      return comparable(
        rows.filter(({ daysAgo }) => daysAgo === rows[0]?.daysAgo),
        current,
      )[0];
    }),
    movementOf: once((current) => {
      const { entry, row, value } = current;
      if (!entry || value === null) return null;
      return movementTo(
        { sampleDate: input.sampleDate, daysAgo: 0, row, entry, value, current },
        of(current),
      );
    }),
  };
}
