import { PAGE_PROBLEMS, type Report, type ReportRow } from '@steadwell/lab-reader';

import { alignedLines } from '../platform/textTable';

const HEADINGS = ['Test', 'Result', 'Unit', 'Reference', 'Flag', 'LOINC', 'Page'];

function cellsOf(row: ReportRow): string[] {
  const result = row.value === null ? (row.text ?? '?') : `${row.comparator ?? ''}${row.value}`;
  return [
    row.printedName,
    result,
    row.unit,
    row.refText ?? '',
    row.flag ?? '',
    row.code ?? '',
    `${row.page}`,
  ];
}

/** A report as aligned plain text, with each reason for a check under its row. */
export function tableOf(file: string, { sampleDate, pages, rows }: Report): string {
  const problems = pages.flatMap(({ number, problem }) =>
    problem ? `  Page ${number}: ${PAGE_PROBLEMS[problem]}` : [],
  );
  if (rows.length === 0) return [`${file}: no results found`, ...problems, ''].join('\n');
  const [heading, ...lines] = alignedLines([HEADINGS, ...rows.map(cellsOf)]).map((line) => `  ${line}`);

  const markedCount = rows.filter(({ needsCheck }) => needsCheck).length;
  const summary = [
    rows.length === 1 ? '1 result' : `${rows.length} results`,
    markedCount > 0 && `${markedCount} to check`,
    sampleDate !== null && `collected ${sampleDate}`,
  ];
  return [
    `${file}: ${summary.filter(Boolean).join(', ')}`,
    heading,
    ...rows.flatMap((row, index) => [
      lines[index],
      ...row.checkReasons.map((reason) => `    Check: ${reason}`),
    ]),
    ...problems,
    '',
  ].join('\n');
}
