import Papa from 'papaparse';

function cellOf(value: unknown): unknown {
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}

/** A column for every field of any row. No text can run as a formula in a spreadsheet. */
export function csvOf(rows: readonly object[], fields = [...new Set(rows.flatMap(Object.keys))]): string {
  const cells = rows.map((row) => fields.map((field) => cellOf(Reflect.get(row, field))));
  return `${Papa.unparse([fields, ...cells], { escapeFormulae: /^[=+\-@\t\r]/ })}\r\n`;
}
