export { generateReport } from './layouts';
export * from './pictures';
export { reportPdf, type PrintedReport, type PrintedRow } from './reportPdf';
export { pdfOf, slipOf } from './sheet';
export { tally } from './tally';
