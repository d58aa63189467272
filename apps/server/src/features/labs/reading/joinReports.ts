import { type Report, UNREADABLE_REPORT } from '@steadwell/lab-reader';

import type { FileReading } from './tasks';

/** A page among all of a result's files. */
export interface PagePlace {
  readonly fileIndex: number;
  /** From 1, within that file. */
  readonly number: number;
}

/** A result's pages are counted on through its files: page `n` is the place at `n - 1`. */
export function pagePlaces(pageCounts: readonly number[]): PagePlace[] {
  return pageCounts.flatMap((length, fileIndex) =>
    Array.from({ length }, (_, index) => ({ fileIndex, number: index + 1 })),
  );
}

/** Several photos of one report, as one report. */
export function joinReports(readings: readonly FileReading[]): Report {
  const places = pagePlaces(readings.map((reading) => reading.pageCount));
  return {
    patient: (readings[0]?.report ?? UNREADABLE_REPORT).patient,
    pages: readings
      .flatMap(({ report }) => report.pages)
      .map((page, index) => ({ ...page, number: index + 1 })),
    sampleDate: readings.find(({ report }) => report.sampleDate !== null)?.report.sampleDate ?? null,
    rows: readings.flatMap(({ report }, fileIndex) => {
      const pagesBefore = places.findIndex((place) => place.fileIndex === fileIndex);
      return report.rows.map((row) => ({ ...row, page: pagesBefore + row.page }));
    }),
  };
}
