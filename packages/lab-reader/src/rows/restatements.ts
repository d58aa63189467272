import { matchBiomarker, standardValue } from '@steadwell/catalogue/biomarkers';
import { possibleValues } from '@steadwell/domain/printed';
import { emsBelow } from '../layout/lines';
import { textOf } from '../tokens/token';
import { unitKey } from './figures';
import { isNamed } from './lineKinds';
import type { ParsedLine } from './parsedLines';

const RESTATEMENT_REACH_EMS = 4;
const ROUNDING_SHARE = 0.06;

interface NamedResult {
  readonly title: ParsedLine | null;
  readonly result: ParsedLine;
}

function standardOf(
  { fields: { values, units } }: ParsedLine,
  name: string,
): { id: string; value: number } | null {
  const unit = units[0]?.text ?? '';
  const [value] = possibleValues(values[0]?.token.figures[0] ?? '').sort((a, b) => a - b);
  const match = matchBiomarker({ name, unit });
  const standard = match && value !== undefined ? standardValue(match.entry, value, unit) : null;
  return match && standard && { id: match.entry.trendWith ?? match.entry.id, value: standard.value };
}

/** Whether a line gives the result above it again, in another unit. */
export function restates(parsed: ParsedLine, previous: NamedResult, between: readonly ParsedLine[]): boolean {
  if (parsed.kind === 'biomarker' || parsed.kind === 'paperwork') return false;
  const unit = parsed.fields.values[0]?.unit ?? parsed.fields.units[0];
  const { title, result } = previous;
  if (!unit || !title || parsed.fields.values.length === 0 || result.fields.values.length === 0) return false;
  if (result.fields.units.some((other) => unitKey(other) === unitKey(unit))) return false;
  if (emsBelow(result.line, parsed.line) > RESTATEMENT_REACH_EMS) return false;
  if (between.some(({ kind }) => kind === 'biomarker')) return false;
  if (![parsed, ...between].some(isNamed)) {
    return (
      matchBiomarker({ name: textOf(title.name), unit: unit.text })?.unitFits !== false ||
      parsed.line.page.source === 'text'
    );
  }
  // With unknown words in between, only the numbers can show that both lines give the same result.
  const [first, second] = [result, parsed].map((each) => standardOf(each, textOf(title.name)));
  return !!first && first.id === second?.id && Math.abs(first.value / second.value - 1) < ROUNDING_SHARE;
}
