import { withDecimalMark } from '../text';
import type { Comparator, Flag } from './flag';
import type { Biomarker } from './labResult';

type Valued = Pick<Biomarker, 'value' | 'comparator' | 'text' | 'printedDecimals'>;
type Ranged = Pick<
  Biomarker,
  'refLow' | 'refHigh' | 'refLowStrict' | 'refHighStrict' | 'refText' | 'printedDecimals'
>;
type Flagged = Pick<Biomarker, 'flag' | 'critical'>;

const COMPARATOR_SIGNS: Readonly<Record<Comparator, string>> = { '<': '<', '<=': '≤', '>': '>', '>=': '≥' };

export const FLAG_LABELS: Readonly<Record<Flag, string>> = {
  low: 'Low',
  normal: 'Normal',
  high: 'High',
  abnormal: 'Not as expected',
};

const OTHER_PANEL = 'Other tests';

/** How many decimals a number is written with: 2 for `1.00` and for `0,25`. */
export function decimalsIn(written: string | number): number {
  return /[.,](\d+)\s*$/.exec(String(written))?.[1]?.length ?? 0;
}

/** A number with the trailing zeros that it was printed with. It never drops a digit. */
export function numberLabel(value: number, decimals = 0): string {
  return withDecimalMark(decimals > decimalsIn(value) ? value.toFixed(decimals) : String(value));
}

/** The result without its unit: `7.1`, `<0.5`, `Negative`. Empty for a line that could not be read. */
export function valueLabel({ value, comparator, text, printedDecimals }: Valued): string {
  if (value === null) return text ?? '';
  return `${comparator ? COMPARATOR_SIGNS[comparator] : ''}${numberLabel(value, printedDecimals?.value)}`;
}

function raised(digits: string): string {
  return digits.replace(/\d/g, (digit) => '⁰¹²³⁴⁵⁶⁷⁸⁹'.charAt(Number(digit)));
}

/** As a report prints it: `×10⁹/L`, `mL/min/1.73m²`. Without the sign, `6.1 10⁹/L` is easily read as 6.110. */
export function unitLabel(unit: string): string {
  return unit
    .replace(/^(?:[x×] ?)?10(?!0)/i, '×10')
    .replace(/\^(\d+)/g, (_, power: string) => raised(power))
    .replace(/m[23]\b/g, raised);
}

export function resultLabel(row: Valued & Pick<Biomarker, 'unit'>): string {
  return `${valueLabel(row)} ${unitLabel(row.unit)}`.trim();
}

export function rangeLabel(row: Ranged): string | null {
  const { refLow, refHigh, refLowStrict, refHighStrict, refText, printedDecimals } = row;
  const low =
    refLow === null ? null : `${refLowStrict ? '>' : ''}${numberLabel(refLow, printedDecimals?.refLow)}`;
  const high =
    refHigh === null ? null : `${refHighStrict ? '<' : ''}${numberLabel(refHigh, printedDecimals?.refHigh)}`;
  if (low === null) return high === null || refHighStrict ? (high ?? refText) : `up to ${high}`;
  if (high === null) return refLowStrict ? low : `${low} or more`;
  // A dash beside a sign is hard to read.
  return /^\d/.test(low) && !refHighStrict ? `${low}–${high}` : `${low} to ${high}`;
}

/** `Range 3.9–5.5`, or `Reference: Negative` where the report gives it in words. */
export function rangeCaption(row: Ranged): string | null {
  const range = rangeLabel(row);
  return range && `${row.refLow === null && row.refHigh === null ? 'Reference:' : 'Range'} ${range}`;
}

export function flagLabel(row: Flagged & Ranged): string {
  if (row.critical) return row.flag === 'low' || row.flag === 'high' ? `Critically ${row.flag}` : 'Critical';
  if (row.flag !== null) return FLAG_LABELS[row.flag];
  return rangeLabel(row) === null ? 'No range given' : 'Not rated';
}

export type FlagTone = 'good' | 'caution' | 'error' | 'neutral';

/** A row without a flag is neutral: nobody has found it normal. */
export function flagTone({ flag, critical }: Flagged): FlagTone {
  if (critical) return 'error';
  if (flag === null) return 'neutral';
  return flag === 'normal' ? 'good' : 'caution';
}

export function isOutOfRange({ flag, critical }: Flagged): boolean {
  return critical || (flag !== null && flag !== 'normal');
}

export function panelOf({ analyte }: Pick<Biomarker, 'analyte'>): string {
  return analyte?.panel ?? OTHER_PANEL;
}

/** The panels of a report in printed order, with the tests outside the catalogue last. */
export function panelsOf(rows: readonly Pick<Biomarker, 'analyte'>[]): string[] {
  return [...new Set(rows.map(panelOf))].sort(
    (a, b) => Number(a === OTHER_PANEL) - Number(b === OTHER_PANEL),
  );
}

/** Names a report by what is in it: "Lipids, Liver and 2 more". */
export function panelsLabel(panels: readonly string[]): string {
  const named = panels.filter((panel) => panel !== OTHER_PANEL);
  if (named.length === 0) return 'Lab result';
  return named.slice(0, 2).join(', ') + (named.length > 2 ? ` and ${named.length - 2} more` : '');
}
