import { cached } from '@steadwell/domain/plan';
import { MINUTE_MS } from '@steadwell/domain/time';
import readWorkbook from 'read-excel-file/universal';

import { ImportError } from '../limits';
import { forEachPaced, pauseIfDue } from '../pace';
import type { Cell, Source } from '../source';
import { findHeading, NO_TABLE, readTable } from '../table/readTable';
import { type Row, tidyCell } from '../table/row';
import { checkedParts } from './workbookParts';
import { slicesOf } from './workbookSlices';

/** What a spreadsheet shows of a number. The rest is the dust of binary fractions. */
const SHOWN_DIGITS = 14;

function parseNumber(stored: string): Cell {
  const isPercent = stored.endsWith('%');
  const number = Number((parseFloat(stored) * (isPercent ? 100 : 1)).toPrecision(SHOWN_DIGITS));
  // With an exponent, the point can't be taken for a thousands separator.
  return isPercent ? `${number.toExponential()} %` : number;
}

function cellOf(value: unknown): Cell {
  if (typeof value === 'number' && Number.isFinite(value)) return value;
  if (!(value instanceof Date) || Number.isNaN(value.getTime())) return tidyCell(String(value ?? ''));
  // A sheet's dates have no zone, and a bare time falls on a day before 1905.
  const written = new Date(Math.round(value.getTime() / MINUTE_MS) * MINUTE_MS).toISOString();
  return written.slice(written < '1905' ? 11 : 0, 16);
}

/** The rows of each sheet, by its name. */
async function sheetsOf(bytes: Uint8Array): Promise<Map<string, unknown[][]>> {
  const sheets = new Map<string, unknown[][]>();
  try {
    for (const { workbook, rowsAbove } of slicesOf(await checkedParts(bytes))) {
      await pauseIfDue();
      for (const { sheet, data } of await readWorkbook(workbook, { parseNumber })) {
        const rows = cached(sheets, sheet, (): unknown[][] => []);
        if (data.length > 0 && rowsAbove < rows.length) throw new Error('Its rows are out of order.');
        data.forEach((row, index) => (rows[rowsAbove + index] = row));
      }
    }
  } catch (cause) {
    if (cause instanceof ImportError) throw cause;
    throw new ImportError('This is not an Excel workbook, or it is damaged. Save it again as XLSX or CSV.');
  }
  return sheets;
}

export async function readXlsx(bytes: Uint8Array, source: Source): Promise<void> {
  const sheets = [...(await sheetsOf(bytes))].filter(([, data]) => data.length > 0);
  for (const [sheet, data] of sheets) {
    const width = data.reduce((most, { length }) => Math.max(most, length), 0);
    const columns = [...Array(width).keys()];
    const rows: Row[] = [];
    // Empty rows at the end of a slice are holes.
    await forEachPaced(data, (row = []) => rows.push(columns.map((column) => cellOf(row[column]))));
    const heading = findHeading(rows);
    if (heading) await readTable(rows, heading, source, sheets.length > 1 ? sheet : undefined);
    else source.add({ place: sheet, name: '', reason: 'This sheet has no table of results.' });
  }
  if (source.values.length === 0) throw new ImportError(NO_TABLE);
}
