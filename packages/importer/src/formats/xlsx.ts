import { MINUTE_MS } from '@steadwell/domain/time';
import readWorkbook from 'read-excel-file/universal';

import { ImportError } from '../limits';
import { forEachPaced, pauseIfDue } from '../pace';
import type { Cell, Source } from '../source';
import { findHeading, NO_TABLE, readTable } from '../table/readTable';
import { type Row, tidyCell } from '../table/row';
import { checkedWorkbook } from './workbookParts';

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

async function sheetsOf(bytes: Uint8Array): Promise<{ sheet: string; data: unknown[][] }[]> {
  try {
    const workbook = await checkedWorkbook(bytes);
    await pauseIfDue();
    return await readWorkbook(workbook, { parseNumber });
  } catch (cause) {
    if (cause instanceof ImportError) throw cause;
    throw new ImportError('This is not an Excel workbook, or it is damaged. Save it again as XLSX or CSV.');
  }
}

export async function readXlsx(bytes: Uint8Array, source: Source): Promise<void> {
  const sheets = (await sheetsOf(bytes)).filter(({ data }) => data.length > 0);
  for (const { sheet, data } of sheets) {
    const rows: Row[] = [];
    await forEachPaced(data, (row) => rows.push(row.map(cellOf)));
    const heading = findHeading(rows);
    if (heading) await readTable(rows, heading, source, sheets.length > 1 ? sheet : undefined);
    else source.add({ place: sheet, name: '', reason: 'This sheet has no table of results.' });
  }
  if (source.values.length === 0) throw new ImportError(NO_TABLE);
}
