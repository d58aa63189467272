import { LONGEST_NAME_WORDS } from '../rows/labels';
import { isLabelled } from '../rows/lineKinds';
import { distance } from '../tokens/token';
import type { Result } from './interpret';

const SAME_COLUMN_EMS = 1;
/** How many rows before and after a row may show how the report sets its results. */
const WITNESSES_EACH_WAY = 20;

/** A number with a range, and with a unit or a known name. Comments and guidelines seldom have that much. */
function isComplete({ value, printed, match, unit }: Result): boolean {
  return value !== null && printed.ranges.length > 0 && (match !== null || unit !== '');
}

function isNamedBySentence({ match, printed }: Result): boolean {
  return (
    match === null && printed.name.tokens.filter(({ kind }) => kind === 'word').length > LONGEST_NAME_WORDS
  );
}

function sharesCellWithName({ printed: { value, parsed } }: Result): boolean {
  const last = parsed.name.at(-1);
  return parsed.line.cells.some((cell) => value && last && cell.includes(value) && cell.includes(last));
}

function isSetLike(result: Result, other: Result): boolean {
  const { value, parsed } = result.printed;
  const { line } = other.printed.parsed;
  const reach = SAME_COLUMN_EMS * line.em;
  const isInline = sharesCellWithName(result);
  if (!value || !other.printed.value) return false;
  const startsAlike = Math.abs(parsed.line.left - line.left) < reach;
  if (isInline && sharesCellWithName(other)) return startsAlike || line.isClause;
  return distance(value, other.printed.value) < reach && (startsAlike || result.match !== null);
}

function isUnderHeading({ printed: { value, parsed }, match, unit }: Result): boolean {
  return value?.gap === 'cell' && parsed.guide.isUnder('result', value) && (match !== null || unit !== '');
}

/** "7.0 %" in one cell, where the results keep their units in a column. A picture's gaps are too rough to tell. */
function joinsUnitUnlike(
  { printed: { value, unit, parsed } }: Result,
  witnesses: readonly Result[],
): boolean {
  const units = witnesses.flatMap(({ printed }) => printed.unit ?? []);
  if (!value || unit?.gap !== 'space' || units.length === 0 || parsed.line.page.source === 'ocr')
    return false;
  return units.every((other) => other.gap === 'cell' && distance(other, unit) > 0);
}

/**
 * Whether a row has too little to speak for itself and is set unlike the complete rows around it. Whatever the
 * layout, this is what a number from a comment or from a table of something else looks like.
 */
export function isOutOfLine(result: Result, index: number, rows: readonly Result[]): boolean {
  if (result.printed.parsed.isInOtherTable || isNamedBySentence(result)) return true;
  if (result.value === null || isComplete(result) || isLabelled(result.printed.parsed)) return false;
  const witnesses = rows
    .slice(Math.max(0, index - WITNESSES_EACH_WAY), index + WITNESSES_EACH_WAY)
    .filter(isComplete);
  if (joinsUnitUnlike(result, witnesses)) return true;
  if (isUnderHeading(result)) return false;
  if (witnesses.length === 0) return result.match === null;
  return !witnesses.some(
    (other) => other.printed.parsed === result.printed.parsed || isSetLike(result, other),
  );
}
