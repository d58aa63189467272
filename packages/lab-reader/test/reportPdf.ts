import { pdfOf, type Run, type Sheet } from './sheet';

export interface PrintedRow {
  name: string;
  value: string | number;
  unit?: string;
  range?: string;
  flag?: string;
  /** Printed as a heading wherever it changes. */
  panel?: string;
}

export interface PrintedReport {
  rows: readonly PrintedRow[];
  /** YYYY-MM-DD. */
  sampleDate?: string;
  laboratory?: string;
  patient?: string;
}

const FIRST_ROW_Y = 206;
const LAST_ROW_Y = 760;
const ROW_HEIGHT = 19;
const COLUMNS = [40, 270, 335, 375, 465];

const across = (y: number, texts: string[], bold = false): Run[] =>
  texts.map((text, index) => ({ text, x: COLUMNS[index] ?? 0, y, size: 10, bold }));

function letterhead({ sampleDate = '2026-03-02', laboratory, patient }: PrintedReport, page: number): Sheet {
  return {
    rules: [92, 160, 188, 790],
    runs: [
      { text: laboratory ?? 'Harbour Street Laboratory', x: 40, y: 62, size: 18, bold: true },
      { text: '14 Harbour Street, Eastwick 20417 · Phone 555-0142', x: 40, y: 80 },
      { text: `Patient: ${patient ?? 'Sam Example'}`, x: 40, y: 114, size: 10 },
      { text: 'Order no: 4471-0926', x: 40, y: 130, size: 10 },
      { text: 'Ordered by: Eastwick Family Practice', x: 40, y: 146, size: 10 },
      { text: `Collected: ${sampleDate} 08:10`, x: 375, y: 114, size: 10 },
      { text: 'Status: Final', x: 375, y: 130, size: 10 },
      ...across(181, ['Test', 'Result', 'Flag', 'Unit', 'Reference range'], true),
      { text: 'A made-up report. It describes no real person.', x: 40, y: 806, size: 8 },
      { text: `Page ${page}`, x: 555, y: 806, size: 8, align: 'right' },
    ],
  };
}

/** A plain laboratory report as a text PDF. The same input gives the same bytes. */
export function reportPdf(report: PrintedReport): Promise<Uint8Array> {
  let sheet = letterhead(report, 1);
  const sheets = [sheet];
  let y = FIRST_ROW_Y;
  let panel: string | undefined;
  for (const row of report.rows) {
    if (y > LAST_ROW_Y) {
      sheet = letterhead(report, sheets.length + 1);
      sheets.push(sheet);
      y = FIRST_ROW_Y;
    }
    if (row.panel !== undefined && row.panel !== panel) {
      panel = row.panel;
      sheet.runs.push(...across(y + 3, [panel], true));
      y += ROW_HEIGHT + 3;
    }
    sheet.runs.push(
      ...across(y, [row.name, `${row.value}`, row.flag ?? '', row.unit ?? '', row.range ?? '']),
    );
    y += ROW_HEIGHT;
  }
  return pdfOf(sheets);
}
