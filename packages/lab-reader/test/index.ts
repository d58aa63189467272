export { reportPdf, type PrintedReport, type PrintedRow } from './reportPdf';
