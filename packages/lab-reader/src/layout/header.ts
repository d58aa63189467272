import { distance, isNumeric, keyOfTokens, type Span, spanOf, type Token } from '../tokens/token';
import { type ColumnRole, headingRoleOf, type HeadingRole, SORTED_RESULTS } from '../vocabulary/headings';
import { findingOf } from '../vocabulary/resultWords';
import type { Line } from './lines';

const LONGEST_HEADING_WORDS = 5;

export interface Column extends Span {
  readonly role: ColumnRole;
  /** A unit printed in the heading, which holds for the whole column. */
  readonly unit?: Token;
  /** The date that heads it, as YYYY-MM-DD. */
  readonly day?: string | null;
  /** How strongly its heading says that it holds this report's results. */
  readonly score?: number;
}

interface Heading extends Span {
  readonly role: HeadingRole;
}

/** The one role of two neighbouring words, or null if they head two columns that OCR has run together. */
function sharedRole(a: HeadingRole, b: HeadingRole): HeadingRole | null {
  const has = (...roles: HeadingRole[]): boolean => roles.includes(a) || roles.includes(b);
  if (a === b) return a;
  if (a === 'value' && b === 'other') return null;
  if (has('value', 'other')) return a === 'value' || a === 'other' ? b : a;
  if (has('earlier') && has('result', 'name')) return 'earlier';
  if (has('name') && has('result')) return 'result';
  if (has('range') && has('low', 'high')) return a === 'range' ? b : a;
  return null;
}

function roleOf(token: Token): HeadingRole | null {
  if (token.kind === 'rangeLabel') return 'range';
  if (token.kind === 'earlierLabel') return 'earlier';
  return headingRoleOf(token.key) ?? (token.kind === 'resultLabel' ? 'result' : null);
}

function headingsIn(cell: readonly Token[], line: Line): Heading[] {
  const key = keyOfTokens(cell);
  // Some reports sort their results into two columns, by whether they are normal.
  const isSorted = key === 'normal' && line.cells.some((other) => keyOfTokens(other).endsWith('abnormal'));
  if (isSorted || SORTED_RESULTS.test(key)) return [{ ...spanOf(cell), role: 'result' }];
  if (/ name$/.test(key) && /^(?:test|result)/.test(key)) return [{ ...spanOf(cell), role: 'name' }];
  if (/: ?\S/.test(key)) return [];

  const headings: Heading[] = [];
  let strangers = 0;
  for (const token of cell) {
    const role = roleOf(token);
    const last = headings.at(-1);
    const shared = role && last ? sharedRole(last.role, role) : null;
    if (last && shared) headings[headings.length - 1] = { left: last.left, right: token.right, role: shared };
    else if (role) headings.push({ left: token.left, right: token.right, role });
    else if (token.kind === 'word' && ++strangers > 2) return [];
  }
  const [only] = headings;
  if (only && headings.length === 1)
    return cell.length > LONGEST_HEADING_WORDS + 2 ? [] : [{ ...only, ...spanOf(cell) }];
  return strangers > 1 ? [] : headings;
}

/** Whether a line holds nothing that only a result row would. */
export function mayBeHeader({ tokens }: Line): boolean {
  return !tokens.some(
    (token, index) =>
      token.kind === 'range' ||
      token.kind === 'bound' ||
      (token.kind === 'unit' && isNumeric(tokens[index - 1])),
  );
}

/** The columns that a line's words name, whether or not it turns out to be a header. */
export function namedColumns(line: Line): Column[] {
  const columns = line.cells.flatMap((cell) => {
    // The s of "Result(s)" is not seconds.
    const unit = cell.find(({ kind, key }) => kind === 'unit' && key !== 's');
    return headingsIn(cell, line).map(({ left, right, role }): Column => ({
      left,
      right,
      role: role === 'value' ? 'result' : role,
      unit,
    }));
  });
  return columns.length > 0 && line.tokens.some(({ key }) => findingOf(key) === 'absent') ? [] : columns;
}

/** Whether some columns are enough to make their line a table's header. */
export function makeHeader(columns: readonly Column[], hasDates: boolean): boolean {
  const roles = new Set(columns.map(({ role }) => role));
  const count = (...wanted: ColumnRole[]): number => wanted.filter((role) => roles.has(role)).length;
  if (roles.has('earlier') && columns.length === 1) return false;
  return (
    count('result', 'range', 'earlier') > 0 &&
    count('result', 'range', 'earlier', 'unit', 'name') + Number(hasDates) > 1
  );
}

/** The second line of "Out of range" or "Outside normal limits". */
function endsResultHeading({ role, left, right }: Column, above: Column): boolean {
  const middle = (left + right) / 2;
  return role === 'range' && above.role === 'result' && above.left < middle && middle < above.right;
}

/** Joins the headings of a header's lines: "Previous" above "result" is one column. */
export function stackColumns(columns: readonly Column[]): Column[] {
  const stacked: Column[] = [];
  for (const column of columns) {
    if (stacked.some((above) => endsResultHeading(column, above))) continue;
    const index = stacked.findIndex(
      (other) => distance(other, column) < 0 && sharedRole(other.role, column.role),
    );
    const other = stacked[index];
    const role = other && sharedRole(other.role, column.role);
    if (!other || !role || role === 'value') stacked.push(column);
    else stacked[index] = role === other.role ? other : column;
  }
  return stacked;
}

/** The column that a span lies under, or else the nearest within `reach`. */
export function columnAt(columns: readonly Column[], span: Span, reach: number): Column | null {
  let nearest: Column | null = null;
  for (const column of columns) {
    if (distance(column, span) < (nearest ? distance(nearest, span) : reach)) nearest = column;
  }
  return nearest;
}
