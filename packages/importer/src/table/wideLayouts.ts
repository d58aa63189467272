import { isBiomarkerName } from '@steadwell/catalogue/biomarkers';

import { looksLikeDate, writtenDate } from '../cells/date';
import { nameAndUnit } from '../cells/name';
import { isBlank } from '../cells/result';
import type { Cell } from '../source';
import { type Columns, columnsOf, type Role, roleOf } from './headings';
import { cellAt, type Layout, type Row, testIn, textAt, valueIn } from './row';

/** These may stand once for the table, or again after each column of values. */
const OF_ONE_VALUE: readonly (Role | undefined)[] = ['unit', 'range', 'low', 'high', 'flag', 'comparator'];

/** "Glucose unit", after "Glucose". */
function roleAfter(heading: Cell | undefined, owner: Cell): Role | undefined {
  const [text, start] = [String(heading ?? ''), String(owner)];
  const role = roleOf(text.startsWith(start) ? text.slice(start.length) : text);
  return OF_ONE_VALUE.includes(role) ? role : undefined;
}

/** Each column that may hold values, with those that follow it and describe it. */
function valueColumns(headings: Row, keyColumn: number): { column: number; own: Columns }[] {
  const found: { column: number; own: Columns }[] = [];
  headings.forEach((heading, column) => {
    const last = found.at(-1);
    const role = last && roleAfter(heading, cellAt(headings, last.column));
    if (last && role) last.own[role] ??= column;
    else if (column !== keyColumn && !roleOf(heading)) found.push({ column, own: {} });
  });
  return found;
}

function holdsDates(row: Row): boolean {
  const figures = row.filter((cell) => /^[<>]?\d/.test(String(cell)) || looksLikeDate(cell));
  const isLabelled = row.some((cell) => roleOf(cell) === 'name');
  const isDate = (cell: Cell): boolean => (isLabelled ? writtenDate(cell) !== null : looksLikeDate(cell));
  return 2 * figures.filter(isDate).length > figures.length;
}

export const datesAcross: Layout = (rows, at) => {
  const headings = rows[at] ?? [];
  if (!holdsDates(headings)) return null;
  const below = rows.slice(at + 1, at + 6);
  const shared = columnsOf(headings);
  const nameColumn =
    shared.name ??
    [isBiomarkerName, (text: string): boolean => /^\D/.test(text)]
      .map((isName) =>
        headings.findIndex(
          (heading, column) => !roleOf(heading) && below.some((row) => isName(textAt(row, column))),
        ),
      )
      .find((column) => column >= 0);
  if (nameColumn === undefined) return null;
  for (const role of OF_ONE_VALUE) {
    if (role && headings.filter((heading) => roleOf(heading) === role).length > 1) delete shared[role];
  }
  const dated = valueColumns(headings, nameColumn).map(({ column, own }) => ({
    column,
    columns: { ...shared, ...own },
  }));

  return {
    // A spreadsheet can turn a result into a date, which must not pass for a heading.
    isHeading: (row) => !isBiomarkerName(nameAndUnit(textAt(row, nameColumn)).name) && holdsDates(row),
    read: (row, around) =>
      dated.flatMap(({ column, columns }) => {
        const [date, value] = [cellAt(headings, column), cellAt(row, column)];
        if (isBlank(value) || !(/^[<>]?\d/.test(String(value)) || writtenDate(date))) return [];
        const test = testIn(textAt(row, nameColumn), textAt(row, columns.unit));
        return valueIn(row, columns, around, { date, value, ...test });
      }),
  };
};

export const datesDown: Layout = (rows, at) => {
  const headings = rows[at] ?? [];
  if (headings.some(looksLikeDate)) return null;
  const below = rows.slice(at + 1, at + 6);
  const { date, time, fasting, timing, person, note, specimen } = columnsOf(headings);
  const dateColumn =
    date ?? headings.findIndex((_, column) => below.some((row) => looksLikeDate(cellAt(row, column))));
  if (dateColumn < 0) return null;
  const tests = valueColumns(headings, dateColumn).map(({ column, own }) => ({
    column,
    columns: { time, fasting, timing, person, note, specimen, ...own },
  }));
  // Then each row is one result, under headings that we don't know.
  const namesTests = (column: number): boolean =>
    2 * below.filter((row) => isBiomarkerName(textAt(row, column))).length > below.length;
  if (headings.some((heading, column) => roleOf(heading) !== 'note' && namesTests(column))) return null;
  /** Rows under the headings that give each test's unit or range. */
  const about: Partial<Record<Role, Row>> = {};

  return {
    isHeading: (row) => roleOf(row[dateColumn]) === 'date',
    read(row, around) {
      const day = cellAt(row, dateColumn);
      const holdsUnits = day === '' && row.some((cell) => nameAndUnit(`Test (${cell})`).unit !== '');
      const role = holdsUnits ? 'unit' : roleOf(day);
      if (role) about[role] = row;
      return (role ? [] : tests).flatMap(({ column, columns }) => {
        const value = cellAt(row, column);
        if (isBlank(value) || (column < dateColumn && headings[column] === '')) return [];
        const said = (what: Role & keyof typeof columns): Cell =>
          columns[what] === undefined ? cellAt(about[what] ?? [], column) : cellAt(row, columns[what]);
        return valueIn(
          row,
          columns,
          { place: around.place, section: '' },
          {
            range: String(said('range')),
            low: said('low'),
            high: said('high'),
            date: day,
            value,
            mayBeRemark: true,
            ...testIn(textAt(headings, column), String(said('unit'))),
          },
        );
      });
    },
  };
};
