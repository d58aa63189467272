import { type PageOptions, readPages } from './pages';
import { readReport } from './readReport';
import type { Report } from './report';

export { PAGE_PROBLEMS, UnreadableFileError, type PageOptions } from './pages';
export { readReport } from './readReport';
export { type Report, type ReportPage, type ReportRow, UNREADABLE_REPORT } from './report';
export type { KnownPatient } from './results/subject';
export { flagOfWords } from './results/wordFlags';

/** Reads a PDF or a picture of a lab report. Throws `UnreadableFileError` for a file that can't be opened. */
export async function readLabReport(bytes: Uint8Array, options?: PageOptions): Promise<Report> {
  return readReport(await readPages(bytes, options));
}
