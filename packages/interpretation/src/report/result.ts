import {
  CONVERSION_SLACK,
  type BiomarkerId,
  type CatalogueEntry,
  entryByCode,
  scaleOf,
  standardValue,
  trendKeyOf,
} from '@steadwell/catalogue/biomarkers';
import type { Urgency } from '@steadwell/domain/labs';

import type { DraftRow } from '../input';
import { type Meaning, routine, soon, type Words } from '../meaning';
import { WORDS } from '../words';
import { gradeOf, type Outcome, outcomeOf } from './outcome';

/** Scores and corrections that the catalogue lacks, because no laboratory measures them. */
export type ScoreKey = 'fib4' | 'liverRatio' | 'mentzer' | 'correctedSodium' | 'adjustedPhenytoin';
export type TestKey = BiomarkerId | ScoreKey;

/** In the standard unit. */
export interface Limits {
  readonly low: number | null;
  readonly high: number | null;
}

/** A row, or a value calculated from rows, with what the rules make of it alone. */
export interface Result {
  readonly row: DraftRow;
  /** Where the row stands in the report. A calculated value has the place of the row that it mainly comes from. */
  readonly place: number;
  /** How it was calculated, or null for a printed row. */
  readonly method: string | null;
  readonly entry: CatalogueEntry | null;
  /** The trend that it belongs to. Null for a test that the catalogue lacks. */
  readonly key: TestKey | null;
  /** The catalogue's name. A printed one could be a misread line that holds someone's identity. */
  readonly name: string;
  readonly words: Words;
  /** In the standard unit, or the grade of a positive result in words. */
  readonly value: number | null;
  readonly range: Limits;
  readonly outcome: Outcome;
  readonly judgedBy: 'report' | 'usual range' | 'own target' | 'usual target';
  readonly target: Limits | null;
  /** Outside its range by too little to matter. */
  readonly trivial: boolean;
  readonly critical: boolean;
  readonly urgency: Urgency;
}

const DEPENDS_ON_PURPOSE = 'How much that matters depends on why the test was done.';
const UNKNOWN_TEST: Words = {
  about: 'We have no notes on this test, so we can’t say what it measures.',
  low: routine(DEPENDS_ON_PURPOSE),
  high: routine(DEPENDS_ON_PURPOSE),
};
const BORDERLINE = ['The test gave no clear answer either way.', 'It often needs to be repeated.'] as const;
const UNEXPECTED = routine('What that means depends on your symptoms and other results.');

export function keyOf(entry: CatalogueEntry): TestKey {
  // It has a line of its own in the trends, but says the same of the kidneys.
  return entry.id === 'egfrBlack' ? 'egfr' : (trendKeyOf(entry) as BiomarkerId);
}

/** A row as the report judges it. */
export function resultOf(row: DraftRow, place: number): Result {
  const entry = row.code === null ? null : entryByCode(row.code);
  const words = entry ? WORDS[entry.id] : UNKNOWN_TEST;
  const outcome = outcomeOf(row, words);
  const standard = (value: number | null): number | null =>
    entry && value !== null ? (standardValue(entry, value, row.unit)?.value ?? null) : null;
  return {
    row,
    place,
    method: null,
    entry,
    key: entry && keyOf(entry),
    name: entry?.name ?? 'Other test',
    words,
    value: entry?.inWords && outcome === 'positive' ? gradeOf(row) : standard(row.value),
    range: { low: standard(row.refLow), high: standard(row.refHigh) },
    outcome,
    judgedBy: 'report',
    target: null,
    trivial: false,
    critical: false,
    urgency: 'none',
  };
}

export function isOnTarget({ target, outcome }: Result): boolean {
  return target !== null && outcome === 'normal';
}

/** What the test's own words say of this outcome. */
export function meaningOf({ outcome, words, row }: Result): Meaning | undefined {
  const raised = words.high ?? words.positive;
  if (!raised) return undefined;
  if (outcome === 'low') return words.low;
  if (outcome === 'high' || outcome === 'positive') return raised;
  if (outcome === 'borderline')
    return (['none', 'routine'].includes(raised.urgency) ? routine : soon)(...BORDERLINE);
  if (outcome === 'negative' && words.negative) return words.negative;
  return outcome === 'abnormal' || (outcome === 'negative' && row.flag === 'abnormal')
    ? UNEXPECTED
    : undefined;
}

/** Whether all that a value could be is at a limit or beyond it. */
export function reaches({ value, row, entry }: Result, side: 'low' | 'high', limit: number): boolean {
  if (value === null || row.comparator?.startsWith(side === 'low' ? '>' : '<')) return false;
  const gap = side === 'low' ? value - limit : limit - value;
  if (gap <= 0 || gap > Math.abs(limit) * CONVERSION_SLACK) return gap <= 0;
  return !Number.isInteger(Math.log10((entry && scaleOf(entry, row.unit)?.factor) ?? 1));
}

/** Whether all that a value could be lies strictly beyond a limit. */
export function passes(result: Result, side: 'low' | 'high', limit: number): boolean {
  return reaches(result, side, limit) && !reaches(result, side === 'low' ? 'high' : 'low', limit);
}
