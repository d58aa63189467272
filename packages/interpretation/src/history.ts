import { foldText } from '@steadwell/domain/text';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { entryByCode, scaleOf, trendKeyOf } from '@steadwell/catalogue/biomarkers';
import { measuresOf } from '@steadwell/catalogue/units';
import { findingOf, type Finding } from './finding';
import type { DraftInput, DraftRow } from './input';
import { amountText, quotedText } from './standing';

interface EarlierRow {
  readonly row: DraftRow;
  readonly sampleDate: string;
}

/** For each trend, its rows in the latest earlier report that has it. */
export type History = ReadonlyMap<string, readonly EarlierRow[]>;

/** Below each of these, a converted value needs one more decimal. */
const DECIMAL_STEPS = [20, 2, 0.2, 0.02];

function lineOf({ code, printedName, unit }: DraftRow): string {
  const entry = code === null ? null : entryByCode(code);
  return entry ? trendKeyOf(entry) : `${foldText(printedName)}|${measuresOf(unit)[0] ?? unit}`;
}

export function historyOf({ earlier, sampleDate: before }: DraftInput): History {
  const history = new Map<string, EarlierRow[]>();
  const latestFirst = earlier
    .filter(({ sampleDate }) => sampleDate < before)
    .sort((a, b) => b.sampleDate.localeCompare(a.sampleDate));
  for (const { rows, sampleDate } of latestFirst) {
    for (const row of rows.filter(({ value, text }) => value !== null || text)) {
      const line = lineOf(row);
      const known = history.get(line) ?? [];
      if (known.every((other) => other.sampleDate === sampleDate))
        history.set(line, [...known, { row, sampleDate }]);
    }
  }
  return history;
}

function whenText(earlier: string, current: string): string {
  const date = parseISO(earlier);
  if (earlier.slice(0, 7) === current.slice(0, 7)) return format(date, "'on' d MMMM");
  return format(date, earlier.slice(0, 4) === current.slice(0, 4) ? "'in' MMMM" : "'in' MMMM yyyy");
}

/** The earlier value in the current row's unit, or null if there is no way from one to the other. */
function inUnitOf({ row, entry }: Finding, earlier: Finding): number | null {
  const { value, unit } = earlier.row;
  if (value === null || unit === row.unit || !entry || !earlier.entry) return value;
  const from = scaleOf(earlier.entry, unit);
  const to = scaleOf(entry, row.unit);
  if (!from || !to) return null;
  if (from.factor === to.factor) return value;
  const converted = (value * from.factor + (from.offset ?? 0) - (to.offset ?? 0)) / to.factor;
  // More decimals than today's value has would show a change that is only rounding.
  const printedDecimals = String(row.value).split('.')[1]?.length ?? 0;
  const neededDecimals = DECIMAL_STEPS.filter((step) => Math.abs(converted) < step).length;
  return Number(converted.toFixed(Math.max(printedDecimals, neededDecimals)));
}

function changeText(current: Finding, earlier: Finding, when: string): string | null {
  const { row } = current;
  if (row.value === null || earlier.row.value === null) {
    const shown = earlier.row.value === null ? quotedText(earlier.row) : amountText(earlier.row);
    return shown && `Last time, ${when}, it was ${shown}.`;
  }
  const value = inUnitOf(current, earlier);
  if (value === null) return null;
  const amount = amountText({ value, comparator: earlier.row.comparator, unit: row.unit });
  if (row.comparator !== null || earlier.row.comparator !== null)
    return `Last time, ${when}, it was ${amount}.`;
  if (value === row.value) return `It is the same as ${when}.`;
  return `It is ${row.value > value ? 'up' : 'down'} from ${amount} ${when}.`;
}

function remarkOn(current: Finding, earlier: Finding): string {
  const variants = [current.entry?.variant, earlier.entry?.variant];
  if (variants.every(Boolean) && variants[0] !== variants[1]) {
    return 'That test used another method, so the two may not match exactly.';
  }
  const wasOutside = earlier.outcome === 'low' || earlier.outcome === 'high';
  return wasOutside && current.outcome === 'normal' ? `Back then it was marked as ${earlier.outcome}.` : '';
}

/** How a result compares with the one before it, such as "It is up from 6.2 mmol/L in March." */
export function historyText(current: Finding, history: History, sampleDate: string): string | null {
  const rows = history.get(lineOf(current.row)) ?? [];
  const sameTest = rows.filter(({ row }) => row.code === current.row.code);
  const last = sameTest.find(({ row }) => row.unit === current.row.unit) ?? sameTest[0] ?? rows[0];
  if (!last) return null;
  const earlier = findingOf(last.row);
  const change = changeText(current, earlier, whenText(last.sampleDate, sampleDate));
  return change && `${change} ${remarkOn(current, earlier)}`.trim();
}
