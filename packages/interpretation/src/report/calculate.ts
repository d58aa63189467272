import { type CatalogueEntry, entryById, scaleOf } from '@steadwell/catalogue/biomarkers';

import { type Formula, FORMULAS } from './formulas';
import type { Report } from './report';
import { type Result, resultOf } from './result';

const SHOWN_DIGITS = 3;
const UNPRINTED = { comparator: null, text: null, refLow: null, refHigh: null, refText: null, flag: null };

/** A standard value in one of the entry's units, rounded for a sentence. */
export function inUnit(entry: CatalogueEntry | null, value: number, unit: string): number {
  const { factor = 1, offset = 0 } = (entry && scaleOf(entry, unit)) ?? {};
  const converted = (value - offset) / factor;
  if (offset !== 0) return Number(converted.toFixed(1));
  return Number(converted.toPrecision(Math.abs(converted) < 1 ? SHOWN_DIGITS - 1 : SHOWN_DIGITS));
}

function inputOf({ value, row, range }: Result, { inMultiples }: Formula): number {
  if (value === null || row.comparator) return NaN;
  return inMultiples ? value / (range.high ?? NaN) : value;
}

function apply(formula: Formula, report: Report): Result[] {
  const { key, from, when, method } = formula;
  const sources = from.flatMap((input) => report.resultsOf(input)[0] ?? []);
  const [main] = sources;
  if (!main || sources.length < from.length || report.resultsOf(key).length > 0) return [];
  const [first = NaN, second = NaN, third = NaN] = sources.map((source) => inputOf(source, formula));
  const value = formula.compute([first, second, third], report.person);
  if (!Number.isFinite(value) || value < 0 || (when && !when.match(report))) return [];

  const entry = entryById(key);
  const measure = formula.corrects ? main.entry : entry;
  const unit = measure && scaleOf(measure, main.row.unit) ? main.row.unit : (measure?.unit ?? '');
  const name = formula.name ?? entry?.name ?? key;
  const row = {
    ...UNPRINTED,
    code: entry?.code ?? null,
    printedName: name,
    value: inUnit(measure, value, unit),
    unit,
    superseded: main.row.superseded,
  };
  return [
    { ...resultOf(row, main.place), key, name, value: Number(value.toPrecision(SHOWN_DIGITS)), method },
  ];
}

export function calculate(report: Report): Result[] {
  return FORMULAS.flatMap((formula) => apply(formula, report));
}
