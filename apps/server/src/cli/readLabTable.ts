import type { Report, ReportRow } from '@steadwell/lab-reader';

const HEADINGS = ['Test', 'Result', 'Unit', 'Reference', 'Flag', 'LOINC', 'Page'];

function cellsOf(row: ReportRow): string[] {
  const result = row.value === null ? (row.text ?? '?') : `${row.comparator ?? ''}${row.value}`;
  const cells = [
    row.printedName,
    result,
    row.unit,
    row.refText ?? '',
    row.flag ?? '',
    row.code ?? '',
    `${row.page}`,
  ];
  // A file's text must not steer the terminal.
  return cells.map((cell) => cell.replace(/\p{C}/gu, ''));
}

/** A report as aligned plain text, with each reason for a check under its row. */
export function tableOf(file: string, { sampleDate, rows }: Report): string {
  if (rows.length === 0) return `${file}: no results found\n`;
  const widths = rows.map(cellsOf).reduce(
    (widest, cells) => widest.map((width, index) => Math.max(width, cells[index]?.length ?? 0)),
    HEADINGS.map(({ length }) => length),
  );
  const lineOf = (cells: readonly string[]): string =>
    `  ${cells.map((cell, index) => cell.padEnd(widths[index] ?? 0)).join('  ')}`.trimEnd();

  const markedCount = rows.filter(({ needsCheck }) => needsCheck).length;
  const summary = [
    rows.length === 1 ? '1 result' : `${rows.length} results`,
    markedCount > 0 && `${markedCount} to check`,
    sampleDate !== null && `collected ${sampleDate}`,
  ];
  return [
    `${file}: ${summary.filter(Boolean).join(', ')}`,
    lineOf(HEADINGS),
    ...rows.flatMap((row) => [
      lineOf(cellsOf(row)),
      ...row.checkReasons.map((reason) => `    Check: ${reason}`),
    ]),
    '',
  ].join('\n');
}
