import { resultsTable } from '@steadwell/domain/exports';
import { display } from '@steadwell/domain/text';
import type { TrendPoint } from '@steadwell/domain/trends';
import Papa from 'papaparse';

/** Without it, Excel reads µ as two wrong letters. */
const BYTE_ORDER_MARK = '\ufeff';
/** Unlike the library's own pattern, this spares a negative number, and catches a formula after blanks. */
const FORMULA_START = /^(?!-\d+([.,]\d+)?$)\s*[=+\-@\t\r]/;

/** Where the comma is the decimal mark, spreadsheets expect semicolons. */
export function resultsCsv(points: readonly TrendPoint[]): string {
  const delimiter = display().decimalMark === ',' ? ';' : ',';
  return BYTE_ORDER_MARK + Papa.unparse(resultsTable(points), { delimiter, escapeFormulae: FORMULA_START });
}
