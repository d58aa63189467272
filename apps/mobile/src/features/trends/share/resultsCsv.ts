import { resultsTable } from '@steadwell/domain/exports';
import type { LabResult } from '@steadwell/domain/labs';
import Papa from 'papaparse';

/** Without it, Excel reads µ as two wrong letters. */
const BYTE_ORDER_MARK = '\ufeff';
/** Unlike the library's own pattern, this also catches a formula after blanks or with a line break in it. */
const FORMULA_START = /^\s*[=+\-@\t\r]/;

export function resultsCsv(results: readonly LabResult[]): string {
  return BYTE_ORDER_MARK + Papa.unparse(resultsTable(results), { escapeFormulae: FORMULA_START });
}
