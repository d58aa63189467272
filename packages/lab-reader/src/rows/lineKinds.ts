import { isNumeric, keyOfTokens } from '../tokens/token';
import { METHOD, METHOD_LABEL } from '../vocabulary/notTests';
import { findingOf, isResultWord } from '../vocabulary/resultWords';
import type { ParsedLine } from './parsedLines';

export function hasResult({ fields }: ParsedLine): boolean {
  return fields.values.length + fields.words.length > 0;
}

/** Whether a line announces its value, as "Result: 98" does. */
export function isLabelled({ line }: ParsedLine): boolean {
  const at = line.data.findIndex(({ kind }) => kind === 'resultLabel');
  const next = line.data[at + 1];
  if (at < 0 || line.data.slice(0, at).some(({ kind }) => kind === 'number')) return false;
  const opensLine = line.tokens[0] === line.data[at] && isNumeric(next);
  return (
    opensLine || next?.key === ':' || next?.gap === 'cell' || line.data.every(({ kind }) => kind !== 'word')
  );
}

/** A line under a name that says how the test was done. */
export function isMethodLine(parsed: ParsedLine, named: ParsedLine): boolean {
  if (parsed.kind === 'biomarker') return false;
  const isSmaller = parsed.line.page.source === 'text' && heightOf(parsed) < 0.93 * heightOf(named);
  return parsed.kind === 'aside' || isSmaller || METHOD.test(keyOfTokens(parsed.name));
}

function heightOf({ name: [first], line }: ParsedLine): number {
  return first ? first.bottom - first.top : line.em;
}

export function isNamed({ kind }: ParsedLine): boolean {
  return kind === 'biomarker' || kind === 'name';
}

function isCountWithRange({ fields, guide }: ParsedLine): boolean {
  const [count] = fields.words;
  return count?.kind === 'range' && guide.isUnder('result', count) && fields.ranges.length === 1;
}

export function carriesResult(parsed: ParsedLine): boolean {
  const { kind, fields, line } = parsed;
  const [value] = fields.values;
  if (isNamed(parsed)) return hasResult(parsed);
  if (kind === 'none' || kind === 'aside') {
    // A page's number, or an earlier result after its date.
    if (kind === 'none' && line.label.some((token) => isNumeric(token) || token.kind === 'date'))
      return false;
    if (value) return !METHOD_LABEL.test(keyOfTokens(parsed.name)) || value.unit !== null;
    return (
      kind === 'none' &&
      fields.words.length > 0 &&
      (isLabelled(parsed) || findingOf(keyOfTokens(fields.words)) !== null || isCountWithRange(parsed))
    );
  }
  // "Fasting" or "Patient" under a heading is a test if it is laid out as one.
  const isMeasured = fields.units.length > 0 && fields.ranges.length > 0;
  // The 4 of "Stage 4 15-29 mL/min" belongs to the tier's label.
  const isInLabel = line.data[0]?.gap === 'space' && line.data[0] === value?.token && value.unit === null;
  return kind !== 'prose' && value?.token.kind === 'number' && isMeasured && !isInLabel;
}

/** A row whose result is missing or illegible. */
export function lacksResult(parsed: ParsedLine): boolean {
  const { kind, fields, guide, line } = parsed;
  if (!isNamed(parsed) || hasResult(parsed) || fields.ranges.length > 1 || line.cells.length < 2)
    return false;
  const isAmongData = /result|flag|unit|range/.test(
    guide.roleAt({ left: line.left, right: line.left + line.em }) ?? '',
  );
  if (isAmongData || isResultWord(keyOfTokens(parsed.name))) return false;
  const [range] = fields.ranges;
  const hasRange = range !== undefined && guide.roleAt(range.limits) === 'range';
  const hasUnit = fields.units.some(({ gap }) => gap === 'cell');
  if (kind === 'biomarker') return hasRange || hasUnit || fields.doubts.includes('onlyEarlier');
  return hasRange && hasUnit && range.qualifier.length === 0;
}

/** A card of which OCR found the title and the range, but not the value. */
export function isEmptyCard(title: ParsedLine, below: ParsedLine | undefined): boolean {
  if (
    title.kind !== 'biomarker' ||
    title.line.data.length > 0 ||
    below?.line.tokens[0]?.kind !== 'rangeLabel'
  )
    return false;
  return title.line.page.source === 'ocr' && below.fields.ranges.length > 0 && !hasResult(below);
}
