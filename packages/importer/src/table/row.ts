import { OWN_TEXT_LIMITS } from '@steadwell/domain/records';

import { nameAndUnit } from '../cells/name';
import { isBlank } from '../cells/result';
import type { Cell, RawValue } from '../source';
import type { Columns } from './headings';

export type Row = readonly Cell[];

/** Where a row stands, and what the rows above it said. */
export interface Surroundings {
  readonly place: string;
  /** The last line that held nothing but a title, such as "Urine". */
  readonly section: string;
}

export interface RowReader {
  readonly read: (row: Row, around: Surroundings) => RawValue[];
  /** Whether this row heads another table under the first. */
  readonly isHeading: (row: Row) => boolean;
}

/** A reader for the rows under `rows[at]`, or null if that is no heading of this layout. */
export type Layout = (rows: readonly Row[], at: number) => RowReader | null;

/** What exports put around a text to keep a spreadsheet from running or changing it. */
const GUARDED = /^'(?=\s*[-=+@\d])(.*)$|^="(.*)"$|^"(.*)"$/;

const PLAIN = /^[\w.,/-]{0,40}$/;

export function tidyCell(cell: Cell): Cell {
  if (typeof cell === 'number' || PLAIN.test(cell)) return cell;
  return cell
    .slice(0, OWN_TEXT_LIMITS.refText)
    .replace(/[\u200b\u200e\u200f]/g, '')
    .replace(/[\uff01-\uff5e]+/g, (fullWidth) => fullWidth.normalize('NFKC'))
    .replace(/−/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(GUARDED, '$1$2$3');
}

export function cellAt(row: Row, column: number | undefined): Cell {
  return column === undefined ? '' : (row[column] ?? '');
}

export function textAt(row: Row, column: number | undefined): string {
  return String(cellAt(row, column));
}

export function testIn(heading: string, unit: string): { name: string; unit: string } {
  const parted = nameAndUnit(heading);
  return isBlank(unit) || unit === parted.unit ? parted : { name: heading, unit };
}

/** A value with what the columns beside it say about it, in any layout. */
export function valueIn(
  row: Row,
  columns: Columns,
  { place, section }: Surroundings,
  found: Omit<RawValue, 'place'>,
): RawValue {
  const details = {
    place,
    time: textAt(row, columns.time),
    code: textAt(row, columns.code),
    comparator: textAt(row, columns.comparator),
    range: textAt(row, columns.range),
    low: cellAt(row, columns.low),
    high: cellAt(row, columns.high),
    flag: textAt(row, columns.flag),
    fasting: textAt(row, columns.fasting),
    timing: textAt(row, columns.timing),
    specimen: textAt(row, columns.specimen) || section,
    person: textAt(row, columns.person),
    note: textAt(row, columns.note),
  };
  return Object.assign(details, found);
}
