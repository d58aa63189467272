import { looksLikeDate } from '../cells/date';
import type { Cell, RawValue } from '../source';
import { columnsOf, roleOf } from './headings';
import { cellAt, type Layout, type Row, testIn, textAt, valueIn } from './row';

/** "Collected: 2 Mar 2026", in one cell or two. A date with no such label may be anything, a birthday too. */
function labelledDate(rows: readonly Row[]): Cell {
  const dates = rows.flatMap((row) => {
    const cells = row.flatMap((cell) => String(cell).split(/: /)).filter(Boolean);
    return cells.filter((cell, index) => roleOf(cells[index - 1]) === 'date' && looksLikeDate(cell));
  });
  return dates.at(-1) ?? '';
}

function isHeading(row: Row): boolean {
  return row.some((cell) => roleOf(cell) === 'value') && row.some((cell) => roleOf(cell) === 'name');
}

/** How far above a table its date may stand. */
const TITLE_ROWS = 10;

export const resultPerRow: Layout = (rows, at) => {
  const headings = rows[at] ?? [];
  if (!isHeading(headings)) return null;
  const columns = columnsOf(headings);
  const has = (form: RegExp): boolean => headings.some((heading) => form.test(String(heading)));
  const isOurs = has(/^(?:LOINC name|labResultId)$/i);
  const isOurReadings = has(/^metric$/) && has(/^takenAt$/);
  // A date is often written once for all the rows of its sample.
  let date = columns.date === undefined ? labelledDate(rows.slice(Math.max(0, at - TITLE_ROWS), at)) : '';
  let rowsDatedAlike = 0;

  return {
    isHeading,
    read(row, around) {
      const [name, unit, written] = [
        textAt(row, columns.name),
        textAt(row, columns.unit),
        cellAt(row, columns.date),
      ];
      if (written !== '') {
        rowsDatedAlike += Number(written === date);
        date = written;
      }
      const [value, value2] = [cellAt(row, columns.value), cellAt(row, columns.value2)];
      if (value === '' && (name === '' || row.filter((cell) => cell !== '').length < 2)) return [];
      const found = {
        // Where other rows repeat their date, this one has really lost it.
        date: rowsDatedAlike > 0 ? written : date,
        value: value2 === '' ? value : `${value}/${value2}`,
        ...(isOurs
          ? { name, unit, kind: 'lab', code: textAt(row, columns.code) || null }
          : testIn(name, unit)),
        ...(isOurReadings && { kind: 'home', pulse: textAt(row, headings.indexOf('pulse')) }),
      } satisfies Partial<RawValue>;
      return [valueIn(row, columns, around, found)];
    },
  };
};
