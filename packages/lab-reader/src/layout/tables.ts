import { isBiomarkerName } from '@steadwell/catalogue/biomarkers';
import type { Calendar, DateOrder } from '@steadwell/domain/printed';
import { distance, isNumeric, type Span, spanOf, textOf } from '../tokens/token';
import { columnDates, headsResults } from './datedColumns';
import { type Column, makeHeader, mayBeHeader, namedColumns, stackColumns } from './header';
import { emsApart, type Line } from './lines';
import { chooseResultColumn } from './resultColumn';

const HEADER_LEADING_EMS = 2.4;
const TALLEST_HEADER_LINES = 4;
const FARTHEST_FROM_HEADING_EMS = 7;

/** The lines from one header to the next, across pages. Those before the first header have no columns. */
export interface Table {
  readonly header: readonly Line[];
  readonly columns: readonly Column[];
  /** Headings that leave open whether the numbers under them are this report's results. */
  readonly contested: readonly Span[];
  readonly lines: readonly Line[];
  readonly dateOrder: DateOrder | null;
}

function startsHeader(lines: readonly Line[], index: number): boolean {
  const line = lines[index];
  if (!line || !mayBeHeader(line) || (line.cells.length === 1 && line.tokens.length > 8)) return false;
  const [columns, dates] = [namedColumns(line), columnDates(line)];
  // A row may end in words that a header has too: "In range", then its date.
  if (line.data[0]?.kind === 'number' && columns.every(({ left }) => left > line.left)) return false;
  // French reports head only the column of earlier results, far to the right. A card has its value right below.
  if (columns.length === 1 && columns[0]?.role === 'earlier')
    return columns[0].left > line.page.width / 2 && !isNumeric(lines[index + 1]?.tokens[0]);
  return makeHeader(columns, dates.length > 0) || headsResults(dates, lines.slice(index + 1, index + 9));
}

/** A further line of a header: dates, times, sample numbers, units, or the rest of wrapped headings. */
function continuesHeader(line: Line): boolean {
  if (!mayBeHeader(line) || line.tokens.some(({ key }, index) => key === ':' && index > 3)) return false;
  if (isBiomarkerName(textOf(line.cells[0] ?? [])) && line.cells.length > 1 && columnDates(line).length === 0)
    return false;
  const numbers = line.tokens.filter(({ kind }) => kind === 'number');
  if (numbers.length > 0) return numbers.every(({ key }) => /^\d{7,}$/.test(key));
  const isOverColumns = line.left > line.page.width / 4;
  const stamps = line.cells.filter((cell) =>
    cell.every(({ kind, key }) => /date|time|unit|mark/.test(kind) && !/^\D*1:/.test(key)),
  );
  const named = namedColumns(line).filter(({ role }) => role !== 'other');
  return stamps.length + named.length >= (isOverColumns ? 1 : 2);
}

function headerEnd(lines: readonly Line[], start: number, step: 1 | -1, limit: number): number {
  let end = start;
  while (end !== limit && Math.abs(end - start) < TALLEST_HEADER_LINES) {
    const [line, next] = [lines[end], lines[end + step]];
    if (!line || !next || !continuesHeader(next)) break;
    if (emsApart(line, next) > HEADER_LEADING_EMS) break;
    end += step;
  }
  return end;
}

/** Units that head columns by themselves, as "%" and "/mm³" do over a differential count. */
function withUnits(columns: readonly Column[], header: readonly Line[]): Column[] {
  const units = header
    .flatMap(({ cells }) => cells)
    .filter((cell) => cell.every(({ kind }) => kind === 'unit' || kind === 'mark'))
    .flatMap((cell) => cell.filter(({ kind }) => kind === 'unit'));
  const ofUnits = units.map((unit): Column => {
    const [nearest] = [...columns].sort((a, b) => distance(a, unit) - distance(b, unit));
    return {
      ...nearest,
      ...spanOf([unit]),
      unit,
      role: nearest?.role === 'name' ? 'result' : (nearest?.role ?? 'result'),
    };
  });
  return [...columns.filter((column) => !units.some((unit) => distance(column, unit) < 0)), ...ofUnits];
}

/** Numbers are often aligned otherwise than their headings. A row that fills every column shows where they lie. */
function fitToRows(columns: readonly Column[], lines: readonly Line[]): Column[] {
  const holdsResults = ({ role }: Column): boolean => role === 'result' || role === 'earlier';
  const numeric = columns.filter(holdsResults).sort((a, b) => a.left - b.left);
  const others = columns.filter((column) => !holdsResults(column));
  if (numeric.length < 2) return [...columns];
  for (const { data, em } of lines) {
    const numbers = data.filter(({ kind, gap }) => kind === 'number' && gap === 'cell');
    const fitted = numeric.flatMap((column, index) => {
      const number = numbers[index];
      const isOwn = number && distance(column, number) < FARTHEST_FROM_HEADING_EMS * em;
      return isOwn && !columns.some((other) => other !== column && distance(other, number) < 0)
        ? [{ ...column, ...spanOf([column, number]) }]
        : [];
    });
    if (numbers.length === numeric.length && fitted.length === numeric.length) return [...others, ...fitted];
  }
  return [...columns];
}

/** Where no other column holds the results, "Low", "Normal" and "High" do, and not the limits. */
function withSortedResults(columns: readonly Column[]): readonly Column[] {
  const ends = columns.filter(({ role }) => role === 'low' || role === 'high');
  const sorted = columns.filter((column) => distance(column, spanOf(ends)) < 0);
  const hasOwnResults = columns.some((column) => column.role === 'result' && !sorted.includes(column));
  if (ends.length !== 2 || sorted.length !== 3 || hasOwnResults) return columns;
  return columns.map((column) => (sorted.includes(column) ? { ...column, role: 'result' } : column));
}

function tableOf(header: readonly Line[], lines: readonly Line[], calendar: Calendar): Table {
  const named = withSortedResults(stackColumns(header.flatMap(namedColumns)));
  const hasBothLimits = ['low', 'high'].every((limit) => named.some(({ role }) => role === limit));
  const sound = named.filter(({ role }) => hasBothLimits || (role !== 'low' && role !== 'high'));
  const { columns, contested } = chooseResultColumn(header, sound, header.flatMap(columnDates), calendar);
  return {
    header,
    columns: fitToRows(withUnits(columns, header), lines),
    contested,
    lines,
    dateOrder: calendar.order,
  };
}

export function tablesOf(lines: readonly Line[], calendar: Calendar): Table[] {
  const tables: Table[] = [];
  let header: readonly Line[] = [];
  let bodyStart = 0;
  for (let index = 0; index < lines.length; index++) {
    if (!startsHeader(lines, index)) continue;
    const top = headerEnd(lines, index, -1, bodyStart);
    index = headerEnd(lines, index, 1, lines.length - 1);
    tables.push(tableOf(header, lines.slice(bodyStart, top), calendar));
    header = lines.slice(top, index + 1);
    bodyStart = index + 1;
  }
  return [...tables, tableOf(header, lines.slice(bodyStart), calendar)];
}
