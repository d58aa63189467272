import { isBiomarkerName } from '../catalogue';
import { distance, spanOf, textOf, type Token } from '../tokens/token';
import { type DateOrder, sortableDate } from '../values/dates';
import { type Column, makeHeader, mayBeHeader, namedColumns, stackColumns } from './header';
import { emsApart, type Line } from './lines';

const HEADER_LEADING_EMS = 2.4;
const TALLEST_HEADER_LINES = 4;
const FARTHEST_FROM_HEADING_EMS = 7;

/** The lines from one header to the next, across pages. Those before the first header have no columns. */
export interface Table {
  readonly header: readonly Line[];
  readonly columns: readonly Column[];
  readonly lines: readonly Line[];
}

export interface Calendar {
  readonly order: DateOrder | null;
  readonly sampleDate: string | null;
}

/** Dates that stand in cells of their own, side by side, and not each after its label. */
function columnDates(line: Line): Token[] {
  if (!line.tokens.some(({ kind }) => kind === 'date')) return [];
  const dated = line.cells.map((cell) =>
    cell.every(({ kind }) => kind !== 'word') ? cell.find(({ kind }) => kind === 'date') : undefined,
  );
  return dated.filter((date) => date !== undefined);
}

function headsResults(dates: readonly Token[], below: readonly Line[]): boolean {
  const isUnderDate = (token: Token): boolean =>
    token.kind === 'number' && dates.some((date) => distance(date, token) < 0);
  return (
    dates.length > 1 &&
    below.some(({ label, data }) => label.length > 0 && data.filter(isUnderDate).length > 1)
  );
}

function startsHeader(lines: readonly Line[], index: number): boolean {
  const line = lines[index];
  if (!line || !mayBeHeader(line) || (line.cells.length === 1 && line.tokens.length > 8)) return false;
  const [columns, dates] = [namedColumns(line), columnDates(line)];
  // French reports head only the column of earlier results, far to the right.
  if (columns.length === 1 && columns[0]?.role === 'earlier') return columns[0].left > line.page.width / 2;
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

/** Of columns headed by dates, the latest holds this report's results, unless words say that another does. */
function withDates(named: readonly Column[], dates: readonly Token[], calendar: Calendar): Column[] {
  const dayOf = ({ key }: Token): string => sortableDate(key, calendar.order);
  const days = dates.map(dayOf).sort();
  const today = days.find((day) => day === calendar.sampleDate) ?? days.at(-1);
  const hull = spanOf(dates);
  const apart = named.filter((column) => column.role !== 'result' || distance(column, hull) >= 0);
  const isCurrent = (date: Token): boolean =>
    dayOf(date) === today &&
    !apart.some(
      (column) => column.role === 'result' || (column.role === 'earlier' && distance(column, date) < 0),
    ) &&
    (apart.length < named.length ||
      today === calendar.sampleDate ||
      !apart.some(
        ({ role, left }) =>
          (role === 'earlier' || (role === 'range' && dates.length === 1)) && left < date.right,
      ));
  const dated = dates.map((date): Column => ({
    ...spanOf([date]),
    role: isCurrent(date) ? 'result' : 'earlier',
  }));
  return [...apart.filter((column) => !dated.some((date) => distance(column, date) < 0)), ...dated];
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

function tableOf(header: readonly Line[], lines: readonly Line[], calendar: Calendar): Table {
  const named = stackColumns(header.flatMap(namedColumns));
  const hasBothLimits = ['low', 'high'].every((limit) => named.some(({ role }) => role === limit));
  const sound = named.filter(({ role }) => hasBothLimits || (role !== 'low' && role !== 'high'));
  const columns = withUnits(withDates(sound, header.flatMap(columnDates), calendar), header);
  return { header, columns: fitToRows(columns, lines), lines };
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
