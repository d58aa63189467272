import type { CalendarDate } from '@steadwell/domain/records';
import type { Report, ReportRow } from '@steadwell/lab-reader';

/** One page among all that were uploaded together. */
export interface UploadedPage {
  readonly fileIndex: number;
  /** From 1, within its file. */
  readonly number: number;
  readonly isPicture: boolean;
  readonly problem: Report['pages'][number]['problem'];
  /** What its printed sample date may mean: nothing, one date, or two. */
  readonly dates: readonly CalendarDate[];
  readonly patient: Report['patient'];
  readonly rows: readonly ReportRow[];
}

interface UploadedFile {
  readonly report: Report;
  readonly pictures: readonly { readonly number: number }[];
}

/** A page that holds several samples counts once for each. */
function pagesOf(
  { report, pictures }: UploadedFile,
  fileIndex: number,
  latestDate: CalendarDate,
): UploadedPage[] {
  return report.pages.flatMap(({ number, problem, sampleDate, sampleDateChoices }) => {
    const rows = report.rows.filter((row) => row.page === number);
    const dateOf = (row?: ReportRow): CalendarDate | null =>
      sampleDateChoices.length > 0 ? null : (row?.sampleDate ?? sampleDate);
    return [...new Set(rows.length > 0 ? rows.map(dateOf) : [dateOf()])].map((date) => ({
      fileIndex,
      number,
      problem,
      isPicture: pictures.some((picture) => picture.number === number),
      dates: (date === null ? sampleDateChoices : [date]).filter((possible) => possible <= latestDate).sort(),
      patient: report.patient,
      rows: rows.filter((row) => dateOf(row) === date),
    }));
  });
}

/** The dates that all of a report's dated pages allow. A page without results counts only where no other has one. */
export function datesOf(pages: readonly UploadedPage[]): CalendarDate[] {
  const dated = pages.filter(({ dates }) => dates.length > 0);
  const withRows = dated.filter(({ rows }) => rows.length > 0);
  return (
    (withRows[0] ?? dated[0])?.dates.filter((date) => withRows.every(({ dates }) => dates.includes(date))) ??
    []
  );
}

/**
 * Sorts pages into one report for each printed sample date. A page without a date continues the report before it,
 * and a cover belongs to what follows it. Each report has results, unless no page has any.
 */
export function splitReports(
  files: readonly UploadedFile[],
  latestDate: CalendarDate,
  isWanted: (page: UploadedPage) => boolean = () => true,
): UploadedPage[][] {
  const reports: UploadedPage[][] = [];
  let current: UploadedPage[] | undefined;
  for (const page of files.flatMap((file, index) => pagesOf(file, index, latestDate)).filter(isWanted)) {
    const fits = (report: readonly UploadedPage[]): boolean => {
      const dates = datesOf(report);
      return dates.length === 0 || dates.some((date) => page.dates.includes(date));
    };
    if (page.dates.length > 0) current = reports.find(fits);
    if (!current) reports.push((current = []));
    current.push(page);
  }

  const hasRows = (report: readonly UploadedPage[]): boolean => report.some(({ rows }) => rows.length > 0);
  const [first, ...others] = reports.filter(hasRows);
  if (!first) return [];
  const strays = reports.filter((report) => !hasRows(report)).flat();
  const undated = strays.map((page) => ({ ...page, dates: [] }));
  return [[...first, ...undated].sort((a, b) => a.fileIndex - b.fileIndex || a.number - b.number), ...others];
}
