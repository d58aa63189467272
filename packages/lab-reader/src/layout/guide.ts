import { type DateOrder, parseDate } from '@steadwell/domain/printed';

import { distance, isLimit, isNumeric, restOfCell, type Span, spanOf, type Token } from '../tokens/token';
import type { ColumnRole } from '../vocabulary/headings';
import { type Column, columnAt } from './header';
import type { Line } from './lines';
import type { Table } from './tables';

const NEIGHBOURS_EACH_WAY = 4;
const HEADING_REACH_EMS = 3;
const ALIGNED_EMS = 0.3;

/** What a line's surroundings say about the places along it. */
export interface Guide {
  /** Whether a header or other rows show that there are columns here at all. */
  readonly hasColumns: boolean;
  roleAt(span: Span): ColumnRole | null;
  /** Whether a place lies right under a heading. */
  isUnder(role: ColumnRole, span: Span): boolean;
  /** Whether a place starts just where a heading does. */
  startsColumn(span: Span): boolean;
  /** The column that a place lies under or close to. */
  columnAt(span: Span): Column | null;
  /** Whether the heading above a place leaves open that this report's results stand there. */
  isContested(span: Span): boolean;
}

/** A row that can be read only one way, and so shows where its table keeps values and ranges. */
interface PlainRow {
  readonly line: Line;
  readonly value: Span;
  readonly range: Span | null;
}

function plainRowOf(line: Line, columns: readonly Column[]): PlainRow | null {
  const { label, data, em } = line;
  if (label.length === 0 || !data.some(({ kind }) => kind === 'unit' || kind === 'range')) return null;
  const roleOf = (token: Token): string => columnAt(columns, token, HEADING_REACH_EMS * em)?.role ?? '';
  const numbers = data.filter((token) => token.kind === 'number' && !/earlier|low|high/.test(roleOf(token)));
  const value = numbers.find((token) => roleOf(token) === 'result') ?? numbers[0];
  if (!value || line.cells[0]?.includes(value) || (value === data[0] && value.gap !== 'cell')) return null;
  const before = data.slice(0, data.indexOf(value));
  if (roleOf(value) !== 'result' && before.some(({ kind }) => kind === 'bound' || kind === 'word'))
    return null;
  if (/other|range/.test(roleOf(value)) && (before.length > 0 || !data.some(isLimit))) return null;

  const rangeAt = data.findIndex(
    (token) => token.kind === 'range' || (token.kind === 'bound' && !/earlier|result/.test(roleOf(token))),
  );
  return { line, value, range: rangeAt < 0 ? null : spanOf(restOfCell(data, rangeAt)) };
}

function guideOf(
  line: Line,
  { columns, contested }: Pick<Table, 'columns' | 'contested'>,
  neighbours: readonly PlainRow[],
): Guide {
  const reach = HEADING_REACH_EMS * line.em;
  // Two photographs of one table need not line up.
  const witnesses = neighbours.filter(
    (row) => row.line !== line && (row.line.page === line.page || line.page.source === 'text'),
  );
  return {
    hasColumns: columns.length + witnesses.length > 1,
    roleAt(span) {
      const above = columnAt(columns, span, 0)?.role;
      if (above === 'earlier' || above === 'low' || above === 'high') return above;
      const lead = witnesses.reduce(
        (sum, { value, range }) =>
          sum + Number(distance(value, span) < 0) - Number(range !== null && distance(range, span) < 0),
        0,
      );
      // Where rows don't line up, a few of them cover any place by chance.
      if (Math.abs(lead) > witnesses.length / 3) return lead > 0 ? 'result' : 'range';
      return columnAt(columns, span, reach)?.role ?? null;
    },
    isUnder: (role, span) => columnAt(columns, span, 0)?.role === role,
    startsColumn: (span) => columns.some(({ left }) => Math.abs(left - span.left) < ALIGNED_EMS * line.em),
    columnAt: (span) => columnAt(columns, span, reach),
    isContested: (span) => contested.some((heading) => distance(heading, span) < 0),
  };
}

/** French reports print the date of the earlier results anew above each group of them. */
function withDatesOf(
  { tokens }: Line,
  columns: readonly Column[],
  order: DateOrder | null,
): readonly Column[] {
  const dates = tokens.filter(({ kind, gap }) => kind === 'date' && gap === 'cell');
  if (dates.length === 0) return columns;
  return columns.map((column) => {
    const isUnder = (token: Token): boolean => distance(column, token) < 0;
    const date = column.role === 'earlier' ? dates.find(isUnder) : undefined;
    return date && !tokens.filter(isNumeric).some(isUnder)
      ? { ...column, day: parseDate(date.key, order) }
      : column;
  });
}

/** Pairs each of a table's lines with a guide made of the header, if any, and the plain rows nearest to it. */
export function guideLines(table: Table): { line: Line; guide: Guide }[] {
  const { lines, contested, dateOrder } = table;
  let { columns } = table;
  const plain = lines.map((line) => plainRowOf(line, columns)).filter((row) => row !== null);
  let passed = 0;
  return lines.map((line) => {
    if (plain[passed]?.line === line) passed++;
    const neighbours = plain.slice(Math.max(0, passed - NEIGHBOURS_EACH_WAY), passed + NEIGHBOURS_EACH_WAY);
    if (line.isClause) return { line, guide: guideOf(line, { columns: [], contested: [] }, []) };
    columns = withDatesOf(line, columns, dateOrder);
    return { line, guide: guideOf(line, { columns, contested }, neighbours) };
  });
}
